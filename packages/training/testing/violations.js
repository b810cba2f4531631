import { CEILING_CHECKS } from './checks/ceilings.js';
import {
  checkChangeRows,
  checkDeterminism,
  checkHistory,
  checkIdempotence,
  checkSessionIds,
  checkVersion,
} from './checks/history.js';
import { checkNoCramming, checkRiddenAsWritten, checkSmallestChange } from './checks/restraint.js';
import { RUNNING_CHECKS } from './checks/running.js';
import {
  checkEasyShare,
  checkRecoveryWeekDates,
  checkRecoveryWeekVolume,
  checkReturnFromIllness,
} from './checks/structure.js';
import {
  checkFinalLongRide,
  checkFinalLongRideReach,
  checkGoalEvent,
  checkGoalForm,
  checkOpeners,
  checkRaceWeekVolume,
  checkSharpener,
} from './checks/taper.js';

const CHECKS = [
  checkDeterminism,
  checkSessionIds,
  checkHistory,
  checkChangeRows,
  checkVersion,
  checkIdempotence,
  checkRiddenAsWritten,
  checkSmallestChange,
  ...CEILING_CHECKS,
  checkNoCramming,
  checkFinalLongRide,
  checkFinalLongRideReach,
  checkRaceWeekVolume,
  checkSharpener,
  checkOpeners,
  checkGoalForm,
  checkGoalEvent,
  checkRecoveryWeekDates,
  checkRecoveryWeekVolume,
  checkEasyShare,
  checkReturnFromIllness,
];

/**
 * Runs every check on one call of the engine.
 *
 * @param {import('./season.js').Step} step
 * @returns {string[]} One message for each violation.
 */
export function listViolations(step) {
  const call = `${step.trigger?.type ?? 'createPlan'} on ${step.context.today}`;
  const checks = step.plan.settings.sport === 'run' ? [...CHECKS, ...RUNNING_CHECKS] : CHECKS;
  return checks.flatMap((check) =>
    [...check(step)].map((message) => `${check.name} after ${call}: ${message}`),
  );
}

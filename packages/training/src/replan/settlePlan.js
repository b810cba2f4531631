import { solveTaper } from '../taper/solveTaper.js';
import { carryLockedSteps } from './rules/carryLockedSteps.js';
import { clearTimeOff } from './rules/clearTimeOff.js';
import { delayKeySessionsAfterIllness } from './rules/delayKeySessionsAfterIllness.js';
import { easeComebackSessions } from './rules/easeComebackSessions.js';
import { easeFirstRideBack } from './rules/easeFirstRideBack.js';
import { easeForFatigue } from './rules/easeForFatigue.js';
import { enforceCeilings } from './rules/enforceCeilings.js';
import { extendPlan } from './rules/extendPlan.js';
import { limitHardDays } from './rules/limitHardDays.js';
import { markIllnessDays } from './rules/markIllnessDays.js';
import { markMissedSessions } from './rules/markMissedSessions.js';
import { matchActivities } from './rules/matchActivities.js';
import {
  rebuildAfterLongBreak,
  rebuildAfterUnreportedBreak,
} from './rules/rebuildAfterLongBreak.js';
import { reopenSessions } from './rules/reopenSessions.js';
import { replaceRecoveryWeek } from './rules/replaceRecoveryWeek.js';
import { rescheduleMissedSessions } from './rules/rescheduleMissedSessions.js';
import { restoreSpacing } from './rules/restoreSpacing.js';
import { revertCorrectedActivities } from './rules/revertCorrectedActivities.js';

/** @import { Draft } from '../draft/draft.js' */

/** Rules only take load away once the sessions are in place, so a few passes reach a fixed point. */
const MAX_PASS_COUNT = 8;

const ABSENCE_RULES = [
  // Time off goes first, so that the days it shares with an illness end up marked as illness.
  clearTimeOff,
  markIllnessDays,
  rebuildAfterLongBreak,
  replaceRecoveryWeek,
  delayKeySessionsAfterIllness,
  easeFirstRideBack,
  easeComebackSessions,
];

const RULES = [
  revertCorrectedActivities,
  extendPlan,
  carryLockedSteps,
  handleMissedSessions,
  (draft) => applyUntilStable(draft, ABSENCE_RULES),
  restoreSpacing,
  limitHardDays,
  easeForFatigue,
  enforceCeilings,
  solveTaper,
  // A session that has just changed may be one that today's ride completes.
  matchActivities,
];

/** Without a subscription, ill days are marked and Today stays filled, but nothing adapts. */
const LOCKED_RULES = [extendPlan, markIllnessDays, matchActivities];

/**
 * Brings the statuses up to date with what was ridden. It runs before the trigger.
 *
 * @param {Draft} draft
 */
export function recordActivities(draft) {
  reopenSessions(draft);
  matchActivities(draft);
  markMissedSessions(draft);
}

/**
 * Applies the rules in their fixed order until none has anything left to change. A new plan and
 * every replan end here, which is why a plan that is ridden as written never changes.
 *
 * @param {Draft} draft
 */
export function settlePlan(draft) {
  applyUntilStable(draft, draft.isLocked ? LOCKED_RULES : RULES);
}

function handleMissedSessions(draft) {
  const missIds = draft.plan.unhandledMissIds;
  rescheduleMissedSessions(draft);
  rebuildAfterUnreportedBreak(draft, missIds);
}

function applyUntilStable(draft, rules) {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const { editCount } = draft;
    for (const applyRule of rules) applyRule(draft);
    if (draft.editCount === editCount) return;
  }
}

import { WEEK_DAY_COUNT } from '../dates.js';
import { HISTORY_DAY_COUNT } from '../draft/draft.js';

/** @import { Change, Reason, Session } from '../types.js' */
/** @import { CoachInput } from './types.js' */

const MAX_LISTED_CHANGE_COUNT = 3;

/** The constants that the wording of a reason names, and that the engine's facts leave out. */
const RULE_FACTS_BY_CODE = {
  longRideLimit: { lookbackWeekCount: HISTORY_DAY_COUNT / WEEK_DAY_COUNT },
  secondRaceNeedsForm: { requiredForm: 0 },
};

/**
 * @param {Session} session
 * @returns {Partial<Session>} What names and draws it. Only the phone knows that one was sent.
 */
export function toSessionFacts(session) {
  const { id, date, kind, role, durationS, plannedTss, targetDistanceM, workout, intervals } =
    session;
  const status = session.status === 'sent' ? 'planned' : session.status;
  return {
    id,
    date,
    kind,
    role,
    status,
    durationS,
    plannedTss,
    targetDistanceM,
    workout,
    intervals,
  };
}

/**
 * @param {Reason | null} reason
 * @returns {Reason | null} With every number that its wording needs.
 */
export function toReasonFacts(reason) {
  return reason && { ...reason, facts: { ...reason.facts, ...RULE_FACTS_BY_CODE[reason.code] } };
}

/**
 * @param {Change[]} changes
 * @returns {{ changeCount: number, changes: Change[] }} The count of all, and the first few.
 */
export function toChangeFacts(changes) {
  return {
    changeCount: changes.length,
    changes: changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ date, before, after, reason }) => ({
      date,
      before: before && toSessionFacts(before),
      after: after && toSessionFacts(after),
      reason: toReasonFacts(reason),
    })),
  };
}

/**
 * A message keeps these, so that its targets stay as they were said after the FTP has changed.
 *
 * @param {CoachInput} input
 * @returns {{ ftpW?: number | null, thresholdHr?: number | null, thresholdPaceSPerKm?: number | null }}
 */
export function toThresholdFacts({ plan, profile }) {
  if (plan.settings.sport === 'run') {
    return { thresholdPaceSPerKm: profile.thresholdPaceSPerKm ?? null };
  }
  return {
    ftpW: profile.ftpW ?? null,
    thresholdHr: profile.hasPowerMeter ? null : (profile.thresholdHr ?? null),
  };
}

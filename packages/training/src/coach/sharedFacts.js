import { WEEK_DAY_COUNT } from '../dates.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';

/** @import { Change, Reason, Session, Sport } from '../types.js' */
/** @import { CoachInput } from './types.js' */

const MAX_LISTED_CHANGE_COUNT = 3;

/** The constants that the wording of a reason names, and that the engine's facts leave out. */
const RULE_FACTS_BY_SPORT = {
  cycle: {
    longRideLimit: {
      lookbackWeekCount: RULES_BY_SPORT.cycle.longRide.historyDayCount / WEEK_DAY_COUNT,
    },
    secondRaceNeedsForm: { requiredForm: 0 },
  },
  run: { longRideLimit: { lookbackDayCount: RULES_BY_SPORT.run.longRide.historyDayCount } },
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
    ...(session.raceEntry && { raceEntry: { name: session.raceEntry.name } }),
  };
}

/**
 * @param {Reason | null} reason
 * @param {Sport} sport
 * @returns {Reason | null} With every number that its wording needs.
 */
export function toReasonFacts(reason, sport) {
  return (
    reason && { ...reason, facts: { ...reason.facts, ...RULE_FACTS_BY_SPORT[sport][reason.code] } }
  );
}

/**
 * @param {Change[]} changes
 * @param {Sport} sport
 * @returns {{ changeCount: number, changes: Change[] }} The count of all, and the first few.
 */
export function toChangeFacts(changes, sport) {
  return {
    changeCount: changes.length,
    changes: changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ date, before, after, reason }) => ({
      date,
      before: before && toSessionFacts(before),
      after: after && toSessionFacts(after),
      reason: toReasonFacts(reason, sport),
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

import { HOUR_S, MINUTE_S } from './calendar.js';

export const FORM_BAND = { min: 5, max: 25 };

/** The limits that differ by sport, written out again so that the checks share none with the engine. */
const LIMITS_BY_SPORT = {
  cycle: {
    tssPerHour: 50,
    maxWeeklyFitnessGain: 5,
    longestRideDayCount: 28,
    getLongRideLimitS: (longestS) => Math.min(6 * HOUR_S, longestS + 30 * MINUTE_S),
    hasDressRehearsal: true,
    finalLongRideLeadDays: 6,
    getRaceWeekCapS: (referenceS) => Math.max(90 * MINUTE_S, 0.15 * referenceS),
    maxOpenersS: 45 * MINUTE_S,
    maxLastDaysS: Infinity,
    maxEasyPct: 75,
    recoveryWeekTolerance: { durationS: 0, plannedTss: 0 },
    afterIllness: { maxS: 45 * MINUTE_S, maxPct: 55 },
  },
  run: {
    tssPerHour: 65,
    maxWeeklyFitnessGain: 3,
    longestRideDayCount: 30,
    getLongRideLimitS: (longestS) => Math.min(3 * HOUR_S, longestS * 1.1),
    hasDressRehearsal: false,
    finalLongRideLeadDays: 7,
    getRaceWeekCapS: (referenceS, longestS) =>
      Math.min(Math.max(50 * MINUTE_S, 0.11 * referenceS), Math.max(30 * MINUTE_S, 0.8 * longestS)),
    maxOpenersS: 30 * MINUTE_S,
    maxLastDaysS: 30 * MINUTE_S,
    maxEasyPct: 80,
    // A week of runs near the shortest duration can only shrink by a whole run.
    recoveryWeekTolerance: { durationS: 30 * MINUTE_S, plannedTss: 32 },
    afterIllness: { maxS: 30 * MINUTE_S, maxPct: 75 },
  },
};

/** @param {import('../src/types.js').Plan} plan */
export function getSportLimits({ settings }) {
  return LIMITS_BY_SPORT[settings.sport];
}

/**
 * True for a new runner, whose first weeks alternate jogging and walking whatever the season says.
 *
 * @param {import('../src/types.js').Plan} plan
 */
export function isNewRunner({ settings }) {
  return settings.sport === 'run' && settings.longestSessionS < 20 * MINUTE_S;
}

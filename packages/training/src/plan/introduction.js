import { WEEK_DAY_COUNT } from '../dates.js';
import { findLongestRideS } from '../draft/projection.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Workout } from '../types.js' */

/**
 * Someone who cannot yet run for 20 minutes starts with weeks of jogging and walking.
 *
 * @param {Draft} draft
 * @param {number} day
 * @returns {Workout | null} The workout that stands in for any other on `day`.
 */
export function findIntroductoryWorkout({ rules: { introduction }, plan, startDay }, day) {
  if (!introduction || plan.settings.longestSessionS >= introduction.maxLongestSessionS) {
    return null;
  }
  return introduction.workouts[Math.floor(Math.max(0, day - startDay) / WEEK_DAY_COUNT)] ?? null;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {boolean} False for a runner whose recent runs are all too short to add speed to.
 */
export function isReadyForHardSessions(draft, day) {
  const { minLongestForHardS } = draft.rules.week;
  return findLongestRideS(draft, day, minLongestForHardS) >= minLongestForHardS;
}

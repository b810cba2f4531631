import { findLongestRideS } from '../draft/projection.js';
import { HOUR_S, MINUTE_S } from '../units.js';

/** @import { Draft } from '../draft/draft.js' */

export const MAX_LONG_RIDE_GROWTH_S = 30 * MINUTE_S;
const MAX_LONG_RIDE_S = 6 * HOUR_S;
export const MAX_FINAL_LONG_RIDE_FACTOR = 1.5;

/**
 * @param {number} longestRideS In the 28 days before the ride.
 * @param {boolean} isFinalLongRide
 * @returns {number} The most that a long ride may last.
 */
export function getLongRideLimitS(longestRideS, isFinalLongRide) {
  if (isFinalLongRide) return longestRideS * MAX_FINAL_LONG_RIDE_FACTOR;
  return Math.min(longestRideS + MAX_LONG_RIDE_GROWTH_S, MAX_LONG_RIDE_S);
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {number} The most that an ordinary long ride on `day` may last.
 */
export function findLongRideLimitS(draft, day) {
  return getLongRideLimitS(findLongestRideS(draft, day), false);
}

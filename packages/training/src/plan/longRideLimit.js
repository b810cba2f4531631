import { findLongestRideS } from '../draft/projection.js';
import { floorDuration } from '../units.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { SportRules } from '../sports/sportRules.js' */

export const MAX_DRESS_REHEARSAL_FACTOR = 1.5;

/**
 * @param {SportRules} rules
 * @param {number} longestRideS The recent longest before the ride.
 * @returns {number} The most that a long ride may last, unless it is a dress rehearsal.
 */
export function getLongRideLimitS({ longRide: { growth, maxS } }, longestRideS) {
  return Math.min(longestRideS * growth.factor + growth.extraS, maxS);
}

/**
 * @param {SportRules} rules
 * @param {number} limitS
 * @returns {number} The longest duration within `limitS` that the sport plans a long ride for.
 */
export function floorLongRide({ longRide: { stepS } }, limitS) {
  return Math.floor(limitS / stepS) * stepS;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {number} The longest session to plan on `day`. The shortest session is always allowed.
 */
export function findLongRideLimitS(draft, day) {
  const limitS = getLongRideLimitS(draft.rules, findLongestRideS(draft, day));
  return Math.max(MIN_RIDE_S, floorLongRide(draft.rules, limitS));
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @param {number} share May be Infinity.
 * @returns {number} `share` of the recent longest session before `day`, and at least MIN_RIDE_S.
 */
export function findShareOfLongestS(draft, day, share) {
  const longestS = Math.max(MIN_RIDE_S, findLongestRideS(draft, day));
  return Math.max(MIN_RIDE_S, floorDuration(longestS * share));
}

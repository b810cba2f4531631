import { toDay } from '../../dates.js';
import { LIMIT_CAUSE, putSession } from '../../draft/edits.js';
import { findLongestRideS } from '../../draft/projection.js';
import { LIMITS } from '../../limits.js';
import { getLongRideLimitS, MAX_LONG_RIDE_GROWTH_S } from '../../plan/longRideLimit.js';
import { isAdjustableRide } from '../../sessions.js';
import { floorDuration, floorToMinutes } from '../../units.js';
import { convertToEasyRide, MIN_RIDE_S, resizeSession } from '../../workouts/buildSession.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * A long ride is at most 30 minutes longer than the longest ride of the 28 days before it, and the
 * final long ride at most half as long again.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitLongRides(draft, { rides }) {
  for (const ride of rides) {
    if (ride.kind !== 'long' || !isAdjustableRide(ride)) continue;
    const { date, durationS, role } = ride;
    const isFinalLongRide = role === 'finalLongRide';
    const sufficientS = isFinalLongRide ? durationS : durationS - MAX_LONG_RIDE_GROWTH_S;
    const longestRideS = findLongestRideS(draft, toDay(date), sufficientS);
    const limitS = getLongRideLimitS(longestRideS, isFinalLongRide);
    if (durationS <= limitS) continue;

    const cut = cutRide(ride, isFinalLongRide ? floorToMinutes(limitS) : floorDuration(limitS));
    putSession(draft, cut, {
      code: 'longRideLimit',
      facts: {
        date,
        longestRideS,
        isFinalLongRide,
        fromDurationS: durationS,
        toDurationS: cut.durationS,
      },
      cause: LIMIT_CAUSE,
    });
  }
}

function cutRide(ride, limitS) {
  if (limitS >= LIMITS.sessionDurationS.min) return resizeSession(ride, limitS);
  return resizeSession(convertToEasyRide(ride), Math.min(ride.durationS, MIN_RIDE_S));
}

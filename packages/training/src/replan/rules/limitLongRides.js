import { toDay } from '../../dates.js';
import { LIMIT_CAUSE, putSession } from '../../draft/edits.js';
import { findLongestRideS } from '../../draft/projection.js';
import { LIMITS } from '../../limits.js';
import {
  floorLongRide,
  getLongRideLimitS,
  MAX_DRESS_REHEARSAL_FACTOR,
} from '../../plan/longRideLimit.js';
import { isAdjustableRide } from '../../sessions.js';
import { isDressRehearsal } from '../../taper/finalLongRide.js';
import { floorToMinutes } from '../../units.js';
import { convertToEasyRide, MIN_RIDE_S, resizeSession } from '../../workouts/buildSession.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Week } from './enforceCeilings.js' */

/**
 * A long ride is at most 30 minutes longer than the longest ride of the 28 days before it, and the
 * dress rehearsal at most half as long again. A long run is at most a tenth longer.
 *
 * @param {Draft} draft
 * @param {Week} week
 */
export function limitLongRides(draft, { rides }) {
  const { rules } = draft;
  for (const ride of rides) {
    if (ride.kind !== 'long' || !isAdjustableRide(ride)) continue;
    const { date, durationS } = ride;
    const isFinalLongRide = isDressRehearsal(draft, ride);
    const sufficientS = isFinalLongRide ? durationS : durationS - rules.longRide.growth.extraS;
    const longestRideS = findLongestRideS(draft, toDay(date), sufficientS);
    const limitS = isFinalLongRide
      ? longestRideS * MAX_DRESS_REHEARSAL_FACTOR
      : getLongRideLimitS(rules, longestRideS);
    if (durationS <= limitS) continue;

    const shortenedRide = cutRide(
      ride,
      isFinalLongRide ? floorToMinutes(limitS) : floorLongRide(rules, limitS),
    );
    putSession(draft, shortenedRide, {
      code: 'longRideLimit',
      facts: {
        date,
        longestRideS,
        isFinalLongRide,
        fromDurationS: durationS,
        toDurationS: shortenedRide.durationS,
      },
      cause: LIMIT_CAUSE,
    });
  }
}

function cutRide(ride, limitS) {
  if (limitS >= LIMITS.sessionDurationS.min) return resizeSession(ride, limitS);
  return resizeSession(convertToEasyRide(ride), Math.min(ride.durationS, MIN_RIDE_S));
}

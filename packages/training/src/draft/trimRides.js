import { isKeySession } from '../sessions.js';
import { floorDuration, HOUR_S } from '../units.js';
import { compareStrings } from '../values.js';
import { MIN_RIDE_S, resizeSession } from '../workouts/buildSession.js';
import { indexSession, unindexSession } from './draft.js';
import { LIMIT_CAUSE, putSession, removeSession } from './edits.js';

/** @import { Reason, Session } from '../types.js' */
/** @import { Draft } from './draft.js' */

/** The order in which a week gives up time. A `minS` of 0 drops the ride. */
const STAGES = [
  { isProtected: false, minS: MIN_RIDE_S },
  { isProtected: true, minS: HOUR_S },
  { isProtected: false, minS: 0 },
  { isProtected: true, minS: MIN_RIDE_S },
  { isProtected: true, minS: 0 },
];

/**
 * Shortens and then drops rides until a ceiling is met: easy rides first, the longest first.
 *
 * @param {Draft} draft
 * @param {Session[]} rides Those that may change.
 * @param {object} ceiling
 * @param {Reason} ceiling.reason Each ride's kind, date and durations are added to its facts.
 * @param {() => boolean} ceiling.isMet Reads the draft.
 * @param {(ride: Session) => boolean} [ceiling.isProtected] Such a ride gives up its time last.
 * @param {(ride: Session) => boolean} [ceiling.canDrop]
 */
export function trimRides(draft, rides, ceiling) {
  const { reason, isMet, isProtected = isKeyOrTaperRide, canDrop = () => true } = ceiling;
  const sortedRides = [...rides].sort(compareExpendability);
  for (const stage of STAGES) {
    for (const ride of sortedRides) {
      if (stage.isProtected !== isProtected(ride)) continue;
      if (stage.minS > 0) shortenRide(draft, ride, stage.minS, isMet);
      else if (canDrop(ride) && !isMet()) unindexSession(draft, ride.id);
    }
  }
  for (const ride of sortedRides) recordTrim(draft, ride, reason);
}

function isKeyOrTaperRide(ride) {
  return isKeySession(ride) || ride.role !== null;
}

function compareExpendability(left, right) {
  return (
    Number(left.role !== null) - Number(right.role !== null) ||
    right.durationS - left.durationS ||
    compareStrings(right.date, left.date)
  );
}

function shortenRide(draft, ride, minS, isMet) {
  let { durationS } = draft.sessionById.get(ride.id);
  while (durationS > minS && !isMet()) {
    durationS = floorDuration(durationS - 1);
    indexSession(draft, resizeSession(ride, durationS));
  }
}

// The trials above bypass the edit log, so the original goes back before the result is recorded.
function recordTrim(draft, ride, { code, facts }) {
  const trimmedRide = draft.sessionById.get(ride.id);
  if (trimmedRide === ride) return;
  const { kind, date, durationS } = ride;
  const edit = {
    code,
    facts: {
      ...facts,
      kind,
      date,
      fromDurationS: durationS,
      toDurationS: trimmedRide?.durationS ?? 0,
    },
    cause: LIMIT_CAUSE,
  };
  indexSession(draft, ride);
  if (trimmedRide) putSession(draft, trimmedRide, edit);
  else removeSession(draft, ride.id, edit);
}

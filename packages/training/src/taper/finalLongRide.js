import { toDay, WEEK_DAY_COUNT } from '../dates.js';
import { listRides } from '../draft/draft.js';
import { findLongestRideS } from '../draft/projection.js';
import { LIMITS } from '../limits.js';
import { getFinalLongRideDay } from '../plan/calendar.js';
import { MAX_DRESS_REHEARSAL_FACTOR } from '../plan/longRideLimit.js';
import { placeSession } from '../plan/placeSession.js';
import { ceilDuration, clampNumber, floorToMinutes, HOUR_S, MINUTE_S } from '../units.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';
import { createWorkout, WORKOUT_TEMPLATES } from '../workouts/library.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { BuildRange } from '../plan/placeSession.js' */
/** @import { Session } from '../types.js' */

export const FINAL_LONG_RIDE_PCT = 70;

// The final long ride is no shorter than the ordinary ones before it, up to this share of the
// event. Before a short event it keeps a share of the ordinary ride instead.
const MAX_EVENT_SHARE = 0.9;
const MIN_ORDINARY_SHARE = 0.85;

const EVENT_PACE_EFFORT = { pctFtp: 80, durationS: 15 * MINUTE_S, maxCount: 2 };

/**
 * @param {Draft} draft
 * @param {number} [ordinaryLongS] The long ride that the week would otherwise hold.
 * @returns {number}
 */
export function getFinalLongRideTargetS({ finishS }, ordinaryLongS = 0) {
  const eventS = (finishS * FINAL_LONG_RIDE_PCT) / 100;
  const usualS = clampNumber(
    finishS * MAX_EVENT_SHARE,
    ordinaryLongS * MIN_ORDINARY_SHARE,
    ordinaryLongS,
  );
  return ceilDuration(Math.max(eventS, usualS, MIN_RIDE_S));
}

/**
 * @param {Draft} draft
 * @returns {Session | null} The active final long ride. One that was ridden for an earlier goal
 *   date does not count.
 */
export function findFinalLongRide(draft) {
  const firstDay = getFinalLongRideDay(draft) - WEEK_DAY_COUNT + 1;
  const rides = listRides(draft, draft.startDay, draft.goalDay).filter(
    ({ role, date, status }) =>
      role === 'finalLongRide' && (status !== 'done' || toDay(date) >= firstDay),
  );
  return rides.pop() ?? null;
}

/**
 * @param {Draft} draft
 * @param {Session} session
 * @returns {boolean} Whether it has its own limit, and exempts its week from the hours and the ramp.
 */
export function isDressRehearsal({ rules }, { role }) {
  return rules.taper.hasDressRehearsal && role === 'finalLongRide';
}

/**
 * @param {Draft} draft
 * @param {Session} session
 * @returns {number} Its share of the goal event in percent, by the lesser of time and distance.
 */
export function getEventPct({ plan, finishS }, { durationS, targetDistanceM }) {
  const { distanceM } = plan.settings.goalEvent;
  const distancePct = distanceM && targetDistanceM ? (targetDistanceM * 100) / distanceM : Infinity;
  return Math.floor(Math.min((durationS * 100) / finishS, distancePct));
}

/**
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {{ day: number, durationS: number }} slot Already within the day's limit.
 */
export function planFinalLongRide(draft, range, slot) {
  const { day } = slot;
  if (findFinalLongRide(draft)) return;
  const limitS = floorToMinutes(findLongestRideS(draft, day) * MAX_DRESS_REHEARSAL_FACTOR);
  const durationS = Math.min(slot.durationS, limitS);
  if (durationS < LIMITS.sessionDurationS.min) {
    const shortS = Math.min(slot.durationS, MIN_RIDE_S);
    placeSession(draft, range, { day, workout: draft.rules.workouts.easy, durationS: shortS });
    return;
  }
  placeSession(
    draft,
    range,
    { day, workout: chooseWorkout(draft, durationS), durationS },
    { role: 'finalLongRide', targetDistanceM: getTargetDistanceM(draft, durationS) },
  );
}

/**
 * A runner's last long run is no rehearsal, only the week's shortened long run.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {import('../plan/prescribeWeek.js').Prescription} prescription
 */
export function planFinalLongRun(draft, range, prescription) {
  const isLong = WORKOUT_TEMPLATES[prescription.workout.id].kind === 'long';
  const role = isLong && !findFinalLongRide(draft) ? 'finalLongRide' : null;
  placeSession(draft, range, prescription, { role });
}

function chooseWorkout({ rules }, durationS) {
  const { pctFtp, durationS: effortS, maxCount } = EVENT_PACE_EFFORT;
  const effortCount = Math.min(maxCount, Math.floor(durationS / HOUR_S));
  return effortCount > 0
    ? createWorkout('dressRehearsal', pctFtp, effortCount, effortS)
    : rules.workouts.long;
}

function getTargetDistanceM({ plan, finishS }, durationS) {
  const { distanceM } = plan.settings.goalEvent;
  return distanceM ? Math.ceil((distanceM * durationS) / finishS / 1000) * 1000 : null;
}

import { calculatePlannedTss } from '../load/intensity.js';
import { getWorkS } from '../sessions.js';
import { getWorkoutRules } from '../sports/sportRules.js';
import { floorDuration, HOUR_S, MINUTE_S } from '../units.js';
import { buildIntervals } from './buildIntervals.js';
import { fitWorkout, getMainSetS, limitWork } from './fitWorkout.js';
import { WORKOUT_TEMPLATES } from './library.js';

/** @import { LocalDate, Session, Workout } from '../types.js' */

/** The engine drops a ride rather than plan a shorter one, unless the day's limit is lower. */
export const MIN_RIDE_S = 30 * MINUTE_S;

const MAX_EASED_HARD_S = 75 * MINUTE_S;
const MAX_EASED_LONG_S = 1.5 * HOUR_S;

/**
 * @param {string} id
 * @param {LocalDate} date
 * @returns {Session} A recovery day without riding.
 */
export function createBlankSession(id, date) {
  return {
    id,
    date,
    kind: 'recovery',
    status: 'planned',
    intervals: [],
    durationS: 0,
    plannedTss: 0,
    workout: null,
    role: null,
    isPinned: false,
    movedFromDate: null,
    targetDistanceM: null,
    raceEntryId: null,
    originalSessionId: null,
    replacedSessionId: null,
    isComeback: false,
    preTaperTss: null,
  };
}

/**
 * @param {Session} session
 * @param {Workout} workout
 * @param {number} durationS
 * @returns {Session} Its status is `planned`, since a copy on a bike computer is now out of date.
 */
export function applyWorkout(session, workout, durationS) {
  const fittedWorkout = fitWorkout(workout, durationS);
  const intervals = buildIntervals(fittedWorkout, durationS);
  return {
    ...session,
    kind: WORKOUT_TEMPLATES[fittedWorkout.id].kind,
    status: 'planned',
    intervals,
    durationS,
    plannedTss: calculatePlannedTss(intervals),
    workout: { ...fittedWorkout },
  };
}

/**
 * @param {Session} session
 * @param {number} durationS
 * @returns {Session} The same workout in `durationS`, with its distance in proportion.
 */
export function resizeSession(session, durationS) {
  const resizedSession = applyWorkout(session, session.workout, durationS);
  if (session.targetDistanceM === null) return resizedSession;
  const targetDistanceM = Math.round((session.targetDistanceM * durationS) / session.durationS);
  return { ...resizedSession, targetDistanceM };
}

/**
 * @param {Session} session
 * @param {number} share
 * @returns {Session} A session of `share` of the time, but no less than MIN_RIDE_S.
 */
export function scaleDuration(session, share) {
  const durationS = Math.max(MIN_RIDE_S, floorDuration(session.durationS * share));
  return resizeSession(session, Math.min(session.durationS, durationS));
}

/**
 * @param {Session} session A threshold or VO2 max session.
 * @param {number} share
 * @returns {Session} At most `share` of the work at the same power, and shorter by what was cut.
 */
export function scaleWork(session, share) {
  const workout = limitWork(session.workout, Math.round(getWorkS(session) * share));
  const savedS = floorDuration(getMainSetS(session.workout) - getMainSetS(workout));
  const durationS = clampToSession(session, session.durationS - savedS);
  return applyWorkout(session, workout, durationS);
}

function clampToSession(session, durationS) {
  return Math.min(session.durationS, Math.max(MIN_RIDE_S, durationS));
}

/**
 * @param {Session} session A key session.
 * @returns {Session} An endurance ride in its place.
 */
export function convertToEasyRide(session) {
  const maxS = session.kind === 'long' ? MAX_EASED_LONG_S : MAX_EASED_HARD_S;
  const sessionWithoutRole = { ...session, role: null, targetDistanceM: null, isComeback: false };
  const { easy } = getWorkoutRules(session.workout).workouts;
  return applyWorkout(sessionWithoutRole, easy, Math.min(session.durationS, maxS));
}

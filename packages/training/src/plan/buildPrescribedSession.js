import { applyWorkout, createBlankSession } from '../workouts/buildSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Session, Workout } from '../types.js' */

/**
 * A season repeats most of its workouts at the same duration, so a draft builds each only once.
 * Sessions are never mutated, which lets them share their intervals.
 *
 * @param {Draft} draft
 * @param {Workout} workout
 * @param {number} durationS
 * @returns {Session} With an empty `id` and `date`.
 */
export function buildPrescribedSession({ sessionByPrescription }, workout, durationS) {
  const { id, step, repetitionCount, repetitionS, targetPctFtp } = workout;
  const key = `${id} ${step} ${repetitionCount} ${repetitionS} ${targetPctFtp} ${durationS}`;
  let session = sessionByPrescription.get(key);
  if (!session) {
    session = applyWorkout(createBlankSession('', ''), workout, durationS);
    sessionByPrescription.set(key, session);
  }
  return session;
}

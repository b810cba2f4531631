/** @import { Session } from './types.js' */

/**
 * @param {Session} session
 * @returns {boolean} True for threshold, VO2 max and race sessions.
 */
export function isHardSession({ kind }) {
  return kind === 'threshold' || kind === 'vo2' || kind === 'race';
}

/**
 * @param {Session} session
 * @returns {boolean} True for hard sessions and long rides.
 */
export function isKeySession(session) {
  return session.kind === 'long' || isHardSession(session);
}

/**
 * @param {Session} session
 * @returns {boolean} True unless it was missed, skipped or replaced.
 */
export function isActiveSession({ status }) {
  return status === 'planned' || status === 'sent' || status === 'done';
}

/**
 * @param {Session} session
 * @returns {boolean} True for a ride that is still to be ridden.
 */
export function isOpenRide({ status, durationS }) {
  return (status === 'planned' || status === 'sent') && durationS > 0;
}

/**
 * @param {Session} session
 * @returns {boolean} True for an open ride that the engine may shorten or drop to meet a ceiling.
 */
export function isAdjustableRide(session) {
  return isOpenRide(session) && !session.isPinned;
}

/**
 * @param {Session} session
 * @returns {boolean} True for the goal event, a virtual race and its warm-up.
 */
export function isEventSession(session) {
  return session.role === 'goalEvent' || session.raceEntryId !== null;
}

/**
 * @param {Session} session
 * @returns {number} Seconds in the main set's efforts.
 */
export function getWorkS({ workout }) {
  return workout ? workout.repetitionCount * workout.repetitionS : 0;
}

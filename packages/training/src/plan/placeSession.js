import { toDate } from '../dates.js';
import { getSessions } from '../draft/draft.js';
import { createSessionId, putSession } from '../draft/edits.js';
import { applyWorkout, createBlankSession } from '../workouts/buildSession.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Edit } from '../draft/edits.js' */
/** @import { Session, Workout } from '../types.js' */

/**
 * The days that a build may fill, and the reason that its sessions carry.
 *
 * @typedef {{ firstDay: number, lastDay: number, edit: Edit }} BuildRange
 */

/**
 * @param {number} day
 * @returns {string} Depends on the date alone, so that a rebuild keeps it.
 */
export function getPlannedSessionId(day) {
  return `plan-${toDate(day)}`;
}

/**
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {number} day
 * @returns {boolean} False outside `range`, and on a day that keeps a session.
 */
export function isDayOpen(draft, { firstDay, lastDay }, day) {
  return day >= firstDay && day <= lastDay && getSessions(draft, day).length === 0;
}

/**
 * Plans a session on an open day. A day whose own session the rider has moved away stays empty,
 * unless the taper needs it.
 *
 * @param {Draft} draft
 * @param {BuildRange} range
 * @param {{ day: number, workout: Workout, durationS: number }} prescription
 * @param {Partial<Session>} [fields]
 */
export function placeSession(draft, range, { day, workout, durationS }, fields = {}) {
  if (!isDayOpen(draft, range, day)) return;
  const id = getPlannedSessionId(day);
  if (draft.sessionById.has(id) && !fields.role) return;
  const blank = { ...createBlankSession(createSessionId(draft, id), toDate(day)), ...fields };
  putSession(draft, applyWorkout(blank, workout, durationS), range.edit);
}

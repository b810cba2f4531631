import { toDate, toDay } from '../dates.js';
import { getSessions } from '../draft/draft.js';
import { createSessionId, putSession } from '../draft/edits.js';
import { MIN_RIDE_S } from '../workouts/buildSession.js';
import { buildPrescribedSession } from './buildPrescribedSession.js';
import { easeAfterGoal } from './easeAfterGoal.js';
import { findIntroductoryWorkout } from './introduction.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Edit } from '../draft/edits.js' */
/** @import { Session } from '../types.js' */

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
 * @param {import('./easeAfterGoal.js').Prescription} prescription
 * @param {Partial<Session>} [fields]
 */
export function placeSession(draft, range, prescription, fields = {}) {
  const { day } = prescription;
  if (!isDayOpen(draft, range, day)) return;
  const lastGoalDay = findLastGoalDay(draft, day);
  const easedSession =
    lastGoalDay === null || fields.role
      ? prescription
      : easeAfterGoal(prescription, lastGoalDay, draft.rules);
  if (!easedSession) return;
  const id = getPlannedSessionId(day);
  if (draft.sessionById.has(id) && !fields.role) return;
  const introductoryWorkout = findIntroductoryWorkout(draft, day);
  const session = introductoryWorkout
    ? buildPrescribedSession(
        draft,
        introductoryWorkout,
        Math.min(easedSession.durationS, MIN_RIDE_S),
      )
    : { ...buildPrescribedSession(draft, easedSession.workout, easedSession.durationS), ...fields };
  putSession(draft, { ...session, id: createSessionId(draft, id), date: toDate(day) }, range.edit);
}

function findLastGoalDay({ goalDay, plan: { previousGoalDate } }, day) {
  if (day > goalDay) return goalDay;
  return previousGoalDate ? toDay(previousGoalDate) : null;
}

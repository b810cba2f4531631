import { toDate } from '../../dates.js';
import { EASY_DAYS_AFTER_ILLNESS, findIllnessStage, findTimeOff } from '../../draft/breaks.js';
import { getEndDay } from '../../draft/draft.js';
import { isOpenRide } from '../../sessions.js';
import { describeNeighbor, listSpacingConflicts } from '../spacing.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason, Session } from '../../types.js' */

/**
 * @param {string} code One of ERROR_CODES.
 * @param {object} [facts]
 * @returns {Reason}
 */
export function createError(code, facts = {}) {
  return { code, facts };
}

/**
 * @param {Draft} draft
 * @param {string} sessionId
 * @returns {Reason | null} Why the rider cannot edit the session, whatever its status.
 */
export function findFixedSessionRefusal(draft, sessionId) {
  const session = draft.sessionById.get(sessionId);
  if (!session) return createError('unknownSession', { sessionId });
  if (session.role === 'goalEvent') return createError('goalEventFixed', { date: session.date });
  return session.raceEntryId === null ? null : createError('raceFixed', { date: session.date });
}

/**
 * @param {Session} session
 * @returns {Reason | null} A refusal unless the session is still to be ridden.
 */
export function findClosedSessionRefusal(session) {
  const { status, date } = session;
  return isOpenRide(session) ? null : createError('sessionNotOpen', { status, date });
}

/**
 * @param {Draft} draft
 * @param {string} sessionId
 * @returns {Reason | null} Why the rider cannot shorten or ease the session.
 */
export function findEditRefusal(draft, sessionId) {
  return (
    findFixedSessionRefusal(draft, sessionId) ??
    findClosedSessionRefusal(draft.sessionById.get(sessionId))
  );
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @param {boolean} isKey A key session must also wait out the days after an illness.
 * @returns {Reason | null} Why the rider cannot put a ride on `day`.
 */
export function findDateRefusal(draft, day, isKey) {
  const date = toDate(day);
  const { endDate, settings } = draft.plan;
  if (day < Math.max(draft.today, draft.startDay)) return createError('dateInPast', { date });
  // Once the goal has passed, the maintenance weeks are the rider's to arrange.
  if (day >= draft.goalDay && draft.today <= draft.goalDay) {
    return createError('dateOnOrAfterGoal', { date, goalDate: settings.goalEvent.date });
  }
  if (day > getEndDay(draft)) return createError('dateOutsidePlan', { date, endDate });

  const { stage, illness } = findIllnessStage(draft, day) ?? {};
  if (illness && (isKey || stage !== 'noKey')) {
    const firstAllowedDay = isKey
      ? illness.keyFromDay
      : illness.lastDay + EASY_DAYS_AFTER_ILLNESS + 1;
    return createError('dateInIllness', { date, firstAllowedDate: toDate(firstAllowedDay) });
  }
  const timeOff = findTimeOff(draft, day);
  return timeOff ? createError('dateInTimeOff', { date, endDate: toDate(timeOff.lastDay) }) : null;
}

/**
 * @param {Draft} draft
 * @param {Pick<Session, 'id' | 'kind'>} session
 * @param {number} day
 * @param {string[]} fixedStates The values of `neighborState` that do not give way.
 * @returns {Reason | null}
 */
export function findSpacingRefusal(draft, session, day, fixedStates) {
  for (const neighbor of listSpacingConflicts(draft, session, day)) {
    const neighborState = getNeighborState(neighbor.session);
    if (fixedStates.includes(neighborState)) {
      const facts = { date: toDate(day), ...describeNeighbor(neighbor), neighborState };
      return createError('spacingConflict', facts);
    }
  }
  return null;
}

/**
 * @param {Session | null} session Null for a ride that was not planned.
 * @returns {'done' | 'goalEvent' | 'pinned' | 'finalLongRide' | null} What fixes it to its day.
 */
export function getNeighborState(session) {
  if (!session || session.status === 'done') return 'done';
  if (session.role === 'goalEvent') return 'goalEvent';
  if (session.isPinned) return 'pinned';
  return session.role === 'finalLongRide' ? 'finalLongRide' : null;
}

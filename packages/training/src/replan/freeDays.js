import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findIllnessStage, findTimeOff, listTimeOff } from '../draft/breaks.js';
import {
  findActiveSession,
  getDayLimitS,
  hasFinishedRide,
  isAvailableDay,
  listRides,
} from '../draft/draft.js';
import { createSessionId, putSession } from '../draft/edits.js';
import { EASY_DAYS_AFTER_GOAL, RACE_WEEK_DAY_COUNT } from '../plan/calendar.js';
import { isHardSession, isKeySession } from '../sessions.js';
import { SHARPENER_LEAD_DAYS } from '../taper/raceWeek.js';
import {
  describeNeighbor,
  getWeekHardDayLimit,
  listHardDays,
  listSpacingConflicts,
} from './spacing.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Edit } from '../draft/edits.js' */
/** @import { Session } from '../types.js' */

/**
 * @param {Draft} draft
 * @param {Session} session A key session.
 * @param {number} day
 * @returns {{ code: string } | null} Why `day` cannot take `session`, availability aside.
 */
export function findDayBlocker(draft, session, day) {
  if (findIllnessStage(draft, day)) return { code: 'illness' };
  if (findTimeOff(draft, day)) return { code: 'timeOff' };
  if (!isOutsideTaper(draft, session, day)) return { code: 'taper' };

  const occupant = findActiveSession(draft, day);
  if (occupant && isKeySession(occupant)) return { code: 'keySession', kind: occupant.kind };
  if (hasFinishedRide(draft, day)) return { code: 'finishedRide' };
  if (occupant?.isPinned) return { code: 'pinnedSession', kind: occupant.kind };

  const [conflict] = listSpacingConflicts(draft, session, day);
  if (conflict) return { code: 'spacing', ...describeNeighbor(conflict) };
  const hardDayLimit = getWeekHardDayLimit(draft, day);
  if (isHardSession(session) && listHardDays(draft, day, session.id).length >= hardDayLimit) {
    return { code: 'hardDayLimit', hardDayLimit };
  }
  const limitS = getDayLimitS(draft, day);
  if (session.durationS > limitS) return { code: 'dayLimit', limitS };
  return isFirstRideBack(draft, session, day) ? { code: 'firstRideBack' } : null;
}

/**
 * @param {Draft} draft
 * @param {Session} session
 * @param {number} day
 * @returns {boolean} Whether the taper and the days after the goal allow `session` on `day`.
 */
export function isOutsideTaper({ goalDay }, session, day) {
  const leadDayCount = goalDay - day;
  if (session.role === 'sharpener') return SHARPENER_LEAD_DAYS.includes(leadDayCount);
  if (session.role === 'finalLongRide') return leadDayCount >= RACE_WEEK_DAY_COUNT;
  if (!isKeySession(session)) return true;
  return leadDayCount > RACE_WEEK_DAY_COUNT || -leadDayCount > EASY_DAYS_AFTER_GOAL;
}

function isFirstRideBack(draft, session, day) {
  return listTimeOff(draft).some(
    ({ lastDay }) =>
      lastDay < day &&
      day - lastDay <= WEEK_DAY_COUNT &&
      listRides(draft, lastDay + 1, day - 1).every(({ id }) => id === session.id),
  );
}

/**
 * @param {Draft} draft
 * @param {Session} session
 * @returns {number[]} The other days of its week from today on: the later ones, then the earlier.
 */
export function listOtherWeekDays(draft, session) {
  const sessionDay = toDay(session.date);
  const weekStartDay = toWeekStartDay(sessionDay);
  const days = [];
  for (let day = sessionDay + 1; day < weekStartDay + WEEK_DAY_COUNT; day += 1) days.push(day);
  for (let day = sessionDay - 1; day >= weekStartDay; day -= 1) days.push(day);
  return days.filter((day) => day >= draft.today);
}

/**
 * @param {Draft} draft
 * @param {Session} session A key session.
 * @param {number[]} days In order of preference.
 * @returns {{ freeDay: number | null, passedOverDays: object[] }}
 */
export function findFreeDay(draft, session, days) {
  const passedOverDays = [];
  for (const day of days) {
    const blocker = isAvailableDay(draft, day)
      ? findDayBlocker(draft, session, day)
      : { code: 'unavailable' };
    if (!blocker) return { freeDay: day, passedOverDays };
    passedOverDays.push({ date: toDate(day), ...blocker });
  }
  return { freeDay: null, passedOverDays };
}

/**
 * @param {Draft} draft
 * @param {Session} original A missed or skipped session.
 * @param {number} day
 * @returns {Session}
 */
export function createMovedCopy(draft, original, day) {
  return {
    ...original,
    id: createSessionId(draft, `${original.id}-moved`),
    date: toDate(day),
    status: 'planned',
    isPinned: false,
    movedFromDate: original.date,
    originalSessionId: original.id,
  };
}

/**
 * Puts a moved session on its new date, where an easy ride gives way.
 *
 * @param {Draft} draft
 * @param {Session} session
 * @param {Edit} edit
 */
export function occupyDay(draft, session, edit) {
  const occupant = findActiveSession(draft, toDay(session.date));
  if (occupant) {
    putSession(
      draft,
      { ...occupant, status: 'replaced' },
      {
        ...edit,
        code: 'replacedByKeySession',
        facts: { kind: session.kind, fromDate: session.movedFromDate, date: session.date },
      },
    );
  }
  putSession(draft, session, edit);
}

/**
 * Moves a key session to a free day of its week.
 *
 * @param {Draft} draft
 * @param {Session} session
 * @param {Edit} edit The session's kind and both dates are added to its facts.
 * @returns {boolean} False when no day is free.
 */
export function relocateSession(draft, session, edit) {
  const { freeDay } = findFreeDay(draft, session, listOtherWeekDays(draft, session));
  if (freeDay === null) return false;
  const { kind, date: fromDate } = session;
  const date = toDate(freeDay);
  occupyDay(
    draft,
    { ...session, date, status: 'planned', isPinned: false, movedFromDate: fromDate },
    { ...edit, facts: { ...edit.facts, kind, fromDate, toDate: date } },
  );
  return true;
}

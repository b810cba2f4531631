import { toDate, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { findActiveSession, getDaySummary } from '../draft/draft.js';
import { createActivityCause, createCause } from '../draft/edits.js';
import { getWeek } from '../plan/calendar.js';
import { getHardDayLimit } from '../plan/weekTemplate.js';
import { isHardSession, isKeySession } from '../sessions.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Activity, Session } from '../types.js' */

/**
 * A key session or a hard ride that other key sessions must keep their distance from.
 *
 * @typedef {{ day: number, session: Session | null, activity: Activity | null }} Effort
 */

const PRIORITY_BY_ROLE = { ftpTest: 3, sharpener: 4, finalLongRide: 5 };
const PINNED_PRIORITY = 6;

/** The priority of what has been ridden, and of races: they never give way. */
export const FIXED_PRIORITY = 7;

// A hard ride counts before a session that is only planned for the same day.
function findHardEffort(draft, day, ignoredSessionId) {
  const { activeSession: active, hardActivity: activity } = getDaySummary(draft, day);
  const session = active && active.id !== ignoredSessionId && isHardSession(active) ? active : null;
  if (session?.status === 'done') return { day, session, activity: null };
  if (activity) return { day, session: null, activity };
  return session && { day, session, activity: null };
}

/**
 * @param {Draft} draft
 * @param {Pick<Session, 'id' | 'kind'>} session
 * @param {number} day
 * @returns {Effort[]} The neighbours against which `session` on `day` would break the spacing.
 */
export function listSpacingConflicts(draft, session, day) {
  if (!isKeySession(session)) return [];
  const conflicts = [findHardEffort(draft, day + 1, session.id)];
  if (isHardSession(session)) {
    const previous = findActiveSession(draft, day - 1);
    const isAfterLongRide = previous?.kind === 'long' && previous.id !== session.id;
    conflicts.unshift(
      findHardEffort(draft, day - 1, session.id) ??
        (isAfterLongRide ? { day: day - 1, session: previous, activity: null } : null),
    );
  }
  return conflicts.filter(Boolean);
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @param {string} [ignoredSessionId]
 * @returns {Effort[]} The hard days of the week of `day`, without the goal event.
 */
export function listHardDays(draft, day, ignoredSessionId) {
  const efforts = [];
  const weekStartDay = toWeekStartDay(day);
  for (let otherDay = weekStartDay; otherDay < weekStartDay + WEEK_DAY_COUNT; otherDay += 1) {
    const effort =
      otherDay === draft.goalDay ? null : findHardEffort(draft, otherDay, ignoredSessionId);
    if (effort) efforts.push(effort);
  }
  if (efforts.every(({ activity }) => !activity)) return efforts;
  // A hard session that was ridden on another day than planned is still one hard day.
  const sessionIds = efforts.flatMap(({ session }) => (session ? [session.id] : []));
  return efforts.filter(
    ({ activity }) => !sessionIds.includes(draft.sessionIdByActivityId.get(activity?.id)),
  );
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {number} The most hard days in the week of `day`.
 */
export function getWeekHardDayLimit(draft, day) {
  return getWeek(draft, day).isRecoveryWeek ? 0 : getHardDayLimit(draft.plan.settings);
}

/**
 * @param {Effort} effort
 * @returns {number} Of two efforts in conflict, the one with the lower priority gives way.
 */
export function getPriority({ session }) {
  if (!session || session.status === 'done' || session.kind === 'race') return FIXED_PRIORITY;
  if (session.isPinned) return PINNED_PRIORITY;
  return PRIORITY_BY_ROLE[session.role] ?? (session.kind === 'long' ? 2 : 1);
}

/**
 * @param {Effort} effort
 * @returns {{ neighborDate: string, neighborKind: string }}
 */
export function describeNeighbor({ day, session }) {
  return { neighborDate: toDate(day), neighborKind: session?.kind ?? 'hardRide' };
}

/**
 * @param {Effort} effort
 * @returns {string | undefined} The cause of edits that `effort` forces, if it can be withdrawn.
 */
export function getEffortCause({ session, activity }) {
  if (activity) return createActivityCause(activity);
  return session.raceEntryId ? createCause('race', session.raceEntryId) : undefined;
}

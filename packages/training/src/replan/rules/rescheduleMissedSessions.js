import { toDate, toDay } from '../../dates.js';
import { findIllnessStage, findTimeOff } from '../../draft/breaks.js';
import { isAvailableDay } from '../../draft/draft.js';
import { createCause } from '../../draft/edits.js';
import { isInRaceWeek } from '../../plan/calendar.js';
import { isEventSession, isKeySession } from '../../sessions.js';
import {
  createMovedCopy,
  findDayBlocker,
  findFreeDay,
  listOtherWeekDays,
  occupyDay,
} from '../freeDays.js';
import { carryStep } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A missed or skipped key session moves, once, to the next free day of its week, or is dropped.
 * Any other session is dropped.
 *
 * @param {Draft} draft
 */
export function rescheduleMissedSessions(draft) {
  const sessionIds = draft.plan.unhandledMissIds;
  draft.plan.unhandledMissIds = [];
  for (const id of sessionIds) {
    const session = draft.sessionById.get(id);
    if (session?.status !== 'missed' && session?.status !== 'skipped') continue;
    const { status, kind, date } = session;
    const { code, facts } = rescheduleSession(draft, session);
    draft.reasonById.set(id, { code, facts: { status, kind, date, ...facts } });
  }
}

// Returns the reason for the original, without the facts that all of these reasons share.
function rescheduleSession(draft, session) {
  const day = toDay(session.date);
  const cause = createCause('miss', session.id);
  draft.activeCauses.add(cause);
  if (isEventSession(session)) {
    return { code: 'eventNotRidden', facts: { isGoalEvent: session.role === 'goalEvent' } };
  }
  if (findIllnessStage(draft, day)?.stage === 'ill') {
    carryStep(draft, session, cause);
    return { code: 'missedWhileIll' };
  }
  if (isInRaceWeek(draft, day)) return { code: 'droppedInRaceWeek' };
  if (!isKeySession(session)) return { code: 'easySessionDropped' };

  const days = findTimeOff(draft, day) ? [] : listOtherWeekDays(draft, session);
  const offeredDates = days
    .filter((other) => !isAvailableDay(draft, other) && !findDayBlocker(draft, session, other))
    .map(toDate)
    .sort();
  if (session.originalSessionId !== null) {
    carryStep(draft, session, cause);
    return {
      code: 'droppedAfterMove',
      facts: { originalDate: session.movedFromDate, offeredDates },
    };
  }

  const laterDays = days.filter((other) => other > day);
  const { freeDay, passedOverDays } = findFreeDay(draft, session, laterDays);
  if (freeDay === null) {
    carryStep(draft, session, cause);
    return { code: 'keySessionDropped', facts: { passedOverDays, offeredDates } };
  }
  const { status, kind, date } = session;
  const facts = { status, kind, fromDate: date, toDate: toDate(freeDay), passedOverDays };
  occupyDay(draft, createMovedCopy(draft, session, freeDay), {
    code: 'movedToFreeDay',
    facts,
    cause,
  });
  return { code: 'keySessionMoved', facts };
}

import { toDay } from '../../dates.js';
import {
  findActiveSession,
  getDayLimitS,
  hasFinishedRide,
  isAvailableDay,
} from '../../draft/draft.js';
import { createCause, putSession } from '../../draft/edits.js';
import { revertCause } from '../../draft/revertCause.js';
import { isActiveSession, isKeySession } from '../../sessions.js';
import { floorToMinutes } from '../../units.js';
import { resizeSession } from '../../workouts/buildSession.js';
import { createMovedCopy, isOutsideTaper, occupyDay, relocateSession } from '../freeDays.js';
import {
  createError,
  findClosedSessionRefusal,
  findDateRefusal,
  findFixedSessionRefusal,
  findSpacingRefusal,
} from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

const FIXED_NEIGHBOR_STATES = ['done', 'pinned', 'goalEvent'];

/**
 * @param {Draft} draft
 * @param {{ sessionId: string, date: string }} move
 * @returns {Reason | null}
 */
export function checkMove(draft, { sessionId, date }) {
  const session = draft.sessionById.get(sessionId);
  const day = toDay(date);
  const sessionRefusal =
    findFixedSessionRefusal(draft, sessionId) ??
    (isRetrievable(draft, session) ? null : findClosedSessionRefusal(session));
  if (sessionRefusal) return sessionRefusal;
  // A spin after an illness belongs to its day.
  if (session.role === 'afterIllness') {
    return createError('sessionNotOpen', { status: session.status, date: session.date });
  }
  if (date === session.date && isActiveSession(session)) return createError('sameDate', { date });

  const dateRefusal = findDateRefusal(draft, day, isKeySession(session));
  if (dateRefusal) return dateRefusal;
  if (findActiveSession(draft, day)?.raceEntryId) return createError('dateHoldsRace', { date });
  if (hasFinishedRide(draft, day)) return createError('dateHoldsFinishedRide', { date });
  return findSpacingRefusal(draft, session, day, FIXED_NEIGHBOR_STATES);
}

// A missed or skipped session can be ridden after all, unless a copy of it already is.
function isRetrievable(draft, { id, status }) {
  if (status !== 'missed' && status !== 'skipped') return false;
  return ![...draft.sessionById.values()].some(
    (other) => other.originalSessionId === id && isActiveSession(other),
  );
}

/**
 * Pins a session to a date, where it swaps with what was there. A missed or skipped session stays
 * as it is and gets a pinned copy.
 *
 * @param {Draft} draft
 * @param {{ sessionId: string, date: string }} trigger
 * @returns {Reason | null}
 */
export function moveSession(draft, trigger) {
  const refusal = checkMove(draft, trigger);
  if (refusal) return refusal;

  const session = draft.sessionById.get(trigger.sessionId);
  const { id, kind, date: fromDate } = session;
  const { date } = trigger;
  const day = toDay(date);
  const edit = { code: 'movedByRider', facts: { kind, fromDate, toDate: date } };

  if (isActiveSession(session)) {
    const occupant = findActiveSession(draft, day);
    const movedSession = {
      ...session,
      date,
      status: 'planned',
      isPinned: true,
      movedFromDate: fromDate,
    };
    if (occupant && canSwap(draft, occupant, toDay(fromDate))) swapBack(draft, occupant, session);
    placePinned(draft, movedSession, edit);
    return null;
  }

  // The session is ridden after all, so the step that it had passed on goes back.
  const facts = { kind, fromDate, toDate: date };
  revertCause(draft, createCause('miss', id), { code: 'restoredAfterMove', facts });
  placePinned(draft, { ...createMovedCopy(draft, session, day), isPinned: true }, edit);
  return null;
}

function canSwap(draft, occupant, day) {
  const isSameSideOfGoal = day < draft.goalDay === toDay(occupant.date) < draft.goalDay;
  return isSameSideOfGoal && isAvailableDay(draft, day) && isOutsideTaper(draft, occupant, day);
}

function swapBack(draft, occupant, session) {
  const limitS = getDayLimitS(draft, toDay(session.date));
  const isTooLong = occupant.durationS > limitS;
  const fittedSession = isTooLong ? resizeSession(occupant, floorToMinutes(limitS)) : occupant;
  putSession(
    draft,
    {
      ...fittedSession,
      date: session.date,
      status: 'planned',
      isPinned: false,
      movedFromDate: occupant.date,
    },
    {
      code: 'swappedByMove',
      facts: {
        kind: occupant.kind,
        fromDate: occupant.date,
        toDate: session.date,
        movedKind: session.kind,
        limitS: isTooLong ? limitS : null,
      },
    },
  );
}

// A key session that could not swap tries another day of its week before it gives way.
function placePinned(draft, session, edit) {
  const occupant = findActiveSession(draft, toDay(session.date));
  if (occupant && isKeySession(occupant)) {
    relocateSession(draft, occupant, {
      code: 'movedToMakeRoom',
      facts: { movedKind: session.kind },
    });
  }
  occupyDay(draft, session, edit);
}

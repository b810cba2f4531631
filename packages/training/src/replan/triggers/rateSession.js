import { toDay } from '../../dates.js';
import { listSessions } from '../../draft/draft.js';
import { createCause, putSession } from '../../draft/edits.js';
import { revertCause } from '../../draft/revertCause.js';
import { isAdjustableRide } from '../../sessions.js';
import { clampNumber } from '../../units.js';
import { resizeSession } from '../../workouts/buildSession.js';
import { STEP_COUNT } from '../../workouts/progressions.js';
import { applyStep, findNextRide } from '../progression.js';
import { createError } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

export const RATINGS = ['tooEasy', 'justRight', 'tooHard', 'notFinished'];

/** The step of the next session of the kind, relative to the one that was rated. */
const STEP_OFFSET_BY_RATING = { tooHard: 0, notFinished: -1, tooEasy: 2 };

/**
 * Records how a session felt, and adjusts the next one of its kind.
 *
 * @param {Draft} draft
 * @param {{ sessionId: string, rating: string }} trigger
 * @returns {Reason | null}
 */
export function rateSession(draft, { sessionId, rating }) {
  const session = draft.sessionById.get(sessionId);
  if (!session) return createError('unknownSession', { sessionId });
  const { kind, date, status, durationS } = session;
  if (durationS === 0 || (toDay(date) > draft.today && status !== 'done')) {
    return createError('sessionNotRidden', { date });
  }
  const previousRating = draft.plan.ratingBySessionId[sessionId];
  if (previousRating === rating) return null;
  draft.plan.ratingBySessionId = { ...draft.plan.ratingBySessionId, [sessionId]: rating };

  const easyDates = session.workout.step === null ? null : findEasyStreak(draft, session, rating);
  if (easyDates) draft.plan.ftpCheck = { kind, ratedDates: easyDates };
  else if (draft.plan.ftpCheck?.kind === kind) draft.plan.ftpCheck = null;
  if (draft.isLocked) return null;

  const cause = createCause('rating', sessionId);
  if (previousRating) {
    revertCause(draft, cause, { code: 'ratingUpdated', facts: { rating, ratedDate: date } });
  }
  draft.activeCauses.add(cause);
  const isTooHard = rating === 'tooHard' || rating === 'notFinished';
  if (kind === 'long' && isTooHard) holdLongRide(draft, session, rating, cause);
  if (session.workout.step !== null && (isTooHard || easyDates)) {
    adjustNextStep(draft, session, rating, cause);
  }
  return null;
}

// Returns the dates of this and the previous rated session of the kind, if both were too easy.
function findEasyStreak(draft, { kind, date }, rating) {
  const previous = findLastRating(draft, kind, toDay(date) - 1);
  return rating === 'tooEasy' && previous?.rating === 'tooEasy' ? [previous.date, date] : null;
}

function findLastRating(draft, kind, lastDay) {
  const { ratingBySessionId, carryOver } = draft.plan;
  const session = listSessions(draft, draft.startDay, lastDay)
    .filter((other) => other.kind === kind && ratingBySessionId[other.id])
    .pop();
  if (!session) return carryOver?.lastRatingByKind[kind];
  return { date: session.date, rating: ratingBySessionId[session.id] };
}

function findNextOfKind(draft, { kind, date }) {
  const nextSession = findNextRide(
    draft,
    toDay(date) + 1,
    (session) => session.kind === kind && session.role === null,
  );
  return nextSession && isAdjustableRide(nextSession) ? nextSession : null;
}

function adjustNextStep(draft, session, rating, cause) {
  const nextSession = findNextOfKind(draft, session);
  if (!nextSession || nextSession.isComeback) return;
  const fromStep = nextSession.workout.step;
  const toStep = clampNumber(
    session.workout.step + STEP_OFFSET_BY_RATING[rating],
    0,
    STEP_COUNT - 1,
  );
  const isHarder = rating === 'tooEasy';
  if (isHarder ? toStep <= fromStep : toStep >= fromStep) return;
  putSession(draft, applyStep(draft, nextSession, toStep), {
    code: isHarder ? 'ratedTooEasy' : 'ratedTooHard',
    facts: { kind: session.kind, rating, ratedDate: session.date, fromStep, toStep },
    cause,
  });
}

// Long rides progress by duration, so the next one repeats it.
function holdLongRide(draft, session, rating, cause) {
  const nextSession = findNextOfKind(draft, session);
  if (!nextSession || nextSession.durationS <= session.durationS) return;
  putSession(draft, resizeSession(nextSession, session.durationS), {
    code: 'longRideHeld',
    facts: {
      rating,
      ratedDate: session.date,
      fromDurationS: nextSession.durationS,
      toDurationS: session.durationS,
    },
    cause,
  });
}

import { putSession } from '../../draft/edits.js';
import { floorToMinutes } from '../../units.js';
import { resizeSession } from '../../workouts/buildSession.js';
import { createError, findEditRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

/**
 * Fits a session into less time at the same power: filler goes first, then repetitions.
 *
 * @param {Draft} draft
 * @param {{ sessionId: string, durationS: number }} trigger
 * @returns {Reason | null}
 */
export function shortenSession(draft, { sessionId, durationS }) {
  const refusal = findEditRefusal(draft, sessionId);
  if (refusal) return refusal;
  const session = draft.sessionById.get(sessionId);
  if (durationS >= session.durationS) {
    return createError('notShorter', { durationS: session.durationS });
  }

  const shortenedSession = resizeSession(session, floorToMinutes(durationS));
  putSession(draft, shortenedSession, {
    code: 'shortenedByRider',
    facts: {
      kind: session.kind,
      date: session.date,
      fromDurationS: session.durationS,
      toDurationS: shortenedSession.durationS,
      fromRepetitionCount: session.workout.repetitionCount,
      toRepetitionCount: shortenedSession.workout.repetitionCount,
    },
  });
  return null;
}

import { toDay } from '../../dates.js';
import { getSessions } from '../../draft/draft.js';
import { putSession } from '../../draft/edits.js';
import { isOpenRide } from '../../sessions.js';
import { createError, findClosedSessionRefusal } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { Reason } from '../../types.js' */

/**
 * Skips a session, which then moves or is dropped as a missed one would. A race takes its warm-up
 * with it.
 *
 * @param {Draft} draft
 * @param {{ sessionId: string }} trigger
 * @returns {Reason | null}
 */
export function skipSession(draft, { sessionId }) {
  const session = draft.sessionById.get(sessionId);
  if (!session) return createError('unknownSession', { sessionId });
  if (session.role === 'goalEvent') return createError('goalEventFixed', { date: session.date });
  const refusal = findClosedSessionRefusal(session);
  if (refusal) return refusal;

  const skipped =
    session.kind === 'race'
      ? getSessions(draft, toDay(session.date)).filter(isOpenRide)
      : [session];
  // rescheduleMissedSessions replaces this reason with what becomes of each ride.
  for (const ride of skipped) {
    const facts = { status: 'skipped', kind: ride.kind, date: ride.date };
    putSession(draft, { ...ride, status: 'skipped' }, { code: 'easySessionDropped', facts });
    draft.plan.unhandledMissIds = [...draft.plan.unhandledMissIds, ride.id];
  }
  return null;
}

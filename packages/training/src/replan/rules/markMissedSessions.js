import { toDay } from '../../dates.js';
import { findActiveSession, indexSession, listSessions } from '../../draft/draft.js';
import { putSession } from '../../draft/edits.js';
import { isOpenRide } from '../../sessions.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A session is missed once its day has ended without a matching ride. What follows from that is
 * left to rescheduleMissedSessions, which also replaces the reason.
 *
 * @param {Draft} draft
 */
export function markMissedSessions(draft) {
  for (const session of listSessions(draft, draft.startDay, draft.today - 1).filter(isOpenRide)) {
    const { id, kind, date } = session;
    if (isWarmupOfFinishedRace(draft, session)) {
      indexSession(draft, { ...session, status: 'done' });
      continue;
    }
    putSession(
      draft,
      { ...session, status: 'missed' },
      { code: 'missedWhileLocked', facts: { kind, date } },
    );
    draft.plan.unhandledMissIds = [...draft.plan.unhandledMissIds, id];
  }
}

// Riders often record the warm-up and the race as one ride.
function isWarmupOfFinishedRace(draft, session) {
  return (
    session.raceEntryId !== null &&
    session.kind === 'warmup' &&
    findActiveSession(draft, toDay(session.date)).status === 'done'
  );
}

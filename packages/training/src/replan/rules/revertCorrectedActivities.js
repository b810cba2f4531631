import { createCause, parseActivityKey } from '../../draft/edits.js';
import { listCauseKeys, revertCause } from '../../draft/revertCause.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A late import reverses a miss and its move, and a deleted ride gives back what it had eased.
 *
 * @param {Draft} draft
 */
export function revertCorrectedActivities(draft) {
  for (const sessionId of listCauseKeys(draft, 'miss')) {
    const missed = draft.sessionById.get(sessionId);
    const ridden = [missed, draft.sessionById.get(missed?.originalSessionId)].find(
      (session) => session?.status === 'done',
    );
    if (!ridden) continue;
    revertCause(draft, createCause('miss', sessionId), {
      code: 'restoredAfterLateImport',
      facts: { kind: ridden.kind, date: ridden.date },
    });
  }

  for (const key of listCauseKeys(draft, 'activity')) {
    const { date, id } = parseActivityKey(key);
    if (draft.activityById.get(id)?.date === date) continue;
    revertCause(draft, createCause('activity', key), { code: 'activityDeleted', facts: { date } });
  }
}

import { isCompletedBy } from '../../activity/completion.js';
import { putSession } from '../../draft/edits.js';
import { isRiddenOvernight } from '../../race/isRiddenAtEntryTime.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * A session is open again when the ride that completed it was deleted or no longer counts. The
 * other matches are carried into the draft.
 *
 * @param {Draft} draft
 */
export function reopenSessions(draft) {
  const { activityIdBySessionId } = draft.plan;
  for (const [sessionId, activityId] of Object.entries(activityIdBySessionId)) {
    const session = draft.sessionById.get(sessionId);
    const activity = draft.activityById.get(activityId);
    if (activity && isLinked(session, activity) && isCompletedBy(session, activity)) {
      draft.sessionIdByActivityId.set(activityId, sessionId);
    } else {
      delete activityIdBySessionId[sessionId];
      const reason = { code: 'activityDeleted', facts: { date: session.date } };
      putSession(draft, { ...session, status: 'planned' }, reason);
    }
  }
}

function isLinked(session, activity) {
  return (
    activity.date === session.date ||
    activity.sessionId === session.id ||
    isRiddenOvernight(session, activity)
  );
}

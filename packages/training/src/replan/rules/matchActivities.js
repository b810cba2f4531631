import { isCompletedBy, isTooEasyFor } from '../../activity/completion.js';
import { toDay } from '../../dates.js';
import { getSessions, indexSession } from '../../draft/draft.js';
import { isRiddenAtEntryTime, isRiddenOvernight } from '../../race/isRiddenAtEntryTime.js';
import { isKeySession, isOpenRide } from '../../sessions.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Marks sessions done by the rides that complete them: by session id, else by date.
 *
 * @param {Draft} draft
 */
export function matchActivities(draft) {
  const unmatchedActivities = [];
  for (const activity of draft.activityById.values()) {
    const isUnmatched = !draft.sessionIdByActivityId.has(activity.id);
    if (isUnmatched && activity.date >= draft.plan.startDate) unmatchedActivities.push(activity);
  }
  for (const listCandidates of [listSessionsById, listSessionsByDate]) {
    for (const activity of unmatchedActivities) {
      if (draft.sessionIdByActivityId.has(activity.id)) continue;
      const session = listCandidates(draft, activity).find(
        (candidate) =>
          isMatchable(candidate) &&
          isCompletedBy(candidate, activity) &&
          !isTooEasyFor(candidate, activity),
      );
      if (session) markDone(draft, session, activity);
    }
  }
}

// A ride that carries the id of a missed session, on the day of its moved copy, is the copy.
function listSessionsById(draft, { sessionId, date }) {
  const session = draft.sessionById.get(sessionId);
  if (!session) return [];
  const copies = getSessions(draft, toDay(date)).filter(
    ({ originalSessionId }) => originalSessionId === sessionId,
  );
  return [...copies, session];
}

function listSessionsByDate(draft, activity) {
  const getRank = (session) => Number(isOpenRide(session)) * 2 + Number(isKeySession(session));
  const day = toDay(activity.date);
  return [
    ...getSessions(draft, day + 1).filter((session) => isRiddenOvernight(session, activity)),
    ...getSessions(draft, day).filter((session) => isRiddenAtEntryTime(session, activity)),
  ].sort((left, right) => getRank(right) - getRank(left));
}

function isMatchable({ status, durationS }) {
  return durationS > 0 && status !== 'done' && status !== 'replaced';
}

function markDone(draft, session, activity) {
  // The reason why it was dropped no longer applies.
  if (!isOpenRide(session)) delete draft.plan.reasonBySessionId[session.id];
  indexSession(draft, { ...session, status: 'done' });
  draft.plan.activityIdBySessionId[session.id] = activity.id;
  draft.sessionIdByActivityId.set(activity.id, session.id);
  draft.editCount += 1;
}

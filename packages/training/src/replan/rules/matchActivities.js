import { MIN_COMPLETION_SHARE, MIN_HARD_INTENSITY_SHARE } from '../../activity/buildActivity.js';
import { toDay } from '../../dates.js';
import { getSessions, indexSession } from '../../draft/draft.js';
import { putSession } from '../../draft/edits.js';
import { deriveIntensityFactor } from '../../load/intensity.js';
import { isHardSession, isKeySession, isOpenRide } from '../../sessions.js';

/** @import { Draft } from '../../draft/draft.js' */

/**
 * Marks sessions done by the rides that complete them: by session id, else by date. A session
 * whose ride is gone is open again.
 *
 * @param {Draft} draft
 */
export function matchActivities(draft) {
  // Sessions that are done never change, so their matches need checking once only.
  if (draft.sessionIdByActivityId.size === 0) verifyMatches(draft);
  const unmatched = [];
  for (const activity of draft.activityById.values()) {
    const isUnmatched = !draft.sessionIdByActivityId.has(activity.id);
    if (isUnmatched && activity.date >= draft.plan.startDate) unmatched.push(activity);
  }
  for (const listCandidates of [listSessionsById, listSessionsByDate]) {
    for (const activity of unmatched) {
      if (draft.sessionIdByActivityId.has(activity.id)) continue;
      const session = listCandidates(draft, activity).find(
        (candidate) => isMatchable(candidate) && isCompletedBy(candidate, activity),
      );
      if (session) markDone(draft, session, activity);
    }
  }
}

function verifyMatches(draft) {
  const { activityIdBySessionId } = draft.plan;
  for (const sessionId of Object.keys(activityIdBySessionId)) {
    const session = draft.sessionById.get(sessionId);
    const activity = draft.activityById.get(activityIdBySessionId[sessionId]);
    if (!session) continue;
    if (activity && isLinked(session, activity) && isCompletedBy(session, activity)) {
      draft.sessionIdByActivityId.set(activity.id, sessionId);
    } else {
      delete activityIdBySessionId[sessionId];
      const reason = { code: 'activityDeleted', facts: { date: session.date } };
      putSession(draft, { ...session, status: 'planned' }, reason);
    }
  }
}

function isLinked(session, activity) {
  return activity.date === session.date || activity.sessionId === session.id;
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

function listSessionsByDate(draft, { date }) {
  const getRank = (session) => Number(isOpenRide(session)) * 2 + Number(isKeySession(session));
  return [...getSessions(draft, toDay(date))].sort((left, right) => getRank(right) - getRank(left));
}

function isMatchable({ status, durationS }) {
  return durationS > 0 && status !== 'done' && status !== 'replaced';
}

function isCompletedBy(session, activity) {
  if (!(activity.tss >= session.plannedTss * MIN_COMPLETION_SHARE)) return false;
  // The goal event's power is only an estimate, so its load alone decides.
  if (!isHardSession(session) || session.role === 'goalEvent') return true;
  return (
    activity.sessionId === session.id ||
    activity.rideType === 'hard' ||
    deriveIntensityFactor(activity.durationS, activity.tss) >=
      deriveIntensityFactor(session.durationS, session.plannedTss) * MIN_HARD_INTENSITY_SHARE
  );
}

function markDone(draft, session, activity) {
  // The reason why it was dropped no longer applies.
  if (!isOpenRide(session)) delete draft.plan.reasonBySessionId[session.id];
  indexSession(draft, { ...session, status: 'done' });
  draft.plan.activityIdBySessionId[session.id] = activity.id;
  draft.sessionIdByActivityId.set(activity.id, session.id);
  draft.editCount += 1;
}

import { addDays } from '../dates.js';
import { createDraft } from '../draft/draft.js';
import { recordActivities } from './settlePlan.js';
import { findTriggerError } from './triggers/index.js';
import { checkMove } from './triggers/moveSession.js';

/** @import { LocalDate, Plan, PlanContext, Reason } from '../types.js' */

/**
 * The check that `moveSession` makes, cheap enough to call for every visible day of a drag. It
 * ignores the subscription, which is no property of the day.
 *
 * @param {Plan} plan
 * @param {{ sessionId: string, date: LocalDate }} move
 * @param {PlanContext} context
 * @returns {Reason | null} Null when the move would be accepted.
 */
export function findMoveRefusal(plan, move, context) {
  const triggerError = findTriggerError(plan, { ...move, type: 'moveSession' }, {});
  if (triggerError) return triggerError;

  // Only the session, its copies, and the target day with its neighbours decide.
  const { sessionId, date } = move;
  const sessionDate = plan.sessions.find(({ id }) => id === sessionId)?.date;
  const dates = [addDays(date, -1), date, addDays(date, 1), sessionDate];
  const sessions = plan.sessions.filter(
    (session) => dates.includes(session.date) || session.originalSessionId === sessionId,
  );
  const sessionIds = sessions.map(({ id }) => id);
  const activityIdBySessionId = {};
  for (const { id } of sessions.filter(({ id }) => id in plan.activityIdBySessionId)) {
    activityIdBySessionId[id] = plan.activityIdBySessionId[id];
  }
  const activityIds = Object.values(activityIdBySessionId);
  const activities = (context.activities ?? []).filter(
    (activity) =>
      dates.includes(activity.date) ||
      sessionIds.includes(activity.sessionId) ||
      activityIds.includes(activity.id),
  );

  const draft = createDraft(
    { ...plan, sessions, activityIdBySessionId, reasonBySessionId: {}, adjustmentsBySessionId: {} },
    { ...context, activities },
  );
  recordActivities(draft);
  return checkMove(draft, move);
}

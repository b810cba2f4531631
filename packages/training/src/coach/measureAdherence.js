import { isKeySession } from '../sessions.js';
import { sumField } from '../values.js';

/** @import { LocalDate, Plan, PlanContext, Session } from '../types.js' */

const DUE_STATUSES = ['done', 'missed', 'skipped'];

const isDone = ({ status }) => status === 'done';

/**
 * @param {Plan} plan
 * @param {{ firstDate: LocalDate, lastDate: LocalDate }} period Inclusive.
 * @returns {Session[]} Those that were done or lost. One that moved counts on its new day only.
 */
export function listDueSessions({ sessions }, { firstDate, lastDate }) {
  const movedIds = new Set(sessions.map(({ originalSessionId }) => originalSessionId));
  return sessions
    .filter(
      ({ date, status }) => date >= firstDate && date <= lastDate && DUE_STATUSES.includes(status),
    )
    .filter((session) => session.durationS > 0 && !movedIds.has(session.id));
}

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @param {{ firstDate: LocalDate, lastDate: LocalDate }} period Inclusive.
 * @returns {PlanContext['activities']} Those in the plan's sport.
 */
export function listPeriodActivities(plan, { activities }, { firstDate, lastDate }) {
  return activities.filter(
    ({ date, sport }) => date >= firstDate && date <= lastDate && sport === plan.settings.sport,
  );
}

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @param {{ firstDate: LocalDate, lastDate: LocalDate }} period Inclusive.
 * @returns {{ dueCount: number, doneCount: number, keyDueCount: number, keyDoneCount: number,
 *   plannedDurationS: number, doneDurationS: number, plannedTss: number, doneTss: number }}
 */
export function measureAdherence(plan, context, period) {
  const dueSessions = listDueSessions(plan, period);
  // A race and its warm-up count as one session.
  const sessions = dueSessions.filter(({ raceEntryId, kind }) => !raceEntryId || kind === 'race');
  const keySessions = sessions.filter(isKeySession);
  const activities = listPeriodActivities(plan, context, period);
  return {
    dueCount: sessions.length,
    doneCount: sessions.filter(isDone).length,
    keyDueCount: keySessions.length,
    keyDoneCount: keySessions.filter(isDone).length,
    plannedDurationS: sumField(dueSessions, 'durationS'),
    doneDurationS: sumField(activities, 'durationS'),
    plannedTss: Math.round(sumField(dueSessions, 'plannedTss')),
    doneTss: Math.round(sumField(activities, 'tss')),
  };
}

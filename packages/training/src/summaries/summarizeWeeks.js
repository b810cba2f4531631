import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { createDraft, getEndDay, listActivities, listRides } from '../draft/draft.js';
import { getWeek } from '../plan/calendar.js';
import { sumField } from '../values.js';

/** @import { Plan, PlanContext } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {(Plan['weeks'][number] & { plannedDurationS: number, plannedTss: number,
 *   riddenDurationS: number, riddenTss: number })[]} Every week from the plan's start to its end.
 *   Planned totals are those of the active sessions, without the goal event.
 */
export function summarizeWeeks(plan, context) {
  const draft = createDraft(plan, context);
  const endDay = getEndDay(draft);
  const weeks = [];
  for (let day = toWeekStartDay(draft.startDay); day <= endDay; day += WEEK_DAY_COUNT) {
    const rides = listRides(draft, day, day + WEEK_DAY_COUNT - 1);
    const activities = listActivities(draft, day, day + WEEK_DAY_COUNT - 1);
    weeks.push({
      ...getWeek(draft, day),
      plannedDurationS: sumField(rides, 'durationS'),
      plannedTss: sumField(rides, 'plannedTss'),
      riddenDurationS: sumField(activities, 'durationS'),
      riddenTss: Math.round(sumField(activities, 'tss')),
    });
  }
  return weeks;
}

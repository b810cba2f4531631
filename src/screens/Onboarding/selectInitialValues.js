import { summarizeRecentTraining } from '@peakward/training';
import { buildNewPlanValues } from '../../forms/plan/planFormValues';
import { selectPlan, selectPlanContext, selectSport, selectToday, selectUser } from '../../store';

/**
 * @param {object} state
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {import('../../forms/plan/planFormValues').PlanFormValues} For a next goal, the rider's
 *   week and their present fitness carry over from the current plan. In another sport, only the days do.
 */
export function selectInitialValues(state, sport = selectSport(state)) {
  const plan = selectPlan(state);
  if (!plan) return buildNewPlanValues(selectUser(state), selectToday(state), { sport });

  const { availableDays, hoursPerWeek, maxDurationSByWeekday = {} } = plan.settings;
  if (sport !== plan.settings.sport) {
    return buildNewPlanValues(selectUser(state), selectToday(state), { sport, availableDays });
  }
  return buildNewPlanValues(selectUser(state), selectToday(state), {
    sport,
    availableDays,
    hoursPerWeek,
    maxDurationSByWeekday,
    ...summarizeRecentTraining(plan, selectPlanContext(state)),
  });
}

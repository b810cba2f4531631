import { summarizeRecentTraining } from '@peakward/training';
import { buildNewPlanValues } from '../../forms/plan/planFormValues';
import { selectPlan, selectPlanContext, selectToday, selectUser } from '../../store';

/**
 * @param {object} state
 * @returns {import('../../forms/plan/planFormValues').PlanFormValues} For a next goal, the rider's
 *   week and their present fitness carry over from the current plan.
 */
export function selectInitialValues(state) {
  const plan = selectPlan(state);
  if (!plan) return buildNewPlanValues(selectUser(state), selectToday(state));

  const { availableDays, hoursPerWeek, maxDurationSByWeekday = {} } = plan.settings;
  return buildNewPlanValues(selectUser(state), selectToday(state), {
    availableDays,
    hoursPerWeek,
    maxDurationSByWeekday,
    ...summarizeRecentTraining(plan, selectPlanContext(state)),
  });
}

import { toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listActivities, listRides } from '../draft/draft.js';
import { projectState } from '../draft/projection.js';
import { isOpenRide } from '../sessions.js';
import { projectRaceDayForm } from '../taper/raceDayForm.js';
import { roundNumber } from '../units.js';
import { sumField } from '../values.js';
import { readPlan } from './readPlan.js';

/** @import { Plan, PlanContext } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {{ weekDurationS: number, raceDayFitness: number, raceDayForm: number }} This week's
 *   ridden and still planned time, and the morning of the goal: fitness to one decimal, form whole.
 */
export function summarizeOutlook(plan, context) {
  const draft = readPlan(plan, context);
  const weekStartDay = toWeekStartDay(draft.today);
  const weekEndDay = weekStartDay + WEEK_DAY_COUNT - 1;
  const state = projectState(draft, draft.goalDay);
  return {
    weekDurationS:
      sumField(listActivities(draft, weekStartDay, weekEndDay), 'durationS') +
      sumField(listRides(draft, draft.today, weekEndDay).filter(isOpenRide), 'durationS'),
    raceDayFitness: roundNumber(state.fitness, 1),
    raceDayForm: projectRaceDayForm(draft),
  };
}

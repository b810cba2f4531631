import { addDays } from '../dates.js';
import { createDraft } from '../draft/draft.js';
import { projectState } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { roundNumber } from '../units.js';

/** @import { Plan, PlanContext, Sport } from '../types.js' */

/** An illness or time off shapes the plan for at most this long after its end. */
const BREAK_EFFECT_DAY_COUNT = 14;

/**
 * A new goal does not make the rider well, home or rested.
 *
 * @param {Plan} previousPlan
 * @param {Sport} sport Of the new plan. Form in one sport is not on the scale of the other.
 * @param {PlanContext} context
 * @returns {Pick<Plan, 'illnesses' | 'timeOff' | 'startForm' | 'previousGoalDate'>}
 */
export function inheritFromPlan(previousPlan, sport, context) {
  const earliestEndDate = addDays(context.today, -BREAK_EFFECT_DAY_COUNT);
  const isRecent = ({ startDate, dayCount }) => addDays(startDate, dayCount) > earliestEndDate;
  const draft = createDraft(previousPlan, context);
  const goal = previousPlan.sessions.find(({ role }) => role === 'goalEvent');
  // The ride may not be recorded yet, so only a goal that lies ahead counts as not ridden.
  const isGoalBehind = goal.date < context.today || goal.status === 'done';
  const form = getForm(projectState(draft, draft.today));
  return {
    illnesses: previousPlan.illnesses.filter(isRecent),
    timeOff: previousPlan.timeOff.filter(isRecent),
    startForm: sport === previousPlan.settings.sport ? roundNumber(form, 1) : 0,
    previousGoalDate: isGoalBehind ? goal.date : previousPlan.previousGoalDate,
  };
}

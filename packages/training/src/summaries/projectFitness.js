import { toDate } from '../dates.js';
import { getDayTss, projectStates } from '../draft/projection.js';
import { getForm } from '../load/fitness.js';
import { readPlan } from './readPlan.js';

/** @import { LocalDate, Plan, PlanContext } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {{ date: LocalDate, tss: number, fitness: number, fatigue: number, form: number,
 *   isProjected: boolean }[]} Each day from the plan's start to the goal, or to today if
 *   that is later: its load, and the unrounded values on its morning, which are projected from
 *   tomorrow on.
 */
export function projectFitness(plan, context) {
  const draft = readPlan(plan, context);
  return projectStates(draft, Math.max(draft.goalDay, draft.today)).map((state, index) => {
    const day = draft.startDay + index;
    return {
      date: toDate(day),
      tss: getDayTss(draft, day),
      ...state,
      form: getForm(state),
      isProjected: day > draft.today,
    };
  });
}

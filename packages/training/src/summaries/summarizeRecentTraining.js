import { HISTORY_DAY_COUNT, listActivities } from '../draft/draft.js';
import { projectStates } from '../draft/projection.js';
import { roundNumber } from '../units.js';
import { readPlan } from './readPlan.js';

/** @import { Plan, PlanContext } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {{ startFitness: number, longestSessionS: number }} The settings that a plan starting
 *   today inherits from what was ridden under `plan`.
 */
export function summarizeRecentTraining(plan, context) {
  const draft = readPlan(plan, context);
  const firstDay = draft.today - HISTORY_DAY_COUNT;
  const states = projectStates(draft, Math.max(draft.today, draft.startDay));
  const durationsS = listActivities(draft, firstDay, draft.today).map(({ durationS }) => durationS);
  const declaredS = draft.startDay > firstDay ? plan.settings.longestSessionS : 0;
  return {
    startFitness: roundNumber(states[states.length - 1].fitness, 1),
    longestSessionS: Math.max(declaredS, ...durationsS),
  };
}

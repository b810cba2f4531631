import { createDraft } from '../draft/draft.js';
import { matchActivities } from '../replan/rules/matchActivities.js';
import { reopenSessions } from '../replan/rules/reopenSessions.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Plan, PlanContext } from '../types.js' */

/**
 * @param {Plan} plan
 * @param {PlanContext} context
 * @returns {Draft} For reading. Rides that the plan has not seen yet are matched, so that no load
 *   counts both as ridden and as planned.
 */
export function readPlan(plan, context) {
  const draft = createDraft(plan, context);
  reopenSessions(draft);
  matchActivities(draft);
  return draft;
}

import { toDate } from '../../dates.js';
import { getEndDay } from '../../draft/draft.js';
import { getHorizonDay, MAINTENANCE_PCT, planMaintenance } from '../../plan/planMaintenance.js';

/** @import { Draft } from '../../draft/draft.js' */

const MIN_PLANNED_DAY_COUNT = 8;

/**
 * Adds maintenance weeks before the plan runs out, so that there is always a next session.
 *
 * @param {Draft} draft
 */
export function extendPlan(draft) {
  const endDay = getEndDay(draft);
  if (endDay - draft.today >= MIN_PLANNED_DAY_COUNT) return;
  const lastDay = getHorizonDay(draft);
  const endDate = toDate(lastDay);
  draft.plan.endDate = endDate;
  planMaintenance(draft, {
    firstDay: Math.max(endDay + 1, draft.today),
    lastDay,
    edit: { code: 'planExtended', facts: { endDate, maintenancePct: MAINTENANCE_PCT } },
  });
}

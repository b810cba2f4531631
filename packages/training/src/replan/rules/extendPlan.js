import { toDate, WEEK_DAY_COUNT } from '../../dates.js';
import { getEndDay } from '../../draft/draft.js';
import { getHorizonDay, MAINTENANCE_PCT, planMaintenance } from '../../plan/planMaintenance.js';
import { isOpenRide } from '../../sessions.js';
import { findNextRide } from '../progression.js';

/** @import { Draft } from '../../draft/draft.js' */

const MIN_PLANNED_DAY_COUNT = 8;
const MIN_EXTENSION_DAY_COUNT = 3 * WEEK_DAY_COUNT;

/**
 * Adds maintenance weeks before the plan runs out, so that there is always a next session. A skip,
 * an illness or time off can take the last ride while there are still days left.
 *
 * @param {Draft} draft
 */
export function extendPlan(draft) {
  const endDay = getEndDay(draft);
  const hasDaysLeft = endDay - draft.today >= MIN_PLANNED_DAY_COUNT;
  if (hasDaysLeft && findNextRide(draft, draft.today, isOpenRide)) return;
  const lastDay = Math.max(getHorizonDay(draft), endDay + MIN_EXTENSION_DAY_COUNT);
  const endDate = toDate(lastDay);
  draft.plan.endDate = endDate;
  planMaintenance(draft, {
    firstDay: Math.max(endDay + 1, draft.today),
    lastDay,
    edit: { code: 'planExtended', facts: { endDate, maintenancePct: MAINTENANCE_PCT } },
  });
}

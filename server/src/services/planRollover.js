import { rollOverPlan } from '@peakward/training';
import { deleteRetiredPeriodsFrom, insertRetiredPeriod } from '../repositories/retiredPeriods.js';

/** @import { CurrentPlan, RiderTransaction } from '../types.js' */

/**
 * Moves the old weeks of a replanned plan into `retired_periods`, if any are due.
 *
 * @param {RiderTransaction} transaction
 * @param {CurrentPlan} current
 * @param {{ plan: object, context: object }} replan The engine's result, and its `PlanContext`.
 * @returns {Promise<object>} The plan to store in place of `current.plan`.
 */
export async function retireOldWeeks({ client, user, now }, current, { plan, context }) {
  const key = { userId: user.id, planId: current.planId };
  // An offline command may start from a version that still has weeks which were retired since.
  if (plan.startDate < current.plan.startDate) {
    await deleteRetiredPeriodsFrom(client, key, plan.startDate);
  }

  const rollover = rollOverPlan(plan, context);
  if (!rollover) return plan;

  await insertRetiredPeriod(client, key, { period: rollover.retiredPeriod, createdAt: now });
  return rollover.plan;
}

import { listUnreconciledUserIds } from '../repositories/currentPlans.js';
import { listTimeZones } from '../repositories/users.js';
import { getLocalDate } from '../time.js';
import { findWorkingPlan, reconcilePlan } from './replan.js';
import { runForRider } from './riderTransaction.js';

// Local dates come from Intl, as everywhere else: PostgreSQL may know other time zone names.
async function listDueUserIds({ pool, clock }) {
  const now = clock.now();
  const timeZones = await listTimeZones(pool);
  const entries = timeZones.map((timeZone) => [timeZone, getLocalDate(now, timeZone)]);
  return listUnreconciledUserIds(pool, Object.fromEntries(entries));
}

function checkRider(dependencies, userId) {
  return runForRider(dependencies, userId, async (transaction) => {
    const workingPlan = await findWorkingPlan(transaction);
    // A command or another process may have reconciled the plan since the rider was listed.
    if (workingPlan.reconciledOn >= transaction.today) return false;

    await reconcilePlan(transaction, workingPlan, 'dailyCheck');
    return true;
  });
}

/**
 * Reconciles the plan of each rider whose local date has advanced. A rider whose check fails is
 * logged and stays due for the next run.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<{ checkedCount: number, failedCount: number }>}
 */
export async function runDailyCheck(dependencies) {
  const counts = { checkedCount: 0, failedCount: 0 };
  for (const userId of await listDueUserIds(dependencies)) {
    try {
      if (await checkRider(dependencies, userId)) counts.checkedCount += 1;
    } catch (err) {
      dependencies.logger.error({ err, userId }, 'Daily check failed');
      counts.failedCount += 1;
    }
  }
  return counts;
}

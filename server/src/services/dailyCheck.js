import { listUnreconciledUserIds } from '../repositories/currentPlans.js';
import { listTimeZones, saveLastSeenAt } from '../repositories/users.js';
import { addMilliseconds, DAY_MS, getLocalDate } from '../time.js';
import { findWorkingPlan, reconcilePlan } from './replan.js';
import { runForRider } from './riderTransaction.js';

// Each missed day stores a version of the plan, which a rider who has left never reads.
const MAX_ABSENCE_MS = 28 * DAY_MS;
// Recording every request would add a write to every read.
const LAST_SEEN_RESOLUTION_MS = DAY_MS;

// Local dates come from Intl, as everywhere else: PostgreSQL may know other time zone names.
async function listDueUserIds({ pool, clock }) {
  const now = clock.now();
  const timeZones = await listTimeZones(pool);
  const entries = timeZones.map((timeZone) => [timeZone, getLocalDate(now, timeZone)]);
  const seenSince = addMilliseconds(now, -MAX_ABSENCE_MS);
  return listUnreconciledUserIds(pool, Object.fromEntries(entries), seenSince);
}

function checkRider(dependencies, userId) {
  return runForRider(dependencies, userId, async (transaction) => {
    const workingPlan = await findWorkingPlan(transaction);
    // A command or another process may have reconciled the plan since the rider was listed.
    if (!workingPlan || workingPlan.reconciledOn >= transaction.today) return false;

    await reconcilePlan(transaction, workingPlan, 'dailyCheck');
    return true;
  });
}

/**
 * Reconciles the plan of each rider whose local date has advanced, and who was seen in the last four
 * weeks. A rider whose check fails is logged and stays due for the next run.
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

/**
 * Keeps the daily check running for a rider who has sent a request, and catches up if it had paused.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ userId: string, lastSeenAt: Date }} rider
 * @returns {Promise<void>}
 */
export async function markRiderSeen(dependencies, { userId, lastSeenAt }) {
  const { pool, clock, logger } = dependencies;
  const now = clock.now();
  const absenceMs = now - lastSeenAt;
  if (absenceMs < LAST_SEEN_RESOLUTION_MS) return;

  if (absenceMs > MAX_ABSENCE_MS) {
    // A failure must not lock the rider out. The next scheduled check tries again.
    await checkRider(dependencies, userId).catch((err) =>
      logger.error({ err, userId }, 'Daily check failed'),
    );
  }
  await saveLastSeenAt(pool, userId, now);
}

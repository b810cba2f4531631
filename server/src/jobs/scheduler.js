import { deleteExpiredRows } from '../services/cleanUp.js';
import { queueAllSyncs } from '../services/connectionSync.js';
import { runDailyCheck } from '../services/dailyCheck.js';
import { refreshPurchases } from '../services/purchases.js';
import { purgeRecoveryDays } from '../services/recoveryStore.js';
import { waitForDatabase } from './waitForDatabase.js';

const JOBS = [
  // Midnight falls on a quarter hour of UTC in every time zone.
  { name: 'daily-check', cron: '*/15 * * * *', run: runDailyCheck },
  { name: 'clean-up', cron: '7 * * * *', run: deleteExpiredRows },
  { name: 'refresh-purchases', cron: '35 * * * *', run: refreshPurchases },
  { name: 'purge-recovery', cron: '10 0 * * *', run: purgeRecoveryDays },
  // Shortly before midnight too, so that the daily check sees the evening's rides.
  { name: 'sync-all-connections', cron: '20,50 * * * *', run: queueAllSyncs },
];

/**
 * Schedules the recurring jobs. With several processes, pg-boss gives each run to one of them.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<void>}
 */
export async function startScheduler(dependencies) {
  const { pool, jobQueue, logger } = dependencies;
  for (const { name, cron, run } of JOBS) {
    // 'stately' keeps at most one run waiting. The next scheduled run replaces a retry.
    await jobQueue.createQueue(name, { policy: 'stately', retryLimit: 0 });
    await jobQueue.schedule(name, cron);
    await jobQueue.work(name, async () => {
      try {
        logger.info({ job: name, ...(await run(dependencies)) }, 'Job finished');
      } catch (err) {
        logger.error({ job: name, err }, 'Job failed');
        await waitForDatabase(pool);
        throw err;
      }
    });
  }
}

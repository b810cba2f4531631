import PgBoss from 'pg-boss';
import { deleteExpiredRows } from '../services/cleanUp.js';
import { runDailyCheck } from '../services/dailyCheck.js';

const JOBS = [
  // Midnight falls on a quarter hour of UTC in every time zone.
  { name: 'daily-check', cron: '*/15 * * * *', run: runDailyCheck },
  { name: 'clean-up', cron: '7 * * * *', run: deleteExpiredRows },
];

/**
 * Schedules the recurring jobs. With several processes, pg-boss gives each run to one of them.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} databaseUrl
 * @returns {Promise<PgBoss>}
 */
export async function startScheduler(dependencies, databaseUrl) {
  const { logger } = dependencies;
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  boss.on('error', (err) => logger.error({ err }, 'Job scheduler failed'));
  await boss.start();

  for (const { name, cron, run } of JOBS) {
    // 'stately' keeps at most one run waiting. The next scheduled run replaces a retry.
    await boss.createQueue(name, { policy: 'stately', retryLimit: 0 });
    await boss.schedule(name, cron);
    await boss.work(name, async () => {
      try {
        logger.info({ job: name, ...(await run(dependencies)) }, 'Job finished');
      } catch (err) {
        logger.error({ job: name, err }, 'Job failed');
        throw err;
      }
    });
  }
  return boss;
}

import PgBoss from 'pg-boss';
import { QUEUES } from '../queues.js';

/**
 * 'short' keeps at most one job waiting for each singleton key. Retries begin after 30 to 60 s, and
 * each wait doubles. A job whose process crashed is retried once it has expired.
 */
const QUEUE_OPTIONS = {
  policy: 'short',
  retryLimit: 5,
  retryDelay: 30,
  retryBackoff: true,
  expireInSeconds: 600,
};

/** Dead-letter jobs have no singleton key, so 'short' would keep only one of them. */
const OVERRIDES_BY_QUEUE = {
  [QUEUES.failImport]: { policy: 'standard' },
  [QUEUES.importUpload]: { deadLetter: QUEUES.failImport },
};

/**
 * Connects to pg-boss and creates the queues. No job runs before `startWorkers`.
 *
 * @param {{ databaseUrl: string, logger: import('pino').Logger, hasSchedules: boolean }} options
 * @returns {Promise<PgBoss>}
 */
export async function startJobQueue({ databaseUrl, logger, hasSchedules }) {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 2, schedule: hasSchedules });
  jobQueue.on('error', (err) => logger.error({ err }, 'Job queue failed'));
  await jobQueue.start();
  for (const name of Object.values(QUEUES)) {
    await jobQueue.createQueue(name, { ...QUEUE_OPTIONS, ...OVERRIDES_BY_QUEUE[name] });
  }
  return jobQueue;
}

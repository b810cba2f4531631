import { QUEUES } from '../queues.js';
import { runConnectionSync } from '../services/connectionSync.js';
import { runDeliveryUpdate } from '../services/deliveries.js';
import { failImport, runImport } from '../services/importJob.js';
import { pushPlanChange } from '../services/push.js';
import { waitForDatabase } from './waitForDatabase.js';

/** The shortest that pg-boss allows. A rider is usually waiting for the result. */
const POLLING_INTERVAL_S = 0.5;

/** With several workers, one rider's archive or slow provider does not hold up the others. */
export const QUEUED_JOBS = [
  { queue: QUEUES.importUpload, workerCount: 3, run: runImport },
  { queue: QUEUES.failImport, workerCount: 1, run: failImport },
  { queue: QUEUES.pushPlanChange, workerCount: 1, run: pushPlanChange },
  { queue: QUEUES.syncConnection, workerCount: 3, run: runConnectionSync },
  { queue: QUEUES.updateDeliveries, workerCount: 2, run: runDeliveryUpdate },
];

async function startWorker(dependencies, { queue, run }) {
  const { pool, jobQueue, logger } = dependencies;
  const options = { pollingIntervalSeconds: POLLING_INTERVAL_S };
  const workerId = await jobQueue.work(queue, options, async ([{ data }]) => {
    try {
      await run(dependencies, data);
    } catch (err) {
      logger.warn({ job: queue, err, ...data }, 'Job failed');
      await waitForDatabase(pool);
      throw err;
    } finally {
      // Otherwise a backlog would drain at one job per polling interval.
      jobQueue.notifyWorker(workerId);
    }
  });
}

/**
 * Runs the jobs that services queue, until `dependencies.jobQueue` is stopped.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<void>}
 */
export async function startWorkers(dependencies) {
  for (const job of QUEUED_JOBS) {
    for (let index = 0; index < job.workerCount; index += 1) await startWorker(dependencies, job);
  }
}

/** The pg-boss queues that services add jobs to. pg-boss itself adds those of `failImport`. */
export const QUEUES = {
  // A dead-letter queue is created before the queue that names it.
  failImport: 'fail-import',
  importUpload: 'import-upload',
  pushPlanChange: 'push-plan-change',
  syncConnection: 'sync-connection',
  updateDeliveries: 'update-deliveries',
};

/**
 * Adds a job through `database`, so that in a transaction it commits with the data that it needs.
 * A job is dropped while one with the same `data` is waiting for its first run.
 *
 * @param {import('./types.js').Database} database
 * @param {import('pg-boss')} jobQueue
 * @param {{ queue: string, data: Record<string, string> }} job
 * @returns {Promise<void>}
 */
export async function enqueueJob(database, jobQueue, { queue, data }) {
  await jobQueue.send(queue, data, {
    singletonKey: Object.values(data).join('/'),
    db: { executeSql: (text, values) => database.query(text, values) },
  });
}

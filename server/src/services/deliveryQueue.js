import { enqueueJob, QUEUES } from '../queues.js';
import { listDeliveries } from '../repositories/deliveries.js';

/**
 * Queues a job for each provider to which the rider has sent sessions. Call it after any change to
 * the plan or the profile.
 *
 * @param {import('../types.js').Database} database
 * @param {import('pg-boss')} jobQueue
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function queueDeliveryUpdates(database, jobQueue, userId) {
  const deliveries = await listDeliveries(database, userId);
  for (const providerId of new Set(deliveries.map((delivery) => delivery.providerId))) {
    const job = { queue: QUEUES.updateDeliveries, data: { userId, providerId } };
    await enqueueJob(database, jobQueue, job);
  }
}

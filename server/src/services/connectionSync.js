import { createHash } from 'node:crypto';
import { enqueueJob, QUEUES } from '../queues.js';
import {
  findConnection,
  listRiderConnections,
  listUnexpiredConnectionKeys,
  updateConnection,
} from '../repositories/connections.js';
import { queueDeliveryUpdates } from './deliveryQueue.js';
import { runWithAccount } from './providerAccounts.js';
import { importRaceResults } from './raceResults.js';
import { importActivities } from './recordedActivities.js';
import { syncRecoveryDays } from './recoverySync.js';

/** @import { ConnectionKey, Database, Dependencies } from '../types.js' */

/**
 * @param {string} source
 * @param {string} externalId The source's own id, which may have any length and characters.
 * @returns {string}
 */
export function toActivityId(source, externalId) {
  return `${source}-${createHash('sha256').update(externalId).digest('base64url')}`;
}

/**
 * Imports what a provider has received since the last successful sync, a page at a time.
 *
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @returns {Promise<void>} Rejects when the job should be retried.
 */
export async function runConnectionSync(dependencies, key) {
  const { pool, clock, jobQueue } = dependencies;
  const { userId, providerId } = key;
  const connection = await findConnection(pool, key);
  if (!connection) return;

  const startedAt = clock.now();
  await runWithAccount(dependencies, connection, async (provider, account) => {
    let cursor = null;
    do {
      const page = await provider.listActivities(account, { since: connection.lastSyncAt, cursor });
      // The rider may have unlinked the provider while it was answering.
      if (!(await findConnection(pool, key))) return;
      const activities = page.activities.map(({ externalId, ...activity }) => ({
        ...activity,
        id: toActivityId(providerId, externalId),
        source: providerId,
      }));
      await importActivities(dependencies, userId, activities);
      cursor = page.nextCursor;
    } while (cursor !== null);
    await importRaceResults(
      dependencies,
      { userId, toActivityId: (externalId) => toActivityId(providerId, externalId) },
      await provider.listRaceResults(account, { since: connection.lastSyncAt }),
    );
    await syncRecoveryDays(dependencies, key, { provider, account });

    await updateConnection(pool, key, {
      status: 'linked',
      lastSyncAt: startedAt,
      isSyncing: false,
    });
    // Sessions may have changed while the provider was unusable.
    await queueDeliveryUpdates(pool, jobQueue, userId);
  });
}

/**
 * @param {Dependencies} dependencies
 * @returns {Promise<{ queuedCount: number }>}
 */
export async function queueAllSyncs({ pool, jobQueue, providers }) {
  const allKeys = await listUnexpiredConnectionKeys(pool);
  const keys = allKeys.filter(({ providerId }) => providers[providerId]);
  for (const data of keys) await enqueueJob(pool, jobQueue, { queue: QUEUES.syncConnection, data });
  return { queuedCount: keys.length };
}

/**
 * Queues a sync of each usable connection of one rider, and marks it as syncing.
 *
 * @param {Database} database
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function queueRiderSyncs(database, { jobQueue, providers }, userId) {
  for (const { providerId, status } of await listRiderConnections(database, userId)) {
    if (status === 'expired' || !providers[providerId]) continue;
    const data = { userId, providerId };
    await updateConnection(database, data, { isSyncing: true });
    await enqueueJob(database, jobQueue, { queue: QUEUES.syncConnection, data });
  }
}

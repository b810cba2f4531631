import { createHash, randomBytes } from 'node:crypto';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { encryptCredentials } from '../providers/credentials.js';
import { enqueueJob, QUEUES } from '../queues.js';
import { consumeState, insertState } from '../repositories/authorizationStates.js';
import {
  findConnection,
  listRiderConnections,
  removeConnection,
  updateConnection,
  upsertConnection,
} from '../repositories/connections.js';
import { providerIdSchema } from '../schemas/connection.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { getProvider, openAccount } from './providerAccounts.js';

/** @import { ConnectionKey, Dependencies } from '../types.js' */

/** @typedef {import('zod').infer<typeof import('../schemas/connection.js').connectionListSchema>} ConnectionList */

const STATE_BYTES = 32;
const STATE_LIFETIME_MS = 15 * MINUTE_MS;

function hashState(state) {
  return createHash('sha256').update(state).digest();
}

async function queueSync(client, jobQueue, key) {
  await updateConnection(client, key, { isSyncing: true });
  await enqueueJob(client, jobQueue, { queue: QUEUES.syncConnection, data: key });
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<ConnectionList>} Every provider, also one that is not configured.
 */
export async function listConnections({ pool, providers }, userId) {
  const records = await listRiderConnections(pool, userId);
  const connections = providerIdSchema.options.map((providerId) => {
    const provider = providers[providerId];
    const record = records.find((candidate) => candidate.providerId === providerId);
    return {
      provider: providerId,
      name: provider?.name ?? null,
      isConfigured: provider !== undefined,
      canSendSessions: provider?.canSendSessions ?? false,
      status: record?.status ?? null,
      lastSyncAt: record?.lastSyncAt?.toISOString() ?? null,
      isSyncing: record?.isSyncing ?? false,
    };
  });
  return { connections };
}

/**
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @returns {Promise<{ url: string, returnUrl: string }>}
 */
export async function startAuthorization(dependencies, key) {
  const { pool, clock, config } = dependencies;
  const provider = getProvider(dependencies, key.providerId);
  const state = randomBytes(STATE_BYTES).toString('base64url');
  const expiresAt = addMilliseconds(clock.now(), STATE_LIFETIME_MS);
  await insertState(pool, key, { stateHash: hashState(state), expiresAt });

  const returnUrl = config.authorizationReturnUrl;
  return { url: provider.getAuthorizationUrl({ state, returnUrl }), returnUrl };
}

/**
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @param {{ code: string, state: string }} grant
 * @returns {Promise<ConnectionList>}
 */
export async function completeAuthorization(dependencies, key, { code, state }) {
  const { pool, clock, config, jobQueue, logger } = dependencies;
  const provider = getProvider(dependencies, key.providerId);
  const isValid = await consumeState(pool, key, { stateHash: hashState(state), now: clock.now() });
  if (!isValid) throw new ApiError('invalidState');

  let credentials;
  try {
    credentials = await provider.link({ code, returnUrl: config.authorizationReturnUrl });
  } catch (err) {
    logger.warn({ err, ...key }, 'Provider did not link');
    throw new ApiError('providerUnavailable');
  }
  await runInTransaction(pool, async (client) => {
    await upsertConnection(
      client,
      key,
      encryptCredentials(config.credentialsKey, key, credentials),
    );
    await queueSync(client, jobQueue, key);
  });
  return listConnections(dependencies, key.userId);
}

/**
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @returns {Promise<ConnectionList>}
 */
export async function syncConnection(dependencies, key) {
  const { pool, jobQueue, providers } = dependencies;
  if (!providers[key.providerId]) throw new ApiError('providerNotConfigured');
  if (!(await findConnection(pool, key))) throw new ApiError('notFound');
  await runInTransaction(pool, (client) => queueSync(client, jobQueue, key));
  return listConnections(dependencies, key.userId);
}

/**
 * Deletes the credentials, also when the provider cannot be reached to revoke them.
 *
 * @param {Dependencies} dependencies
 * @param {ConnectionKey} key
 * @returns {Promise<ConnectionList>}
 */
export async function deleteConnection(dependencies, key) {
  const connection = await findConnection(dependencies.pool, key);
  if (connection) {
    await removeConnection(dependencies.pool, key);
    await revokeConnection(dependencies, connection);
  }
  return listConnections(dependencies, key.userId);
}

/**
 * Asks the provider to revoke the credentials. A failure is only logged.
 *
 * @param {Dependencies} dependencies
 * @param {import('../repositories/connections.js').ConnectionRecord} connection
 * @returns {Promise<void>}
 */
export async function revokeConnection(dependencies, connection) {
  const { userId, providerId } = connection;
  try {
    await getProvider(dependencies, providerId).unlink(openAccount(dependencies, connection));
  } catch (err) {
    dependencies.logger.warn(
      { err, userId, providerId },
      'Provider did not revoke the credentials',
    );
  }
}

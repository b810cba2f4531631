/** @import { ConnectionKey, Database } from '../types.js' */

/**
 * @typedef {ConnectionKey & {
 *   encryptedCredentials: Buffer,
 *   status: 'linked' | 'expired' | 'error',
 *   lastSyncAt: Date | null,
 *   isSyncing: boolean
 * }} ConnectionRecord
 */

const CONNECTION_COLUMNS = `
  user_id AS "userId", provider_id AS "providerId", encrypted_credentials AS "encryptedCredentials",
  status, last_sync_at AS "lastSyncAt", is_syncing AS "isSyncing"`;

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<ConnectionRecord[]>}
 */
export async function listRiderConnections(database, userId) {
  const { rows } = await database.query(
    `SELECT ${CONNECTION_COLUMNS} FROM connections WHERE user_id = $1 ORDER BY provider_id`,
    [userId],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {ConnectionKey} key
 * @returns {Promise<ConnectionRecord | null>}
 */
export async function findConnection(database, { userId, providerId }) {
  const { rows } = await database.query(
    `SELECT ${CONNECTION_COLUMNS} FROM connections WHERE user_id = $1 AND provider_id = $2`,
    [userId, providerId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @returns {Promise<ConnectionKey[]>} Of all riders.
 */
export async function listUnexpiredConnectionKeys(database) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", provider_id AS "providerId" FROM connections
     WHERE status <> 'expired'`,
  );
  return rows;
}

/**
 * Links a provider. A connection that is linked again keeps its last sync and its deliveries.
 *
 * @param {Database} database
 * @param {ConnectionKey} key
 * @param {Buffer} encryptedCredentials
 * @returns {Promise<void>}
 */
export async function upsertConnection(database, { userId, providerId }, encryptedCredentials) {
  await database.query(
    `INSERT INTO connections (user_id, provider_id, encrypted_credentials, status)
     VALUES ($1, $2, $3, 'linked')
     ON CONFLICT (user_id, provider_id) DO UPDATE SET encrypted_credentials = $3, status = 'linked'`,
    [userId, providerId, encryptedCredentials],
  );
}

/**
 * @param {Database} database
 * @param {ConnectionKey} key
 * @param {Partial<ConnectionRecord>} changes Omitted fields keep their value.
 * @returns {Promise<void>}
 */
export async function updateConnection(database, { userId, providerId }, changes) {
  const { encryptedCredentials, status, lastSyncAt, isSyncing } = changes;
  await database.query(
    `UPDATE connections SET encrypted_credentials = coalesce($3, encrypted_credentials),
       status = coalesce($4, status), last_sync_at = coalesce($5, last_sync_at),
       is_syncing = coalesce($6, is_syncing)
     WHERE user_id = $1 AND provider_id = $2`,
    [userId, providerId, encryptedCredentials, status, lastSyncAt, isSyncing],
  );
}

/**
 * @param {Database} database
 * @param {ConnectionKey} key
 * @returns {Promise<void>}
 */
export async function removeConnection(database, { userId, providerId }) {
  await database.query('DELETE FROM connections WHERE user_id = $1 AND provider_id = $2', [
    userId,
    providerId,
  ]);
}

/** @import { ConnectionKey, Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {ConnectionKey} key
 * @param {{ stateHash: Buffer, expiresAt: Date }} state
 * @returns {Promise<void>}
 */
export async function insertState(database, { userId, providerId }, { stateHash, expiresAt }) {
  await database.query(
    `INSERT INTO authorization_states (state_hash, user_id, provider_id, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [stateHash, userId, providerId, expiresAt],
  );
}

/**
 * @param {Database} database
 * @param {ConnectionKey} key
 * @param {{ stateHash: Buffer, now: Date }} attempt
 * @returns {Promise<boolean>} Whether the state was valid. It is not valid a second time.
 */
export async function consumeState(database, { userId, providerId }, { stateHash, now }) {
  const { rowCount } = await database.query(
    `DELETE FROM authorization_states
     WHERE state_hash = $1 AND user_id = $2 AND provider_id = $3 AND expires_at > $4`,
    [stateHash, userId, providerId, now],
  );
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function deleteExpiredStates(database, now) {
  await database.query('DELETE FROM authorization_states WHERE expires_at <= $1', [now]);
}

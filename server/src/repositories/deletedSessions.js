/** @import { Database } from '../types.js' */

/**
 * Keeps the token hashes of a rider who is about to be deleted.
 *
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function insertDeletedSessions(database, userId) {
  await database.query(
    `INSERT INTO deleted_sessions (token_hash, expires_at)
     SELECT token_hash, expires_at FROM auth_sessions WHERE user_id = $1`,
    [userId],
  );
}

/**
 * @param {Database} database
 * @param {Buffer} tokenHash
 * @returns {Promise<boolean>}
 */
export async function isDeletedSession(database, tokenHash) {
  const { rowCount } = await database.query('SELECT FROM deleted_sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function purgeDeletedSessions(database, now) {
  await database.query('DELETE FROM deleted_sessions WHERE expires_at <= $1', [now]);
}

/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {{ tokenHash: Buffer, userId: string, expiresAt: Date }} session
 * @returns {Promise<void>}
 */
export async function insertSession(database, { tokenHash, userId, expiresAt }) {
  await database.query(
    'INSERT INTO auth_sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

/**
 * @param {Database} database
 * @param {Buffer} tokenHash
 * @param {Date} now
 * @returns {Promise<{ userId: string, expiresAt: Date, lastSeenAt: Date } | null>}
 */
export async function findUnexpiredSession(database, tokenHash, now) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", expires_at AS "expiresAt", last_seen_at AS "lastSeenAt"
     FROM auth_sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {Buffer} tokenHash
 * @param {Date} expiresAt
 * @returns {Promise<void>}
 */
export async function extendSession(database, tokenHash, expiresAt) {
  await database.query('UPDATE auth_sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

/**
 * @param {Database} database
 * @param {Buffer} tokenHash
 * @returns {Promise<void>}
 */
export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM auth_sessions WHERE token_hash = $1', [tokenHash]);
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function deleteExpiredSessions(database, now) {
  await database.query('DELETE FROM auth_sessions WHERE expires_at <= $1', [now]);
}

/**
 * @param {Database} database
 * @param {Buffer[]} tokenHashes
 * @param {Date} now
 * @returns {Promise<string[]>} In hexadecimal.
 */
export async function listUnexpiredHashes(database, tokenHashes, now) {
  const { rows } = await database.query(
    'SELECT token_hash FROM auth_sessions WHERE token_hash = ANY($1) AND expires_at > $2',
    [tokenHashes, now],
  );
  return rows.map((row) => row.token_hash.toString('hex'));
}

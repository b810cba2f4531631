/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {{ challenge: string, userId: string | null, expiresAt: Date }} record
 * @returns {Promise<void>}
 */
export async function insertChallenge(database, { challenge, userId, expiresAt }) {
  await database.query(
    'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)',
    [challenge, userId, expiresAt],
  );
}

/**
 * @param {Database} database
 * @param {{ challenge: string, userId: string | null, now: Date }} attempt
 * @returns {Promise<boolean>} True at most once for each challenge.
 */
export async function consumeChallenge(database, { challenge, userId, now }) {
  const { rowCount } = await database.query(
    `DELETE FROM passkey_challenges
     WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3`,
    [challenge, userId, now],
  );
  return rowCount > 0;
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function deleteExpiredChallenges(database, now) {
  await database.query('DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ id: string, publicKey: Uint8Array, counter: number, platform: string, createdAt: Date }} passkey
 * @returns {Promise<boolean>} False if `passkey.id` is already registered.
 */
export async function insertPasskey(database, userId, passkey) {
  const { id, publicKey, counter, platform, createdAt } = passkey;
  const { rowCount } = await database.query(
    `INSERT INTO passkeys (id, user_id, public_key, signature_count, platform, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, userId, Buffer.from(publicKey), counter, platform, createdAt],
  );
  return rowCount > 0;
}

/**
 * @param {Database} database
 * @param {string} id
 * @returns {Promise<{ id: string, userId: string, publicKey: Buffer, counter: number } | undefined>}
 */
export async function findPasskey(database, id) {
  const { rows } = await database.query(
    `SELECT id, user_id AS "userId", public_key AS "publicKey", signature_count::float8 AS counter
     FROM passkeys WHERE id = $1`,
    [id],
  );
  return rows[0];
}

/**
 * @param {Database} database
 * @param {string} id
 * @param {{ counter: number, usedAt: Date }} use
 * @returns {Promise<void>}
 */
export async function savePasskeyUse(database, id, { counter, usedAt }) {
  await database.query(
    'UPDATE passkeys SET signature_count = $2, last_used_at = $3 WHERE id = $1',
    [id, counter, usedAt],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<{ id: string, platform: string, createdAt: Date, lastUsedAt: Date | null }[]>}
 */
export async function listRiderPasskeys(database, userId) {
  const { rows } = await database.query(
    `SELECT id, platform, created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM passkeys WHERE user_id = $1 ORDER BY created_at, id`,
    [userId],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} id
 * @returns {Promise<void>}
 */
export async function removePasskey(database, userId, id) {
  await database.query('DELETE FROM passkeys WHERE user_id = $1 AND id = $2', [userId, id]);
}

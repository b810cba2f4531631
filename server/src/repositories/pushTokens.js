/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {{ sessionTokenHash?: Buffer, pushToken?: string | null }} filter A row that matches either goes.
 * @returns {Promise<void>}
 */
export async function deletePushTokens(database, { sessionTokenHash, pushToken }) {
  await database.query('DELETE FROM push_tokens WHERE session_token_hash = $1 OR push_token = $2', [
    sessionTokenHash,
    pushToken,
  ]);
}

/**
 * @param {Database} database
 * @param {{ sessionTokenHash: Buffer, userId: string, pushToken: string }} record
 * @returns {Promise<void>}
 */
export async function insertPushToken(database, { sessionTokenHash, userId, pushToken }) {
  await database.query(
    `INSERT INTO push_tokens (session_token_hash, user_id, push_token) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [sessionTokenHash, userId, pushToken],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<string[]>}
 */
export async function listPushTokens(database, userId) {
  const { rows } = await database.query('SELECT push_token FROM push_tokens WHERE user_id = $1', [
    userId,
  ]);
  return rows.map((row) => row.push_token);
}

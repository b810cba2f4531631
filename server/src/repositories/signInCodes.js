/** @import { Database } from '../types.js' */

/**
 * Stores a code in place of the address's earlier one, unless that was sent after `lastSentBy`.
 *
 * @param {Database} database
 * @param {{ email: string, codeHash: Buffer, sentAt: Date, expiresAt: Date }} code
 * @param {Date} lastSentBy
 * @returns {Promise<boolean>} Whether the code was stored.
 */
export async function replaceCode(database, { email, codeHash, sentAt, expiresAt }, lastSentBy) {
  const { rowCount } = await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, sent_at, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE
       SET code_hash = $2, sent_at = $3, expires_at = $4, guess_count = 0
       WHERE sign_in_codes.sent_at <= $5`,
    [email, codeHash, sentAt, expiresAt, lastSentBy],
  );
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {string} email An address that has a code.
 * @returns {Promise<Date>}
 */
export async function getCodeSentAt(database, email) {
  const { rows } = await database.query('SELECT sent_at FROM sign_in_codes WHERE email = $1', [
    email,
  ]);
  return rows[0].sent_at;
}

/**
 * Counts a guess and locks the code in one statement, so concurrent guesses cannot pass the limit.
 *
 * @param {import('pg').PoolClient} client
 * @param {{ email: string, now: Date, maxGuessCount: number }} guess
 * @returns {Promise<Buffer | null>} The hash to compare, or null without a usable code.
 */
export async function countGuess(client, { email, now, maxGuessCount }) {
  const { rows } = await client.query(
    `UPDATE sign_in_codes SET guess_count = guess_count + 1
     WHERE email = $1 AND expires_at > $2 AND guess_count < $3
     RETURNING code_hash`,
    [email, now, maxGuessCount],
  );
  return rows[0]?.code_hash ?? null;
}

/**
 * @param {Database} database
 * @param {Buffer} codeHash
 * @param {string} email
 * @returns {Promise<void>}
 */
export async function deleteCode(database, codeHash, email) {
  await database.query('DELETE FROM sign_in_codes WHERE code_hash = $1 AND email = $2', [
    codeHash,
    email,
  ]);
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function deleteExpiredCodes(database, now) {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

/** @import { Database } from '../types.js' */

/** @typedef {{ code: string, facts: Record<string, unknown> }} Refusal */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} commandId
 * @returns {Promise<{ refusal: Refusal | null } | null>} Null for a command not seen before.
 */
export async function findCommandOutcome(database, userId, commandId) {
  const { rows } = await database.query(
    'SELECT refusal FROM commands WHERE user_id = $1 AND id = $2',
    [userId, commandId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ commandId: string, receivedAt: Date, refusal: Refusal | null }} outcome
 * @returns {Promise<void>}
 */
export async function insertCommandOutcome(database, userId, { commandId, receivedAt, refusal }) {
  await database.query(
    'INSERT INTO commands (user_id, id, received_at, refusal) VALUES ($1, $2, $3, $4)',
    [userId, commandId, receivedAt, refusal],
  );
}

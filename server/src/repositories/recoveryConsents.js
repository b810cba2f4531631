/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<{ id: string, suggestionIgnoredOn: string | null } | null>} Null while off.
 */
export async function findRecoveryConsent(database, userId) {
  const { rows } = await database.query(
    `SELECT id, suggestion_ignored_on AS "suggestionIgnoredOn" FROM recovery_consents
     WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ id: string, givenAt: Date }} consent Ignored if the rider already has one.
 * @returns {Promise<void>}
 */
export async function insertRecoveryConsent(database, userId, { id, givenAt }) {
  await database.query(
    'INSERT INTO recovery_consents (user_id, id, given_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, id, givenAt],
  );
}

/**
 * Deletes the consent and, by cascade, every recovery day of the rider.
 *
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteRecoveryConsent(database, userId) {
  await database.query('DELETE FROM recovery_consents WHERE user_id = $1', [userId]);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} date
 * @returns {Promise<void>}
 */
export async function saveSuggestionIgnoredOn(database, userId, date) {
  await database.query(
    'UPDATE recovery_consents SET suggestion_ignored_on = $2 WHERE user_id = $1',
    [userId, date],
  );
}

/**
 * @param {Database} database
 * @param {string} firstKeptDate
 * @returns {Promise<void>} For all riders.
 */
export async function clearIgnoredDatesBefore(database, firstKeptDate) {
  await database.query(
    'UPDATE recovery_consents SET suggestion_ignored_on = NULL WHERE suggestion_ignored_on < $1',
    [firstKeptDate],
  );
}

/** @import { Database } from '../types.js' */

/**
 * Deletes the user, which cascades to every table of the rider's data, and the rider's jobs.
 *
 * @param {Database} database
 * @param {{ id: string, email: string }} user
 * @returns {Promise<void>}
 */
export async function deleteAccountRows(database, { id, email }) {
  await database.query('DELETE FROM users WHERE id = $1', [id]);
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await database.query(
    `DELETE FROM rate_limits WHERE key = 'address:' || $1 OR strpos(key, $2) > 0`,
    [email, id],
  );
  // pg-boss can delete a job only by its own id.
  await database.query(`DELETE FROM pgboss.job WHERE data->>'userId' = $1`, [id]);
  await database.query(`DELETE FROM pgboss.archive WHERE data->>'userId' = $1`, [id]);
}

/**
 * @param {Database} database
 * @param {string} email
 * @returns {Promise<string | undefined>}
 */
export async function findUserId(database, email) {
  const { rows } = await database.query('SELECT id FROM users WHERE email = $1', [email]);
  return rows[0]?.id;
}

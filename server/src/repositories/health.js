/**
 * @param {import('../types.js').Database} database
 * @returns {Promise<void>} Rejects when the database does not answer.
 */
export async function pingDatabase(database) {
  await database.query('SELECT 1');
}

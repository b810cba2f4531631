import { pingDatabase } from '../repositories/health.js';

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<{ status: 'ok' }>} Rejects when the database does not answer.
 */
export async function getHealth({ pool }) {
  await pingDatabase(pool);
  return { status: 'ok' };
}

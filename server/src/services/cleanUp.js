import { deleteExpiredSessions } from '../repositories/authSessions.js';
import { deleteExpiredHits } from '../repositories/rateLimits.js';
import { deleteExpiredCodes } from '../repositories/signInCodes.js';

/**
 * Deletes expired sign-in codes, sessions and rate-limit counters.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {Promise<void>}
 */
export async function deleteExpiredRows({ pool, clock }) {
  const now = clock.now();
  await deleteExpiredCodes(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredHits(pool, now);
}

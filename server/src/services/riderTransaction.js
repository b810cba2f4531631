import { runInTransaction } from '../database/transaction.js';
import { lockUser } from '../repositories/users.js';
import { getLocalDate } from '../time.js';
import { clampRiderDate } from './riderDate.js';

/**
 * Locks a rider for work that no command asked for, such as an import.
 *
 * @template T
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} userId
 * @param {(transaction: import('../types.js').RiderTransaction) => Promise<T>} work
 * @returns {Promise<T>}
 */
export function runForRider({ pool, clock, jobQueue }, userId, work) {
  return runInTransaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    const now = clock.now();
    const today = clampRiderDate(getLocalDate(now, user.timeZone), user, now);
    return work({ client, jobQueue, user, now, today, commandId: null });
  });
}

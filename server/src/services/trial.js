import { TRIAL_DAY_COUNT } from '@peakward/training';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { lockUser, saveSubscription } from '../repositories/users.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { getSubscriptionStatus } from './entitlement.js';
import { getRiderState } from './riderState.js';

/**
 * Grants the trial once. For a rider who is already entitled it changes nothing, so it can be retried.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<import('../types.js').RiderState>}
 */
export async function startTrial(dependencies, userId) {
  await runInTransaction(dependencies.pool, async (client) => {
    const user = await lockUser(client, userId);
    const now = dependencies.clock.now();
    const status = getSubscriptionStatus(user, now);
    if (status === 'expired') throw new ApiError('trialAlreadyUsed');
    if (status === 'none') {
      const expiresAt = addMilliseconds(now, TRIAL_DAY_COUNT * DAY_MS);
      await saveSubscription(client, userId, { kind: 'trial', expiresAt });
    }
  });
  return getRiderState(dependencies, userId);
}

import { ApiError } from '../errors.js';
import { getUser } from '../repositories/users.js';
import { DAY_MS, getLocalDate } from '../time.js';

/** @import { UserRecord } from '../types.js' */

// The phone chooses a command's date, so backdating must not extend a subscription without limit.
const GRACE_PERIOD_MS = 7 * DAY_MS;

// A store may renew at the instant of the expiry, and the server asks it only once an hour.
const RENEWAL_LEEWAY_MS = DAY_MS;

/**
 * @param {UserRecord} user
 * @param {Date} now
 * @returns {'none' | 'trial' | 'active' | 'expired'}
 */
export function getSubscriptionStatus(user, now) {
  const { subscriptionKind, subscriptionExpiresAt, willSubscriptionRenew } = user;
  if (subscriptionKind === null) return 'none';
  const leewayMs = willSubscriptionRenew ? RENEWAL_LEEWAY_MS : 0;
  return now - subscriptionExpiresAt < leewayMs ? subscriptionKind : 'expired';
}

/**
 * @param {UserRecord} user
 * @param {Date} now
 * @returns {boolean}
 */
export function isEntitled(user, now) {
  return ['trial', 'active'].includes(getSubscriptionStatus(user, now));
}

/**
 * A change that was made offline while the rider was entitled still counts when it arrives late.
 *
 * @param {Pick<import('../types.js').RiderTransaction, 'user' | 'now' | 'today'>} transaction
 * @returns {boolean} Whether the plan may use paid features on `today`.
 */
export function isEntitledOnDate({ user, now, today }) {
  if (getSubscriptionStatus(user, now) !== 'expired') return isEntitled(user, now);
  const expiresAt = user.subscriptionExpiresAt;
  return now - expiresAt <= GRACE_PERIOD_MS && today <= getLocalDate(expiresAt, user.timeZone);
}

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>} Rejects with `subscriptionRequired`.
 */
export async function assertEntitled({ pool, clock }, userId) {
  if (!isEntitled(await getUser(pool, userId), clock.now())) {
    throw new ApiError('subscriptionRequired');
  }
}

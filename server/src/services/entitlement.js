import { ApiError } from '../errors.js';

/** @import { UserRecord } from '../types.js' */

/**
 * @param {UserRecord} user
 * @param {Date} now
 * @returns {'none' | 'trial' | 'active' | 'expired'}
 */
export function getSubscriptionStatus({ subscriptionKind, subscriptionExpiresAt }, now) {
  if (subscriptionKind === null) return 'none';
  return subscriptionExpiresAt > now ? subscriptionKind : 'expired';
}

/**
 * @param {UserRecord} user
 * @param {Date} now
 * @returns {boolean} Whether the rider may use paid features.
 */
export function isEntitled(user, now) {
  return ['trial', 'active'].includes(getSubscriptionStatus(user, now));
}

/**
 * @param {UserRecord} user
 * @param {Date} now
 * @returns {void}
 * @throws {ApiError} `subscriptionRequired`.
 */
export function assertEntitled(user, now) {
  if (!isEntitled(user, now)) throw new ApiError('subscriptionRequired');
}

import { getSubscriptionStatus } from './entitlement.js';

/**
 * @param {import('../types.js').UserRecord} user
 * @param {Date} now
 * @returns {import('../types.js').User}
 */
export function toPublicUser(user, now) {
  const { id, email, weightKg, ftpW, units, timeZone } = user;
  const subscription = getSubscriptionStatus(user, now);
  return {
    id,
    email,
    createdAt: user.createdAt.toISOString(),
    weightKg,
    ftpW,
    units,
    timeZone,
    subscription,
    subscriptionExpiresAt: user.subscriptionExpiresAt?.toISOString() ?? null,
    isTrialAvailable: subscription === 'none',
  };
}

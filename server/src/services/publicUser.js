import { profileSchema } from '../schemas/rider.js';
import { getSubscriptionStatus } from './entitlement.js';

const PROFILE_FIELDS = Object.keys(profileSchema.shape);

/**
 * @param {import('../types.js').UserRecord} user
 * @param {Date} now
 * @returns {import('../types.js').User}
 */
export function toPublicUser(user, now) {
  const subscription = getSubscriptionStatus(user, now);
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    ...Object.fromEntries(PROFILE_FIELDS.map((field) => [field, user[field]])),
    subscription,
    subscriptionExpiresAt: user.subscriptionExpiresAt?.toISOString() ?? null,
    willSubscriptionRenew: user.willSubscriptionRenew,
    isTrialAvailable: subscription === 'none',
  };
}

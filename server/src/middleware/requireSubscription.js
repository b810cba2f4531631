import { findPaidFeature } from '../paidFeatures.js';
import { assertEntitled } from '../services/entitlement.js';

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ operationId: string }} route
 * @returns {import('express').RequestHandler | null} Null if the route is free, or is `adaptation`,
 *   whose service decides by trigger.
 */
export function createSubscriptionGuard(dependencies, { operationId }) {
  const feature = findPaidFeature(operationId);
  if (!feature || feature === 'adaptation') return null;
  return async (_request, response, next) => {
    await assertEntitled(dependencies, response.locals.auth.userId);
    next();
  };
}

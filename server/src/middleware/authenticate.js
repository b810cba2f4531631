import { ApiError } from '../errors.js';
import { authenticateToken } from '../services/authSessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {import('express').RequestHandler} Sets `response.locals.auth` to `{ userId, token }`.
 */
export function createAuthenticator(dependencies) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    if (!token) throw new ApiError('unauthorized');
    response.locals.auth = { userId: await authenticateToken(dependencies, token), token };
    next();
  };
}

import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';
import { addHit, deleteHits, removeHit } from '../repositories/rateLimits.js';
import { addMilliseconds, countSecondsBetween, HOUR_MS } from '../time.js';

/** @import { Dependencies } from '../types.js' */

// Counters live in PostgreSQL so that all processes share them.
function createStore({ pool, clock }, prefix) {
  return {
    prefix,
    async increment(key) {
      const now = clock.now();
      const hit = { key: prefix + key, now, expiresAt: addMilliseconds(now, HOUR_MS) };
      const { hitCount, expiresAt } = await addHit(pool, hit);
      return { totalHits: hitCount, resetTime: expiresAt };
    },
    decrement: (key) => removeHit(pool, prefix + key),
    resetKey: (key) => deleteHits(pool, prefix + key),
  };
}

/**
 * Limits the requests that one IP address, or one IPv6 subnet, makes to a route.
 *
 * @param {Dependencies} dependencies
 * @param {{ operationId: string, hourlyLimitPerClient: number }} route
 * @returns {import('express').RequestHandler}
 */
export function createClientRateLimit(dependencies, { operationId, hourlyLimitPerClient }) {
  const { clock, config } = dependencies;
  return rateLimit({
    windowMs: HOUR_MS,
    limit: hourlyLimitPerClient * config.clientLimitFactor,
    store: createStore(dependencies, `client:${operationId}:`),
    // The library would compute its headers from the system clock.
    legacyHeaders: false,
    handler: (request, _response, next) => {
      const retryAfterS = countSecondsBetween(clock.now(), request.rateLimit.resetTime);
      next(new ApiError('rateLimited', { retryAfterS }));
    },
  });
}

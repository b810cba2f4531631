import express from 'express';
import { createAuthenticator } from './middleware/authenticate.js';
import { createClientRateLimit } from './middleware/clientRateLimit.js';
import { parseInput } from './middleware/parseInput.js';

const MAX_BODY_SIZE = '16kb';

function toExpressPath(openapiPath) {
  return openapiPath.replaceAll(/\{(\w+)\}/g, ':$1');
}

/**
 * @param {import('./types.js').Dependencies} dependencies
 * @param {import('./routes/index.js').Route[]} routes
 * @returns {express.Router}
 */
export function createRouter(dependencies, routes) {
  const router = express.Router();
  const authenticate = createAuthenticator(dependencies);
  const parseJson = express.json({ limit: MAX_BODY_SIZE });

  for (const route of routes) {
    const middleware = [
      route.hourlyLimitPerClient && createClientRateLimit(dependencies, route),
      !route.isPublic && authenticate,
      route.body && parseJson,
    ].filter(Boolean);

    router[route.method](toExpressPath(route.path), ...middleware, async (request, response) => {
      const input = { ...parseInput(route, request), ...response.locals.auth };
      const result = await route.handle(dependencies, input);
      response.status(route.status).set('Cache-Control', 'no-store').json(result);
    });
  }
  return router;
}

import express from 'express';
import { createAuthenticator } from './middleware/authenticate.js';
import { createClientRateLimit } from './middleware/clientRateLimit.js';
import { parseInput } from './middleware/parseInput.js';
import { createUploadParser } from './middleware/parseUpload.js';
import { createSubscriptionGuard } from './middleware/requireSubscription.js';
import { sendDownload } from './sendDownload.js';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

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

  for (const route of routes) {
    const middleware = [
      route.hourlyLimitPerClient && createClientRateLimit(dependencies, route),
      !route.isPublic && authenticate,
      createSubscriptionGuard(dependencies, route),
      route.body && express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
      route.maxUploadBytes && createUploadParser(dependencies, route),
    ].filter(Boolean);

    router[route.method](toExpressPath(route.path), ...middleware, async (request, response) => {
      const { auth, upload } = response.locals;
      const input = { ...parseInput(route, request), ...auth, upload };
      const result = await route.handle(dependencies, input);
      response.status(route.status).set('Cache-Control', 'no-store');
      if (route.downloadType) await sendDownload(response, result);
      else response.json(result);
    });
  }
  return router;
}

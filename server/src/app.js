import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './errors.js';
import { handleError } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { PAGE_ROUTER_FACTORIES } from './pages/index.js';
import { createRouter } from './router.js';
import { ROUTES } from './routes/index.js';

/**
 * @param {import('./types.js').Dependencies} dependencies
 * @returns {express.Express}
 */
export function createApp(dependencies) {
  if (Object.keys(dependencies.providers).length > 0 && !dependencies.config.credentialsKey) {
    throw new Error('CREDENTIALS_KEY is required when a provider is configured.');
  }
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  // A plan repeats itself, so the fastest level already shrinks it about ninefold.
  app.use(compression({ level: constants.Z_BEST_SPEED }));
  app.use(createRouter(dependencies, ROUTES));
  app.use(PAGE_ROUTER_FACTORIES.map((createPageRouter) => createPageRouter(dependencies)));
  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(handleError);
  return app;
}

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { startJobQueue } from '../src/jobs/jobQueue.js';
import { startWorkers } from '../src/jobs/workers.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { handleError } from '../src/middleware/errorHandler.js';
import { createRequestLogger } from '../src/middleware/requestLogger.js';
import { startRealtime } from '../src/realtime/startRealtime.js';
import { createRouter } from '../src/router.js';
import { createFileReader } from '../src/workers/fileReader.js';
import { createMissingDemoRiders } from './demoRiders.js';
import { DEV_ROUTES } from './devRoutes.js';
import { createFakePush } from './fakePush.js';
import { createFakeStore } from './fakeStore.js';
import { startInbox } from './inbox.js';
import { createMovableClock } from './movableClock.js';
import { createConsentRouter, RETURN_PATH } from './providers/consentPages.js';
import { createFakeProviders } from './providers/fakeProvider.js';

const HOST = '127.0.0.1';
const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
// Every preview and browser test is the same client, 127.0.0.1.
const CLIENT_LIMIT_FACTOR = 100;
// Constant, so that connections outlive a restart. It protects only the fake providers' tokens.
const CREDENTIALS_KEY = Buffer.alloc(32);

function createConfig(url) {
  return {
    signInSecret: randomBytes(32).toString('hex'),
    credentialsKey: CREDENTIALS_KEY,
    publicUrl: url,
    appleAppId: null,
    androidFingerprints: [],
    contactEmail: 'support@example.com',
    authorizationReturnUrl: `${url}/dev${RETURN_PATH}`,
    dataRegion: 'EU',
    trustedProxyCount: 0,
    clientLimitFactor: CLIENT_LIMIT_FACTOR,
  };
}

/**
 * Migrates the database and serves the real API with an SMTP inbox, a movable clock, fake
 * providers and `/dev`. Queued jobs run; scheduled ones do not.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {number} options.port 0 picks a free port.
 * @param {Date | string | number} [options.startInstant] By default the clock keeps its last offset.
 * @param {string} [options.demoTimeZone] If given, missing demo riders are created in this zone.
 * @returns {Promise<{ url: string, dependencies: object, close: () => Promise<void> }>}
 */
export async function startDevServer({ databaseUrl, port, startInstant, demoTimeZone }) {
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  const [jobQueue] = await Promise.all([
    startJobQueue({ databaseUrl, logger, hasSchedules: false }),
    migrateDatabase(pool, logger),
  ]);
  const clock = await createMovableClock(pool, startInstant);
  const inbox = await startInbox(clock);
  const mailer = createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'sign-in@example.com' });
  const fileReader = createFileReader();
  const services = { pool, mailer, clock, logger, jobQueue, fileReader };
  if (demoTimeZone) await createMissingDemoRiders(services, demoTimeZone);

  // The consent pages need the server's address, which is known only once it listens.
  const app = express();
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;
  const providers = createFakeProviders({ clock, baseUrl: url });
  const vendors = { providers, billingVerifier: createFakeStore(clock), push: createFakePush() };
  const dependencies = { ...services, ...vendors, config: createConfig(url) };
  const devRouter = createRouter({ ...dependencies, inbox }, DEV_ROUTES);
  app
    .use(cors({ origin: LOCALHOST_ORIGIN }))
    .use(
      '/dev',
      createRequestLogger(logger),
      createConsentRouter(providers),
      devRouter,
      handleError,
    )
    .use(createApp(dependencies));
  await startWorkers(dependencies);
  const realtime = await startRealtime(dependencies, server);

  async function closeServer() {
    server.close();
    // Browsers keep connections open that never carry a request.
    server.closeAllConnections();
    await Promise.all([realtime.close(), inbox.close(), jobQueue.stop()]);
    await pool.end();
    await fileReader.close();
  }
  return { url, dependencies, close: closeServer };
}

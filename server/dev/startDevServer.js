import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { handleError } from '../src/middleware/errorHandler.js';
import { createRequestLogger } from '../src/middleware/requestLogger.js';
import { createRouter } from '../src/router.js';
import { createMissingDemoRiders } from './demoRiders.js';
import { DEV_ROUTES } from './devRoutes.js';
import { startInbox } from './inbox.js';
import { createMovableClock } from './movableClock.js';

const HOST = '127.0.0.1';
const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
// Every preview and browser test is the same client, 127.0.0.1.
const CLIENT_LIMIT_FACTOR = 100;

/**
 * Migrates the database and serves the real API with an SMTP inbox, a movable clock and `/dev`.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {number} options.port 0 picks a free port.
 * @param {Date | string | number} [options.startInstant] By default the clock keeps its last offset.
 * @param {string} [options.demoTimeZone] If given, missing demo riders are created in this zone.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export async function startDevServer({ databaseUrl, port, startInstant, demoTimeZone }) {
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const clock = await createMovableClock(pool, startInstant);
  const inbox = await startInbox(clock);
  const mailer = createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'sign-in@example.com' });
  const config = {
    signInSecret: randomBytes(32).toString('hex'),
    trustedProxyCount: 0,
    clientLimitFactor: CLIENT_LIMIT_FACTOR,
  };
  const dependencies = { pool, mailer, clock, logger, config };
  if (demoTimeZone) await createMissingDemoRiders(dependencies, demoTimeZone);

  const devRouter = createRouter({ ...dependencies, inbox }, DEV_ROUTES);
  const server = express()
    .use(cors({ origin: LOCALHOST_ORIGIN }))
    .use('/dev', createRequestLogger(logger), devRouter, handleError)
    .use(createApp(dependencies))
    .listen(port, HOST);
  await once(server, 'listening');

  async function close() {
    server.close();
    // Browsers keep connections open that never carry a request.
    server.closeAllConnections();
    await inbox.close();
    await pool.end();
  }
  return { url: `http://${HOST}:${server.address().port}`, close };
}

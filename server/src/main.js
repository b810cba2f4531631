import { once } from 'node:events';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { runExclusively } from './database/transaction.js';
import { startScheduler } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { SECOND_MS } from './time.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function startServer(config) {
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  const clock = { now: () => new Date() };
  const dependencies = { pool, mailer: createSmtpMailer(config), clock, logger, config };

  await migrateDatabase(pool, logger);
  // pg-boss deadlocks when two processes create its queues at the same time.
  const scheduler = await runExclusively(pool, 'scheduler-start', () =>
    startScheduler(dependencies, config.databaseUrl),
  );
  const server = createApp(dependencies).listen(config.port);
  await once(server, 'listening');

  async function stopServer() {
    logger.info('Server stopping');
    // Exiting during a request is safe: its transaction rolls back, and the app retries it.
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), 'close'), scheduler.stop()]);
    await pool.end();
  }
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
  logger.info({ port: server.address().port }, 'Server listening');
}

try {
  await startServer(parseConfig(process.env));
} catch (error) {
  // A connection refused on several addresses has a code and an empty message.
  console.error(`Peakward server did not start. ${error.message || error.code}`);
  process.exit(1);
}

import { once } from 'node:events';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { runExclusively } from './database/transaction.js';
import { startJobQueue } from './jobs/jobQueue.js';
import { startScheduler } from './jobs/scheduler.js';
import { startWorkers } from './jobs/workers.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startRealtime } from './realtime/startRealtime.js';
import { SECOND_MS } from './time.js';
import { createFileReader } from './workers/fileReader.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
// A job that has not finished by then goes back to its queue.
const JOB_STOP_TIMEOUT_MS = 15 * SECOND_MS;

async function startServer(config) {
  const logger = createLogger(config.logLevel);
  // pg-boss does not await the query that records a job's outcome. If that fails, the job expires
  // and is retried, and the process can go on serving.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Unhandled rejection'));
  const pool = createPool(config.databaseUrl, logger);
  const clock = { now: () => new Date() };
  const mailer = createSmtpMailer(config);
  const fileReader = createFileReader();

  await migrateDatabase(pool, logger);
  // pg-boss deadlocks when two processes create its queues at the same time.
  const jobQueue = await runExclusively(pool, 'job-queue-start', () =>
    startJobQueue({ databaseUrl: config.databaseUrl, logger, hasSchedules: true }),
  );
  // A deployment supplies these: see docs/providers.md and docs/account.md.
  const vendors = { providers: {}, billingVerifier: null, push: null };
  const dependencies = { pool, mailer, clock, logger, jobQueue, fileReader, config, ...vendors };
  await runExclusively(pool, 'job-queue-start', () => startScheduler(dependencies));
  await startWorkers(dependencies);
  const server = createApp(dependencies).listen(config.port);
  await once(server, 'listening');
  const realtime = await startRealtime(dependencies, server);

  async function stopServer() {
    logger.info('Server stopping');
    // Exiting during a request is safe: its transaction rolls back, and the app retries it.
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    // Otherwise a proxy that keeps its connection busy would hold the server open until the timeout.
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    await Promise.all([realtime.close(), jobQueue.stop({ timeout: JOB_STOP_TIMEOUT_MS })]);
    // In this order, an import that is still running fails as a whole, not as one unreadable file.
    await pool.end();
    await fileReader.close();
    logger.info('Server stopped');
    // pg-boss leaves a worker polling if it is stopped while that worker is still starting.
    process.exit(0);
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

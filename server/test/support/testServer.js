import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { middleware as createOpenapiValidator } from 'express-openapi-validator';
import supertest from 'supertest';
import { beforeEach, inject, test } from 'vitest';
import { createFakePush } from '../../dev/fakePush.js';
import { createFakeStore } from '../../dev/fakeStore.js';
import { startInbox } from '../../dev/inbox.js';
import { createFakeProviders } from '../../dev/providers/fakeProvider.js';
import { createScratchDatabase } from '../../dev/scratchDatabase.js';
import { createApp } from '../../src/app.js';
import { createPool } from '../../src/database/pool.js';
import { startJobQueue } from '../../src/jobs/jobQueue.js';
import { QUEUED_JOBS } from '../../src/jobs/workers.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { addMilliseconds } from '../../src/time.js';
import { createFileReader } from '../../src/workers/fileReader.js';
import { PLAN_START_DATE } from './fixtures.js';

const OPENAPI_FILE = fileURLToPath(new URL('../../openapi.json', import.meta.url));

/** Deleting their rows cascades to every other table. */
const ROOT_TABLES = [
  'users',
  'deleted_sessions',
  'group_rides',
  'passkey_challenges',
  'rate_limits',
  'sign_in_codes',
  'pgboss.job',
];

/**
 * @typedef {object} TestServer
 * @property {import('supertest').Agent} http
 * @property {string} url
 * @property {import('../../src/types.js').Dependencies} dependencies
 * @property {import('pg').Pool} pool
 * @property {ReturnType<typeof createTestClock>} clock
 * @property {Awaited<ReturnType<typeof startInbox>>} inbox
 * @property {string[]} logLines
 * @property {ReturnType<typeof createFakeProviders>} providers New for each test.
 * @property {() => Promise<void>} runJobs Runs the jobs that are due. None runs otherwise.
 * @property {() => Promise<void>} runRetries Runs the jobs that are waiting for a retry, once each.
 * @property {() => Promise<void>} reset Runs before each test. A `beforeAll` calls it itself.
 */

function createTestClock() {
  let instant;
  return {
    now: () => instant,
    setInstant: (isoText) => (instant = new Date(isoText)),
    setDate: (date) => (instant = new Date(`${date}T12:00:00Z`)),
    advance: (durationMs) => (instant = addMilliseconds(instant, durationMs)),
  };
}

// A response that openapi.json does not allow becomes a 500, which fails the test.
function createValidatedApp(dependencies) {
  const validator = createOpenapiValidator({
    apiSpec: OPENAPI_FILE,
    validateRequests: false,
    validateSecurity: false,
    validateResponses: true,
    ignoreUndocumented: true,
  });
  return express().use(validator, createApp(dependencies));
}

async function runWaitingJobs(dependencies, { ignoreStartAfter }) {
  const { jobQueue } = dependencies;
  for (const { queue, run } of QUEUED_JOBS) {
    for (const { id, data } of await jobQueue.fetch(queue, { batchSize: 100, ignoreStartAfter })) {
      await run(dependencies, data).then(
        () => jobQueue.complete(queue, id),
        (error) => jobQueue.fail(queue, id, error),
      );
    }
  }
}

function createConfig() {
  return {
    signInSecret: 'test-secret',
    credentialsKey: randomBytes(32),
    publicUrl: 'https://peakward.example',
    appleAppId: 'ABCDE12345.app.peakward',
    androidFingerprints: [Array(32).fill('AB').join(':')],
    contactEmail: 'support@example.com',
    authorizationReturnUrl: 'peakward://connections',
    dataRegion: 'EU',
    trustedProxyCount: 1,
    clientLimitFactor: 1,
  };
}

async function startTestServer() {
  const { databaseUrl, drop } = await createScratchDatabase(inject('templateDatabaseUrl'));
  const clock = createTestClock();
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const pool = createPool(databaseUrl, logger);
  const inbox = await startInbox(clock);
  const providers = {};
  const dependencies = {
    pool,
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'sign-in@example.com' }),
    clock,
    logger,
    jobQueue: await startJobQueue({ databaseUrl, logger, hasSchedules: false }),
    fileReader: createFileReader(),
    providers,
    config: createConfig(),
  };
  const httpServer = createValidatedApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    http: supertest(url),
    url,
    dependencies,
    pool,
    clock,
    inbox,
    logLines,
    providers,
    runJobs: () => runWaitingJobs(dependencies, { ignoreStartAfter: false }),
    runRetries: () => runWaitingJobs(dependencies, { ignoreStartAfter: true }),
    async close() {
      httpServer.close();
      await Promise.all([inbox.close(), dependencies.jobQueue.stop()]);
      await dependencies.fileReader.close();
      await pool.end();
      await drop();
    },
  };
}

async function resetTestServer({ pool, providers, dependencies, clock, url, inbox, logLines }) {
  await pool.query(ROOT_TABLES.map((table) => `DELETE FROM ${table}`).join(';'));
  Object.assign(providers, createFakeProviders({ clock, baseUrl: url }));
  Object.assign(dependencies.config, createConfig());
  dependencies.billingVerifier = createFakeStore(clock);
  dependencies.push = createFakePush();
  clock.setDate(PLAN_START_DATE);
  inbox.messages.length = 0;
  logLines.length = 0;
}

// The files of a worker share one server. Copying a database, starting threads and compiling the
// validator take longer than most files' tests.
const serverTest = test.extend({
  workerServer: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

/**
 * Serves the app on a scratch database and a real SMTP inbox. Each test starts with empty tables,
 * at noon UTC on `PLAN_START_DATE`.
 *
 * @returns {TestServer} Filled in before the first test.
 */
export function setUpTestServer() {
  const server = { reset: () => resetTestServer(server) };
  serverTest.beforeAll(({ workerServer }) => void Object.assign(server, workerServer));
  beforeEach(server.reset);
  return server;
}

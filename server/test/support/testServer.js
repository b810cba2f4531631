import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { middleware as createOpenapiValidator } from 'express-openapi-validator';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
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

/**
 * Serves the app for one test file, on a scratch database and a real SMTP inbox. Each test starts
 * with empty tables, at noon UTC on `PLAN_START_DATE`.
 *
 * @returns {TestServer} Filled in before the first test.
 */
export function setUpTestServer() {
  const server = {
    clock: createTestClock(),
    logLines: [],
    providers: {},
    runJobs: () => runWaitingJobs(server.dependencies, { ignoreStartAfter: false }),
    runRetries: () => runWaitingJobs(server.dependencies, { ignoreStartAfter: true }),
  };
  let database;
  let httpServer;

  beforeAll(async () => {
    database = await createScratchDatabase(inject('templateDatabaseUrl'));
    const logger = createLogger('info', { write: (line) => server.logLines.push(line) });
    server.pool = createPool(database.databaseUrl, logger);
    server.inbox = await startInbox(server.clock);
    server.dependencies = {
      pool: server.pool,
      mailer: createSmtpMailer({ smtpUrl: server.inbox.smtpUrl, mailFrom: 'sign-in@example.com' }),
      clock: server.clock,
      logger,
      jobQueue: await startJobQueue({
        databaseUrl: database.databaseUrl,
        logger,
        hasSchedules: false,
      }),
      fileReader: createFileReader(),
      providers: server.providers,
      config: {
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
      },
    };
    httpServer = createValidatedApp(server.dependencies).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
    server.http = supertest(server.url);
  });

  beforeEach(async () => {
    await server.pool.query(
      'DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM rate_limits; DELETE FROM passkey_challenges',
    );
    for (const { queue } of QUEUED_JOBS) await server.dependencies.jobQueue.purgeQueue(queue);
    Object.assign(
      server.providers,
      createFakeProviders({ clock: server.clock, baseUrl: server.url }),
    );
    server.dependencies.billingVerifier = createFakeStore(server.clock);
    server.dependencies.push = createFakePush();
    server.clock.setDate(PLAN_START_DATE);
    server.inbox.messages.length = 0;
    server.logLines.length = 0;
  });

  afterAll(async () => {
    httpServer.close();
    await server.inbox.close();
    await server.dependencies.jobQueue.stop();
    await server.dependencies.fileReader.close();
    await server.pool.end();
    await database.drop();
  });

  return server;
}

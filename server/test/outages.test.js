import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, inject, test, vi } from 'vitest';
import { startInbox } from '../dev/inbox.js';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { startServerProcess } from '../dev/serverProcess.js';
import { openAuthSession } from '../src/services/authSessions.js';
import { addMilliseconds, DAY_MS, getLocalDate } from '../src/time.js';
import { startBreakableProxy } from './support/breakableProxy.js';
import { createRide } from './support/fixtures.js';
import { createFitFile } from './support/uploads.js';

const RIDER_COUNT = 6;
const RIDES_PER_RIDER = 15;
const RIDE_COUNT = RIDER_COUNT * RIDES_PER_RIDER;
const RETRY_DELAY_MS = 100;
const OUTAGE_MS = 1000;

vi.setConfig({ testTimeout: 90_000 });

let database;
let pool;
let inbox;
let databaseProxy;
let smtpProxy;
let server;

const startServer = () =>
  startServerProcess({ databaseUrl: databaseProxy.url, smtpUrl: smtpProxy.url });

// Each test ends with a server that has recovered, and the next test goes on with it.
beforeAll(async () => {
  database = await createScratchDatabase(inject('templateDatabaseUrl'));
  pool = new pg.Pool({ connectionString: database.databaseUrl });
  inbox = await startInbox({ now: () => new Date() });
  databaseProxy = await startBreakableProxy(database.databaseUrl, 5432);
  smtpProxy = await startBreakableProxy(inbox.smtpUrl, 25);
  server = await startServer();
});

beforeEach(async () => {
  databaseProxy.setBroken(false);
  smtpProxy.setBroken(false);
  await pool.query('DELETE FROM users');
});

afterAll(async () => {
  await server.stop();
  databaseProxy.close();
  smtpProxy.close();
  await Promise.all([pool.end(), inbox.close()]);
  await database.drop();
});

// Repeats a command until it is acknowledged, as the app's outbox does.
async function sendUntilAcknowledged(token, body) {
  while (true) {
    const request = supertest(server.url).post('/v1/activities').auth(token, { type: 'bearer' });
    const { status } = await request.send(body).catch(() => ({ status: 503 }));
    if (status === 200) return;
    if (status < 500) throw new Error(`saveActivity was refused with status ${status}.`);
    await sleep(RETRY_DELAY_MS);
  }
}

async function issueToken(riderIndex) {
  const identity = { email: `rider${riderIndex}@example.com`, timeZone: 'UTC', units: 'metric' };
  return (await openAuthSession(pool, identity, new Date())).token;
}

async function saveRides(riderIndex, acknowledgedIds) {
  const now = new Date();
  const token = await issueToken(riderIndex);
  for (let dayCount = 1; dayCount <= RIDES_PER_RIDER; dayCount += 1) {
    const activity = createRide({ start: addMilliseconds(now, -dayCount * DAY_MS).toISOString() });
    const command = { commandId: randomUUID(), raisedOn: getLocalDate(now, 'UTC'), activity };
    await sendUntilAcknowledged(token, command);
    acknowledgedIds.push(activity.id);
  }
}

async function saveRidesDuring(causeOutage) {
  const acknowledgedIds = [];
  const saving = Promise.all(
    Array.from({ length: RIDER_COUNT }, (_item, index) => saveRides(index, acknowledgedIds)),
  );
  await vi.waitUntil(() => acknowledgedIds.length > RIDER_COUNT, { timeout: 30_000, interval: 5 });
  expect(acknowledgedIds.length).toBeLessThan(RIDE_COUNT);
  await Promise.all([saving, causeOutage()]);
  const { rows } = await pool.query('SELECT id FROM activities');
  return { acknowledgedIds: acknowledgedIds.sort(), storedIds: rows.map(({ id }) => id).sort() };
}

test('each acknowledged ride is stored once when the server is killed', async () => {
  const { acknowledgedIds, storedIds } = await saveRidesDuring(async () => {
    server.child.kill('SIGKILL');
    server = await startServer();
  });

  expect(storedIds).toEqual(acknowledgedIds);
});

test('each acknowledged ride is stored once when the database goes away and returns', async () => {
  const { acknowledgedIds, storedIds } = await saveRidesDuring(async () => {
    databaseProxy.setBroken(true);
    await sleep(OUTAGE_MS);
    databaseProxy.setBroken(false);
  });

  expect(storedIds).toEqual(acknowledgedIds);
});

async function waitForImportJobState(expectedState) {
  const query = `SELECT FROM pgboss.job WHERE name = 'import-upload' AND state = $1`;
  const hasState = async () => (await pool.query(query, [expectedState])).rowCount === 1;
  await vi.waitUntil(hasState, { timeout: 20_000 });
}

test('a job that is running when the database goes away is queued for a retry', async () => {
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE import_results IN EXCLUSIVE MODE');
  await supertest(server.url)
    .post('/v1/imports?importId=import-id&fileName=ride.fit')
    .auth(await issueToken(0), { type: 'bearer' })
    .type('application/octet-stream')
    .send(createFitFile())
    .expect(202);
  await waitForImportJobState('active');

  databaseProxy.setBroken(true);
  lockHolder.release(true);
  await vi.waitUntil(() => server.logEntries.some(({ msg }) => msg === 'Job failed'), {
    timeout: 20_000,
  });
  await sleep(OUTAGE_MS);
  databaseProxy.setBroken(false);

  await waitForImportJobState('retry');
  await supertest(server.url).get('/health').expect(200);
});

test('the health check follows the database', async () => {
  databaseProxy.setBroken(true);
  await supertest(server.url).get('/health').expect(500);

  databaseProxy.setBroken(false);

  await supertest(server.url).get('/health').expect(200);
});

test('a code can be requested again as soon as SMTP returns', async () => {
  const requestCode = () =>
    supertest(server.url).post('/v1/auth/codes').send({ email: 'rider@example.com' });
  smtpProxy.setBroken(true);
  await requestCode().expect(503);

  smtpProxy.setBroken(false);

  await requestCode().expect(202);
});

import { addDays } from '@peakward/training';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { startDevServer } from '../dev/startDevServer.js';
import { DAY_MS } from '../src/time.js';
import { findSession } from './support/fixtures.js';
import { createFitFile } from './support/uploads.js';

const MONDAY = '2027-03-01';
const WEEK_DATES = Array.from({ length: 7 }, (_, dayIndex) => addDays(MONDAY, dayIndex));

let database;

beforeAll(async () => {
  database = await createScratchDatabase();
});

afterAll(() => database.drop());

async function startServer(startInstant) {
  const { url, close } = await startDevServer({
    databaseUrl: database.databaseUrl,
    port: 0,
    startInstant,
  });
  onTestFinished(close);
  return supertest(url);
}

async function signInDemoRider(http, key, timeZone = 'UTC') {
  const { body } = await http.post(`/dev/riders/${key}`).send({ timeZone }).expect(200);
  const sendRequest = (method, path) => http[method](path).auth(body.token, { type: 'bearer' });
  const getBody = async (path) => (await sendRequest('get', path).expect(200)).body;
  return { user: body.user, request: sendRequest, getBody, getState: () => getBody('/v1/rider') };
}

function listPastStatuses(plan, today) {
  const sessions = plan.sessions.filter(({ date }) => date < today);
  return [...new Set(sessions.map(({ status }) => status))];
}

test('the inbox shows the code of a sign-in mail', async () => {
  const http = await startServer();
  await http.post('/v1/auth/codes').send({ email: 'rider@example.com' }).expect(202);

  const { body } = await http.get('/dev/inbox');

  expect(body.messages).toMatchObject([
    { to: 'rider@example.com', code: expect.stringMatching(/^\d{6}$/) },
  ]);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', undefined],
])('CORS for origin %s allows %s', async (origin, expected) => {
  const http = await startServer();

  const { headers } = await http.get('/health').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expected);
});

test('a worker imports an uploaded file', async () => {
  const { request, getBody } = await signInDemoRider(
    await startServer(`${MONDAY}T12:00:00Z`),
    'new',
  );

  await request('post', '/v1/imports?importId=import-id&fileName=ride.fit')
    .type('application/octet-stream')
    .send(createFitFile())
    .expect(202);

  await vi.waitFor(
    async () => expect((await getBody('/v1/imports/import-id')).status).toBe('finished'),
    { timeout: 20_000 },
  );
});

describe('the consent page', () => {
  async function sendDecision(decision) {
    const rider = await signInDemoRider(await startServer(MONDAY), 'new');
    const { body } = await rider.request('post', '/v1/connections/bikeComputerB/authorizations');
    const response = await fetch(body.url, {
      method: 'POST',
      body: new URLSearchParams({ decision }),
    });
    expect(response.url.split('?')[0]).toBe(body.returnUrl);
    return { ...rider, outcome: Object.fromEntries(new URL(response.url).searchParams) };
  }

  test('gives a code that links the provider on Allow', async () => {
    const { request, outcome } = await sendDecision('allow');

    const { body } = await request('post', '/v1/connections/bikeComputerB')
      .send(outcome)
      .expect(200);

    expect(body.connections[1].status).toBe('linked');
  });

  test('gives an error on Deny', async () => {
    const { outcome } = await sendDecision('deny');

    expect(outcome).toEqual({ error: 'access_denied', state: expect.any(String) });
  });
});

test("a fake provider's mode can be set", async () => {
  const http = await startServer();

  await http.post('/dev/providers/bikeComputerA').send({ mode: 'failing' }).expect(200);

  const { body } = await http.get('/dev/providers').expect(200);
  expect(body.providers[0]).toMatchObject({
    provider: 'bikeComputerA',
    mode: 'failing',
    sessions: [],
  });
});

describe('the clock', () => {
  test('keeps its offset for the next server on the same database', async () => {
    const http = await startServer(MONDAY);
    const { offsetMs } = (await http.get('/dev/clock')).body;
    await http.post('/dev/clock/advance').send({ dayCount: 3 }).expect(200);

    const restartedServer = await startServer();

    await restartedServer.get('/dev/clock').expect(200, { offsetMs: offsetMs + 3 * DAY_MS });
  });

  test.each([
    ['done', true],
    ['missed', false],
  ])('leaves sessions %s when riding as planned is %s', async (expectedStatus, isRiding) => {
    const http = await startServer(`${MONDAY}T08:00:00Z`);
    const { user, getState } = await signInDemoRider(http, 'free');

    await http
      .post('/dev/clock/advance')
      .send({ dayCount: 7, rideAsPlannedUserId: isRiding ? user.id : null })
      .expect(200);

    expect(listPastStatuses((await getState()).plan, addDays(MONDAY, 7))).toEqual([expectedStatus]);
  });
});

describe('the demo riders', () => {
  test('new has no plan, even after an earlier use', async () => {
    const http = await startServer();
    const earlier = await signInDemoRider(http, 'new');

    const { user, getState } = await signInDemoRider(http, 'new');

    expect(user.id).not.toBe(earlier.user.id);
    expect((await getState()).plan).toBeNull();
  });

  test('a further session keeps the rider', async () => {
    const http = await startServer();
    const { user } = await signInDemoRider(http, 'new');

    const { body } = await http.post('/dev/riders/new/sessions').send({ timeZone: 'UTC' });

    expect(body.user.id).toBe(user.id);
  });

  test('free has a 12-week plan made today', async () => {
    const { user, getState } = await signInDemoRider(await startServer(MONDAY), 'free');

    const { plan } = await getState();

    expect(user.subscription).toBe('none');
    expect(plan.startDate).toBe(MONDAY);
    expect(plan.weeks).toHaveLength(12);
  });

  test.each(WEEK_DATES)(
    'subscriber has a hard session in an unchanged plan on %s',
    async (today) => {
      const { getState } = await signInDemoRider(await startServer(today), 'subscriber');

      const { plan } = await getState();

      expect(findSession(plan, today).kind).toMatch(/^(threshold|vo2)$/);
      expect(plan.version).toBe(1);
    },
  );

  test.each(WEEK_DATES)('runner has a hard run in an unchanged plan on %s', async (today) => {
    const { plan } = await (await signInDemoRider(await startServer(today), 'runner')).getState();

    expect(findSession(plan, today).kind).toMatch(/^(threshold|vo2)$/);
    expect([plan.settings.sport, plan.version]).toEqual(['run', 1]);
  });

  test('subscriber has a rising FTP and a higher estimate', async () => {
    const { getBody } = await signInDemoRider(await startServer(MONDAY), 'subscriber');

    const { entries, estimate } = await getBody('/v1/ftp');

    expect(entries.map(({ ftpW }) => ftpW)).toEqual([228, 236, 243, 250]);
    expect(estimate.ftpW).toBeGreaterThan(250);
  });

  test('subscriber starts the plan at the fitness of the rides before it', async () => {
    const { getBody, getState } = await signInDemoRider(await startServer(MONDAY), 'subscriber');

    const { pastDays } = await getBody('/v1/progress');

    const { startFitness } = (await getState()).plan.settings;
    expect(Math.abs(pastDays.at(-1).fitness - startFitness)).toBeLessThan(2);
  });

  test('subscriber has the same rides each time', async () => {
    const http = await startServer(MONDAY);
    const first = await (await signInDemoRider(http, 'subscriber')).getBody('/v1/activities');

    const second = await (await signInDemoRider(http, 'subscriber')).getBody('/v1/activities');

    expect(second).toEqual(first);
  });

  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'subscriber in %s has ridden as planned',
    async (timeZone) => {
      const http = await startServer('2027-03-03T09:00:00Z');

      const { user, getState } = await signInDemoRider(http, 'subscriber', timeZone);

      const { plan } = await getState();
      expect(user.subscription).toBe('active');
      expect(plan.version).toBe(1);
      expect(listPastStatuses(plan, '2027-03-03')).toEqual(['done']);
    },
  );
});

import { addDays } from '@peakward/training';
import supertest from 'supertest';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { startDevServer } from '../dev/startDevServer.js';
import { DAY_MS } from '../src/time.js';
import { findSession } from './support/fixtures.js';
import { createFitFile } from './support/uploads.js';

const MONDAY = '2027-03-01';
const WEEK_DATES = Array.from({ length: 7 }, (_, dayIndex) => addDays(MONDAY, dayIndex));
const TIME_ZONE_BY_DATE = { '2027-03-03': 'Pacific/Auckland', '2027-03-04': 'America/Los_Angeles' };

let database;
let server;
let http;

beforeAll(async () => {
  database = await createScratchDatabase(inject('templateDatabaseUrl'));
  server = await startDevServer({ databaseUrl: database.databaseUrl, port: 0 });
  http = supertest(server.url);
});

beforeEach(() => setClock(`${MONDAY}T08:00:00Z`));

afterAll(async () => {
  await server.close();
  await database.drop();
});

function setClock(instant) {
  const { clock } = server.dependencies;
  return clock.advance(new Date(instant) - clock.now());
}

async function signInDemoRider(key, timeZone = 'UTC') {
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
  const { headers } = await http.get('/health').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expected);
});

test('a worker imports an uploaded file', async () => {
  await setClock(`${MONDAY}T12:00:00Z`);
  const { request, getBody } = await signInDemoRider('new');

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
    const rider = await signInDemoRider('new');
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
  onTestFinished(() => http.post('/dev/providers/bikeComputerA').send({ mode: 'working' }));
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
    const { offsetMs } = (await http.get('/dev/clock')).body;
    await http.post('/dev/clock/advance').send({ dayCount: 3 }).expect(200);

    const nextServer = await startDevServer({ databaseUrl: database.databaseUrl, port: 0 });
    onTestFinished(nextServer.close);

    await supertest(nextServer.url)
      .get('/dev/clock')
      .expect(200, { offsetMs: offsetMs + 3 * DAY_MS });
  });

  test.each([
    ['done', true],
    ['missed', false],
  ])('leaves sessions %s when riding as planned is %s', async (expectedStatus, isRiding) => {
    const { user, getState } = await signInDemoRider('free');

    await http
      .post('/dev/clock/advance')
      .send({ dayCount: 7, rideAsPlannedUserId: isRiding ? user.id : null })
      .expect(200);

    expect(listPastStatuses((await getState()).plan, addDays(MONDAY, 7))).toEqual([expectedStatus]);
  });
});

describe('the demo riders', () => {
  test('new has no plan, even after an earlier use', async () => {
    const earlier = await signInDemoRider('new');

    const { user, getState } = await signInDemoRider('new');

    expect(user.id).not.toBe(earlier.user.id);
    expect((await getState()).plan).toBeNull();
  });

  test('a further session keeps the rider', async () => {
    const { user } = await signInDemoRider('new');

    const { body } = await http.post('/dev/riders/new/sessions').send({ timeZone: 'UTC' });

    expect(body.user.id).toBe(user.id);
  });

  test('free has a 12-week plan made today', async () => {
    const { user, getState } = await signInDemoRider('free');

    const { plan } = await getState();

    expect(user.subscription).toBe('none');
    expect(plan.startDate).toBe(MONDAY);
    expect(plan.weeks).toHaveLength(12);
  });

  test.each(WEEK_DATES)('runner has a hard run in an unchanged plan on %s', async (today) => {
    await setClock(today);

    const { plan } = await (await signInDemoRider('runner')).getState();

    expect(findSession(plan, today).kind).toMatch(/^(threshold|vo2)$/);
    expect([plan.settings.sport, plan.version]).toEqual(['run', 1]);
  });
});

// Creating the subscriber simulates five months of rides, so the tests of one date share it.
describe.each(WEEK_DATES)('the demo subscriber on %s', (today) => {
  const timeZone = TIME_ZONE_BY_DATE[today] ?? 'UTC';
  let state;

  beforeAll(async () => {
    await setClock(`${today}T09:00:00Z`);
    state = await (await signInDemoRider('subscriber', timeZone)).getState();
  });

  test('has a hard session', () => {
    expect(findSession(state.plan, today).kind).toMatch(/^(threshold|vo2)$/);
  });

  test('has ridden an unchanged plan', () => {
    expect(state.plan.version).toBe(1);
    expect(listPastStatuses(state.plan, today)).toEqual(['done']);
  });
});

describe('the demo subscriber', () => {
  let bodies;

  async function readNewSubscriber() {
    const { getBody, getState } = await signInDemoRider('subscriber');
    return {
      state: await getState(),
      ftp: await getBody('/v1/ftp'),
      progress: await getBody('/v1/progress'),
      history: await getBody('/v1/activities'),
    };
  }

  beforeAll(async () => {
    await setClock(MONDAY);
    bodies = await readNewSubscriber();
  });

  test('has an active subscription', () => {
    expect(bodies.state.user.subscription).toBe('active');
  });

  test('has a rising FTP and a higher estimate', () => {
    expect(bodies.ftp.entries.map(({ ftpW }) => ftpW)).toEqual([228, 236, 243, 250]);
    expect(bodies.ftp.estimate.ftpW).toBeGreaterThan(250);
  });

  test('starts the plan at the fitness of the rides before it', () => {
    const { startFitness } = bodies.state.plan.settings;

    expect(Math.abs(bodies.progress.pastDays.at(-1).fitness - startFitness)).toBeLessThan(2);
  });

  test('has the same rides each time', async () => {
    expect((await readNewSubscriber()).history).toEqual(bodies.history);
  });
});

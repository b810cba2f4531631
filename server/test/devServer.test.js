import { addDays } from '@peakward/training';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { startDevServer } from '../dev/startDevServer.js';
import { DAY_MS } from '../src/time.js';
import { findSession } from './support/fixtures.js';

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
  const getState = async () =>
    (await http.get('/v1/rider').auth(body.token, { type: 'bearer' })).body;
  return { user: body.user, getState };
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

describe('the clock', () => {
  test('keeps its offset for the next server on the same database', async () => {
    const http = await startServer(MONDAY);
    const { offsetMs } = (await http.get('/dev/clock')).body;
    await http.post('/dev/clock/advance').send({ dayCount: 3 }).expect(200);

    const restarted = await startServer();

    await restarted.get('/dev/clock').expect(200, { offsetMs: offsetMs + 3 * DAY_MS });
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

  test('free has a 12-week plan made today', async () => {
    const { user, getState } = await signInDemoRider(await startServer(MONDAY), 'free');

    const { plan } = await getState();

    expect(user.subscription).toBe('none');
    expect(plan.startDate).toBe(MONDAY);
    expect(plan.weeks).toHaveLength(12);
  });

  test.each(WEEK_DATES)('subscriber has a hard session on %s', async (today) => {
    const { getState } = await signInDemoRider(await startServer(today), 'subscriber');

    expect(findSession((await getState()).plan, today).kind).toMatch(/^(threshold|vo2)$/);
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

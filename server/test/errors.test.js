import { describe, expect, test, vi } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function changeGoal(fields) {
  return { ...SETTINGS, goalEvent: { ...SETTINGS.goalEvent, ...fields } };
}

describe('invalidRequest answers', () => {
  test.each([
    ['a NUL character in a name', (phone) => phone.createPlan(changeGoal({ name: 'a\0b' }))],
    ['a lone surrogate in a name', (phone) => phone.createPlan(changeGoal({ name: '\ud83d' }))],
    ['30 February', (phone) => phone.createPlan(changeGoal({ date: '2027-02-30' }))],
    ['the year 0', (phone) => phone.saveActivity(createRide({ start: '0000-01-01T00:00:00Z' }))],
    [
      'a start without an offset',
      (phone) => phone.saveActivity(createRide({ start: '2027-03-01T08:00:00' })),
    ],
    ['a NUL character in an id', (phone) => phone.deleteActivity('a%00b')],
    ['an unknown time zone', (phone) => phone.updateProfile({ timeZone: 'Mars/Olympus' })],
    ['a short commandId', (phone) => phone.updateProfile({}, { commandId: 'short' })],
    ['an unknown trigger', (phone) => phone.sendTrigger('some-plan', { type: 'unknown' })],
    ['a huge body', (phone) => phone.updateProfile({ padding: 'x'.repeat(100_000) })],
    ['malformed JSON', (phone) => phone.request('post', '/v1/plans').type('json').send('{"a":')],
    ['a missing body', (phone) => phone.request('post', '/v1/plans')],
    ['a corrupt gzip body', (phone) => phone.createPlan(SETTINGS).set('Content-Encoding', 'gzip')],
    ['a huge version', (phone) => phone.request('get', '/v1/plans/some-plan/versions/99999999999')],
  ])('%s', async (_name, sendRequest) => {
    expectError(await sendRequest(await signInPhone(server)), 400, 'invalidRequest');
  });
});

test('invalidRequest names the invalid field', async () => {
  const phone = await signInPhone(server);

  const { body } = await phone.updateProfile({ ftpW: 5 });

  expect(body.error.facts.issues).toMatchObject([{ path: 'body.profile.ftpW' }]);
});

test('a name with an emoji is stored unchanged', async () => {
  const phone = await signInPhone(server);

  const { body } = await phone.createPlan(changeGoal({ name: 'Ötztaler 🚴' })).expect(200);

  expect(body.plan.settings.goalEvent.name).toBe('Ötztaler 🚴');
});

test('an unknown path is notFound', async () => {
  expectError(await server.http.get('/v1/unknown'), 404, 'notFound');
});

test('a database fault while checking the token is a 500, so the app stays signed in', async () => {
  const { phone } = await onboardRider(server);
  vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('Connection refused'));

  expectError(await phone.request('get', '/v1/rider'), 500, 'internalError', {});
});

test('the server survives the loss of its idle database connections', async () => {
  await Promise.all([server.http.get('/health'), server.http.get('/health')]);
  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND state = 'idle' AND usename = current_user`,
  );
  await vi.waitUntil(() => server.pool.totalCount === 1, { timeout: 5000 });

  await server.http.get('/health').expect(200, { status: 'ok' });
});

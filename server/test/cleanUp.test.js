import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../src/services/cleanUp.js';
import { DAY_MS, MINUTE_MS } from '../src/time.js';
import { createRide, PLAN_START_DATE } from './support/fixtures.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

test.each([
  ['1 minute', MINUTE_MS, { codeCount: 1, limitCount: 2, sessionCount: 1 }],
  ['10 minutes', 10 * MINUTE_MS, { codeCount: 0, limitCount: 2, sessionCount: 1 }],
  ['1 hour', 60 * MINUTE_MS, { codeCount: 0, limitCount: 0, sessionCount: 1 }],
  ['180 days', 180 * DAY_MS, { codeCount: 0, limitCount: 0, sessionCount: 0 }],
])('the clean-up after %s deletes only the expired rows', async (_name, elapsedMs, expected) => {
  await signInPhone(server);
  await server.http.post('/v1/auth/codes').send({ email: 'rider@example.com' }).expect(202);
  server.clock.advance(elapsedMs);

  await deleteExpiredRows(server.dependencies);

  const { rows } = await server.pool.query(
    `SELECT (SELECT count(*)::integer FROM sign_in_codes) AS "codeCount",
       (SELECT count(*)::integer FROM rate_limits) AS "limitCount",
       (SELECT count(*)::integer FROM auth_sessions) AS "sessionCount"`,
  );
  expect(rows[0]).toEqual(expected);
});

test('a command that is repeated ten years and a clean-up later is not applied again', async () => {
  const body = { commandId: 'old-command', raisedOn: PLAN_START_DATE, activity: createRide() };
  const phone = await signInPhone(server);
  await phone.request('post', '/v1/activities').send(body).expect(200);
  await phone.deleteActivity(body.activity.id).expect(200);
  server.clock.setDate('2037-03-01');
  await deleteExpiredRows(server.dependencies);
  const laterPhone = await signInPhone(server);

  await laterPhone.request('post', '/v1/activities').send(body).expect(200);

  await laterPhone.request('get', `/v1/activities/${body.activity.id}`).expect(404);
});

import { expect, test } from 'vitest';
import { createSamples } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { createFitFile } from './support/uploads.js';

const server = setUpTestServer();

const PUSH_TOKEN = 'phone-1';

const savePushToken = (phone, pushToken) =>
  phone.request('post', '/v1/push-token').send({ pushToken }).expect(204);

async function onboardWithPush() {
  const { phone } = await onboardRider(server);
  await savePushToken(phone, PUSH_TOKEN);
  return phone;
}

// A hard ride on Monday displaces Tuesday's hard session.
async function importRide(phone, powerW = 240) {
  await phone.importFile(createFitFile({ samples: createSamples({ powerW }) }));
  await server.runJobs();
  return server.dependencies.push.messages;
}

test('an import that changes the plan sends one message', async () => {
  const phone = await onboardWithPush();

  expect(await importRide(phone)).toMatchObject([{ pushToken: PUSH_TOKEN, type: 'planChanged' }]);
});

test('an import that leaves the plan as it is sends none', async () => {
  const phone = await onboardWithPush();

  expect(await importRide(phone, 80)).toEqual([]);
});

test('a null token stops the messages', async () => {
  const phone = await onboardWithPush();
  await savePushToken(phone, null);

  expect(await importRide(phone)).toEqual([]);
});

test('a phone that has signed out gets none', async () => {
  const phone = await onboardWithPush();
  await phone.request('delete', '/v1/auth/sessions/current').expect(204);

  expect(await importRide(await signInPhone(server))).toEqual([]);
});

test("a phone that another rider now uses gets none of the first rider's", async () => {
  const phone = await onboardWithPush();
  await savePushToken(await signInPhone(server, { email: 'other@example.com' }), PUSH_TOKEN);

  expect(await importRide(phone)).toEqual([]);
});

test('a token that the push service rejects is deleted', async () => {
  const phone = await onboardWithPush();
  server.dependencies.push.invalidTokens.add(PUSH_TOKEN);

  await importRide(phone);

  expect((await server.pool.query('SELECT FROM push_tokens')).rowCount).toBe(0);
});

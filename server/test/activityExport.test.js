import { expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, createSamples } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const EXPORT_PATH = '/v1/activities/ride/exports/fit';

async function onboardWithRide(samples) {
  const { phone } = await onboardRider(server, { isFree: true });
  await phone
    .saveActivity(createRide({ id: 'ride', start: '2027-02-20T08:00:00Z' }), { samples })
    .expect(200);
  return phone;
}

test("a free rider's FIT file imports as the same ride", async () => {
  const phone = await onboardWithRide(createSamples({ durationS: 600, powerW: 230 }));
  const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });

  const { base64 } = await phone.getBody(EXPORT_PATH);
  await otherPhone.importFile(Buffer.from(base64, 'base64'));

  expect(await otherPhone.listActivities()).toMatchObject([
    { date: '2027-02-20', durationS: 600, avgPowerW: 230 },
  ]);
});

test('an activity without samples has no FIT file', async () => {
  const phone = await onboardWithRide(null);

  expectError(await phone.request('get', EXPORT_PATH), 404, 'notFound');
});

test("another rider's activity cannot be exported", async () => {
  await onboardWithRide(createSamples());
  const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });

  expectError(await otherPhone.request('get', EXPORT_PATH), 404, 'notFound');
});

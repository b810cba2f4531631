import { expect, test } from './fixtures.js';
import { saveRide } from './flows.js';

test.beforeEach(async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setRideConditions({ isPoweredOn: false });
  await phone.tap('Ride indoors');
});

test('with Bluetooth off, a banner appears and a manual ride is offered', async ({ phone }) => {
  await expect(phone.getText('Bluetooth is off')).toBeVisible();
  await expect(phone.getButton('Ride without sensors')).toBeEnabled();
});

test('a manual ride is saved with an estimated load', async ({ phone }) => {
  await phone.tap('Ride without sensors');
  await expect(phone.getButton('Pause')).toBeVisible();
  await phone.skipRideTime(600);

  await saveRide(phone);

  await expect(phone.getText('Load is estimated from the planned session.')).toBeVisible();
  const { activities } = await phone.waitUntilSynced();
  expect(activities.filter(({ source }) => source === 'app')).toMatchObject([
    { isLoadEstimated: true, hasSamples: false },
  ]);
});

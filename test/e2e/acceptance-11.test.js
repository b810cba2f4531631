import { expect, test } from './fixtures.js';
import { dropNextResponse, saveRide, startSensorRide } from './flows.js';

const listRecordedRides = ({ activities }) => activities.filter(({ source }) => source === 'app');

test.beforeEach(async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setOffline(true);
  await startSensorRide(phone, 'Free ride');
  await phone.skipRideTime(120);
  await saveRide(phone);
});

test('a ride finished offline is in History at once', async ({ phone }) => {
  await phone.tap(/^Done$/);
  await phone.openTab('Progress');
  await phone.tap('Ride history');

  await expect(phone.getButton(/^Free ride .* TSS$/)).toBeVisible();
});

test('a ride finished offline syncs once, as the phone built it', async ({ phone }) => {
  await phone.launch();
  const phoneRides = listRecordedRides((await phone.readCache()).rider);
  await dropNextResponse(phone, '**/v1/activities');

  await phone.setOffline(false);

  expect(phoneRides).toMatchObject([{ hasSamples: true, loadMethod: 'power' }]);
  expect(listRecordedRides(await phone.waitUntilSynced())).toMatchObject(phoneRides);
  expect(await phone.listFilePaths()).toEqual([]);
});

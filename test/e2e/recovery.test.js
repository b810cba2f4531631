import { expect, test } from './fixtures.js';
import { openConnections } from './flows.js';
import { switchRecoveryOff, switchRecoveryOn } from './recoveryFlows.js';

const countStoredDays = async (phone) =>
  (await phone.fetchFromServer('/v1/recovery')).storedDayCount;

test('a low day changes the plan only when the rider accepts', async ({ phone }) => {
  await phone.launchAs('subscriber');
  const { plan } = await phone.waitUntilSynced();
  await switchRecoveryOn(phone, 'lowDay');
  await expect(phone.getText('Lower than')).toBeVisible();
  expect((await phone.waitUntilSynced()).plan).toEqual(plan);

  await phone.tap('Accept');

  await expect(phone.getButton('Undo')).toBeVisible();
  await expect(phone.getButton('Accept')).toHaveCount(0);
  expect((await phone.waitUntilSynced()).plan.version).toBe(plan.version + 1);
});

test('a suggestion that is ignored offline stays away after a sync and a restart', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  await switchRecoveryOn(phone, 'lowDay');
  await phone.setOffline(true);
  await phone.tap('Ignore');
  await expect(phone.getButton('Accept')).toHaveCount(0);
  const ignoring = phone.page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );
  await phone.setOffline(false);
  await ignoring;

  await phone.launch();

  await expect(phone.getButton('Recovery low')).toBeVisible();
  await expect(phone.getButton('Accept')).toHaveCount(0);
});

test('switching off while offline deletes the data after a restart', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await switchRecoveryOn(phone, 'granted');
  await phone.setOffline(true);
  await switchRecoveryOff(phone);
  await expect(phone.getText('Deletion is waiting to sync')).toBeVisible();
  await phone.launch();
  expect(await countStoredDays(phone)).toBeGreaterThan(0);

  await phone.setOffline(false);

  await expect.poll(() => countStoredDays(phone)).toBe(0);
});

test("a free rider's runs come in from the health store, each once", async ({ phone }) => {
  const listRunDates = async () =>
    (await phone.fetchFromServer()).activities
      .filter(({ source, sport }) => source === 'health' && sport === 'run')
      .map(({ date }) => date);
  await phone.launchAs('free');
  await openConnections(phone);

  await phone.tap('Connect Apple Health');

  await expect.poll(listRunDates).toEqual(['2027-02-22', '2027-03-01', '2027-03-08']);
  expect(await countStoredDays(phone)).toBe(0);
});

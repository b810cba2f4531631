import { expect, test } from './fixtures.js';
import { linkBikeComputer, openConnections, skipTodaysSession } from './flows.js';

const setProviderMode = (phone, mode) =>
  phone.callApi('/dev/providers/bikeComputerA', { body: { mode } });
const listDeviceSessions = async (phone) =>
  (await phone.callApi('/dev/providers')).providers[0].sessions;

test.beforeEach(({ phone }) => phone.launchAs('subscriber'));

test('denying access leaves the platform unlinked', async ({ phone }) => {
  await openConnections(phone);
  await phone.page
    .getByRole('button', { name: /^Link / })
    .first()
    .click();
  await phone.page.frameLocator('iframe').getByText('Deny', { exact: true }).click();

  await expect(phone.page.locator('iframe')).toHaveCount(0);
  const { connections } = await phone.fetchFromServer('/v1/connections');
  expect(connections.map(({ status }) => status)).toEqual([null, null, null, null]);
});

test('a platform that revokes access shows as expired and keeps its last sync', async ({
  phone,
}) => {
  await openConnections(phone);
  await linkBikeComputer(phone);
  await setProviderMode(phone, 'expired');

  await phone.tap('Sync now');

  await expect(phone.getButton('Link again')).toBeVisible();
  await expect(phone.getText('Last synced')).toBeVisible();
});

test('unlinking asks first, then offers to link again', async ({ phone }) => {
  await openConnections(phone);
  await linkBikeComputer(phone);
  await phone.tap('Unlink');
  await phone.getSheet().getByRole('button', { name: 'Unlink' }).click();

  await expect(phone.page.getByRole('button', { name: /^Link / })).toHaveCount(4);
});

test('a sent session reaches the device, and leaves it when skipped', async ({ phone }) => {
  await phone.tap('Send to device');
  await linkBikeComputer(phone);
  await phone.goBack();
  await phone.tap('Send to device');
  await expect(phone.getButton('On your device')).toBeVisible();
  expect(await listDeviceSessions(phone)).toMatchObject([{ date: '2027-03-09' }]);

  await skipTodaysSession(phone);

  await expect.poll(() => listDeviceSessions(phone)).toEqual([]);
});

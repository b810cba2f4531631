import { expect, test } from './fixtures.js';
import {
  getRecoverySwitch,
  importRecoveryFile,
  switchRecoveryOff,
  switchRecoveryOn,
} from './recoveryFlows.js';

test('switching recovery off deletes its 20 days from the server', async ({ phone }) => {
  const listServerDays = async () => (await phone.fetchFromServer('/v1/recovery/days')).days;
  await phone.launchAs('subscriber');
  await switchRecoveryOn(phone, 'noData');
  await importRecoveryFile(phone, 20);
  expect(await listServerDays()).toHaveLength(20);

  await switchRecoveryOff(phone);

  await expect(getRecoverySwitch(phone)).not.toBeChecked();
  await expect.poll(listServerDays).toEqual([]);
  expect((await phone.fetchFromServer('/v1/recovery')).storedDayCount).toBe(0);
});

import { expect, test } from './fixtures.js';
import { getRecoverySwitch, openRecovery, readHealthStoreCounts } from './recoveryFlows.js';

test('while recovery is off, its switch is off and no data is read', async ({ phone }) => {
  await phone.launchAs('subscriber');

  await openRecovery(phone);

  await expect(getRecoverySwitch(phone)).not.toBeChecked();
  await phone.waitUntilSynced();
  expect(await readHealthStoreCounts(phone)).toEqual({ requestCount: 0, readCount: 0 });
  expect(await phone.fetchFromServer('/v1/recovery')).toMatchObject({
    isEnabled: false,
    storedDayCount: 0,
  });
});

import { expect, test } from './fixtures.js';
import { openImport } from './flows.js';
import { buildFitFile } from './rideFiles.js';

const START = '2027-03-08T06:00:00.000Z';

test('an hour at 200 W with an FTP of 250 W is saved as 64 TSS', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openImport(phone);

  await phone.pickFiles('Choose files', [
    buildFitFile({ start: START, durationS: 3600, powerW: 200 }),
  ]);

  await expect(phone.getText('Mon 8 Mar 2027 · 1:00 h · 64 TSS')).toBeVisible();
  const { user, activities } = await phone.fetchFromServer();
  expect(user.ftpW).toBe(250);
  expect(activities.find(({ start }) => start === START)).toMatchObject({
    normPowerW: 200,
    tss: 64,
  });
});

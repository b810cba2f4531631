import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures.js';
import { fillFitness, fillGoal, finishOnboarding, openImport, openTodaysSession } from './flows.js';
import { buildFitFile } from './rideFiles.js';

const MONDAY_START = '2027-03-08T06:00:00.000Z';

test('each picked file gets its own result, and bad ones store nothing', async ({ phone }) => {
  await phone.launchAs('subscriber');
  const rideCount = (await phone.fetchFromServer()).activities.length;
  const ride = buildFitFile({ start: MONDAY_START });
  await openImport(phone);

  await phone.pickFiles('Choose files', [
    ride,
    { ...ride, name: 'copy.fit' },
    { name: 'cut.fit', buffer: ride.buffer.subarray(0, 2000) },
    { name: 'notes.txt', buffer: Buffer.from('Buy inner tubes.') },
  ]);

  await expect(phone.getText('Import finished')).toBeVisible();
  await expect(phone.getText('cut off before its end')).toBeVisible();
  await expect(phone.getText('isn’t a FIT, TCX or GPX file')).toBeVisible();
  expect((await phone.fetchFromServer()).activities).toHaveLength(rideCount + 1);
});

test('rides imported during onboarding set the starting fitness', async ({ phone }) => {
  await phone.launchAs('new');
  await fillGoal(phone);
  await phone.tap('Continue');
  await fillFitness(phone);
  await phone.tap('Have past rides?');
  const starts = ['02-20', '02-27', '03-06'].map((day) => `2027-${day}T09:00:00Z`);
  await phone.pickFiles(
    'Choose files',
    starts.map((start) => buildFitFile({ start, durationS: 12_600 })),
  );
  await phone.tap('Done');
  await expect(phone.getText('From your 3 rides')).toBeVisible();

  await finishOnboarding(phone);

  const { history } = await phone.fetchFromServer('/v1/training-history');
  await expect(phone.getButton('Hill Country Fondo')).toBeVisible();
  expect((await phone.waitUntilSynced()).plan.settings).toMatchObject({
    startFitness: history.startFitness,
    longestSessionS: 12_600,
  });
});

test('a ride without power asks for heart rates, which then give its load', async ({ phone }) => {
  await phone.launchAs('free');
  await openImport(phone);
  await phone.pickFiles('Choose files', [buildFitFile({ start: MONDAY_START, powerW: null })]);
  await phone.tap('Done');
  await phone.tap('1:00 h · 50 TSS');
  await phone.tap('Enter my heart rates');
  await phone.fill('Resting', '50');
  await phone.fill('Maximum', '190');
  await phone.fill('Threshold', '170');
  await phone.tap('Save');

  await expect(phone.getText('Load is estimated from heart rate.')).toBeVisible();
  await expect(phone.getButton('Est. load')).toContainText('56');
});

test('touching the power chart shows the value under the finger', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Progress');
  await phone.tap('Ride history');
  await phone.page.getByRole('button', { name: /TSS$/ }).first().click();

  await phone.page.getByRole('img', { name: /^Power: / }).hover();
  await phone.page.mouse.down();

  await expect(phone.getText(/\d:\d\d · \d+ W$/)).toBeVisible();
});

test('a confirmed FTP estimate applies without changing past load', async ({ phone }) => {
  await phone.launchAs('subscriber');
  const { activities } = await phone.fetchFromServer();
  const { estimate } = await phone.fetchFromServer('/v1/ftp');
  await phone.openTab('Progress');

  await phone.tap('Use it');

  await expect.poll(async () => (await phone.fetchFromServer()).user.ftpW).toBe(estimate.ftpW);
  expect((await phone.fetchFromServer()).activities).toEqual(activities);
});

test("a free rider's Progress has history and FTP, and no fitness chart", async ({ phone }) => {
  await phone.launchAs('free');
  await phone.openTab('Progress');

  await expect(phone.getButton('FTP, W')).toBeVisible();
  await expect(phone.getButton('Ride history')).toBeVisible();
  await expect(phone.getButton('Fatigue')).toHaveCount(0);
});

test('a rider without a power meter gets heart-rate targets', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.tap('Profile');
  await phone.tap('Your numbers');
  await phone.choose('Heart rate');
  await phone.goBack();
  await phone.goBack();
  await phone.tap('key session');

  await expect(phone.getText(/\d+–\d+ bpm/)).toBeVisible();
});

test('an export shares the session as it is after a change', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.tap('Adjust');
  await phone.tap('I have less time');
  await phone.tap('Shorten to 45 min');
  await phone.tap(/^Done$/);
  await openTodaysSession(phone);
  await phone.tap('Export');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('ZWO workout');

  const workout = await readFile(await (await downloading).path(), 'utf8');
  const durationsS = [...workout.matchAll(/ Duration="(\d+)"/g)].map((match) => Number(match[1]));
  expect(durationsS.reduce((sum, durationS) => sum + durationS)).toBe(2700);
});

test('an upload that loses its connection is sent again', async ({ phone }) => {
  await phone.launchAs('free');
  await openImport(phone);
  await phone.page.route('**/v1/imports?*', (route) => route.abort(), { times: 1 });

  await phone.pickFiles('Choose files', [buildFitFile({ start: MONDAY_START })]);

  await expect(phone.getText('Mon 8 Mar 2027 · 1:00 h · 64 TSS')).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import { readFitRecording } from '../../server/src/files/readFitRecording.js';
import { expect, test } from './fixtures.js';
import {
  onboardWithoutFtp,
  pairDevice,
  saveRide,
  skipToTestEffort,
  startSensorRide,
} from './flows.js';

const MAX_LOST_S = 10;

async function fetchRecordedRide(phone) {
  const { activities } = await phone.waitUntilSynced();
  return activities.find(({ source }) => source === 'app');
}

test('a session ridden in ERG is on target and completes the session', async ({ phone }) => {
  await phone.launchAs('free');
  await startSensorRide(phone);
  await phone.skipRideTime(3600);

  await phone.tap('Finish');
  await phone.tap('Save ride');

  await expect(phone.getText('3 of 3 efforts on target')).toBeVisible();
  await expect(phone.getText('How did it feel?')).toBeVisible();
  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('done');
});

test('a session ridden across midnight is not reported as missed', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await startSensorRide(phone);
  await phone.skipRideTime(3600);
  await phone.advanceDate(1);
  await expect
    .poll(async () => (await phone.readCache()).rider.plan.sessions)
    .toContainEqual(expect.objectContaining({ date: '2027-03-09', status: 'missed' }));

  await saveRide(phone);

  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('done');
  await expect(phone.getText('While you were away')).toBeHidden();
});

test('remembered devices start a ride in two taps', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.tap('Profile');
  await phone.tap('Trainer and sensors');
  await pairDevice(phone, 'Trainer');
  await phone.launch();

  await phone.tap('Ride indoors');
  await phone.tap('Start ride');

  await expect(phone.page.getByLabel('Trainer: Connected')).toBeVisible();
});

test('a dropped trainer reconnects while recording goes on', async ({ phone }) => {
  await phone.launchAs('free');
  await startSensorRide(phone);

  await phone.setRideConditions({ isTrainerInRange: false });
  await expect(phone.getText('Trainer dropped out')).toBeVisible();
  await phone.skipRideTime(60);
  await phone.setRideConditions({});
  await phone.skipRideTime(20);

  await expect(phone.page.getByLabel('Trainer: Connected')).toBeVisible();
  await saveRide(phone);
  expect((await fetchRecordedRide(phone)).durationS).toBeGreaterThanOrEqual(80);
});

test.describe('after a kill', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchAs('free');
    await startSensorRide(phone);
    await phone.skipRideTime(300);
    await phone.launch();
  });

  test('the ride resumes', async ({ phone }) => {
    await phone.tap('Resume');
    await expect(phone.getButton('Pause')).toBeVisible();
    await phone.skipRideTime(100);
    await saveRide(phone);

    expect((await fetchRecordedRide(phone)).durationS).toBeGreaterThanOrEqual(400 - MAX_LOST_S);
  });

  test('the ride can be saved as it is', async ({ phone }) => {
    await phone.tap(/^Save$/);
    await expect(phone.getText('Ride summary')).toBeVisible();

    expect((await fetchRecordedRide(phone)).durationS).toBeGreaterThanOrEqual(300 - MAX_LOST_S);
  });

  test('the ride is discarded only after a confirmation', async ({ phone }) => {
    await phone.tap('Discard');
    await expect(phone.getText('Discard this ride?')).toBeVisible();
    expect(await phone.listFilePaths()).toHaveLength(1);

    await phone.tap('Discard');

    await expect.poll(() => phone.listFilePaths()).toEqual([]);
  });
});

test('leaving asks first, and the rider can keep riding', async ({ phone }) => {
  await phone.launchAs('free');
  await startSensorRide(phone);
  await phone.tap('Pause');
  await phone.tap('Finish');
  await expect(phone.getText('Leave this ride?')).toBeVisible();

  await phone.tap('Keep riding');

  await expect(phone.getButton('Pause')).toBeVisible();
});

test('a double tap on Save queues the ride once', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setOffline(true);
  await startSensorRide(phone);
  await phone.skipRideTime(60);
  await phone.tap('Pause');
  await phone.tap('Finish');

  // Both taps arrive before the button can render as busy.
  await phone.getButton('Save ride').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(phone.getText('Ride summary')).toBeVisible();
  await expect.poll(async () => (await phone.readCache()).outbox).toHaveLength(1);
});

test('a free rider shares a ride as a FIT activity', async ({ phone }) => {
  await phone.launchAs('free');
  await startSensorRide(phone, 'Free ride');
  await phone.skipRideTime(90);
  await saveRide(phone);

  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Share as a FIT file');

  const { segments } = readFitRecording(await readFile(await (await downloading).path()));
  expect(segments.flat()).toHaveLength((await fetchRecordedRide(phone)).durationS);
});

test('the FTP of a test applies only once it is confirmed', async ({ phone }) => {
  await onboardWithoutFtp(phone);
  await startSensorRide(phone);
  await skipToTestEffort(phone);
  await phone.skipRideTime(1200);
  await saveRide(phone);
  const [bestPowerW] = /\d+(?=\sW)/.exec(await phone.getText(/^95% of/).textContent());
  expect((await phone.waitUntilSynced()).user.ftpW).toBeNull();

  await phone.tap('Use it');

  await expect
    .poll(async () => (await phone.fetchFromServer()).user.ftpW)
    .toBe(Math.round(bestPowerW * 0.95));
});

import { expect, test } from './fixtures.js';
import {
  listSpokenTexts,
  openOutdoorSetup,
  pairSensors,
  saveRecording,
  setOutdoorConditions,
  startFreeRun,
} from './outdoorFlows.js';

const SIMULATED_SPEED_MPS = 11 / 3.6;

async function listRecordings(phone) {
  const { activities } = await phone.waitUntilSynced();
  return activities.filter(({ source }) => source === 'app');
}

test('a free run is saved with its distance, and reopens with its map and splits', async ({
  phone,
}) => {
  await phone.launchAs('free');
  await startFreeRun(phone);
  await phone.skipRideTime(700);
  await saveRecording(phone, 'run');
  const [run] = await listRecordings(phone);

  await phone.launch();
  await phone.tap(/today Free run$/);

  expect(Math.abs(run.distanceM / run.durationS / SIMULATED_SPEED_MPS - 1)).toBeLessThan(0.02);
  await expect(phone.page.getByRole('img', { name: /map/i })).toBeVisible();
  await expect(phone.getText(/Your fastest was 5:\d\d \/km/)).toBeVisible();
});

test("a cyclist's run leaves the day's ride open", async ({ phone }) => {
  await phone.launchAs('free');
  await setOutdoorConditions(phone, { access: 'denied' });
  await startFreeRun(phone, 'Start a timed run');
  await phone.skipRideTime(3600);
  await saveRecording(phone, 'run');

  const { plan } = await phone.waitUntilSynced();

  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('planned');
  expect(await listRecordings(phone)).toMatchObject([{ sport: 'run', distanceM: null }]);
});

test('a run that the app was killed during resumes offline and uploads once', async ({ phone }) => {
  await phone.launchAs('free');
  await startFreeRun(phone);
  await phone.skipRideTime(200);
  await phone.setOffline(true);
  await phone.launch();
  await phone.tap('Resume');
  await expect(phone.getButton(/^Pause$/)).toBeVisible();
  await phone.skipRideTime(200);
  await saveRecording(phone, 'run');
  await phone.launch();

  await phone.setOffline(false);

  const recordings = await listRecordings(phone);
  expect(recordings).toHaveLength(1);
  expect(recordings[0].distanceM).toBeGreaterThan(380 * SIMULATED_SPEED_MPS);
  expect(await phone.listFilePaths()).toEqual([]);
});

test('a session ridden outdoors is guided by power', async ({ phone }) => {
  await phone.launchAs('free');
  await setOutdoorConditions(phone, { speedKmh: 28 });
  await openOutdoorSetup(phone, 'session');
  await pairSensors(phone, ['Power meter']);
  await phone.tap('Start ride');
  await phone.tap('Skip this step');
  await phone.skipRideTime(90);
  await saveRecording(phone, 'ride');

  expect(await listSpokenTexts(phone)).toContainEqual(
    expect.stringMatching(/^Ride .* Aim for \d+ watts\.$/),
  );
  expect(await listRecordings(phone)).toMatchObject([
    { sport: 'cycle', loadMethod: 'power', sessionId: expect.any(String) },
  ]);
});

test('allowing location in the settings replaces the timed run with GPS', async ({ phone }) => {
  await phone.launchAs('free');
  await setOutdoorConditions(phone, { access: 'denied' });
  await openOutdoorSetup(phone, 'free');

  await phone.tap('Open settings');

  await expect(phone.getText('GPS good')).toBeVisible();
});

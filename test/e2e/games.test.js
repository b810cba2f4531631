import { expect, test } from './fixtures.js';
import { saveRide } from './flows.js';
import {
  finishSecretStage,
  pinCity,
  rideUntilQuestion,
  startGame,
  tapAnswer,
} from './gameFlows.js';

const CLUE_HEADING = /^Clue 1 of \d$/;

const readClue = (phone) => phone.getText(CLUE_HEADING).locator('../../..').textContent();
const fetchRuns = async (phone) => (await phone.waitUntilSynced()).gameRuns;

test.beforeEach(({ phone }) => phone.launchAs('free'));

test('a pin on the map scores a Secret Stage, which the summary shows', async ({ phone }) => {
  await startGame(phone, 'Secret Stage');
  await phone.skipRideTime(200);
  await finishSecretStage(phone);

  await phone.page.getByRole('img', { name: /^World map/ }).click();
  await phone.tap('Lock in my guess');
  await phone.tap('Continue');

  await expect(phone.getText('Ride summary')).toBeVisible();
  const runs = await fetchRuns(phone);
  expect(runs).toMatchObject([{ mode: 'secret', clueCount: 1, guessLat: expect.any(Number) }]);
  await expect(phone.getText(`Best ${runs[0].score}`)).toBeVisible();
});

test('a Secret Stage that is killed offline is guessed from Today', async ({ phone }) => {
  await phone.setOffline(true);
  await startGame(phone, 'Secret Stage');
  await phone.skipRideTime(200);
  const clue = await readClue(phone);
  await phone.launch();
  await phone.tap(/^Save$/);
  await expect.poll(async () => (await phone.readCache()).outbox).toHaveLength(2);
  await phone.launch();

  await phone.tap('Make your guess');
  expect(await readClue(phone)).toBe(clue);
  await pinCity(phone, 'Paris');
  await phone.tap('Lock in my guess');
  await expect(phone.getText('The answer')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => fetchRuns(phone)).toMatchObject([{ guessLat: 48.9, guessLon: 2.3 }]);
});

test('Explore resumes after a kill, and stores one run with its ride', async ({ phone }) => {
  await startGame(phone, 'Explore');
  await rideUntilQuestion(phone);
  await tapAnswer(phone, 0);
  const verdict = await phone.getText(/^Correct|^Not quite/).textContent();

  await phone.launch();
  await phone.tap('Resume');
  await expect(phone.getText(verdict)).toBeVisible();
  await phone.skipRideTime(60);
  await saveRide(phone);

  const { activities, gameRuns } = await phone.waitUntilSynced();
  const ride = activities.find(({ source }) => source === 'app');
  expect(gameRuns).toMatchObject([{ mode: 'explore', activityId: ride.id, finishS: null }]);
  expect(gameRuns[0].distanceM).toBeCloseTo(ride.distanceM, -2);
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`at ${viewport.width} x ${viewport.height} a question leaves the numbers in view`, async ({
    phone,
  }) => {
    await startGame(phone, 'Explore');
    await phone.page.setViewportSize(viewport);

    await rideUntilQuestion(phone);

    for (const text of [/^W$/, /^\d+ W$/, 'Interval left', /^Question \d/]) {
      await expect(phone.getText(text)).toBeInViewport({ ratio: 1 });
    }
  });
}

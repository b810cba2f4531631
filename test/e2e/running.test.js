import { expect, test } from './fixtures.js';
import {
  finishOnboarding,
  linkBikeComputer,
  openTodaysSession,
  reportTwoDayIllness,
} from './flows.js';
import { CYCLING_WORDS, fillResult, fillRunningGoal } from './runningFlows.js';

const readVisibleText = (phone) => phone.page.locator('body').innerText();

test('a result gives a running plan with pace targets', async ({ phone }) => {
  await phone.launchAs('new');
  await fillRunningGoal(phone);
  await fillResult(phone);
  await finishOnboarding(phone);

  await expect(phone.getText(/min at \d:\d\d \/km/)).toBeVisible();
  const { plan, user } = await phone.waitUntilSynced();
  expect(plan.settings.goalEvent).toMatchObject({ type: 'run', distanceM: 21_098 });
  expect(user.thresholdPaceSPerKm).toBeCloseTo(303, 0);
});

test('a runner without a pace runs by effort until adding a result', async ({ phone }) => {
  await phone.launchAs('new');
  await fillRunningGoal(phone, '10K');
  await phone.choose('Estimate later');
  await finishOnboarding(phone);
  await openTodaysSession(phone);
  await expect(
    phone.getText('Comfortably hard').or(phone.getText('Fast but controlled')),
  ).toBeVisible();
  expect(await readVisibleText(phone)).not.toContain('/km');

  await phone.tap('Enter my pace');
  await fillResult(phone);
  await phone.tap('Save');

  await expect(phone.getText('Threshold 5:03 /km')).toBeVisible();
});

test("no screen of a runner's speaks of riding", async ({ phone }) => {
  await phone.launchAs('runner');
  const expectRunningWords = async (text) => {
    await expect(phone.getText(text)).toBeVisible();
    expect(await readVisibleText(phone)).not.toMatch(CYCLING_WORDS);
  };

  await expectRunningWords('Start run');
  await openTodaysSession(phone);
  await expectRunningWords('How to run it');
  await phone.goBack();
  await phone.tap('race-day form');
  await expectRunningWords('Last long run');
  await phone.goBack();
  await reportTwoDayIllness(phone);
  await expectRunningWords('No running while you are ill');
  await phone.tap('Done');
  await phone.openTab('Plan');
  await expectRunningWords('No running');
  await phone.openTab('Progress');
  await expectRunningWords('Race predictions');
  await phone.tap('Run history');
  await expectRunningWords('Reservoir loop');
});

test("Start run guides today's session by pace", async ({ phone }) => {
  await phone.launchAs('runner');
  await phone.tap('Start run');
  await expect(phone.getText('Threshold 3 × 8')).toBeVisible();

  await phone.tap('Start run');

  await expect(phone.getButton(/^Pause$/)).toBeVisible();
  await expect(phone.getText(/Target.*\d:\d\d/)).toBeVisible();
});

test('a run goes to the watch through a linked platform', async ({ phone }) => {
  await phone.launchAs('runner');
  await phone.tap('Send to watch');
  await linkBikeComputer(phone);
  await phone.goBack();
  await phone.tap('Send to watch');

  await expect(phone.getButton('On your watch')).toBeVisible();
  const { sessions } = (await phone.callApi('/dev/providers')).providers[0];
  expect(sessions).toMatchObject([{ name: 'Threshold 3x8 9 Mar' }]);
});

test('a cyclist takes up running with the next goal, and keeps the FTP', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('Start a new plan');
  await fillRunningGoal(phone, '10K');
  await fillResult(phone);
  await finishOnboarding(phone);

  await expect(phone.getButton('Start run')).toBeVisible();
  const { plan, user } = await phone.waitUntilSynced();
  expect([plan.settings.sport, user.ftpW]).toEqual(['run', 250]);
});

test('leaving the next goal after choosing running brings back the words of cycling', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('Start a new plan');
  await phone.choose('Running');
  await expect(phone.getText('One race.')).toBeVisible();

  await phone.goBack();

  await expect(phone.getText('What you have ridden stays')).toBeVisible();
});

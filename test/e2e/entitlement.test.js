import { expect, test } from './fixtures.js';
import { reportTwoDayIllness, skipTodaysSession } from './flows.js';

const findSkippedSessions = (plan) => plan.sessions.filter(({ status }) => status === 'skipped');

test('the trial carries out the action that opened the paywall', async ({ phone }) => {
  await phone.launchAs('free');
  await skipTodaysSession(phone);
  await phone.tap('Start my 14-day free trial');

  await expect(phone.getText('Session skipped')).toBeVisible();
  const { user, plan } = await phone.waitUntilSynced();
  expect(user.subscription).toBe('trial');
  expect(findSkippedSessions(plan)).toHaveLength(1);
});

test('the paywall shows what the replan would do, and why', async ({ phone }) => {
  await phone.launchAs('free');

  await skipTodaysSession(phone);

  await expect(phone.getText('Dropped, as no day was free.')).toBeVisible();
});

test('declining the trial leaves the plan as it was', async ({ phone }) => {
  await phone.launchAs('free');
  await skipTodaysSession(phone);
  await phone.tap('Not now');

  expect((await phone.waitUntilSynced()).plan.version).toBe(1);
});

test('a free rider marks illness and gets rest advice without the paywall', async ({ phone }) => {
  await phone.launchAs('free');
  await reportTwoDayIllness(phone);
  await phone.tap('Done');

  await expect(phone.getText('Resting until Wed 10 Mar')).toBeVisible();
  expect((await phone.waitUntilSynced()).user.subscription).toBe('none');
});

test('a trial cannot be started offline, and the paywall offers a retry', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setOffline(true);
  await skipTodaysSession(phone);
  await phone.tap('free trial');

  await expect(phone.page.getByRole('alert')).toContainText('can’t reach Peakward');
  await expect(phone.getButton('Try again')).toBeEnabled();
});

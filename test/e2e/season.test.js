import { countDaysBetween } from '@peakward/training';
import { expect, test } from './fixtures.js';
import { fillGoal, finishOnboarding } from './flows.js';

async function rideUntilDaysAfterGoal(phone, dayCount) {
  await phone.launchAs('subscriber');
  const { plan } = await phone.fetchFromServer();
  await phone.advanceDate(countDaysBetween('2027-03-09', plan.settings.goalEvent.date) + dayCount, {
    ridesAsPlanned: true,
  });
}

test('a season ridden as planned reaches race day without a change', async ({ phone }) => {
  await rideUntilDaysAfterGoal(phone, 0);

  await expect(phone.getText(/^Race day$/)).toBeVisible();
  expect((await phone.waitUntilSynced()).plan.version).toBe(1);
});

test('the next goal starts from the fitness that the last season built', async ({ phone }) => {
  await rideUntilDaysAfterGoal(phone, 3);
  const previous = await phone.waitUntilSynced();
  await phone.tap('Set my next goal');
  await fillGoal(phone, { name: 'Autumn Century', distance: '160' });
  await phone.tap('Continue');
  await finishOnboarding(phone);

  await expect(phone.getButton('Autumn Century')).toBeVisible();
  const { plan } = await phone.waitUntilSynced();
  expect(plan.settings.startFitness).toBeGreaterThan(previous.plan.settings.startFitness);
});

test('a rider who is ill on race day is offered another date', async ({ phone }) => {
  await rideUntilDaysAfterGoal(phone, 0);
  await expect(phone.getText(/^Race day$/)).toBeVisible();
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('I’m ill');
  await phone.tap('Ill for 2 days');
  await phone.waitUntilSynced();
  await phone.launch();

  await expect(phone.getButton('Move my goal')).toBeVisible();
});

test('Plan opens at the current week after weeks spent on another tab', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.openTab('Plan');
  await phone.openTab('Today');
  await phone.advanceDate(42, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await phone.openTab('Plan');

  await expect(phone.getText('19–25 Apr')).toBeInViewport();
  await expect(phone.getText('week 11 of 12')).toBeVisible();
});

test('the week can still be changed after the goal', async ({ phone }) => {
  await rideUntilDaysAfterGoal(phone, 12);
  await expect(phone.getButton('Set my next goal')).toBeVisible();
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('Days and hours');
  await phone.page.getByRole('checkbox', { name: 'Thursday' }).click();
  await phone.tap('Rebuild my plan');

  await expect(phone.getText('Week or goal changed')).toBeVisible();
  expect((await phone.waitUntilSynced()).plan.settings.availableDays).not.toContain(4);
});

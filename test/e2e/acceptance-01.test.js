import { expect, test } from './fixtures.js';
import { fillFitness, fillGoal, finishOnboarding, signInByEmail } from './flows.js';

test('a new rider signs in and gets a 12-week plan with a session on Today', async ({ phone }) => {
  await phone.launch();
  await signInByEmail(phone, 'rider@example.com');
  await fillGoal(phone);
  await phone.tap('Date,');
  await phone.tap('Sat 29 May 2027');
  await phone.tap('Continue');
  await fillFitness(phone);
  await finishOnboarding(phone);

  await expect(phone.page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /Power graph/ })).toBeVisible();
  const { plan } = await phone.waitUntilSynced();
  expect(plan.settings.goalEvent.date).toBe('2027-05-29');
  expect(plan.weeks).toHaveLength(12);
});

import { expect, test } from './fixtures.js';
import { fillFitness, fillGoal, finishOnboarding, openImport, signInByEmail } from './flows.js';
import { buildFitFile } from './rideFiles.js';

async function editGoalDistance(phone) {
  await phone.launchAs('free');
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap(/km · /);
  await phone.fill('Distance', '95');
  await phone.tap('Rebuild my plan');
}

test('declining the trial returns to the form with its edits', async ({ phone }) => {
  await editGoalDistance(phone);
  await phone.tap('Not now');

  await expect(phone.page.getByRole('textbox', { name: 'Distance' })).toHaveValue('95');
});

test('starting the trial applies the edits and closes the form', async ({ phone }) => {
  await editGoalDistance(phone);
  await phone.tap('free trial');

  await expect
    .poll(async () => (await phone.fetchFromServer()).plan.settings.goalEvent.distanceM)
    .toBe(95_000);
  await expect(phone.getButton('Rebuild my plan')).toHaveCount(0);
});

test('history imported after onboarding offers a rebuild from the real fitness', async ({
  phone,
}) => {
  await phone.launchAs('new');
  await fillGoal(phone);
  await phone.tap('Continue');
  await fillFitness(phone);
  await finishOnboarding(phone);
  await phone.openTab('Progress');
  await phone.tap('Try it free');
  await phone.tap('free trial');
  await openImport(phone);
  const starts = [2, 4, 6, 7].map((day) => `2027-03-0${day}T09:00:00Z`);
  await phone.pickFiles(
    'Choose files',
    starts.map((start) => buildFitFile({ start, durationS: 10_800 })),
  );

  await phone.tap('Rebuild from my rides');

  const { historyStart } = await phone.fetchFromServer('/v1/progress');
  await expect
    .poll(async () => (await phone.fetchFromServer()).plan.settings.startFitness)
    .toBe(historyStart.startFitness);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US', hasOwnPage: true });

  test('a goal typed in miles is stored in metres', async ({ phone }) => {
    await phone.launch();
    await signInByEmail(phone, 'rider@example.com');
    await fillGoal(phone, { distance: '100' });
    await phone.tap('Continue');
    await fillFitness(phone);
    await finishOnboarding(phone);

    await expect(phone.getButton('100 mi')).toBeVisible();
    expect((await phone.waitUntilSynced()).plan.settings.goalEvent.distanceM).toBe(160_934);
  });
});

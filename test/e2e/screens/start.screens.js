import { fillFitness, fillGoal, finishOnboarding, requestCode } from '../flows.js';
import { buildFitFile } from '../rideFiles.js';
import { defineTour, scrollDown } from './capture.js';

const PAST_DEFAULT_GOAL_DAY_COUNT = 13 * 7;
const LONG_EMAIL = 'alexandra.featherstonehaugh-montgomery@three-counties-cycling-club.example.com';

defineTour('sign-in and onboarding', async (phone, capture) => {
  await phone.launch();
  await capture('sign-in');
  await phone.tap('Send me a code');
  await capture('sign-in-invalid');
  await phone.setOffline(true);
  await phone.fill('E-mail address', LONG_EMAIL);
  await phone.tap('Send me a code');
  await phone.getText('Check your connection').waitFor();
  await capture('sign-in-offline');
  await phone.setOffline(false);
  await requestCode(phone, LONG_EMAIL);
  await capture('sign-in-code');
  const code = await phone.readLatestCode();
  await phone.fill('Sign-in code', code === '000000' ? '111111' : '000000');
  await capture('sign-in-code-wrong');
  await phone.fill('Sign-in code', code);

  await phone.tap('Continue');
  await capture('onboarding-goal-errors');
  await fillGoal(phone);
  await capture('onboarding-goal');
  await phone.tap('Sign out');
  await capture('onboarding-sign-out');
  await phone.tap('Cancel');
  await phone.tap('Date,');
  await capture('onboarding-goal-date');
  await phone.tap('Date,');
  await phone.tap('Continue');
  await fillFitness(phone);
  await capture('onboarding-fitness');
  await phone.tap('Continue');
  await capture('onboarding-week');
  await phone.tap('Continue');
  await phone.tap('Set a limit for Tuesday');
  await capture('onboarding-limits');
  await phone.tap('Continue');
  await capture('onboarding-season');
  await scrollDown(phone, 2000);
  await capture('onboarding-season-end');
  await phone.tap('Start my plan');
  await capture('today-new-rider');
});

defineTour('a stretching custom goal without an FTP', async (phone, capture) => {
  await phone.launchAs('new');
  await phone.choose('My own');
  await phone.choose('Time');
  await phone.fill(
    'Name',
    'From the coast to the highest pass of the range and back again before nightfall',
  );
  await phone.fill('Riding time', '11');
  await capture('onboarding-goal-custom');
  await phone.tap('Continue');
  await phone.choose('Estimate later');
  await phone.fill('Weight', '68,5');
  await capture('onboarding-fitness-no-ftp');
  await finishOnboarding(phone);
  await capture('today-no-ftp');
  await phone.tap('race-day form');
  await scrollDown(phone, 420);
  await capture('taper-warnings');
  await phone.goBack();
  await phone.tap('Mark as done');
  await phone.tap('Save ride');
  await phone.getText('Ride saved.').waitFor({ state: 'hidden' });
  await phone.getButton('Enter my FTP').scrollIntoViewIfNeeded();
  await capture('today-test-ridden');

  await phone.launchAs('new');
  await fillGoal(phone);
  await phone.tap('Continue');
  await fillFitness(phone);
  await phone.tap('Import them');
  await phone.pickFiles('Choose files', [buildFitFile({ start: '2027-03-07T09:00:00Z' })]);
  await phone.tap(/^Done$/);
  await phone.getText('From your ride').scrollIntoViewIfNeeded();
  await capture('onboarding-history');
  for (let count = 0; count < 3; count += 1) await phone.tap('Continue');
  await phone.getButton('Start my plan').waitFor();
  await phone.advanceDate(PAST_DEFAULT_GOAL_DAY_COUNT);
  await phone.getText('Your goal’s date has passed').waitFor();
  await capture('onboarding-goal-passed');
  await phone.tap('Pick a new date');
  await phone.getText('Every week counts back').waitFor();
});

defineTour('first load', async (phone, capture) => {
  const { token, user } = await phone.callApi('/dev/riders/free', {
    body: { timeZone: 'Europe/London' },
  });
  const heldRoutes = [];
  await phone.page.route('**/v1/rider', (route) => heldRoutes.push(route));
  await phone.launchWithCredentials({ token, userId: user.id });
  await capture('today-loading');
  await phone.page.route('**/v1/rider', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await phone.getButton('Try again').waitFor();
  await capture('today-error');
  await phone.setOffline(true);
  await capture('today-first-load-offline');
  await phone.page.unrouteAll();
  await phone.callApi('/v1/auth/sessions/current', { method: 'DELETE', token });
  await phone.setOffline(false);
  await phone.getText('Please sign in again').waitFor();
  await capture('sign-in-expired');
  await phone.page.goto(`${phone.previewUrl}/panel.css`);
  await phone.setSharedValue('cache:persist:peakward', '{"rider":');
  await phone.launch();
  await capture('cache-error');
  await phone.tap('Try again');
  await phone.getButton('Reload from my account').waitFor();
  await capture('cache-error-discard');
});

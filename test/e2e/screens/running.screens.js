import {
  finishOnboarding,
  openSettings,
  openTodaysSession,
  reportTwoDayIllness,
} from '../flows.js';
import { saveRecording } from '../outdoorFlows.js';
import { fillResult, fillRunningGoal } from '../runningFlows.js';
import { defineTour, scrollDown } from './capture.js';

defineTour('running: onboarding', async (phone, capture) => {
  await phone.launchAs('new');
  await capture('run-sport');
  await phone.choose('Running');
  await phone.choose('Half');
  await phone.fill('Name', 'Harbour Half');
  await capture('run-goal');
  await phone.tap('Continue');
  await phone.fill('Minutes', '9');
  await phone.tap('Continue');
  await capture('run-result-error');
  await fillResult(phone);
  await capture('run-result');
  await phone.tap('Continue');
  await capture('run-week');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await capture('run-season');
});

defineTour('running: a first 5K without a pace', async (phone, capture) => {
  await phone.launchAs('new');
  await fillRunningGoal(phone, '5K');
  await phone.choose('Estimate later');
  for (let count = 0; count < 5; count += 1) await phone.tap('Decrease: Longest non-stop run');
  for (let count = 0; count < 4; count += 1) await phone.tap('Decrease: Hours a week');
  await capture('run-later');
  await finishOnboarding(phone);
  await capture('run-walk-today');
  await phone.tap(/jog, with walks/);
  await scrollDown(phone, 480);
  await capture('run-walk-steps');
  await phone.goBack();
  await phone.openTab('Progress');
  await capture('run-progress-free');
  await phone.openTab('Today');
  await phone.tap('Profile');
  await phone.tap('Your numbers');
  await capture('run-numbers');
});

defineTour('running: mid-plan', async (phone, capture) => {
  await phone.launchAs('runner');
  await capture('run-today');
  await openTodaysSession(phone);
  await scrollDown(phone, 620);
  await capture('run-steps');
  await phone.tap('Export');
  await capture('run-export');
  await phone.launch();
  await phone.tap('race-day form');
  await capture('run-taper');
  await phone.goBack();
  await phone.openTab('Plan');
  await capture('run-plan');
  await phone.tap('Plan settings');
  await phone.tap('Riverside Half');
  await phone.choose('Other');
  await phone.fill('Distance', '60');
  await phone.tap('Rebuild my plan');
  await capture('run-edit-goal');
  await phone.launch();
  await phone.openTab('Progress');
  await capture('run-progress');
  await scrollDown(phone, 2000);
  await capture('run-progress-end');
  await phone.tap('Change my pace');
  await phone.tap('Decrease: Threshold pace');
  await phone.tap('Decrease: Threshold pace');
  await capture('run-pace');
  await phone.tap('Save');
  await scrollDown(phone, -2000);
  await capture('run-plan-outdated');
  await phone.tap('Run history');
  await capture('run-history');
  await phone.tap('Reservoir loop');
  await capture('run-activity');
});

defineTour('running: changes and race day', async (phone, capture) => {
  await phone.launchAs('runner');
  await phone.tap('Adjust');
  await capture('run-adjust');
  await phone.tap('Make it easier');
  await capture('run-eased');
  await phone.tap('Undo');
  await reportTwoDayIllness(phone);
  await capture('run-illness');
  await phone.tap('Undo');
  await phone.tap('Add a run');
  await phone.fill('Hours', '');
  await phone.fill('Minutes', '21');
  await phone.fill('Seconds', '48');
  await phone.fill('Distance', '5');
  await capture('run-add');
  await phone.tap('Save run');
  await phone.waitUntilSynced();
  await phone.launch();
  await phone.openTab('Progress');
  await capture('run-estimate');
  await phone.advanceDate(54, { ridesAsPlanned: true });
  await phone.launch();
  await capture('run-race-day');
});

defineTour('running: starting a session', async (phone, capture) => {
  await phone.launchAs('runner');
  await phone.tap('Start run');
  await capture('run-setup');
  await phone.tap('Start run');
  await phone.skipRideTime(1000);
  await capture('run-live');
});

defineTour('running: a pace test', async (phone, capture) => {
  await phone.launchAs('new');
  await fillRunningGoal(phone, '10K');
  await phone.choose('Estimate later');
  await finishOnboarding(phone);
  await phone.tap('Start run');
  await phone.tap('Start run');
  await phone.skipRideTime(90);
  await saveRecording(phone, 'run');
  await phone.getText('No pace from this test').waitFor();
  await capture('run-test-missing');
  await phone.tap(/^Done$/);
  await phone.tap('Start run');
  await phone.tap('Start run');
  await phone.tap('Skip this step');
  await phone.skipRideTime(780);
  await capture('run-test');
  await saveRecording(phone, 'run');
  await capture('run-test-result');
  await phone.tap('Use it');
  await phone.getText('Your threshold pace is').waitFor();
  await capture('run-test-confirmed');
});

defineTour('running: in miles, and timed', async (phone, capture) => {
  await phone.launchAs('runner');
  await openSettings(phone);
  await phone.choose('Imperial');
  await phone.goBack();
  await phone.goBack();
  await capture('run-imperial-today');
  await openTodaysSession(phone);
  await scrollDown(phone, 620);
  await capture('run-imperial-steps');
  await phone.tap('Start run');
  await phone.tap('Start without GPS');
  await phone.skipRideTime(200);
  await capture('run-timed');
});

import { expect } from '@playwright/test';
import {
  buildCourseFile,
  FONDO,
  openCourseList,
  openGoalCourse,
  scrubProfile,
  uploadCourse,
} from '../courseFlows.js';
import { finishOnboarding, onboardWithoutFtp } from '../flows.js';
import { CYCLING_WORDS, fillRunningGoal } from '../runningFlows.js';
import { defineTour, scrollDown } from './capture.js';
import { captureFailedTap, waitForAlert } from './failures.js';
import { captureQueryStates } from './queryStates.js';

const MANY_HILLS = Array.from({ length: 14 }, (_, index) => ({
  topM: 16_000 + index * 21_000,
  halfWidthM: 2500 + (index % 3) * 1200,
  heightM: 180 + ((index * 5) % 7) * 70,
}));

async function captureFinishCard(phone, capture, name, text) {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(name);
}

defineTour('course analysis', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await scrollDown(phone, 3000);
  await capture('course-goal-card');
  await phone.tap('Lakes Gran Fondo');
  await capture('course-taper');
  await openGoalCourse(phone);
  await phone.getText('How it will be decided').waitFor();
  await capture('course');
  await scrollDown(phone, 3000);
  await capture('course-end');
  await phone.tap('Decisive');
  await capture('course-climb');
  await phone.tap('Done');
  await phone.tap('Open the map');
  await capture('course-map');
  await scrubProfile(phone, 0.53);
  await capture('course-map-scrubbed');
  await phone.goBack();
  await phone.tap('All courses');
  await uploadCourse(phone, FONDO);
  await capture('course-new');
  await phone.tap('Use for my goal');
  await capture('course-replanned');
  await phone.tap('Done');
  await phone.goBack();
  await uploadCourse(phone, { name: 'Polder Loop', distanceM: 69_000, hills: null });
  await capture('course-no-elevation');
  await phone.tap('Rename');
  await capture('course-rename');
  await phone.goBack();
  await phone.tap('Delete course');
  await capture('course-delete');
  await phone.setOffline(true);
  await phone.tap(/^Delete$/);
  await waitForAlert(phone);
  await capture('course-delete-failed');
  await phone.setOffline(false);
  await phone.tap('Cancel');
  await phone.goBack();
  await capture('courses');
  await captureFailedTap(phone, capture, {
    name: 'courses-picker-failed',
    methods: ['filePicker.pickFiles'],
    buttonName: 'Choose a GPX file',
  });
  const { courses } = await phone.fetchFromServer('/v1/courses');
  const { token } = await phone.readCredentials();
  const { id } = courses.find(({ name }) => name === 'Lakes Gran Fondo');
  await phone.launch();
  await openCourseList(phone);
  await phone.getText('Polder Loop').waitFor();
  await phone.callApi(`/v1/courses/${id}`, { method: 'DELETE', token });
  await phone.tap(/^Lakes Gran Fondo.*climbs/);
  await phone.getText('This course was deleted').waitFor();
  await capture('course-deleted');
});

defineTour('course states', async (phone, capture) => {
  await onboardWithoutFtp(phone);
  await openGoalCourse(phone);
  await capture('courses-locked');
  await phone.tap(/free/i);
  await phone.tap('free trial');
  await phone.getText('No courses yet').waitFor();
  await phone.getText('Everything is unlocked.').waitFor({ state: 'hidden' });
  await capture('courses-empty');
  await phone.pickFiles('Choose a GPX file', [{ name: 'race.gpx', buffer: Buffer.from('<<') }]);
  await phone.page.getByRole('alert').waitFor();
  await capture('courses-refused');
  const heldRoutes = [];
  await phone.page.route('**/v1/courses?*', (route) => heldRoutes.push(route));
  const name = 'Three Hundred Kilometres of the Northern Highlands and the Western Sea Loch Road';
  await phone.pickFiles('Choose a GPX file', [
    buildCourseFile({ name, distanceM: 312_000, hills: MANY_HILLS }),
  ]);
  await capture('courses-uploading');
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await phone.page.unrouteAll();
  await phone.getText('How it will be decided').waitFor();
  await capture('course-no-ftp');
  await scrollDown(phone, 620);
  await capture('course-no-ftp-end');
  await phone.tap('Open the map');
  await capture('course-map-long-name');
  await phone.goBack();
  await phone.goBack();
  await capture('courses-long-name');
});

defineTour('course in miles and offline', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.tap('Profile');
  await phone.tap('Your numbers');
  await phone.fill('FTP', '320');
  await phone.tap('Save');
  await phone.goBack();
  await phone.tap('Settings');
  await phone.choose('Imperial');
  await phone.goBack();
  await phone.goBack();
  await phone.waitUntilSynced();
  await phone.getText('Saved.').waitFor({ state: 'hidden' });
  await phone.setOffline(true);
  await openGoalCourse(phone);
  await capture('course-offline');
  await phone.setOffline(false);
  await phone.getText('Your finish time has moved').waitFor();
  await capture('course-outdated');
  await phone.goBack();
  await phone.setOffline(true);
  await openCourseList(phone);
  await capture('courses-offline');
  await phone.setOffline(false);
  await captureQueryStates(phone, capture, {
    name: 'course',
    url: '**/v1/courses/*',
    async open() {
      await phone.launch();
      await openGoalCourse(phone);
    },
  });
  await captureQueryStates(phone, capture, {
    name: 'courses',
    url: '**/v1/courses',
    open: () => phone.tap('All courses'),
  });
  await phone.tap(/^Lakes Gran Fondo.*climbs/);
  await phone.setSubscription('expired');
  await capture('course-locked');
});

defineTour('course for a runner', async (phone, capture) => {
  await phone.launchAs('runner');
  await openGoalCourse(phone);
  await uploadCourse(phone, FONDO);
  await phone.getText('can’t be used for yours').waitFor();
  await capture('course-runner-too-long');
  await captureFinishCard(phone, capture, 'course-runner-no-estimate', 'says too little');
  await phone.goBack();
  await uploadCourse(phone, { name: 'Canal Half', distanceM: 21_200, hills: null });
  await captureFinishCard(phone, capture, 'course-runner-no-elevation', 'assumes a flat course');
  await phone.goBack();
  const hills = [
    { topM: 6000, halfWidthM: 900, heightM: 50 },
    { topM: 16_000, halfWidthM: 1100, heightM: 80 },
  ];
  await uploadCourse(phone, { name: 'Reservoir Half', distanceM: 21_200, hills });
  await capture('course-runner');
  await captureFinishCard(phone, capture, 'course-runner-estimate', 'Your threshold pace of');
  await phone.tap('Decisive');
  await expect(phone.getSheet()).not.toContainText(CYCLING_WORDS);
  await capture('course-runner-climb');
  await phone.tap('Done');
  await phone.tap('Use for my goal');
  await capture('course-runner-attached');
  const { plan } = await phone.waitUntilSynced();
  expect(plan.settings.goalEvent.courseId).toBeTruthy();

  await phone.launchAs('new');
  await fillRunningGoal(phone, '10K');
  await phone.choose('Estimate later');
  await finishOnboarding(phone);
  await phone.waitUntilSynced();
  await phone.setSubscription('trial');
  await openGoalCourse(phone);
  await uploadCourse(phone, { name: 'Park 10K', distanceM: 10_000, hills: hills.slice(0, 1) });
  await captureFinishCard(phone, capture, 'course-runner-no-pace', 'is calculated from it');
});

import {
  FONDO,
  openCourseList,
  openGoalCourse,
  scrubProfile,
  uploadCourse,
} from './courseFlows.js';
import { expect, test } from './fixtures.js';

const findGoalSession = ({ plan }) => plan.sessions.find(({ role }) => role === 'goalEvent');

test('attaching a course replans with reasons, and detaching restores the goal', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  const before = await phone.waitUntilSynced();
  await openCourseList(phone);
  await uploadCourse(phone, FONDO);

  await phone.tap('Use for my goal');
  await expect(phone.getText('Rebuilt for your 160 km course')).toBeVisible();
  await phone.tap('Done');
  const attached = await phone.waitUntilSynced();
  expect(findGoalSession(attached).durationS).toBeGreaterThan(findGoalSession(before).durationS);

  await phone.tap('Remove from my goal');
  await expect(phone.getText('Rebuilt for your goal without its course')).toBeVisible();
  const detached = await phone.waitUntilSynced();
  expect(findGoalSession(detached).durationS).toBe(findGoalSession(before).durationS);
});

test('the profile and the map share one cursor', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openGoalCourse(phone);
  await phone.tap('Open the map');
  const map = phone.page.getByRole('img', { name: 'Map of the course' }).last();
  await expect(phone.page.getByRole('button', { name: 'Open the map' })).toHaveCount(0);

  await scrubProfile(phone, 0.5);
  await expect(phone.getText(/^km 60 · /)).toBeVisible();
  await expect(map).toContainText('km 60');

  await map.locator('g', { hasText: 'Climb 1' }).locator('circle').click();
  await expect(phone.getText(/^km 27 · /)).toBeVisible();
});

test('the analysis follows a new FTP, and offers to update the plan', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.tap('Profile');
  await phone.tap('Your numbers');
  await phone.fill('FTP', '320');
  await phone.tap('Save');
  await phone.goBack();
  await phone.goBack();

  await openGoalCourse(phone);
  await expect(phone.getText('an FTP of 320 W')).toBeVisible();
  await phone.tap('Update my plan');
  await phone.tap('Done');

  await expect(phone.getText('Your finish time has moved')).toBeHidden();
  expect((await phone.waitUntilSynced()).plan.settings.goalEvent.estFinishS).toBeLessThan(14_000);
});

test('the list shows a rename and a deletion', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openCourseList(phone);
  await uploadCourse(phone, FONDO);

  await phone.tap('Rename');
  await phone.fill('Course name', 'Plan B');
  await phone.tap('Save');
  await expect(phone.page.getByRole('heading', { name: 'Plan B' })).toBeVisible();
  await phone.goBack();
  await phone.tap('Plan B');
  await phone.tap('Delete course');
  await phone.tap(/^Delete$/);

  await expect(phone.getButton('Choose a GPX file')).toBeVisible();
  await expect(phone.getButton('Plan B')).toBeHidden();
  expect((await phone.fetchFromServer('/v1/courses')).courses).toHaveLength(1);
});

test('editing the goal’s name keeps its course', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openCourseList(phone);
  await uploadCourse(phone, FONDO);
  await phone.tap('Use for my goal');
  await phone.tap('Done');
  const { goalEvent } = (await phone.waitUntilSynced()).plan.settings;
  await phone.goBack();
  await phone.goBack();
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('Lakes Gran Fondo');

  await phone.page.getByRole('textbox', { name: 'Distance' }).focus();
  await phone.fill('Name', 'Big day');
  await phone.tap('Save the name');

  await expect
    .poll(async () => (await phone.fetchFromServer()).plan.settings.goalEvent)
    .toMatchObject({ ...goalEvent, name: 'Big day' });
});

test('a free rider can upload a course once the trial has started', async ({ phone }) => {
  await phone.launchAs('free');
  await openGoalCourse(phone);
  await phone.tap(/free/i);
  await phone.tap('Start my 14-day free trial');

  await uploadCourse(phone, FONDO);

  await expect(phone.getButton('Decisive')).toContainText(/^2/);
});

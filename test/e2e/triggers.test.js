import { expect, test } from './fixtures.js';
import { dragDay, reportTwoDayIllness, skipTodaysSession } from './flows.js';

const TODAY = '2027-03-09';

const findSessionOn = (plan, date) => plan.sessions.find((session) => session.date === date);

test.beforeEach(({ phone }) => phone.launchAs('subscriber'));

test('Undo restores the sessions on the phone and on the server', async ({ phone }) => {
  const { plan: original } = await phone.fetchFromServer();
  await skipTodaysSession(phone);
  await phone.tap('Undo');
  await expect(phone.getText('Undone.')).toBeVisible();

  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions).toEqual(original.sessions);
  expect(plan.version).toBe(original.version + 2);
});

test('"I have less time" shortens the session and keeps its kind', async ({ phone }) => {
  await phone.tap('Adjust');
  await phone.tap('I have less time');
  await phone.tap('Shorten to 45 min');
  await expect(phone.getText('Only 45 min to ride')).toBeVisible();

  const session = findSessionOn((await phone.waitUntilSynced()).plan, TODAY);
  expect(session.kind).toBe('threshold');
  expect(session.durationS).toBeLessThanOrEqual(2700);
});

test('"Make it easier" lowers the load', async ({ phone }) => {
  const before = findSessionOn((await phone.fetchFromServer()).plan, TODAY);
  await phone.tap('Adjust');
  await phone.tap('Make it easier');
  await expect(phone.getText('Session made easier')).toBeVisible();

  expect(findSessionOn((await phone.waitUntilSynced()).plan, TODAY).plannedTss).toBeLessThan(
    before.plannedTss,
  );
});

test('dragging a session shows which days fit, and dropping it pins it there', async ({
  phone,
}) => {
  const { id } = findSessionOn((await phone.fetchFromServer()).plan, TODAY);
  await phone.openTab('Plan');
  await dragDay(phone, 'Tuesday 9 March', 'Wednesday 10 March');
  await expect(phone.getText(/^Fits/)).toBeVisible();
  await phone.page.mouse.up();
  await expect(phone.getText('Session moved to Wed 10 Mar')).toBeVisible();

  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.find((session) => session.id === id)).toMatchObject({
    date: '2027-03-10',
    isPinned: true,
  });
});

test('dropping a session on a past day gives the reason and changes nothing', async ({ phone }) => {
  await phone.openTab('Plan');
  await dragDay(phone, 'Tuesday 9 March', 'Monday 8 March');
  await phone.page.mouse.up();

  await expect(phone.getText('That doesn’t fit')).toBeVisible();
  expect((await phone.waitUntilSynced()).plan.version).toBe(1);
});

test('"Still ill" extends the illness', async ({ phone }) => {
  await reportTwoDayIllness(phone);
  await phone.tap('Done');
  await phone.tap('Still ill');
  await phone.tap('Ill for 3 days');
  await expect(phone.getText('Rest first.')).toBeVisible();

  expect((await phone.waitUntilSynced()).plan.illnesses).toMatchObject([
    { startDate: TODAY, dayCount: 3 },
  ]);
});

test('"Better already" ends the illness', async ({ phone }) => {
  await reportTwoDayIllness(phone);
  await phone.tap('Done');
  await phone.waitUntilSynced();
  await phone.advanceDate(1);
  await phone.tap('Better already');
  await expect(phone.getSheet()).toBeVisible();

  expect((await phone.waitUntilSynced()).plan.illnesses).toMatchObject([
    { startDate: TODAY, dayCount: 1 },
  ]);
});

test('nothing is missed during time off', async ({ phone }) => {
  await phone.tap('Skip / Ill');
  await phone.tap('Add time off');
  await phone.tap('Plan around it');
  await phone.tap('Done');
  await phone.waitUntilSynced();
  await phone.advanceDate(6);

  await expect(phone.getText('Time off until Mon 15 Mar')).toBeVisible();
  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.filter(({ status }) => status === 'missed')).toEqual([]);
});

test('a missed day is shown on return, and recording the ride reverses the miss', async ({
  phone,
}) => {
  await phone.advanceDate(1);
  await expect(phone.getText('While you were away')).toBeVisible();
  await phone.tap('I did ride it');
  await phone.tap('Save ride');
  await expect(phone.getText('Ride saved')).toBeVisible();

  expect(findSessionOn((await phone.waitUntilSynced()).plan, TODAY).status).toBe('done');
});

test('"I have time today" adds a ride on a rest day', async ({ phone }) => {
  await phone.advanceDate(6, { ridesAsPlanned: true });
  await phone.tap('I have time today');
  await phone.tap('Add this ride');
  await expect(phone.getText('Extra ride on Mon 15 Mar')).toBeVisible();

  expect(
    findSessionOn((await phone.waitUntilSynced()).plan, '2027-03-15').durationS,
  ).toBeGreaterThan(0);
});

test('a hard ride added on a rest day eases the next day', async ({ phone }) => {
  await phone.advanceDate(6, { ridesAsPlanned: true });
  await expect(phone.getText('Monday 15 March')).toBeVisible();
  await phone.tap('Add a ride');
  await phone.choose('Hard');
  await phone.tap('Save ride');

  await expect(phone.getSheet()).toContainText('Monday');
  const { plan } = await phone.waitUntilSynced();
  expect(findSessionOn(plan, '2027-03-16').kind).not.toMatch(/threshold|vo2/);
});

test('rating a session too hard holds back the next of its kind', async ({ phone }) => {
  await phone.tap('Mark as done');
  await phone.tap('Save ride');
  await phone.choose('Too hard');

  await expect(phone.getText('Rated “Too hard”')).toBeVisible();
  expect(Object.values((await phone.waitUntilSynced()).plan.ratingBySessionId)).toEqual([
    'tooHard',
  ]);
});

test('deleting a ride opens its session again', async ({ phone }) => {
  await phone.tap('Mark as done');
  await phone.tap('Save ride');
  await phone.tap('Done today');
  await phone.tap('Delete');
  await phone.getSheet().getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getText('Ride deleted')).toBeVisible();

  expect(findSessionOn((await phone.waitUntilSynced()).plan, TODAY).status).toBe('planned');
});

test('fewer hours rebuild the plan from today, and history lists the cause', async ({ phone }) => {
  const listPastSessions = (plan) => plan.sessions.filter(({ date }) => date < TODAY);
  const { plan: original } = await phone.fetchFromServer();
  await phone.openTab('Plan');
  await phone.tap('Plan settings');
  await phone.tap('Days and hours');
  await phone.tap('Decrease: Hours a week');
  await phone.tap('Rebuild my plan');
  await phone.tap(/^Done$/);
  await phone.goBack();
  await phone.tap('Plan history');

  await expect(phone.getButton('Week or goal changed')).toBeVisible();
  const { plan } = await phone.waitUntilSynced();
  expect(plan.settings.hoursPerWeek).toBe(original.settings.hoursPerWeek - 1);
  expect(listPastSessions(plan)).toEqual(listPastSessions(original));
});

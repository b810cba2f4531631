import { expect, test } from './fixtures.js';
import { dropNextResponse, reportTwoDayIllness, skipTodaysSession } from './flows.js';

async function listCauseTypes(phone) {
  const { planId } = await phone.fetchFromServer();
  const { versions } = await phone.fetchFromServer(`/v1/plans/${planId}/versions`);
  return versions.map(({ cause }) => cause.type);
}

test('Today and Plan open from the cache when the app starts offline', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await phone.launch();

  await expect(phone.getText('Threshold · key session')).toBeVisible();
  await phone.openTab('Plan');
  await expect(phone.page.getByRole('heading', { name: '8–14 Mar' })).toBeVisible();
});

test('an offline replan survives a restart, and the server computes the same plan', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await reportTwoDayIllness(phone);
  await phone.launch();
  await expect(phone.getText('1 change waiting to sync')).toBeVisible();
  const phonePlan = (await phone.readCache()).rider.plan;

  await phone.setOffline(false);

  expect((await phone.waitUntilSynced()).plan).toEqual(phonePlan);
});

test('a command whose answer is lost is applied once', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await dropNextResponse(phone, '**/triggers');

  await skipTodaysSession(phone);
  await expect(phone.getText('Session skipped')).toBeVisible();
  await phone.waitUntilSynced();

  expect(await listCauseTypes(phone)).toEqual(['skipSession', 'createPlan']);
  await phone.tap('Done');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('two phones that replan offline converge, and the refused change is reported', async ({
  phone,
  secondPhone,
}) => {
  await phone.launchAs('subscriber');
  await secondPhone.launchWithCredentials(await phone.readCredentials());
  await expect(secondPhone.getText('Threshold · key session')).toBeVisible();
  await phone.setOffline(true);
  await secondPhone.setOffline(true);
  await reportTwoDayIllness(phone);
  await skipTodaysSession(secondPhone);
  await secondPhone.tap('Done');

  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await secondPhone.setOffline(false);
  const { plan } = await secondPhone.waitUntilSynced();

  await expect(secondPhone.getText('A change was left out')).toBeVisible();
  await phone.launch();
  expect((await phone.waitUntilSynced()).plan).toEqual(plan);
});

test('a session done offline days ago is not left as missed', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await phone.tap('Mark as done');
  await phone.tap('Save ride');
  await phone.advanceDate(2);

  await phone.setOffline(false);

  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('done');
});

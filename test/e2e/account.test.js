import { readFile } from 'node:fs/promises';
import { readZipFile } from '../../server/test/support/uploads.js';
import { expect, test } from './fixtures.js';
import { openSettings, reportTwoDayIllness, signOut } from './flows.js';
import { buildFitFile } from './rideFiles.js';

const readReminders = async (phone) => (await phone.readAccountConditions()).reminders ?? [];

async function launchOnSettings(phone, demoRiderKey = 'free') {
  await phone.launchAs(demoRiderKey);
  await openSettings(phone);
}

async function returnToToday(phone) {
  await phone.goBack();
  await phone.goBack();
}

async function addPasskey(phone) {
  await launchOnSettings(phone);
  await phone.tap('Passkeys');
  await phone.tap('Add a passkey');
  await expect(phone.getText('Made on an iPhone')).toBeVisible();
}

test('a passkey signs the rider in again', async ({ phone }) => {
  await addPasskey(phone);
  await phone.goBack();
  await signOut(phone);

  await phone.tap('Sign in with a passkey');

  await expect(phone.getButton('Ride indoors')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ phone }) => {
  await addPasskey(phone);
  await phone.tap('Remove passkey');
  await phone.tap(/^Remove$/);
  await expect(phone.getText('No passkey yet')).toBeVisible();
  await phone.goBack();
  await signOut(phone);

  await phone.tap('Sign in with a passkey');

  await expect(phone.page.getByRole('alert')).toContainText('was removed');
});

test('units and appearance apply at once and outlive a restart', async ({ phone }) => {
  await launchOnSettings(phone);
  await phone.choose('Imperial');
  await phone.choose('Dark');
  await phone.waitUntilSynced();

  await phone.launch();

  await expect(phone.page.getByRole('heading', { name: 'Today', exact: true })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await phone.tap('Profile');
  await phone.tap('Your numbers');
  await expect(phone.getText(/^lb$/)).toBeVisible();
});

test('reminders follow a replan, and open their session', async ({ phone }) => {
  await launchOnSettings(phone, 'subscriber');
  await phone.toggle('Session reminder');
  await expect.poll(async () => (await readReminders(phone))[0]?.title).toMatch(/^Today: /);
  const remindersBefore = await readReminders(phone);
  await returnToToday(phone);
  await reportTwoDayIllness(phone);
  await phone.tap('Done');
  await expect.poll(() => readReminders(phone)).not.toEqual(remindersBefore);

  const [{ sessionId, title }] = await readReminders(phone);
  await phone.sendAccountEvent('reminderOpen', sessionId);

  await expect(phone.getButton(/^Back$/)).toBeVisible();
  await expect(phone.getText(title.replace('Today: ', ''))).toBeVisible();
});

test('a push message brings an import that changed the plan', async ({ phone }) => {
  await launchOnSettings(phone, 'subscriber');
  const tokenSaving = phone.page.waitForResponse('**/v1/push-token');
  await phone.toggle('Plan changes');
  await tokenSaving;

  const { token } = await phone.readCredentials();
  await phone.page.request.post(`${phone.apiUrl}/v1/imports?importId=import-01&fileName=a.fit`, {
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
    data: buildFitFile({ start: '2027-03-08T17:00:00Z', powerW: 240 }).buffer,
  });

  await expect(phone.getSheet()).toContainText('imported');
});

test('signing out warns of an activity that has not synced', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setOffline(true);
  await phone.tap('Add a ride');
  await phone.tap('Save ride');
  await phone.launch();
  await openSettings(phone);

  await phone.tap('Sign out');

  await expect(phone.getSheet()).toContainText('Not in your account yet: 1 activity');
});

test('the export saves an archive with the rides', async ({ phone }) => {
  await launchOnSettings(phone);
  const downloading = phone.page.waitForEvent('download');

  await phone.tap('Export all my data');

  const files = await readZipFile(await readFile(await (await downloading).path()));
  const { activities } = await phone.fetchFromServer();
  expect(JSON.parse(files['data/activities.json'])).toHaveLength(activities.length);
});

test('deleting the account signs out and ends its token', async ({ phone }) => {
  await launchOnSettings(phone);
  const { token } = await phone.readCredentials();
  await phone.tap('Delete account');
  await phone.tap('Delete my account');

  await phone.tap(/^Delete$/);

  await expect(phone.getButton('Send me a code')).toBeVisible();
  await expect(phone.callApi('/v1/rider', { token })).rejects.toThrow('401');
});

test('the web page deletes an account', async ({ phone, page, apiUrl }) => {
  await phone.callApi('/dev/riders/new', { body: { timeZone: 'UTC' } });
  await page.goto(`${apiUrl}/delete-account`);
  await phone.fill('E-mail address', 'new@example.com');
  await phone.tap('Send me a code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await phone.fill('Code', await phone.readLatestCode());

  await phone.tap('Delete my account for good');

  await expect(phone.getText('Your account is deleted')).toBeVisible();
});

import { expect, test } from './fixtures.js';
import { requestCode, signInByEmail, skipTodaysSession, openSettings, signOut } from './flows.js';

test('a wrong code shows an error and holds back a new code', async ({ phone }) => {
  await phone.launch();
  await requestCode(phone, 'rider@example.com');
  await phone.fill(
    'Sign-in code',
    (await phone.readLatestCode()) === '000000' ? '111111' : '000000',
  );

  await expect(phone.page.getByRole('alert')).toContainText('wrong or has expired');
  await expect(phone.getButton('New code in')).toBeDisabled();
});

test('a refused token returns to sign-in, and the outbox syncs after the next one', async ({
  phone,
}) => {
  await phone.launchAs('subscriber');
  await phone.setOffline(true);
  await skipTodaysSession(phone);
  const { token } = await phone.readCredentials();
  await phone.callApi('/v1/auth/sessions/current', { method: 'DELETE', token });
  await phone.setOffline(false);

  await expect(phone.getText('Please sign in again')).toBeVisible();
  await signInByEmail(phone, 'subscriber@example.com');
  await expect(phone.getText('Rest day')).toBeVisible();

  const { plan } = await phone.waitUntilSynced();
  expect(plan.sessions.find(({ date }) => date === '2027-03-09').status).toBe('skipped');
});

test('the next rider on a phone sees nothing of the previous one', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await openSettings(phone);
  await signOut(phone);
  await signInByEmail(phone, 'other@example.com');

  await expect(phone.page.getByRole('heading', { name: /What are you/ })).toBeVisible();
  expect((await phone.readCache()).rider.plan).toBeNull();
});

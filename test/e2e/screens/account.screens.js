import { openSettings, signOut, skipTodaysSession } from '../flows.js';
import { defineTour, scrollDown } from './capture.js';
import { setFailingMethods, waitForAlert } from './failures.js';
import { captureQueryStates } from './queryStates.js';

const DAY_MS = 86_400_000;

async function overrideCapabilities({ page }, overrides) {
  await page.route('**/v1/capabilities', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

async function readNowMs(phone) {
  return Date.now() + Number(await phone.readSharedValue('preview:clockOffsetMs'));
}

// Relaunches `offsetDayCount` days after the expiry, with the sessions until then done as planned.
async function advanceToExpiry(phone, offsetDayCount) {
  const { user } = await phone.fetchFromServer();
  const nowMs = await readNowMs(phone);
  const remainingDayCount = Math.round((Date.parse(user.subscriptionExpiresAt) - nowMs) / DAY_MS);
  await phone.advanceDate(remainingDayCount + offsetDayCount, { ridesAsPlanned: true });
  await phone.waitUntilSynced();
  await phone.launch();
}

defineTour('profile and settings', async (phone, capture) => {
  await phone.launchAs('subscriber');
  await phone.tap('Profile');
  await capture('profile');
  await phone.tap('Your numbers');
  await capture('numbers');
  await phone.goBack();
  await phone.tap('Subscription');
  await capture('subscription');
  await phone.goBack();
  await phone.tap('Settings');
  await phone.toggle('Session reminder');
  await capture('app-settings');
  await phone.setAccountConditions({ areNotificationsAllowed: false });
  await phone.toggle('Plan changes');
  await phone.getButton(/settings$/i).scrollIntoViewIfNeeded();
  await capture('app-settings-blocked');
  await scrollDown(phone, 2000);
  await capture('app-settings-end');
  await phone.tap('licences');
  await capture('licences');
  await phone.tap('@babel/core');
  await capture('licence');
  await phone.launch();
  await openSettings(phone);
  await phone.tap('Delete account');
  await capture('delete-account');
  await phone.tap('Delete my account');
  await capture('delete-account-confirm');
});

defineTour('passkeys', async (phone, capture) => {
  await phone.launchAs('free');
  await overrideCapabilities(phone, { hasPasskeys: false, hasPush: false });
  await phone.launch();
  await openSettings(phone);
  await phone.getText('Not available in this version').scrollIntoViewIfNeeded();
  await capture('app-settings-no-push');
  await phone.tap('Passkeys');
  await phone.getText('Passkeys aren’t available here').waitFor();
  await capture('passkeys-unavailable');
  await phone.page.unrouteAll();
  await phone.launch();
  await openSettings(phone);
  await captureQueryStates(phone, capture, {
    name: 'passkeys',
    url: '**/v1/passkeys',
    open: () => phone.tap('Passkeys'),
  });
  await capture('passkeys-empty');
  await phone.tap('Add a passkey');
  await phone.getText('Passkey added.').waitFor();
  await phone.getText('Passkey added.').waitFor({ state: 'hidden' });
  await capture('passkeys');
  await phone.setOffline(true);
  await phone.tap(/^Remove/);
  await capture('passkeys-remove');
  await phone.tap(/^Remove/);
  await phone.page.getByRole('alert').waitFor();
  await capture('passkeys-offline');
  await phone.goBack();
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await phone.tap(/^Delete$/);
  await phone.page.getByRole('alert').waitFor();
  await capture('delete-account-offline');
  await phone.tap('Export all my data');
  await phone.page.getByRole('alert').nth(1).waitFor();
  await scrollDown(phone, 2000);
  await capture('account-export-offline');
  await phone.goBack();
  await phone.choose('Imperial');
  await phone.tap('Sign out');
  await capture('sign-out-unsynced');
  await phone.tap('Cancel');
  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await phone.page.route('**/v1/account/export', () => {});
  await phone.tap('Export all my data');
  await capture('account-exporting');
  await setFailingMethods(phone, ['keyValueStorage.setItem']);
  await phone.choose('Metric');
  await phone.getText('storage is full').waitFor();
  await capture('toast-storage-full');
  await setFailingMethods(phone, []);
  await phone.getText('storage is full').waitFor({ state: 'hidden' });
  await phone.tap('Sign out');
  await capture('sign-out');
  await phone.tap('Cancel');
  await signOut(phone);
  await phone.setAccountConditions({ passkeyKeys: [] });
  await phone.tap('Sign in with a passkey');
  await capture('sign-in-no-passkey');
});

defineTour('purchases', async (phone, capture) => {
  await phone.launchAs('free');
  await skipTodaysSession(phone);
  await capture('paywall-teaser');
  await phone.launch();
  await phone.tap('Profile');
  await phone.tap('Subscription');
  await capture('paywall-plans');
  await phone.tap('Restore purchases');
  await waitForAlert(phone);
  await capture('paywall-nothing-to-restore');
  await phone.choose(/Yearly/);
  await phone.setAccountConditions({ storeMode: 'failing' });
  await phone.tap('Subscribe for');
  await capture('paywall-failed');
  await phone.setAccountConditions({ storeMode: 'pending' });
  await phone.tap('Try again');
  await scrollDown(phone, 2000);
  await capture('paywall-pending');
  await phone.setAccountConditions({ storeMode: 'working' });
  await phone.page.route('**/v1/subscription/purchases', (route) => route.abort());
  await phone.tap('Try again');
  await phone.getText('The store has your purchase').waitFor();
  await capture('paywall-unconfirmed');
  await phone.goBack();
  await phone.setSubscription('trial');
  await phone.tap('Subscription');
  await capture('subscription-trial');
  await phone.goBack();
  await phone.setAccountConditions({ storeMode: 'absent' });
  await phone.setSubscription('expired');
  await phone.tap('Subscription');
  await phone.getText('Purchases are unavailable').scrollIntoViewIfNeeded();
  await capture('paywall-no-store');
  await phone.goBack();
  await phone.setOffline(true);
  await phone.tap('Subscription');
  await phone.getText('Prices didn’t load').scrollIntoViewIfNeeded();
  await capture('paywall-offline');
  await phone.page.route('**/v1/capabilities', () => {});
  await phone.setOffline(false);
  await phone.launch();
  await phone.tap('Profile');
  await phone.tap('Subscription');
  await phone.page.getByRole('progressbar', { name: 'Loading' }).scrollIntoViewIfNeeded();
  await capture('paywall-loading');
});

defineTour('the end of a trial and of a subscription', async (phone, capture) => {
  await phone.launchAs('runner');
  await phone.setSubscription('trial');
  await advanceToExpiry(phone, -2);
  await phone.getButton('See the plans').waitFor();
  await capture('today-trial-ending');
  await overrideCapabilities(phone, { hasStore: false });
  await advanceToExpiry(phone, 1);
  await phone.getText('aren’t on sale').waitFor();
  await capture('today-expired-no-store');
  await phone.page.unrouteAll();
  await phone.launch();
  await phone.getButton('See the plans').waitFor();
  await capture('today-expired');
  await phone.setSubscription('active');
  // The dev server's subscription lasts a year, which is too long to simulate.
  const subscriptionExpiresAt = new Date((await readNowMs(phone)) + DAY_MS).toISOString();
  await phone.page.route('**/v1/rider', async (route) => {
    const response = await route.fetch();
    const state = await response.json();
    const json = { ...state, user: { ...state.user, subscriptionExpiresAt } };
    await route.fulfill({ response, json });
  });
  await phone.launch();
  await phone.getButton('Manage it').waitFor();
  await capture('today-subscription-ending');
});

defineTour('web pages', async ({ page, apiUrl }, capture) => {
  for (const path of ['delete-account', 'privacy', 'terms']) {
    await page.goto(`${apiUrl}/${path}`);
    await capture(`page-${path}`);
  }
});

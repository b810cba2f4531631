import { expect, test } from './fixtures.js';
import { skipTodaysSession } from './flows.js';

const readStatus = async (phone) => (await phone.fetchFromServer()).user.subscription;

async function chooseMonthlyPlan(phone) {
  await phone.launchAs('free');
  await skipTodaysSession(phone);
  await phone.choose(/Monthly/);
}

for (const [storeMode, message] of [
  ['failing', 'Nothing was charged'],
  ['timing out', 'took too long'],
]) {
  test(`a ${storeMode} store leaves the rider free, and the retry buys`, async ({ phone }) => {
    await chooseMonthlyPlan(phone);
    await phone.setAccountConditions({ storeMode });
    await phone.tap('Subscribe for £9.99 a month');
    await expect(phone.page.getByRole('alert')).toContainText(message);
    expect(await readStatus(phone)).toBe('none');

    await phone.setAccountConditions({ storeMode: 'working' });
    await phone.tap('Try again');

    await expect(phone.getText('Session skipped')).toBeVisible();
    expect(await readStatus(phone)).toBe('active');
  });
}

test('a pending purchase unlocks once the store reports it paid', async ({ phone }) => {
  await chooseMonthlyPlan(phone);
  await phone.setAccountConditions({ storeMode: 'pending' });
  await phone.tap('Subscribe for');
  await expect(phone.getText('Waiting for your payment')).toBeVisible();
  expect(await readStatus(phone)).toBe('none');

  const { receipt } = await phone.callApi('/dev/store/sales', { body: { planId: 'monthly' } });
  await phone.sendAccountEvent('entitlementChange', receipt);

  await expect(phone.getText('Session skipped')).toBeVisible();
});

test('without a store the trial works, and the paywall says so', async ({ phone }) => {
  await phone.launchAs('free');
  await phone.setAccountConditions({ storeMode: 'absent' });
  await skipTodaysSession(phone);
  await expect(phone.getText('Purchases are unavailable')).toBeVisible();

  await phone.tap('Start my 14-day free trial');

  await expect.poll(() => readStatus(phone)).toBe('trial');
});

test('expiry freezes the plan, and a restored purchase replans once', async ({ phone }) => {
  await phone.launchAs('subscriber');
  await phone.setSubscription('expired');
  await phone.advanceDate(1);
  await phone.tap('See what adapting does');
  const { version } = (await phone.waitUntilSynced()).plan;
  const { receipt } = await phone.callApi('/dev/store/sales', { body: { planId: 'yearly' } });
  await phone.setAccountConditions({ receipts: [receipt] });

  await phone.tap('Restore purchases');

  await expect(phone.getText('Your plan adapts again')).toBeVisible();
  expect((await phone.waitUntilSynced()).plan.version).toBe(version + 1);
});

test('the dev panel sets the subscription and the store', async ({ page, apiUrl, previewUrl }) => {
  await page.goto(`${previewUrl}/preview.html?api=${apiUrl}`);
  const app = page.frameLocator('iframe');
  const subscriptionRow = app.getByRole('button', { name: /^Subscription/ });
  await page.getByRole('button', { name: 'Free rider' }).click();
  await app.getByRole('button', { name: 'Profile' }).click();

  for (const [status, expectedText] of [
    ['trial', 'Free trial'],
    ['active', 'Subscribed'],
    ['expired', 'Ended'],
    ['none', 'Free plan'],
  ]) {
    await page.getByRole('button', { name: status, exact: true }).click();
    await expect(subscriptionRow).toContainText(expectedText);
  }
  await page.getByRole('combobox', { name: /^Store/ }).selectOption('failing');
  await subscriptionRow.click();

  await expect(app.getByText('Prices didn’t load')).toBeVisible();
});

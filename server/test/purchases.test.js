import { describe, expect, test } from 'vitest';
import { refreshPurchases } from '../src/services/purchases.js';
import { addMilliseconds, DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const getStore = () => server.dependencies.billingVerifier;
const getStatus = async (phone) => (await phone.getState()).user.subscription;

async function subscribeMonthly() {
  const phone = await signInPhone(server);
  const receipt = getStore().sell('monthly');
  await phone.verifyPurchase(receipt).expect(200);
  return { phone, receipt };
}

describe('a receipt', () => {
  test('gives the entitlement that the store reports', async () => {
    const { phone } = await subscribeMonthly();

    expect((await phone.getState()).user).toMatchObject({
      subscription: 'active',
      subscriptionExpiresAt: '2027-03-31T12:00:00.000Z',
      willSubscriptionRenew: true,
    });
  });

  test('changes nothing when it is sent again', async () => {
    const { phone, receipt } = await subscribeMonthly();
    const state = await phone.getState();

    await phone.verifyPurchase(receipt).expect(200, state);
  });

  test.each([
    ['that the store does not know', () => 'forged', 400, 'invalidReceipt'],
    [
      'that is unpaid',
      (store) => store.sell('monthly', { isPending: true }),
      409,
      'purchasePending',
    ],
  ])('%s leaves the rider free', async (_name, createReceipt, status, code) => {
    const phone = await signInPhone(server);

    expectError(await phone.verifyPurchase(createReceipt(getStore())), status, code);
    expect(await getStatus(phone)).toBe('none');
  });

  test('leaves the rider free while the store fails', async () => {
    const phone = await signInPhone(server);
    getStore().isFailing = true;

    expectError(await phone.verifyPurchase(getStore().sell('yearly')), 503, 'storeUnavailable');
    expect(await getStatus(phone)).toBe('none');
  });

  test('is refused by a server without a store', async () => {
    const phone = await signInPhone(server);
    server.dependencies.billingVerifier = null;

    expectError(await phone.verifyPurchase('any'), 409, 'storeNotConfigured');
  });

  test('unlocks only one account', async () => {
    const { receipt } = await subscribeMonthly();
    const otherPhone = await signInPhone(server, { email: 'other@example.com' });

    expectError(await otherPhone.verifyPurchase(receipt), 409, 'purchaseInUse');
  });

  test('that has expired does not end a trial', async () => {
    const { phone } = await onboardRider(server);
    const expiresAt = addMilliseconds(server.clock.now(), -DAY_MS);

    await phone.verifyPurchase(getStore().sell('monthly', { expiresAt })).expect(200);

    expect(await getStatus(phone)).toBe('trial');
  });

  test('that has expired does not end a later purchase', async () => {
    const { phone } = await subscribeMonthly();
    const expiresAt = addMilliseconds(server.clock.now(), -DAY_MS);

    await phone.verifyPurchase(getStore().sell('monthly', { expiresAt })).expect(200);

    expect(await getStatus(phone)).toBe('active');
  });
});

describe('a subscription that expires on 31 March at 12:00', () => {
  test.each([
    ['stays active while its renewal is awaited', true, '2027-03-31T12:30:00Z', 'active'],
    ['ends when its renewal is a day overdue', true, '2027-04-01T12:00:00Z', 'expired'],
    ['ends on time if it was cancelled', false, '2027-03-31T12:00:00Z', 'expired'],
  ])('%s', async (_name, willRenew, instant, expectedStatus) => {
    const phone = await signInPhone(server);
    await phone.verifyPurchase(getStore().sell('monthly', { willRenew })).expect(200);

    server.clock.setInstant(instant);

    expect(await getStatus(phone)).toBe(expectedStatus);
  });
});

describe('the hourly refresh', () => {
  test('extends a subscription that the store has renewed', async () => {
    const { phone, receipt } = await subscribeMonthly();
    server.clock.setInstant('2027-03-31T11:00:00Z');
    getStore().change(receipt, { expiresAt: new Date('2027-04-30T12:00:00Z') });

    await refreshPurchases(server.dependencies);

    server.clock.setDate('2027-04-10');
    expect(await getStatus(phone)).toBe('active');
  });

  test('ends a refunded subscription within a day', async () => {
    const { phone, receipt } = await subscribeMonthly();
    getStore().change(receipt, { expiresAt: server.clock.now(), willRenew: false });
    server.clock.advance(DAY_MS);

    await refreshPurchases(server.dependencies);

    expect(await getStatus(phone)).toBe('expired');
  });

  test('keeps the entitlement while the store fails', async () => {
    const { phone } = await subscribeMonthly();
    getStore().isFailing = true;
    server.clock.advance(DAY_MS);

    expect(await refreshPurchases(server.dependencies)).toMatchObject({ failedCount: 1 });
    expect(await getStatus(phone)).toBe('active');
  });
});

test('resubscribing replans what was missed, once', async () => {
  const { phone, planId } = await onboardRider(server);
  const reconcileActivities = async () =>
    (await phone.sendTrigger(planId, { type: 'reconcileActivities' }).expect(200)).body.plan;
  server.clock.setDate('2027-03-19');
  const frozenPlan = await reconcileActivities();

  await phone.verifyPurchase(getStore().sell('monthly')).expect(200);

  expect((await reconcileActivities()).version).toBe(frozenPlan.version + 1);
  expect((await reconcileActivities()).version).toBe(frozenPlan.version + 1);
});

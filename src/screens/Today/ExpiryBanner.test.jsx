import { addDays } from '@peakward/training';
import { act, render, screen } from '@testing-library/react-native';
import { buildRiderState, TODAY } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';
import { selectExpiryNotice } from './selectExpiryNotice';

const MONTHLY_PLAN = { id: 'monthly', period: 'month', price: 9.99, priceText: '£9.99' };

const buildUser = (subscription, remainingDayCount, willSubscriptionRenew = false) => ({
  subscription,
  subscriptionExpiresAt: `${addDays(TODAY, remainingDayCount)}T12:00:00Z`,
  willSubscriptionRenew,
});

const findNotice = (user, preferences = {}) =>
  selectExpiryNotice.resultFunc(user, user.subscription, TODAY, preferences);

async function renderToday(user, { hasStore = true } = {}) {
  const services = createTestServices(buildRiderState(user), { '/v1/capabilities': { hasStore } });
  services.billing.getPlans = async () => [MONTHLY_PLAN];
  services.browser = { openStoreSubscriptions: jest.fn() };
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await screen.findByText('Other ways to train');
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test.each([
  ['a trial in its last 3 days', buildUser('trial', 2)],
  ['a cancelled subscription in its last 3 days', buildUser('active', 2)],
  ['an expiry 14 days ago', buildUser('expired', -14)],
  ['a renewal that failed', buildUser('expired', -2, true)],
])('%s has a notice', (_name, user) => {
  expect(findNotice(user)).toMatchObject({ status: user.subscription });
});

test.each([
  ['a rider who never had a trial', { subscription: 'none', subscriptionExpiresAt: null }],
  ['a trial before its last 3 days', buildUser('trial', 3)],
  ['a subscription that will renew', buildUser('active', 1, true)],
  ['an expiry 15 days ago', buildUser('expired', -15)],
])('%s has no notice', (_name, user) => {
  expect(findNotice(user)).toBeNull();
});

test('dismissing the notice before the expiry does not hide the one after it', () => {
  const preferences = { dismissedExpiryNoticeId: findNotice(buildUser('trial', 0)).id };

  expect(findNotice(buildUser('expired', 0), preferences)).not.toBeNull();
});

test('the notice of an ending trial leads to the plans', async () => {
  await renderToday(buildUser('trial', 2));
  expect(screen.getByText('Your trial ends on Thursday')).toBeOnTheScreen();

  await pressButton('See the plans');

  expect(await screen.findByRole('radio', { name: /Monthly/ })).toBeOnTheScreen();
});

test('the notice of a cancelled subscription leads to its management', async () => {
  await renderToday(buildUser('active', 1));
  expect(screen.getByText('Your subscription ends tomorrow')).toBeOnTheScreen();

  await pressButton('Manage it');

  expect(await screen.findByText('Manage in your app store')).toBeOnTheScreen();
});

test('without a store, the notice says so and offers no plans', async () => {
  await renderToday(buildUser('trial', 0), { hasStore: false });

  expect(await screen.findByText(/aren’t on sale in this version/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See the plans' })).toBeNull();
});

test('"Got it" hides the notice', async () => {
  await renderToday(buildUser('expired', -1));
  expect(screen.getByText('Your plan has stopped adapting')).toBeOnTheScreen();

  await pressButton('Got it');

  expect(screen.queryByText('Your plan has stopped adapting')).toBeNull();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

const MONTHLY_PLAN = { id: 'monthly', period: 'month', price: 9.99, priceText: '£9.99' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

// The server answers with `riderState` as it is at the time of each request.
async function openProfile(riderState) {
  const services = createTestServices(riderState, { '/v1/capabilities': { hasStore: true } });
  services.billing.getPlans = async () => [MONTHLY_PLAN];
  services.billing.onEntitlementChange = jest.fn(() => () => {});
  render(<App services={services} />);
  await pressButton('Profile');
  return services;
}

test('a timed-out purchase that the store later reports as paid closes the paywall', async () => {
  const riderState = buildRiderState({ subscription: 'none' });
  const { billing } = await openProfile(riderState);
  billing.purchase = () => Promise.reject({ code: 'timeout' });
  await pressButton(/^Subscription/);
  await pressButton(/^Subscribe for/);
  await screen.findByRole('button', { name: 'Try again' });

  riderState.user.subscription = 'active';
  const [reportReceipt] = billing.onEntitlementChange.mock.lastCall;
  await act(() => reportReceipt('receipt-1'));

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test.each([
  ['2027-03-11T12:00:00Z', '9 days left'],
  ['2027-03-02T12:00:00Z', 'Ends today'],
])('a trial that expires at %s shows "%s"', async (subscriptionExpiresAt, expectedText) => {
  await openProfile(buildRiderState({ subscription: 'trial', subscriptionExpiresAt }));

  await pressButton(/^Subscription/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a runner is not offered virtual racing', async () => {
  const riderState = buildRiderState({ subscription: 'none' });
  const settings = { ...riderState.plan.settings, sport: 'run' };
  await openProfile({ ...riderState, plan: { ...riderState.plan, settings } });

  await pressButton(/^Subscription/);

  expect(screen.getByText('Course analysis')).toBeOnTheScreen();
  expect(screen.queryByText('Virtual racing')).toBeNull();
});

test('saving a weight in pounds sends kilograms, and no unchanged FTP', async () => {
  const { http } = await openProfile(buildRiderState({ units: 'imperial' }));
  await pressButton(/^Your numbers/);
  http.fetch.mockClear();

  fireEvent.changeText(screen.getByLabelText(/^Weight/), '150');
  await pressButton('Save');

  const [request] = http.fetch.mock.calls.find(([{ method }]) => method !== 'GET');
  expect((await request.json()).profile).toEqual({ weightKg: expect.closeTo(68.04) });
});

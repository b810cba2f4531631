import { listOffers } from './listOffers';

const MONTHLY = { id: 'monthly', period: 'month', price: 10, priceText: '£10.00' };
const YEARLY = { id: 'yearly', period: 'year', price: 80, priceText: '£80.00' };

test('the saving of the yearly plan is rounded down', () => {
  expect(listOffers([YEARLY, MONTHLY], false)[0].badge).toBe('Save 33%');
});

test('a yearly plan that is no cheaper claims no saving', () => {
  expect(listOffers([{ ...YEARLY, price: 120 }, MONTHLY], false)[0].badge).toBeUndefined();
});

test('without a store, the trial is the only offer', () => {
  expect(listOffers([], true)).toMatchObject([{ planId: null }]);
});

import { describeWeekTotals } from './describeWeekTotals';

const TODAY = '2027-03-09';
const EMPTY_WEEK = {
  startDate: '2027-03-08',
  plannedDurationS: 0,
  plannedTss: 0,
  riddenDurationS: 0,
  riddenTss: 0,
};
const PLANNED = { plannedDurationS: 28_800, plannedTss: 400 };
const RIDDEN = { riddenDurationS: 3600, riddenTss: 50 };

test.each([
  ['a future week', { ...PLANNED, startDate: '2027-03-15' }, '8:00 h · 400 TSS'],
  ['a week that has begun', { ...PLANNED, ...RIDDEN }, '1:00 of 8:00 h · 50 of 400 TSS'],
  ['a week with only unplanned rides', RIDDEN, '1:00 h · 50 TSS'],
  ['a week without sessions or rides', {}, 'No training'],
])('the totals of %s', (_description, overrides, expected) => {
  expect(describeWeekTotals({ ...EMPTY_WEEK, ...overrides }, TODAY)).toBe(expected);
});

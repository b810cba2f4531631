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
  ['a future week', '8:00 h · 400 TSS', { ...PLANNED, startDate: '2027-03-15' }],
  ['a week that has begun', '1:00 of 8:00 h · 50 of 400 TSS', { ...PLANNED, ...RIDDEN }],
  ['a week with only unplanned rides', '1:00 h · 50 TSS', RIDDEN],
  ['a week without sessions or rides', 'No training', {}],
])('the totals of %s read "%s"', (_description, expected, overrides) => {
  expect(describeWeekTotals({ ...EMPTY_WEEK, ...overrides }, TODAY)).toBe(expected);
});

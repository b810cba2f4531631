import { addDays } from '@peakward/training';
import { findTrend, selectPeriodDays } from './fitnessPeriods';

const TODAY = '2027-03-09';

const buildDays = (firstOffset, dayCount, getValues = () => ({})) =>
  Array.from({ length: dayCount }, (_unused, index) => ({
    date: addDays(TODAY, firstOffset + index),
    fitness: 40,
    form: 0,
    ...getValues(index),
  }));

const FITNESS = { pastDays: buildDays(-400, 380), planDays: buildDays(-20, 84), today: TODAY };

test('six weeks reach back before the plan began', () => {
  const days = selectPeriodDays('sixWeeks', FITNESS);
  expect([days.length, days[0].date]).toEqual([42, '2027-02-10']);
});

test('a year runs on to the goal', () => {
  expect(selectPeriodDays('year', FITNESS)).toHaveLength(365 + 63);
});

test.each([
  ['building', (index) => ({ fitness: 40 + index / 4 })],
  ['easing', (index) => ({ fitness: 40 - index / 4 })],
  ['steady', undefined],
  ['tired', () => ({ form: -35 })],
])('the trend is %s', (expected, getValues) => {
  expect(findTrend(buildDays(-20, 84, getValues), TODAY)).toBe(expected);
});

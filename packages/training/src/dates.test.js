import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekStartDate,
  isLocalDate,
  listDates,
  toDate,
  toDay,
} from './dates.js';

const DAY_MS = 86_400_000;

describe('toDate and toDay', () => {
  it('agree with the built-in calendar on every day from 1899 to 2101', () => {
    for (let day = -25_932; day <= 48_212; day += 1) {
      const expected = new Date(day * DAY_MS).toISOString().slice(0, 10);

      assert.equal(toDate(day), expected);
      assert.equal(toDay(expected), day);
    }
  });
});

describe('addDays', () => {
  it('crosses a leap day', () => assert.equal(addDays('2028-02-28', 2), '2028-03-01'));
  it('goes back across a new year', () => assert.equal(addDays('2027-01-01', -1), '2026-12-31'));
});

describe('countDaysBetween', () => {
  it('is negative for an earlier second date', () => {
    assert.equal(countDaysBetween('2027-05-23', '2027-03-01'), -83);
  });
});

describe('getWeekday', () => {
  it('is 0 on a Sunday', () => assert.equal(getWeekday('2027-05-23'), 0));
});

describe('getWeekStartDate', () => {
  it('puts a Sunday in the week of the Monday before it', () => {
    assert.equal(getWeekStartDate('2027-05-23'), '2027-05-17');
  });

  it('leaves a Monday as it is', () => assert.equal(getWeekStartDate('2027-05-17'), '2027-05-17'));
});

describe('isLocalDate', () => {
  it('accepts a leap day', () => assert.equal(isLocalDate('2028-02-29'), true));

  for (const value of [
    '2027-02-29',
    '2027-13-01',
    '2027-3-1',
    '2027-03-01T00:00Z',
    20270301,
    null,
  ]) {
    it(`rejects ${value}`, () => assert.equal(isLocalDate(value), false));
  }
});

describe('listDates', () => {
  it('lists each day once across month ends and a leap day', () => {
    const expected = Array.from({ length: 400 }, (_, index) => addDays('2027-12-30', index));

    assert.deepEqual(listDates('2027-12-30', expected[399]), expected);
  });

  it('is empty when the last date is before the first', () => {
    assert.deepEqual(listDates('2027-03-02', '2027-03-01'), []);
  });
});

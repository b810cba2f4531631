import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '../dates.js';
import { summarizeRecovery } from './summarizeRecovery.js';

const TODAY = '2027-03-09';

function buildReading(daysAgo, values) {
  const defaults = { hrvMs: 60, restingHr: 50, sleepMin: null, breathRate: null };
  return {
    date: addDays(TODAY, -daysAgo),
    source: 'health',
    hrvMetric: 'rmssd',
    ...defaults,
    ...values,
  };
}

// Over 30 days, HRV is 60 ± 5.09 and resting heart rate 50 ± 2.03.
function buildHistory(dayCount, values) {
  return Array.from({ length: dayCount }, (_, index) => {
    const sign = index % 2 === 0 ? 1 : -1;
    return buildReading(index + 1, { hrvMs: 60 + 5 * sign, restingHr: 50 + 2 * sign, ...values });
  });
}

const summarizeReadings = (readings, activities = []) =>
  summarizeRecovery(readings, { today: TODAY, activities });
const assessToday = (history, values) =>
  summarizeReadings([...history, buildReading(0, values)]).days.at(-1);

describe('the daily status', () => {
  for (const [hrvMs, restingHr, expectedStatus] of [
    [54, 53, 'low'],
    [55, 53, 'normal'],
    [54, 52, 'normal'],
    [60, 50, 'good'],
    [59, 50, 'normal'],
    [60, 51, 'normal'],
    [null, 58, 'incomplete'],
    [40, null, 'incomplete'],
  ]) {
    it(`is ${expectedStatus} at ${hrvMs} ms and ${restingHr} bpm`, () => {
      assert.equal(assessToday(buildHistory(30), { hrvMs, restingHr }).status, expectedStatus);
    });
  }

  it('is calibrating, with 1 day to go, after 13 days', () => {
    const { status, calibrationDaysLeft } = assessToday(buildHistory(13));
    assert.deepEqual([status, calibrationDaysLeft], ['calibrating', 1]);
  });

  it('is given after 14 days', () => {
    assert.equal(assessToday(buildHistory(14)).status, 'good');
  });

  for (const change of [{ hrvMetric: 'sdnn' }, { hrvOrigin: 'ring' }, { source: 'file' }]) {
    it(`recalibrates after a change of ${Object.keys(change)}`, () => {
      assert.equal(assessToday(buildHistory(30), change).calibrationDaysLeft, 14);
    });
  }

  it('keeps the established source when a second one joins', () => {
    const history = [...buildHistory(30), buildReading(0, { source: 'analysisSite', hrvMs: 20 })];
    const { source, hrvMs } = assessToday(history);
    assert.deepEqual([source, hrvMs], ['health', 60]);
  });

  it('combines the HRV of one source with the resting heart rate of another', () => {
    const restingHrOnly = { source: 'file', hrvMs: null };
    const history = [
      ...buildHistory(30, { restingHr: null }),
      ...buildHistory(30, restingHrOnly),
      buildReading(0, { ...restingHrOnly, restingHr: 58 }),
    ];
    assert.equal(assessToday(history, { hrvMs: 40, restingHr: null }).status, 'low');
  });
});

describe('a measure', () => {
  it('has the norm of the 30 days before the latest day', () => {
    const outliers = [buildReading(31, { hrvMs: 200 }), buildReading(0, { hrvMs: 20 })];
    const [hrv] = summarizeReadings([...buildHistory(30), ...outliers]).measures;
    assert.deepEqual(hrv.norm, { mean: 60, min: 55, max: 65 });
  });

  it('keeps its norm on a day that lacks its value', () => {
    const [hrv] = summarizeReadings([
      ...buildHistory(30),
      buildReading(0, { hrvMs: null }),
    ]).measures;
    assert.deepEqual([hrv.value, hrv.norm.mean], [null, 60]);
  });

  it('has a trend of 8 weeks', () => {
    const [{ trend }] = summarizeReadings([...buildHistory(90), buildReading(0)]).measures;
    assert.deepEqual([trend.length, trend.at(-1).date], [56, TODAY]);
  });
});

describe('the response to rides', () => {
  const buildActivity = (daysAgo, rideType, sport = 'cycle') => ({
    date: addDays(TODAY, -daysAgo),
    rideType,
    sport,
  });
  const listCounts = ({ responses }) => responses.map(({ rideCount }) => rideCount);

  it('is the mean change from the norm on the next morning', () => {
    const mornings = [0, 40, 80];
    const readings = Array.from({ length: 120 }, (_, daysAgo) =>
      buildReading(daysAgo, mornings.includes(daysAgo) ? { hrvMs: 54, restingHr: 53 } : {}),
    );
    const activities = mornings.map((daysAgo) => buildActivity(daysAgo + 1, 'hard'));
    assert.deepEqual(summarizeReadings(readings, activities).responses[0], {
      sport: 'cycle',
      rideType: 'hard',
      rideCount: 3,
      hrvChangePct: -10,
      restingHrChangeBpm: 3,
    });
  });

  it('has no figure from two rides', () => {
    const activities = [buildActivity(2, 'hard'), buildActivity(4, 'hard')];
    assert.equal(summarizeReadings(buildHistory(30), activities).responses[0].hrvChangePct, null);
  });

  it('counts only the hardest activity of a day, under its sport', () => {
    const activities = [buildActivity(2, 'easy'), buildActivity(2, 'hard', 'run')];
    assert.deepEqual(
      listCounts(summarizeReadings(buildHistory(30), activities)),
      [0, 0, 0, 1, 0, 0],
    );
  });

  it('leaves out a ride whose next morning has no norm', () => {
    const summary = summarizeReadings(buildHistory(30), [buildActivity(25, 'hard')]);
    assert.equal(summary.responses[0].rideCount, 0);
  });
});

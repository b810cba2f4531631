import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '../dates.js';
import { calculateFitnessHistory, summarizeHistory } from './fitnessHistory.js';

const TODAY = '2027-03-01';

const buildRide = (ageDays, fields) => ({
  date: addDays(TODAY, -ageDays),
  durationS: 3600,
  tss: 50,
  ...fields,
});
const buildDailyRides = (dayCount) => Array.from({ length: dayCount }, (_, age) => buildRide(age));
const calculateHistory = (rides) => calculateFitnessHistory(rides, { endDate: TODAY });

describe('calculateFitnessHistory', () => {
  it('lists every day from the first ride with the sum of its loads', () => {
    const history = calculateHistory([buildRide(0), buildRide(2), buildRide(2)]);

    assert.deepEqual(
      history.map(({ date, tss }) => [date, tss]),
      [
        ['2027-02-27', 100],
        ['2027-02-28', 0],
        ['2027-03-01', 50],
      ],
    );
  });

  it('starts fitness and fatigue at the weekly hours x 50 / 7', () => {
    const [{ fitness, fatigue, form }] = calculateHistory(buildDailyRides(14));

    assert.deepEqual([fitness, fatigue, form], [50, 50, 0]);
  });

  it("shows a ride's load in the form of the next morning", () => {
    const [rideDay, nextDay] = calculateHistory([buildRide(1, { tss: 100 })]);

    assert.deepEqual([rideDay.form, nextDay.form.toFixed(1)], [0, '-10.2']);
  });

  it('is empty without rides', () => assert.deepEqual(calculateHistory([]), []));
});

describe('summarizeHistory', () => {
  it('gives two weeks of daily riding the fitness of that habit', () => {
    assert.deepEqual(summarizeHistory(buildDailyRides(14), TODAY), {
      rideCount: 14,
      startFitness: 50,
      longestSessionS: 3600,
      recentHoursPerWeek: 7,
    });
  });

  it('does not take a single ride for a daily habit', () => {
    assert.equal(summarizeHistory([buildRide(0)], TODAY).recentHoursPerWeek, 1);
  });

  it('leaves out the longest ride of an earlier season', () => {
    const rides = [buildRide(90, { durationS: 20_000 }), buildRide(89)];

    assert.equal(summarizeHistory(rides, TODAY).longestSessionS, 3600);
  });

  it('is null without a ride in the last 90 days', () => {
    assert.equal(summarizeHistory([buildRide(90)], TODAY), null);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween } from '../testing/assertions.js';
import { addDays, HOUR_S, MINUTE_S } from '../testing/calendar.js';
import { buildRiderA, START_DATE } from '../testing/riders.js';
import { startSeason } from '../testing/season.js';
import { isHard, listRides, sumField, sumWorkS } from '../testing/sessions.js';

const listTrainingRides = (goalEvent) => {
  const date = addDays(START_DATE, 209);
  const { plan } = startSeason(buildRiderA({ goalEvent: { date, ...goalEvent } }));
  return listRides(plan).filter((ride) => ride.date < date);
};
const listIntervals = (goalEvent) => listTrainingRides(goalEvent).flatMap((ride) => ride.intervals);

// The published formula, second by second.
function computeTss({ intervals, durationS }) {
  const power = intervals.flatMap((interval) =>
    Array(interval.durationS).fill(interval.targetPctFtp / 100),
  );
  let windowSum = 0;
  let fourthPowerSum = 0;
  power.forEach((value, index) => {
    windowSum += value - (power[index - 30] ?? 0);
    if (index >= 29) fourthPowerSum += (windowSum / 30) ** 4;
  });
  return (durationS / HOUR_S) * Math.sqrt(fourthPowerSum / (power.length - 29)) * 100;
}

describe('workouts', () => {
  it('gives every hard session a warm-up, a main set and a cool-down', () => {
    for (const ride of listTrainingRides().filter(isHard)) {
      assert.equal(ride.intervals[0].role, 'warmup');
      assert.equal(ride.intervals.at(-1).role, 'cooldown');
      assertBetween(sumWorkS(ride), 1, ride.durationS);
    }
  });

  it('makes every ride last whole minutes, the sum of its intervals', () => {
    for (const { durationS, intervals } of listTrainingRides()) {
      assert.equal(durationS, sumField(intervals, 'durationS'));
      assert.equal(durationS % MINUTE_S, 0);
    }
  });

  for (const type of ['road', 'gravel']) {
    it(`computes plannedTss from the intervals for a ${type} goal`, () => {
      for (const ride of listTrainingRides({ type })) {
        const expectedTss = computeTss(ride);
        assertBetween(ride.plannedTss, expectedTss * 0.97 - 1, expectedTss * 1.03 + 1);
      }
    });
  }

  for (const kind of ['threshold', 'vo2']) {
    it(`progresses ${kind} through at least 8 different steps in a long season`, () => {
      const goalEvent = { type: 'custom', focus: kind === 'vo2' ? 'punch' : 'speed' };
      const rides = listTrainingRides(goalEvent).filter((ride) => ride.kind === kind && !ride.role);
      const mainSets = rides.map(({ workout }) => JSON.stringify({ ...workout, step: null }));

      assertBetween(new Set(mainSets).size, 8, Infinity);
    });
  }

  it('trains a road rider with sustained sweet-spot efforts', () => {
    const isSweetSpot = ({ durationS, targetPctFtp }) =>
      durationS >= 10 * MINUTE_S && targetPctFtp >= 88 && targetPctFtp <= 94;

    assert.ok(listIntervals({ type: 'road' }).some(isSweetSpot));
  });

  it('trains a gravel rider with low-cadence work', () => {
    assert.ok(
      listIntervals({ type: 'gravel' }).some(({ cadence }) => cadence !== null && cadence <= 70),
    );
  });

  it('trains a gravel rider with over-unders', () => {
    const intervals = listIntervals({ type: 'gravel' });
    const isOverUnder = (under, index) =>
      under.targetPctFtp >= 85 &&
      under.targetPctFtp < 100 &&
      intervals[index + 1]?.targetPctFtp > 100;

    assert.ok(intervals.some(isOverUnder));
  });

  for (const [focus, isSpecific] of Object.entries({
    climbing: ({ gradePct }) => gradePct > 0,
    speed: ({ targetPctFtp }) => targetPctFtp >= 98 && targetPctFtp <= 105,
    punch: ({ targetPctFtp }) => targetPctFtp >= 120,
  })) {
    it(`gives a custom challenge with a focus on ${focus} more of that work`, () => {
      const [focusedS, generalS] = [focus, 'endurance'].map((goalFocus) =>
        sumField(
          listIntervals({ type: 'custom', focus: goalFocus }).filter(isSpecific),
          'durationS',
        ),
      );

      assert.ok(focusedS > generalS);
    });
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateSplits, calculateSplitsByUnits } from './calculateSplits.js';

const generateChannel = (durationS, getValue) =>
  Array.from({ length: durationS }, (_, index) => getValue(index + 1));

const listDistancesM = (splits) => splits.map(({ distanceM }) => distanceM);

describe('calculateSplits', () => {
  it('interpolates each boundary within its second', () => {
    const splits = calculateSplits({ distanceM: generateChannel(667, (timeS) => 3 * timeS) }, 1000);
    assert.deepEqual(
      splits.map(({ durationS }) => durationS),
      [333.3, 333.3],
    );
  });

  it('keeps a remainder of 100 m or more', () => {
    const splits = calculateSplits({ distanceM: generateChannel(275, (timeS) => 4 * timeS) }, 1000);
    assert.deepEqual(listDistancesM(splits), [1000, 100]);
  });

  it('gives each split its own heart rate and change of height', () => {
    const [, split] = calculateSplits(
      {
        distanceM: generateChannel(500, (timeS) => 4 * timeS),
        heartRateBpm: generateChannel(500, (timeS) => (timeS <= 250 ? 140 : 160)),
        altitudeM: generateChannel(500, (timeS) => (timeS <= 400 ? 50 : 38)),
      },
      1000,
    );
    assert.deepEqual(split, {
      endM: 2000,
      distanceM: 1000,
      durationS: 250,
      hrAvg: 160,
      altitudeChangeM: -12,
    });
  });
});

describe('calculateSplitsByUnits', () => {
  it('splits a ride every five kilometres and every five miles', () => {
    const samples = { distanceM: generateChannel(1000, (timeS) => 10 * timeS) };
    const { metric, imperial } = calculateSplitsByUnits(samples, 'cycle');
    assert.deepEqual(listDistancesM(metric), [5000, 5000]);
    assert.deepEqual(listDistancesM(imperial), [8046.7, 1953.3]);
  });

  it('is null for samples without distances', () => {
    assert.equal(calculateSplitsByUnits({ powerW: [200] }, 'cycle'), null);
  });
});

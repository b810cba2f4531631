import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  calculateIntensityFactor,
  calculatePlannedTss,
  calculateTss,
  getPowerZone,
} from './intensity.js';

const buildInterval = (durationS, targetPctFtp) => ({ durationS, targetPctFtp });

describe('calculateIntensityFactor', () => {
  it('gives 239.1 W for 30 x (60 s at 300 W, 60 s at 100 W)', () => {
    const ftpW = 100;
    const intervals = Array.from({ length: 60 }, (_, index) =>
      buildInterval(60, index % 2 ? 100 : 300),
    );

    assert.equal((calculateIntensityFactor(intervals) * ftpW).toFixed(1), '239.1');
  });

  it('gives the same result when the intervals are cut shorter than the rolling window', () => {
    const intervals = [buildInterval(300, 55), buildInterval(30, 130), buildInterval(90, 70)];
    const splitIntervals = intervals.flatMap(({ durationS, targetPctFtp }) =>
      new Array(durationS / 10).fill(buildInterval(10, targetPctFtp)),
    );

    assert.equal(
      calculateIntensityFactor(splitIntervals).toFixed(9),
      calculateIntensityFactor(intervals).toFixed(9),
    );
  });

  it('is 0 without riding', () => assert.equal(calculateIntensityFactor([]), 0));
});

describe('calculateTss', () => {
  it('gives 64 for an hour at 200 W with an FTP of 250 W', () => {
    assert.equal(calculateTss({ durationS: 3600, normPowerW: 200, ftpW: 250 }), 64);
  });

  it('is null without an FTP', () => {
    assert.equal(calculateTss({ durationS: 3600, normPowerW: 200, ftpW: null }), null);
  });
});

describe('calculatePlannedTss', () => {
  it('gives 102 for 30 minutes at 40% and 30 minutes at 120%', () => {
    assert.equal(calculatePlannedTss([buildInterval(1800, 40), buildInterval(1800, 120)]), 102);
  });
});

describe('getPowerZone', () => {
  it('starts each zone at its lower bound', () => {
    assert.deepEqual([0, 55, 75, 90, 105, 120, 150].map(getPowerZone), [1, 2, 3, 4, 5, 6, 7]);
  });

  it('ends each zone just below the next bound', () => {
    assert.deepEqual([54, 74, 89, 104, 119, 149].map(getPowerZone), [1, 2, 3, 4, 5, 6]);
  });
});

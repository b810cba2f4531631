import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateHeartRateTss, getHeartRateTarget } from './heartRate.js';

const calculateHourTss = (heartRatesBpm, athlete) =>
  calculateHeartRateTss({ durationS: 3600, heartRatesBpm }, athlete);

describe('calculateHeartRateTss', () => {
  const athlete = { restingHr: 50, maxHr: 190, thresholdHr: 170 };

  it('gives 56.2 for an hour at 145', () => assert.equal(calculateHourTss([145], athlete), 56.2));

  it('weights intervals more than their average', () => {
    assert.ok(calculateHourTss([120, 170], athlete) > calculateHourTss([145], athlete));
  });

  it('gives 100 for an hour at threshold when only the threshold is known', () => {
    assert.equal(calculateHourTss([170], { thresholdHr: 170 }), 100);
  });

  it('puts the threshold at 90% when only the maximum is known', () => {
    assert.equal(calculateHourTss([180], { maxHr: 200 }), 100);
  });

  it('is null without a threshold or a maximum', () => {
    assert.equal(calculateHourTss([145], { restingHr: 50 }), null);
  });

  it('is null when the threshold is above the maximum', () => {
    assert.equal(calculateHourTss([145], { thresholdHr: 180, maxHr: 170 }), null);
  });
});

describe('getHeartRateTarget', () => {
  for (const [pctFtp, minBpm, maxBpm] of [
    [50, 110, 136],
    [68, 138, 166],
    [98, 190, 210],
    [160, 212, 220],
  ]) {
    it(`gives ${minBpm} to ${maxBpm} for ${pctFtp}% of FTP at a threshold of 200`, () => {
      assert.deepEqual(getHeartRateTarget(pctFtp, { thresholdHr: 200 }), { minBpm, maxBpm });
    });
  }

  it('is null without a threshold', () => assert.equal(getHeartRateTarget(68, {}), null));
});

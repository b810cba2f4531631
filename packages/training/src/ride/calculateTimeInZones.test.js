import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel, buildSamples } from '../../testing/samples.js';
import { calculateTimeInZones } from './calculateTimeInZones.js';

const SAMPLES = buildSamples({
  powerW: buildChannel([10, 0], [20, 110], [30, 400]),
  heartRateBpm: buildChannel([10, null], [20, 130], [30, 170]),
});

describe('calculateTimeInZones', () => {
  it('counts the measured seconds of each zone', () => {
    assert.deepEqual(calculateTimeInZones(SAMPLES, { ftpW: 200, thresholdHr: 170 }), {
      powerS: [10, 20, 0, 0, 0, 0, 30],
      heartRateS: [0, 20, 0, 30, 0],
    });
  });

  it('has no zones without thresholds', () => {
    assert.deepEqual(calculateTimeInZones(SAMPLES, {}), { powerS: null, heartRateS: null });
  });
});

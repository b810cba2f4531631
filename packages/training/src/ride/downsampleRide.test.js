import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildSamples } from '../../testing/samples.js';
import { downsampleRide } from './downsampleRide.js';

const SAMPLES = buildSamples({
  powerW: [100, 200, 300, 400, 500],
  heartRateBpm: [null, null, 140, null, 150],
});

describe('downsampleRide', () => {
  it('averages each step, and keeps a dropout as null', () => {
    assert.deepEqual(downsampleRide(SAMPLES, 3), {
      stepS: 2,
      powerW: [150, 350, 500],
      heartRateBpm: [null, 140, 150],
      cadenceRpm: null,
      altitudeM: null,
    });
  });

  it('keeps every sample of a short ride', () => {
    assert.deepEqual(downsampleRide(SAMPLES, 100).powerW, SAMPLES.powerW);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel, buildSamples } from '../../testing/samples.js';
import { summarizeSamples } from './summarizeSamples.js';

const summarizeChannels = (fields) => summarizeSamples(buildSamples(fields));

describe('summarizeSamples', () => {
  it('normalizes 30 x (60 s at 300 W, 60 s at 100 W) to 239 W', () => {
    const powerW = new Array(30).fill(buildChannel([60, 300], [60, 100])).flat();

    assert.deepEqual(summarizeChannels({ powerW }), {
      durationS: 3600,
      avgPowerW: 200,
      normPowerW: 239,
      maxPowerW: 300,
      hrAvg: null,
      maxHr: null,
      avgCadenceRpm: null,
    });
  });

  it('has no normalized power for less than 30 s', () => {
    assert.equal(summarizeChannels({ powerW: buildChannel([29, 200]) }).normPowerW, null);
  });

  it('counts coasting for power but not for cadence', () => {
    const { avgPowerW, avgCadenceRpm } = summarizeChannels({
      powerW: [200, 0],
      cadenceRpm: [90, 0],
    });

    assert.deepEqual([avgPowerW, avgCadenceRpm], [100, 90]);
  });

  it('leaves dropouts out of the heart rate', () => {
    const { hrAvg, maxHr } = summarizeChannels({ heartRateBpm: [140, null, 150] });

    assert.deepEqual([hrAvg, maxHr], [145, 150]);
  });
});

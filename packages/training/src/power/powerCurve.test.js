import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel, buildSamples } from '../../testing/samples.js';
import { calculatePowerCurve, mergePowerCurves, POWER_CURVE_DURATIONS_S } from './powerCurve.js';

const findBestPower = (fields, durationS) =>
  calculatePowerCurve(buildSamples(fields))[POWER_CURVE_DURATIONS_S.indexOf(durationS)];

describe('POWER_CURVE_DURATIONS_S', () => {
  it('has 60 distinct durations in ascending order', () => {
    const sorted = [...new Set(POWER_CURVE_DURATIONS_S)].sort((left, right) => left - right);

    assert.equal(sorted.length, 60);
    assert.deepEqual(POWER_CURVE_DURATIONS_S, sorted);
  });
});

describe('calculatePowerCurve', () => {
  const powerW = buildChannel([600, 100], [60, 400]);

  it('finds an effort that ends with the ride', () => {
    assert.equal(findBestPower({ powerW }, 60), 400);
  });

  it('averages over the whole duration', () => {
    assert.equal(findBestPower({ powerW }, 300), (240 * 100 + 60 * 400) / 300);
  });

  it('does not join efforts across a pause', () => {
    assert.equal(findBestPower({ powerW, resumeIndexes: [630] }, 60), 250);
  });

  it('is null for a duration longer than the ride', () => {
    assert.equal(findBestPower({ powerW }, 1200), null);
  });

  it('is null without power', () => assert.equal(findBestPower({}, 5), null));
});

describe('mergePowerCurves', () => {
  const first = { activityId: 'first', date: '2027-01-01' };
  const second = { activityId: 'second', date: '2027-01-02' };

  it('names the best ride of each duration that was ridden', () => {
    const curves = [
      { ...first, powersW: [900, 700, null] },
      { ...second, powersW: [800, 750, null] },
    ];

    assert.deepEqual(mergePowerCurves(curves), [
      { ...first, durationS: 1, powerW: 900 },
      { ...second, durationS: 2, powerW: 750 },
    ]);
  });

  it('credits a tie to the earlier ride', () => {
    const curves = [second, first].map((ride) => ({ ...ride, powersW: [900] }));

    assert.equal(mergePowerCurves(curves)[0].activityId, 'first');
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel } from '../../testing/samples.js';
import { calculateEnergyBalance, estimateCriticalPower } from './criticalPower.js';

const RIDER = { ftpW: 240, weightKg: 70 };
const FALLBACK = { criticalPowerW: 240, capacityJ: 16_520, isEstimated: true };

const buildEfforts = (...pairs) => pairs.map(([durationS, powerW]) => ({ durationS, powerW }));

describe('estimateCriticalPower', () => {
  it('fits 253.3 W and 19,200 J to 360 W for 3 minutes and 280 W for 12', () => {
    const model = estimateCriticalPower(buildEfforts([180, 360], [720, 280]), RIDER);

    assert.equal(model.criticalPowerW.toFixed(1), '253.3');
    assert.equal(Math.round(model.capacityJ), 19_200);
    assert.equal(model.isEstimated, false);
  });

  it('ignores efforts outside 2 to 20 minutes', () => {
    const efforts = buildEfforts([5, 900], [180, 360], [720, 280], [3600, 180]);

    assert.equal(Math.round(estimateCriticalPower(efforts, RIDER).capacityJ), 19_200);
  });

  for (const [name, efforts] of Object.entries({
    'no efforts': [],
    'efforts of similar duration': buildEfforts([180, 360], [240, 335]),
    'efforts that were not all-out': buildEfforts([120, 205], [1200, 200]),
  })) {
    it(`falls back to FTP and 236 J/kg with ${name}`, () => {
      assert.deepEqual(estimateCriticalPower(efforts, RIDER), FALLBACK);
    });
  }

  it('returns null without efforts and FTP', () => {
    assert.equal(estimateCriticalPower([], { ftpW: null, weightKg: 70 }), null);
  });
});

describe('calculateEnergyBalance', () => {
  const balanceJ = calculateEnergyBalance(buildChannel([120, 350], [120, 150]), {
    criticalPowerW: 250,
    capacityJ: 20_000,
  });

  it('spends the work above critical power', () => assert.equal(balanceJ[119], 8000));

  it('recovers in proportion to what is spent', () => {
    assert.equal(Math.round(balanceJ[239]), 13_424);
  });
});

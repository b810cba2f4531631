import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateSpeedKmh, estimateFinishS, estimateSustainableShare } from './finishTime.js';

const RIDER = { ftpW: 250, weightKg: 75 };

describe('calculateSpeedKmh', () => {
  for (const [powerW, grade, surface, expectedKmh] of [
    [200, 0, 'road', '33.43'],
    [200, 0, 'gravel', '29.02'],
    [250, 0.07, 'road', '13.63'],
    [200, -0.1, 'road', '60.00'],
    [200, -0.1, 'gravel', '40.00'],
  ]) {
    it(`gives ${expectedKmh} km/h for ${powerW} W at a grade of ${grade} on ${surface}`, () => {
      assert.equal(
        calculateSpeedKmh({ powerW, massKg: 84, grade, surface }).toFixed(2),
        expectedKmh,
      );
    });
  }
});

describe('estimateSustainableShare', () => {
  it('gives 175 W for 6 hours at an FTP of 250 W', () => {
    assert.equal(Math.round(estimateSustainableShare(6 * 3600) * 250), 175);
  });

  it('is linear in log time between two points', () => {
    assert.equal(estimateSustainableShare(Math.sqrt(3) * 3600).toFixed(3), '0.900');
  });
});

describe('estimateFinishS', () => {
  it("keeps the event's own estimate", () => {
    assert.equal(
      estimateFinishS({ type: 'road', distanceM: 120_000, estFinishS: 15_000 }, RIDER),
      15_000,
    );
  });

  it('assumes 27 km/h on the road without an FTP', () => {
    assert.equal(estimateFinishS({ type: 'road', distanceM: 135_000 }, { weightKg: 75 }), 5 * 3600);
  });

  it('assumes 22 km/h on gravel without a weight', () => {
    assert.equal(estimateFinishS({ type: 'gravel', distanceM: 110_000 }, { ftpW: 250 }), 5 * 3600);
  });

  it('rides a flat course at the speed of the sustainable power', () => {
    // 250 W x 0.8 for 3 hours is 200 W, which gives 33.43 km/h.
    assert.equal(
      estimateFinishS({ type: 'road', distanceM: 100_290, ascentM: 0 }, RIDER),
      3 * 3600,
    );
  });

  it('takes longer with more ascent', () => {
    const estimateWithAscentS = (ascentM) =>
      estimateFinishS({ type: 'road', distanceM: 120_000, ascentM }, RIDER);

    assert.ok(estimateWithAscentS(3000) > estimateWithAscentS(1000));
  });

  it('is null without a distance or a duration', () => {
    assert.equal(estimateFinishS({ type: 'custom' }, RIDER), null);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_S } from '../../testing/calendar.js';
import { planFuelling } from './planFuelling.js';

describe('fuelling', () => {
  for (const [hours, expected] of [
    [0.75, undefined],
    [1.5, [30, null, 45]],
    [2, [60, null, 120]],
    [3, [60, null, 180]],
    [3.1, [60, 90, 185]],
    [5, [60, 90, 300]],
  ]) {
    it(`for ${hours} h is ${expected ?? 'none'}`, () => {
      const fuelling = planFuelling(hours * HOUR_S) ?? undefined;

      assert.deepEqual(
        fuelling && [fuelling.carbsGPerHour, fuelling.practisedCarbsGPerHour, fuelling.totalCarbsG],
        expected,
      );
    });
  }
});

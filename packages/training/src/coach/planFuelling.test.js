import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_S } from '../../testing/calendar.js';
import { planFuelling } from './planFuelling.js';

describe('planFuelling', () => {
  it('plans nothing for 45 minutes', () => assert.equal(planFuelling(0.75 * HOUR_S), null));

  for (const [hours, carbsGPerHour, practisedCarbsGPerHour, totalCarbsG] of [
    [1.5, 30, null, 45],
    [2, 60, null, 120],
    [3, 60, null, 180],
    [3.1, 60, 90, 185],
    [5, 60, 90, 300],
  ]) {
    it(`plans ${carbsGPerHour} g an hour and ${totalCarbsG} g in total for ${hours} h`, () => {
      const fuelling = planFuelling(hours * HOUR_S);

      assert.deepEqual(
        [fuelling.carbsGPerHour, fuelling.practisedCarbsGPerHour, fuelling.totalCarbsG],
        [carbsGPerHour, practisedCarbsGPerHour, totalCarbsG],
      );
    });
  }
});

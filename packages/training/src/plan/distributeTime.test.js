import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_S } from '../units.js';
import { distributeTime } from './distributeTime.js';

// A slot is [weight, least minutes, most minutes].
function distributeMinutes(budgetMin, ...slots) {
  const shares = distributeTime(
    slots.map(([weight, minMin, maxMin]) => ({
      weight,
      minS: minMin * MINUTE_S,
      maxS: maxMin * MINUTE_S,
    })),
    budgetMin * MINUTE_S,
  );
  return shares.map(({ durationS }) => durationS / MINUTE_S);
}

describe('distributeTime', () => {
  it('shares the budget in proportion to the weights', () => {
    assert.deepEqual(distributeMinutes(300, [2, 30, 300], [1, 30, 300]), [200, 100]);
  });

  it('gives the others what a slot at its maximum cannot take', () => {
    assert.deepEqual(distributeMinutes(300, [2, 30, 90], [1, 30, 300]), [90, 210]);
  });

  it('stays within the budget when a minimum is above its share', () => {
    assert.deepEqual(distributeMinutes(120, [5, 30, 300], [1, 60, 300]), [60, 60]);
  });
});

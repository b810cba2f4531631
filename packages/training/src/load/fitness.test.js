import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { advanceState, estimateStartFitness } from './fitness.js';

describe('advanceState', () => {
  it('reaches fitness 15.35 and fatigue 63.21 after 7 days of 100 TSS from zero', () => {
    const { fitness, fatigue } = new Array(7)
      .fill(100)
      .reduce(advanceState, { fitness: 0, fatigue: 0 });

    assert.deepEqual([fitness.toFixed(2), fatigue.toFixed(2)], ['15.35', '63.21']);
  });
});

describe('estimateStartFitness', () => {
  it('counts 50 TSS an hour, spread over the week', () =>
    assert.equal(estimateStartFitness(7), 50));
});

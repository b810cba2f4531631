import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCourse } from '../../testing/courses.js';

const listLengthsM = (...sections) => buildCourse(...sections).climbs.map(({ lengthM }) => lengthM);

describe('findClimbs', () => {
  it('measures a climb between flat roads', () => {
    assert.deepEqual(buildCourse([2000, 0], [3000, 5], [1000, 9], [2000, 0]).climbs, [
      { startM: 2000, lengthM: 4000, avgGradePct: 6, gainM: 240, maxGradePct: 9, category: '3' },
    ]);
  });

  it('counts 500 m at 3%', () => {
    assert.deepEqual(listLengthsM([1000, 0], [500, 3], [1000, 0]), [500]);
  });

  it('ignores a ramp below 500 m', () => {
    assert.deepEqual(listLengthsM([1000, 0], [450, 12], [1000, 0]), []);
  });

  it('ignores a long rise below 3%', () => {
    assert.deepEqual(listLengthsM([10_000, 2.8]), []);
  });

  it('merges a short dip', () => {
    assert.deepEqual(listLengthsM([3000, 7], [400, -4], [3000, 7]), [6400]);
  });

  it('splits at a descent', () => {
    assert.deepEqual(listLengthsM([3000, 7], [1500, -8], [3000, 7]), [3000, 3000]);
  });

  it('splits at a long flat', () => {
    assert.deepEqual(listLengthsM([5000, 7], [2500, 0], [5000, 7]), [5000, 5000]);
  });

  it('ends at the summit, not at a lower rise behind it', () => {
    assert.deepEqual(listLengthsM([8000, 7], [500, -6], [200, 5]), [8000]);
  });

  for (const [lengthM, expectedCategory] of [
    [950, null],
    [1000, '4'],
    [2000, '3'],
    [4000, '2'],
    [8000, '1'],
    [10_000, 'HC'],
  ]) {
    it(`gives ${lengthM} m at 8% the category ${expectedCategory}`, () => {
      assert.equal(buildCourse([lengthM, 8]).climbs[0].category, expectedCategory);
    });
  }
});

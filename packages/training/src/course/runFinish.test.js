import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCourse, buildCourseWithoutElevation } from '../../testing/courses.js';
import { analyzeCourse } from './analyzeCourse.js';
import { calculateFlatDistanceM } from './calculateFlatDistance.js';

// At 5:00 a kilometre, 12 km on the flat take an hour.
const RUNNER = { goalType: 'run', thresholdPaceSPerKm: 300 };

const getRunFinish = (course, changes) =>
  analyzeCourse(course, { ...RUNNER, ...changes }).runFinish;

describe('calculateFlatDistanceM', () => {
  for (const [name, gradePct, expectedM] of [
    ['on the flat', 0, 1000],
    ['at 10%, which costs 5.97 J/kg/m against 3.6', 10, 1658],
    ['at -1%', -1, 947],
    ['at -10%, where the floor applies', -10, 900],
    ['at 80%, which counts as 45%', 80, 5396],
  ]) {
    it(`gives ${expectedM} m for a kilometre ${name}`, () => {
      assert.equal(Math.round(calculateFlatDistanceM(buildCourse([1000, gradePct]))), expectedM);
    });
  }
});

describe("a runner's finish estimate", () => {
  it('is -5% to +10% around the race prediction on a flat course', () => {
    assert.deepEqual(getRunFinish(buildCourse([12_000, 0])), {
      estimateS: 60 * 60,
      minS: 57 * 60,
      maxS: 66 * 60,
      flatS: 60 * 60,
    });
  });

  it('loses more on a climb than it gains on the descent', () => {
    // 2 km at 10% and 2 km at -10% count as 5,116 m, and (13,116 / 12,000) ^ 1.06 is 1.099.
    const { estimateS, flatS } = getRunFinish(buildCourse([8000, 0], [2000, 10], [2000, -10]));

    assert.deepEqual([estimateS, flatS], [66 * 60, 60 * 60]);
  });

  it('assumes a flat course without elevation', () => {
    assert.equal(getRunFinish(buildCourseWithoutElevation(12_000)).estimateS, 60 * 60);
  });

  for (const [name, distanceM, changes] of [
    ['without a threshold pace', 12_000, { thresholdPaceSPerKm: null }],
    ['for 100 km', 100_000, {}],
    ['for a cycling goal', 12_000, { goalType: 'road' }],
  ]) {
    it(`is null ${name}`, () => {
      assert.equal(getRunFinish(buildCourseWithoutElevation(distanceM), changes), null);
    });
  }
});

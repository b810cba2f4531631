import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween } from '../../testing/assertions.js';
import { buildChannel } from '../../testing/samples.js';
import { findSurges } from './findSurges.js';

const BASELINE = [300, 3];

const findPackSurges = (...blocks) => {
  const pack = buildChannel(BASELINE, ...blocks, BASELINE);
  return findSurges(pack, pack);
};

describe('findSurges', () => {
  for (const [riderWPerKg, isAnswered] of [
    [4.6, true],
    [4.4, false],
  ]) {
    it(`counts ${riderWPerKg} W/kg against 5.0 as ${isAnswered ? 'answered' : 'missed'}`, () => {
      const [surge] = findSurges(
        buildChannel(BASELINE, [30, 5], BASELINE),
        buildChannel(BASELINE, [30, riderWPerKg], BASELINE),
      );

      assert.equal(surge.isAnswered, isAnswered);
    });
  }

  it('reports a surge within a second of when it was ridden', () => {
    const [{ startS, durationS }] = findPackSurges([30, 5]);

    assertBetween(startS, 299, 301);
    assertBetween(durationS, 29, 31);
  });

  it('ignores a rise of less than 30%', () => assert.deepEqual(findPackSurges([60, 3.8]), []));

  it('ignores a rise of less than 10 s', () => assert.deepEqual(findPackSurges([7, 4.6]), []));

  it('merges surges less than 20 s apart', () => {
    assert.equal(findPackSurges([30, 5], [15, 3], [30, 5]).length, 1);
  });

  it('separates surges more than 20 s apart', () => {
    assert.equal(findPackSurges([30, 5], [25, 3], [30, 5]).length, 2);
  });

  it("ignores a surge after the rider's recording ends", () => {
    assert.deepEqual(
      findSurges(buildChannel(BASELINE, [30, 5], BASELINE), buildChannel([200, 3])),
      [],
    );
  });
});

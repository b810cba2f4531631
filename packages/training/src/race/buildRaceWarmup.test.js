import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRaceWarmup } from './buildRaceWarmup.js';

const listEfforts = ({ intervals }) => intervals.filter(({ role }) => role === 'work');

describe('buildRaceWarmup', () => {
  for (const [demand, minutes, effortPctFtp] of [
    ['punchy', 21, 130],
    ['sustained', 23, 102],
    ['long', 16, 110],
    ['steady', 13, 85],
  ]) {
    it(`gives a ${demand} race ${minutes} minutes with efforts at ${effortPctFtp}% FTP`, () => {
      const warmup = buildRaceWarmup(demand, 0);

      assert.equal(warmup.durationS, minutes * 60);
      assert.equal(listEfforts(warmup)[0].targetPctFtp, effortPctFtp);
    });
  }

  it('gives a tired rider a longer spin and one effort fewer', () => {
    const warmup = buildRaceWarmup('punchy', -15);

    assert.deepEqual([warmup.intervals[0].durationS, listEfforts(warmup).length], [600, 2]);
  });

  it('gives a fresh rider one effort more', () => {
    assert.equal(listEfforts(buildRaceWarmup('punchy', 10)).length, 4);
  });
});

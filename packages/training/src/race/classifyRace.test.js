import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { matchesSessionFocus } from './classifyRace.js';

const KINDS = ['endurance', 'threshold', 'vo2'];

describe('matchesSessionFocus', () => {
  for (const [name, race, expected] of [
    ['a short flat race', { type: 'race', profile: 'flat', durationS: 2700 }, ['vo2']],
    ['a long punchy race', { type: 'race', profile: 'punchy', durationS: 5400 }, ['vo2']],
    ['a short climb', { type: 'race', profile: 'climb', durationS: 1200 }, ['threshold']],
    ['a time trial', { type: 'race', profile: 'timeTrial', durationS: 3000 }, ['threshold']],
    ['a group event', { type: 'group', profile: 'punchy', durationS: 2400 }, ['endurance']],
    ['a long flat race', { type: 'race', profile: 'flat', durationS: 5400 }, []],
  ]) {
    it(`matches ${name} with ${expected[0] ?? 'no kind'}`, () => {
      assert.deepEqual(
        KINDS.filter((kind) => matchesSessionFocus(race, { kind })),
        expected,
      );
    });
  }
});

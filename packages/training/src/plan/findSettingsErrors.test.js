import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA, START_DATE } from '../../testing/riders.js';
import { findSettingsErrors } from './findSettingsErrors.js';

const listErrors = (overrides) =>
  findSettingsErrors(buildRiderA(overrides), START_DATE).map(
    ({ field, code }) => `${field} ${code}`,
  );

describe('findSettingsErrors', () => {
  it('accepts a custom challenge with a duration and no distance', () => {
    assert.deepEqual(listErrors({ goalEvent: { type: 'custom', distanceM: null } }), []);
  });

  it('accepts a goal exactly 52 weeks away', () => {
    assert.deepEqual(listErrors({ goalEvent: { date: '2028-02-28' } }), []);
  });

  for (const [overrides, expected] of [
    [{ sport: 'swim' }, 'sport invalid'],
    [{ thresholdPaceSPerKm: 100 }, 'thresholdPaceSPerKm outOfRange'],
    [{ hoursPerWeek: 31 }, 'hoursPerWeek outOfRange'],
    [{ hoursPerWeek: '8' }, 'hoursPerWeek invalid'],
    [{ availableDays: [] }, 'availableDays required'],
    [{ availableDays: [1, 7] }, 'availableDays invalid'],
    [{ maxDurationSByWeekday: { 2: 600 } }, 'maxDurationSByWeekday outOfRange'],
    [{ goalEvent: { name: ' ' } }, 'goalEvent.name required'],
    [{ goalEvent: { date: START_DATE } }, 'goalEvent.date goalTooSoon'],
    [{ goalEvent: { date: '2028-02-29' } }, 'goalEvent.date goalTooFar'],
    [{ goalEvent: { distanceM: null } }, 'goalEvent.distanceM required'],
  ]) {
    it(`reports "${expected}"`, () => assert.deepEqual(listErrors(overrides), [expected]));
  }

  it('reports every required field for null', () => {
    assert.deepEqual(
      findSettingsErrors(null, START_DATE).map(({ field }) => field),
      ['sport', 'hoursPerWeek', 'availableDays', 'startFitness', 'longestSessionS', 'goalEvent'],
    );
  });
});

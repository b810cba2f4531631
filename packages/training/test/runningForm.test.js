import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_S } from '../testing/calendar.js';
import { buildRunner } from '../testing/riders.js';
import { startSeason } from '../testing/season.js';
import { findWarning } from '../testing/sessions.js';

describe("a runner's form on race day", () => {
  const findFormWarning = (hoursPerWeek, startFitness) => {
    const settings = buildRunner({
      hoursPerWeek,
      startFitness,
      availableDays: [2, 4, 6],
      longestSessionS: 50 * MINUTE_S,
      goalEvent: { distanceM: 5000 },
    });
    return findWarning(startSeason(settings).plan, 'formOutOfBand');
  };

  it('is fresh on 3 hours a week', () => assert.equal(findFormWarning(3, 22), undefined));

  it('gets a warning below +3', () => {
    assert.deepEqual(findFormWarning(2, 15).facts, { form: 2, min: 3, max: 25, direction: 'low' });
  });
});

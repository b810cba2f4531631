import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA } from '../../../testing/riders.js';
import { applyTrigger, rideUntil, startSeasonAt } from '../../../testing/season.js';

describe('restoreVersion', () => {
  it('refuses to bring back a race on the day after a long ride that was ridden since', () => {
    const race = { id: 'race', date: '2027-03-14', durationS: 3000 };
    const added = applyTrigger(startSeasonAt(buildRiderA(), '2027-03-08'), {
      type: 'addRace',
      race,
    });
    const removed = applyTrigger(added, { type: 'removeRace', raceId: race.id });

    const { error } = applyTrigger(rideUntil(removed, race.date), {
      type: 'restoreVersion',
      previousPlan: added.plan,
    });

    assert.equal(error.code, 'spacingConflict');
  });
});

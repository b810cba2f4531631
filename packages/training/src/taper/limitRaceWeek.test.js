import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderB } from '../../testing/riders.js';
import { missUntil, startSeasonAt } from '../../testing/season.js';
import { listRaceWeekRides, sumField } from '../../testing/sessions.js';

describe('race week after the last load week was missed', () => {
  const before = startSeasonAt(buildRiderB(), '2027-05-03');
  const [plannedRides, rides] = [before, missUntil(before, '2027-05-10')].map(({ plan }) =>
    listRaceWeekRides(plan),
  );

  it('holds less time', () => {
    assert.ok(sumField(rides, 'durationS') < sumField(plannedRides, 'durationS'));
  });

  it('keeps every ride', () => assert.equal(rides.length, plannedRides.length));
});

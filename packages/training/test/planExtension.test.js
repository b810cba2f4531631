import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA, WEEKDAY } from '../testing/riders.js';
import { startSeasonAt } from '../testing/season.js';
import { isPending, listRides } from '../testing/sessions.js';
import { addTimeOff, skipSession } from '../testing/triggers.js';

const hasNextRide = ({ plan, context }) =>
  listRides(plan).some((ride) => isPending(ride) && ride.date >= context.today);

describe('the maintenance weeks', () => {
  it('are extended when a one-day rider skips the last planned ride', () => {
    const start = startSeasonAt(buildRiderA({ availableDays: [WEEKDAY.wed] }), '2027-06-10');

    assert.ok(hasNextRide(skipSession(start, '2027-06-16')));
  });

  it('are extended past time off that outlasts the plan', () => {
    const start = startSeasonAt(buildRiderA(), '2027-05-26');

    assert.ok(hasNextRide(addTimeOff(start, '2027-05-26', 90)));
  });
});

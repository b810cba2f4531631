import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA, START_DATE, WEEKDAY } from '../../testing/riders.js';
import { createPlan } from '../plan/createPlan.js';
import { replanSessions } from '../replan/replanSessions.js';
import { isKeySession } from '../sessions.js';
import { suggestEasierDay } from './suggestEasierDay.js';

const TUESDAY = '2027-03-02';
const context = { today: TUESDAY, activities: [] };

const buildPlan = (overrides) =>
  createPlan(buildRiderA(overrides), { today: START_DATE, activities: [] });
const buildFlexiblePlan = () => buildPlan({ availableDays: Object.values(WEEKDAY) });
const acceptSuggestion = (plan) =>
  replanSessions(plan, suggestEasierDay(plan, context).trigger, context);
const countKeySessions = ({ sessions }) =>
  sessions.filter((session) => session.status === 'planned' && isKeySession(session)).length;

describe('suggestEasierDay', () => {
  it('moves a key session to a later day of the week', () => {
    const { trigger } = suggestEasierDay(buildFlexiblePlan(), context);
    assert.equal(trigger.type, 'moveSession');
    assert.ok(trigger.date > TUESDAY && trigger.date <= '2027-03-07');
  });

  it('loses no key session by a move', () => {
    const plan = buildFlexiblePlan();
    assert.equal(countKeySessions(acceptSuggestion(plan).plan), countKeySessions(plan));
  });

  it('eases the session when the week has no day to spare', () => {
    const plan = buildPlan({ availableDays: [WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.sat] });
    assert.equal(suggestEasierDay(plan, context).trigger.type, 'reduceIntensity');
  });

  it('shows the changes that accepting makes', () => {
    const plan = buildFlexiblePlan();
    assert.deepEqual(suggestEasierDay(plan, context).changes, acceptSuggestion(plan).changes);
  });

  it('has nothing more to offer once accepted', () => {
    for (const plan of [buildPlan(), buildFlexiblePlan()]) {
      assert.equal(suggestEasierDay(acceptSuggestion(plan).plan, context), null);
    }
  });

  it('has nothing to offer on a rest day', () => {
    assert.equal(suggestEasierDay(buildPlan(), { ...context, today: START_DATE }), null);
  });
});

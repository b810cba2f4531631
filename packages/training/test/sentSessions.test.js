import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA, START_DATE } from '../testing/riders.js';
import { applyTrigger, patchSessions, startSeason } from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';
import { changeSettings, skipSession } from '../testing/triggers.js';

const TUESDAY = '2027-03-02';
const SATURDAY = '2027-03-06';

const markSent = (step, date) => patchSessions(step, date, { status: 'sent' });

describe('a session that was sent to a bike computer', () => {
  const start = startSeason(buildRiderA(), { today: START_DATE });

  it('stays sent when a rebuild arrives at the same session', () => {
    const settings = buildRiderA({ goalEvent: { distanceM: 121_000 } });

    const step = changeSettings(markSent(start, TUESDAY), settings);

    assert.equal(findSessionOn(step.plan, TUESDAY).status, 'sent');
  });

  it('stays sent through an undo to a version from before it was sent', () => {
    const skipped = markSent(skipSession(start, SATURDAY), TUESDAY);

    const step = applyTrigger(skipped, { type: 'restoreVersion', previousPlan: start.plan });

    assert.equal(findSessionOn(step.plan, TUESDAY).status, 'sent');
  });

  it('is planned again once its workout changes', () => {
    const sessionId = findSessionOn(start.plan, TUESDAY).id;

    const step = applyTrigger(markSent(start, TUESDAY), { type: 'reduceIntensity', sessionId });

    assert.equal(findSessionOn(step.plan, TUESDAY).status, 'planned');
  });
});

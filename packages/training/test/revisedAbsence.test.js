import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA } from '../testing/riders.js';
import { missUntil, startSeasonAt } from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';
import {
  addRace,
  addTimeOff,
  changeSettings,
  moveSession,
  reportIllness,
} from '../testing/triggers.js';

const startOn = (date) => startSeasonAt(buildRiderA(), date);

describe('revising an absence', () => {
  it('leaves the plan of the remaining holiday when one of two is cancelled', () => {
    const start = startOn('2027-03-24');
    const twoBreaksStep = addTimeOff(addTimeOff(start, '2027-03-26', 4), '2027-04-05', 5);

    const step = addTimeOff(twoBreaksStep, '2027-03-26', 0);

    assert.deepEqual(step.plan.sessions, addTimeOff(start, '2027-04-05', 5).plan.sessions);
  });

  it('restores the first plan when two illnesses are withdrawn in turn', () => {
    const start = startOn('2027-03-05');
    const twoBreaksStep = reportIllness(reportIllness(start, '2027-03-05', 3), '2027-03-10', 6);

    const step = reportIllness(reportIllness(twoBreaksStep, '2027-03-05', 0), '2027-03-10', 0);

    assert.deepEqual(step.plan.sessions, start.plan.sessions);
  });

  it('keeps the load week after a holiday that is extended into that week', () => {
    const returnStep = missUntil(addTimeOff(startOn('2027-04-12'), '2027-04-12', 7), '2027-04-20');

    const step = addTimeOff(returnStep, '2027-04-12', 9);

    assert.deepEqual(
      findSessionOn(step.plan, '2027-04-24'),
      findSessionOn(returnStep.plan, '2027-04-24'),
    );
  });

  it('gives back the session that a withdrawn race had replaced, after the day of the race', () => {
    const start = startOn('2027-03-08');
    const illnessStep = reportIllness(addRace(start, '2027-03-08'), '2027-03-08', 2);

    const step = reportIllness(missUntil(illnessStep, '2027-03-09'), '2027-03-08', 0);

    assert.deepEqual(
      findSessionOn(step.plan, '2027-03-09'),
      findSessionOn(start.plan, '2027-03-09'),
    );
  });

  it('keeps the id of an ill day in time off through a settings change', () => {
    const moveStep = moveSession(startOn('2027-03-08'), '2027-03-11', '2027-03-12');
    const illnessStep = reportIllness(addTimeOff(moveStep, '2027-03-12', 1), '2027-03-12', 1);

    const step = changeSettings(illnessStep, buildRiderA({ hoursPerWeek: 7 }));

    assert.deepEqual(
      findSessionOn(step.plan, '2027-03-12'),
      findSessionOn(illnessStep.plan, '2027-03-12'),
    );
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA } from '../../testing/riders.js';
import {
  applyTrigger,
  buildPlannedRide,
  missUntil,
  RECONCILE,
  saveActivity,
  startSeasonAt,
} from '../../testing/season.js';
import { findSessionOn } from '../../testing/sessions.js';
import { addTimeOff, reportIllness } from '../../testing/triggers.js';

const startOn = (date) => startSeasonAt(buildRiderA(), date);

describe('withdrawing an event', () => {
  it('gives back the plan from before a long illness and its rebuild', () => {
    const before = startOn('2027-03-15');

    const { plan } = reportIllness(reportIllness(before, '2027-03-15', 14), '2027-03-15', 0);

    assert.deepEqual(plan.sessions, before.plan.sessions);
  });

  it("leaves an earlier illness's comeback sessions as they were", () => {
    const before = reportIllness(startOn('2027-03-29'), '2027-03-29', 4);

    const { plan } = addTimeOff(addTimeOff(before, '2027-04-06', 3), '2027-04-06', 0);

    assert.deepEqual(plan.sessions, before.plan.sessions);
  });

  it('keeps an edit that the rider has made since', () => {
    const illnessStep = reportIllness(startOn('2027-03-29'), '2027-03-29', 4);
    const sessionId = findSessionOn(illnessStep.plan, '2027-04-06').id;
    const shortened = applyTrigger(illnessStep, {
      type: 'shortenSession',
      sessionId,
      durationS: 2400,
    });

    const { plan } = reportIllness(shortened, '2027-03-29', 0);

    assert.equal(findSessionOn(plan, '2027-04-06').durationS, 2400);
  });

  it('gives back the long rides that a miss had capped when its ride is imported late', () => {
    const before = startSeasonAt(
      buildRiderA({ availableDays: [2, 4, 6], longestSessionS: 5400 }),
      '2027-03-13',
    );
    const lateRide = buildPlannedRide(findSessionOn(before.plan, '2027-03-13'));
    const missed = missUntil(before, '2027-03-15');
    const getNextLongRideS = ({ plan }) => findSessionOn(plan, '2027-03-20').durationS;

    const imported = saveActivity(missed, lateRide);

    assert.ok(getNextLongRideS(missed) < getNextLongRideS(before));
    assert.equal(getNextLongRideS(imported), getNextLongRideS(before));
  });
});

describe('subscribing after an illness', () => {
  it('gives the sessions that a subscriber would have had', () => {
    const before = startOn('2027-03-30');
    const illness = { type: 'reportIllness', startDate: '2027-03-30', dayCount: 4 };
    const locked = applyTrigger(before, illness, { isAdaptationLocked: true });

    const { plan } = applyTrigger(locked, RECONCILE, { isAdaptationLocked: false });

    assert.deepEqual(plan.sessions, reportIllness(before, '2027-03-30', 4).plan.sessions);
  });
});

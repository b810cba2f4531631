import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createPlan,
  projectFitness,
  replanSessions,
  summarizeRecentTraining,
} from '../src/index.js';
import { addDays } from '../testing/calendar.js';
import { buildRiderA, GOAL_DATE } from '../testing/riders.js';
import { RECONCILE, startSeasonAt } from '../testing/season.js';
import { addTimeOff, reportIllness } from '../testing/triggers.js';

function startNextPlan({ plan: previousPlan, context }) {
  const inherited = summarizeRecentTraining(previousPlan, context);
  const settings = buildRiderA({ ...inherited, goalEvent: { date: '2027-09-12' } });
  return createPlan(settings, { ...context, previousPlan });
}

const listRidesBetween = (plan, firstDate, lastDate) =>
  plan.sessions.filter(
    ({ date, durationS }) => durationS > 0 && date >= firstDate && date <= lastDate,
  );

describe('a plan started the morning after the goal', () => {
  const season = startSeasonAt(buildRiderA(), addDays(GOAL_DATE, 1));
  const plan = startNextPlan(season);

  it('keeps the two rest days', () => {
    assert.deepEqual(listRidesBetween(plan, GOAL_DATE, addDays(GOAL_DATE, 2)), []);
  });

  it('keeps the easy week', () => {
    const kinds = listRidesBetween(plan, GOAL_DATE, addDays(GOAL_DATE, 9)).map(({ kind }) => kind);
    assert.deepEqual(new Set(kinds), new Set(['recovery', 'endurance']));
  });

  it("starts with the event's fatigue", () => {
    assert.ok(projectFitness(plan, season.context)[0].form < -10);
  });

  it('needs no change when reconciled', () => {
    assert.deepEqual(replanSessions(plan, RECONCILE, season.context).changes, []);
  });
});

describe('a plan started in mid-season', () => {
  const season = startSeasonAt(buildRiderA(), '2027-03-30');

  it('has no riding on the days of a current illness', () => {
    const step = reportIllness(season, '2027-03-30', 3);
    assert.deepEqual(listRidesBetween(startNextPlan(step), '2027-03-30', '2027-04-01'), []);
  });

  it('has no riding during booked time off', () => {
    const step = addTimeOff(season, '2027-04-12', 7);
    assert.deepEqual(listRidesBetween(startNextPlan(step), '2027-04-12', '2027-04-18'), []);
  });
});

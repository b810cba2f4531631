import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createPlan, LIMITS, replanSessions } from '../src/index.js';
import { sampleSeasons } from '../testing/arbitraries.js';
import { assertRefused } from '../testing/assertions.js';
import { HOUR_S } from '../testing/calendar.js';
import { buildRiderA, GOAL_DATE, START_DATE } from '../testing/riders.js';
import {
  applyTrigger,
  buildUnplannedRide,
  RECONCILE,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';
import { simulateSeason } from '../testing/simulator.js';
import { reportIllness } from '../testing/triggers.js';

const TODAY = '2027-03-10';

function freezeDeeply(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(freezeDeeply);
  return Object.freeze(value);
}

const cloneThroughJson = (value) => JSON.parse(JSON.stringify(value));

describe('purity', () => {
  const calls = sampleSeasons(20, 1)
    .flatMap(simulateSeason)
    .filter(({ trigger }) => trigger);
  const listArguments = ({ previous, trigger, context }) => [previous.plan, trigger, context];

  it('creates a plan from frozen arguments', () => {
    const plan = createPlan(
      freezeDeeply(buildRiderA()),
      freezeDeeply({ today: START_DATE, activities: [] }),
    );

    assert.deepEqual(plan, startSeason(buildRiderA()).plan);
  });

  it('replans from frozen arguments', () => {
    for (const call of calls) {
      const { plan } = replanSessions(...freezeDeeply(listArguments(call)));
      assert.deepEqual(plan, call.plan);
    }
  });

  it('returns plain JSON', () => {
    for (const { plan, changes, error } of calls) {
      assert.deepEqual(cloneThroughJson({ plan, changes, error }), { plan, changes, error });
    }
  });

  it('does not depend on the order of object keys, which a database may change', () => {
    const reverseKeys = (_, value) =>
      value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

    for (const call of calls) {
      const { plan, changes } = replanSessions(
        ...JSON.parse(JSON.stringify(listArguments(call)), reverseKeys),
      );
      assert.deepEqual({ plan, changes }, { plan: call.plan, changes: call.changes });
    }
  });

  it('gives identical sessions when the same replan runs twice', () => {
    const [first, second] = [1, 2].map(() =>
      reportIllness(startSeasonAt(buildRiderA(), TODAY), TODAY, 2),
    );

    assert.deepEqual(first.plan.sessions, second.plan.sessions);
  });

  it('gives the same plan for any order of activities, with several on one day', () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-09');
    const activities = [
      ...before.context.activities,
      ...[0.6, 0.85, 0.9].map((intensityFactor) =>
        buildUnplannedRide('2027-03-09', HOUR_S, intensityFactor),
      ),
    ];
    const reconcileActivities = (ordered) =>
      applyTrigger(before, RECONCILE, { today: TODAY, activities: ordered }).plan;

    for (const shuffled of fc.sample(
      fc.shuffledSubarray(activities, { minLength: activities.length }),
      { seed: 1, numRuns: 20 },
    )) {
      assert.deepEqual(reconcileActivities(shuffled), reconcileActivities(activities));
    }
  });
});

describe('impossible and malformed triggers', () => {
  const step = startSeasonAt(buildRiderA(), TODAY);
  const doneId = findSessionOn(step.plan, '2027-03-09').id;
  const plannedId = findSessionOn(step.plan, '2027-03-11').id;
  const goalId = findSessionOn(step.plan, GOAL_DATE).id;

  for (const [name, expectedCode, trigger] of [
    ['no trigger', 'invalidTrigger', null],
    ['an unknown type', 'invalidTrigger', { type: 'teleport' }],
    ['a type that Object.prototype has', 'invalidTrigger', { type: 'constructor' }],
    ['an unknown session', 'unknownSession', { type: 'skipSession', sessionId: 'unknown' }],
    ['no sessionId', 'invalidTrigger', { type: 'skipSession' }],
    ['skipping a done session', 'sessionNotOpen', { type: 'skipSession', sessionId: doneId }],
    ['easing a done session', 'sessionNotOpen', { type: 'reduceIntensity', sessionId: doneId }],
    [
      'shortening the goal event',
      'goalEventFixed',
      { type: 'shortenSession', sessionId: goalId, durationS: HOUR_S },
    ],
    [
      'a negative duration',
      'invalidTrigger',
      { type: 'shortenSession', sessionId: plannedId, durationS: -60 },
    ],
    [
      'a duration that is not a number',
      'invalidTrigger',
      { type: 'addSession', date: TODAY, durationS: NaN },
    ],
    [
      'a date that does not exist',
      'invalidTrigger',
      { type: 'moveSession', sessionId: plannedId, date: '2027-03-32' },
    ],
    [
      'an instant in place of a date',
      'invalidTrigger',
      {
        type: 'addSession',
        date: `${TODAY}T10:00Z`,
        durationS: HOUR_S,
      },
    ],
    ['an illness without a start', 'invalidTrigger', { type: 'reportIllness', dayCount: 2 }],
    [
      'a fractional day count',
      'invalidTrigger',
      { type: 'reportIllness', startDate: TODAY, dayCount: 1.5 },
    ],
    [
      'a negative day count',
      'invalidTrigger',
      { type: 'addTimeOff', startDate: TODAY, dayCount: -1 },
    ],
    [
      'a day count over the limit',
      'invalidTrigger',
      {
        type: 'addTimeOff',
        startDate: TODAY,
        dayCount: LIMITS.timeOffDayCount.max + 1,
      },
    ],
    [
      'an unknown rating',
      'invalidTrigger',
      { type: 'rateSession', sessionId: doneId, rating: 'superb' },
    ],
    ['no race', 'invalidTrigger', { type: 'addRace' }],
    [
      'a race without a duration',
      'invalidTrigger',
      { type: 'addRace', race: { id: 'race', date: '2027-03-11' } },
    ],
    ['an unknown race', 'unknownRace', { type: 'removeRace', raceId: 'unknown' }],
    ['no settings', 'invalidTrigger', { type: 'changeSettings' }],
    [
      'settings without a goal',
      'invalidSettings',
      {
        type: 'changeSettings',
        settings: { ...buildRiderA(), goalEvent: null },
      },
    ],
    ['no previous plan', 'invalidTrigger', { type: 'restoreVersion' }],
    ['an empty previous plan', 'invalidTrigger', { type: 'restoreVersion', previousPlan: {} }],
  ]) {
    it(`refuses ${name}`, () => assertRefused(applyTrigger(step, trigger), expectedCode));
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertValidSeason } from '../testing/assertions.js';
import {
  addDays,
  filterByDate,
  filterByWeek,
  getWeekday,
  getWeekStart,
  HOUR_S,
  MINUTE_S,
} from '../testing/calendar.js';
import { projectFitness } from '../testing/fitness.js';
import { buildDayLimits, buildRiderA, GOAL_DATE, START_DATE, WEEKDAY } from '../testing/riders.js';
import { missUntil, startSeason, startSeasonAt } from '../testing/season.js';
import {
  findSessionByRole,
  findWarning,
  isHard,
  listRides,
  listWeekRides,
  sumField,
} from '../testing/sessions.js';

const ALL_DAYS = Object.values(WEEKDAY);

const buildPlan = (overrides) => startSeason(buildRiderA(overrides)).plan;
const buildPlanWithLead = (leadDayCount, overrides) =>
  buildPlan({ ...overrides, goalEvent: { date: addDays(START_DATE, leadDayCount) } });
const listRecoveryWeeks = ({ weeks }) =>
  weeks.filter(({ isRecoveryWeek }) => isRecoveryWeek).map(({ startDate }) => startDate);
const sumWeek = (plan, weekStart, field) => sumField(listWeekRides(plan, weekStart), field);
const listTrainingRides = (plan) =>
  listRides(plan).filter(({ date }) => date < plan.settings.goalEvent.date);
const listLongRideWeekdays = (plan) => [
  ...new Set(
    listTrainingRides(plan)
      .filter(({ kind }) => kind === 'long')
      .map(({ date }) => getWeekday(date)),
  ),
];

describe('createPlan: periodisation', () => {
  it('has one week for each week up to the goal', () => {
    assert.deepEqual(
      buildPlan().weeks.map(({ startDate }) => startDate),
      Array.from({ length: 12 }, (_, index) => addDays(START_DATE, index * 7)),
    );
  });

  it('runs base, build, peak and taper in that order', () => {
    const phases = buildPlanWithLead(139).weeks.map(({ phase }) => phase);

    assert.deepEqual(
      phases.filter((phase, index) => phase !== phases[index - 1]),
      ['base', 'build', 'peak', 'taper'],
    );
  });

  it("makes the 3rd and 7th week before the final long ride's week recovery weeks", () => {
    assert.deepEqual(listRecoveryWeeks(buildPlan()), ['2027-03-22', '2027-04-19']);
  });

  it('has no recovery week in the first 14 days', () => {
    const { plan } = startSeason(buildRiderA(), { today: '2027-03-15' });

    assert.deepEqual(listRecoveryWeeks(plan), ['2027-04-19']);
  });

  it('keeps the load of a recovery week at 55% or more with two 45-minute days', () => {
    const step = startSeason({
      ...buildRiderA(),
      hoursPerWeek: 2,
      availableDays: [1, 3],
      maxDurationSByWeekday: { 1: 2700, 3: 2700 },
      startFitness: 40,
      goalEvent: {
        name: 'Sprint',
        type: 'custom',
        focus: 'punch',
        date: '2027-06-08',
        distanceM: 40_000,
        estFinishS: 5760,
      },
    });

    assertValidSeason(step);
  });

  for (const field of ['durationS', 'plannedTss']) {
    it(`gives a recovery week 55-70% of the ${field} of the week before`, () => {
      const plan = buildPlan();

      for (const weekStart of ['2027-03-22', '2027-04-19']) {
        assertBetween(
          sumWeek(plan, weekStart, field) / sumWeek(plan, addDays(weekStart, -7), field),
          0.55,
          0.7,
        );
      }
    });
  }

  it('starts an unfit rider well below the hours and grows into them', () => {
    const plan = buildPlanWithLead(167, { startFitness: 10, longestSessionS: HOUR_S });
    const weeklyHours = plan.weeks.map(
      ({ startDate }) => sumWeek(plan, startDate, 'durationS') / HOUR_S,
    );

    assertBetween(weeklyHours[0], 1, 6);
    assertBetween(Math.max(...weeklyHours.slice(0, -2)), 7.5, 8);
  });

  it('repeats base blocks for a goal 40 weeks away without losing fitness', () => {
    const step = startSeason(buildRiderA({ goalEvent: { date: addDays(START_DATE, 279) } }));
    const getMorning = projectFitness(step);
    const blockFitness = listRecoveryWeeks(step.plan).map((date) => getMorning(date).fitness);

    assertBetween(step.plan.weeks.filter(({ phase }) => phase === 'base').length, 20, 40);
    blockFitness.forEach((fitness, index) =>
      assertBetween(fitness, (blockFitness[index - 1] ?? 45) - 1, Infinity),
    );
  });

  it('gives a goal 9 days away the taper only, and says so', () => {
    const plan = buildPlanWithLead(9);

    assert.deepEqual(
      plan.weeks.map(({ phase }) => phase),
      ['taper', 'taper'],
    );
    assert.ok(findWarning(plan, 'taperOnly'));
  });

  it('follows the goal with 2 rest days and a week without hard sessions', () => {
    const rides = listRides(buildPlan({ availableDays: ALL_DAYS }));

    assert.deepEqual(filterByDate(rides, '2027-05-24', '2027-05-25'), []);
    assert.deepEqual(filterByDate(rides, '2027-05-26', '2027-06-01').filter(isHard), []);
  });

  it('maintains at 70% of the hours after that', () => {
    assertBetween(sumWeek(buildPlan(), '2027-06-07', 'durationS') / (8 * HOUR_S), 0.6, 0.72);
  });

  it('still has sessions ahead half a year after the goal', () => {
    const { plan } = missUntil(startSeasonAt(buildRiderA(), GOAL_DATE), '2027-11-22');

    assert.notDeepEqual(listWeekRides(plan, '2027-11-22'), []);
  });
});

describe('createPlan: the week', () => {
  it('has hard sessions on Tuesday and Thursday and the long ride on Saturday', () => {
    const rides = listWeekRides(buildPlan(), '2027-03-08');

    assert.deepEqual(
      rides.filter(isHard).map(({ date }) => date),
      ['2027-03-09', '2027-03-11'],
    );
    assert.deepEqual(listLongRideWeekdays(buildPlan()), [WEEKDAY.sat]);
  });

  it('puts the long ride on the available day with the most time', () => {
    const maxDurationSByWeekday = { ...buildDayLimits(90, 90), [WEEKDAY.thu]: 5 * HOUR_S };

    assert.deepEqual(listLongRideWeekdays(buildPlan({ maxDurationSByWeekday })), [WEEKDAY.thu]);
  });

  it('puts the long ride on Sunday for a weekend-only rider', () => {
    const plan = buildPlan({ availableDays: [WEEKDAY.sun, WEEKDAY.sat] });

    assert.deepEqual(listLongRideWeekdays(plan), [WEEKDAY.sun]);
  });

  for (const hoursPerWeek of [6, 8, 14, 20]) {
    it(`keeps 70% of each week at or below 75% FTP on ${hoursPerWeek} hours`, () => {
      const plan = buildPlan({ hoursPerWeek, availableDays: ALL_DAYS, maxDurationSByWeekday: {} });

      for (const { startDate } of plan.weeks) {
        const intervals = filterByWeek(listTrainingRides(plan), startDate).flatMap(
          (ride) => ride.intervals,
        );
        const easyIntervals = intervals.filter(({ targetPctFtp }) => targetPctFtp <= 75);
        assertBetween(
          sumField(easyIntervals, 'durationS') / sumField(intervals, 'durationS'),
          0.7,
          1,
        );
      }
    });
  }

  it('holds a 20-minute test in the first week only for a rider without FTP', () => {
    const test = findSessionByRole(buildPlan({ ftpW: null }), 'ftpTest');

    assert.equal(getWeekStart(test.date), START_DATE);
    assert.ok(test.intervals.some(({ durationS }) => durationS === 20 * MINUTE_S));
    assert.equal(findSessionByRole(buildPlan(), 'ftpTest'), undefined);
  });
});

describe('createPlan: the goal', () => {
  const getEventDurationS = (goalEvent, overrides) =>
    findSessionByRole(
      buildPlan({ ...overrides, goalEvent: { estFinishS: null, ...goalEvent } }),
      'goalEvent',
    ).durationS;

  for (const [type, speedKmh] of [
    ['road', 27],
    ['gravel', 22],
  ]) {
    it(`estimates a ${type} finish from ${speedKmh} km/h without FTP and weight`, () => {
      const expectedS = (120 / speedKmh) * HOUR_S;

      assertBetween(getEventDurationS({ type }, { ftpW: null }), expectedS - 300, expectedS + 300);
    });
  }

  it('estimates a later finish with more ascent', () => {
    const rider = { weightKg: 75 };

    assert.ok(
      getEventDurationS({ ascentM: 2_500 }, rider) > getEventDurationS({ ascentM: 200 }, rider),
    );
  });

  it('accepts a custom challenge with a duration and no distance', () => {
    const goalEvent = {
      type: 'custom',
      focus: 'climbing',
      distanceM: null,
      estFinishS: 4 * HOUR_S,
    };
    const step = startSeason(buildRiderA({ goalEvent }));

    assert.equal(findSessionByRole(step.plan, 'finalLongRide').targetDistanceM, null);
    assertValidSeason(step);
  });

  it('accepts a goal exactly 52 weeks away', () => {
    assert.equal(buildPlanWithLead(364).weeks.length, 53);
  });

  for (const [name, overrides] of Object.entries({
    'a goal today': { goalEvent: { date: START_DATE } },
    'a goal in the past': { goalEvent: { date: '2027-02-28' } },
    'a goal more than 52 weeks away': { goalEvent: { date: addDays(START_DATE, 365) } },
    'a date that does not exist': { goalEvent: { date: '2027-04-31' } },
    'a road goal without a distance': { goalEvent: { distanceM: null } },
    'an unknown goal type': { goalEvent: { type: 'swim' } },
    'no available days': { availableDays: [] },
    'weekday 7': { availableDays: [7] },
    'zero hours': { hoursPerWeek: 0 },
    'hours that are not a number': { hoursPerWeek: NaN },
    'a negative FTP': { ftpW: -1 },
    'no start fitness': { startFitness: undefined },
  })) {
    it(`throws a RangeError for ${name}`, () => {
      assert.throws(() => buildPlan(overrides), RangeError);
    });
  }
});

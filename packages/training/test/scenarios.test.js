import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addActivity, buildActivity } from '../src/index.js';
import { assertBetween, assertValidSeason } from '../testing/assertions.js';
import { filterByDate, filterByWeek, HOUR_S, listDates, MINUTE_S } from '../testing/calendar.js';
import { getLongestRecentRideS, projectGoalMorning } from '../testing/fitness.js';
import { buildRiderA, buildRiderB, GOAL_DATE, START_DATE } from '../testing/riders.js';
import {
  applyTrigger,
  buildUnplannedRide,
  findReasonOn,
  listChangedDates,
  listSteps,
  missUntil,
  RECONCILE,
  rideUntil,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import {
  findSessionById,
  findSessionByRole,
  findSessionOn,
  findWarning,
  getPeakPctFtp,
  isHard,
  isKey,
  isPending,
  listRides,
  listWeekRides,
} from '../testing/sessions.js';
import { addTimeOff, changeSettings, reportIllness, skipSession } from '../testing/triggers.js';

const listKinds = (plan, dates) => dates.map((date) => findSessionOn(plan, date)?.kind);

describe('reference scenarios', () => {
  it('never changes the plan of a rider who rides everything, reconciled daily', () => {
    const step = listDates('2027-03-02', 83).reduce(rideUntil, startSeason(buildRiderA()));

    assert.deepEqual(
      listSteps(step).flatMap(({ changes }) => changes),
      [],
    );
    assertValidSeason(step);
  });

  it('brings rider A to the goal fit and fresh, after a ride of 84 km on 15 May', () => {
    const step = startSeasonAt(buildRiderA(), GOAL_DATE);
    const { fitness, form } = projectGoalMorning(step);

    assertBetween(findSessionOn(step.plan, '2027-05-15').targetDistanceM, 84_000, 120_000);
    assertBetween(form, 5, 25);
    assertBetween(fitness, 46, Infinity);
  });

  it("replaces Friday's easy ride with a skipped Thursday, and leaves Saturday", () => {
    const before = startSeasonAt(buildRiderB(), '2027-03-11');

    const step = skipSession(before, '2027-03-11');

    assert.equal(
      findSessionOn(step.plan, '2027-03-12').kind,
      findSessionOn(before.plan, '2027-03-11').kind,
    );
    assert.deepEqual(
      findSessionOn(step.plan, '2027-03-13'),
      findSessionOn(before.plan, '2027-03-13'),
    );
    assertValidSeason(step);
  });

  it('drops a missed Tuesday when no day is free, and leaves the rest of the week', () => {
    const step = missUntil(startSeasonAt(buildRiderA(), '2027-03-09'), '2027-03-10');

    const weekRows = filterByWeek(step.changes, '2027-03-08');
    assert.deepEqual(
      weekRows.map(({ date, after }) => [date, after.status]),
      [['2027-03-09', 'missed']],
    );
    assertValidSeason(step);
  });

  it('moves a missed long ride to Sunday, drops it when missed again, and limits the next', () => {
    const sunday = missUntil(startSeasonAt(buildRiderA(), '2027-03-13'), '2027-03-14');
    const monday = missUntil(sunday, '2027-03-15');

    assert.equal(findSessionOn(sunday.plan, '2027-03-14').kind, 'long');
    assert.equal(findSessionOn(monday.plan, '2027-03-14'), undefined);
    assertBetween(
      findSessionOn(monday.plan, '2027-03-20').durationS,
      1,
      getLongestRecentRideS(monday, '2027-03-20') + 30 * MINUTE_S,
    );
    assertValidSeason(monday);
  });

  it('turns 4 days into recovery after 2 ill days, and keeps Saturday', () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-30');
    const recoveryDates = listDates('2027-03-30', 4);

    const step = reportIllness(before, '2027-03-30', 2);

    assert.deepEqual(listKinds(step.plan, recoveryDates), Array(4).fill('recovery'));
    assert.deepEqual(listChangedDates(step).slice(0, 4), recoveryDates);
    assert.deepEqual(
      findSessionOn(step.plan, '2027-04-03'),
      findSessionOn(before.plan, '2027-04-03'),
    );
    assertValidSeason(step);
  });

  it('adds up two illnesses within 14 days', () => {
    const first = reportIllness(startSeasonAt(buildRiderA(), '2027-03-30'), '2027-03-30', 2);

    const step = reportIllness(rideUntil(first, '2027-04-08'), '2027-04-08', 3);

    assert.deepEqual(listKinds(step.plan, listDates('2027-04-08', 5)), Array(5).fill('recovery'));
    assert.deepEqual(
      filterByDate(listRides(step.plan), '2027-04-08', '2027-04-15').filter(isKey),
      [],
    );
    assertValidSeason(step);
  });

  it('counts a week away as the recovery week, and keeps the taper dates', () => {
    const before = startSeasonAt(buildRiderA(), '2027-04-10');
    const listTaperDates = ({ plan }) =>
      ['finalLongRide', 'sharpener', 'openers'].map((role) => findSessionByRole(plan, role).date);

    const step = rideUntil(addTimeOff(before, '2027-04-12', 7), '2027-04-19');

    const returnRides = listWeekRides(step.plan, '2027-04-19');
    assert.deepEqual(
      step.plan.sessions.filter(({ status }) => status === 'missed'),
      [],
    );
    assert.equal(
      step.plan.weeks.find(({ startDate }) => startDate === '2027-04-19').isRecoveryWeek,
      false,
    );
    assert.equal(isKey(returnRides[0]), false);
    assert.ok(returnRides.some(isHard));
    assert.deepEqual(listTaperDates(step), listTaperDates(before));
    assertValidSeason(step);
  });

  it("makes Thursday easy after an unplanned hard Wednesday, naming Wednesday's ride", () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-10');

    const step = saveActivity(before, buildUnplannedRide('2027-03-10', 2 * HOUR_S, 0.9));

    assertBetween(getPeakPctFtp(findSessionOn(step.plan, '2027-03-11')), 1, 75);
    assert.equal(findReasonOn(step, '2027-03-11').facts.rideDate, '2027-03-10');
    assertValidSeason(step);
  });

  it("restores Friday's easy ride when Thursday evening's ride is imported twice on Friday", () => {
    const before = startSeasonAt(buildRiderB(), '2027-03-11');
    const thursday = findSessionOn(before.plan, '2027-03-11');
    const missed = missUntil(before, '2027-03-12');
    const ride = { sport: 'cycle', durationS: thursday.durationS, normPowerW: 195 };
    const imports = [
      { ...ride, id: 'first', source: 'bikeComputerA', start: '2027-03-11T19:30:00-08:00' },
      { ...ride, id: 'second', source: 'analysisSite', start: '2027-03-12T03:30:00Z' },
    ].map((input) => buildActivity(input, { date: '2027-03-11', ftpW: 250 }));

    const step = imports.reduce((current, activity) => {
      const { activities } = addActivity(current.context.activities, activity);
      return applyTrigger(current, RECONCILE, { activities });
    }, missed);

    assert.equal(step.context.activities.length, before.context.activities.length + 1);
    assert.equal(findSessionById(step.plan, thursday.id).status, 'done');
    assert.deepEqual(
      listWeekRides(step.plan, '2027-03-08').filter(isPending),
      filterByDate(listRides(before.plan), '2027-03-12', '2027-03-14'),
    );
    assertValidSeason(step);
  });

  for (const date of ['2027-05-22', '2027-05-24', '2027-05-26']) {
    it(`puts the final long ride on 15 May for a goal on ${date}`, () => {
      const step = startSeason(buildRiderA({ goalEvent: { date } }));

      assert.equal(findSessionByRole(step.plan, 'finalLongRide').date, '2027-05-15');
      assertValidSeason(step);
    });
  }

  for (const [date, expectedDate] of [
    ['2027-06-06', '2027-05-29'],
    ['2027-05-02', '2027-04-24'],
  ]) {
    it(`puts the final long ride on ${expectedDate} when the goal moves to ${date}`, () => {
      const before = startSeasonAt(buildRiderA(), '2027-04-19');
      const listHistory = ({ plan }) => filterByDate(plan.sessions, START_DATE, '2027-04-18');

      const step = changeSettings(before, buildRiderA({ goalEvent: { date } }));

      assert.equal(findSessionByRole(step.plan, 'finalLongRide').date, expectedDate);
      assert.deepEqual(listHistory(step), listHistory(before));
      assertValidSeason(step);
    });
  }

  it('drops the openers and keeps the event, with a warning, after illness in race week', () => {
    const before = startSeasonAt(buildRiderA(), '2027-05-20');

    const step = reportIllness(before, '2027-05-20', 2);

    assert.equal(findSessionByRole(step.plan, 'openers'), undefined);
    assert.equal(findSessionOn(step.plan, GOAL_DATE).role, 'goalEvent');
    assert.ok(findWarning(step.plan, 'illnessNearGoal'));
    assertValidSeason(step);
  });
});

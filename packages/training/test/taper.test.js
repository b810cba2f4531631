import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertValidSeason } from '../testing/assertions.js';
import { addDays, getWeekday, HOUR_S, listDates, MINUTE_S } from '../testing/calendar.js';
import { projectFitness, projectGoalMorning } from '../testing/fitness.js';
import {
  buildDayLimits,
  buildRiderA,
  buildRiderB,
  GOAL_DATE,
  START_DATE,
  WEEKDAY,
} from '../testing/riders.js';
import {
  buildUnplannedRide,
  listChangedDates,
  missUntil,
  rideUntil,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import {
  findSessionByRole,
  findWarning,
  listRaceWeekRides,
  listWeekRides,
  sumField,
} from '../testing/sessions.js';
import { FORM_BAND } from '../testing/sportLimits.js';
import { applyToSession, skipSession } from '../testing/triggers.js';

const FINAL_RIDE_DATE = '2027-05-15';
const RACE_WEEK_START = '2027-05-17';

const buildPlan = (overrides) => startSeason(buildRiderA(overrides)).plan;
const findFinalRide = (plan) => findSessionByRole(plan, 'finalLongRide');

describe('taper: the final long ride', () => {
  it('covers 70% of the distance and of the estimated time, without a warning', () => {
    const plan = buildPlan();

    assertBetween(findFinalRide(plan).targetDistanceM, 84_000, 120_000);
    assertBetween(findFinalRide(plan).durationS, 11_200, 16_000);
    assert.deepEqual(plan.warnings, []);
  });

  it('may take its week over the hours, and says so', () => {
    const plan = buildPlan({
      hoursPerWeek: 4,
      startFitness: 25,
      goalEvent: { distanceM: 160_000, estFinishS: 20_000 },
    });

    assert.ok(sumField(listWeekRides(plan, '2027-05-10'), 'durationS') > 4 * HOUR_S);
    assert.ok(findWarning(plan, 'finalWeekExceedsHours'));
  });

  it('stops at the day limit, and warns with the percentage reached', () => {
    const plan = buildPlan({ maxDurationSByWeekday: buildDayLimits(90, 120) });

    assert.equal(findFinalRide(plan).durationS, 120 * MINUTE_S);
    assert.equal(findWarning(plan, 'finalLongRideShort').facts.reachedPct, 45);
  });

  it('stops at 1.5 times the longest recent ride, with a warning', () => {
    const { plan } = startSeason(buildRiderA({ longestSessionS: 100 * MINUTE_S }), {
      today: '2027-05-14',
    });

    assert.equal(findFinalRide(plan).durationS, 150 * MINUTE_S);
    assert.ok(findWarning(plan, 'finalLongRideShort'));
  });

  it("warns when the rider's own choice shortens it", () => {
    const before = startSeasonAt(buildRiderA(), FINAL_RIDE_DATE);

    const { plan } = applyToSession(before, FINAL_RIDE_DATE, {
      type: 'shortenSession',
      durationS: 2 * HOUR_S,
    });

    assert.ok(findWarning(plan, 'finalLongRideShort'));
  });

  it('moves to a free day when missed', () => {
    const step = missUntil(startSeasonAt(buildRiderA(), FINAL_RIDE_DATE), '2027-05-16');

    assert.equal(findFinalRide(step.plan).date, '2027-05-16');
    assertValidSeason(step);
  });

  it('does not move later than D-6', () => {
    const settings = buildRiderA({ goalEvent: { date: '2027-05-21' } });

    const { plan } = missUntil(startSeasonAt(settings, FINAL_RIDE_DATE), '2027-05-16');

    assert.equal(findFinalRide(plan), undefined);
    assert.ok(findWarning(plan, 'finalLongRideShort'));
  });
});

describe('taper: race week', () => {
  it('holds 45-55% of the last three load weeks', () => {
    const plan = buildPlan();
    const loadWeekRides = ['2027-04-12', '2027-04-26', '2027-05-03'].flatMap((weekStart) =>
      listWeekRides(plan, weekStart),
    );
    const meanS = sumField(loadWeekRides, 'durationS') / 3;

    assertBetween(sumField(listRaceWeekRides(plan), 'durationS') / meanS, 0.45, 0.55);
  });

  it('takes its hours from startFitness without a load week', () => {
    const { plan } = startSeason(buildRiderA(), { today: '2027-05-14' });

    assertBetween(
      sumField(listRaceWeekRides(plan), 'durationS') / HOUR_S / ((45 * 7) / 50),
      0.45,
      0.55,
    );
  });

  it('shortens rides rather than dropping them', () => {
    const { plan } = startSeason(buildRiderB());

    assert.deepEqual(
      listRaceWeekRides(plan).map(({ date }) => getWeekday(date)),
      [WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.fri, WEEKDAY.sat],
    );
  });

  it('holds less rather than one long ride when there are too few days', () => {
    const rides = listRaceWeekRides(
      buildPlan({ availableDays: [WEEKDAY.wed], maxDurationSByWeekday: {} }),
    );

    assertBetween(sumField(rides, 'durationS'), 30 * MINUTE_S, 90 * MINUTE_S);
  });

  it('gives the time of a ride that no longer fits to the others', () => {
    const settings = buildRiderA({
      hoursPerWeek: 2,
      availableDays: [WEEKDAY.mon, WEEKDAY.wed, WEEKDAY.thu],
      maxDurationSByWeekday: buildDayLimits(165, 90),
      startFitness: 10,
      longestSessionS: 4 * HOUR_S,
      goalEvent: { date: '2028-02-29', distanceM: 250_000, estFinishS: 10 * HOUR_S },
    });

    const { plan } = startSeason(settings, { today: '2027-03-05' });

    assert.deepEqual(
      listRaceWeekRides(plan).map(({ role, durationS }) => [role, durationS]),
      [['openers', 45 * MINUTE_S]],
    );
  });

  it('keeps a sharpener and openers', () => {
    const plan = buildPlan();

    assert.equal(findSessionByRole(plan, 'sharpener').kind, 'threshold');
    assert.equal(findSessionByRole(plan, 'openers').date, '2027-05-22');
  });

  it('fills the rest of a long sharpener with very easy riding', () => {
    const { intervals } = findSessionByRole(buildPlan(), 'sharpener');

    assertBetween(intervals.find(({ role }) => role === 'steady').targetPctFtp, 55, 62);
  });

  it('rides its easy days at upper endurance power for a rider who would arrive stale', () => {
    const plan = buildPlan({ hoursPerWeek: 20, startFitness: 140, maxDurationSByWeekday: {} });

    const ride = listRaceWeekRides(plan).find(({ kind }) => kind === 'endurance');

    assertBetween(ride.workout.targetPctFtp, 70, 75);
  });

  it('omits the openers when neither D-2 nor D-1 is available', () => {
    const plan = buildPlan({ availableDays: [WEEKDAY.sun, WEEKDAY.tue, WEEKDAY.thu] });

    assert.equal(findSessionByRole(plan, 'openers'), undefined);
  });

  it('moves nothing that is missed', () => {
    const before = startSeasonAt(buildRiderB(), RACE_WEEK_START);
    const { date } = findSessionByRole(before.plan, 'sharpener');

    const step = missUntil(rideUntil(before, date), addDays(date, 1));

    assert.deepEqual(listChangedDates(step), [date]);
  });
});

describe('taper: form on the morning of the goal', () => {
  it('reaches the band for every goal weekday', () => {
    for (const date of listDates(RACE_WEEK_START, 7)) {
      const { form } = projectGoalMorning(startSeason(buildRiderA({ goalEvent: { date } })));
      assertBetween(form, FORM_BAND.min, FORM_BAND.max);
    }
  });

  it('keeps 88% of peak fitness', () => {
    const getMorning = projectFitness(startSeason(buildRiderA()));
    const peakFitness = Math.max(
      ...listDates(START_DATE, 84).map((date) => getMorning(date).fitness),
    );

    assertBetween(getMorning(GOAL_DATE).fitness / peakFitness, 0.88, 1);
  });

  it('warns a rider on few hours who cannot reach +5', () => {
    const step = startSeason(
      buildRiderA({ hoursPerWeek: 2, startFitness: 12, goalEvent: { date: '2027-05-21' } }),
    );

    assertBetween(projectGoalMorning(step).form, -Infinity, FORM_BAND.min);
    assert.ok(findWarning(step.plan, 'formOutOfBand'));
  });

  it('cuts D-13 to D-7 again, by half at most, after a big ride inside D-21', () => {
    const before = startSeasonAt(buildRiderA(), '2027-05-10');
    const sumOtherTss = ({ plan }) =>
      sumField(
        listWeekRides(plan, '2027-05-10').filter(({ role }) => !role),
        'plannedTss',
      );

    const step = saveActivity(before, buildUnplannedRide('2027-05-10', 6 * HOUR_S, 0.75));

    assertBetween(sumOtherTss(step) / sumOtherTss(before), 0.5, 0.99);
    assertValidSeason(step);
  });

  it('never adds load to a rider who is fresher than planned', () => {
    const step = skipSession(startSeasonAt(buildRiderA(), '2027-05-09'), '2027-05-09');

    assert.deepEqual(listChangedDates(step), ['2027-05-09']);
  });

  it('is left alone by a skip before D-21', () => {
    const step = skipSession(startSeasonAt(buildRiderA(), '2027-04-29'), '2027-04-29');

    assert.deepEqual(
      listChangedDates(step).filter((date) => date >= RACE_WEEK_START),
      [],
    );
  });
});

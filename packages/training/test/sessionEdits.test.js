import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertRefused, assertValidSeason } from '../testing/assertions.js';
import { addDays, filterByDate, HOUR_S, listDates, MINUTE_S } from '../testing/calendar.js';
import { projectFitness } from '../testing/fitness.js';
import { buildRiderA, GOAL_DATE } from '../testing/riders.js';
import {
  applyTrigger,
  buildPlannedRide,
  listChangedDates,
  rideUntil,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import { findSessionOn, isHard, isKey, listRides, sumWorkS } from '../testing/sessions.js';
import {
  addRace,
  addTimeOff,
  applyToSession,
  moveSession,
  reportIllness,
} from '../testing/triggers.js';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = listDates('2027-03-08', 7);

const startOn = (date) => startSeasonAt(buildRiderA(), date);

describe('moveSession', () => {
  it('pins the session on its new date, which may be unavailable', () => {
    const before = startOn(MONDAY);

    const step = moveSession(before, THURSDAY, FRIDAY);

    const movedSession = findSessionOn(step.plan, FRIDAY);
    assert.equal(movedSession.id, findSessionOn(before.plan, THURSDAY).id);
    assert.equal(movedSession.isPinned, true);
    assert.equal(step.changes.length, 1);
    assertValidSeason(step);
  });

  it('swaps with the session that was there', () => {
    const before = startOn(MONDAY);

    const step = moveSession(before, SATURDAY, SUNDAY);

    assert.equal(findSessionOn(step.plan, SATURDAY).id, findSessionOn(before.plan, SUNDAY).id);
    assertValidSeason(step);
  });

  it("shortens the swapped session to its new day's limit", () => {
    const before = startOn(MONDAY);

    const step = moveSession(before, THURSDAY, SATURDAY);

    const swappedSession = findSessionOn(step.plan, THURSDAY);
    assert.equal(swappedSession.id, findSessionOn(before.plan, SATURDAY).id);
    assert.equal(swappedSession.durationS, 90 * MINUTE_S);
    assertValidSeason(step);
  });

  it('moves or eases a neighbour to restore spacing', () => {
    const step = moveSession(startOn(MONDAY), TUESDAY, WEDNESDAY);

    assert.ok(isHard(findSessionOn(step.plan, WEDNESDAY)));
    assert.deepEqual(filterByDate(listRides(step.plan), THURSDAY, THURSDAY).filter(isHard), []);
    assertValidSeason(step);
  });

  for (const [name, expectedCode, buildStep] of [
    ['a past date', 'dateInPast', () => moveSession(startOn(WEDNESDAY), THURSDAY, MONDAY)],
    ['the goal date', 'dateOnOrAfterGoal', () => moveSession(startOn(MONDAY), THURSDAY, GOAL_DATE)],
    [
      'a date after the goal',
      'dateOnOrAfterGoal',
      () => moveSession(startOn(MONDAY), THURSDAY, '2027-05-26'),
    ],
    [
      'an ill day',
      'dateInIllness',
      () => moveSession(reportIllness(startOn(MONDAY), MONDAY, 1), SATURDAY, MONDAY),
    ],
    [
      'a day off',
      'dateInTimeOff',
      () => moveSession(addTimeOff(startOn(MONDAY), FRIDAY, 1), THURSDAY, FRIDAY),
    ],
    [
      'the day of a race',
      'dateHoldsRace',
      () => moveSession(addRace(startOn(MONDAY), THURSDAY), SUNDAY, THURSDAY),
    ],
    [
      'a day with a finished ride',
      'dateHoldsFinishedRide',
      () => {
        const step = startOn(TUESDAY);
        const completedStep = saveActivity(
          step,
          buildPlannedRide(findSessionOn(step.plan, TUESDAY)),
        );
        return moveSession(completedStep, SUNDAY, TUESDAY);
      },
    ],
    [
      'the day after a done hard session',
      'spacingConflict',
      () => moveSession(startOn(WEDNESDAY), THURSDAY, WEDNESDAY),
    ],
    [
      'the day before a pinned hard session',
      'spacingConflict',
      () => moveSession(moveSession(startOn(MONDAY), THURSDAY, FRIDAY), TUESDAY, THURSDAY),
    ],
    [
      'any date for the goal event',
      'goalEventFixed',
      () => moveSession(startOn(MONDAY), GOAL_DATE, FRIDAY),
    ],
  ]) {
    it(`refuses ${name}`, () => assertRefused(buildStep(), expectedCode));
  }
});

describe('shortenSession and reduceIntensity', () => {
  const DATE = '2027-04-13';
  const editSession = (date, trigger) => {
    const step = applyToSession(startOn(date), date, trigger);
    return {
      step,
      before: findSessionOn(step.previous.plan, date),
      after: findSessionOn(step.plan, date),
    };
  };

  it('fits a hard session into 45 minutes at the same watts', () => {
    const { step, before, after } = editSession(DATE, {
      type: 'shortenSession',
      durationS: 45 * MINUTE_S,
    });

    assertBetween(after.durationS, 40 * MINUTE_S, 45 * MINUTE_S);
    assert.equal(after.kind, before.kind);
    assert.equal(after.workout.targetPctFtp, before.workout.targetPctFtp);
    assertValidSeason(step);
  });

  it('cuts filler before repetitions', () => {
    const durationS = findSessionOn(startOn(TUESDAY).plan, TUESDAY).durationS - 5 * MINUTE_S;

    const { before, after } = editSession(TUESDAY, { type: 'shortenSession', durationS });

    assert.equal(sumWorkS(after), sumWorkS(before));
  });

  it('eases a hard session with less work before lower watts', () => {
    const { step, before, after } = editSession(DATE, { type: 'reduceIntensity' });

    assertBetween(sumWorkS(after), 1, sumWorkS(before) - 1);
    assert.equal(after.workout.targetPctFtp, before.workout.targetPctFtp);
    assertValidSeason(step);
  });

  it('lowers the load of an endurance ride', () => {
    const { before, after } = editSession(SUNDAY, { type: 'reduceIntensity' });

    assertBetween(after.plannedTss, 1, before.plannedTss - 1);
  });

  it('refuses to lengthen a session', () => {
    const { step } = editSession(TUESDAY, { type: 'shortenSession', durationS: 3 * HOUR_S });

    assertRefused(step, 'notShorter');
  });
});

describe('addSession', () => {
  const addSession = (step, date, durationS) =>
    applyTrigger(step, { type: 'addSession', date, durationS });

  it('adds an easy ride between two hard days, and changes nothing else', () => {
    const step = addSession(startOn(WEDNESDAY), WEDNESDAY, 45 * MINUTE_S);

    const ride = findSessionOn(step.plan, WEDNESDAY);
    assert.equal(isKey(ride), false);
    assertBetween(ride.durationS, 1, 45 * MINUTE_S);
    assert.deepEqual(listChangedDates(step), [WEDNESDAY]);
    assertValidSeason(step);
  });

  it('uses less than the time offered to keep the ramp limit', () => {
    const step = addSession(startOn(WEDNESDAY), WEDNESDAY, 6 * HOUR_S);
    const getMorning = projectFitness(step);

    assertBetween(findSessionOn(step.plan, WEDNESDAY).durationS, 1, 5 * HOUR_S);
    assertBetween(getMorning('2027-03-15').fitness - getMorning(MONDAY).fitness, 0, 5);
  });

  it('refuses a day that has a session', () => {
    assertRefused(addSession(startOn(TUESDAY), TUESDAY, HOUR_S), 'dateHoldsSession');
  });

  it('refuses an ill day', () => {
    assertRefused(
      addSession(reportIllness(startOn(MONDAY), MONDAY, 1), MONDAY, HOUR_S),
      'dateInIllness',
    );
  });
});

describe('rateSession', () => {
  const listThresholdSessions = ({ plan }) =>
    listRides(plan).filter(({ kind }) => kind === 'threshold');
  const getSteps = (step) => listThresholdSessions(step).map(({ workout }) => workout.step);

  // Rides up to and including the threshold session at `index`, then rates it.
  function rateThresholdSession(step, index, rating) {
    const { id, date } = listThresholdSessions(step)[index];
    return applyTrigger(rideUntil(step, addDays(date, 1)), {
      type: 'rateSession',
      sessionId: id,
      rating,
    });
  }

  for (const rating of ['tooHard', 'notFinished']) {
    it(`repeats the step or goes one back after ${rating}`, () => {
      const step = rateThresholdSession(startSeason(buildRiderA()), 1, rating);

      const [, ratedStep, nextStep] = getSteps(step);
      assertBetween(nextStep, ratedStep - 1, ratedStep);
      assertValidSeason(step);
    });
  }

  for (const rating of ['justRight', 'tooEasy']) {
    it(`stores one ${rating} and changes no session`, () => {
      const step = rateThresholdSession(startSeason(buildRiderA()), 0, rating);

      assert.deepEqual(Object.values(step.plan.ratingBySessionId), [rating]);
      assert.deepEqual(step.changes, []);
    });
  }

  it('skips a step after two tooEasy in a row', () => {
    const first = rateThresholdSession(startSeason(buildRiderA()), 0, 'tooEasy');

    const step = rateThresholdSession(first, 1, 'tooEasy');

    assert.equal(getSteps(step)[2], getSteps(first)[2] + 1);
    assertValidSeason(step);
  });

  it('refuses a session that is not done', () => {
    assertRefused(
      applyToSession(startOn(MONDAY), THURSDAY, { type: 'rateSession', rating: 'tooHard' }),
      'sessionNotRidden',
    );
  });
});

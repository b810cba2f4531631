import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertRefused, assertValidSeason } from '../testing/assertions.js';
import { filterByDate, HOUR_S, listDates, MINUTE_S } from '../testing/calendar.js';
import { buildRiderA, buildRiderB } from '../testing/riders.js';
import {
  buildUnplannedRide,
  listChangedDates,
  listFutureRides,
  missUntil,
  rideUntil,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import {
  findSessionByRole,
  findSessionOn,
  findWarning,
  getPeakPctFtp,
  isHard,
  isKey,
  isPending,
  listRides,
  listWeekRides,
  sumField,
  sumWorkS,
} from '../testing/sessions.js';
import {
  addRace,
  addTimeOff,
  changeSettings,
  moveSession,
  reportIllness,
} from '../testing/triggers.js';

const TUESDAY = '2027-03-30';

const startIllness = (startDate, dayCount, settings = buildRiderA()) =>
  reportIllness(startSeasonAt(settings, startDate), startDate, dayCount);
const findFirstRide = ({ plan }, firstDate, predicate) =>
  listRides(plan).find((ride) => ride.date >= firstDate && predicate(ride));

describe('illness', () => {
  it('turns a threshold day and the 3 after it into recovery rows for 2 ill days', () => {
    const { date } = findFirstRide(
      startSeason(buildRiderA()),
      TUESDAY,
      ({ kind }) => kind === 'threshold',
    );

    const { changes } = startIllness(date, 2);

    const recoveryRows = changes.filter(({ after }) => after?.kind === 'recovery');
    assert.deepEqual(
      recoveryRows.map((row) => row.date),
      listDates(date, 4),
    );
  });

  it('plans no riding on ill days and unavailable days', () => {
    const { plan } = startIllness(TUESDAY, 2);

    for (const date of [TUESDAY, '2027-03-31', '2027-04-02']) {
      assert.equal(findSessionOn(plan, date).durationS, 0);
    }
  });

  it('plans at most 45 minutes at 55% FTP on an available day after it', () => {
    const spin = findSessionOn(startIllness(TUESDAY, 2).plan, '2027-04-01');

    assertBetween(spin.durationS, 1, 45 * MINUTE_S);
    assertBetween(getPeakPctFtp(spin), 1, 55);
  });

  it('holds key sessions back for as many days as the rider was ill', () => {
    assert.equal(findFirstRide(startIllness(TUESDAY, 5), TUESDAY, isKey).date, '2027-04-10');
  });

  it('holds key sessions back for 7 days at most', () => {
    assert.equal(
      findFirstRide(startIllness('2027-03-28', 9), '2027-03-28', isKey).date,
      '2027-04-13',
    );
  });

  it('gives the first hard session two thirds of its work after 4 ill days', () => {
    const step = startIllness('2027-03-29', 4);
    const session = findFirstRide(step, '2027-03-29', isHard);

    assertBetween(
      sumWorkS(session) / sumWorkS(findSessionOn(step.previous.plan, session.date)),
      0.4,
      0.7,
    );
  });

  it('gives the first long ride 75% of its time after 4 ill days, even the final one', () => {
    const step = startIllness('2027-05-05', 4);
    const getDurationS = ({ plan }) => findSessionByRole(plan, 'finalLongRide').durationS;

    assertBetween(getDurationS(step) / getDurationS(step.previous), 0.7, 0.76);
    assert.ok(findWarning(step.plan, 'finalLongRideShort'));
  });

  it('extends the recovery days for "still ill"', () => {
    const step = reportIllness(rideUntil(startIllness(TUESDAY, 2), '2027-04-01'), TUESDAY, 4);

    assert.deepEqual(step.plan.illnesses, [{ startDate: TUESDAY, dayCount: 4 }]);
    assert.equal(findSessionOn(step.plan, '2027-04-04').kind, 'recovery');
    assertValidSeason(step);
  });

  it('gives the days back for "better already"', () => {
    const illnessStep = startIllness(TUESDAY, 6);

    const step = reportIllness(rideUntil(illnessStep, '2027-03-31'), TUESDAY, 1);

    assert.deepEqual(
      findSessionOn(step.plan, '2027-04-03'),
      findSessionOn(illnessStep.previous.plan, '2027-04-03'),
    );
    assertValidSeason(step);
  });

  it('keeps the sessions of past days when it is reported late', () => {
    const before = missUntil(startSeasonAt(buildRiderA(), TUESDAY), '2027-03-31');

    const step = reportIllness(before, TUESDAY, 3);

    assert.deepEqual(filterByDate(step.plan.sessions, TUESDAY, TUESDAY).map(isHard), [true]);
    assertValidSeason(step);
  });

  it('overrides time off', () => {
    const timeOffStep = addTimeOff(startSeasonAt(buildRiderA(), TUESDAY), TUESDAY, 4);

    const { plan } = reportIllness(timeOffStep, TUESDAY, 2);

    assert.equal(findSessionOn(plan, TUESDAY).kind, 'recovery');
  });

  it('withdraws a virtual race in the range', () => {
    const raceStep = addRace(startSeasonAt(buildRiderA(), TUESDAY), '2027-04-01');

    const step = reportIllness(raceStep, TUESDAY, 3);

    assert.deepEqual(
      listRides(step.plan).filter(({ raceEntryId }) => raceEntryId),
      [],
    );
    assertValidSeason(step);
  });

  it('never marks a day without riding as missed', () => {
    const { plan } = missUntil(startIllness(TUESDAY, 2), '2027-04-01');

    assert.deepEqual(
      plan.sessions.filter(({ status }) => status === 'missed'),
      [],
    );
  });
});

describe('time off', () => {
  const startTimeOff = (startDate, dayCount) =>
    addTimeOff(startSeasonAt(buildRiderA(), startDate), startDate, dayCount);
  const isRecoveryWeek = ({ plan }, weekStart) =>
    plan.weeks.find(({ startDate }) => startDate === weekStart).isRecoveryWeek;

  it('plans and misses nothing in the range', () => {
    const { plan } = missUntil(startTimeOff(TUESDAY, 3), '2027-04-02');

    const sessions = filterByDate(plan.sessions, TUESDAY, '2027-04-01');
    assert.deepEqual(
      sessions.filter((session) => isPending(session) || session.status === 'missed'),
      [],
    );
  });

  it('makes the first ride back easy', () => {
    const [ride] = listFutureRides(startTimeOff('2027-03-31', 6));

    assert.equal(ride.date, '2027-04-06');
    assert.equal(isKey(ride), false);
  });

  it('counts 5 days as the recovery week that starts within 14 days', () => {
    assert.equal(isRecoveryWeek(startTimeOff('2027-04-05', 5), '2027-04-19'), false);
  });

  it('keeps the recovery week after only 4 days', () => {
    assert.equal(isRecoveryWeek(startTimeOff('2027-04-05', 4), '2027-04-19'), true);
  });

  it('keeps a recovery week that starts more than 14 days later', () => {
    assert.equal(isRecoveryWeek(startTimeOff('2027-03-29', 5), '2027-04-19'), true);
  });

  it('rebuilds from the lower fitness after more than 10 days', () => {
    const step = startTimeOff('2027-03-08', 21);
    const getWeekTss = ({ plan }) => sumField(listWeekRides(plan, '2027-04-05'), 'plannedTss');

    assert.ok(getWeekTss(step) < getWeekTss(step.previous));
    assertValidSeason(step);
  });
});

describe('a rider without a subscription', () => {
  const LOCKED = { isAdaptationLocked: true };
  const startLocked = (date) => rideUntil(startSeason(buildRiderB(), LOCKED), date);

  const changeGoal = (step, changes) => {
    const { settings } = step.plan;
    const goalEvent = { ...settings.goalEvent, ...changes };
    return changeSettings(step, { ...settings, goalEvent });
  };

  it('can rename the goal', () => {
    const { plan, changes } = changeGoal(startLocked('2027-03-10'), { name: 'Spring Classic' });

    assert.equal(plan.settings.goalEvent.name, 'Spring Classic');
    assert.deepEqual(changes, []);
  });

  it('cannot move the goal along with a rename', () => {
    const step = changeGoal(startLocked('2027-03-10'), { name: 'Classic', date: '2027-06-06' });

    assertRefused(step, 'subscriptionRequired');
  });

  it('has ridden sessions marked done', () => {
    assert.equal(findSessionOn(startLocked('2027-03-10').plan, '2027-03-09').status, 'done');
  });

  it('has a missed session marked, and nothing moved', () => {
    const { changes } = missUntil(startLocked('2027-03-11'), '2027-03-12');

    assert.deepEqual(
      changes.map(({ date, after }) => [date, after.status]),
      [['2027-03-11', 'missed']],
    );
  });

  it('has ill days marked, and nothing after the recovery days moved', () => {
    const step = reportIllness(startLocked(TUESDAY), TUESDAY, 5);

    assert.equal(findSessionOn(step.plan, TUESDAY).durationS, 0);
    assert.deepEqual(
      listChangedDates(step).filter((date) => date > '2027-04-05'),
      [],
    );
  });

  it('gets the same new plan for a new goal as a subscriber', () => {
    assert.deepEqual(startSeason(buildRiderB(), LOCKED).plan, startSeason(buildRiderB()).plan);
  });

  it('cannot move a session', () => {
    const step = moveSession(startLocked('2027-03-11'), '2027-03-11', '2027-03-12');

    assertRefused(step, 'subscriptionRequired');
  });

  it('keeps the plan after an unplanned hard ride', () => {
    const step = saveActivity(
      startLocked('2027-03-10'),
      buildUnplannedRide('2027-03-10', 2 * HOUR_S, 0.9),
    );

    assert.deepEqual(step.changes, []);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertValidSeason } from '../testing/assertions.js';
import { addDays, HOUR_S } from '../testing/calendar.js';
import { projectFitness } from '../testing/fitness.js';
import { buildRiderA, buildRiderB, WEEKDAY } from '../testing/riders.js';
import {
  applyTrigger,
  buildPlannedRide,
  buildUnplannedRide,
  findReasonOn,
  listChangedDates,
  missUntil,
  RECONCILE,
  rideUntil,
  saveActivity,
  startSeasonAt,
} from '../testing/season.js';
import {
  findSessionById,
  findSessionOn,
  isHard,
  listRides,
  listWeekRides,
} from '../testing/sessions.js';
import { skipSession } from '../testing/triggers.js';

const TUESDAY = '2027-03-09';
const THURSDAY = '2027-03-11';
const FRIDAY = '2027-03-12';
const SUNDAY = '2027-03-14';

describe('missed and skipped sessions', () => {
  it('does not miss a session before its day has ended', () => {
    const { plan } = startSeasonAt(buildRiderA(), TUESDAY);

    assert.equal(findSessionOn(plan, TUESDAY).status, 'planned');
  });

  it('keeps the original in place and gives the moved copy a new id', () => {
    const before = startSeasonAt(buildRiderB(), THURSDAY);
    const original = findSessionOn(before.plan, THURSDAY);

    const { plan } = missUntil(before, FRIDAY);

    const copy = findSessionOn(plan, FRIDAY);
    assert.deepEqual(findSessionById(plan, original.id), { ...original, status: 'missed' });
    assert.notEqual(copy.id, original.id);
    assert.equal(copy.movedFromDate, THURSDAY);
    assert.deepEqual(copy.workout, original.workout);
  });

  it('moves a key session only once', () => {
    const availableDays = [WEEKDAY.tue, WEEKDAY.wed, WEEKDAY.thu, WEEKDAY.fri, WEEKDAY.sat];
    const before = startSeasonAt(
      buildRiderA({ hoursPerWeek: 4.5, startFitness: 30, availableDays }),
      '2027-03-08',
    );
    const original = listWeekRides(before.plan, '2027-03-08').find(isHard);
    const moved = skipSession(before, original.date);
    const copy = listWeekRides(moved.plan, '2027-03-08').find(isHard);

    const { plan } = skipSession(moved, copy.date);

    assert.deepEqual(listWeekRides(plan, '2027-03-08').filter(isHard), []);
  });

  it('drops an easy session and changes nothing else', () => {
    const step = skipSession(startSeasonAt(buildRiderB(), FRIDAY), FRIDAY);

    assert.deepEqual(
      step.changes.map(({ date, after }) => [date, after.status]),
      [[FRIDAY, 'skipped']],
    );
  });

  it('offers the unavailable day that would fit a dropped session', () => {
    const step = skipSession(startSeasonAt(buildRiderA(), THURSDAY), THURSDAY);

    assert.deepEqual(findReasonOn(step, THURSDAY).facts.offeredDates, [FRIDAY]);
  });

  it('gives the step of a dropped hard session to the next of its kind, and only to that one', () => {
    const before = startSeasonAt(buildRiderA(), TUESDAY);
    const droppedSession = findSessionOn(before.plan, TUESDAY);
    const nextRide = listRides(before.plan).find(
      ({ date, kind }) => date > SUNDAY && kind === droppedSession.kind,
    );

    const step = skipSession(before, TUESDAY);

    assert.equal(findSessionById(step.plan, nextRide.id).workout.step, droppedSession.workout.step);
    assert.deepEqual(listChangedDates(step), [TUESDAY, nextRide.date]);
  });

  it('gives the progression step back when a late import reverses the miss', () => {
    const before = startSeasonAt(buildRiderA(), TUESDAY);
    const ride = buildPlannedRide(findSessionOn(before.plan, TUESDAY));

    const step = saveActivity(missUntil(before, '2027-03-10'), ride);

    assert.deepEqual(step.plan.sessions, rideUntil(before, '2027-03-10').plan.sessions);
  });

  it('marks a session missed when its activity is deleted', () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-10');
    const { id } = findSessionOn(before.plan, TUESDAY);
    const activities = before.context.activities.filter(({ date }) => date !== TUESDAY);

    const { plan } = applyTrigger(before, RECONCILE, { activities });

    assert.equal(findSessionById(plan, id).status, 'missed');
  });
});

describe('matching activities', () => {
  // Saves a ride for the session on `date` and returns the session's status the morning after.
  function getStatusAfterRide(date, buildOverrides) {
    const before = startSeasonAt(buildRiderA(), date);
    const session = findSessionOn(before.plan, date);
    const saved = saveActivity(before, buildPlannedRide(session, buildOverrides(session)));
    return findSessionById(missUntil(saved, addDays(date, 1)).plan, session.id).status;
  }

  const scaleRide = ({ durationS, plannedTss }, durationShare, intensityShare) => ({
    sessionId: null,
    rideType: 'easy',
    durationS: durationS * durationShare,
    tss: plannedTss * durationShare * intensityShare ** 2,
  });

  it('matches by date and sport without a sessionId', () => {
    assert.equal(
      getStatusAfterRide(SUNDAY, () => ({ sessionId: null })),
      'done',
    );
  });

  it('matches by sessionId on another date', () => {
    assert.equal(
      getStatusAfterRide(TUESDAY, () => ({ date: '2027-03-08' })),
      'done',
    );
  });

  it('does not match another sport', () => {
    assert.equal(
      getStatusAfterRide(SUNDAY, () => ({ sessionId: null, sport: 'run' })),
      'missed',
    );
  });

  it('counts 50% of the planned load as done', () => {
    assert.equal(
      getStatusAfterRide(SUNDAY, (session) => scaleRide(session, 0.5, 1)),
      'done',
    );
  });

  it('does not count 45% of the planned load', () => {
    assert.equal(
      getStatusAfterRide(SUNDAY, (session) => scaleRide(session, 0.45, 1)),
      'missed',
    );
  });

  it('does not complete a hard session with an easy ride at 85% of its intensity', () => {
    assert.equal(
      getStatusAfterRide(TUESDAY, (session) => scaleRide(session, 1.5, 0.85)),
      'missed',
    );
  });

  it('completes a hard session with a ride at 92% of its intensity', () => {
    assert.equal(
      getStatusAfterRide(TUESDAY, (session) => scaleRide(session, 1, 0.92)),
      'done',
    );
  });

  it('completes a hard session with any hard ride', () => {
    const buildOverrides = (session) => ({ ...scaleRide(session, 1, 0.8), rideType: 'hard' });

    assert.equal(getStatusAfterRide(TUESDAY, buildOverrides), 'done');
  });

  it('completes a hard session with a gentle ride that carries its sessionId', () => {
    const buildOverrides = (session) => ({ ...scaleRide(session, 1, 0.8), sessionId: session.id });

    assert.equal(getStatusAfterRide(TUESDAY, buildOverrides), 'done');
  });
});

describe('unplanned rides', () => {
  it('leaves the plan alone after a short easy ride', () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-10');

    assert.deepEqual(
      saveActivity(before, buildUnplannedRide('2027-03-10', HOUR_S, 0.6)).changes,
      [],
    );
  });

  it("counts a hard ride as one of the week's hard days", () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-08');

    const step = saveActivity(before, buildUnplannedRide('2027-03-08', HOUR_S, 0.9));

    assert.deepEqual(
      listWeekRides(step.plan, '2027-03-08')
        .filter(isHard)
        .map(({ date }) => date),
      [THURSDAY],
    );
    assertValidSeason(step);
  });

  it('eases the next key session once when a ride takes form below -30', () => {
    const before = startSeasonAt(buildRiderA(), '2027-03-10');

    const step = saveActivity(before, buildUnplannedRide('2027-03-10', 7 * HOUR_S, 0.72));

    assertBetween(projectFitness(step)(THURSDAY).form, -Infinity, -30);
    assert.ok(
      findSessionOn(step.plan, THURSDAY).plannedTss <
        findSessionOn(before.plan, THURSDAY).plannedTss,
    );
    assert.deepEqual(rideUntil(step, FRIDAY).changes, []);
  });
});

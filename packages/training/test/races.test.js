import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertRefused, assertValidSeason } from '../testing/assertions.js';
import { filterByDate, listDates } from '../testing/calendar.js';
import { projectFitness } from '../testing/fitness.js';
import { buildRiderA } from '../testing/riders.js';
import {
  applyTrigger,
  buildUnplannedRide,
  missUntil,
  rideUntil,
  saveActivity,
  startSeasonAt,
} from '../testing/season.js';
import { findSessionById, isHard, listRides, listWeekRides } from '../testing/sessions.js';
import { addRace, moveSession, reportIllness } from '../testing/triggers.js';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = listDates('2027-03-08', 7);

const startOn = (date) => startSeasonAt(buildRiderA(), date);
const listReplacedDates = ({ plan }) =>
  plan.sessions
    .filter(({ status }) => status === 'replaced')
    .filter(isHard)
    .map(({ date }) => date);
const listKindsOn = ({ plan }, date) =>
  filterByDate(listRides(plan), date, date)
    .map(({ kind }) => kind)
    .sort();

/** After a recovery week, form is above 0 on Tuesday morning. */
const FRESH_MONDAY = '2027-03-29';

describe('addRace', () => {
  describe('in a week with one hard session', () => {
    const before = startSeasonAt(buildRiderA({ hoursPerWeek: 4, startFitness: 25 }), MONDAY);
    const step = addRace(before, TUESDAY);

    it('replaces that session', () => {
      const hardDates = listWeekRides(before.plan, MONDAY)
        .filter(isHard)
        .map(({ date }) => date);

      assert.equal(hardDates.length, 1);
      assert.deepEqual(listReplacedDates(step), hardDates);
      assertValidSeason(step);
    });

    it('adds a warm-up', () => {
      assert.deepEqual(listKindsOn(step, TUESDAY), ['race', 'warmup']);
    });

    it('refuses a second race', () => {
      assertRefused(addRace(step, THURSDAY), 'noHardSessionLeft');
    });
  });

  it('replaces the hard session on the same date', () => {
    assert.deepEqual(listReplacedDates(addRace(startOn(MONDAY), THURSDAY)), [THURSDAY]);
  });

  it('replaces the nearest hard session on another date', () => {
    assert.deepEqual(listReplacedDates(addRace(startOn(MONDAY), FRIDAY)), [THURSDAY]);
  });

  it('moves or eases the other hard neighbour', () => {
    const step = addRace(startOn(MONDAY), WEDNESDAY);

    const hardRides = filterByDate(listRides(step.plan), TUESDAY, THURSDAY).filter(isHard);
    assert.deepEqual(
      hardRides.map(({ kind }) => kind),
      ['race'],
    );
    assertValidSeason(step);
  });

  it('moves or eases a long ride on the day before', () => {
    assertValidSeason(addRace(startOn(MONDAY), SUNDAY));
  });

  it('accepts a second race on a morning with form above 0', () => {
    const first = addRace(startOn(FRESH_MONDAY), '2027-04-01');

    const step = addRace(first, '2027-03-30');

    assertBetween(projectFitness(first)('2027-03-30').form, 0.1, Infinity);
    assertValidSeason(step);
  });

  it('refuses a second race on a morning with form at or below 0', () => {
    const first = addRace(startOn('2027-03-15'), '2027-03-16');

    assertBetween(projectFitness(first)('2027-03-18').form, -Infinity, 0);
    assertRefused(addRace(first, '2027-03-18'), 'secondRaceNeedsForm');
  });

  for (const [name, expectedCode, buildStep] of [
    [
      'a third race',
      'raceLimitReached',
      () =>
        addRace(addRace(addRace(startOn(FRESH_MONDAY), '2027-04-01'), '2027-03-30'), '2027-04-04'),
    ],
    [
      'a second race within 14 days of the goal',
      'secondRaceNearGoal',
      () => addRace(addRace(startOn('2027-05-10'), '2027-05-13'), '2027-05-11'),
    ],
    [
      'a week whose hard sessions are done',
      'noHardSessionLeft',
      () => addRace(startOn(FRIDAY), SUNDAY),
    ],
    ['a recovery week', 'noHardSessionLeft', () => addRace(startOn(MONDAY), '2027-03-23')],
    ['race week', 'raceInRaceWeek', () => addRace(startOn('2027-05-17'), '2027-05-18')],
    [
      'an ill day',
      'dateInIllness',
      () => addRace(reportIllness(startOn(MONDAY), MONDAY, 1), MONDAY),
    ],
    [
      'the day after a done hard session',
      'spacingConflict',
      () => addRace(startOn(WEDNESDAY), WEDNESDAY),
    ],
    [
      'the day after a pinned long ride',
      'spacingConflict',
      () => addRace(moveSession(startOn(MONDAY), SATURDAY, FRIDAY), SATURDAY),
    ],
    [
      'the day after the final long ride',
      'spacingConflict',
      () => addRace(startOn('2027-05-10'), '2027-05-16'),
    ],
    ['a past date', 'dateInPast', () => addRace(startOn(WEDNESDAY), MONDAY)],
    [
      'the same race twice',
      'duplicateRace',
      () => addRace(addRace(startOn(MONDAY), THURSDAY), THURSDAY),
    ],
  ]) {
    it(`refuses ${name}`, () => assertRefused(buildStep(), expectedCode));
  }
});

describe('addRace with an entry', () => {
  const ENTRY = {
    name: 'Ridge Hill Climb',
    start: `${THURSDAY}T19:30:00Z`,
    type: 'race',
    profile: 'climb',
    category: 'C',
    externalEventId: 'event-1',
  };

  function addEntry(entry) {
    const race = { id: 'entry-1', date: THURSDAY, durationS: 3000, entry };
    const step = applyTrigger(startOn(MONDAY), { type: 'addRace', race });
    const [warmup, session] = step.plan.sessions.filter(({ raceEntryId }) => raceEntryId);
    return { step, warmup, session };
  }

  it('stores the entry on the race and its warm-up', () => {
    const { warmup, session } = addEntry(ENTRY);

    assert.deepEqual([warmup.raceEntry, session.raceEntry], [ENTRY, ENTRY]);
  });

  it("builds the warm-up from the race's demand and that morning's form", () => {
    const { step, warmup } = addEntry(ENTRY);

    assert.equal(warmup.warmupBasis.demand, 'sustained');
    assert.equal(warmup.warmupBasis.form, Math.round(projectFitness(step)(THURSDAY).form));
  });

  it('plans less load for a group event than for a race', () => {
    const groupTss = addEntry({ ...ENTRY, type: 'group' }).session.plannedTss;

    assertBetween(groupTss, 1, addEntry(ENTRY).session.plannedTss - 1);
  });

  function listKindsDoneBy(startTime, durationS, intensityFactor) {
    const { plan } = saveActivity(rideUntil(addEntry(ENTRY).step, THURSDAY), {
      ...buildUnplannedRide(THURSDAY, durationS, intensityFactor),
      start: `${THURSDAY}T${startTime}:00Z`,
    });
    return filterByDate(plan.sessions, THURSDAY, THURSDAY)
      .filter(({ status }) => status === 'done')
      .map(({ kind }) => kind);
  }

  it('completes the race with a hard ride at its start time', () => {
    assert.deepEqual(listKindsDoneBy('19:28', 3000, 0.95), ['race']);
  });

  it('completes the race with a recording that began an hour before it', () => {
    assert.deepEqual(listKindsDoneBy('18:30', 6600, 0.86), ['race']);
  });

  it('completes the warm-up with an easy ride just before the race', () => {
    assert.deepEqual(listKindsDoneBy('19:00', 1400, 0.7), ['warmup']);
  });

  it('leaves the race open after a hard ride at noon', () => {
    assert.deepEqual(listKindsDoneBy('12:00', 3000, 0.95), []);
  });

  it('leaves the warm-up open after the commute home', () => {
    assert.deepEqual(listKindsDoneBy('18:15', 1800, 0.65), []);
  });

  describe('just after midnight', () => {
    const { step, session } = addEntry({ ...ENTRY, start: `${THURSDAY}T00:10:00Z` });
    const saveRideFrom = (startTime, durationS) =>
      saveActivity(rideUntil(step, THURSDAY), {
        ...buildUnplannedRide(WEDNESDAY, durationS, 0.9),
        start: `${WEDNESDAY}T${startTime}:00Z`,
      });
    const getRaceStatus = ({ plan }) => findSessionById(plan, session.id).status;

    it('is completed by a recording that began before midnight', () => {
      assert.equal(getRaceStatus(saveRideFrom('23:50', 4000)), 'done');
    });

    it('stays done on later days', () => {
      assert.equal(getRaceStatus(missUntil(saveRideFrom('23:50', 4000), FRIDAY)), 'done');
    });

    it('stays open after a ride that ended before midnight', () => {
      assert.equal(getRaceStatus(saveRideFrom('22:55', 3600)), 'planned');
    });
  });
});

describe('removeRace', () => {
  it('restores the replaced session and removes the warm-up', () => {
    const before = startOn(MONDAY);

    const step = applyTrigger(addRace(before, THURSDAY), {
      type: 'removeRace',
      raceId: `race-${THURSDAY}`,
    });

    assert.deepEqual(listRides(step.plan), listRides(before.plan));
    assertValidSeason(step);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween, assertRefused, assertValidSeason } from '../testing/assertions.js';
import { filterByDate, getWeekday, HOUR_S } from '../testing/calendar.js';
import { buildRiderA, buildRiderB, WEEKDAY } from '../testing/riders.js';
import { applyTrigger, rideUntil, startSeasonAt } from '../testing/season.js';
import {
  findSessionByRole,
  findSessionOn,
  isRiderChoice,
  listRides,
  listWeekRides,
  sumField,
} from '../testing/sessions.js';
import {
  addRace,
  addTimeOff,
  changeSettings,
  moveSession,
  reportIllness,
  skipSession,
  undoStep,
} from '../testing/triggers.js';

const MONDAY = '2027-03-29';

const startOn = (date) => startSeasonAt(buildRiderA(), date);

describe('changeSettings', () => {
  it('rebuilds on the new days from today', () => {
    const availableDays = [WEEKDAY.mon, WEEKDAY.wed, WEEKDAY.sat];

    const step = changeSettings(startOn(MONDAY), buildRiderA({ availableDays }));

    assert.deepEqual(
      listWeekRides(step.plan, MONDAY).map(({ date }) => getWeekday(date)),
      availableDays,
    );
    assertValidSeason(step);
  });

  it('changes no session when only the name of the goal changes', () => {
    const step = changeSettings(startOn(MONDAY), buildRiderA({ goalEvent: { name: 'Fondo' } }));

    assert.equal(step.plan.settings.goalEvent.name, 'Fondo');
    assert.deepEqual(step.changes, []);
  });

  it('keeps pins, races, illness and time off', () => {
    const pinned = moveSession(startOn(MONDAY), '2027-04-08', '2027-04-09');
    const before = reportIllness(
      addTimeOff(addRace(pinned, '2027-04-13'), '2027-04-27', 2),
      MONDAY,
      1,
    );
    const listChoices = ({ plan }) => listRides(plan).filter(isRiderChoice);

    const step = changeSettings(before, buildRiderA({ hoursPerWeek: 6 }));

    assert.deepEqual(listChoices(step), listChoices(before));
    assert.deepEqual(step.plan.illnesses, before.plan.illnesses);
    assert.deepEqual(step.plan.timeOff, before.plan.timeOff);
    assertValidSeason(step);
  });

  it('grows into doubled hours within the ramp limit', () => {
    const settings = buildRiderB({ hoursPerWeek: 16, maxDurationSByWeekday: {} });

    const step = changeSettings(startOn(MONDAY), settings);

    assertBetween(sumField(listWeekRides(step.plan, MONDAY), 'durationS') / HOUR_S, 8, 14);
    assertValidSeason(step);
  });

  it('lengthens the final long ride for a longer event', () => {
    const settings = buildRiderA({ goalEvent: { distanceM: 160_000, estFinishS: 21_000 } });

    const { plan } = changeSettings(startOn(MONDAY), settings);

    assertBetween(findSessionByRole(plan, 'finalLongRide').targetDistanceM, 112_000, 160_000);
  });

  it('refuses invalid settings', () => {
    const settings = buildRiderA({ goalEvent: { date: MONDAY } });

    assertRefused(changeSettings(startOn(MONDAY), settings), 'invalidSettings');
  });
});

describe('restoreVersion', () => {
  for (const [name, applyChange] of Object.entries({
    'a skip': (step) => skipSession(step, '2027-03-30'),
    'a move': (step) => moveSession(step, '2027-03-30', '2027-03-31'),
    'an illness': (step) => reportIllness(step, MONDAY, 5),
    'time off': (step) => addTimeOff(step, '2027-04-05', 12),
    'a race': (step) => addRace(step, '2027-03-31'),
    'new settings': (step) => changeSettings(step, buildRiderB({ hoursPerWeek: 10 })),
  })) {
    it(`undoes ${name} as a new version`, () => {
      const before = startOn(MONDAY);

      const step = undoStep(applyChange(before));

      for (const field of ['sessions', 'settings', 'weeks', 'illnesses', 'timeOff']) {
        assert.deepEqual(step.plan[field], before.plan[field]);
      }
      assert.equal(step.plan.version, before.plan.version + 2);
      assertValidSeason(step);
    });
  }

  it('restores only the future', () => {
    const before = startOn(MONDAY);
    const later = rideUntil(reportIllness(before, MONDAY, 3), '2027-03-31');

    const step = applyTrigger(later, { type: 'restoreVersion', previousPlan: before.plan });

    assert.equal(filterByDate(step.plan.sessions, '2027-03-30', '2027-03-30')[0].kind, 'recovery');
    assert.deepEqual(
      findSessionOn(step.plan, '2027-04-01'),
      findSessionOn(before.plan, '2027-04-01'),
    );
    assertValidSeason(step);
  });
});

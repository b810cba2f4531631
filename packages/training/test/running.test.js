import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildActivity,
  findSettingsErrors,
  getWorkoutSport,
  summarizeHistory,
} from '../src/index.js';
import { assertRefused, assertValidSeason } from '../testing/assertions.js';
import { addDays, countDays, MINUTE_S } from '../testing/calendar.js';
import {
  buildMarathoner,
  buildRiderA,
  buildRunner,
  GOAL_DATE,
  START_DATE,
} from '../testing/riders.js';
import {
  applyTrigger,
  buildUnplannedRide,
  findReasonOn,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import {
  findSessionByRole,
  findSessionOn,
  isHard,
  listPrescribedRides,
  listWeekRides,
  sumField,
  sumWorkS,
} from '../testing/sessions.js';
import {
  addRace,
  applyToSession,
  changeSettings,
  reportIllness,
  skipSession,
} from '../testing/triggers.js';

const MARATHONER = buildMarathoner();
const MARATHON_DATE = MARATHONER.goalEvent.date;
const NEW_RUNNER = buildRunner({
  thresholdPaceSPerKm: null,
  hoursPerWeek: 2,
  availableDays: [2, 4, 6],
  startFitness: 0,
  longestSessionS: 0,
  goalEvent: { distanceM: 5000 },
});

const listLongRuns = (plan) =>
  listPrescribedRides(plan).filter(
    ({ kind, date }) => kind === 'long' && date < plan.settings.goalEvent.date,
  );

describe('a half-marathon plan', () => {
  const step = startSeason(buildRunner());
  const { plan } = step;

  it('keeps every invariant', () => assertValidSeason(step));

  it('has no warning', () => assert.deepEqual(plan.warnings, []));

  it('holds only running workouts', () => {
    assert.deepEqual(
      [...new Set(plan.sessions.map(({ workout }) => getWorkoutSport(workout)))],
      ['run'],
    );
  });

  it('sets the race at 97% of threshold speed, for 1:49 h', () => {
    const { workout, durationS } = findSessionOn(plan, GOAL_DATE);

    assert.deepEqual([workout.targetPctFtp, durationS], [97, 109 * MINUTE_S]);
  });

  it('rehearses race pace in the second half of a long run', () => {
    const { intervals, durationS } = listLongRuns(plan).find(
      ({ workout }) => workout.id === 'longRacePace',
    );
    const effortIndex = intervals.findIndex(({ role }) => role === 'work');

    assert.equal(
      intervals[effortIndex].targetPctFtp,
      findSessionOn(plan, GOAL_DATE).workout.targetPctFtp,
    );
    assert.ok(sumField(intervals.slice(0, effortIndex), 'durationS') > durationS / 2);
  });

  it('keeps the efforts to a fifth of each week', () => {
    for (const { startDate } of plan.weeks.slice(0, -1)) {
      const runs = listWeekRides(plan, startDate).filter(({ workout }) => workout.id !== 'strides');
      const workS = runs.reduce((sum, run) => sum + sumWorkS(run), 0);
      assert.ok(workS <= 0.2 * sumField(listWeekRides(plan, startDate), 'durationS'), startDate);
    }
  });

  it('has a recovery run after the long run', () => {
    assert.equal(findSessionOn(plan, '2027-03-07').kind, 'recovery');
  });
});

describe('a marathon plan', () => {
  const { plan } = startSeason(MARATHONER);
  const [longest, shorter, last] = listLongRuns(plan).slice(-3);

  it('has its longest run, of 3 hours, 22 days out', () => {
    assert.deepEqual(
      [longest.durationS, countDays(longest.date, MARATHON_DATE)],
      [180 * MINUTE_S, 22],
    );
  });

  it('tapers the long run to 135 and then 90 minutes', () => {
    assert.deepEqual([shorter.durationS, last.durationS], [135 * MINUTE_S, 90 * MINUTE_S]);
  });

  it('runs for 30 minutes 2 days before the race', () => {
    assert.equal(findSessionOn(plan, addDays(MARATHON_DATE, -2)).durationS, 30 * MINUTE_S);
  });

  it('labels its last three weeks as taper', () => {
    assert.deepEqual(
      plan.weeks.slice(-4).map(({ phase }) => phase),
      ['peak', 'taper', 'taper', 'taper'],
    );
  });

  it('warns a runner whose long run cannot grow enough', () => {
    const { warnings } = startSeason({ ...MARATHONER, longestSessionS: 30 * MINUTE_S }).plan;

    assert.ok(warnings.some(({ code }) => code === 'goalIsStretch'));
  });
});

describe('a runner without a threshold pace', () => {
  it('has a 20-minute test in the first week', () => {
    const test = findSessionByRole(
      startSeason(buildRunner({ thresholdPaceSPerKm: null })).plan,
      'ftpTest',
    );

    assert.deepEqual(
      [test.date, test.workout.id, sumWorkS(test)],
      ['2027-03-02', 'paceTest', 20 * MINUTE_S],
    );
  });
});

describe('someone who does not run yet', () => {
  const step = startSeason(NEW_RUNNER);
  const firstWeeks = listPrescribedRides(step.plan).filter(
    ({ date }) => date < addDays(START_DATE, 49),
  );

  it('jogs and walks for seven weeks', () => {
    assert.deepEqual([...new Set(firstWeeks.map(({ workout }) => workout.id))], ['runWalk']);
  });

  it('jogs for longer at a time each week', () => {
    const jogMinutes = [
      ...new Set(firstWeeks.map(({ workout }) => workout.repetitionS / MINUTE_S)),
    ];

    assert.deepEqual(jogMinutes, [1, 2, 3, 5, 8, 9, 22]);
  });

  it('has no hard session before race week', () => {
    const hardRoles = listPrescribedRides(step.plan)
      .filter((run) => isHard(run) && run.date < GOAL_DATE)
      .map(({ role }) => role);

    assert.deepEqual(hardRoles, ['sharpener']);
  });

  it('jogs less, and still walks, when a session is made easier', () => {
    const eased = findSessionOn(
      applyToSession(step, '2027-03-02', { type: 'reduceIntensity' }).plan,
      '2027-03-02',
    );

    assert.deepEqual([eased.workout.id, sumWorkS(eased)], ['runWalk', 5 * MINUTE_S]);
  });

  it('jogs and walks in an added session', () => {
    const added = applyTrigger(step, { type: 'addSession', date: '2027-03-07', durationS: 3600 });

    assert.equal(findSessionOn(added.plan, '2027-03-07').workout.id, 'runWalk');
  });
});

describe('replanning a running plan', () => {
  const tuesday = startSeasonAt(buildRunner(), '2027-03-30');

  it('jogs for 30 minutes at most after an illness', () => {
    const { workout, durationS } = findSessionOn(
      reportIllness(tuesday, '2027-03-30', 2).plan,
      '2027-04-01',
    );

    assert.deepEqual([workout.id, durationS], ['recoveryRun', 30 * MINUTE_S]);
  });

  it('holds the next long run to a tenth over the longest when one is lost', () => {
    const marathon = startSeasonAt(MARATHONER, '2027-05-08');
    const shortened = applyToSession(marathon, '2027-05-08', {
      type: 'shortenSession',
      durationS: 3600,
    });

    assert.equal(findReasonOn(shortened, '2027-05-15').code, 'longRideLimit');
    assertValidSeason(shortened);
  });

  it('moves a skipped long run to Sunday', () => {
    const { plan } = skipSession(startSeasonAt(buildRunner(), '2027-04-03'), '2027-04-03');

    assert.equal(findSessionOn(plan, '2027-04-04').kind, 'long');
  });

  it('is not changed by a ride', () => {
    assert.deepEqual(
      saveActivity(tuesday, buildUnplannedRide('2027-03-29', 7200, 0.9)).changes,
      [],
    );
  });

  it('refuses a virtual race', () => {
    assertRefused(addRace(tuesday, '2027-03-30'), 'racesNeedCycling');
  });

  it('refuses settings of another sport', () => {
    const step = changeSettings(tuesday, buildRiderA());

    assertRefused(step, 'invalidSettings');
    assert.equal(step.error.facts.errors[0].code, 'sportFixed');
  });
});

describe('a running plan after a cycling plan', () => {
  const cycling = reportIllness(startSeasonAt(buildRiderA(), '2027-03-20'), '2027-03-20', 3);
  const { plan } = startSeason(buildRunner(), { ...cycling.context, previousPlan: cycling.plan });

  it('keeps the illness', () => assert.deepEqual(plan.illnesses, cycling.plan.illnesses));
  it('does not inherit the form', () => assert.equal(plan.startForm, 0));
});

describe('running settings', () => {
  const listErrors = (settings) =>
    findSettingsErrors(settings, START_DATE).map(({ field, code }) => `${field} ${code}`);

  it('need a running goal', () => {
    assert.deepEqual(listErrors(buildRunner({ goalEvent: { type: 'road' } })), [
      'goalEvent.type invalid',
    ]);
  });

  it('stop at 50 km', () => {
    assert.deepEqual(listErrors(buildRunner({ goalEvent: { distanceM: 50_001 } })), [
      'goalEvent.distanceM outOfRange',
    ]);
  });
});

describe('a recorded run', () => {
  const classifyDistance = (distanceM) =>
    buildActivity(
      { sport: 'run', durationS: 3600, distanceM },
      { date: START_DATE, athlete: { thresholdPaceSPerKm: 300 } },
    ).rideType;

  it('is easy at 88% of threshold speed', () => assert.equal(classifyDistance(10_560), 'easy'));
  it('is hard at 93%', () => assert.equal(classifyDistance(11_160), 'hard'));

  it('counts as the longest for only 30 days', () => {
    const runs = [
      { date: addDays(START_DATE, -40), durationS: 7200, tss: 130 },
      { date: addDays(START_DATE, -10), durationS: 3600, tss: 65 },
    ];

    assert.equal(summarizeHistory(runs, START_DATE, 'run').longestSessionS, 3600);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  buildWeekAhead,
  createPlan,
  diffPlans,
  getHistoryStartDate,
  projectFitness,
  rollOverPlan,
  summarizeRecentTraining,
} from '../src/index.js';
import { runningSeasonArbitrary, seasonArbitrary } from '../testing/arbitraries.js';
import { addDays, HOUR_S } from '../testing/calendar.js';
import { buildRiderA, GOAL_DATE } from '../testing/riders.js';
import {
  applyTrigger,
  buildPlannedRide,
  buildUnplannedRide,
  listSteps,
  missUntil,
  RECONCILE,
  rideUntil,
  saveActivity,
  startSeason,
} from '../testing/season.js';
import { findSessionById, isPending, listRides } from '../testing/sessions.js';
import { EVENT_HANDLERS, simulateSeason } from '../testing/simulator.js';
import { addTimeOff, reportIllness } from '../testing/triggers.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_301);
const PROPERTY_RUN_COUNT = 10;

/** The Monday after the goal, and the Monday 26 weeks later. */
const FIRST_RETAINED_DATE = '2027-05-24';
const FIRST_ROLLOVER_DATE = '2027-11-22';

// The plan is extended a few weeks at a time, so it is ridden in steps.
function advanceUntil(step, date, advance = rideUntil) {
  if (step.context.today >= date) return step;
  const nextDate = addDays(step.context.today, 14);
  return advanceUntil(advance(step, nextDate < date ? nextDate : date), date, advance);
}

// Does what the server does after a replan.
function applyRollover(step) {
  const plan = rollOverPlan(step.plan, step.context)?.plan ?? step.plan;
  const firstDate = getHistoryStartDate(plan);
  const activities = step.context.activities.filter(({ date }) => date >= firstDate);
  return { ...step, plan, context: { ...step.context, activities } };
}

const findLastSession = ({ plan }, kind) =>
  plan.sessions.findLast((session) => session.kind === kind && session.status === 'done');
const skipNextRide = (step) =>
  applyTrigger(step, {
    type: 'skipSession',
    sessionId: listRides(step.plan).find(isPending).id,
  });

const seasonStart = startSeason(buildRiderA());
const beforeRollover = advanceUntil(seasonStart, FIRST_ROLLOVER_DATE);
const afterRollover = applyRollover(beforeRollover);

describe('a rollover', () => {
  it('waits until 26 full weeks have followed the goal', () => {
    const { plan, context } = advanceUntil(seasonStart, addDays(FIRST_ROLLOVER_DATE, -1));

    assert.equal(rollOverPlan(plan, context), null);
  });

  it('keeps the goal event and the sessions from 26 weeks ago', () => {
    const expected = beforeRollover.plan.sessions.filter(({ date }) => date >= GOAL_DATE);

    assert.equal(afterRollover.plan.startDate, FIRST_RETAINED_DATE);
    assert.deepEqual(afterRollover.plan.sessions, expected);
  });

  it('is no change, in either direction', () => {
    assert.deepEqual(diffPlans(beforeRollover.plan, afterRollover.plan), []);
    assert.deepEqual(diffPlans(afterRollover.plan, beforeRollover.plan), []);
  });

  it('leaves nothing to reconcile', () => {
    assert.deepEqual(applyTrigger(afterRollover, RECONCILE).plan, afterRollover.plan);
  });

  it('happens once a week', () => {
    const { plan, context } = rideUntil(afterRollover, addDays(FIRST_ROLLOVER_DATE, 6));

    assert.equal(rollOverPlan(plan, context), null);
  });

  it('puts each session that it removes, and its ride, into exactly one period', () => {
    const later = advanceUntil(beforeRollover, '2028-01-03');
    const first = rollOverPlan(beforeRollover.plan, beforeRollover.context);
    const laterRolled = advanceUntil(afterRollover, '2028-01-03');
    const second = rollOverPlan(laterRolled.plan, laterRolled.context);

    const [, ...sessionsAfterGoal] = second.plan.sessions;
    const parts = [first.retiredPeriod, second.retiredPeriod];
    assert.deepEqual(
      [...parts.flatMap(({ sessions }) => sessions), ...sessionsAfterGoal],
      later.plan.sessions,
    );
    assert.deepEqual(
      [...parts, second.plan].flatMap((part) => Object.entries(part.activityIdBySessionId)),
      Object.entries(later.plan.activityIdBySessionId),
    );
  });

  it('keeps the fitness and fatigue of each remaining day', () => {
    const listDays = ({ plan, context }) =>
      projectFitness(plan, context)
        .filter(({ date }) => date >= FIRST_RETAINED_DATE)
        .map(({ date, fitness, fatigue }) => [date, fitness.toFixed(9), fatigue.toFixed(9)]);

    assert.deepEqual(listDays(afterRollover), listDays(beforeRollover));
  });

  it('leads to the same plan for the next goal', () => {
    const createNextPlan = ({ plan, context }) =>
      createPlan(
        buildRiderA({
          ...summarizeRecentTraining(plan, context),
          goalEvent: { date: '2028-03-05' },
        }),
        { ...context, previousPlan: plan },
      );

    assert.deepEqual(createNextPlan(afterRollover), createNextPlan(beforeRollover));
  });

  it("does not repeat the coach's week ahead", () => {
    const getKey = ({ plan, context }) => buildWeekAhead({ plan, context, profile: {} }).key;

    assert.equal(getKey(afterRollover), getKey(beforeRollover));
  });

  it('keeps the reason for which a coming session was removed', () => {
    const timeOffStep = addTimeOff(beforeRollover, FIRST_ROLLOVER_DATE, 3);

    assert.deepEqual(
      diffPlans(beforeRollover.plan, applyRollover(timeOffStep).plan),
      timeOffStep.changes,
    );
  });

  it('remembers a retired rating of too easy', () => {
    const rateLastVo2TooEasy = (step) =>
      applyTrigger(step, {
        type: 'rateSession',
        sessionId: findLastSession(step, 'vo2').id,
        rating: 'tooEasy',
      });
    const rated = advanceUntil(
      rateLastVo2TooEasy(advanceUntil(seasonStart, GOAL_DATE)),
      FIRST_ROLLOVER_DATE,
    );

    const { ftpCheck } = rateLastVo2TooEasy(applyRollover(rated)).plan;

    assert.ok(ftpCheck.ratedDates[0] < GOAL_DATE);
  });

  it('ignores a ride that is imported into a retired week', () => {
    const ride = buildUnplannedRide(addDays(GOAL_DATE, -2), 2 * HOUR_S, 0.9);

    assert.deepEqual(saveActivity(afterRollover, ride).plan, afterRollover.plan);
  });

  it('keeps a session until its ride of a later day is retired too', () => {
    const session = listRides(beforeRollover.plan).findLast(({ date }) => date < GOAL_DATE);
    const lateRide = buildPlannedRide(session, { id: 'late', date: FIRST_RETAINED_DATE });
    const activities = beforeRollover.context.activities.map((activity) =>
      activity.sessionId === session.id ? lateRide : activity,
    );

    const rolled = applyRollover(applyTrigger(beforeRollover, RECONCILE, { activities }));

    assert.equal(rolled.plan.activityIdBySessionId[session.id], 'late');
  });

  it('does not reopen a session that was ridden five weeks early', () => {
    const session = listRides(beforeRollover.plan).find(({ date }) => date >= FIRST_RETAINED_DATE);
    const activities = beforeRollover.context.activities.map((activity) =>
      activity.sessionId === session.id
        ? { ...activity, date: addDays(session.date, -35) }
        : activity,
    );

    const rolled = applyRollover(applyTrigger(beforeRollover, RECONCILE, { activities }));

    assert.equal(findSessionById(applyTrigger(rolled, RECONCILE).plan, session.id).status, 'done');
  });
});

describe('Undo', () => {
  const restoreVersion = (step, previousPlan) =>
    applyTrigger(step, { type: 'restoreVersion', previousPlan });

  it('restores a version from before a rollover', () => {
    const { plan } = restoreVersion(
      applyRollover(skipNextRide(beforeRollover)),
      beforeRollover.plan,
    );

    assert.deepEqual([plan.sessions, plan.weeks], [afterRollover.plan.sessions, []]);
  });

  it('restores a version from after a rollover', () => {
    const { plan } = restoreVersion(skipNextRide(afterRollover), afterRollover.plan);

    assert.deepEqual(plan.sessions, afterRollover.plan.sessions);
  });
});

describe('the size of a plan that outlives its goal', () => {
  // Each call adds to every list that the plan holds.
  function simulateTwoWeeks(step, date) {
    const { today, isAdaptationLocked } = step.context;
    const illnessStep = reportIllness(step, today, 2);
    const timeOffStep = isAdaptationLocked
      ? illnessStep
      : addTimeOff(illnessStep, addDays(today, 2), 11);
    const ridden = saveActivity(timeOffStep, buildUnplannedRide(today, HOUR_S, 0.6));
    return applyRollover(missUntil(ridden, date));
  }

  for (const isAdaptationLocked of [false, true]) {
    it(`stays the same for a rider ${isAdaptationLocked ? 'without' : 'with'} a subscription`, () => {
      const start = applyTrigger(afterRollover, RECONCILE, { isAdaptationLocked });
      const countEntries = ({ plan }) =>
        Object.entries(plan).map(([field, value]) => [field, Object.keys(value ?? {}).length]);

      const earlier = advanceUntil(start, addDays(FIRST_ROLLOVER_DATE, 36 * 7), simulateTwoWeeks);
      const later = advanceUntil(earlier, addDays(FIRST_ROLLOVER_DATE, 60 * 7), simulateTwoWeeks);

      assert.deepEqual(countEntries(later), countEntries(earlier));
    });
  }
});

describe('a plan with rollovers and one without', () => {
  // The season's events happen once before the goal, and again from the first rollover on.
  function simulateLongSeason(season, isAdaptationLocked) {
    const onGoalDay = applyTrigger(simulateSeason(season).at(-1), RECONCILE, {
      isAdaptationLocked,
    });
    let step = advanceUntil(onGoalDay, addDays(onGoalDay.context.today, 26 * 7));
    for (const event of season.events) {
      step = advanceUntil(step, addDays(step.context.today, event.waitDayCount));
      const nextStep = EVENT_HANDLERS[event.type](step, event);
      // The app revises only a present illness or time off, never one of the season.
      const isSeasonRevised = nextStep.trigger.startDate < addDays(onGoalDay.context.today, 14);
      if (!isSeasonRevised) step = nextStep;
    }
    const subscribed = applyTrigger(step, RECONCILE, { isAdaptationLocked: false });
    return listSteps(advanceUntil(subscribed, addDays(step.context.today, 6 * 7)));
  }

  function assertSameReplans(season, isAdaptationLocked) {
    const [first, ...steps] = simulateLongSeason(season, isAdaptationLocked);
    let rolled = first;
    for (const { trigger, context, plan, changes, error } of steps) {
      rolled = applyRollover(applyTrigger(rolled, trigger, context));

      const { startDate } = rolled.plan;
      const isRetained = ({ date }) => date >= startDate;
      assert.deepEqual(rolled.error, error);
      assert.deepEqual(rolled.changes, changes);
      assert.deepEqual(rolled.plan.sessions.filter(isRetained), plan.sessions.filter(isRetained));
      assert.deepEqual(rolled.plan.warnings, plan.warnings);
    }
    assert.ok(rolled.plan.carryOver);
  }

  for (const [sport, seasons] of Object.entries({
    cycling: seasonArbitrary,
    running: runningSeasonArbitrary,
  })) {
    it(`get the same changes from any sequence of events in ${sport}`, () => {
      fc.assert(fc.property(seasons, fc.boolean(), assertSameReplans), {
        seed: SEED,
        numRuns: PROPERTY_RUN_COUNT,
        includeErrorInReport: true,
      });
    });
  }
});

/** The rules that only a running plan has. */
import { countDays, MINUTE_S } from '../calendar.js';
import { getLongestRecentRideS } from '../fitness.js';
import { findWarning, formatSession, isPending, listPrescribedRides } from '../sessions.js';

/** @typedef {import('../season.js').Step} Step */

const MARATHON_M = 42_195;
const MIN_RUN_S = 30 * MINUTE_S;
const MIN_LONG_RUN_S = 40 * MINUTE_S;

/** Slower than this is a walk, and faster a sprint; a cycling workout has steps outside both. */
const RUN_PCT = { min: 55, max: 120 };

const countDaysToGoal = (plan, { date }) => countDays(date, plan.settings.goalEvent.date);

function listRunsBeforeGoal(plan) {
  return listPrescribedRides(plan).filter((run) => countDaysToGoal(plan, run) > 0);
}

/**
 * Every step is at a speed that can be run or walked, and has no cadence or slope for a trainer.
 *
 * @param {Step} step
 */
function* checkRunSteps({ plan }) {
  for (const session of plan.sessions) {
    const isRunnable = ({ durationS, targetPctFtp, cadence, gradePct }) =>
      durationS > 0 &&
      targetPctFtp >= RUN_PCT.min &&
      targetPctFtp <= RUN_PCT.max &&
      cadence === null &&
      gradePct === null;
    if (!session.intervals.every(isRunnable)) yield `${formatSession(session)} is not a run`;
  }
}

/**
 * The last long run is at most 90 minutes, and the 70% rule of rides raises no warning.
 *
 * @param {Step} step
 */
function* checkLastLongRun({ plan }) {
  if (findWarning(plan, 'finalLongRideShort')) yield 'the 70% rule is applied to a run';
  for (const run of listRunsBeforeGoal(plan).filter(isPending)) {
    if (run.role === 'finalLongRide' && run.durationS > 90 * MINUTE_S) {
      yield `${formatSession(run)} exceeds 90 minutes`;
    }
  }
}

/**
 * In a new plan, no run of any kind is more than a tenth longer than the longest of the 30 days
 * before it. A run of the shortest duration is always allowed.
 *
 * @param {Step} step
 */
function* checkRunGrowth(step) {
  if (step.previous) return;
  for (const run of listRunsBeforeGoal(step.plan)) {
    const limitS = Math.max(MIN_RUN_S, 1.1 * getLongestRecentRideS(step, run.date));
    if (run.durationS > limitS) yield `${formatSession(run)} exceeds ${limitS / MINUTE_S} min`;
  }
}

/**
 * In a new marathon plan of 5 weeks or more, the longest of its long runs is 3 to 4 weeks out.
 *
 * @param {Step} step
 */
function* checkMarathonLongestRun({ plan, previous }) {
  const isMarathon = plan.settings.goalEvent.distanceM >= MARATHON_M;
  if (previous || !isMarathon || countDaysToGoal(plan, { date: plan.startDate }) < 35) return;
  const runs = listRunsBeforeGoal(plan);
  const longestS = Math.max(...runs.map(({ durationS }) => durationS));
  if (longestS < MIN_LONG_RUN_S) return;
  const isWellTimed = (run) => countDaysToGoal(plan, run) >= 21 && countDaysToGoal(plan, run) <= 28;
  if (!runs.some((run) => run.durationS === longestS && isWellTimed(run))) {
    yield `the longest run of ${longestS / MINUTE_S} min is not 3 to 4 weeks before the marathon`;
  }
}

export const RUNNING_CHECKS = [
  checkRunSteps,
  checkLastLongRun,
  checkRunGrowth,
  checkMarathonLongestRun,
];

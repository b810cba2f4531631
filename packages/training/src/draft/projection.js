import { advanceFitness, advanceState } from '../load/fitness.js';
import { getStartFitness } from '../plan/carryOver.js';
import { getDaySummary } from './draft.js';

/** @import { TrainingState } from '../load/fitness.js' */
/** @import { Draft } from './draft.js' */

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {number} What was ridden, plus from today on what is still planned.
 */
export function getDayTss(draft, day) {
  return getDaySummary(draft, day).tss;
}

/**
 * @param {Draft} draft
 * @param {number} lastDay
 * @returns {TrainingState[]} The state on each morning from the plan's start to `lastDay`.
 */
export function projectStates(draft, lastDay) {
  const startFitness = getStartFitness(draft.plan);
  const states = [{ fitness: startFitness, fatigue: startFitness - draft.plan.startForm }];
  for (let day = draft.startDay; day < lastDay; day += 1) {
    states.push(advanceState(states[states.length - 1], getDayTss(draft, day)));
  }
  return states;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {TrainingState} The state on the morning of `day`.
 */
export function projectState(draft, day) {
  return projectStates(draft, day).pop();
}

/**
 * @param {Draft} draft
 * @param {number} fitness On the morning of `firstDay`.
 * @param {number} firstDay
 * @param {number} lastDay
 * @returns {number} Fitness at the end of `lastDay`.
 */
export function projectFitnessOver(draft, fitness, firstDay, lastDay) {
  let result = fitness;
  for (let day = Math.max(firstDay, draft.startDay); day <= lastDay; day += 1) {
    result = advanceFitness(result, getDayTss(draft, day));
  }
  return result;
}

/**
 * The gain that the week's sessions prescribe. Unplanned rides and the goal event are left out:
 * they are the rider's own, and no reason to cut the week.
 *
 * @param {Draft} draft
 * @param {number} weekStartDay
 * @param {number} startFitness On the morning of `weekStartDay`.
 * @returns {number}
 */
export function calculatePlannedGain(draft, weekStartDay, startFitness) {
  let fitness = startFitness;
  for (let day = Math.max(weekStartDay, draft.startDay); day <= weekStartDay + 6; day += 1) {
    fitness = advanceFitness(fitness, getDaySummary(draft, day).plannedTss);
  }
  return fitness - startFitness;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @param {number} [sufficientS] The search stops at a ride of this duration.
 * @returns {number} The longest ride done or planned in the sport's 28 or 30 days before `day`.
 */
export function findLongestRideS(draft, day, sufficientS = Infinity) {
  const { historyDayCount } = draft.rules.longRide;
  const isEarly = day - draft.startDay < historyDayCount;
  let longestS = isEarly ? draft.plan.settings.longestSessionS : 0;
  for (let earlierDay = day - 1; earlierDay >= day - historyDayCount; earlierDay -= 1) {
    if (longestS >= sufficientS) break;
    longestS = Math.max(longestS, getDaySummary(draft, earlierDay).longestS);
  }
  return longestS;
}

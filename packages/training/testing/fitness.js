import { addDays, countDays, filterByDate } from './calendar.js';
import { isPending } from './sessions.js';
import { getSportLimits } from './sportLimits.js';

/** @typedef {import('./season.js').Step} Step */

const FITNESS_GAIN = 1 - Math.exp(-1 / 42);
const FATIGUE_GAIN = 1 - Math.exp(-1 / 7);

/**
 * Returns the fitness after consecutive days with the loads in `dailyTss`.
 *
 * @param {number} fitness
 * @param {number[]} dailyTss
 */
export function advanceFitness(fitness, dailyTss) {
  return dailyTss.reduce((value, tss) => value + (tss - value) * FITNESS_GAIN, fitness);
}

/**
 * Returns what was ridden and what is still planned, as one list.
 *
 * @param {Step} step
 * @returns {{ date: string, durationS: number, tss: number }[]}
 */
function listLoads({ plan, context }) {
  const pendingLoads = plan.sessions
    .filter((session) => isPending(session) && session.date >= context.today)
    .map(({ date, durationS, plannedTss }) => ({ date, durationS, tss: plannedTss }));
  return [...context.activities, ...pendingLoads];
}

/**
 * Projects the load model from the plan's start.
 *
 * @param {Step} step
 * @returns {(date: string) => { fitness: number, form: number }} The values on a date's morning.
 */
export function projectFitness(step) {
  const { startDate, settings } = step.plan;
  const dailyTss = [];
  for (const { date, tss } of listLoads(step)) {
    const index = countDays(startDate, date);
    dailyTss[index] = (dailyTss[index] ?? 0) + tss;
  }
  return (date) => {
    const dayCount = countDays(startDate, date);
    let fitness = settings.startFitness;
    let fatigue = settings.startFitness;
    for (let index = 0; index < dayCount; index += 1) {
      fitness += ((dailyTss[index] ?? 0) - fitness) * FITNESS_GAIN;
      fatigue += ((dailyTss[index] ?? 0) - fatigue) * FATIGUE_GAIN;
    }
    return { fitness, form: fitness - fatigue };
  };
}

/**
 * Returns fitness and form on the morning of the goal.
 *
 * @param {Step} step
 */
export function projectGoalMorning(step) {
  return projectFitness(step)(step.plan.settings.goalEvent.date);
}

/**
 * Returns the longest ride done or planned in the sport's 28 or 30 days before `date`, in seconds.
 *
 * @param {Step} step
 * @param {string} date
 */
export function getLongestRecentRideS(step, date) {
  const { startDate, settings } = step.plan;
  const dayCount = getSportLimits(step.plan).longestRideDayCount;
  const recentRides = filterByDate(listLoads(step), addDays(date, -dayCount), addDays(date, -1));
  const declaredS = countDays(startDate, date) < dayCount ? settings.longestSessionS : 0;
  return Math.max(declaredS, ...recentRides.map(({ durationS }) => durationS));
}

import { WEEK_DAY_COUNT } from '../dates.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { HOUR_S, roundNumber } from '../units.js';

/** @typedef {{ fitness: number, fatigue: number }} TrainingState */

// Banister's impulse-response model with the time constants of GoldenCheetah.
const FITNESS_GAIN = 1 - Math.exp(-1 / 42);
const FATIGUE_GAIN = 1 - Math.exp(-1 / 7);

/**
 * @param {number} fitness At the start of a day.
 * @param {number} tss Of that day.
 * @returns {number} Fitness at its end.
 */
export function advanceFitness(fitness, tss) {
  return fitness + (tss - fitness) * FITNESS_GAIN;
}

/**
 * @param {TrainingState} state At the start of a day.
 * @param {number} tss Of that day.
 * @returns {TrainingState} The state at its end.
 */
export function advanceState({ fitness, fatigue }, tss) {
  return {
    fitness: advanceFitness(fitness, tss),
    fatigue: fatigue + (tss - fatigue) * FATIGUE_GAIN,
  };
}

/**
 * @param {TrainingState} state
 * @returns {number}
 */
export function getForm({ fitness, fatigue }) {
  return fitness - fatigue;
}

/**
 * @param {number} recentHoursPerWeek
 * @param {import('../types.js').Sport} [sport]
 * @returns {number} Fitness for a rider without history, to one decimal.
 */
export function estimateStartFitness(recentHoursPerWeek, sport = 'cycle') {
  return roundNumber((recentHoursPerWeek * RULES_BY_SPORT[sport].tssPerHour) / WEEK_DAY_COUNT, 1);
}

/**
 * @param {number} fitness
 * @param {import('../sports/sportRules.js').SportRules} rules
 * @returns {number} The weekly riding time that holds `fitness`.
 */
export function estimateWeekS(fitness, { tssPerHour }) {
  return ((fitness * WEEK_DAY_COUNT) / tssPerHour) * HOUR_S;
}

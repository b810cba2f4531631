import {
  addDays,
  estimateStartFitness,
  getWeekStartDate,
  RACE_DISTANCES_M,
} from '@peakward/training';
import { EMPTY_RESULT, toThresholdPace } from '../running/paceValues';

/**
 * The settings that a rider edits, plus the choices that decide which of them apply.
 *
 * @typedef {import('@peakward/training').PlanSettings & import('../running/paceValues').PaceValues & {
 *   goalMeasure: 'distance' | 'duration', isFtpKnown: boolean, recentHours: number
 * }} PlanFormValues
 */

const DEFAULT_SEASON_DAY_COUNT = 12 * 7;

const FIRST_PLAN_DEFAULTS = {
  availableDays: [0, 2, 4, 6],
  maxDurationSByWeekday: {},
};

const DEFAULTS_BY_SPORT = {
  cycle: {
    training: { hoursPerWeek: 6, recentHours: 4, longestSessionS: 7200 },
    goal: { type: 'road', distanceM: null },
  },
  run: {
    training: { hoursPerWeek: 4, recentHours: 2, longestSessionS: 3000 },
    goal: { type: 'run', distanceM: RACE_DISTANCES_M.tenK },
  },
};

/** @typedef {Pick<import('../../api').Schemas['User'], 'ftpW' | 'weightKg' | 'thresholdPaceSPerKm'>} Profile */

/**
 * @param {Profile} user
 * @param {string} today
 * @param {Partial<PlanFormValues>} [carriedOver] The sport, and values known from the previous plan.
 * @returns {PlanFormValues} A goal on the Sunday that ends the twelfth week.
 */
export function buildNewPlanValues(
  { ftpW, weightKg, thresholdPaceSPerKm = null },
  today,
  carriedOver,
) {
  const sport = carriedOver?.sport ?? 'cycle';
  const { training, goal } = DEFAULTS_BY_SPORT[sport];
  const date = addDays(getWeekStartDate(today), DEFAULT_SEASON_DAY_COUNT - 1);
  return {
    ...FIRST_PLAN_DEFAULTS,
    ...training,
    ...EMPTY_RESULT,
    ...carriedOver,
    sport,
    ftpW,
    weightKg,
    thresholdPaceSPerKm,
    paceSource: thresholdPaceSPerKm ? 'current' : 'result',
    isFtpKnown: true,
    goalMeasure: 'distance',
    goalEvent: {
      name: '',
      date,
      ...goal,
      ascentM: null,
      estFinishS: null,
      focus: 'endurance',
    },
  };
}

/**
 * @param {import('@peakward/training').PlanSettings} settings
 * @param {Profile} user The profile may be newer than the plan.
 * @returns {PlanFormValues}
 */
export function toFormValues(
  { goalEvent, maxDurationSByWeekday = {}, ...settings },
  { ftpW, weightKg, thresholdPaceSPerKm = null },
) {
  const { distanceM = null, ascentM = null, estFinishS = null, focus } = goalEvent;
  return {
    ...settings,
    ftpW,
    weightKg,
    thresholdPaceSPerKm,
    paceSource: 'current',
    maxDurationSByWeekday,
    isFtpKnown: true,
    goalMeasure: distanceM === null ? 'duration' : 'distance',
    goalEvent: { ...goalEvent, distanceM, ascentM, estFinishS, focus: focus ?? 'endurance' },
  };
}

/**
 * @param {PlanFormValues} values
 * @returns {boolean} The goal is given as a time rather than as a distance.
 */
export function isGoalTimed({ goalEvent, goalMeasure }) {
  return goalEvent.type === 'custom' && goalMeasure === 'duration';
}

const roundOptional = (value) => (value === null ? null : Math.round(value));

/**
 * @param {PlanFormValues} values
 * @returns {Partial<Profile>} The values of the chosen sport, so that the other's stay in the profile.
 */
export function toProfile(values) {
  if (values.sport === 'run') return { thresholdPaceSPerKm: toThresholdPace(values) };
  return { ftpW: values.isFtpKnown ? roundOptional(values.ftpW) : null, weightKg: values.weightKg };
}

/**
 * @param {PlanFormValues} values
 * @returns {import('@peakward/training').PlanSettings} Without the values of hidden fields.
 */
export function toSettings(values) {
  const { sport, goalEvent, availableDays } = values;
  const isTimed = isGoalTimed(values);
  const dayLimits = Object.entries(values.maxDurationSByWeekday).filter(([weekday]) =>
    availableDays.includes(Number(weekday)),
  );
  return {
    sport,
    hoursPerWeek: values.hoursPerWeek,
    availableDays,
    maxDurationSByWeekday: Object.fromEntries(dayLimits),
    ...toProfile(values),
    startFitness: values.startFitness ?? estimateStartFitness(values.recentHours, sport),
    longestSessionS: values.longestSessionS,
    goalEvent: {
      name: goalEvent.name.trim(),
      date: goalEvent.date,
      type: goalEvent.type,
      distanceM: isTimed ? null : roundOptional(goalEvent.distanceM),
      ascentM: roundOptional(goalEvent.ascentM),
      estFinishS: isTimed ? roundOptional(goalEvent.estFinishS) : null,
      focus: goalEvent.type === 'custom' ? goalEvent.focus : null,
    },
  };
}

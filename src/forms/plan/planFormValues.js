import { addDays, estimateStartFitness, getWeekStartDate } from '@peakward/training';

/**
 * The settings that a rider edits, plus the choices that decide which of them apply.
 *
 * @typedef {import('@peakward/training').PlanSettings & {
 *   goalMeasure: 'distance' | 'duration', isFtpKnown: boolean, recentHours: number
 * }} PlanFormValues
 */

const DEFAULT_SEASON_DAY_COUNT = 12 * 7;

const FIRST_PLAN_DEFAULTS = {
  availableDays: [0, 2, 4, 6],
  hoursPerWeek: 6,
  maxDurationSByWeekday: {},
  recentHours: 4,
  longestSessionS: 7200,
};

/**
 * @param {{ ftpW: number | null, weightKg: number | null }} user
 * @param {string} today
 * @param {Partial<PlanFormValues>} [carriedOver] Values known from the previous plan.
 * @returns {PlanFormValues} A goal on the Sunday that ends the twelfth week.
 */
export function buildNewPlanValues({ ftpW, weightKg }, today, carriedOver) {
  const date = addDays(getWeekStartDate(today), DEFAULT_SEASON_DAY_COUNT - 1);
  return {
    ...FIRST_PLAN_DEFAULTS,
    ...carriedOver,
    ftpW,
    weightKg,
    isFtpKnown: true,
    goalMeasure: 'distance',
    goalEvent: {
      name: '',
      date,
      type: 'road',
      distanceM: null,
      ascentM: null,
      estFinishS: null,
      focus: 'endurance',
    },
  };
}

/**
 * @param {import('@peakward/training').PlanSettings} settings
 * @param {{ ftpW: number | null, weightKg: number | null }} user The profile may be newer than the plan.
 * @returns {PlanFormValues}
 */
export function toFormValues(
  { goalEvent, maxDurationSByWeekday = {}, ...settings },
  { ftpW, weightKg },
) {
  const { distanceM = null, ascentM = null, estFinishS = null, focus } = goalEvent;
  return {
    ...settings,
    ftpW,
    weightKg,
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
 * @returns {import('@peakward/training').PlanSettings} Without the values of hidden fields.
 */
export function toSettings(values) {
  const { goalEvent, availableDays } = values;
  const isTimed = isGoalTimed(values);
  const dayLimits = Object.entries(values.maxDurationSByWeekday).filter(([weekday]) =>
    availableDays.includes(Number(weekday)),
  );
  return {
    sport: 'cycle',
    hoursPerWeek: values.hoursPerWeek,
    availableDays,
    maxDurationSByWeekday: Object.fromEntries(dayLimits),
    ftpW: values.isFtpKnown ? roundOptional(values.ftpW) : null,
    weightKg: values.weightKg,
    startFitness: values.startFitness ?? estimateStartFitness(values.recentHours),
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

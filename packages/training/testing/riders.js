import { MINUTE_S } from './calendar.js';

/** @typedef {import('../src/types.js').PlanSettings} PlanSettings */
/** @typedef {Partial<Omit<PlanSettings, 'goalEvent'>> & { goalEvent?: object }} SettingsOverrides */

export const WEEKDAY = { sun: 0, mon: 1, tue: 2, wed: 3, thu: 4, fri: 5, sat: 6 };

/** A Monday, 12 weeks before the Monday after `GOAL_DATE`. */
export const START_DATE = '2027-03-01';
export const GOAL_DATE = '2027-05-23';

/**
 * @param {number} weekdayLimitMin
 * @param {number} weekendLimitMin
 * @returns {Record<number, number>} A value for `maxDurationSByWeekday`.
 */
export function buildDayLimits(weekdayLimitMin, weekendLimitMin) {
  const weekend = [WEEKDAY.sat, WEEKDAY.sun];
  return Object.fromEntries(
    Object.values(WEEKDAY).map((weekday) => [
      weekday,
      (weekend.includes(weekday) ? weekendLimitMin : weekdayLimitMin) * MINUTE_S,
    ]),
  );
}

/**
 * The reference rider: hard sessions on Tuesday and Thursday, the long ride on Saturday.
 *
 * @param {SettingsOverrides} [overrides]
 * @returns {PlanSettings}
 */
export function buildRiderA({ goalEvent, ...overrides } = {}) {
  return {
    sport: 'cycle',
    ftpW: 250,
    hoursPerWeek: 8,
    availableDays: [WEEKDAY.sun, WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.sat],
    maxDurationSByWeekday: buildDayLimits(90, 270),
    startFitness: 45,
    longestSessionS: 150 * MINUTE_S,
    ...overrides,
    goalEvent: {
      name: 'Hill Country Fondo',
      date: GOAL_DATE,
      type: 'road',
      distanceM: 120_000,
      estFinishS: 16_000,
      ...goalEvent,
    },
  };
}

/**
 * The reference runner: five days and 5 hours a week, for a half marathon.
 *
 * @param {SettingsOverrides} [overrides]
 * @returns {PlanSettings}
 */
export function buildRunner({ goalEvent, ...overrides } = {}) {
  return {
    sport: 'run',
    thresholdPaceSPerKm: 300,
    hoursPerWeek: 5,
    availableDays: [WEEKDAY.sun, WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.fri, WEEKDAY.sat],
    startFitness: 42,
    longestSessionS: 80 * MINUTE_S,
    ...overrides,
    goalEvent: { name: 'City Half', date: GOAL_DATE, type: 'run', distanceM: 21_098, ...goalEvent },
  };
}

/** @returns {PlanSettings} A runner with 7 hours a week and 16 weeks to a marathon. */
export function buildMarathoner() {
  return buildRunner({
    hoursPerWeek: 7,
    startFitness: 50,
    longestSessionS: 100 * MINUTE_S,
    goalEvent: { name: 'City Marathon', distanceM: 42_195, date: '2027-06-20' },
  });
}

/**
 * Rider A with Friday available too.
 *
 * @param {SettingsOverrides} [overrides]
 * @returns {PlanSettings}
 */
export function buildRiderB(overrides) {
  const availableDays = [WEEKDAY.sun, WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.fri, WEEKDAY.sat];
  return buildRiderA({ availableDays, ...overrides });
}

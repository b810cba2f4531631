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
 * Rider A with Friday available too.
 *
 * @param {SettingsOverrides} [overrides]
 * @returns {PlanSettings}
 */
export function buildRiderB(overrides) {
  const availableDays = [WEEKDAY.sun, WEEKDAY.tue, WEEKDAY.thu, WEEKDAY.fri, WEEKDAY.sat];
  return buildRiderA({ availableDays, ...overrides });
}

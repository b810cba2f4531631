import { WEEK_DAY_COUNT } from '../dates.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { floorDuration, HOUR_S } from '../units.js';

/** @import { PlanSettings, Weekday } from '../types.js' */

/**
 * @typedef {object} WeekTemplate
 * @property {Weekday} longWeekday
 * @property {Weekday[]} hardWeekdays
 * @property {Weekday[]} easyWeekdays The most useful first.
 */

const SATURDAY = 6;
const SUNDAY = 0;
const LONG_WEEKDAY_PREFERENCE = [SATURDAY, SUNDAY, 5, 3, 4, 2, 1];

// Offsets count days after the long ride: with a Saturday long ride, 3 is Tuesday and 5 Thursday.
// No hard day has offset 1, and no pair is adjacent, so every week keeps the spacing.
// prettier-ignore
const HARD_OFFSET_PREFERENCE = [
  [3, 5], [2, 5], [2, 4], [3, 6], [4, 6], [2, 6],
  [3], [4], [5], [2], [6],
];
const EASY_OFFSET_PREFERENCE = [5, 3, 1, 4, 6, 2];

const MAX_RIDING_DAY_COUNT = WEEK_DAY_COUNT - 1;
export const MIN_HOURS_FOR_TWO_HARD_DAYS = 5;

/** A day limit above this makes no day better than another for a hard or an easy ride. */
const SUFFICIENT_DAY_LIMIT_S = HOUR_S;

/**
 * @param {PlanSettings} settings
 * @param {Weekday} weekday
 * @returns {number} The longest session to plan on `weekday`; Infinity without a limit.
 */
export function getWeekdayCapacityS({ maxDurationSByWeekday }, weekday) {
  return floorDuration(maxDurationSByWeekday?.[weekday] ?? Infinity);
}

/**
 * @param {PlanSettings} settings
 * @returns {number} The most hard days in a load week.
 */
export function getHardDayLimit({ sport, hoursPerWeek, availableDays }) {
  const hasRoom =
    hoursPerWeek >= MIN_HOURS_FOR_TWO_HARD_DAYS &&
    availableDays.length >= RULES_BY_SPORT[sport].week.minDaysForTwoHardDays;
  return hasRoom ? 2 : 1;
}

/**
 * @param {PlanSettings} settings
 * @returns {Weekday} The available day with the most time.
 */
export function chooseLongWeekday({ availableDays, maxDurationSByWeekday }) {
  // A weekend-only rider needs Saturday for the hard session, which may not follow the long ride.
  const isWeekendOnly = availableDays.every((day) => day === SATURDAY || day === SUNDAY);
  const preference = isWeekendOnly ? [SUNDAY, SATURDAY] : LONG_WEEKDAY_PREFERENCE;
  return findBest(
    preference.filter((day) => availableDays.includes(day)),
    (day) => maxDurationSByWeekday?.[day] ?? Infinity,
  );
}

/**
 * @param {PlanSettings} settings
 * @returns {WeekTemplate} The rider's ordinary week. It always leaves a rest day.
 */
export function chooseWeekTemplate(settings) {
  const { availableDays, hoursPerWeek } = settings;
  const longWeekday = chooseLongWeekday(settings);
  const toWeekdays = (offsets) => offsets.map((offset) => (longWeekday + offset) % WEEK_DAY_COUNT);
  const getUsefulS = (day) => Math.min(getWeekdayCapacityS(settings, day), SUFFICIENT_DAY_LIMIT_S);

  const hardOptions = HARD_OFFSET_PREFERENCE.map(toWeekdays).filter(
    (days) =>
      days.length <= getHardDayLimit(settings) && days.every((day) => availableDays.includes(day)),
  );
  const hardWeekdays =
    findBest(hardOptions, (days) => days.reduce((sum, day) => sum + getUsefulS(day), 0)) ?? [];

  const candidates = toWeekdays(EASY_OFFSET_PREFERENCE)
    .filter((day) => availableDays.includes(day) && !hardWeekdays.includes(day))
    .map((day, rank) => ({ day, rank }))
    .sort((left, right) => getUsefulS(right.day) - getUsefulS(left.day) || left.rank - right.rank);

  // A day is added while the sessions stay worth changing for, or when day limits need more days.
  const maxDayCount = hoursPerWeek * (HOUR_S / RULES_BY_SPORT[settings.sport].week.minMeanSessionS);
  const ridingDays = [longWeekday, ...hardWeekdays];
  for (const { day } of candidates) {
    const capacityS = ridingDays.reduce(
      (sum, other) => sum + getWeekdayCapacityS(settings, other),
      0,
    );
    const isNeeded = ridingDays.length + 1 <= maxDayCount || capacityS < hoursPerWeek * HOUR_S;
    if (isNeeded && ridingDays.length < MAX_RIDING_DAY_COUNT) ridingDays.push(day);
  }
  return { longWeekday, hardWeekdays, easyWeekdays: ridingDays.slice(1 + hardWeekdays.length) };
}

// The first of equally good options wins.
function findBest(options, getScore) {
  return options.reduce(
    (best, option) => (getScore(option) > getScore(best) ? option : best),
    options[0],
  );
}

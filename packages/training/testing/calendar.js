/** Date arithmetic on the built-in `Date`, so that the checks share no code with the engine. */

const DAY_MS = 86_400_000;

export const MINUTE_S = 60;
export const HOUR_S = 3_600;

/** @param {string} date */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/**
 * @param {string} date
 * @param {number} dayCount
 */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/**
 * @param {string} fromDate
 * @param {string} toDate
 */
export function countDays(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/**
 * Returns the Monday on or before `date`.
 *
 * @param {string} date
 */
export function getWeekStart(date) {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/**
 * @param {string} startDate
 * @param {number} dayCount
 */
export function listDates(startDate, dayCount) {
  return Array.from({ length: Math.max(0, dayCount) }, (_, index) => addDays(startDate, index));
}

/**
 * @param {string} date
 * @param {{ startDate: string, dayCount: number }[]} ranges
 */
export function isInRanges(date, ranges) {
  return ranges.some(
    ({ startDate, dayCount }) => date >= startDate && countDays(startDate, date) < dayCount,
  );
}

/**
 * Returns the items dated from `firstDate` to `lastDate`, both inclusive.
 *
 * @template {{ date: string }} T
 * @param {T[]} items
 * @param {string} firstDate
 * @param {string} lastDate
 */
export function filterByDate(items, firstDate, lastDate) {
  return items.filter(({ date }) => date >= firstDate && date <= lastDate);
}

/**
 * @template {{ date: string }} T
 * @param {T[]} items
 * @param {string} weekStart
 */
export function filterByWeek(items, weekStart) {
  return filterByDate(items, weekStart, addDays(weekStart, 6));
}

/** Date arithmetic on the built-in `Date`, so that the checks share no code with the engine. */

const DAY_MS = 86_400_000;

export const MINUTE_S = 60;
export const HOUR_S = 3_600;

// Parsing and formatting through `Date` would otherwise be most of the checks' time.
const timeMsByDate = new Map();
const dateByTimeMs = new Map();

function parseDate(date) {
  if (!timeMsByDate.has(date)) timeMsByDate.set(date, Date.parse(date));
  return timeMsByDate.get(date);
}

function formatDate(timeMs) {
  if (!dateByTimeMs.has(timeMs)) {
    dateByTimeMs.set(timeMs, new Date(timeMs).toISOString().slice(0, 10));
  }
  return dateByTimeMs.get(timeMs);
}

/** @param {string} date */
export function getWeekday(date) {
  return new Date(parseDate(date)).getUTCDay();
}

/**
 * @param {string} date
 * @param {number} dayCount
 */
export function addDays(date, dayCount) {
  return formatDate(parseDate(date) + dayCount * DAY_MS);
}

/**
 * @param {string} fromDate
 * @param {string} toDate
 */
export function countDays(fromDate, toDate) {
  return (parseDate(toDate) - parseDate(fromDate)) / DAY_MS;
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

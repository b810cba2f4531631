import { LRUCache } from 'lru-cache';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * @param {Date} instant
 * @param {number} durationMs
 * @returns {Date}
 */
export function addMilliseconds(instant, durationMs) {
  return new Date(instant.getTime() + durationMs);
}

/**
 * @param {Date} from
 * @param {Date} to
 * @returns {number} Whole seconds, rounded up.
 */
export function countSecondsBetween(from, to) {
  return Math.ceil((to.getTime() - from.getTime()) / SECOND_MS);
}

// Creating a format takes far longer than using one. A name may come in any letter case, so the
// cache needs a bound.
const dateFormatByTimeZone = new LRUCache({
  max: 1000,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
});

/**
 * @param {Date} instant
 * @param {string} timeZone
 * @returns {string} The calendar date in `timeZone`, as `YYYY-MM-DD`.
 */
export function getLocalDate(instant, timeZone) {
  const format = dateFormatByTimeZone.memo(timeZone);
  const parts = format.formatToParts(instant).map(({ type, value }) => [type, value]);
  const { year, month, day } = Object.fromEntries(parts);
  return `${year}-${month}-${day}`;
}

/**
 * @param {string} name
 * @returns {boolean} Whether `name` is an IANA time zone that this runtime knows.
 */
export function isTimeZone(name) {
  try {
    getLocalDate(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}

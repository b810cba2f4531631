import { addDays } from '@peakward/training';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '../time.js';

const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Bounds the date that the engine gets, so that a wrong phone clock neither skips ahead nor rewrites
 * days that other commands built on. The upper bound wins, so the date goes back with the time zone.
 *
 * @param {string} date
 * @param {import('../types.js').UserRecord} user
 * @param {Date} now
 * @returns {string}
 */
export function clampRiderDate(date, { timeZone, createdAt, lastCommandDate }, now) {
  // The rider may have signed up in a time zone that was still on the day before.
  const earliestDate = lastCommandDate ?? addDays(getLocalDate(createdAt, timeZone), -1);
  const latestDate = getLocalDate(addMilliseconds(now, CLOCK_SKEW_TOLERANCE_MS), timeZone);
  const raisedDate = date > earliestDate ? date : earliestDate;
  return raisedDate < latestDate ? raisedDate : latestDate;
}

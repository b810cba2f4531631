import { addDays, countDaysBetween, LIMITS } from '@peakward/training';

/**
 * One report covers at most `LIMITS.illnessDayCount.max` days. After those, "Still ill" starts a
 * second report without a gap, and the engine adds the two up.
 *
 * @param {import('@peakward/training').DateRange} illness
 * @param {string} today
 * @returns {import('@peakward/training').DateRange} `illness`, or an empty range that follows it.
 */
export function getExtendableIllness(illness, today) {
  const { startDate, dayCount } = illness;
  if (countDaysBetween(startDate, today) < LIMITS.illnessDayCount.max) return illness;
  return { startDate: addDays(startDate, dayCount), dayCount: 0 };
}

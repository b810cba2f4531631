import { addDays } from '@peakward/training';

/**
 * @param {import('@peakward/training').DateRange} range
 * @returns {string} Its last day.
 */
export function getRangeEndDate({ startDate, dayCount }) {
  return addDays(startDate, dayCount - 1);
}

/**
 * @param {import('@peakward/training').DateRange[]} ranges
 * @param {string} date
 * @param {number} [trailingDayCount] Days after a range that still count as inside it.
 * @returns {import('@peakward/training').DateRange | undefined}
 */
export function findRangeOn(ranges, date, trailingDayCount = 0) {
  return ranges.find(
    ({ startDate, dayCount }) =>
      startDate <= date && date < addDays(startDate, dayCount + trailingDayCount),
  );
}

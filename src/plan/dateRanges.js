import { addDays } from '@peakward/training';

/**
 * @param {import('@peakward/training').DateRange} range
 * @returns {string} Its last day.
 */
export function getRangeEndDate({ startDate, dayCount }) {
  return addDays(startDate, dayCount - 1);
}

import { addDays, countDaysBetween, getWeekStartDate } from '@peakward/training';

/**
 * @param {string} firstDate
 * @param {string} lastDate
 * @returns {string[][]} The dates of each week, Monday first, from that of `firstDate` to that of `lastDate`.
 */
export function listCalendarWeeks(firstDate, lastDate) {
  const startDate = getWeekStartDate(firstDate);
  const weekCount = Math.floor(countDaysBetween(startDate, lastDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(startDate, weekIndex * 7 + dayIndex)),
  );
}

import { addDays, getWeekStartDate } from '@peakward/training';

/** @import { Activity } from '@peakward/training' */

/**
 * @typedef {object} CalendarDay
 * @property {string} date
 * @property {number} durationS
 * @property {Activity | null} mainActivity The one with the highest load.
 */

/** The phone caches 28 days before the plan's start, so these weeks are complete offline. */
export const RECENT_WEEK_COUNT = 4;

const WEEK_DAY_COUNT = 7;

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

function summarizeDay(activities, date) {
  const dayActivities = activities.filter((activity) => activity.date === date);
  const [mainActivity = null] = dayActivities.sort((left, right) => right.tss - left.tss);
  return { date, durationS: sumField(dayActivities, 'durationS'), mainActivity };
}

function summarizeWeek(activities, startDate) {
  const days = Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
    summarizeDay(activities, addDays(startDate, dayIndex)),
  );
  return { startDate, days, durationS: sumField(days, 'durationS') };
}

/**
 * @param {Activity[]} activities In any order.
 * @param {string} today
 * @returns {{
 *   weeks: { startDate: string, days: CalendarDay[], durationS: number }[],
 *   durationS: number, tss: number, activeDayCount: number
 * }} The weeks up to the current one, oldest first, and their totals.
 */
export function summarizeRecentWeeks(activities, today) {
  const firstDate = addDays(getWeekStartDate(today), -WEEK_DAY_COUNT * (RECENT_WEEK_COUNT - 1));
  const recentActivities = activities.filter(({ date }) => date >= firstDate && date <= today);
  return {
    weeks: Array.from({ length: RECENT_WEEK_COUNT }, (_, weekIndex) =>
      summarizeWeek(recentActivities, addDays(firstDate, WEEK_DAY_COUNT * weekIndex)),
    ),
    durationS: sumField(recentActivities, 'durationS'),
    tss: sumField(recentActivities, 'tss'),
    activeDayCount: new Set(recentActivities.map(({ date }) => date)).size,
  };
}

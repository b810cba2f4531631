import { getWeekStartDate } from '@peakward/training';

/** @import { Activity } from '@peakward/training' */
/** @typedef {{ type: 'week', key: string, startDate: string, durationS: number, tss: number, runDistanceM: number }} WeekRow */
/** @typedef {{ type: 'ride', key: string, activity: Activity, isFirstOfDay: boolean }} RideRow */

/**
 * @param {Activity[]} activities In any order.
 * @returns {(WeekRow | RideRow)[]} List rows, newest first: each week's totals, then its rides.
 */
export function groupByWeek(activities) {
  const rows = [];
  let week = null;
  let previousDate = null;
  for (const activity of [...activities].sort(
    (first, second) => Date.parse(second.start) - Date.parse(first.start),
  )) {
    const startDate = getWeekStartDate(activity.date);
    if (week?.startDate !== startDate) {
      week = { type: 'week', key: startDate, startDate, durationS: 0, tss: 0, runDistanceM: 0 };
      rows.push(week);
    }
    week.durationS += activity.durationS;
    week.tss += activity.tss;
    if (activity.sport === 'run') week.runDistanceM += activity.distanceM ?? 0;
    rows.push({
      type: 'ride',
      key: activity.id,
      activity,
      isFirstOfDay: activity.date !== previousDate,
    });
    previousDate = activity.date;
  }
  return rows;
}

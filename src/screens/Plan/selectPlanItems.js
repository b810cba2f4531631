import { addDays } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { findRangeOn } from '../../plan/dateRanges';
import { selectWeekTotals } from '../../plan/selectWeekTotals';
import { selectActivities, selectPlan } from '../../store';

/**
 * @typedef {object} DayItem
 * @property {'day'} type
 * @property {string} date
 * @property {object} week
 * @property {{ session: object, activity?: object }[]} entries Each session with the ride that completed it.
 * @property {import('@peakward/training').Activity[]} unplannedRides
 * @property {boolean} isTimeOff
 *
 * @typedef {{ type: 'week', date: string, week: object }} WeekItem
 */

function groupByDate(records) {
  const recordsByDate = {};
  for (const record of records) (recordsByDate[record.date] ??= []).push(record);
  return recordsByDate;
}

/** The rows of the Plan list: each week's heading, then its days from the plan's start. */
export const selectPlanItems = createSelector(
  [selectPlan, selectActivities, selectWeekTotals],
  (plan, activities, weeks) => {
    const activityById = new Map(activities.map((activity) => [activity.id, activity]));
    const matchedIds = new Set(Object.values(plan.activityIdBySessionId));
    const sessionsByDate = groupByDate(plan.sessions);
    const unplannedRidesByDate = groupByDate(activities.filter(({ id }) => !matchedIds.has(id)));

    const buildDayItem = (date, week) => ({
      type: 'day',
      date,
      week,
      entries: (sessionsByDate[date] ?? []).map((session) => ({
        session,
        activity: activityById.get(plan.activityIdBySessionId[session.id]),
      })),
      unplannedRides: unplannedRidesByDate[date] ?? [],
      isTimeOff: Boolean(findRangeOn(plan.timeOff, date)),
    });

    return weeks.flatMap((week) => [
      { type: 'week', date: week.startDate, week },
      ...Array.from({ length: 7 }, (_unused, dayIndex) =>
        buildDayItem(addDays(week.startDate, dayIndex), week),
      ).filter((day) => day.date >= plan.startDate || day.unplannedRides.length > 0),
    ]);
  },
);

import { addDays, getWeekStartDate, listDueSessions } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { selectPlan, selectWeeks } from '../store';

const sumField = (sessions, field) => sessions.reduce((sum, session) => sum + session[field], 0);

/**
 * The weeks, for comparing what was ridden with the plan. Unlike in `selectWeeks`, the planned
 * totals keep missed and skipped sessions, and include the goal event once it is done or missed,
 * as the coach's weekly review does.
 */
export const selectWeekTotals = createSelector([selectWeeks, selectPlan], (weeks, plan) => {
  const period = {
    firstDate: plan.startDate,
    lastDate: addDays(weeks[weeks.length - 1].startDate, 6),
  };
  const uncountedSessions = listDueSessions(plan, period).filter(
    ({ status, role }) => status !== 'done' || role === 'goalEvent',
  );
  return weeks.map((week) => {
    const sessions = uncountedSessions.filter(
      ({ date }) => getWeekStartDate(date) === week.startDate,
    );
    return {
      ...week,
      plannedDurationS: week.plannedDurationS + sumField(sessions, 'durationS'),
      plannedTss: week.plannedTss + sumField(sessions, 'plannedTss'),
    };
  });
});

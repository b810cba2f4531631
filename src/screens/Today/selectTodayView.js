import { addDays } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { findRangeOn } from '../../plan/dateRanges';
import { isRaceWarmup } from '../../plan/raceTimes';
import { isOpenSession, isRateableSession } from '../../plan/sessionStatus';
import { selectActivities, selectPlan, selectToday } from '../../store';

/** "Still ill" stays on offer through the easy days that follow an illness. */
const EASY_DAY_COUNT_AFTER_ILLNESS = 2;
const RATING_PROMPT_DAY_COUNT = 2;

/** Everything that decides which cards Today shows. */
export const selectTodayView = createSelector(
  [selectPlan, selectActivities, selectToday],
  (plan, activities, today) => {
    const openRides = plan.sessions.filter(
      (session) => isOpenSession(session) && session.durationS > 0 && !isRaceWarmup(session),
    );
    const earliestRatingDate = addDays(today, -RATING_PROMPT_DAY_COUNT);
    return {
      sessions: openRides.filter((session) => session.date === today),
      nextSession: openRides.find((session) => session.date > today),
      rides: activities.filter((activity) => activity.date === today),
      illness:
        findRangeOn(plan.illnesses, today) ??
        findRangeOn(plan.illnesses, today, EASY_DAY_COUNT_AFTER_ILLNESS),
      isIll: Boolean(findRangeOn(plan.illnesses, today)),
      timeOff: findRangeOn(plan.timeOff, today),
      unratedSession: plan.sessions
        .filter(
          (session) =>
            session.date >= earliestRatingDate &&
            isRateableSession(session) &&
            !plan.ratingBySessionId[session.id],
        )
        .pop(),
      hasRiddenFtpTest: plan.sessions.some(
        (session) => session.role === 'ftpTest' && session.status === 'done',
      ),
    };
  },
);

import { projectFitness, summarizeTaper, summarizeWeeks } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { toLocalDate } from '../format';
import { selectToday } from './deviceSlice';
import { selectActivities, selectPlan, selectUser } from './riderSlice';
import { selectSport } from './sportSelectors';

/**
 * Offline, the phone ends a subscription that will not renew after its last day, as the server does.
 *
 * @type {(state: object) => 'none' | 'trial' | 'active' | 'expired' | undefined}
 */
export const selectSubscriptionStatus = createSelector([selectUser, selectToday], (user, today) => {
  const endsAt = !user?.willSubscriptionRenew && user?.subscriptionExpiresAt;
  return endsAt && toLocalDate(endsAt) < today ? 'expired' : user?.subscription;
});

/**
 * @param {object} state
 * @returns {boolean} The rider has neither a trial nor a subscription.
 */
export const selectIsAdaptationLocked = (state) =>
  !['trial', 'active'].includes(selectSubscriptionStatus(state));

/** The `context` argument of the engine's functions. */
export const selectPlanContext = createSelector(
  [selectToday, selectActivities, selectIsAdaptationLocked],
  (today, activities, isAdaptationLocked) => ({ today, activities, isAdaptationLocked }),
);

/** The `context` argument of createPlan, whose plan replaces the current one. */
export const selectNewPlanContext = createSelector(
  [selectPlanContext, selectPlan],
  (context, previousPlan) => ({ ...context, previousPlan }),
);

function selectTargetThresholdHr(state) {
  const user = selectUser(state);
  return user && !user.hasPowerMeter ? user.thresholdHr : null;
}

/**
 * The `rider` argument of the coach's wording functions.
 *
 * @type {(state: object) => import('../coach/facts').Rider}
 */
export const selectRider = createSelector(
  [
    (state) => selectUser(state)?.units,
    (state) => selectUser(state)?.ftpW,
    selectTargetThresholdHr,
    selectToday,
    selectSport,
    (state) => selectUser(state)?.thresholdPaceSPerKm,
  ],
  (units, ftpW, thresholdHr, today, sport, thresholdPaceSPerKm) => ({
    units,
    ftpW,
    thresholdHr,
    today,
    sport,
    thresholdPaceSPerKm,
  }),
);

export const selectWeeks = createSelector([selectPlan, selectPlanContext], summarizeWeeks);

/** The weeks up to the goal's week. */
export const selectSeasonWeeks = createSelector([selectWeeks, selectPlan], (weeks, plan) =>
  weeks.filter((week) => week.startDate <= plan.settings.goalEvent.date),
);

export const selectTaper = createSelector([selectPlan, selectPlanContext], summarizeTaper);

/**
 * @param {object} state
 * @param {string} sessionId
 * @returns {import('@peakward/training').Session | undefined} Undefined once a replan has removed it.
 */
export const selectSessionById = (state, sessionId) =>
  selectPlan(state).sessions.find((session) => session.id === sessionId);

/**
 * @param {object} state
 * @param {string} activityId
 * @returns {import('@peakward/training').Activity | undefined}
 */
export const selectActivityById = (state, activityId) =>
  selectActivities(state).find((activity) => activity.id === activityId);

/**
 * @param {object} state
 * @param {string} sessionId
 * @returns {import('@peakward/training').Activity | undefined} The ride that completed the session.
 */
export const selectSessionActivity = (state, sessionId) =>
  selectActivityById(state, selectPlan(state).activityIdBySessionId[sessionId]);

/**
 * @param {object} state
 * @returns {boolean} The goal event is today or later.
 */
export const selectIsGoalAhead = (state) =>
  selectToday(state) <= selectPlan(state).settings.goalEvent.date;

/** Fitness, fatigue and form on each day of the plan. */
export const selectFitnessDays = createSelector([selectPlan, selectPlanContext], projectFitness);

/**
 * @param {object} state
 * @param {string} activityId
 * @returns {import('@peakward/training').Session | undefined} The session that the ride completed.
 */
export function selectActivitySession(state, activityId) {
  const { sessions, activityIdBySessionId } = selectPlan(state);
  return sessions.find(({ id }) => activityIdBySessionId[id] === activityId);
}

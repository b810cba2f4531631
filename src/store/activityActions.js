import { addActivity, buildActivity, replanSessions } from '@peakward/training';
import { toLocalDate } from '../format';
import { toastShown } from './feedbackSlice';
import { queueCommand } from './queueCommand';
import { reportPlanChanges } from './reportPlanChanges';
import { selectActivities, selectPlan, selectUser } from './riderSlice';
import { selectPlanContext, selectSessionById } from './selectors';

const applyActivities =
  (activities, request) =>
  (dispatch, getState, { haptics }) => {
    const previousState = getState();
    const context = { ...selectPlanContext(previousState), activities };
    const { plan, changes } = replanSessions(
      selectPlan(previousState),
      { type: 'reconcileActivities' },
      context,
    );

    haptics.playSuccess();
    dispatch(queueCommand(request, { plan, activities }));
    dispatch(
      changes.length > 0
        ? reportPlanChanges(previousState, { cause: { type: request.operationId }, changes })
        : toastShown(`toast.${request.operationId}`),
    );
  };

/**
 * Stores a ride, merging it with a duplicate, and reconciles the plan.
 *
 * @param {import('@peakward/training').ActivityInput} input
 */
export const saveActivity = (input) => (dispatch, getState) => {
  const state = getState();
  const activity = buildActivity(input, {
    date: toLocalDate(input.start),
    ftpW: selectUser(state).ftpW,
    athlete: selectUser(state),
    session: selectSessionById(state, input.sessionId),
  });
  const { activities } = addActivity(selectActivities(state), activity);
  dispatch(
    applyActivities(activities, { operationId: 'saveActivity', payload: { activity: input } }),
  );
};

/**
 * Removes a ride and reconciles the plan.
 *
 * @param {string} activityId
 */
export const deleteActivity = (activityId) => (dispatch, getState) => {
  const activities = selectActivities(getState()).filter(({ id }) => id !== activityId);
  dispatch(
    applyActivities(activities, { operationId: 'deleteActivity', pathParams: { activityId } }),
  );
};

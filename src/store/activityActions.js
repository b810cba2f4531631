import {
  addActivity,
  buildActivity,
  findFtpOn,
  findSessionOfActivity,
  replanSessions,
} from '@peakward/training';
import { toLocalDate } from '../format';
import { reportQueued, toastShown } from './feedbackSlice';
import { queueCommand } from './queueCommand';
import { buildChangeReport } from './reportPlanChanges';
import { selectActivities, selectFtpEntries, selectPlan, selectUser } from './riderSlice';
import { selectPlanContext } from './selectors';

const applyActivities = (activities, request) => (dispatch, getState) => {
  const previousState = getState();
  const context = { ...selectPlanContext(previousState), activities };
  const { plan, changes } = replanSessions(
    selectPlan(previousState),
    { type: 'reconcileActivities' },
    context,
  );
  dispatch(queueCommand(request, { plan, activities }));
  return buildChangeReport(previousState, getState(), {
    cause: { type: request.operationId },
    changes,
  });
};

const showReport =
  (report) =>
  (dispatch, _getState, { haptics }) => {
    haptics.playSuccess();
    dispatch(
      report.changes.length > 0 ? reportQueued(report) : toastShown(`toast.${report.cause.type}`),
    );
  };

/**
 * Stores a ride as the server will, and reconciles the plan. The thunk returns `activity`, which
 * may have been merged with a duplicate, and a `report` of what changed in the plan.
 *
 * @param {import('@peakward/training').ActivityInput} input
 * @param {{ samples?: object | null, request?: Partial<import('./outboxSlice').Command> }} [options]
 */
export const queueActivity =
  (input, { samples, request } = {}) =>
  (dispatch, getState) => {
    const state = getState();
    const athlete = selectUser(state);
    const date = toLocalDate(input.start);
    const ftpW = findFtpOn(selectFtpEntries(state), date) ?? athlete.ftpW;
    const session = findSessionOfActivity(selectPlan(state), { ...input, date });
    const { activities, activity } = addActivity(
      selectActivities(state),
      buildActivity(input, { date, ftpW, athlete, session, samples }),
    );
    const command = { ...request, operationId: 'saveActivity', payload: { activity: input } };
    return { activity, report: dispatch(applyActivities(activities, command)) };
  };

/**
 * Stores a ride that the rider entered, and shows what it changed.
 *
 * @param {import('@peakward/training').ActivityInput} input
 */
export const saveActivity = (input) => (dispatch) => {
  const { report } = dispatch(queueActivity(input));
  dispatch(showReport(report));
};

/**
 * Removes a ride and reconciles the plan.
 *
 * @param {string} activityId
 */
export const deleteActivity = (activityId) => (dispatch, getState) => {
  const activities = selectActivities(getState()).filter(({ id }) => id !== activityId);
  const request = { operationId: 'deleteActivity', pathParams: { activityId } };
  const report = dispatch(applyActivities(activities, request));
  dispatch(showReport(report));
};

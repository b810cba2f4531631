import { diffPlans } from '@peakward/training';
import { api } from '../api';
import { updateProfile } from './accountActions';
import { selectUserId } from './authSlice';
import { selectIsOnline } from './deviceSlice';
import { reportQueued } from './feedbackSlice';
import { commandSettled, selectPendingCommands } from './outboxSlice';
import { reconcilePlan } from './planActions';
import { reportPlanChanges } from './reportPlanChanges';
import { riderStateChanged, selectPlan, selectPlanId, selectUser } from './riderSlice';
import { selectIsSyncing, syncFailed, syncStarted, syncSucceeded } from './syncSlice';

const sendCommand =
  ({ operationId, commandId, raisedOn, pathParams, payload }) =>
  async (dispatch) => {
    const request = { ...pathParams, body: { commandId, raisedOn, ...payload } };
    const { data, error } = await dispatch(
      api.endpoints[operationId].initiate(request, { track: false }),
    );
    if (error && !error.isRefusal) return { error };

    dispatch(commandSettled(commandId));
    if (error) dispatch(reportQueued({ refusal: error, operationId }));
    return { data };
  };

const fetchRiderState = () =>
  api.endpoints.getRiderState.initiate(undefined, { subscribe: false, forceRefetch: true });

const adoptRiderState = (riderState) => (dispatch, getState) => {
  const previousState = getState();
  dispatch(riderStateChanged(riderState));
  if (!riderState.plan || riderState.planId !== selectPlanId(previousState)) return;

  const changes = diffPlans(selectPlan(previousState), riderState.plan);
  if (changes.length === 0) return;
  const hasMissedSession = changes.some(({ after }) => after?.status === 'missed');
  const cause = { type: hasMissedSession ? 'dailyCheck' : 'sync' };
  dispatch(reportPlanChanges(previousState, { cause, changes }));
};

/**
 * Sends the outbox in order, then adopts the server's state. A state that predates a queued
 * command is never adopted, because it would hide that command's result. The thunk resolves to
 * whether it adopted one.
 */
export const syncWithServer = () => async (dispatch, getState) => {
  if (selectIsSyncing(getState()) || !selectIsOnline(getState())) return false;

  dispatch(syncStarted());
  while (selectUserId(getState())) {
    const [command] = selectPendingCommands(getState());
    const { data, error } = await dispatch(command ? sendCommand(command) : fetchRiderState());
    if (error) {
      dispatch(syncFailed(error));
      return false;
    }
    const isCurrent =
      data?.user.id === selectUserId(getState()) && selectPendingCommands(getState()).length === 0;
    if (isCurrent) {
      dispatch(adoptRiderState(data));
      dispatch(syncSucceeded());
      return true;
    }
  }
  dispatch(syncSucceeded());
  return false;
};

/**
 * Brings the phone up to date. The server goes first when it can be reached, because it may know
 * of rides that turn a seemingly missed session into a done one.
 */
export const refreshRiderState =
  () =>
  async (dispatch, getState, { locale }) => {
    await dispatch(syncWithServer());
    const user = selectUser(getState());
    if (!selectUserId(getState()) || !user || selectIsSyncing(getState())) return;

    const timeZone = locale.getTimeZone();
    if (user.timeZone !== timeZone) dispatch(updateProfile({ timeZone }));
    dispatch(reconcilePlan());
  };

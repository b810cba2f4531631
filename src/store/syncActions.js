import { diffPlans, getHistoryStartDate } from '@peakward/training';
import { fetchOnce, mutateOnce } from '../api';
import { commandAccepted } from './acceptedCommandsSlice';
import { updateProfile } from './accountActions';
import { selectUserId } from './authSlice';
import { selectIsOnline } from './deviceSlice';
import { reportQueued } from './feedbackSlice';
import { commandSettled, selectPendingCommands } from './outboxSlice';
import { reconcilePlan } from './planActions';
import { reportPlanChanges } from './reportPlanChanges';
import {
  riderStateChanged,
  selectActivities,
  selectPlan,
  selectPlanId,
  selectUser,
} from './riderSlice';
import { loadRefusedRides, queueFinishedRides, uploadRide } from './rideUploadActions';
import {
  commandFaulted,
  selectCommandFaultCount,
  syncFailed,
  syncStarted,
  syncSucceeded,
} from './syncSlice';

const MAX_COMMAND_FAULT_COUNT = 7;

// A command that keeps failing while the server answers other requests would block the outbox for
// ever, so it then counts as refused. A failure during an outage says nothing about the command.
const classifyAnswer = (answer) => async (dispatch, getState) => {
  if (answer.error?.code !== 'internalError') return answer;
  const probe = await dispatch(fetchOnce('getRiderState'));
  if (probe.error) return answer;
  dispatch(commandFaulted());
  const isRefusal = selectCommandFaultCount(getState()) >= MAX_COMMAND_FAULT_COUNT;
  return { error: { ...answer.error, isRefusal } };
};

const sendCommand = (command) => async (dispatch) => {
  const { operationId, commandId, raisedOn, pathParams, payload, rideId } = command;
  async function sendRequest(fields) {
    const body = { commandId, raisedOn, ...payload, ...fields };
    const answer = await dispatch(mutateOnce(operationId, { ...pathParams, body }));
    return dispatch(classifyAnswer(answer));
  }
  const { data, error } = await (rideId
    ? dispatch(uploadRide(command, sendRequest))
    : sendRequest());
  if (error && !error.isRefusal) return { error };

  if (!error) dispatch(commandAccepted(command));
  dispatch(commandSettled(commandId));
  if (error) dispatch(reportQueued({ refusal: error, operationId, trigger: payload?.trigger }));
  return { data };
};

function findCauseType(changes, knownActivities, { plan, activities }) {
  if (changes.some(({ after }) => after?.status === 'missed')) return 'dailyCheck';
  // A rollover drops the oldest activities, which must not hide a new one.
  const firstDate = getHistoryStartDate(plan);
  const knownCount = knownActivities.filter(({ date }) => date >= firstDate).length;
  return activities.length > knownCount ? 'importActivities' : 'sync';
}

const adoptRiderState = (riderState) => (dispatch, getState) => {
  const previousState = getState();
  dispatch(riderStateChanged(riderState));
  if (!riderState.plan || riderState.planId !== selectPlanId(previousState)) return;

  const changes = diffPlans(selectPlan(previousState), riderState.plan);
  if (changes.length === 0) return;
  const cause = { type: findCauseType(changes, selectActivities(previousState), riderState) };
  dispatch(reportPlanChanges(previousState, { cause, changes }));
};

// A state that predates a queued command is never adopted, because it would hide that command's result.
const drainOutbox = () => async (dispatch, getState) => {
  while (selectUserId(getState())) {
    const [command] = selectPendingCommands(getState());
    const { data, error } = await dispatch(
      command ? sendCommand(command) : fetchOnce('getRiderState'),
    );
    if (error) {
      dispatch(syncFailed(error));
      return;
    }
    if (
      data?.user.id === selectUserId(getState()) &&
      selectPendingCommands(getState()).length === 0
    ) {
      dispatch(adoptRiderState(data));
      break;
    }
  }
  dispatch(syncSucceeded());
};

/** Sends the outbox in order, then adopts the server's state. Calls run one after another. */
export const syncWithServer =
  () =>
  (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      if (!selectIsOnline(getState())) return;
      dispatch(syncStarted());
      await dispatch(drainOutbox());
    });

// The server checks each command's date against the profile's time zone, so a change goes first.
const updateTimeZone =
  () =>
  (dispatch, getState, { locale }) => {
    const user = selectUserId(getState()) && selectUser(getState());
    const timeZone = locale.getTimeZone();
    if (user && user.timeZone !== timeZone) dispatch(updateProfile({ timeZone }));
  };

/**
 * Brings the phone up to date. The server goes first when it can be reached, because it may know
 * of rides that turn a seemingly missed session into a done one.
 */
export const refreshRiderState = () => async (dispatch, getState) => {
  dispatch(updateTimeZone());
  await dispatch(syncWithServer());
  if (!selectUserId(getState()) || !selectUser(getState())) return;

  // The first fetch after sign-in may have brought another time zone.
  dispatch(updateTimeZone());
  // A file that cannot be read now is tried again at the next refresh.
  if (selectPlan(getState())) {
    await Promise.allSettled([dispatch(queueFinishedRides()), dispatch(loadRefusedRides())]);
  }
  dispatch(reconcilePlan());
};

import { fetchOnce, mutateOnce } from '../api';
import { toastShown } from './feedbackSlice';
import { selectPendingCommands } from './outboxSlice';
import { selectPlanId } from './riderSlice';
import { syncWithServer } from './syncActions';

// The server builds the workout from its own plan, which must include the rider's latest changes.
const requireSyncedPlan = () => async (dispatch, getState) => {
  if (selectPendingCommands(getState()).length > 0) await dispatch(syncWithServer());
  if (selectPendingCommands(getState()).length > 0)
    throw { code: 'offline', facts: {}, isRefusal: false };
  return selectPlanId(getState());
};

/**
 * Sends a session to the linked bike computers. The thunk rejects with an `ApiError`.
 *
 * @param {string} sessionId
 */
export const sendSession =
  (sessionId) =>
  async (dispatch, _getState, { haptics }) => {
    const planId = await dispatch(requireSyncedPlan());
    await dispatch(mutateOnce('sendSession', { planId, sessionId })).unwrap();
    await dispatch(syncWithServer());
    haptics.playSuccess();
    dispatch(toastShown('toast.sessionSent'));
  };

/**
 * Opens the share sheet with a session's workout file. The thunk rejects with an `ApiError`.
 *
 * @param {{ sessionId: string, format: 'fit' | 'zwo' }} request
 */
export const exportSession =
  ({ sessionId, format }) =>
  async (dispatch, _getState, { share }) => {
    const planId = await dispatch(requireSyncedPlan());
    await share.shareFile(
      await dispatch(fetchOnce('exportSession', { planId, sessionId, format })).unwrap(),
    );
  };

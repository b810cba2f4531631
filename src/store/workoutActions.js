import { fetchOnce, mutateOnce } from '../api';
import { toastShown } from './feedbackSlice';
import { selectPendingCommands } from './outboxSlice';
import { selectPlanId } from './riderSlice';
import { syncWithServer } from './syncActions';
import { selectSyncError } from './syncSlice';

/** The server builds files from its own data, which must include the rider's latest changes. */
export const requireEmptyOutbox = () => async (dispatch, getState) => {
  if (selectPendingCommands(getState()).length > 0) await dispatch(syncWithServer());
  if (selectPendingCommands(getState()).length > 0) {
    const { code, facts } = selectSyncError(getState()) ?? { code: 'offline', facts: {} };
    throw Object.assign(new Error('The outbox could not be sent.'), { code, facts });
  }
};

/**
 * Sends a session to the linked bike computers. The thunk rejects with an `ApiError`.
 *
 * @param {string} sessionId
 */
export const sendSession =
  (sessionId) =>
  async (dispatch, getState, { haptics }) => {
    await dispatch(requireEmptyOutbox());
    const planId = selectPlanId(getState());
    await dispatch(mutateOnce('sendSession', { planId, sessionId })).unwrap();
    await dispatch(syncWithServer());
    haptics.playSuccess();
    dispatch(toastShown('toast.sessionSent'));
  };

async function openShareSheet(share, file) {
  try {
    await share.shareFile(file);
  } catch (cause) {
    const error = new Error(`Sharing ${file.fileName} failed.`, { cause });
    throw Object.assign(error, { code: 'shareFailed', facts: {} });
  }
}

/**
 * Opens the share sheet with a session's workout file. The thunk rejects with an `ApiError`.
 *
 * @param {{ sessionId: string, format: 'fit' | 'zwo' }} request
 */
export const exportSession =
  ({ sessionId, format }) =>
  async (dispatch, getState, { share }) => {
    await dispatch(requireEmptyOutbox());
    const planId = selectPlanId(getState());
    const file = await dispatch(fetchOnce('exportSession', { planId, sessionId, format })).unwrap();
    await openShareSheet(share, file);
  };

/**
 * Opens the share sheet with a recorded ride's FIT file. The thunk rejects with an `ApiError`.
 *
 * @param {string} activityId
 */
export const exportActivity =
  (activityId) =>
  async (dispatch, _getState, { share }) => {
    await dispatch(requireEmptyOutbox());
    const file = await dispatch(fetchOnce('exportActivity', { activityId })).unwrap();
    await openShareSheet(share, file);
  };

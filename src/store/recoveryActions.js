import { RECOVERY_LIMITS } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { api, mutateOnce, RIDER_DATA_TAG, uploadFile } from '../api';
import { selectToday } from './deviceSlice';
import { toastShown } from './feedbackSlice';
import { connectHealthStore } from './healthActions';
import { queueCommand } from './queueCommand';
import { selectIsRecoveryActive, selectRecoveryConsentId } from './recoverySelectors';
import {
  ignoredSuggestionSaved,
  selectIgnoredSuggestion,
  suggestionIgnored,
} from './recoverySuggestionSlice';
import { syncWithServer } from './syncActions';

/** Gives the consent. Only once the server has accepted it does the phone ask for health access. */
export const enableRecovery = () => async (dispatch, getState) => {
  // The server uses the command's id as the consent's. The outbox keeps it behind an earlier switch-off.
  const commandId = nanoid();
  dispatch(
    queueCommand({ commandId, operationId: 'enableRecovery' }, { recoveryConsentId: commandId }),
  );
  await dispatch(syncWithServer());
  if (selectIsRecoveryActive(getState())) await dispatch(connectHealthStore('recovery'));
};

/** Stops all reading at once, and queues the deletion of everything that the server holds. */
export const disableRecovery =
  () =>
  (dispatch, _getState, { haptics }) => {
    haptics.playSuccess();
    dispatch(queueCommand({ operationId: 'disableRecovery' }, { recoveryConsentId: null }));
  };

/** Sends today's Ignore unless the server has it. After a failure, the next sync sends it again. */
export const saveIgnoredSuggestion = () => async (dispatch, getState) => {
  const { ignoredOn, isSaved } = selectIgnoredSuggestion(getState());
  if (isSaved || ignoredOn !== selectToday(getState())) return;
  if (!selectIsRecoveryActive(getState())) return;
  const { error } = await dispatch(mutateOnce('ignoreRecoverySuggestion'));
  if (!error) dispatch(ignoredSuggestionSaved());
};

/** Hides today's suggestion. */
export const ignoreRecoverySuggestion = () => (dispatch, getState) => {
  dispatch(suggestionIgnored(selectToday(getState())));
  dispatch(saveIgnoredSuggestion());
};

/**
 * Has the server read a file without storing it. The thunk resolves to `{ data }`, a
 * `RecoveryPreview`, or to `{ error }`.
 *
 * @param {import('../platform/services').PickedFile} file
 */
export const previewRecoveryFile = (file) => async (dispatch) => {
  if (file.sizeBytes > RECOVERY_LIMITS.maxFileBytes) {
    return { error: { code: 'fileTooLarge', facts: {}, isRefusal: true } };
  }
  return dispatch(uploadFile('/v1/recovery/previews', file, () => {}));
};

/**
 * Stores the days of a preview. The thunk rejects with an `ApiError`.
 *
 * @param {import('../api').Schemas['RecoveryValues'][]} days
 */
export const saveRecoveryFile =
  (days) =>
  async (dispatch, getState, { haptics }) => {
    const body = { consentId: selectRecoveryConsentId(getState()), source: 'file', days };
    await dispatch(mutateOnce('saveRecoveryDays', { body })).unwrap();
    haptics.playSuccess();
    dispatch(api.util.invalidateTags([RIDER_DATA_TAG]));
    dispatch(toastShown('recovery.file.saved'));
  };

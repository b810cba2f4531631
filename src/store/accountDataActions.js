import { mutateOnce } from '../api';
import { deleteAllRides } from '../recording/rideFiles';
import { accountDeleted, selectToken, selectUserId, signedOut } from './authSlice';
import { selectIsOnline, selectToday } from './deviceSlice';
import { toastShown } from './feedbackSlice';
import { requireEmptyOutbox } from './workoutActions';

/** Saves a zip archive where the rider chooses. The thunk rejects with an error that has a `code`. */
export const exportAccount =
  () =>
  async (dispatch, getState, { downloads, http }) => {
    await dispatch(requireEmptyOutbox());
    const request = {
      url: `${http.baseUrl}/v1/account/export`,
      headers: { Authorization: `Bearer ${selectToken(getState())}` },
      fileName: `peakward-${selectToday(getState())}.zip`,
      mimeType: 'application/zip',
    };
    const isSaved = await downloads.saveFile(request).catch((cause) => {
      const code = selectIsOnline(getState()) ? 'exportFailed' : 'offline';
      throw Object.assign(new Error('The export was not saved.', { cause }), { code });
    });
    if (isSaved) dispatch(toastShown('preferences.exported'));
  };

/** Signs out, and erases what this phone holds of the deleted account. */
export const eraseRiderData =
  () =>
  async (dispatch, getState, { fileStorage, share }) => {
    const riderId = selectUserId(getState());
    dispatch(signedOut());
    dispatch(accountDeleted(riderId));
    dispatch(toastShown('deletion.done'));
    await Promise.all([deleteAllRides({ fileStorage, riderId }), share.deleteSharedFiles()]);
  };

/** Deletes the account, then what this phone holds of it. The thunk rejects with an `ApiError`. */
export const deleteAccount = () => async (dispatch, getState) => {
  await dispatch(mutateOnce('deleteAccount')).unwrap();
  // The refusal of a concurrent request may have erased the data already.
  if (selectUserId(getState())) await dispatch(eraseRiderData());
};

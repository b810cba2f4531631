import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api, RIDER_DATA_TAG } from '../api';
import { eraseRiderData } from './accountDataActions';
import { accountDeletionDetected, sessionExpired, signedIn, signedOut } from './authSlice';
import { CREDENTIALS_KEY } from './credentialsKey';
import { connectionChanged, dateChanged } from './deviceSlice';
import { readHealthStoreIfDue } from './healthActions';
import { addNotificationListeners } from './notificationListeners';
import { commandQueued } from './outboxSlice';
import { saveIgnoredSuggestion } from './recoveryActions';
import { selectIsRideOpen } from './rideSlice';
import { refreshRiderState, syncWithServer } from './syncActions';
import { selectIsSyncing, selectSyncFailureCount, syncFailed, syncSucceeded } from './syncSlice';
import { addUnsentIgnoreListeners } from './unsentIgnore';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Decides when the app syncs, and what the end of a session clears.
 *
 * @param {import('../platform/services').Services} services
 * @returns {import('@reduxjs/toolkit').Middleware}
 */
export function createListeners(services) {
  const { startListening, middleware } = createListenerMiddleware();

  startListening({
    matcher: isAnyOf(signedIn, dateChanged, connectionChanged),
    effect: (_action, { dispatch }) => dispatch(refreshRiderState()),
  });

  startListening({
    actionCreator: commandQueued,
    effect(_action, { dispatch, getState }) {
      // A running sync picks the command up by itself.
      if (!selectIsSyncing(getState())) dispatch(syncWithServer());
    },
  });

  startListening({
    actionCreator: syncSucceeded,
    effect: (_action, { dispatch }) => dispatch(api.util.invalidateTags([RIDER_DATA_TAG])),
  });

  startListening({
    actionCreator: syncSucceeded,
    effect(_action, { dispatch }) {
      dispatch(readHealthStoreIfDue());
      dispatch(saveIgnoredSuggestion());
    },
  });

  startListening({
    actionCreator: syncFailed,
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const failureCount = selectSyncFailureCount(getState());
      await delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
      dispatch(refreshRiderState());
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    async effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
      await services.secureStorage.removeItem(CREDENTIALS_KEY);
    },
  });

  startListening({
    actionCreator: accountDeletionDetected,
    async effect(_action, { dispatch, getState }) {
      // An open ride needs the cache. The first request after it gets the same answer.
      if (!selectIsRideOpen(getState())) await dispatch(eraseRiderData());
    },
  });

  addNotificationListeners(startListening, services);
  addUnsentIgnoreListeners(startListening, services);
  return middleware;
}

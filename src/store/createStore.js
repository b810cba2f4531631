import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../api';
import { toLocalDate } from '../format';
import { acceptedCommandsSlice } from './acceptedCommandsSlice';
import { restoreSession } from './accountActions';
import { authSlice } from './authSlice';
import { coachSlice } from './coachSlice';
import { deviceSlice } from './deviceSlice';
import { feedbackSlice, toastShown } from './feedbackSlice';
import { healthOptInSlice } from './healthOptInSlice';
import { healthReadSlice } from './healthReadSlice';
import { importSlice } from './importSlice';
import { inviteSlice } from './inviteSlice';
import { createListeners } from './listeners';
import { outboxSlice } from './outboxSlice';
import { pairedDevicesSlice } from './pairedDevicesSlice';
import { preferencesSlice } from './preferencesSlice';
import { cacheReadSlice, readCache } from './readCache';
import { recoverySuggestionSlice } from './recoverySuggestionSlice';
import { riderSlice } from './riderSlice';
import { rideSlice } from './rideSlice';
import { syncSlice } from './syncSlice';

/** Raise this, and add a redux-persist migration, when the shape of a persisted slice changes. */
const CACHE_FORMAT_VERSION = 1;

const rootReducer = combineSlices(
  acceptedCommandsSlice,
  api,
  authSlice,
  cacheReadSlice,
  coachSlice,
  deviceSlice,
  feedbackSlice,
  healthOptInSlice,
  healthReadSlice,
  importSlice,
  inviteSlice,
  outboxSlice,
  pairedDevicesSlice,
  preferencesSlice,
  recoverySuggestionSlice,
  riderSlice,
  rideSlice,
  syncSlice,
);

/**
 * Creates the store, then loads the cache and the session of the previous launch.
 *
 * @param {import('../platform/services').Services} services Thunks receive them as their third argument.
 * @returns {import('@reduxjs/toolkit').EnhancedStore}
 */
export function createStore(services) {
  const persistConfig = {
    key: 'peakward',
    version: CACHE_FORMAT_VERSION,
    storage: services.keyValueStorage,
    whitelist: [
      riderSlice.name,
      outboxSlice.name,
      pairedDevicesSlice.name,
      preferencesSlice.name,
      healthOptInSlice.name,
      inviteSlice.name,
      coachSlice.name,
    ],
    getStoredState: () => storedStatePromise,
    // After a timeout the library would start empty and overwrite the outbox.
    timeout: 0,
    writeFailHandler: () => store.dispatch(toastShown('toast.storageFailed')),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    preloadedState: { device: { today: toLocalDate(services.clock.now()), isOnline: true } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, syncMutex: new Mutex() } },
        // Both development checks walk the whole plan on every action, which takes several frames.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(services))
        .concat(api.middleware),
  });

  const storedStatePromise = store.dispatch(readCache(persistConfig));
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}

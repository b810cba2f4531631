import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './authSlice';

const initialState = { isSyncing: false, error: null, failureCount: 0, serverFaultCount: 0 };

/** How the last exchange with the server went. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    syncSucceeded: () => initialState,
    syncFailed: (state, { payload: error }) => ({
      isSyncing: false,
      error,
      failureCount: state.failureCount + 1,
      serverFaultCount: error.code === 'internalError' ? state.serverFaultCount + 1 : 0,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => ({ ...initialState, isSyncing: state.isSyncing })),
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectServerFaultCount: (state) => state.serverFaultCount,
    selectSyncError: (state) => state.error,
    selectSyncFailureCount: (state) => state.failureCount,
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
export const { selectIsSyncing, selectServerFaultCount, selectSyncError, selectSyncFailureCount } =
  syncSlice.selectors;

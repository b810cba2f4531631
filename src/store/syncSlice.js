import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './authSlice';

const initialState = { isSyncing: false, error: null, failureCount: 0 };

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
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => ({ ...state, error: null, failureCount: 0 })),
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectSyncError: (state) => state.error,
    selectSyncFailureCount: (state) => state.failureCount,
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
export const { selectIsSyncing, selectSyncError, selectSyncFailureCount } = syncSlice.selectors;

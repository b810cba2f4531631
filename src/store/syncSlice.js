import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './authSlice';
import { commandSettled } from './outboxSlice';

const initialState = { isSyncing: false, error: null, failureCount: 0, commandFaultCount: 0 };

/** How the last exchange with the server went. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    syncSucceeded: () => initialState,
    syncFailed: (state, { payload: error }) => ({
      ...state,
      isSyncing: false,
      error,
      failureCount: state.failureCount + 1,
    }),
    commandFaulted: (state) => ({ ...state, commandFaultCount: state.commandFaultCount + 1 }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(commandSettled, (state) => ({ ...state, commandFaultCount: 0 }))
      .addCase(signedIn, (state) => ({ ...initialState, isSyncing: state.isSyncing })),
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectCommandFaultCount: (state) => state.commandFaultCount,
    selectSyncError: (state) => state.error,
    selectSyncFailureCount: (state) => state.failureCount,
  },
});

export const { commandFaulted, syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
export const { selectIsSyncing, selectCommandFaultCount, selectSyncError, selectSyncFailureCount } =
  syncSlice.selectors;

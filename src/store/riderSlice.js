import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './authSlice';
import { commandQueued } from './outboxSlice';

/** @type {import('../api').Schemas['RiderState']} `user` is null until the first fetch. */
const initialState = { user: null, planId: null, plan: null, activities: [], ftpEntries: [] };

/** What the rider sees: the server's last state with the outbox's commands applied on top. */
export const riderSlice = createSlice({
  name: 'rider',
  initialState,
  reducers: {
    riderStateChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(commandQueued, (state, { payload }) => ({ ...state, ...payload.riderState }))
      .addCase(signedIn, (state, { payload }) =>
        state.user?.id === payload.userId ? state : initialState,
      )
      .addCase(signedOut, () => initialState),
  selectors: {
    selectUser: (state) => state.user,
    selectPlanId: (state) => state.planId,
    selectPlan: (state) => state.plan,
    selectActivities: (state) => state.activities,
    // A cache may predate this field.
    selectFtpEntries: (state) => state.ftpEntries ?? initialState.ftpEntries,
  },
});

export const { riderStateChanged } = riderSlice.actions;
export const { selectUser, selectPlanId, selectPlan, selectActivities, selectFtpEntries } =
  riderSlice.selectors;

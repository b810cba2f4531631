import { createSlice } from '@reduxjs/toolkit';

/**
 * The invite that waits for sign-in, onboarding or the end of a ride. It is persisted, because the
 * system may end the app while the rider fetches the sign-in code.
 */
export const inviteSlice = createSlice({
  name: 'invite',
  initialState: { code: null },
  reducers: {
    inviteReceived: (_state, { payload: code }) => ({ code }),
    inviteOpened: () => ({ code: null }),
  },
  selectors: { selectPendingInviteCode: (state) => state.code },
});

export const { inviteReceived, inviteOpened } = inviteSlice.actions;
export const { selectPendingInviteCode } = inviteSlice.selectors;

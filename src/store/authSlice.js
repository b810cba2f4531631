import { createAction, createSlice } from '@reduxjs/toolkit';

/** Never persisted: between launches the token lives in secure storage. */
export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestored: false, token: null, userId: null, hasExpired: false },
  reducers: {
    signedIn: (_state, { payload: { token, userId } }) => ({
      isRestored: true,
      token,
      userId,
      hasExpired: false,
    }),
    signedOut: () => ({ isRestored: true, token: null, userId: null, hasExpired: false }),
    sessionExpired: () => ({ isRestored: true, token: null, userId: null, hasExpired: true }),
    noSessionFound: (state) => ({ ...state, isRestored: true }),
  },
  selectors: {
    selectIsAuthRestored: (state) => state.isRestored,
    selectToken: (state) => state.token,
    selectUserId: (state) => state.userId,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { signedIn, signedOut, sessionExpired, noSessionFound } = authSlice.actions;
export const { selectIsAuthRestored, selectToken, selectUserId, selectHasSessionExpired } =
  authSlice.selectors;

/** Its payload is the rider's id. A slice that outlives sign-out drops that rider's data. */
export const accountDeleted = createAction('auth/accountDeleted');

/** The server has refused the token because its account no longer exists. */
export const accountDeletionDetected = createAction('auth/accountDeletionDetected');

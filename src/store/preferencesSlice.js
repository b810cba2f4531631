import { createSlice } from '@reduxjs/toolkit';
import { accountDeleted } from './authSlice';

/**
 * @typedef {object} Preferences
 * @property {'system' | 'light' | 'dark'} appearance
 * @property {boolean} hasReminders
 * @property {string} reminderTime `HH:mm`.
 * @property {boolean} hasPlanAlerts Push messages when an import changes the plan.
 * @property {boolean} [hasPushToken] The server may hold this phone's push token.
 * @property {boolean} [hasVoice] Outdoors, like the next.
 * @property {boolean} [hasAutoPause]
 * @property {string} [dismissedExpiryNoticeId] Of Today's notice that a subscription ends.
 */

/** Settings of this phone, not of the account. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  /** @type {Preferences} */
  initialState: {
    appearance: 'system',
    hasReminders: false,
    reminderTime: '07:00',
    hasPlanAlerts: false,
  },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state) => ({
      ...state,
      hasReminders: false,
      hasPlanAlerts: false,
    })),
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './authSlice';

const initialState = { recoveryConsentId: null, workoutsUserId: null };

/**
 * What this phone's health store may be read for. Each opt-in names its consent or its rider, so that
 * the owner's health data never reaches another account that signs in here. This is a stored format.
 */
export const healthOptInSlice = createSlice({
  name: 'healthOptIn',
  initialState,
  reducers: { healthOptInChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { healthOptInChanged } = healthOptInSlice.actions;

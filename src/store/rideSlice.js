import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './authSlice';

/**
 * What the summary shows. It is computed once, because the ride's file goes when it has synced.
 *
 * @typedef {import('../recording/analyzeRide').RideAnalysis & {
 *   rideId: string,
 *   activity: import('@peakward/training').Activity,
 *   snapshot: import('../recording/types').RideSnapshot,
 *   steps: import('../recording/types').RiddenStep[],
 *   unmeasuredS: number,
 *   outdoor?: import('../recording/outdoor/results').OutdoorResults,
 *   isFtpTest: boolean,
 *   report: import('./feedbackSlice').ChangeReport
 * }} RideSummary
 */

const initialState = { isOpen: false, summary: null, refusedRides: [] };

/** What the app knows about recorded rides. Live values change too often for the store. */
export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideOpened: (state) => ({ ...state, isOpen: true }),
    rideClosed: (state) => ({ ...state, isOpen: false }),
    rideSummarized: (state, { payload: summary }) => ({ ...state, summary }),
    refusedRidesLoaded: (state, { payload: refusedRides }) => ({ ...state, refusedRides }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
  selectors: {
    selectIsRideOpen: (state) => state.isOpen,
    selectRideSummary: (state) => state.summary,
    selectRefusedRides: (state) => state.refusedRides,
  },
});

export const { rideOpened, rideClosed, rideSummarized, refusedRidesLoaded } = rideSlice.actions;
export const { selectIsRideOpen, selectRideSummary, selectRefusedRides } = rideSlice.selectors;

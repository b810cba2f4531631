import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './authSlice';

/**
 * @typedef {object} HealthRead
 * @property {'idle' | 'reading' | 'found' | 'empty' | 'failed' | 'unavailable'} status
 * @property {number | null} startedAtMs Of the latest read.
 * @property {number | null} foundAtMs When the latest read that found data began.
 */

/** @type {HealthRead} */
const IDLE_READ = { status: 'idle', startedAtMs: null, foundAtMs: null };
const initialState = { recovery: IDLE_READ, workouts: IDLE_READ };

/** How the reads of the health store have gone since launch, by scope. It holds no health data. */
export const healthReadSlice = createSlice({
  name: 'healthRead',
  initialState,
  reducers: {
    healthReadChanged: (state, { payload: { scope, ...changes } }) => ({
      ...state,
      [scope]: { ...state[scope], ...changes },
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
  selectors: { selectHealthRead: (state, scope) => state[scope] },
});

export const { healthReadChanged } = healthReadSlice.actions;
export const { selectHealthRead } = healthReadSlice.selectors;

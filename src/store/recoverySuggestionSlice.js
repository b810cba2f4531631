import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './authSlice';

const initialState = { ignoredOn: null, isSaved: false };

/** The rider's latest Ignore, and whether the server has it. It reveals a low day, so it is not cached. */
export const recoverySuggestionSlice = createSlice({
  name: 'recoverySuggestion',
  initialState,
  reducers: {
    suggestionIgnored: (_state, { payload: date }) => ({ ignoredOn: date, isSaved: false }),
    ignoredSuggestionSaved: (state) => ({ ...state, isSaved: true }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
  selectors: { selectIgnoredSuggestion: (state) => state },
});

export const { suggestionIgnored, ignoredSuggestionSaved } = recoverySuggestionSlice.actions;
export const { selectIgnoredSuggestion } = recoverySuggestionSlice.selectors;

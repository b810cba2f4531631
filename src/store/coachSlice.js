import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api';
import { signedIn, signedOut } from './authSlice';
import { commandSettled } from './outboxSlice';

/** @typedef {import('../api').Schemas['CoachMessage']} FeedMessage */

/**
 * What the phone shows of a command until the loaded feed holds its result: an answer or a tick.
 *
 * @typedef {object} LocalChange
 * @property {string} commandId
 * @property {boolean} [isSettled]
 * @property {string} [feedRequestId] The latest load of the feed that began after it had settled.
 * @property {import('@peakward/training/src/coach/types').CoachMessage} [answer]
 * @property {{ key: string, item: string, isChecked: boolean }} [tick]
 */

const initialState = {
  /** @type {string | null} Whose data this is. */
  userId: null,
  /** @type {LocalChange[]} Oldest first. */
  localChanges: [],
  /** @type {FeedMessage | null} The latest one, since a start line may have no signal. */
  briefing: null,
  lastReadId: 0,
};

// A load that began earlier, or that only adds an older page, lacks the results of these changes.
function tagSettledChanges(state, { meta }) {
  if (meta.arg.direction) return;
  for (const change of state.localChanges) {
    if (change.isSettled) change.feedRequestId = meta.requestId;
  }
}

function adoptFeed(state, { payload: { pages }, meta }) {
  state.localChanges = state.localChanges.filter(
    ({ feedRequestId }) => feedRequestId !== meta.requestId,
  );
  const briefings = pages
    .flatMap(({ messages }) => messages)
    .filter(({ type }) => type === 'briefing');
  const hasOlderPages = Boolean(pages[pages.length - 1].nextBeforeKey);
  state.briefing = briefings[0] ?? (hasOlderPages ? state.briefing : null);
}

/** The part of the coach's feed that outlives a restart. It holds no history. */
export const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    localChangeAdded(state, { payload }) {
      state.localChanges.push(payload);
    },
    feedRead(state, { payload: id }) {
      state.lastReadId = Math.max(state.lastReadId, id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(commandSettled, (state, { payload: commandId }) => {
        const change = state.localChanges.find((candidate) => candidate.commandId === commandId);
        if (change) change.isSettled = true;
      })
      .addCase(signedIn, (state, { payload: { userId } }) =>
        state.userId === userId ? state : { ...initialState, userId },
      )
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.coachMessagePages.matchPending, tagSettledChanges)
      .addMatcher(api.endpoints.coachMessagePages.matchFulfilled, adoptFeed),
  selectors: { selectCoachState: (state) => state },
});

export const { feedRead, localChangeAdded } = coachSlice.actions;
export const { selectCoachState } = coachSlice.selectors;

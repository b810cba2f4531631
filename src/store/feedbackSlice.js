import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './authSlice';

/**
 * @typedef {object} ChangeReport
 * @property {{ type: string }} cause A trigger, or `saveActivity`, `deleteActivity`, `dailyCheck` or `sync`.
 * @property {import('@peakward/training').Change[]} changes
 * @property {object} outlookBefore
 * @property {object} outlookAfter
 * @property {import('@peakward/training').Reason[]} newWarnings
 * @property {{ commandId: string, previousPlan: object }} [undo]
 *
 * @typedef {object} RefusalReport
 * @property {import('@peakward/training').Reason} refusal
 * @property {string} [operationId] Set when the server refused a command that the phone had applied.
 * @property {import('@peakward/training').Trigger} [trigger] Of that command, if it was a replan.
 */

const initialState = { reports: [], toast: null };

const addId = (payload) => ({ payload: { ...payload, id: nanoid() } });

/** Messages waiting for the rider: reports, shown one sheet at a time, and a short confirmation. */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    reportQueued: {
      prepare: addId,
      reducer: (state, { payload }) => ({ toast: null, reports: [...state.reports, payload] }),
    },
    reportDismissed: (state, { payload: id }) => ({
      ...state,
      reports: state.reports.filter((report) => report.id !== id),
    }),
    toastShown: {
      prepare: (messageKey) => addId({ messageKey }),
      reducer: (state, { payload: toast }) => ({ ...state, toast }),
    },
    feedbackCleared: () => initialState,
    toastExpired: (state) => ({ ...state, toast: null }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
  selectors: {
    selectReports: (state) => state.reports,
    selectCurrentReport: (state) => state.reports[0],
    selectToast: (state) => state.toast,
  },
});

export const { feedbackCleared, reportQueued, reportDismissed, toastShown, toastExpired } =
  feedbackSlice.actions;
export const { selectReports, selectCurrentReport, selectToast } = feedbackSlice.selectors;

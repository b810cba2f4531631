import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api';
import { signedIn } from './authSlice';
import { selectPendingCommands } from './outboxSlice';

/** The operations whose result is outside the rider state, and the query that returns it. */
const QUERY_BY_OPERATION = { markRace: 'listRaces', deleteActivity: 'activityPages' };

const queries = Object.values(QUERY_BY_OPERATION).map((name) => api.endpoints[name]);

// A load that began earlier, or that only adds an older page, lacks the results of these commands.
function tagCommands(commands, { meta: { arg, requestId } }) {
  if (arg.direction) return;
  for (const command of commands) {
    if (QUERY_BY_OPERATION[command.operationId] === arg.endpointName) {
      command.reloadRequestId = requestId;
    }
  }
}

/** Commands that the server has applied, until the query that shows their result has reloaded. */
export const acceptedCommandsSlice = createSlice({
  name: 'acceptedCommands',
  /** @type {(import('./outboxSlice').Command & { reloadRequestId?: string })[]} */
  initialState: [],
  reducers: {
    commandAccepted(commands, { payload: command }) {
      if (command.operationId in QUERY_BY_OPERATION) commands.push(command);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => [])
      .addMatcher(isAnyOf(...queries.map((query) => query.matchPending)), tagCommands)
      .addMatcher(isAnyOf(...queries.map((query) => query.matchFulfilled)), (commands, { meta }) =>
        commands.filter(({ reloadRequestId }) => reloadRequestId !== meta.requestId),
      ),
});

export const { commandAccepted } = acceptedCommandsSlice.actions;

/** The commands whose result a loaded query may still lack, oldest first. */
export const selectOptimisticCommands = createSelector(
  [acceptedCommandsSlice.selectSlice, selectPendingCommands],
  (acceptedCommands, pendingCommands) => [...acceptedCommands, ...pendingCommands],
);

import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountDeleted, selectUserId } from './authSlice';

/**
 * A write that the server has not acknowledged yet. This is a stored format.
 *
 * @typedef {object} Command
 * @property {string} commandId Lets the server apply it exactly once.
 * @property {string} raisedOn The rider's date when they acted.
 * @property {string} userId Commands outlive a session and wait for their own rider.
 * @property {string} operationId The API operation that receives it.
 * @property {object} [pathParams]
 * @property {object} [payload]
 * @property {string} [rideId] The finished ride whose samples are attached when it is sent.
 */

export const outboxSlice = createSlice({
  name: 'outbox',
  /** @type {Command[]} */
  initialState: [],
  reducers: {
    // The action also carries the command's local result, so that both are stored in one write.
    commandQueued: (commands, { payload }) => [...commands, payload.command],
    commandSettled: (commands, { payload: commandId }) =>
      commands.filter((command) => command.commandId !== commandId),
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (commands, { payload: userId }) =>
      commands.filter((command) => command.userId !== userId),
    ),
});

export const { commandQueued, commandSettled } = outboxSlice.actions;

/** The signed-in rider's commands, oldest first. */
export const selectPendingCommands = createSelector(
  [outboxSlice.selectSlice, selectUserId],
  (commands, userId) => commands.filter((command) => command.userId === userId),
);

import { nanoid } from '@reduxjs/toolkit';
import { selectUserId } from './authSlice';
import { selectToday } from './deviceSlice';
import { commandQueued } from './outboxSlice';

/**
 * Shows the local result of a write at once and queues the write for the server.
 * The thunk returns the command's id.
 *
 * @param {Partial<import('./outboxSlice').Command> & { operationId: string }} request
 * @param {Partial<import('../api').Schemas['RiderState']>} riderState
 */
export const queueCommand = (request, riderState) => (dispatch, getState) => {
  const command = {
    commandId: nanoid(),
    raisedOn: selectToday(getState()),
    userId: selectUserId(getState()),
    ...request,
  };
  dispatch(commandQueued({ command, riderState }));
  return command.commandId;
};

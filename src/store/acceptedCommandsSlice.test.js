import { acceptedCommandsSlice, commandAccepted } from './acceptedCommandsSlice';

const ACCEPTED = commandAccepted({ commandId: 'command-1', operationId: 'deleteActivity' });

const countCommands = (actions) => actions.reduce(acceptedCommandsSlice.reducer, undefined).length;

const buildQueryActions = (arg) =>
  ['pending', 'fulfilled'].map((requestStatus) => ({
    type: `api/executeQuery/${requestStatus}`,
    meta: { requestId: 'request-1', requestStatus, arg },
  }));

test('a command is dropped once its query has reloaded', () => {
  expect(countCommands([ACCEPTED, ...buildQueryActions({ endpointName: 'activityPages' })])).toBe(
    0,
  );
});

test('a load that began before the command keeps it', () => {
  const [pending, fulfilled] = buildQueryActions({ endpointName: 'activityPages' });

  expect(countCommands([pending, ACCEPTED, fulfilled])).toBe(1);
});

test.each([
  ['another query', { endpointName: 'listRaces' }],
  ['an older page', { endpointName: 'activityPages', direction: 'forward' }],
])('loading %s keeps the command', (_description, arg) => {
  expect(countCommands([ACCEPTED, ...buildQueryActions(arg)])).toBe(1);
});

import { signedIn, signedOut } from './authSlice';
import { coachSlice, localChangeAdded } from './coachSlice';
import { commandSettled } from './outboxSlice';

const reduceActions = (actions) => actions.reduce(coachSlice.reducer, undefined);

const loadFeed = (messages) => ({
  type: 'api/executeQuery/fulfilled',
  payload: { pages: [{ messages }] },
  meta: {
    requestId: 'request',
    requestStatus: 'fulfilled',
    arg: { endpointName: 'coachMessagePages' },
  },
});

const requestFeed = (direction) => ({
  type: 'api/executeQuery/pending',
  meta: {
    requestId: 'request',
    requestStatus: 'pending',
    arg: { endpointName: 'coachMessagePages', direction },
  },
});

const ASKED = localChangeAdded({ commandId: 'command', answer: { key: 'answer' } });

test.each([
  ['stays while its command is unsent', [loadFeed([])], 1],
  ['stays until the feed has reloaded', [commandSettled('command')], 1],
  ['is dropped after the reload', [commandSettled('command'), requestFeed(), loadFeed([])], 0],
])('a local answer %s', (_name, actions, expectedCount) => {
  expect(reduceActions([ASKED, ...actions]).localChanges).toHaveLength(expectedCount);
});

test('loading an older page keeps an answer that the first page lacks', () => {
  const actions = [ASKED, commandSettled('command'), requestFeed('forward'), loadFeed([])];

  expect(reduceActions(actions).localChanges).toHaveLength(1);
});

test('of a loaded feed, only the newest briefing is kept', () => {
  const messages = ['replan', 'briefing', 'briefing'].map((type, id) => ({ id, type }));

  expect(reduceActions([loadFeed(messages)])).toEqual({
    ...coachSlice.getInitialState(),
    briefing: messages[1],
  });
});

test.each([
  ['is kept when the same rider signs in', 'first', { type: 'briefing' }],
  ['is dropped when another rider signs in', 'second', null],
])('the briefing %s', (_name, userId, expected) => {
  const actions = [signedIn({ userId: 'first' }), loadFeed([{ type: 'briefing' }])];

  expect(reduceActions([...actions, signedIn({ userId })]).briefing).toEqual(expected);
});

test('signing out leaves nothing for the next rider', () => {
  const state = reduceActions([loadFeed([{ type: 'briefing' }]), ASKED, signedOut()]);

  expect(state).toEqual(coachSlice.getInitialState());
});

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

test('an answer stays on the phone until the server has it and the feed has reloaded', () => {
  const countChanges = (actions) => reduceActions(actions).localChanges.length;

  expect(countChanges([ASKED, loadFeed([])])).toBe(1);
  expect(countChanges([ASKED, commandSettled('command')])).toBe(1);
  expect(countChanges([ASKED, commandSettled('command'), requestFeed(), loadFeed([])])).toBe(0);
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

test('the briefing outlives a restart, but not a change of rider', () => {
  const actions = [signedIn({ userId: 'first' }), loadFeed([{ type: 'briefing' }])];
  const getBriefingFor = (userId) => reduceActions([...actions, signedIn({ userId })]).briefing;

  expect(getBriefingFor('first')).toEqual({ type: 'briefing' });
  expect(getBriefingFor('second')).toBeNull();
});

test('signing out leaves nothing for the next rider', () => {
  const state = reduceActions([loadFeed([{ type: 'briefing' }]), ASKED, signedOut()]);

  expect(state).toEqual(coachSlice.getInitialState());
});

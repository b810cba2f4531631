import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildRiderState, TODAY } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { createStore, deleteAccount, selectPlan } from '../../store';
import { sessionExpired, signedIn } from '../../store/authSlice';
import { askCoach } from '../../store/coachActions';
import { connectionChanged } from '../../store/deviceSlice';
import { riderStateChanged } from '../../store/riderSlice';
import { useCoachFeed } from './useCoachFeed';

const PAST_BRIEFING = {
  id: 1,
  key: 'briefing:old-goal:2026-05-01:due',
  type: 'briefing',
  date: TODAY,
  facts: { eventDate: '2026-05-01' },
  checkedItems: [],
};

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function launchApp() {
  const services = createTestServices(buildRiderState());
  const store = createStore(services);
  await advanceTime();
  return { store, services };
}

function renderFeed(store) {
  return renderHook(useCoachFeed, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
}

// Returns the function that answers the next request.
function deferNextResponse({ http }) {
  let resolveResponse;
  http.fetch.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return resolveResponse;
}

const readStoredCache = (services) => services.keyValueStorage.getItem('persist:peakward');

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('offline, a briefing is hidden once its event has left the plan', async () => {
  const { store } = await launchApp();
  store.dispatch(connectionChanged(false));
  store.dispatch(askCoach('briefing', null));
  const { result } = renderFeed(store);
  await advanceTime();
  expect(result.current.messages).toMatchObject([{ type: 'briefing' }]);
  const plan = selectPlan(store.getState());
  const sessions = plan.sessions.filter(({ kind }) => kind !== 'race');

  act(() => void store.dispatch(riderStateChanged({ plan: { ...plan, sessions } })));

  expect(result.current.messages).toEqual([]);
});

test('an answer stays while a feed that was requested before it loads', async () => {
  const { store, services } = await launchApp();
  const resolveEarlierFeed = deferNextResponse(services);
  const { result } = renderFeed(store);
  await advanceTime();
  act(() => store.dispatch(askCoach('onTrack', null)));
  await advanceTime();
  deferNextResponse(services);

  resolveEarlierFeed(Response.json({ messages: [] }));
  await advanceTime();

  expect(result.current.messages).toMatchObject([{ type: 'onTrack' }]);
});

test('deleting the account erases the stored briefing', async () => {
  const { store, services } = await launchApp();
  services.http.fetch.mockResolvedValueOnce(Response.json({ messages: [PAST_BRIEFING] }));
  const { unmount } = renderFeed(store);
  await advanceTime();
  unmount();
  expect(await readStoredCache(services)).toContain(PAST_BRIEFING.key);

  await store.dispatch(deleteAccount());
  await advanceTime();

  expect(await readStoredCache(services)).not.toContain(PAST_BRIEFING.key);
});

test("a late response with the previous rider's feed is not stored for the next", async () => {
  const { store, services } = await launchApp();
  const resolveResponse = deferNextResponse(services);
  const { unmount } = renderFeed(store);
  await advanceTime();
  expect(services.http.fetch.mock.lastCall[0].url).toContain('/coach/messages');
  unmount();
  store.dispatch(sessionExpired());
  store.dispatch(connectionChanged(false));
  store.dispatch(signedIn({ token: 'token-2', userId: 'rider-2' }));

  resolveResponse(Response.json({ messages: [PAST_BRIEFING] }));
  await advanceTime();

  expect(store.getState().coach).toMatchObject({ userId: 'rider-2', briefing: null });
});

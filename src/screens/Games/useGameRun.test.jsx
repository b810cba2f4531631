import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildRiderState } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { GAME_ROUTES } from '../../games/routes';
import { createStore } from '../../store';
import { useGameRun } from './useGameRun';

const RUN = {
  id: 'ride',
  activityId: 'ride',
  mode: 'explore',
  routeId: GAME_ROUTES[0].id,
  score: 9,
};

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

async function renderGameRun({ cachedRuns = [], serverRun = null }) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const riderState = { ...buildRiderState(), gameRuns: cachedRuns };
  const services = createTestServices(riderState);
  services.http.fetch.mockImplementation(async ({ url }) =>
    Response.json(url.includes('/game-runs/') ? { gameRun: serverRun } : riderState),
  );
  const store = createStore(services);
  await advanceTime();
  const StoreProvider = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(() => useGameRun('ride'), { wrapper: StoreProvider });
  await advanceTime();
  return result.current;
}

afterEach(() => jest.clearAllTimers());

test('a cached run needs no request', async () => {
  expect(await renderGameRun({ cachedRuns: [RUN] })).toMatchObject({
    run: RUN,
    query: { isUninitialized: true },
  });
});

test('a run that is older than the cache comes from the server', async () => {
  expect(await renderGameRun({ serverRun: RUN })).toMatchObject({ run: RUN, isMissing: false });
});

test.each([
  ['no run', null],
  ['a run on an unknown route', { ...RUN, routeId: 'unknown' }],
])('with %s on the server, the run is missing', async (_name, serverRun) => {
  expect(await renderGameRun({ serverRun })).toMatchObject({ run: undefined, isMissing: true });
});

import { buildRiderState } from '../../test/app/builders';
import { createTestServices } from '../../test/app/createTestServices';
import { CREDENTIALS_KEY } from './credentialsKey';
import { connectionChanged } from './deviceSlice';
import {
  cacheDiscarded,
  cacheRetryRequested,
  createStore,
  selectCacheReadFailureCount,
  selectIsAuthRestored,
  selectUserId,
  updateProfile,
} from '.';

const CACHE_KEY = 'persist:peakward';

const advanceTime = () => jest.advanceTimersByTimeAsync(1000);

async function launchApp(services) {
  const store = createStore(services);
  await advanceTime();
  return store;
}

async function storeUnsentCommand() {
  const services = createTestServices(buildRiderState());
  const store = await launchApp(services);
  store.dispatch(connectionChanged(false));
  store.dispatch(updateProfile({ weightKg: 61 }));
  await advanceTime();
  return { services, cacheText: await services.keyValueStorage.getItem(CACHE_KEY) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

describe('after a failed read', () => {
  async function launchWithFailedRead() {
    const { services, cacheText } = await storeUnsentCommand();
    jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error.'));
    return { store: await launchApp(services), services, cacheText };
  }

  test('the stored cache is unchanged', async () => {
    const { services, cacheText } = await launchWithFailedRead();

    expect(await services.keyValueStorage.getItem(CACHE_KEY)).toBe(cacheText);
  });

  test('a retry sends the stored outbox', async () => {
    const { store, services } = await launchWithFailedRead();
    services.http.fetch.mockClear();

    store.dispatch(cacheRetryRequested());
    await advanceTime();

    const [request] = services.http.fetch.mock.calls[0];
    expect(await request.json()).toMatchObject({ profile: { weightKg: 61 } });
  });

  test('a retry that finds no key leaves the stored cache unchanged', async () => {
    const { store, services, cacheText } = await launchWithFailedRead();
    services.keyValueStorage.getItem.mockResolvedValueOnce(null);

    store.dispatch(cacheRetryRequested());
    await advanceTime();

    expect(await services.keyValueStorage.getItem(CACHE_KEY)).toBe(cacheText);
  });
});

describe('a cache that is not valid JSON', () => {
  async function launchWithTruncatedCache() {
    const { services, cacheText } = await storeUnsentCommand();
    const truncatedText = cacheText.slice(0, -10);
    await services.keyValueStorage.setItem(CACHE_KEY, truncatedText);
    return { store: await launchApp(services), services, truncatedText };
  }

  test('is not overwritten', async () => {
    const { services, truncatedText } = await launchWithTruncatedCache();

    expect(await services.keyValueStorage.getItem(CACHE_KEY)).toBe(truncatedText);
  });

  test('fails again at a retry', async () => {
    const { store } = await launchWithTruncatedCache();

    store.dispatch(cacheRetryRequested());
    await advanceTime();

    expect(selectCacheReadFailureCount(store.getState())).toBe(2);
  });

  test("is replaced by the server's state once it is discarded", async () => {
    const { store, services } = await launchWithTruncatedCache();

    store.dispatch(cacheDiscarded());
    await advanceTime();

    const { rider } = JSON.parse(await services.keyValueStorage.getItem(CACHE_KEY));
    expect(JSON.parse(rider).user).toEqual(buildRiderState().user);
  });
});

test('credentials that are not valid JSON lead to sign-in', async () => {
  const services = createTestServices(buildRiderState());
  await services.secureStorage.setItem(CREDENTIALS_KEY, '{"token":');

  const state = (await launchApp(services)).getState();

  expect(selectIsAuthRestored(state)).toBe(true);
  expect(selectUserId(state)).toBeNull();
});

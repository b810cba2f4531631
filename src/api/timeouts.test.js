import { buildRiderState } from '../../test/app/builders';
import { createTestServices } from '../../test/app/createTestServices';
import { createStore } from '../store';
import { uploadFile } from './uploadFile';
import { api } from '.';

const rejectOnAbort = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  services = createTestServices(buildRiderState());
  store = createStore(services);
  await jest.advanceTimersByTimeAsync(100);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('a request that times out is retried twice, with a growing delay', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5); // Fixes the jitter of the backoff.
  const startTimesMs = [];
  services.http.fetch.mockImplementation((request) => {
    startTimesMs.push(Date.now());
    return rejectOnAbort(request);
  });

  store.dispatch(api.endpoints.listPasskeys.initiate());
  await jest.advanceTimersByTimeAsync(120_000);

  const [firstMs, secondMs, thirdMs] = startTimesMs;
  expect(startTimesMs).toHaveLength(3);
  expect(secondMs - firstMs).toBeGreaterThan(15_000);
  expect(thirdMs - secondMs).toBeGreaterThan(secondMs - firstMs);
});

test('an upload times out 15 s after its last progress', async () => {
  const file = { upload: jest.fn(rejectOnAbort) };
  const result = store.dispatch(uploadFile('/v1/courses', file, () => {}));
  const [{ signal, onProgress }] = file.upload.mock.lastCall;
  await jest.advanceTimersByTimeAsync(10_000);
  onProgress(0.5);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toMatchObject({ error: { code: 'timeout' } });
});

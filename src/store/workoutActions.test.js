import { buildRiderState } from '../../test/app/builders';
import { createTestServices } from '../../test/app/createTestServices';
import { describeApiError } from '../api';
import { createStore, exportActivity, exportSession } from '.';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test.each([
  ['a ride', exportActivity('ride')],
  ['a session', exportSession({ sessionId: 'session', format: 'fit' })],
])('a failure to share %s is described as the phone’s, not the server’s', async (_name, action) => {
  const services = createTestServices(buildRiderState());
  services.share.shareFile = () => Promise.reject(new Error('No space left on device.'));
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(1000);

  const errorText = store.dispatch(action).catch(describeApiError);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await errorText).toMatch(/^Your phone couldn’t share the file/);
});

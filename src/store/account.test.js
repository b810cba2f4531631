import { buildRiderState, TODAY } from '../../test/app/builders';
import { buildErrorResponse, createTestServices } from '../../test/app/createTestServices';
import { signedOut } from './authSlice';
import { connectionChanged, dateChanged } from './deviceSlice';
import {
  createStore,
  deleteAccount,
  preferencesChanged,
  purchasePlan,
  refreshRiderState,
  restorePurchases,
  rideClosed,
  rideOpened,
  selectIsAdaptationLocked,
  selectUser,
  updateProfile,
} from '.';

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(userOverrides) {
  const services = createTestServices(buildRiderState(userOverrides));
  const store = createStore(services);
  await advanceTime();
  return { store, services };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

describe('offline on the day after the expiry', () => {
  test.each([
    ['a trial locks', { subscription: 'trial' }, true],
    ['a subscription that renews stays unlocked', { willSubscriptionRenew: true }, false],
  ])('%s', async (_name, user, isLocked) => {
    const { store } = await launchApp({ ...user, subscriptionExpiresAt: `${TODAY}T12:00:00Z` });
    store.dispatch(connectionChanged(false));

    store.dispatch(dateChanged('2027-03-03'));

    expect(selectIsAdaptationLocked(store.getState())).toBe(isLocked);
  });
});

test('a paid purchase that the server could not verify keeps its receipt for the retry', async () => {
  const { store, services } = await launchApp({ subscription: 'none' });
  services.billing.purchase = async () => ({ status: 'purchased', receipt: 'receipt-1' });
  services.http.fetch.mockImplementation(async () => buildErrorResponse(503, 'storeUnavailable'));

  const failure = store.dispatch(purchasePlan('monthly')).catch((error) => error);
  await advanceTime(10_000);

  expect((await failure).facts).toEqual({ receipt: 'receipt-1' });
});

test('restoring an expired purchase during the trial restores nothing', async () => {
  const { store, services } = await launchApp({ subscription: 'trial' });
  services.billing.restore = async () => ['expired-receipt'];

  expect(await store.dispatch(restorePurchases())).toBe('nothingToRestore');
});

test('switching push off while offline removes the token at the next launch', async () => {
  const { store, services } = await launchApp();
  services.push.registerToken = async () => 'push-token';
  store.dispatch(preferencesChanged({ hasPlanAlerts: true }));
  await advanceTime();
  store.dispatch(connectionChanged(false));
  store.dispatch(preferencesChanged({ hasPlanAlerts: false }));
  await advanceTime();
  services.http.fetch.mockClear();

  createStore(services);
  await advanceTime();

  const [request] = services.http.fetch.mock.calls.find(([{ url }]) => url.endsWith('/push-token'));
  expect(await request.json()).toEqual({ pushToken: null });
});

describe('reminders', () => {
  async function launchWithReminders(reminderTime) {
    const { store, services } = await launchApp();
    store.dispatch(preferencesChanged({ hasReminders: true, reminderTime }));
    await advanceTime();
    return { store, readReminders: () => services.notifications.replaceReminders.mock.lastCall[0] };
  }

  test.each([
    ['19:00', `${TODAY}T19:00`],
    ['07:00', '2027-03-04T07:00'],
  ])('set to %s at 18:00 first appear at %s', async (time, expectedTime) => {
    const { readReminders } = await launchWithReminders(time);

    expect(readReminders()[0].timestampMs).toBe(new Date(expectedTime).getTime());
  });

  test('are cancelled on sign-out', async () => {
    const { store, readReminders } = await launchWithReminders('07:00');

    store.dispatch(signedOut());
    await advanceTime();

    expect(readReminders()).toEqual([]);
  });
});

describe('deleting the account', () => {
  const RIDE_PATH = 'rides/rider-1/refused/ride-1.json';

  async function launchWithUnsentData() {
    const { store, services } = await launchApp();
    store.dispatch(connectionChanged(false));
    store.dispatch(updateProfile({ weightKg: 70 }));
    await services.fileStorage.writeFile(RIDE_PATH, '{}');
    return { store, services };
  }

  test('erases the unsent commands and rides', async () => {
    const { store, services } = await launchWithUnsentData();

    await store.dispatch(deleteAccount());

    expect(store.getState().outbox).toEqual([]);
    expect(await services.fileStorage.readFile(RIDE_PATH)).toBeNull();
  });

  test('erases the files that were shared', async () => {
    const { store, services } = await launchApp();

    await store.dispatch(deleteAccount());

    expect(services.share.deleteSharedFiles).toHaveBeenCalled();
  });

  test('switches notifications off for the next account', async () => {
    const { store } = await launchApp();
    store.dispatch(preferencesChanged({ hasReminders: true, hasPlanAlerts: true }));

    await store.dispatch(deleteAccount());

    expect(store.getState().preferences).toMatchObject({
      hasReminders: false,
      hasPlanAlerts: false,
    });
  });

  describe('on another phone', () => {
    async function reconnectToRefusal({ store, services }, facts) {
      const error = { code: 'unauthorized', facts };
      services.http.fetch.mockImplementation(async () => Response.json({ error }, { status: 401 }));
      store.dispatch(connectionChanged(true));
      await advanceTime();
    }

    async function readStoredData({ keyValueStorage, fileStorage }) {
      const { rider, outbox } = JSON.parse(await keyValueStorage.getItem('persist:peakward'));
      return {
        hasCache: JSON.parse(rider).user !== null,
        commandCount: JSON.parse(outbox).length,
        hasRide: (await fileStorage.readFile(RIDE_PATH)) !== null,
      };
    }

    test.each([
      ['erases this phone’s data', { isAccountDeleted: true }, false, 0],
      ['is not assumed from an expired token', {}, true, 1],
    ])('%s', async (_name, facts, isKept, commandCount) => {
      const app = await launchWithUnsentData();

      await reconnectToRefusal(app, facts);

      expect(await readStoredData(app.services)).toEqual({
        hasCache: isKept,
        commandCount,
        hasRide: isKept,
      });
    });

    test('erases the cache only after an open ride', async () => {
      const app = await launchWithUnsentData();
      app.store.dispatch(rideOpened());
      await reconnectToRefusal(app, { isAccountDeleted: true });
      expect(selectUser(app.store.getState())).not.toBeNull();

      app.store.dispatch(rideClosed());
      app.store.dispatch(refreshRiderState());
      await advanceTime();

      expect(selectUser(app.store.getState())).toBeNull();
    });
  });

  test('erases nothing when the server fails', async () => {
    const { store, services } = await launchWithUnsentData();
    services.http.fetch.mockImplementation(async () => buildErrorResponse(500, 'internalError'));

    store.dispatch(deleteAccount()).catch(() => {});
    await advanceTime(10_000);

    expect(store.getState().outbox).toHaveLength(1);
  });
});

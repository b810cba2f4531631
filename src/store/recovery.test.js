import { addDays } from '@peakward/training';
import { createSimulatedHealthStore } from '../../dev/fakes/simulatedHealthStore';
import { buildRiderState, TODAY } from '../../test/app/builders';
import { buildErrorResponse, createTestServices } from '../../test/app/createTestServices';
import { api } from '../api';
import { signedIn, signedOut } from './authSlice';
import { connectionChanged, dateChanged } from './deviceSlice';
import {
  connectHealthStore,
  createStore,
  disableRecovery,
  enableRecovery,
  ignoreRecoverySuggestion,
  readHealthStore,
  refreshRiderState,
  selectHealthRead,
  selectPendingCommands,
} from '.';

/** In no plan, profile or id. */
const MARKER_HRV_MS = 61.37;

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);

let riderState;
let services;
let store;
let requests;
let failureByPath;

async function answerRequest(request) {
  const path = new URL(request.url).pathname;
  const body = request.method === 'POST' ? await request.clone().json() : null;
  requests.push({ path, body });
  if (failureByPath[path]) return buildErrorResponse(...failureByPath[path]);
  if (path === '/v1/recovery/consent') riderState.recoveryConsentId = body.commandId;
  if (path === '/v1/recovery/deletion') riderState.recoveryConsentId = null;
  if (path === '/v1/recovery/days') return Response.json({ days: [{ hrvMs: MARKER_HRV_MS }] });
  return Response.json(riderState);
}

function createMarkedHealthStore() {
  const healthStore = createSimulatedHealthStore({ getMode: () => 'granted', onCall: () => {} });
  return {
    ...healthStore,
    requestAccess: jest.fn(healthStore.requestAccess),
    readWorkouts: jest.fn(healthStore.readWorkouts),
    readRecoverySamples: jest.fn(async (range) => {
      const samples = await healthStore.readRecoverySamples(range);
      return {
        ...samples,
        hrv: samples.hrv.map((sample) => ({ ...sample, value: MARKER_HRV_MS })),
      };
    }),
  };
}

async function launchApp() {
  store = createStore(services);
  await advanceTime();
}

async function runAction(action, durationMs) {
  store.dispatch(action);
  await advanceTime(durationMs);
}

const listUploads = () => requests.filter(({ path, body }) => path === '/v1/recovery/days' && body);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  riderState = { ...buildRiderState(), recoveryConsentId: null };
  requests = [];
  failureByPath = {};
  services = { ...createTestServices(riderState), healthStore: createMarkedHealthStore() };
  services.http.fetch.mockImplementation(answerRequest);
  jest.spyOn(services.keyValueStorage, 'setItem');
  await launchApp();
});

afterEach(() => jest.clearAllTimers());

test('switching on asks for recovery access only, and uploads up to today', async () => {
  await runAction(enableRecovery());

  expect(services.healthStore.requestAccess.mock.calls).toEqual([['recovery']]);
  expect(services.healthStore.readWorkouts).not.toHaveBeenCalled();
  expect(listUploads()[0].body.days.at(-1)).toMatchObject({ date: TODAY, hrvMs: MARKER_HRV_MS });
});

test('a consent that the server refuses asks for no access', async () => {
  failureByPath['/v1/recovery/consent'] = [409, 'recoveryUnavailable'];

  await runAction(enableRecovery());

  expect(services.healthStore.requestAccess).not.toHaveBeenCalled();
});

test("a consent from another phone does not open this phone's health store", async () => {
  riderState.recoveryConsentId = 'other-phone';

  await runAction(refreshRiderState());

  expect(services.healthStore.readRecoverySamples).not.toHaveBeenCalled();
});

test('the next launch reads again without asking', async () => {
  await runAction(enableRecovery());

  await launchApp();

  expect(listUploads()).toHaveLength(2);
  expect(services.healthStore.requestAccess).toHaveBeenCalledTimes(1);
});

test('a later read covers only the last days', async () => {
  await runAction(enableRecovery());

  await runAction(readHealthStore('recovery'));

  expect(listUploads()[1].body.days).toHaveLength(3);
});

test('no write to the phone’s cache holds a recovery value', async () => {
  await runAction(enableRecovery());
  await runAction(api.endpoints.listRecoveryDays.initiate());
  expect(JSON.stringify(store.getState())).toContain(String(MARKER_HRV_MS));

  await runAction(refreshRiderState());

  const writtenText = services.keyValueStorage.setItem.mock.calls.join();
  expect(writtenText).toContain(riderState.recoveryConsentId);
  expect(writtenText).not.toContain(String(MARKER_HRV_MS));
});

test('a failed upload is not put in the outbox', async () => {
  failureByPath['/v1/recovery/days'] = [500, 'internalError'];

  await runAction(enableRecovery(), 10_000);

  expect(selectHealthRead(store.getState(), 'recovery').status).toBe('failed');
  expect(selectPendingCommands(store.getState())).toEqual([]);
  expect(JSON.stringify(store.getState())).not.toContain(String(MARKER_HRV_MS));
});

describe('an Ignore that did not reach the server', () => {
  const SUGGESTION_PATH = '/v1/recovery/suggestion';
  const countIgnoreRequests = () => requests.filter(({ path }) => path === SUGGESTION_PATH).length;

  beforeEach(async () => {
    await runAction(enableRecovery());
    services.keyValueStorage.setItem.mockClear();
    failureByPath[SUGGESTION_PATH] = [500, 'internalError'];
    await runAction(ignoreRecoverySuggestion(), 10_000);
    failureByPath = {};
    requests = [];
  });

  test('is sent after the next sync only', async () => {
    await runAction(refreshRiderState());
    await runAction(refreshRiderState());

    expect(countIgnoreRequests()).toBe(1);
  });

  test('is not sent on a later day', async () => {
    await runAction(dateChanged(addDays(TODAY, 1)));

    expect(countIgnoreRequests()).toBe(0);
  });

  test('is sent after a restart', async () => {
    await launchApp();

    expect(countIgnoreRequests()).toBe(1);
  });

  test('is not sent after a restart on a later day', async () => {
    services.clock.now = () => new Date(`${addDays(TODAY, 1)}T08:00`).getTime();

    await launchApp();

    expect(countIgnoreRequests()).toBe(0);
  });

  test.each([
    ['the server has it', refreshRiderState],
    ['recovery is switched off', disableRecovery],
    ['the rider signs out', signedOut],
  ])('leaves secure storage when %s', async (_name, createAction) => {
    failureByPath['/v1/recovery/deletion'] = [500, 'internalError'];

    await runAction(createAction());

    expect(await services.secureStorage.getItem('peakward.unsentIgnore')).toBeNull();
  });

  test('is not written to the phone’s cache', () => {
    expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
  });
});

test('switching off while offline is queued', async () => {
  await runAction(enableRecovery());
  await runAction(connectionChanged(false));

  await runAction(disableRecovery());

  expect(selectPendingCommands(store.getState())).toMatchObject([
    { operationId: 'disableRecovery' },
  ]);
});

test('switching off during a read sends none of it', async () => {
  const { readRecoverySamples } = createMarkedHealthStore();
  services.healthStore.readRecoverySamples.mockImplementation((range) => {
    store.dispatch(disableRecovery());
    return readRecoverySamples(range);
  });

  await runAction(enableRecovery());

  expect(readRecoverySamples).toHaveBeenCalled();
  expect(listUploads()).toEqual([]);
});

test('the opt-in to workouts reads them once, and no recovery data', async () => {
  await runAction(connectHealthStore('workouts'));

  expect(requests.filter(({ path }) => path === '/v1/health-workouts')).toHaveLength(1);
  expect(services.healthStore.readRecoverySamples).not.toHaveBeenCalled();
});

test("one rider's opt-in does not read workouts for the next", async () => {
  await runAction(connectHealthStore('workouts'));
  riderState.user.id = 'rider-2';
  await runAction(signedIn({ token: 'token-2', userId: 'rider-2' }));

  await runAction(readHealthStore('workouts'));

  expect(services.healthStore.readWorkouts).toHaveBeenCalledTimes(1);
});

import { buildRiderState, TODAY } from '../../test/app/builders';
import { buildErrorResponse, createTestServices } from '../../test/app/createTestServices';
import { listRideIds, saveFinishedRide } from '../recording/rideFiles';
import { connectionChanged } from './deviceSlice';
import {
  createStore,
  discardRefusedRide,
  pairedDevicesChanged,
  refreshRiderState,
  retryRefusedRide,
  selectActivities,
  selectPairedDevices,
  selectPendingCommands,
  selectRefusedRides,
} from '.';

const DURATION_S = 600;

let services;
let files;
let store;

const advanceTime = () => jest.advanceTimersByTimeAsync(100);
const selectFromStore = (selector) => selector(store.getState());
const readSentBodies = () =>
  Promise.all(
    services.http.fetch.mock.calls
      .filter(([request]) => request.body)
      .map(([request]) => request.clone().json()),
  );

function buildFinishedRide(powerW = 200) {
  const start = `${TODAY}T07:00:00Z`;
  return {
    input: {
      id: 'ride-1',
      source: 'app',
      sport: 'cycle',
      start,
      durationS: DURATION_S,
      sessionId: null,
    },
    samples: {
      powerW: Array(DURATION_S).fill(powerW),
      heartRateBpm: null,
      cadenceRpm: null,
      altitudeM: null,
      resumeIndexes: [],
    },
    steps: [],
  };
}

async function launchApp({ isOnline = true } = {}) {
  store = createStore(services);
  if (!isOnline) store.dispatch(connectionChanged(false));
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const riderState = buildRiderState();
  services = createTestServices(riderState);
  files = { fileStorage: services.fileStorage, riderId: riderState.user.id };
  await launchApp();
  await saveFinishedRide(files, buildFinishedRide());
});

afterEach(() => jest.clearAllTimers());

test('a finished file that the outbox lacks is queued at launch, without its samples', async () => {
  await launchApp({ isOnline: false });

  expect(selectFromStore(selectActivities)).toMatchObject([
    { id: 'ride-1', hasSamples: true, normPowerW: 200 },
  ]);
  expect(selectFromStore(selectPendingCommands)).toMatchObject([{ rideId: 'ride-1' }]);
  expect(selectFromStore(selectPendingCommands)[0].payload).not.toHaveProperty('samples');
});

test('a queued ride is not queued again at the next launch', async () => {
  await launchApp({ isOnline: false });
  await launchApp({ isOnline: false });

  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

test('a ride is sent once with its samples, and its file is then deleted', async () => {
  await launchApp();
  await launchApp();

  expect(await readSentBodies()).toMatchObject([{ samples: buildFinishedRide().samples }]);
  expect(await listRideIds(files, 'finished')).toEqual([]);
});

test('averages of zero are sent as null', async () => {
  await saveFinishedRide(files, buildFinishedRide(0));

  await launchApp();

  expect(await readSentBodies()).toMatchObject([
    { activity: { avgPowerW: null, normPowerW: null, hrAvg: null } },
  ]);
});

test('a file that cannot be read keeps its command', async () => {
  await launchApp({ isOnline: false });
  jest.spyOn(services.fileStorage, 'readFile').mockRejectedValue(new Error('The file is locked.'));

  await launchApp();

  expect(await readSentBodies()).toEqual([]);
  expect(selectFromStore(selectPendingCommands)).toHaveLength(1);
});

describe('a refused ride', () => {
  beforeEach(async () => {
    await launchApp({ isOnline: false });
    services.http.fetch.mockResolvedValueOnce(buildErrorResponse(422, 'activityInFuture'));
    await launchApp();
  });

  test('stays on the phone and is not sent again', async () => {
    store.dispatch(refreshRiderState());
    await launchApp();

    expect(selectFromStore(selectRefusedRides)).toMatchObject([{ id: 'ride-1' }]);
    expect(await readSentBodies()).toHaveLength(1);
  });

  test('is retried under a new command id', async () => {
    store.dispatch(retryRefusedRide('ride-1'));
    await advanceTime();

    const [refused, retried] = await readSentBodies();
    expect(retried.samples).toEqual(refused.samples);
    expect(retried.commandId).not.toBe(refused.commandId);
    expect(selectFromStore(selectRefusedRides)).toEqual([]);
  });

  test('can be discarded', async () => {
    await store.dispatch(discardRefusedRide('ride-1'));

    expect(await listRideIds(files, 'refused')).toEqual([]);
  });
});

describe('paired devices', () => {
  test('survive a restart', async () => {
    const pairedDevices = { trainer: { id: 'trainer', name: 'Smart Trainer' } };
    store.dispatch(pairedDevicesChanged(pairedDevices));
    await advanceTime();

    await launchApp();

    expect(selectFromStore(selectPairedDevices)).toEqual(pairedDevices);
  });

  test('are empty in a cache that predates them', async () => {
    const { keyValueStorage } = services;
    const { pairedDevices, ...olderCache } = JSON.parse(
      await keyValueStorage.getItem('persist:peakward'),
    );
    await keyValueStorage.setItem('persist:peakward', JSON.stringify(olderCache));

    await launchApp({ isOnline: false });

    expect(selectFromStore(selectPairedDevices)).toEqual({});
    expect(store.getState().rider.plan).not.toBeNull();
  });
});

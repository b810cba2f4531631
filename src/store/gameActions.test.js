import { buildRiderState, TODAY } from '../../test/app/builders';
import { createTestServices } from '../../test/app/createTestServices';
import { GAME_ROUTES } from '../games/routes';
import { startSecretStage } from '../games/secretStage';
import { saveFinishedRide } from '../recording/rideFiles';
import { sessionExpired } from './authSlice';
import { connectionChanged } from './deviceSlice';
import { queueGameRun } from './gameActions';
import { queueRide } from './rideUploadActions';
import { createStore, refreshRiderState, selectGameRuns, selectUnguessedRun, submitGuess } from '.';

const [ROUTE] = GAME_ROUTES;
const FINISHED_RIDE = {
  input: {
    id: 'ride-1',
    source: 'app',
    sport: 'cycle',
    start: `${TODAY}T07:00:00Z`,
    durationS: 600,
  },
  samples: null,
  steps: [],
  game: { ...startSecretStage(ROUTE, 600), clueProgress: 4.5 },
};

let services;
let store;

const listCommands = (operationId) =>
  store.getState().outbox.filter((command) => command.operationId === operationId);

async function relaunchOffline() {
  await jest.advanceTimersByTimeAsync(100);
  store = createStore(services);
  store.dispatch(connectionChanged(false));
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices(buildRiderState());
  createStore(services);
  await relaunchOffline();
});

afterEach(() => jest.clearAllTimers());

test('a cache from before the games has no runs', () => {
  expect(selectGameRuns(store.getState())).toEqual([]);
});

test('a ride that is queued twice queues its run once', () => {
  store.dispatch(queueRide(FINISHED_RIDE));
  store.dispatch(queueRide(FINISHED_RIDE, 'second-command'));

  expect(listCommands('saveGameRun')).toMatchObject([
    { payload: { gameRun: { id: 'ride-1', mode: 'secret', routeId: ROUTE.id, clueCount: 4 } } },
  ]);
});

test('the stage after the last unplayed route starts the next round', () => {
  const routeIds = [...GAME_ROUTES, ROUTE].map(({ id }) => id);

  for (const [index, routeId] of routeIds.entries()) {
    store.dispatch(queueGameRun(`ride-${index}`, { ...FINISHED_RIDE.game, routeId }));
  }

  const roundNumbers = selectGameRuns(store.getState()).map(({ roundNumber }) => roundNumber);
  expect(roundNumbers).toEqual([...GAME_ROUTES.map(() => 1), 2]);
});

test('a finished file that the outbox lacks brings its run along', async () => {
  await saveFinishedRide({ fileStorage: services.fileStorage, riderId: 'rider-1' }, FINISHED_RIDE);

  await store.dispatch(refreshRiderState());

  expect(listCommands('saveGameRun')).toHaveLength(1);
});

test('a run waits for its rider after the token has expired', () => {
  store.dispatch(sessionExpired());

  store.dispatch(queueRide(FINISHED_RIDE));

  expect(listCommands('saveGameRun')).toMatchObject([{ userId: 'rider-1' }]);
});

test('an unguessed stage survives a relaunch', async () => {
  store.dispatch(queueRide(FINISHED_RIDE));

  await relaunchOffline();

  expect(selectUnguessedRun(store.getState())).toMatchObject({ id: 'ride-1' });
});

test('only the first guess counts', () => {
  store.dispatch(queueRide(FINISHED_RIDE));

  store.dispatch(submitGuess('ride-1', ROUTE.location));
  store.dispatch(submitGuess('ride-1', { latitude: 0, longitude: 0 }));

  expect(listCommands('saveGameGuess')).toMatchObject([{ payload: { guess: { score: 1000 } } }]);
});

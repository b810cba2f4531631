import { buildGameRoute } from '../../test/app/gameRoute';
import { flushPromises, startRide, startSimulation } from '../../test/app/rideSimulation';
import { findUnfinishedRide } from '../recording/ride';
import { getRidePath, listRideIds } from '../recording/rideFiles';
import { answerQuestion } from './explore';
import { createLiveGame } from './liveGame';

const ROUTE = buildGameRoute();
const CLIMB = buildGameRoute({ gradePctByKm: [7, 7, 7, 7] });
const STEPS = [
  [60, 60],
  [600, 100, { gradePct: 2 }],
  [120, 50],
];
const JOURNAL_PATH = getRidePath('rider-1', 'journals', 'ride-1');

async function startGame(mode, { route = ROUTE, ...options } = {}) {
  const simulation = await startRide({ steps: STEPS, ...options });
  const game = createLiveGame(simulation.ride, { mode, route });
  game.subscribeToRide();
  return { ...simulation, game };
}

async function restoreGame(killedApp, mode) {
  await flushPromises();
  const text = await killedApp.dependencies.fileStorage.readFile(JOURNAL_PATH);
  const { dependencies } = await startSimulation();
  await dependencies.fileStorage.writeFile(JOURNAL_PATH, text);
  return createLiveGame(await findUnfinishedRide(dependencies), { mode, route: ROUTE });
}

describe('the trainer', () => {
  async function recordLoads({ radio, advanceSeconds }) {
    const loads = [];
    while (loads.length < 200) {
      await advanceSeconds(1);
      loads.push(radio.getTrainerLoad());
    }
    return loads;
  }

  test.each(['secret', 'explore'])(
    'gets the same ERG commands with %s as without',
    async (mode) => {
      const roles = ['trainer', 'powerMeter'];
      const expectedLoads = await recordLoads(await startRide({ steps: STEPS, roles }));

      expect(await recordLoads(await startGame(mode, { roles }))).toEqual(expectedLoads);
    },
  );

  test.each([
    ['explore', 7],
    ['secret', 2],
  ])('in gradient mode with %s simulates %i%%', async (mode, gradePct) => {
    const { ride, radio, advanceSeconds } = await startGame(mode, { route: CLIMB });
    ride.setMode('gradient');

    await advanceSeconds(70);

    expect(radio.getTrainerLoad()).toEqual({ gradePct });
  });

  test("adds the rider's adjustment to the road, to a tenth of a percent", async () => {
    const route = buildGameRoute({ gradePctByKm: [3.2, 0, 0, 0] });
    const { ride } = await startGame('explore', { route });
    ride.setMode('gradient');

    ride.changeGrade(-3);

    expect(ride.getSnapshot().gradePct).toBe(0.2);
  });

  test('follows the road into its next kilometre', async () => {
    const { ride, game, radio, advanceSeconds } = await startGame('explore');
    ride.setMode('gradient');
    while (game.getSnapshot().distanceM < 1000) await advanceSeconds(1);

    await advanceSeconds(2);

    expect(radio.getTrainerLoad()).toEqual({ gradePct: 8 });
  });

  test("returns to the step's slope after the finish", async () => {
    const route = buildGameRoute({ distanceM: 100, gradePctByKm: [7] });
    const { ride, radio, advanceSeconds } = await startGame('explore', { route });
    ride.setMode('gradient');

    await advanceSeconds(70);

    expect(radio.getTrainerLoad()).toEqual({ gradePct: 2 });
  });

  test("ignores the road during the FTP test's effort", async () => {
    const options = { route: CLIMB, workoutId: 'ftpTest' };
    const { radio, advanceSeconds } = await startGame('explore', options);

    await advanceSeconds(70);

    expect(radio.getTrainerLoad()).toEqual({ gradePct: 2 });
  });
});

describe('Secret Stage', () => {
  test('holds its clues back until the effort is over', async () => {
    const { game, advanceSeconds } = await startGame('secret');
    await advanceSeconds(660);
    expect(game.getSnapshot().shownCount).toBe(1);

    await advanceSeconds(1);

    expect(game.getSnapshot().shownCount).toBe(2);
  });

  test('unlocks fewer clues for a rider who misses the target', async () => {
    const { ride, game, advanceSeconds } = await startGame('secret');
    ride.setMode('gradient');

    await advanceSeconds(660);

    expect(Math.floor(game.getSnapshot().clueProgress)).toBe(4);
  });
});

describe('Explore', () => {
  test("covers the ride's own distance", async () => {
    const { ride, game, advanceSeconds } = await startGame('explore', { route: CLIMB });

    await advanceSeconds(300);

    expect(game.getSnapshot().distanceM).toBeCloseTo(ride.getSnapshot().distanceM, -1);
  });

  test('goes on after the last step', async () => {
    const { game, advanceSeconds } = await startGame('explore', { steps: [[10, 60]] });

    await advanceSeconds(60);

    expect(game.getSnapshot().distanceM).toBeGreaterThan(400);
  });

  test('moves a manual ride by its targets', async () => {
    const { game, advanceSeconds } = await startGame('explore', {
      steps: [[90, 80]],
      isManual: true,
    });

    await advanceSeconds(60);

    expect(game.getSnapshot()).toMatchObject({
      distanceM: expect.closeTo(557, 0),
      isEstimated: true,
    });
  });

  test('moves a manual ride as far while the phone is locked', async () => {
    const options = { route: CLIMB, isManual: true };
    const foregroundGame = await startGame('explore', options);
    await foregroundGame.advanceSeconds(300);
    const backgroundGame = await startGame('explore', options);

    backgroundGame.jumpClock(299);
    await backgroundGame.advanceSeconds(1);

    expect(backgroundGame.game.getSnapshot()).toEqual(foregroundGame.game.getSnapshot());
  });

  test('does not move through seconds that have no readings', async () => {
    const { game, jumpClock, advanceSeconds } = await startGame('explore');
    await advanceSeconds(10);

    jumpClock(120);
    await advanceSeconds(1);

    expect(game.getSnapshot().distanceM).toBeLessThan(120);
  });
});

describe('the journal', () => {
  test.each(['secret', 'explore'])('restores %s to its last 5 s', async (mode) => {
    const app = await startGame(mode);
    await app.advanceSeconds(100);
    const expectedGame = app.game.getSnapshot();
    await app.advanceSeconds(4);

    expect((await restoreGame(app, mode)).getSnapshot()).toEqual(expectedGame);
  });

  test('holds an answer at once', async () => {
    const app = await startGame('explore');
    await app.advanceSeconds(61);

    app.game.applyMove((game) => answerQuestion(game, 0, 2));

    expect((await restoreGame(app, 'explore')).getSnapshot().answerIndexes[0]).toBe(2);
  });

  test('gives the finished ride the final second of its game', async () => {
    const { ride, advanceSeconds } = await startGame('explore');
    await advanceSeconds(63);

    expect((await ride.finish()).game.elapsedS).toBe(63);
  });

  test('of a discarded ride does not come back with a late answer', async () => {
    const { ride, game, dependencies } = await startGame('explore');
    await ride.discard();

    game.applyMove((current) => answerQuestion(current, 0, 2));
    await flushPromises();

    expect(await listRideIds(dependencies, 'journals')).toEqual([]);
  });
});

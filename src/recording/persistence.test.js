import { startRide, startSimulation } from '../../test/app/rideSimulation';
import { findUnfinishedRide } from './ride';
import { deleteRide, getRidePath, listRideIds, readRide } from './rideFiles';

const STEPS = [
  [60, 60, { role: 'warmup' }],
  [600, 100],
];
const JOURNAL_PATH = getRidePath('rider-1', 'journals', 'ride-1');

// Starts a new app whose disk holds only what the killed one had written.
async function relaunchApp(killedApp, editJournal = (text) => text) {
  const text = await killedApp.dependencies.fileStorage.readFile(JOURNAL_PATH);
  const app = await startSimulation();
  await app.dependencies.fileStorage.writeFile(JOURNAL_PATH, editJournal(text));
  app.jumpClock(600);
  await app.advanceSeconds(1);
  return { ...app, ride: await findUnfinishedRide(app.dependencies) };
}

describe('finishing', () => {
  test('gives an activity with the pause cut out', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(50);
    ride.pause();
    await advanceSeconds(30);
    ride.resume();
    await advanceSeconds(40);
    const { input, samples } = await ride.finish();
    expect(input).toMatchObject({
      id: 'ride-1',
      source: 'app',
      sessionId: 'session-1',
      start: '2027-01-12T18:00:02.000Z',
      durationS: 90,
      elapsedS: 120,
    });
    expect(samples.resumeIndexes).toEqual([50]);
  });

  test('lists the ridden steps, without one that was skipped at once', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    ride.skipStep();
    await advanceSeconds(60);
    ride.changeIntensity(10);
    await advanceSeconds(60);
    expect((await ride.finish()).steps).toMatchObject([
      { index: 1, plannedS: 600, durationS: 120, targetPowerW: Math.round((250 + 275) / 2) },
    ]);
  });

  test('bridges a short dropout', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(30);
    radio.setConditions({ isTrainerInRange: false });
    await advanceSeconds(15);
    radio.setConditions({ isTrainerInRange: true });
    await advanceSeconds(30);
    expect((await ride.finish()).samples.powerW).not.toContain(0);
  });

  test('replaces the journal by a file', async () => {
    const { ride, dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    const finishedRide = await ride.finish();
    expect(await listRideIds(dependencies, 'journals')).toEqual([]);
    expect(await readRide(dependencies, 'finished', 'ride-1')).toEqual(finishedRide);
  });

  test('gives a file that can be deleted', async () => {
    const { ride, dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    await ride.finish();
    await deleteRide(dependencies, 'finished', 'ride-1');
    expect(await listRideIds(dependencies, 'finished')).toEqual([]);
  });

  test('twice writes the file once', async () => {
    const { ride, dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    const writeFile = jest.spyOn(dependencies.fileStorage, 'writeFile');
    await Promise.all([ride.finish(), ride.finish()]);
    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  test('is refused for a ride under a minute', async () => {
    const { ride, advanceSeconds } = await startRide();
    await advanceSeconds(59);
    await expect(ride.finish()).rejects.toThrow('too short');
  });

  test('can be repeated after the disk refused the file', async () => {
    const { ride, dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    jest.spyOn(dependencies.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));
    await expect(ride.finish()).rejects.toThrow('Disk full');
    expect((await ride.finish()).input.durationS).toBe(60);
  });
});

test('a discarded ride leaves no journal', async () => {
  const { ride, dependencies, advanceSeconds } = await startRide();
  await advanceSeconds(12);
  await ride.discard();
  await advanceSeconds(10);
  expect(await listRideIds(dependencies, 'journals')).toEqual([]);
});

describe('after a kill', () => {
  test('the ride is paused where it was, with its settings and at most 4 s missing', async () => {
    const app = await startRide({ steps: STEPS });
    await app.advanceSeconds(30);
    app.ride.skipStep();
    app.ride.extendStep(60);
    app.ride.changeIntensity(-4);
    await app.advanceSeconds(74);
    const { ride } = await relaunchApp(app);
    expect(ride.getSnapshot()).toMatchObject({
      status: 'paused',
      durationS: 100,
      stepIndex: 1,
      stepRemainingS: 590,
      targetPowerW: 240,
    });
  });

  test('saving gives the ride that finishing would have given', async () => {
    const app = await startRide({ steps: STEPS });
    await app.advanceSeconds(100);
    const { ride } = await relaunchApp(app);
    expect(await ride.finish()).toEqual(await app.ride.finish());
  });

  test('a resumed ride controls the trainer again', async () => {
    const app = await startRide({ steps: STEPS });
    await app.advanceSeconds(100);
    const { ride, radio, advanceSeconds } = await relaunchApp(app);
    ride.resume();
    await advanceSeconds(15);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 250 });
  });

  test('a half-written line costs one sample, also after a second kill', async () => {
    const firstApp = await startRide({ steps: STEPS });
    await firstApp.advanceSeconds(100);
    const secondApp = await relaunchApp(firstApp, (text) => text.slice(0, -6));
    secondApp.ride.resume();
    await secondApp.advanceSeconds(21);
    const { samples } = await (await relaunchApp(secondApp)).ride.finish();
    expect(samples.powerW).toHaveLength(120);
    expect(samples.resumeIndexes).toEqual([99]);
  });

  test('a journal cut within its first line is removed', async () => {
    const app = await startRide({ steps: STEPS });
    await app.advanceSeconds(5);
    const { ride, dependencies } = await relaunchApp(app, (text) => text.slice(0, 30));
    expect(ride).toBeNull();
    expect(await listRideIds(dependencies, 'journals')).toEqual([]);
  });

  test('a ride that was already saved is not offered again', async () => {
    const { ride, dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    jest.spyOn(dependencies.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('Killed'));
    await ride.finish();
    expect(await findUnfinishedRide(dependencies)).toBeNull();
  });

  test("one rider is not offered another's ride", async () => {
    const { dependencies, advanceSeconds } = await startRide();
    await advanceSeconds(60);
    expect(await findUnfinishedRide({ ...dependencies, riderId: 'rider-2' })).toBeNull();
  });
});

describe('an append that fails partway', () => {
  async function startRideWithFailedAppend() {
    const app = await startRide();
    const { fileStorage } = app.dependencies;
    const { appendFile } = fileStorage;
    await app.advanceSeconds(5);
    jest.spyOn(fileStorage, 'appendFile').mockImplementationOnce(async (path, text) => {
      await appendFile(path, text.slice(0, text.length / 2));
      throw new Error('Disk full');
    });
    await app.advanceSeconds(5);
    return app;
  }

  test('is reported', async () => {
    const { ride } = await startRideWithFailedAppend();
    expect(ride.getSnapshot().isJournalFailing).toBe(true);
  });

  test('is repeated without duplicates', async () => {
    const app = await startRideWithFailedAppend();
    await app.advanceSeconds(5);
    expect((await relaunchApp(app)).ride.getSnapshot().durationS).toBe(15);
  });
});

test('a 6-hour ride with 20 dropouts saves complete', async () => {
  const dropoutCount = 20;
  const dropoutS = 30;
  const stepS = (6 * 3600) / dropoutCount;
  const maxReconnectS = 8;
  const steps = Array.from({ length: dropoutCount }, (_, index) => [stepS, index % 2 ? 80 : 60]);
  const { ride, radio, dependencies, advanceSeconds } = await startRide({ steps });

  for (const [index, [, targetPctFtp]] of steps.entries()) {
    const options = { areTimersSuspended: index % 2 === 1 };
    await advanceSeconds(500, options);
    radio.setConditions({ isTrainerInRange: false });
    await advanceSeconds(dropoutS, options);
    radio.setConditions({ isTrainerInRange: true });
    await advanceSeconds(maxReconnectS, options);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 2.5 * targetPctFtp });
    await advanceSeconds(stepS - 500 - dropoutS - maxReconnectS, options);
  }
  expect(ride.getSnapshot().powerLineW.length).toBeLessThan(400);
  await ride.finish();

  const saved = await readRide(dependencies, 'finished', 'ride-1');
  expect(saved.input).toMatchObject({ durationS: 21_600, elapsedS: 21_600 });
  expect(saved.samples.heartRateBpm.filter(Number.isInteger)).toHaveLength(21_600);
  expect(saved.samples.powerW.filter((powerW) => powerW > 0).length).toBeGreaterThanOrEqual(
    21_600 - dropoutCount * (dropoutS + maxReconnectS),
  );
  const errorsW = saved.steps.map((step) => Math.abs(step.avgPowerW - step.targetPowerW));
  expect(errorsW).toHaveLength(dropoutCount);
  expect(Math.max(...errorsW)).toBeLessThanOrEqual(2);
});

import { NOISE_BY_RECEPTION } from '../../../dev/fakes/gps/receiver';
import {
  expectNear,
  startOutdoors,
  startOutdoorSimulation,
} from '../../../test/app/outdoorSimulation';
import { findUnfinishedRide } from '../ride';
import { getRidePath } from '../rideFiles';

const JOURNAL_PATH = getRidePath('rider-1', 'journals', 'ride-1');
const TUNNEL = { noise: NOISE_BY_RECEPTION.none };
const OPEN_SKY = { noise: NOISE_BY_RECEPTION.good };

async function restoreJournal(text) {
  const app = await startOutdoorSimulation();
  await app.dependencies.fileStorage.writeFile(JOURNAL_PATH, text);
  app.jumpClock(3600);
  return { ...app, ride: await findUnfinishedRide(app.dependencies) };
}

describe('distance', () => {
  test('a saved run has its sport, distance, ascent and track', async () => {
    const { ride, advanceSeconds } = await startOutdoors();
    await advanceSeconds(340);
    const { input, samples } = await ride.finish();
    expect(input).toMatchObject({ sport: 'run', durationS: 340 });
    expectNear(input.distanceM, 1020, 20);
    expectNear(input.ascentM, 30, 8);
    expect(samples.latitude).toHaveLength(340);
    expect(Math.round(samples.distanceM.at(-1))).toBe(input.distanceM);
  });

  test('the mean speed holds while the signal is lost', async () => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(200);
    gps.setConditions(TUNNEL);
    await advanceSeconds(100);
    expectNear(ride.getSnapshot().meanSpeedMps, 3, 0.15);
  });

  test("a test's effort leaves out its warm-up", async () => {
    const steps = [
      [60, 75, 'warmup'],
      [120, 106],
    ];
    const { ride, advanceSeconds } = await startOutdoors({ steps, workoutId: 'paceTest' });
    await advanceSeconds(200);
    const { testEffort } = (await ride.finish()).outdoor;
    expect(testEffort.durationS).toBe(120);
    expectNear(testEffort.distanceM, 360, 10);
  });

  test.each([
    ['metric', 333],
    ['imperial', 536],
  ])('a %s split at 3 m/s takes %i s', async (units, expectedS) => {
    const { ride, advanceSeconds } = await startOutdoors({ units });
    await advanceSeconds(560);
    expect(ride.getSnapshot().splits).toHaveLength(1);
    expectNear(ride.getSnapshot().splits[0].durationS, expectedS, 8);
  });

  test('a split that ends in a tunnel gets its share of the tunnel', async () => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(320);
    gps.setConditions(TUNNEL);
    await advanceSeconds(40);
    gps.setConditions(OPEN_SKY);
    await advanceSeconds(10);
    expectNear(ride.getSnapshot().splits[0].durationS, 333, 8);
  });

  test.each([
    ['with a signal', OPEN_SKY],
    ['without a signal', TUNNEL],
  ])('movement during a pause %s does not count', async (_name, conditions) => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(100);
    ride.pause();
    gps.setConditions(conditions);
    await advanceSeconds(100);
    ride.resume();
    gps.setConditions(OPEN_SKY);
    await advanceSeconds(100);
    expectNear(ride.getSnapshot().distanceM, 590, 20);
  });

  test('GPS fixes advance the run while timers are suspended', async () => {
    const { ride, advanceSeconds } = await startOutdoors();
    await advanceSeconds(120, { areTimersSuspended: true });
    expect(ride.getSnapshot().durationS).toBe(120);
  });

  test('a run that GPS mostly missed is saved without a distance', async () => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(60);
    gps.setConditions(TUNNEL);
    await advanceSeconds(90);
    expect(await ride.finish()).toMatchObject({ input: { distanceM: null }, samples: null });
  });

  test('finishing switches GPS off', async () => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(60);
    await ride.finish();
    expect(gps.getListenerCount()).toBe(0);
  });
});

describe('auto-pause', () => {
  async function runAndStand(options) {
    const simulation = await startOutdoors(options);
    await simulation.advanceSeconds(60);
    simulation.gps.setConditions({ speedMps: 0 });
    await simulation.advanceSeconds(60);
    return simulation;
  }

  test('stops the timer within 6 s of a stop', async () => {
    const { ride } = await runAndStand();
    expect(ride.getSnapshot().status).toBe('autoPaused');
    expectNear(ride.getSnapshot().durationS, 63, 3);
  });

  test('ends when the runner moves, and loses no distance', async () => {
    const { ride, gps, advanceSeconds } = await runAndStand();
    gps.setConditions({ speedMps: 3 });
    await advanceSeconds(60);
    expect(ride.getSnapshot().status).toBe('riding');
    expectNear(ride.getSnapshot().distanceM, 355, 12);
  });

  test('can be overruled while standing', async () => {
    const { ride, advanceSeconds } = await runAndStand();
    ride.resume();
    await advanceSeconds(20);
    expect(ride.getSnapshot().status).toBe('riding');
  });

  test('can be switched off', async () => {
    const { ride } = await runAndStand({ hasAutoPause: false });
    expect(ride.getSnapshot()).toMatchObject({ status: 'riding', durationS: 120 });
  });

  test('lets a standing recovery run out', async () => {
    const { ride } = await runAndStand({
      steps: [
        [60, 105],
        [120, 70, 'rest'],
      ],
    });
    expect(ride.getSnapshot()).toMatchObject({ status: 'riding', stepRemainingS: 60 });
  });

  test('does not take a lost signal for a stop', async () => {
    const { ride, gps, advanceSeconds } = await startOutdoors();
    await advanceSeconds(30);
    gps.setConditions(TUNNEL);
    await advanceSeconds(60);
    expect(ride.getSnapshot()).toMatchObject({
      status: 'riding',
      gpsSignal: 'lost',
      speedMps: null,
    });
  });
});

describe('a timed run', () => {
  test('never asks for the location', async () => {
    const { gps } = await startOutdoors({ hasGps: false });
    expect(gps.getListenerCount()).toBe(0);
  });

  test('counts the time in which the app was suspended, up to its last step', async () => {
    const { ride, jumpClock, advanceSeconds } = await startOutdoors({
      hasGps: false,
      steps: [[1800, 80]],
    });
    jumpClock(3600);
    await advanceSeconds(1);
    expect((await ride.finish()).input).toMatchObject({ durationS: 1800, distanceM: null });
  });
});

test("each step's result compares its own pace with its target", async () => {
  const { ride, gps, advanceSeconds } = await startOutdoors({
    steps: [
      [120, 75, 'warmup'],
      [120, 100],
      [120, 110],
      [60, 50, 'rest'],
    ],
  });
  await advanceSeconds(120);
  gps.setConditions({ speedMps: 1000 / 300 });
  await advanceSeconds(300);
  const { stepResults } = (await ride.finish()).outdoor;
  expect(stepResults.map(({ targetStatus }) => targetStatus)).toEqual([
    'above',
    'within',
    'below',
    null,
  ]);
});

describe('after a kill', () => {
  async function terminateAfter(durationS) {
    const { ride, dependencies, advanceSeconds } = await startOutdoors();
    await advanceSeconds(durationS);
    const killedSnapshot = ride.getSnapshot();
    return {
      killedSnapshot,
      ...(await restoreJournal(await dependencies.fileStorage.readFile(JOURNAL_PATH))),
    };
  }

  test('the run returns with its distance, route and splits', async () => {
    const { ride, killedSnapshot } = await terminateAfter(400);
    const { durationS, distanceM, route, splits } = killedSnapshot;
    expect(ride.getSnapshot()).toMatchObject({
      status: 'paused',
      durationS,
      distanceM,
      route,
      splits,
    });
  });

  test('GPS stays off until the run is resumed', async () => {
    const { gps } = await terminateAfter(100);
    expect(gps.getListenerCount()).toBe(0);
  });

  test('the resumed run adds no distance for the move in between', async () => {
    const { ride, advanceSeconds } = await terminateAfter(200);
    ride.resume();
    await advanceSeconds(100);
    expectNear((await ride.finish()).input.distanceM, 885, 20);
  });

  test('a journal without outdoor fields opens as an indoor ride', async () => {
    const lines = [
      '[0,"setup",{"id":"ride-1","sessionId":null,"intervals":[],"isFtpTest":false,"isManual":false,"ftpW":250,"weightKg":75}]',
      '[1,"resume",1799776800000]',
      ...Array.from({ length: 60 }, (_, index) => `[${index + 2},"sample",200,90,140]`),
    ];
    const { ride } = await restoreJournal(lines.join('\n'));
    const finishedRide = await ride.finish();
    expect(finishedRide.input).toMatchObject({ sport: 'cycle', durationS: 60 });
    expect(finishedRide).not.toHaveProperty('outdoor');
  });
});

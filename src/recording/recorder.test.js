import { startRide } from '../../test/app/rideSimulation';

const STEPS = [
  [60, 60, { role: 'warmup' }],
  [120, 100, { cadence: 95, gradePct: 6 }],
  [60, 50, { role: 'cooldown' }],
];

describe('pausing', () => {
  test('stops the timer and releases the trainer', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(20);
    ride.pause();
    await advanceSeconds(30);
    expect(ride.getSnapshot()).toMatchObject({ status: 'paused', durationS: 20 });
    expect(radio.getTrainerLoad()).toEqual({ gradePct: 0 });
  });

  test('is automatic when the rider stops', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    radio.setConditions({ cadenceRpm: 0 });
    await advanceSeconds(30);
    expect(ride.getSnapshot()).toMatchObject({ status: 'autoPaused', durationS: 6 });
  });

  test('that was automatic ends when the rider pedals', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    radio.setConditions({ cadenceRpm: 0 });
    await advanceSeconds(30);
    radio.setConditions({ cadenceRpm: 90 });
    await advanceSeconds(1);
    expect(ride.getSnapshot().status).toBe('riding');
  });

  test('is not triggered by a dropout', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    radio.setConditions({ isTrainerInRange: false });
    await advanceSeconds(30);
    expect(ride.getSnapshot()).toMatchObject({ status: 'riding', durationS: 30, powerW: null });
  });
});

test.each([
  [10, false],
  [120, true],
])('a dropout of %i s is reported as unmeasured: %s', async (dropoutS, expected) => {
  const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
  await advanceSeconds(60);
  radio.setConditions({ isTrainerInRange: false });
  await advanceSeconds(dropoutS);
  radio.setConditions({ isTrainerInRange: true });
  await advanceSeconds(30);
  expect((await ride.finish()).unmeasuredS >= dropoutS).toBe(expected);
});

test('a low cadence releases ERG and says so', async () => {
  const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
  radio.setConditions({ cadenceRpm: 40 });
  await advanceSeconds(10);
  expect(ride.getSnapshot().isErgReleased).toBe(true);
  expect(radio.getTrainerLoad()).toEqual({ gradePct: 0 });
});

describe('time', () => {
  test('advances on packets alone while timers are suspended', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(90, { areTimersSuspended: true });
    expect(ride.getSnapshot().durationS).toBe(90);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 250 });
  });

  test('without any wake-up is recorded without readings or cues', async () => {
    const { ride, dependencies, jumpClock, advanceSeconds } = await startRide({ steps: STEPS });
    jumpClock(99);
    await advanceSeconds(1, { areTimersSuspended: true });
    const { samples } = await ride.finish();
    expect(samples.powerW.map((powerW) => powerW > 0)).toEqual([
      ...Array(97).fill(false),
      true,
      true,
      true,
    ]);
    expect(dependencies.onCue).not.toHaveBeenCalled();
  });

  test.each([3600, -3600])('does not follow a clock that jumps by %i s', async (jumpS) => {
    const { ride, jumpClock, advanceSeconds } = await startRide();
    await advanceSeconds(20);
    jumpClock(jumpS);
    await advanceSeconds(11, { areTimersSuspended: true });
    expect(ride.getSnapshot()).toMatchObject({ status: 'riding', durationS: 30 });
  });
});

describe('a manual ride', () => {
  test('has no power, distance or other channel', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS, isManual: true });
    await advanceSeconds(90);
    const { input, samples, steps } = await ride.finish();
    expect(input).toMatchObject({ durationS: 90, distanceM: null });
    expect(samples).toBeNull();
    expect(steps.map(({ avgPowerW }) => avgPowerW)).toEqual([null, null]);
  });

  test('on a locked phone runs to the end of the session and pauses', async () => {
    const { ride, jumpClock, advanceSeconds } = await startRide({ steps: STEPS, isManual: true });
    jumpClock(3600);
    await advanceSeconds(1);
    expect(ride.getSnapshot()).toMatchObject({ status: 'paused', durationS: 240 });
  });
});

import { startRide } from '../../test/app/rideSimulation';

const STEPS = [
  [60, 60, { role: 'warmup' }],
  [120, 100, { cadence: 95, gradePct: 6 }],
  [60, 50, { role: 'cooldown' }],
];

describe('a planned session', () => {
  test('shows the step, its time left and the next step', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(70);
    expect(ride.getSnapshot()).toMatchObject({
      durationS: 70,
      stepIndex: 1,
      stepRemainingS: 110,
      targetPowerW: 250,
      targetCadenceRpm: 95,
      nextStepIndex: 2,
      nextTargetPowerW: 125,
    });
  });

  test("sends a step's target in the second that it starts", async () => {
    const { radio, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(59);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 150 });
    await advanceSeconds(1);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 250 });
  });

  test('shows the mean power of the last 3 s', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(63);
    const { powerW } = ride.getSnapshot();
    const [first, second, third] = (await ride.finish()).samples.powerW.slice(-3);
    expect(powerW).toBe(Math.round((first + second + third) / 3));
  });

  test('holds the target on a power meter that disagrees with the trainer', async () => {
    const { ride, advanceSeconds } = await startRide({
      steps: [
        [60, 80],
        [300, 100],
      ],
      roles: ['trainer', 'powerMeter'],
    });
    await advanceSeconds(360);
    const { steps } = await ride.finish();
    expect(Math.abs(steps[1].avgPowerW - 250)).toBeLessThanOrEqual(2);
  });

  test('scales its targets by the intensity', async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    ride.changeIntensity(-10);
    await advanceSeconds(15);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 135 });
  });

  test('limits the intensity to 150%', async () => {
    const { ride } = await startRide({ steps: STEPS });
    ride.changeIntensity(80);
    expect(ride.getSnapshot().intensityPct).toBe(150);
  });

  test('cuts a skipped step to the time ridden', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    await advanceSeconds(20);
    ride.skipStep();
    expect(ride.getSnapshot()).toMatchObject({ stepIndex: 1, stepRemainingS: 120, plannedS: 200 });
  });

  test('extends the current step', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    ride.extendStep(60);
    await advanceSeconds(100);
    expect(ride.getSnapshot()).toMatchObject({ stepIndex: 0, stepRemainingS: 20, plannedS: 300 });
  });

  test("sends the step's slope in gradient mode", async () => {
    const { ride, radio, advanceSeconds } = await startRide({ steps: STEPS });
    ride.setMode('gradient');
    await advanceSeconds(61);
    expect(radio.getTrainerLoad()).toEqual({ gradePct: 6 });
  });

  test('counts down to each step and to the end', async () => {
    const { dependencies, advanceSeconds } = await startRide({
      steps: [
        [10, 60],
        [10, 80],
      ],
    });
    await advanceSeconds(30);
    const countdown = Array(3).fill('countdown');
    expect(dependencies.onCue.mock.calls.flat()).toEqual([
      ...countdown,
      'stepStart',
      ...countdown,
      'workoutComplete',
    ]);
  });

  test('goes on at an easy power after the last step', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: [[10, 120]] });
    await advanceSeconds(20);
    expect(ride.getSnapshot()).toMatchObject({
      status: 'riding',
      isWorkoutComplete: true,
      stepIndex: null,
      targetPowerW: 125,
    });
  });

  test('assumes 2 W/kg for a rider without an FTP', async () => {
    const { ride } = await startRide({ steps: STEPS, ftpW: null, weightKg: 60 });
    expect(ride.getSnapshot()).toMatchObject({
      isFtpAssumed: true,
      referenceFtpW: 120,
      targetPowerW: 72,
    });
  });

  test('keeps the identity of the graph arrays between changes', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: [[3600, 60]] });
    await advanceSeconds(13);
    const { intervals, powerLineW } = ride.getSnapshot();
    await advanceSeconds(1);
    expect(ride.getSnapshot().intervals).toBe(intervals);
    expect(ride.getSnapshot().powerLineW).toBe(powerLineW);
  });

  test('notifies its subscribers once a second', async () => {
    const { ride, advanceSeconds } = await startRide({ steps: STEPS });
    const listener = jest.fn();
    ride.subscribe(listener);
    await advanceSeconds(10);
    expect(listener).toHaveBeenCalledTimes(10);
  });
});

test('the FTP test leaves ERG for its test step only', async () => {
  const steps = [
    [20, 60, { role: 'warmup' }],
    [20, 105],
    [20, 50, { role: 'cooldown' }],
  ];
  const { radio, advanceSeconds } = await startRide({ steps, workoutId: 'ftpTest' });
  await advanceSeconds(30);
  expect(radio.getTrainerLoad()).toEqual({ gradePct: 0 });
  await advanceSeconds(20);
  expect(radio.getTrainerLoad()).toEqual({ powerW: 125 });
});

describe('a free ride', () => {
  test("holds the rider's watts", async () => {
    const { ride, radio, advanceSeconds } = await startRide();
    ride.changePower(25);
    await advanceSeconds(15);
    expect(radio.getTrainerLoad()).toEqual({ powerW: 150 });
  });

  test("holds the rider's slope", async () => {
    const { ride, radio, advanceSeconds } = await startRide();
    ride.setMode('gradient');
    ride.changeGrade(3.5);
    await advanceSeconds(2);
    expect(radio.getTrainerLoad()).toEqual({ gradePct: 3.5 });
  });

  test('covers 557 m in a minute at 200 W', async () => {
    const { ride, devices, advanceSeconds } = await startRide();
    jest.spyOn(devices, 'getReadings').mockReturnValue({ ...devices.getReadings(), powerW: 200 });
    await advanceSeconds(60);
    expect(ride.getSnapshot()).toMatchObject({ speedKmh: 33.4, distanceM: 557 });
  });
});

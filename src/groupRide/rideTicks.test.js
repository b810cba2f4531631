import { describeEffort, startTicking } from './rideTicks';

const SETUP = { ftpW: 250, weightKg: 75, isManual: false };
const RIDING = {
  status: 'riding',
  durationS: 0,
  powerW: 200,
  targetPowerW: 225,
  intervals: [{ targetPctFtp: 90 }],
  stepIndex: 0,
};

describe('effort', () => {
  test("is the power's share of the rider's own FTP", () => {
    expect(describeEffort(SETUP, RIDING)).toMatchObject({ powerW: 200, effortPctFtp: 80 });
  });

  test('follows the target without a reading, and reports no watts', () => {
    const effort = describeEffort(SETUP, { ...RIDING, powerW: null });

    expect(effort).toMatchObject({ powerW: null, effortPctFtp: 90 });
  });

  test('follows the step on a manual ride without an FTP', () => {
    const setup = { ...SETUP, ftpW: null, isManual: true };

    const effort = describeEffort(setup, { ...RIDING, powerW: null, targetPowerW: null });

    expect(effort.effortPctFtp).toBe(90);
  });

  test('is 0 during a pause, also while the rider pedals', () => {
    const effort = describeEffort(SETUP, { ...RIDING, status: 'paused' });

    expect(effort).toEqual({ powerW: 0, effortPctFtp: 0, speedKmh: 0 });
  });
});

describe('ticking', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startTickingRide() {
    const ride = { setup: SETUP, subscribe: jest.fn(), getSnapshot: jest.fn(() => RIDING) };
    const sendTick = jest.fn();
    startTicking(ride, sendTick);
    return { ride, sendTick, notifyChange: ride.subscribe.mock.lastCall[0] };
  }

  test('sends about one tick a second, however often the ride changes', () => {
    const { sendTick, notifyChange } = startTickingRide();

    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 250) {
      notifyChange();
      jest.advanceTimersByTime(250);
    }

    expect(sendTick).toHaveBeenCalledTimes(11);
  });

  test('counts distance by the seconds ridden', () => {
    const { ride, sendTick } = startTickingRide();
    ride.getSnapshot.mockReturnValue({ ...RIDING, durationS: 36 });

    jest.advanceTimersByTime(1000);

    const [{ speedKmh, distanceM }] = sendTick.mock.lastCall;
    expect(distanceM).toBeCloseTo(speedKmh * 10);
  });
});

import { flushPromises, START_MS, startSimulation } from '../../test/app/rideSimulation';
import { createScanner } from './scanner';
import { SERVICE } from './uuids';

describe('pairing', () => {
  test('a scan lists each device once, with its role', async () => {
    const { devices, advanceSeconds } = await startSimulation([]);
    devices.startScan();
    await advanceSeconds(3);
    expect(devices.getSnapshot().foundDevices.map(({ roles }) => roles)).toEqual([
      ['trainer'],
      ['powerMeter'],
      ['heartRate'],
    ]);
  });

  test('a KICKR that advertises only power becomes a trainer once its name arrives', () => {
    const transport = { scan: jest.fn() };
    const scanner = createScanner(transport, jest.fn());
    scanner.setEnabled(true);
    const [, onFound] = transport.scan.mock.lastCall;
    onFound({ id: 'a', name: null, serviceUuids: [SERVICE.cyclingPower] });
    onFound({ id: 'a', name: 'KICKR 1A2B', serviceUuids: [] });
    expect(scanner.getState().foundDevices).toEqual([
      { id: 'a', name: 'KICKR 1A2B', roles: ['trainer'] },
    ]);
  });

  test('a paired device connects', async () => {
    const { devices } = await startSimulation([]);
    devices.pairDevice('heartRate', { id: 'heartRate', name: 'Strap', roles: ['heartRate'] });
    await flushPromises();
    expect(devices.getSnapshot().heartRateStatus).toBe('connected');
  });

  test('a paired device is passed to onPairedDevicesChange', async () => {
    const { devices, onPairedDevicesChange } = await startSimulation([]);
    devices.pairDevice('heartRate', { id: 'heartRate', name: 'Strap', roles: ['heartRate'] });
    await flushPromises();
    expect(onPairedDevicesChange).toHaveBeenCalledWith({
      heartRate: { id: 'heartRate', name: 'Strap' },
    });
  });

  test('a forgotten device gives no readings', async () => {
    const { devices, advanceSeconds } = await startSimulation();
    await advanceSeconds(1);
    devices.forgetDevice('heartRate');
    expect(devices.getSnapshot()).toMatchObject({ heartRateStatus: null, heartRateBpm: null });
  });

  test('a device with two roles has one connection', async () => {
    const { devices, radio } = await startSimulation(['powerMeter']);
    const connect = jest.spyOn(radio.transport, 'connect');
    devices.pairDevice('cadence', { id: 'powerMeter', name: 'Pedals' });
    expect(connect).not.toHaveBeenCalled();
    expect(devices.getSnapshot().cadenceStatus).toBe('connected');
  });

  test("a zero offset resolves with the meter's value", async () => {
    const { devices } = await startSimulation(['powerMeter']);
    expect(await devices.zeroOffset()).toBe(12);
  });
});

describe('readings', () => {
  test('power comes from the meter rather than the trainer', async () => {
    const { devices, advanceSeconds } = await startSimulation(['trainer', 'powerMeter']);
    await advanceSeconds(2);
    const { powerW, meterPowerW, trainerPowerW } = devices.getSnapshot();
    expect(powerW).toBe(meterPowerW);
    expect(powerW).toBeGreaterThan(trainerPowerW);
  });

  test('lapse to null when the only device goes silent', async () => {
    const { devices, radio, advanceSeconds } = await startSimulation(['trainer']);
    await advanceSeconds(1);
    radio.setConditions({ isTrainerInRange: false });
    await advanceSeconds(3);
    expect(devices.getSnapshot().powerW).toBeGreaterThan(0);
    await advanceSeconds(1);
    expect(devices.getSnapshot().powerW).toBeNull();
  });
});

describe('the radio', () => {
  test.each([
    [{ isPoweredOn: false }, 'off'],
    [{ isPermissionGranted: false }, 'denied'],
  ])('with %j is reported as %s', async (conditions, radioState) => {
    const { devices, radio } = await startSimulation();
    radio.setConditions(conditions);
    expect(devices.getSnapshot()).toMatchObject({ radioState, trainerStatus: 'disconnected' });
  });

  test('reconnects the devices when it is switched on again', async () => {
    const { devices, radio } = await startSimulation();
    radio.setConditions({ isPoweredOn: false });
    radio.setConditions({ isPoweredOn: true });
    await flushPromises();
    expect(devices.getSnapshot().trainerStatus).toBe('connected');
  });
});

test('stop leaves no timer running', async () => {
  const { devices, radio } = await startSimulation();
  radio.setConditions({ isTrainerInRange: false });
  devices.stop();
  expect(jest.getTimerCount()).toBe(0);
});

describe('a dropped trainer', () => {
  test('is retried at once, then with growing delays', async () => {
    const { radio, advanceSeconds } = await startSimulation();
    await advanceSeconds(10);
    const attemptTimesS = [];
    jest.spyOn(radio.transport, 'connect').mockImplementation(async () => {
      attemptTimesS.push((Date.now() - START_MS) / 1000);
      throw new Error('Out of range.');
    });
    radio.setConditions({ isTrainerInRange: false });
    await advanceSeconds(30);
    expect(attemptTimesS).toEqual([10, 12, 16, 24, 32, 40]);
  });

  test.each([false, true])(
    'gets its target again, with timers suspended: %s',
    async (areTimersSuspended) => {
      const { devices, radio, advanceSeconds } = await startSimulation();
      devices.setTrainerTarget({ mode: 'erg', powerW: 230 });
      await advanceSeconds(5);
      radio.setConditions({ isTrainerInRange: false });
      await advanceSeconds(20, { areTimersSuspended });
      expect(devices.getSnapshot().trainerStatus).toBe('reconnecting');

      radio.setConditions({ isTrainerInRange: true });
      await advanceSeconds(8, { areTimersSuspended });
      expect(radio.getTrainerLoad()).toEqual({ powerW: 230 });
    },
  );
});

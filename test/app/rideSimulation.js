import { createSimulatedRadio } from '../../dev/fakes/bluetooth/radio';
import { createMemoryFileStorage } from '../../dev/fakes/fileStorage';
import { createDeviceManager } from '../../src/bluetooth/deviceManager';
import { createRide } from '../../src/recording/ride';

/** The time at which every simulation starts. */
export const START_MS = Date.parse('2027-01-12T18:00:00Z');

/** @returns {Promise<void>} Resolves once no promise callback is pending. */
export const flushPromises = () => new Promise(setImmediate);

/** Replaces the clock and the timers, and leaves `flushPromises` working. */
export function installFakeTimers() {
  jest.useFakeTimers({ now: START_MS, doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllTimers();
}

/**
 * @param {string} hex Such as `05 FA 00`.
 * @returns {Uint8Array}
 */
export const parseHex = (hex) => Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16));

/**
 * A started device manager on the simulated radio, with a disk and a clock.
 *
 * @param {string[]} [roles] The roles that have a remembered device.
 * @returns {Promise<object>}
 */
export async function startSimulation(roles = ['trainer', 'heartRate']) {
  installFakeTimers();
  let suspendedMs = 0;
  const clock = { now: () => Date.now() + suspendedMs };
  const radio = createSimulatedRadio(clock);
  const onPairedDevicesChange = jest.fn();
  const pairedDevices = Object.fromEntries(roles.map((role) => [role, { id: role, name: role }]));
  const devices = createDeviceManager({
    transport: radio.transport,
    clock,
    pairedDevices,
    onPairedDevicesChange,
  });
  await devices.start();
  await flushPromises();

  return {
    radio,
    devices,
    onPairedDevicesChange,
    dependencies: {
      riderId: 'rider-1',
      fileStorage: createMemoryFileStorage(),
      devices,
      clock,
      onCue: jest.fn(),
    },
    /** @type {(durationS: number) => void} Moves the clock, with no timer and no packet. */
    jumpClock(durationS) {
      suspendedMs += durationS * 1000;
    },
    async advanceSeconds(durationS, { areTimersSuspended = false } = {}) {
      for (let second = 0; second < durationS; second += 1) {
        if (areTimersSuspended) suspendedMs += 1000;
        else jest.advanceTimersByTime(1000);
        radio.emitPackets();
        await flushPromises();
      }
    },
  };
}

/**
 * A simulation in which a ride with an FTP of 250 W has just started.
 *
 * @param {object} [options] For `createRide`, and:
 * @param {[durationS: number, targetPctFtp: number, overrides?: object][]} [options.steps] None for
 *   a free ride.
 * @param {string} [options.workoutId]
 * @param {string[]} [options.roles]
 * @returns {Promise<object>}
 */
export async function startRide({ steps, workoutId = 'threshold', roles, ...options } = {}) {
  const simulation = await startSimulation(roles);
  await simulation.advanceSeconds(2);
  const intervals = steps?.map(([durationS, targetPctFtp, overrides]) => ({
    durationS,
    targetPctFtp,
    cadence: null,
    gradePct: null,
    role: 'work',
    ...overrides,
  }));
  const session = steps ? { id: 'session-1', intervals, workout: { id: workoutId } } : null;
  const ride = createRide(
    { id: 'ride-1', session, ftpW: 250, weightKg: 75, ...options },
    simulation.dependencies,
  );
  ride.resume();
  return { ...simulation, ride };
}

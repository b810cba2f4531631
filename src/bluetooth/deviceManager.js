import { openDeviceLink } from './deviceLink.js';
import { createReadingStore } from './readings.js';
import { createScanner } from './scanner.js';
import { createScheduler } from './scheduler.js';
import { createSnapshotStore } from './snapshotStore.js';

/**
 * @import { BluetoothTransport, ConnectionStatus, ControlStatus, Device, PairedDevices, RadioState,
 *   Readings, Role, TrainerTarget } from './types.js'
 */

const LAPSE_CHECK_INTERVAL_MS = 1000;

/**
 * A role's status is null while no device is paired for it.
 *
 * @typedef {Readings & {
 *   radioState: RadioState,
 *   scanStatus: 'idle' | 'scanning' | 'failed',
 *   foundDevices: import('./scanner.js').FoundDevice[],
 *   pairedDevices: PairedDevices,
 *   trainerStatus: ConnectionStatus | null,
 *   powerMeterStatus: ConnectionStatus | null,
 *   cadenceStatus: ConnectionStatus | null,
 *   heartRateStatus: ConnectionStatus | null,
 *   controlStatus: ControlStatus | null,
 *   canZeroOffset: boolean
 * }} DeviceSnapshot
 */

/**
 * @typedef {object} DeviceManager
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => DeviceSnapshot} getSnapshot
 * @property {() => Promise<void>} start Asks for permission and connects the paired devices. Call
 *   it again to ask again.
 * @property {() => void} stop Disconnects every device.
 * @property {() => void} startScan Scans whenever the radio is on, until `stopScan`.
 * @property {() => void} stopScan
 * @property {(role: Role, device: Device) => void} pairDevice Replaces the role's device.
 * @property {(role: Role) => void} forgetDevice
 * @property {() => Promise<number | null>} zeroOffset Resolves with the meter's raw offset.
 * @property {() => void} retakeControl
 * @property {(target: TrainerTarget) => void} setTrainerTarget Sent again after each reconnection.
 * @property {() => Readings} getReadings
 * @property {(listener: () => void) => () => void} subscribeToPackets Fires for each measurement,
 *   changed or not.
 */

/**
 * Holds one device per role. It does not touch the radio before `start`.
 *
 * @param {object} options
 * @param {BluetoothTransport} options.transport
 * @param {{ now: () => number }} options.clock
 * @param {PairedDevices} options.pairedDevices As remembered from earlier rides.
 * @param {(pairedDevices: PairedDevices) => void} options.onPairedDevicesChange
 * @returns {DeviceManager}
 */
export function createDeviceManager({
  transport,
  clock,
  pairedDevices: rememberedDevices,
  onPairedDevicesChange,
}) {
  const scheduler = createScheduler(clock);
  const readingStore = createReadingStore();
  const scanner = createScanner(transport, () => publish());
  // Keyed by device rather than role: on Android, a second connection closes the first.
  const linkByDeviceId = new Map();
  const packetListeners = new Set();
  let pairedDevices = rememberedDevices;
  let radioState = 'unknown';
  let isScanRequested = false;
  let trainerTarget = null;
  let unsubscribeFromRadio = null;
  let lapseTimer = null;

  const getLink = (role) => linkByDeviceId.get(pairedDevices[role]?.id);
  const getSession = (role) => getLink(role)?.getSession();
  const getReadings = () => readingStore.getReadings(pairedDevices, clock.now());
  const getStatus = (role) =>
    pairedDevices[role] ? (getLink(role)?.getStatus() ?? 'disconnected') : null;

  const { subscribe, getSnapshot, publish } = createSnapshotStore(() => ({
    ...getReadings(),
    ...scanner.getState(),
    radioState,
    pairedDevices,
    trainerStatus: getStatus('trainer'),
    powerMeterStatus: getStatus('powerMeter'),
    cadenceStatus: getStatus('cadence'),
    heartRateStatus: getStatus('heartRate'),
    controlStatus: getSession('trainer')?.control.getStatus() ?? null,
    canZeroOffset: Boolean(getSession('powerMeter')?.zeroOffset),
  }));

  function sendTrainerTarget() {
    if (trainerTarget) getSession('trainer')?.control.setTarget(trainerTarget);
  }

  function openLink(deviceId) {
    return openDeviceLink({
      deviceId,
      transport,
      scheduler,
      onValues(values) {
        readingStore.recordValues(deviceId, values, clock.now());
        packetListeners.forEach((listener) => listener());
        scheduler.runDueTasks();
        publish();
      },
      onStatusChange() {
        sendTrainerTarget();
        publish();
      },
    });
  }

  function reconcileConnections() {
    const isRadioOn = radioState === 'on';
    const deviceIds = isRadioOn ? Object.values(pairedDevices).map(({ id }) => id) : [];
    for (const [deviceId, link] of linkByDeviceId) {
      if (deviceIds.includes(deviceId)) continue;
      linkByDeviceId.delete(deviceId);
      link.close();
    }
    for (const deviceId of deviceIds) {
      if (!linkByDeviceId.has(deviceId)) linkByDeviceId.set(deviceId, openLink(deviceId));
    }
    scanner.setEnabled(isRadioOn && isScanRequested);
    publish();
  }

  function setRadioState(state) {
    radioState = state;
    reconcileConnections();
  }

  function setScanRequested(isRequested) {
    isScanRequested = isRequested;
    reconcileConnections();
  }

  function setPairedDevices(devices) {
    pairedDevices = devices;
    reconcileConnections();
    onPairedDevicesChange(pairedDevices);
  }

  return {
    subscribe,
    getSnapshot,
    getReadings,
    async start() {
      lapseTimer ??= setInterval(publish, LAPSE_CHECK_INTERVAL_MS);
      unsubscribeFromRadio ??= transport.subscribeToState(setRadioState);
      await transport.requestPermission();
    },
    stop() {
      clearInterval(lapseTimer);
      unsubscribeFromRadio?.();
      lapseTimer = null;
      unsubscribeFromRadio = null;
      trainerTarget = null;
      isScanRequested = false;
      setRadioState('unknown');
    },
    startScan: () => setScanRequested(true),
    stopScan: () => setScanRequested(false),
    pairDevice: (role, { id, name }) =>
      setPairedDevices({ ...pairedDevices, [role]: { id, name } }),
    forgetDevice(role) {
      const { [role]: forgottenDevice, ...otherDevices } = pairedDevices;
      setPairedDevices(otherDevices);
    },
    async zeroOffset() {
      const zeroOffset = getSession('powerMeter')?.zeroOffset;
      if (!zeroOffset) throw new Error('No connected power meter supports a zero offset.');
      return zeroOffset();
    },
    retakeControl: () => getSession('trainer')?.control.retakeControl(),
    setTrainerTarget(target) {
      trainerTarget = target;
      sendTrainerTarget();
    },
    subscribeToPackets(listener) {
      packetListeners.add(listener);
      return () => packetListeners.delete(listener);
    },
  };
}

import { CHARACTERISTIC } from '../../../src/bluetooth/uuids.js';
import { createHeartRateStrap, createPowerMeter, createTrainer } from './peripherals.js';
import { createRider } from './rider.js';

/** A jump of the clock is not simulated as hours of pedalling. */
const MAX_STEP_S = 5;

/**
 * @typedef {object} RadioConditions
 * @property {boolean} isSupported
 * @property {boolean} isPoweredOn
 * @property {boolean} isPermissionGranted
 * @property {boolean} isScanFailing A scan that starts while this is true reports a failure.
 * @property {boolean} isTrainerInRange
 * @property {boolean} isPowerMeterInRange
 * @property {boolean} isTrainerControllable If false, the trainer connects without a control point.
 * @property {boolean} isTrainerTakenOver Another app takes control when this turns true.
 * @property {number | undefined} cadenceRpm 0 stops pedalling; undefined is the rider's own.
 */

/**
 * @typedef {object} SimulatedRadio
 * @property {import('../../../src/bluetooth/types').BluetoothTransport} transport
 * @property {() => void} emitPackets Advances the rider to the clock's time, and sends a packet
 *   from each device. The radio has no timer, so call this about once a second.
 * @property {(changes: Partial<RadioConditions>) => void} setConditions
 * @property {() => { powerW?: number, gradePct?: number }} getTrainerLoad
 */

/**
 * A radio with an FTMS trainer, a power meter and a heart-rate strap in range. Their ids are
 * `trainer`, `powerMeter` and `heartRate`.
 *
 * @param {{ now: () => number }} clock
 * @returns {SimulatedRadio}
 */
export function createSimulatedRadio(clock) {
  const rider = createRider();
  const trainer = createTrainer();
  const powerMeter = createPowerMeter();
  const peripherals = [trainer, powerMeter, createHeartRateStrap()];
  const conditions = {
    isSupported: true,
    isPoweredOn: true,
    isPermissionGranted: true,
    isTrainerInRange: true,
    isPowerMeterInRange: true,
    isTrainerControllable: true,
  };
  const stateListeners = new Set();
  const scanListeners = new Set();
  const linkByPeripheral = new Map();
  let lastEmitMs = clock.now();

  function getState() {
    if (!conditions.isSupported) return 'unsupported';
    if (!conditions.isPermissionGranted) return 'denied';
    return conditions.isPoweredOn ? 'on' : 'off';
  }

  const findPeripheral = (deviceId) => peripherals.find(({ id }) => id === deviceId);
  const isReachable = (peripheral) =>
    getState() === 'on' &&
    (peripheral !== trainer || conditions.isTrainerInRange) &&
    (peripheral !== powerMeter || conditions.isPowerMeterInRange);

  function sendPacket(peripheral, [uuid, bytes]) {
    linkByPeripheral.get(peripheral)?.listenerByUuid.get(uuid)?.(Uint8Array.from(bytes));
  }

  function closeLink(peripheral) {
    const link = linkByPeripheral.get(peripheral);
    if (!link) return;
    linkByPeripheral.delete(peripheral);
    peripheral.handleDisconnect?.();
    link.onDisconnect();
  }

  function advertiseDevices(onFound) {
    peripherals
      .filter(isReachable)
      .forEach(({ id, name, serviceUuids }) => onFound({ id, name, serviceUuids }));
  }

  async function connectDevice(deviceId, onDisconnect) {
    const peripheral = findPeripheral(deviceId);
    if (!peripheral || !isReachable(peripheral)) throw new Error(`${deviceId} is out of range.`);
    const link = { onDisconnect, listenerByUuid: new Map() };
    linkByPeripheral.set(peripheral, link);

    function assertConnected() {
      if (linkByPeripheral.get(peripheral) !== link) throw new Error(`${deviceId} disconnected.`);
    }
    return {
      hasCharacteristic: (uuid) =>
        uuid in peripheral.valueByUuid &&
        (uuid !== CHARACTERISTIC.machineControl || conditions.isTrainerControllable),
      subscribe: (uuid, onPacket) => link.listenerByUuid.set(uuid, onPacket),
      async read(uuid) {
        assertConnected();
        return Uint8Array.from(peripheral.valueByUuid[uuid]);
      },
      async write(uuid, bytes) {
        assertConnected();
        sendPacket(peripheral, peripheral.handleWrite(bytes));
      },
    };
  }

  const reportState = () => stateListeners.forEach((listener) => listener(getState()));

  return {
    transport: {
      connect: connectDevice,
      disconnect: async (deviceId) => closeLink(findPeripheral(deviceId)),
      requestPermission: async () => reportState(),
      subscribeToState(onChange) {
        stateListeners.add(onChange);
        onChange(getState());
        return () => stateListeners.delete(onChange);
      },
      scan(serviceUuids, onFound, onError) {
        if (conditions.isScanFailing) onError();
        else scanListeners.add(onFound);
        return () => scanListeners.delete(onFound);
      },
    },
    getTrainerLoad: trainer.getLoad,
    emitPackets() {
      const nowMs = clock.now();
      const elapsedS = Math.min(Math.abs(nowMs - lastEmitMs) / 1000, MAX_STEP_S);
      lastEmitMs = nowMs;
      const effort = rider.advance(elapsedS, trainer.getLoad());
      peripherals.forEach((peripheral) =>
        sendPacket(peripheral, peripheral.measure(effort, elapsedS)),
      );
      scanListeners.forEach(advertiseDevices);
    },
    setConditions(changes) {
      const previousState = getState();
      if (changes.isTrainerTakenOver && !conditions.isTrainerTakenOver) {
        sendPacket(trainer, trainer.revokeControl());
      }
      Object.assign(conditions, changes);
      rider.setCadence(conditions.cadenceRpm);
      peripherals.filter((peripheral) => !isReachable(peripheral)).forEach(closeLink);
      if (getState() !== previousState) reportState();
    },
  };
}

// These devices build and parse their bytes without the app's codecs, so that a mistake in a codec
// does not cancel itself out.
import { CHARACTERISTIC, SERVICE } from '../../../src/bluetooth/uuids.js';

/**
 * @typedef {[uuid: string, bytes: number[]]} Packet
 *
 * @typedef {object} Peripheral
 * @property {string} id
 * @property {string} name
 * @property {string[]} serviceUuids
 * @property {Record<string, number[] | null>} valueByUuid Null if it cannot be read.
 * @property {(effort: object, elapsedS: number) => Packet} measure
 * @property {(bytes: Uint8Array) => Packet} [handleWrite]
 * @property {() => void} [handleDisconnect]
 */

/** Pedals read higher than a trainer, which gives power match something to correct. */
const METER_POWER_RATIO = 1.04;
const METER_ZERO_OFFSET = 12;
const CRANK_TICKS_PER_S = 1024;

const FTMS_OPCODE = { requestControl: 0x00, setPower: 0x05, start: 0x07, setSimulation: 0x11 };
const FTMS_RESULT = { success: 1, notSupported: 2, controlNotPermitted: 5 };
const FTMS_STATUS_CONTROL_LOST = 0xff;

function encodeUint16(value) {
  const integer = Math.round(value);
  return [integer & 0xff, (integer >> 8) & 0xff];
}

/** @returns {Peripheral & { getLoad: () => { powerW?: number, gradePct?: number }, revokeControl: () => Packet }} */
export function createTrainer() {
  let load = { gradePct: 0 };
  let isControlled = false;

  function runCommand(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const [opcode] = bytes;
    if (!Object.values(FTMS_OPCODE).includes(opcode)) return FTMS_RESULT.notSupported;
    if (opcode === FTMS_OPCODE.requestControl) isControlled = true;
    if (!isControlled) return FTMS_RESULT.controlNotPermitted;
    if (opcode === FTMS_OPCODE.setPower) load = { powerW: view.getInt16(1, true) };
    if (opcode === FTMS_OPCODE.setSimulation) load = { gradePct: view.getInt16(3, true) / 100 };
    return FTMS_RESULT.success;
  }

  return {
    id: 'trainer',
    name: 'Smart Trainer 4F2A',
    serviceUuids: [SERVICE.fitnessMachine],
    valueByUuid: {
      [CHARACTERISTIC.indoorBikeData]: null,
      [CHARACTERISTIC.machineControl]: null,
      [CHARACTERISTIC.machineStatus]: null,
      // Measures cadence and power, and accepts power and simulation targets.
      [CHARACTERISTIC.machineFeatures]: [0x02, 0x40, 0x00, 0x00, 0x08, 0x20, 0x00, 0x00],
      [CHARACTERISTIC.powerRange]: [0, 2000, 1].flatMap(encodeUint16),
    },
    getLoad: () => load,
    // Flags 0x0045: no speed, then cadence and power.
    measure: ({ powerW, cadenceRpm }) => [
      CHARACTERISTIC.indoorBikeData,
      [0x0045, cadenceRpm * 2, powerW].flatMap(encodeUint16),
    ],
    handleWrite: (bytes) => [CHARACTERISTIC.machineControl, [0x80, bytes[0], runCommand(bytes)]],
    revokeControl() {
      isControlled = false;
      return [CHARACTERISTIC.machineStatus, [FTMS_STATUS_CONTROL_LOST]];
    },
    handleDisconnect() {
      isControlled = false;
      load = { gradePct: 0 };
    },
  };
}

/** @returns {Peripheral} */
export function createPowerMeter() {
  let timeS = 0;
  let revolutions = 0;
  let lastRevolutionS = 0;

  return {
    id: 'powerMeter',
    name: 'Power Pedals 81C3',
    serviceUuids: [SERVICE.cyclingPower],
    valueByUuid: {
      [CHARACTERISTIC.cyclingPower]: null,
      [CHARACTERISTIC.cyclingPowerControl]: null,
    },
    measure({ powerW, cadenceRpm }, elapsedS) {
      const revolutionsPerS = cadenceRpm / 60;
      const previousCount = Math.floor(revolutions);
      timeS += elapsedS;
      revolutions += revolutionsPerS * elapsedS;
      const count = Math.floor(revolutions);
      if (count > previousCount) lastRevolutionS = timeS - (revolutions - count) / revolutionsPerS;
      // Flags 0x0020: power, then crank revolutions and the time of the last one.
      const values = [
        0x0020,
        powerW * METER_POWER_RATIO,
        count,
        lastRevolutionS * CRANK_TICKS_PER_S,
      ];
      return [CHARACTERISTIC.cyclingPower, values.flatMap(encodeUint16)];
    },
    handleWrite: ([opcode]) => [
      CHARACTERISTIC.cyclingPowerControl,
      [0x20, opcode, 0x01, ...encodeUint16(METER_ZERO_OFFSET)],
    ],
  };
}

/** @returns {Peripheral} */
export function createHeartRateStrap() {
  return {
    id: 'heartRate',
    name: 'Heart Rate Strap 07D9',
    serviceUuids: [SERVICE.heartRate],
    valueByUuid: { [CHARACTERISTIC.heartRate]: null },
    // Flags 0x06: an 8-bit rate, with skin contact detected.
    measure: ({ heartRateBpm }) => [CHARACTERISTIC.heartRate, [0x06, Math.round(heartRateBpm)]],
  };
}

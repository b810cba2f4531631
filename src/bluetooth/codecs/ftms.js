import { decodeFields, encodeFields, isBitSet } from './fields.js';
import { SIMULATED_ROAD } from './road.js';

const OPCODE = { requestControl: 0x00, setPower: 0x05, start: 0x07, setSimulation: 0x11 };
const RESPONSE_CODE = 0x80;
const RESULT_SUCCESS = 1;
const STATUS_CONTROL_LOST = 0xff;
const TARGET_FEATURE_BIT = { power: 3, simulation: 13 };

const INDOOR_BIKE_DATA = [
  { name: 'flags', type: 'u16' },
  // Bit 0 means "more data", so it is the one flag whose field is present when it is clear.
  { name: 'speedKmh', type: 'u16', scale: 100, unlessBit: 0 },
  { name: 'averageSpeedKmh', type: 'u16', scale: 100, ifBit: 1 },
  { name: 'cadenceRpm', type: 'u16', scale: 2, ifBit: 2 },
  { name: 'averageCadenceRpm', type: 'u16', scale: 2, ifBit: 3 },
  { name: 'distanceM', type: 'u24', ifBit: 4 },
  { name: 'resistanceLevel', type: 's16', ifBit: 5 },
  { name: 'powerW', type: 's16', ifBit: 6 },
  { name: 'averagePowerW', type: 's16', ifBit: 7 },
  { name: 'energyKcal', type: 'u16', ifBit: 8 },
  { name: 'energyKcalPerHour', type: 'u16', ifBit: 8 },
  { name: 'energyKcalPerMinute', type: 'u8', ifBit: 8 },
  { name: 'heartRateBpm', type: 'u8', ifBit: 9 },
  { name: 'metabolicEquivalent', type: 'u8', scale: 10, ifBit: 10 },
  { name: 'elapsedS', type: 'u16', ifBit: 11 },
  { name: 'remainingS', type: 'u16', ifBit: 12 },
];

const FEATURES = [
  { name: 'machineBits', type: 'u32' },
  { name: 'targetBits', type: 'u32' },
];

const POWER_RANGE = [
  { name: 'minW', type: 's16' },
  { name: 'maxW', type: 's16' },
  { name: 'incrementW', type: 'u16' },
];

const TARGET_POWER = [{ name: 'powerW', type: 's16' }];

const SIMULATION = [
  { name: 'windMps', type: 's16', scale: 1000 },
  { name: 'gradePct', type: 's16', scale: 100 },
  { name: 'rollingResistance', type: 'u8', scale: 10_000 },
  { name: 'windResistanceKgPerM', type: 'u8', scale: 100 },
];

/** The Fitness Machine Service. Each decoder returns null for a malformed packet. */
export const ftms = {
  /** @type {(bytes: Uint8Array) => Record<string, number> | null} */
  decodeBikeData: (bytes) => decodeFields(INDOOR_BIKE_DATA, bytes),

  /** @type {(bytes: Uint8Array) => { minW: number, maxW: number, incrementW: number } | null} */
  decodePowerRange: (bytes) => decodeFields(POWER_RANGE, bytes),

  /** @type {(bytes: Uint8Array) => { hasErg: boolean, hasSimulation: boolean } | null} */
  decodeFeatures(bytes) {
    const features = decodeFields(FEATURES, bytes);
    if (!features) return null;
    return {
      hasErg: isBitSet(features.targetBits, TARGET_FEATURE_BIT.power),
      hasSimulation: isBitSet(features.targetBits, TARGET_FEATURE_BIT.simulation),
    };
  },

  /** @type {(bytes: Uint8Array) => import('../commandQueue.js').Response | null} */
  decodeResponse([code, opcode, result]) {
    if (code !== RESPONSE_CODE || result === undefined) return null;
    return { opcode, isSuccess: result === RESULT_SUCCESS };
  },

  /** @type {(statusBytes: Uint8Array) => boolean} */
  isControlLost: ([status]) => status === STATUS_CONTROL_LOST,

  /** @type {() => Uint8Array} */
  encodeRequestControl: () => Uint8Array.of(OPCODE.requestControl),

  /** @type {() => Uint8Array} */
  encodeStart: () => Uint8Array.of(OPCODE.start),

  /** @type {(powerW: number) => Uint8Array} */
  encodePower: (powerW) =>
    Uint8Array.of(OPCODE.setPower, ...encodeFields(TARGET_POWER, { powerW })),

  /** @type {(gradePct: number) => Uint8Array} */
  encodeGrade: (gradePct) =>
    Uint8Array.of(
      OPCODE.setSimulation,
      ...encodeFields(SIMULATION, { ...SIMULATED_ROAD, gradePct }),
    ),
};

import { decodeFields, isBitSet } from './fields.js';

const ZERO_OFFSET_OPCODE = 0x0c;
const POWER_RESPONSE_CODE = 0x20;
const RESULT_SUCCESS = 1;
const CONTACT_BIT = { detected: 1, supported: 2 };

// Crank times are in ticks of 1/1024 s. The fields that follow the crank data are not needed.
const CYCLING_POWER = [
  { name: 'flags', type: 'u16' },
  { name: 'powerW', type: 's16' },
  { name: 'balancePct', type: 'u8', scale: 2, ifBit: 0 },
  { name: 'torqueNm', type: 'u16', scale: 32, ifBit: 2 },
  { name: 'wheelRevolutions', type: 'u32', ifBit: 4 },
  { name: 'wheelTicks', type: 'u16', ifBit: 4 },
  { name: 'crankRevolutions', type: 'u16', ifBit: 5 },
  { name: 'crankTicks', type: 'u16', ifBit: 5 },
];

const SPEED_AND_CADENCE = [
  { name: 'flags', type: 'u8' },
  { name: 'wheelRevolutions', type: 'u32', ifBit: 0 },
  { name: 'wheelTicks', type: 'u16', ifBit: 0 },
  { name: 'crankRevolutions', type: 'u16', ifBit: 1 },
  { name: 'crankTicks', type: 'u16', ifBit: 1 },
];

// Energy and RR intervals follow the rate and are not needed.
const HEART_RATE = [
  { name: 'flags', type: 'u8' },
  { name: 'heartRateBpm', type: 'u8', unlessBit: 0 },
  { name: 'heartRateBpm', type: 'u16', ifBit: 0 },
];

const ZERO_OFFSET_RESULT = [{ name: 'offset', type: 's16' }];

/** The power, cadence and heart-rate services. Each decoder returns null for a malformed packet. */
export const sensors = {
  /** @type {(bytes: Uint8Array) => Record<string, number> | null} */
  decodePower: (bytes) => decodeFields(CYCLING_POWER, bytes),

  /** @type {(bytes: Uint8Array) => Record<string, number> | null} */
  decodeCadence: (bytes) => decodeFields(SPEED_AND_CADENCE, bytes),

  /** @type {(bytes: Uint8Array) => { heartRateBpm: number, isContactLost: boolean } | null} */
  decodeHeartRate(bytes) {
    const packet = decodeFields(HEART_RATE, bytes);
    if (!packet) return null;
    const { flags, heartRateBpm } = packet;
    const isContactLost =
      isBitSet(flags, CONTACT_BIT.supported) && !isBitSet(flags, CONTACT_BIT.detected);
    return { heartRateBpm, isContactLost };
  },

  /** @type {(bytes: Uint8Array) => import('../commandQueue.js').Response | null} */
  decodePowerResponse(bytes) {
    const [code, opcode, result] = bytes;
    if (code !== POWER_RESPONSE_CODE || result === undefined) return null;
    const parameters = decodeFields(ZERO_OFFSET_RESULT, bytes.subarray(3));
    return { opcode, isSuccess: result === RESULT_SUCCESS, ...parameters };
  },

  /** @type {() => Uint8Array} */
  encodeZeroOffset: () => Uint8Array.of(ZERO_OFFSET_OPCODE),
};

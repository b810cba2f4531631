import { decodeFields, encodeFields } from './fields.js';
import { SIMULATED_ROAD } from './road.js';

const SYNC_BYTE = 0xa4;
/** Sync byte, payload length, "acknowledged data" and ANT channel. */
const SENT_HEADER = [SYNC_BYTE, 0x09, 0x4f, 0x05];
const PAGE_BYTE_COUNT = 8;
const FRAME_BYTE_COUNT = SENT_HEADER.length + PAGE_BYTE_COUNT + 1;
const UNUSED_BYTE = 0xff;
const INVALID_CADENCE_RPM = 0xff;
/** Power has 12 bits, and all of them set means "invalid". */
const POWER_MASK = 0xfff;
const GRADE_OFFSET_PCT = 200;

const TRAINER_DATA_PAGE_NUMBER = 0x19;
const TRAINER_DATA = [
  { name: 'pageNumber', type: 'u8' },
  { name: 'eventCount', type: 'u8' },
  { name: 'cadenceRpm', type: 'u8' },
  { name: 'accumulatedPowerW', type: 'u16' },
  { name: 'powerAndStatus', type: 'u16' },
];

const TARGET_POWER_PAGE = {
  pageNumber: 0x31,
  offset: 6,
  fields: [{ name: 'powerW', type: 'u16', scale: 4 }],
};

const TRACK_RESISTANCE_PAGE = {
  pageNumber: 0x33,
  offset: 5,
  fields: [
    { name: 'offsetGradePct', type: 'u16', scale: 100 },
    { name: 'rollingResistance', type: 'u8', scale: 20_000 },
  ],
};

const USER_CONFIGURATION_PAGE = {
  pageNumber: 0x37,
  offset: 1,
  fields: [{ name: 'riderMassKg', type: 'u16', scale: 100 }],
};

const calculateChecksum = (bytes) => bytes.reduce((checksum, byte) => checksum ^ byte, 0);

function encodeFrame({ pageNumber, offset, fields }, values) {
  const page = new Uint8Array(PAGE_BYTE_COUNT).fill(UNUSED_BYTE);
  page[0] = pageNumber;
  page.set(encodeFields(fields, values), offset);
  const body = [...SENT_HEADER, ...page];
  return Uint8Array.of(...body, calculateChecksum(body));
}

function isValidFrame(bytes) {
  return (
    bytes.length === FRAME_BYTE_COUNT &&
    bytes[0] === SYNC_BYTE &&
    calculateChecksum(bytes.subarray(0, -1)) === bytes[FRAME_BYTE_COUNT - 1]
  );
}

/** ANT+ FE-C frames, as Tacx trainers carry them over Bluetooth. */
export const fec = {
  /**
   * @param {Uint8Array} bytes
   * @returns {{ powerW?: number, cadenceRpm?: number } | null} Null for any other page, and for a
   *   malformed frame.
   */
  decodeTrainerData(bytes) {
    if (!isValidFrame(bytes)) return null;
    const page = decodeFields(TRAINER_DATA, bytes.subarray(SENT_HEADER.length));
    if (page.pageNumber !== TRAINER_DATA_PAGE_NUMBER) return null;
    const powerW = page.powerAndStatus & POWER_MASK;
    return {
      ...(powerW !== POWER_MASK && { powerW }),
      ...(page.cadenceRpm !== INVALID_CADENCE_RPM && { cadenceRpm: page.cadenceRpm }),
    };
  },

  /** @type {(powerW: number) => Uint8Array} */
  encodePower: (powerW) => encodeFrame(TARGET_POWER_PAGE, { powerW }),

  /** @type {(gradePct: number) => Uint8Array} */
  encodeGrade: (gradePct) =>
    encodeFrame(TRACK_RESISTANCE_PAGE, {
      ...SIMULATED_ROAD,
      offsetGradePct: gradePct + GRADE_OFFSET_PCT,
    }),

  /** @type {(riderMassKg: number) => Uint8Array} */
  encodeRiderMass: (riderMassKg) => encodeFrame(USER_CONFIGURATION_PAGE, { riderMassKg }),
};

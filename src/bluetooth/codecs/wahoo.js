import { encodeFields } from './fields.js';
import { SIMULATED_ROAD } from './road.js';

const OPCODE = { unlock: 0x20, setPower: 0x42, setSimulation: 0x43, setGrade: 0x46 };
const UNLOCK_CODE = [0xee, 0xfc];
const RESULT_SUCCESS = 1;

const TARGET_POWER = [{ name: 'powerW', type: 'u16' }];

const SIMULATION = [
  { name: 'massKg', type: 'u16', scale: 100 },
  { name: 'rollingResistance', type: 'u16', scale: 10_000 },
  { name: 'windResistanceKgPerM', type: 'u16', scale: 1000 },
];

// Grades of -100% to 100% span the whole range of the integer.
const GRADE = [{ name: 'offsetGrade', type: 'u16', scale: 32_768 }];

/** The control protocol of Wahoo trainers whose firmware predates FTMS. */
export const wahoo = {
  /** @type {(bytes: Uint8Array) => import('../commandQueue.js').Response | null} */
  decodeResponse: ([result, opcode]) =>
    opcode === undefined ? null : { opcode, isSuccess: result === RESULT_SUCCESS },

  /** @type {() => Uint8Array} */
  encodeUnlock: () => Uint8Array.of(OPCODE.unlock, ...UNLOCK_CODE),

  /** @type {(powerW: number) => Uint8Array} */
  encodePower: (powerW) =>
    Uint8Array.of(OPCODE.setPower, ...encodeFields(TARGET_POWER, { powerW })),

  /** @type {(massKg: number) => Uint8Array} */
  encodeSimulation: (massKg) =>
    Uint8Array.of(OPCODE.setSimulation, ...encodeFields(SIMULATION, { ...SIMULATED_ROAD, massKg })),

  /** @type {(gradePct: number) => Uint8Array} */
  encodeGrade: (gradePct) =>
    Uint8Array.of(OPCODE.setGrade, ...encodeFields(GRADE, { offsetGrade: gradePct / 100 + 1 })),
};

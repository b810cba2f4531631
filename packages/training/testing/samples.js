/** @import { RideSamples } from '../src/ride/types.js' */

/**
 * @param {...[durationS: number, value: number | null]} blocks
 * @returns {(number | null)[]} One value a second.
 */
export function buildChannel(...blocks) {
  return blocks.flatMap(([durationS, value]) => new Array(durationS).fill(value));
}

/**
 * @param {Partial<RideSamples>} fields
 * @returns {RideSamples}
 */
export function buildSamples(fields) {
  return {
    powerW: null,
    heartRateBpm: null,
    cadenceRpm: null,
    altitudeM: null,
    resumeIndexes: [],
    ...fields,
  };
}

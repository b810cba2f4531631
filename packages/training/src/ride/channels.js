/** @import { RideSamples } from './types.js' */

export const CHANNEL_KEYS = ['powerW', 'heartRateBpm', 'cadenceRpm', 'altitudeM'];

/**
 * @param {RideSamples} samples
 * @returns {number} The seconds that `samples` covers, or 0 without any channel.
 */
export function countSamples(samples) {
  return Math.max(...[...CHANNEL_KEYS, 'distanceM'].map((key) => samples[key]?.length ?? 0));
}

/**
 * @param {(number | null)[] | null} values
 * @returns {number | null} The mean of the measured values, or null without any.
 */
export function calculateMean(values) {
  let sum = 0;
  let count = 0;
  for (const value of values ?? []) {
    if (value === null) continue;
    sum += value;
    count += 1;
  }
  return count > 0 ? sum / count : null;
}

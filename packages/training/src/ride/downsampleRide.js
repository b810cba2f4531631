import { roundNumber } from '../units.js';
import { calculateMean, countSamples } from './channels.js';

/** @import { RideSamples } from './types.js' */

/**
 * @param {RideSamples} samples
 * @param {number} maxPointCount
 * @returns {Omit<RideSamples, 'resumeIndexes'> & { stepS: number }} For charts: each point is the
 *   mean of `stepS` seconds, or null where the sensor gave nothing.
 */
export function downsampleRide(samples, maxPointCount) {
  const stepS = Math.max(1, Math.ceil(countSamples(samples) / maxPointCount));
  return {
    stepS,
    powerW: averageSteps(samples.powerW, stepS, 0),
    heartRateBpm: averageSteps(samples.heartRateBpm, stepS, 0),
    cadenceRpm: averageSteps(samples.cadenceRpm, stepS, 0),
    altitudeM: averageSteps(samples.altitudeM, stepS, 1),
  };
}

function averageSteps(values, stepS, digitCount) {
  if (!values) return null;
  return Array.from({ length: Math.ceil(values.length / stepS) }, (_, index) => {
    const mean = calculateMean(values.slice(index * stepS, (index + 1) * stepS));
    return mean === null ? null : roundNumber(mean, digitCount);
  });
}

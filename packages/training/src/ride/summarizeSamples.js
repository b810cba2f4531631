import { calculateNormalizedPower } from '../load/intensity.js';
import { calculateMean, countSamples } from './channels.js';

/** @import { RideSamples } from './types.js' */

/**
 * @param {RideSamples} samples
 * @returns {{ durationS: number, avgPowerW: number | null, normPowerW: number | null,
 *   maxPowerW: number | null, hrAvg: number | null, maxHr: number | null,
 *   avgCadenceRpm: number | null }} Whole numbers. Coasting counts for power but not for cadence.
 */
export function summarizeSamples(samples) {
  const { powerW, heartRateBpm, cadenceRpm } = samples;
  return {
    durationS: countSamples(samples),
    avgPowerW: roundMeasured(calculateMean(powerW)),
    normPowerW: roundMeasured(powerW && calculateNormalizedPower(powerW)),
    maxPowerW: roundMeasured(findMax(powerW)),
    hrAvg: roundMeasured(calculateMean(heartRateBpm)),
    maxHr: roundMeasured(findMax(heartRateBpm)),
    avgCadenceRpm: roundMeasured(calculateMean(cadenceRpm && cadenceRpm.filter(Boolean))),
  };
}

function findMax(values) {
  return values && values.reduce((max, value) => Math.max(max, value ?? 0), 0);
}

function roundMeasured(value) {
  return Math.round(value ?? 0) || null;
}

import { calculateThresholdPace, isInRange, LIMITS, RACE_DISTANCES_M } from '@peakward/training';

/**
 * @typedef {object} PaceValues
 * @property {'current' | 'manual' | 'result' | 'later'} paceSource
 * @property {number | null} thresholdPaceSPerKm Applies to the sources 'current' and 'manual'.
 * @property {number | null} resultDistanceM
 * @property {number | null} resultDurationS
 */

export const EMPTY_RESULT = { resultDistanceM: RACE_DISTANCES_M.fiveK, resultDurationS: null };

/**
 * @param {PaceValues} values
 * @returns {number | null} Null for "estimate later", and for an incomplete or implausible result.
 */
export function toThresholdPace(values) {
  const { paceSource, resultDistanceM: distanceM, resultDurationS: durationS } = values;
  if (paceSource === 'later') return null;
  if (paceSource !== 'result') return values.thresholdPaceSPerKm;
  if (!durationS || !isInRange(distanceM, LIMITS.runResultDistanceM)) return null;
  const paceSPerKm = calculateThresholdPace({ distanceM, durationS });
  return isInRange(paceSPerKm, LIMITS.thresholdPaceSPerKm) ? paceSPerKm : null;
}

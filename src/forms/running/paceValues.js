import { calculateThresholdPace, isInRange, LIMITS, RACE_DISTANCES_M } from '@peakward/training';

/**
 * @typedef {object} PaceValues
 * @property {'current' | 'manual' | 'result' | 'later'} paceSource
 * @property {number | null} thresholdPaceSPerKm Applies to the sources 'current' and 'manual'.
 * @property {number | null} resultDistanceM
 * @property {{ hours: string, minutes: string, seconds: string }} resultTime As typed.
 */

/** @type {Pick<PaceValues, 'resultDistanceM' | 'resultTime'>} */
export const EMPTY_RESULT = {
  resultDistanceM: RACE_DISTANCES_M.fiveK,
  resultTime: { hours: '', minutes: '', seconds: '' },
};

/**
 * @param {PaceValues['resultTime']} time A blank part is 0. Without hours, minutes may exceed 59.
 * @returns {number} Seconds, or NaN for text that is not a time.
 */
export function parseResultTime(time) {
  const [hours, minutes, seconds] = [time.hours, time.minutes, time.seconds].map((text) =>
    /^\d*$/.test(text.trim()) ? Number(text) : NaN,
  );
  if (seconds >= 60 || (hours > 0 && minutes >= 60)) return NaN;
  return hours * 3600 + minutes * 60 + seconds;
}

/**
 * @param {PaceValues} values
 * @returns {number | null} Null for "estimate later", and while the result is incomplete or implausible.
 */
export function toThresholdPace({ paceSource, thresholdPaceSPerKm, resultDistanceM, resultTime }) {
  if (paceSource === 'later') return null;
  if (paceSource !== 'result') return thresholdPaceSPerKm;
  const durationS = parseResultTime(resultTime);
  if (!durationS || !isInRange(resultDistanceM, LIMITS.runResultDistanceM)) return null;
  const paceSPerKm = calculateThresholdPace({ distanceM: resultDistanceM, durationS });
  return isInRange(paceSPerKm, LIMITS.thresholdPaceSPerKm) ? paceSPerKm : null;
}

export const MINUTE_S = 60;
export const HOUR_S = 3600;
export const KILOMETER_M = 1000;

/** Session durations are multiples of this, as a coach would write them. */
export const DURATION_STEP_S = 5 * MINUTE_S;

/**
 * @param {number} durationS
 * @returns {number} The largest multiple of DURATION_STEP_S that is at most `durationS`.
 */
export function floorDuration(durationS) {
  return Math.floor(durationS / DURATION_STEP_S) * DURATION_STEP_S;
}

/**
 * @param {number} durationS
 * @returns {number} The smallest multiple of DURATION_STEP_S that is at least `durationS`.
 */
export function ceilDuration(durationS) {
  return Math.ceil(durationS / DURATION_STEP_S) * DURATION_STEP_S;
}

/**
 * @param {number} durationS
 * @returns {number} `durationS` rounded down to whole minutes.
 */
export function floorToMinutes(durationS) {
  return Math.floor(durationS / MINUTE_S) * MINUTE_S;
}

/**
 * @param {number} value
 * @param {number} [digitCount]
 * @returns {number} Never -0, which would not survive JSON.
 */
export function roundNumber(value, digitCount = 0) {
  const scale = 10 ** digitCount;
  return Math.round(value * scale) / scale + 0;
}

/**
 * @param {number} value
 * @param {number} min
 * @param {number} max Takes precedence when it is below `min`.
 * @returns {number}
 */
export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

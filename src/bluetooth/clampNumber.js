/**
 * @param {number} value
 * @param {number} min
 * @param {number} max
 * @returns {number}
 */
export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

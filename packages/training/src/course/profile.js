import { clampNumber } from '../units.js';

/** @import { Profile } from './types.js' */

/**
 * @param {Profile} profile
 * @returns {number} The distance between two altitudes.
 */
export function getStepM({ distanceM, altitudesM }) {
  return distanceM / (altitudesM.length - 1);
}

/**
 * @param {Profile} profile
 * @param {number} atM Clamped to the course.
 * @returns {number}
 */
export function interpolateAltitudeM(profile, atM) {
  const { altitudesM } = profile;
  const position = clampNumber(atM / getStepM(profile), 0, altitudesM.length - 1);
  const index = Math.min(Math.floor(position), altitudesM.length - 2);
  return altitudesM[index] + (altitudesM[index + 1] - altitudesM[index]) * (position - index);
}

/**
 * Cuts a part of the course into slices of equal length.
 *
 * @param {Profile} profile
 * @param {{ startM: number, lengthM: number }} section
 * @param {number} sliceCount
 * @returns {{ startM: number, lengthM: number, grade: number }[]} A `grade` of 0.07 is 7%.
 */
export function sliceProfile(profile, section, sliceCount) {
  const lengthM = section.lengthM / sliceCount;
  return Array.from({ length: sliceCount }, (_, index) => {
    const startM = section.startM + index * lengthM;
    const riseM =
      interpolateAltitudeM(profile, startM + lengthM) - interpolateAltitudeM(profile, startM);
    return { startM, lengthM, grade: riseM / lengthM };
  });
}

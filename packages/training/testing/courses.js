import { findClimbs } from '../src/index.js';

const STEP_M = 50;

/**
 * @param {...[lengthM: number, gradePct: number]} sections Lengths are multiples of 50 m.
 * @returns {import('../src/course/types.js').Course & { id: string }}
 */
export function buildCourse(...sections) {
  const altitudesM = [500];
  let ascentM = 0;
  for (const [lengthM, gradePct] of sections) {
    for (let atM = 0; atM < lengthM; atM += STEP_M) {
      altitudesM.push(altitudesM.at(-1) + (STEP_M * gradePct) / 100);
    }
    ascentM += Math.max(0, (lengthM * gradePct) / 100);
  }
  const profile = { distanceM: (altitudesM.length - 1) * STEP_M, altitudesM };
  return { id: 'course-1', ...profile, ascentM, climbs: findClimbs(profile) };
}

/**
 * @param {number} distanceM
 * @returns {import('../src/course/types.js').Course & { id: string }}
 */
export function buildCourseWithoutElevation(distanceM) {
  return { id: 'course-2', distanceM, ascentM: null, altitudesM: null, climbs: [] };
}

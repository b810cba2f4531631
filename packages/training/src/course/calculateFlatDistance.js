import { clampNumber } from '../units.js';
import { sliceProfile } from './profile.js';

/** The range of grades that Minetti et al. measured. */
const MAX_GRADE = 0.45;

/**
 * The energy cost halves on a descent of 20%, but no runner doubles their speed there. This floor is
 * the product's own rule.
 */
const MIN_COST_SHARE = 0.9;

// The energy cost of running, in J per kg and metre, by Minetti et al. (2002).
function calculateEnergyCost(grade) {
  return (
    155.4 * grade ** 5 -
    30.4 * grade ** 4 -
    43.3 * grade ** 3 +
    46.3 * grade ** 2 +
    19.5 * grade +
    3.6
  );
}

function calculateCostShare(grade) {
  const cost = calculateEnergyCost(clampNumber(grade, -MAX_GRADE, MAX_GRADE));
  return Math.max(cost / calculateEnergyCost(0), MIN_COST_SHARE);
}

/**
 * @param {import('./types.js').Course} course
 * @returns {number} The flat distance that costs a runner as much as `course`. Without elevation,
 *   the course's own distance.
 */
export function calculateFlatDistanceM(course) {
  const { distanceM, altitudesM } = course;
  if (!altitudesM) return distanceM;
  return sliceProfile(course, { startM: 0, lengthM: distanceM }, altitudesM.length - 1).reduce(
    (sumM, { lengthM, grade }) => sumM + lengthM * calculateCostShare(grade),
    0,
  );
}

import { correctEstimate, createEstimate, getInnovation, predictEstimate } from './kalman.js';
import { toCoordinate, toPlanePoint } from './plane.js';

/** @import { Coordinate, Fix } from './types.js' */

/** After this long without an accepted fix, the filter starts again. */
export const MAX_FIX_GAP_MS = 15_000;

/** A less accurate fix is ignored. */
const MAX_ACCURACY_M = 25;
/** A first fix may be cached or wrong, so a position needs this many that agree. */
const MIN_FIX_COUNT = 3;
/** A fix this many standard deviations from the prediction is a jump. */
const JUMP_DEVIATION_COUNT = 4;

// The prediction loses certainty while a jump lasts, so the jump's later fixes are recognised by
// being nearer to it than to the prediction.
function isJump({ eastM, northM, variance }, previousJump) {
  const offsetM = Math.hypot(eastM, northM);
  if (offsetM > JUMP_DEVIATION_COUNT * Math.sqrt(variance)) return true;
  if (!previousJump) return false;
  return Math.hypot(eastM - previousJump.eastM, northM - previousJump.northM) < offsetM / 2;
}

/**
 * @param {{ accelerationVariance: number, typicalSpeedMps: number }} motion
 * @returns {(fix: Fix) => { position: Coordinate, speedMps: number } | null} Smooths each fix, or
 *   gives null for one that is inaccurate, repeated, a jump, or not yet confirmed.
 */
export function createFixFilter({ accelerationVariance, typicalSpeedMps }) {
  // The plane's origin follows the position, so that a long route does not distort it.
  let position = null;
  let estimate = null;
  let jump = null;

  function restartAt({ latitude, longitude, timeMs, accuracyM }) {
    position = { latitude, longitude };
    estimate = createEstimate({ eastM: 0, northM: 0, timeMs, accuracyM }, typicalSpeedMps);
    jump = null;
    return null;
  }

  return function filterFix(fix) {
    const { timeMs, accuracyM } = fix;
    const elapsedMs = estimate ? timeMs - estimate.timeMs : Infinity;
    if (accuracyM > MAX_ACCURACY_M || elapsedMs === 0) return null;
    if (elapsedMs < 0 || elapsedMs > MAX_FIX_GAP_MS) return restartAt(fix);

    const predictedEstimate = predictEstimate(estimate, timeMs, accelerationVariance);
    const innovation = getInnovation(predictedEstimate, {
      ...toPlanePoint(position, fix),
      accuracyM,
    });
    jump = isJump(innovation, jump) ? innovation : null;
    if (jump) return estimate.fixCount < MIN_FIX_COUNT ? restartAt(fix) : null;

    const correctedEstimate = correctEstimate(predictedEstimate, innovation);
    position = toCoordinate(position, correctedEstimate);
    estimate = { ...correctedEstimate, eastM: 0, northM: 0 };
    if (estimate.fixCount < MIN_FIX_COUNT) return null;
    return { position, speedMps: Math.hypot(estimate.eastMps, estimate.northMps) };
  };
}

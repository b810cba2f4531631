import { measureDistanceM } from './plane.js';

/** @import { Coordinate } from './types.js' */

const STOP_AFTER_MS = 4000;
/** Movement below the stop speed, as up a steep path, ends a stop after this many radii. */
const SLOW_RESTART_RADIUS_COUNT = 3;

/**
 * A stop begins when the speed stays low or, since a speed derived from positions is noisy, when
 * the position stays within `stopRadiusM`. It ends only once the position has left that radius,
 * because a position drifts while the phone is still.
 *
 * @param {{ stopSpeedMps: number, stopRadiusM: number }} motion
 * @returns {(position: Coordinate, speedMps: number, timeMs: number) => boolean} Whether stopped.
 */
export function createStopDetector({ stopSpeedMps, stopRadiusM }) {
  const maxDwellMs = (stopRadiusM / stopSpeedMps) * 1000;
  let isStopped = false;
  let center = null;
  let centerMs = null;
  let fastMs = null;

  function moveCenter(position, timeMs) {
    center = position;
    centerMs = timeMs;
  }

  return function detectStop(position, speedMps, timeMs) {
    const isFast = speedMps >= stopSpeedMps;
    const radiusM = stopRadiusM * (isStopped && !isFast ? SLOW_RESTART_RADIUS_COUNT : 1);
    const hasLeft = center === null || measureDistanceM(center, position) >= radiusM;
    if (isStopped && !hasLeft) return true;

    if (isFast || isStopped || center === null) fastMs = timeMs;
    if (hasLeft) moveCenter(position, timeMs);
    isStopped = timeMs - fastMs >= STOP_AFTER_MS || timeMs - centerMs >= maxDwellMs;
    if (isStopped) moveCenter(position, timeMs);
    return isStopped;
  };
}

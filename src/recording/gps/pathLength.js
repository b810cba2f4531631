import { measureDistanceM, toCoordinate, toPlanePoint } from './plane.js';

/** @import { Coordinate } from './types.js' */

/** Bounds the work for each position on a straight road. */
const MAX_OPEN_POSITION_COUNT = 40;

// Measures to the segment, not to its line, so that a U-turn counts as a corner.
function measureOffsetM(point, end) {
  const lengthSquared = end.eastM ** 2 + end.northM ** 2;
  const product = point.eastM * end.eastM + point.northM * end.northM;
  const share = lengthSquared > 0 ? Math.min(Math.max(product / lengthSquared, 0), 1) : 0;
  return Math.hypot(point.eastM - share * end.eastM, point.northM - share * end.northM);
}

function calculateCentroid(positions) {
  const points = positions.map((position) => toPlanePoint(positions[0], position));
  const calculateMean = (axis) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return toCoordinate(positions[0], {
    eastM: calculateMean('eastM'),
    northM: calculateMean('northM'),
  });
}

/**
 * Measures a path in straight segments, each ending where the path turns away from it. Summing
 * every step would add the noise to the length, and segments of a fixed length would cut corners.
 *
 * @param {Coordinate} start
 * @param {{ startM: number, meanWindowMs: number }} options `startM` is the length so far. Each
 *   vertex is the mean of the positions in `meanWindowMs`.
 * @returns {{ addPosition: (position: Coordinate, timeMs: number, toleranceM: number) => number }}
 *   Gives the length up to `position`. An offset within `toleranceM` is noise rather than a corner.
 */
export function createPathLength(start, { startM, meanWindowMs }) {
  let closedM = startM;
  let recentPositions = [];
  let openPositions = [start];

  function findCornerIndex(toleranceM) {
    const points = openPositions.map((position) => toPlanePoint(openPositions[0], position));
    const offsetsM = points.map((point) => measureOffsetM(point, points.at(-1)));
    const maxOffsetM = Math.max(...offsetsM);
    if (maxOffsetM > toleranceM) return offsetsM.indexOf(maxOffsetM);
    return points.length > MAX_OPEN_POSITION_COUNT ? MAX_OPEN_POSITION_COUNT / 2 : 0;
  }

  return {
    addPosition(position, timeMs, toleranceM) {
      recentPositions = [...recentPositions, { ...position, timeMs }].filter(
        (recent) => timeMs - recent.timeMs < meanWindowMs,
      );
      openPositions.push(calculateCentroid(recentPositions));
      const cornerIndex = findCornerIndex(toleranceM);
      closedM += measureDistanceM(openPositions[0], openPositions[cornerIndex]);
      openPositions = openPositions.slice(cornerIndex);
      return closedM + measureDistanceM(openPositions[0], position);
    },
  };
}

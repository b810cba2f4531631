/** @import { PlanePoint } from '../../../src/recording/gps/types.js' */

const CURVE_POINT_COUNT = 2000;

/**
 * @param {[eastM: number, northM: number][]} vertices Of a closed loop.
 * @returns {(distanceM: number) => PlanePoint} The point at a distance along it, lap after lap.
 */
export function createLoop(vertices) {
  const points = [...vertices, vertices[0]];
  const endsM = [0];
  points.slice(1).forEach(([eastM, northM], index) => {
    endsM.push(endsM[index] + Math.hypot(eastM - points[index][0], northM - points[index][1]));
  });

  return function getPoint(distanceM) {
    const lapM = distanceM % endsM.at(-1);
    const index = endsM.findIndex((endM) => endM > lapM);
    const share = (lapM - endsM[index - 1]) / (endsM[index] - endsM[index - 1]);
    const interpolateAxis = (axis) =>
      points[index - 1][axis] * (1 - share) + points[index][axis] * share;
    return { eastM: interpolateAxis(0), northM: interpolateAxis(1) };
  };
}

function createPolarLoop(getRadiusM) {
  return createLoop(
    Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / CURVE_POINT_COUNT;
      return [getRadiusM(angle) * Math.cos(angle), getRadiusM(angle) * Math.sin(angle)];
    }),
  );
}

/** About 4 km of winding paths. */
export const parkLoop = createPolarLoop(
  (angle) =>
    480 + 130 * Math.sin(2 * angle + 1) + 70 * Math.sin(5 * angle) + 22 * Math.sin(13 * angle),
);

/** @import { Coordinate, PlanePoint } from './types.js' */

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS_PER_DEGREE = Math.PI / 180;

// The WGS 84 ellipsoid. A sphere would be off by up to 0.5%.
function getMetersPerDegree(latitude) {
  const radians = latitude * RADIANS_PER_DEGREE;
  const factor = 1 - ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const normalM = (EQUATORIAL_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(factor);
  return {
    east: normalM * Math.cos(radians),
    north: (normalM * (1 - ECCENTRICITY_SQUARED)) / factor,
  };
}

const wrapLongitude = (degrees) => ((degrees + 540) % 360) - 180;

/**
 * @param {Coordinate} origin
 * @param {Coordinate} coordinate Within a few kilometres of `origin`.
 * @returns {PlanePoint}
 */
export function toPlanePoint(origin, { latitude, longitude }) {
  const { east, north } = getMetersPerDegree(origin.latitude);
  return {
    eastM: wrapLongitude(longitude - origin.longitude) * east,
    northM: (latitude - origin.latitude) * north,
  };
}

/**
 * @param {Coordinate} origin
 * @param {PlanePoint} point
 * @returns {Coordinate}
 */
export function toCoordinate(origin, { eastM, northM }) {
  const { east, north } = getMetersPerDegree(origin.latitude);
  return {
    latitude: origin.latitude + northM / north,
    longitude: wrapLongitude(origin.longitude + eastM / east),
  };
}

/**
 * @param {Coordinate} from
 * @param {Coordinate} to
 * @returns {number} In a straight line.
 */
export function measureDistanceM(from, to) {
  const { eastM, northM } = toPlanePoint(from, to);
  return Math.hypot(eastM, northM);
}

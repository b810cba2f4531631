import polyline from '@mapbox/polyline';
import { calculateSpeedKmh, KMH_PER_MPS } from '@peakward/training';
import { scaleLinear } from 'd3-scale';
import { getDistance } from 'geolib';

/** @import { Coordinate, GameRoute } from './routes/types.js' */

const SECTION_M = 1000;
/** Encoding a line rounds its points by about a metre. */
const WAYPOINT_TOLERANCE_M = 5;

/**
 * @param {GameRoute} route
 * @param {number} distanceM
 * @returns {number}
 */
export function getGradePct({ gradePctByKm }, distanceM) {
  return gradePctByKm[Math.min(Math.floor(distanceM / SECTION_M), gradePctByKm.length - 1)];
}

/**
 * @typedef {object} Section A kilometre of a route, or the part of one that ends it.
 * @property {number} startM
 * @property {number} endM
 * @property {number} gradePct
 * @property {number} startElevationM
 * @property {number} endElevationM
 */

/**
 * @param {GameRoute} route
 * @returns {Section[]}
 */
export function listSections(route) {
  let endElevationM = route.startElevationM;
  return route.gradePctByKm.map((gradePct, index) => {
    const startM = index * SECTION_M;
    const endM = Math.min(startM + SECTION_M, route.distanceM);
    const startElevationM = endElevationM;
    endElevationM += ((endM - startM) * gradePct) / 100;
    return { startM, endM, gradePct, startElevationM, endElevationM };
  });
}

/**
 * @param {GameRoute} route
 * @param {{ powerW: number, massKg: number }} rider `massKg` includes the bike.
 * @returns {number} The time for the whole route at a steady `powerW`.
 */
export function estimateRouteS(route, { powerW, massKg }) {
  return listSections(route).reduce((totalS, { startM, endM, gradePct }) => {
    const speedKmh = calculateSpeedKmh({ powerW, massKg, grade: gradePct / 100, surface: 'road' });
    return totalS + ((endM - startM) * KMH_PER_MPS) / speedKmh;
  }, 0);
}

function measureLine(coordinates) {
  let totalM = 0;
  return coordinates.map((point, index) => {
    if (index > 0) totalM += getDistance(coordinates[index - 1], point);
    return totalM;
  });
}

// Searches forwards only, because a loop passes the same place twice.
function findWaypointIndexes(coordinates, waypoints) {
  let previousIndex = -1;
  return waypoints.map((waypoint) => {
    previousIndex = coordinates.findIndex(
      (point, index) =>
        index > previousIndex && getDistance(point, waypoint) <= WAYPOINT_TOLERANCE_M,
    );
    return previousIndex;
  });
}

/**
 * The line is shorter than the road, so distances are stretched between waypoints.
 *
 * @param {GameRoute} route
 * @returns {{ coordinates: Coordinate[], locateRider: (distanceM: number) => Coordinate }}
 */
export function buildTrack({ line, waypoints }) {
  const coordinates = polyline
    .decode(line)
    .map(([latitude, longitude]) => ({ latitude, longitude }));
  const lineDistancesM = measureLine(coordinates);
  const toLineDistanceM = scaleLinear(
    waypoints.map(({ distanceM }) => distanceM),
    findWaypointIndexes(coordinates, waypoints).map((index) => lineDistancesM[index]),
  ).clamp(true);
  const toCoordinate = scaleLinear(lineDistancesM, coordinates);
  // d3 reuses the object that it returns.
  const locateRider = (distanceM) => ({ ...toCoordinate(toLineDistanceM(distanceM)) });
  return { coordinates, locateRider };
}

/**
 * @param {GameRoute} route
 * @param {number} distanceM
 * @returns {import('./routes/types.js').Picture} The last one passed, or else the first.
 */
export function findPictureAt({ pictures }, distanceM) {
  return pictures.findLast((picture) => picture.distanceM <= distanceM) ?? pictures[0];
}

import polyline from '@mapbox/polyline';
import { isInRange, LIMITS } from '@peakward/training';
import simplify from 'simplify-js';

/** @import { TrackPoint } from './types.js' */

/** A value outside its range is a sensor fault or a format's marker for "no value". */
export const POSITION_RANGES = {
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  altitudeM: { min: -499, max: 9_000 },
};

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

// Altitude is noisy: summing every rise of a recorded ride overstates its ascent by a third.
export const PROFILE_STEP_M = 10;
const SMOOTHING_STEP_COUNT = 10;

/** About 5 m, which a map of the whole ride cannot show. */
const ROUTE_TOLERANCE_DEGREES = 0.00005;
const MAX_ROUTE_INPUT_COUNT = 10_000;

/**
 * @param {TrackPoint[]} points One segment, in time order.
 * @returns {TrackPoint[]} Those with a `distanceM`: the device's own, else along the positions.
 */
export function addDistances(points) {
  if (points.some(({ distanceM }) => distanceM > 0)) {
    return points.filter(({ distanceM }) => distanceM !== null);
  }
  let distanceM = 0;
  return points.filter(hasPosition).map((point, index, located) => {
    if (index > 0) distanceM += calculateHaversineM(located[index - 1], point);
    return { ...point, distanceM };
  });
}

/**
 * @param {TrackPoint[][]} segments From `addDistances`.
 * @returns {number | null} Null without any distance.
 */
export function measureDistanceM(segments) {
  return sumValues(segments.map(measureSpanM)) || null;
}

/**
 * @param {TrackPoint[][]} segments From `addDistances`.
 * @returns {number | null} The rises of the profile, smoothed over about 200 m. Null without
 *   altitudes, or when wrong positions make the track longer than any ride.
 */
export function measureAscentM(segments) {
  const profiles = segments
    .map((points) => points.filter(({ altitudeM }) => altitudeM !== null))
    .filter((points) => points.length > 0);
  const lengthM = sumValues(profiles.map(measureSpanM));
  if (profiles.length === 0 || !isInRange(lengthM, LIMITS.activityDistanceM)) return null;
  const resampledProfiles = profiles.map((points) =>
    resampleTrack(points, 'altitudeM', PROFILE_STEP_M),
  );
  return sumValues(resampledProfiles.map((altitudesM) => sumRises(smoothProfile(altitudesM))));
}

/**
 * @param {TrackPoint[]} points In time order.
 * @returns {string | null} A simplified encoded polyline, or null without two positions.
 */
export function encodeRoute(points) {
  const locatedPoints = points.filter(hasPosition);
  if (locatedPoints.length < 2) return null;
  // Simplification takes quadratic time on a track that zigzags, so its input is bounded.
  const stride = Math.ceil(locatedPoints.length / MAX_ROUTE_INPUT_COUNT);
  const vertices = locatedPoints
    .filter((_, index) => index % stride === 0 || index === locatedPoints.length - 1)
    .map(({ latitude, longitude }) => ({ x: longitude, y: latitude }));
  return polyline.encode(simplify(vertices, ROUTE_TOLERANCE_DEGREES).map(({ x, y }) => [y, x]));
}

function measureSpanM(points) {
  const endM = points.reduce((maxM, { distanceM }) => Math.max(maxM, distanceM), 0);
  return endM - (points[0]?.distanceM ?? 0);
}

// Devices write 0, 0 before they have a fix.
function hasPosition({ latitude, longitude }) {
  return latitude !== null && longitude !== null && (latitude !== 0 || longitude !== 0);
}

function calculateHaversineM(from, to) {
  const calculateHaversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const calculateCosine = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE);
  const share =
    calculateHaversine(to.latitude - from.latitude) +
    calculateCosine(from.latitude) *
      calculateCosine(to.latitude) *
      calculateHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, share)));
}

/**
 * @param {TrackPoint[]} points Each with a `distanceM` and a value for `field`.
 * @param {'altitudeM' | 'latitude' | 'longitude'} field
 * @param {number} stepM
 * @returns {number[]} The value at every `stepM` from the first point, up to but excluding the last.
 */
export function resampleTrack(points, field, stepM) {
  const values = [];
  let nextM = points[0].distanceM;
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    const lengthM = to.distanceM - from.distanceM;
    for (; nextM < to.distanceM; nextM += stepM) {
      const share = (nextM - from.distanceM) / lengthM;
      values.push(from[field] + (to[field] - from[field]) * share);
    }
  }
  return values;
}

/**
 * @param {number[]} altitudesM At every PROFILE_STEP_M.
 * @returns {number[]} Their centred mean over about 200 m.
 */
export function smoothProfile(altitudesM) {
  return altitudesM.map((_, index) => {
    const firstIndex = Math.max(0, index - SMOOTHING_STEP_COUNT);
    const window = altitudesM.slice(firstIndex, index + SMOOTHING_STEP_COUNT + 1);
    return sumValues(window) / window.length;
  });
}

/**
 * @param {number[]} altitudesM
 * @returns {number}
 */
export function sumRises(altitudesM) {
  const risesM = altitudesM.slice(1).map((altitudeM, index) => altitudeM - altitudesM[index]);
  return sumValues(risesM.filter((riseM) => riseM > 0));
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

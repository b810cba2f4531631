import polyline from '@mapbox/polyline';
import { findClimbs, interpolateAltitudeM, LIMITS } from '@peakward/training';
import { FileError } from './fileError.js';
import { cleanName } from './summarizeRecording.js';
import { addDistances, PROFILE_STEP_M, resampleTrack, smoothProfile, sumRises } from './track.js';

/** @import { Course } from '@peakward/training/src/course/types.js' */

/**
 * `route` is an encoded polyline with its vertices at equal distances, one for each of `altitudesM`.
 *
 * @typedef {Course & { name: string | null, route: string }} CourseFile
 */

// The phone draws and simulates the stored samples, so their number is bounded.
const MIN_STORED_STEP_M = 25;
const MAX_STORED_STEP_COUNT = 2000;

/**
 * @param {import('./types.js').Recording} recording Its points count in file order, timed or not.
 * @returns {CourseFile}
 * @throws {FileError}
 */
export function buildCourse({ name, segments }) {
  const points = joinSegments(segments.map(addDistances));
  const distanceM = Math.round(points.at(-1)?.distanceM ?? 0);
  if (distanceM < LIMITS.courseDistanceM.min) throw new FileError('tooFewPoints');
  if (distanceM > LIMITS.courseDistanceM.max) throw new FileError('courseTooLong');

  const stepCount = Math.min(Math.ceil(distanceM / MIN_STORED_STEP_M), MAX_STORED_STEP_COUNT);
  const longitudes = sampleEvenly(points, 'longitude', stepCount);
  const vertices = sampleEvenly(points, 'latitude', stepCount).map((latitude, index) => [
    latitude,
    longitudes[index],
  ]);
  const course = { name: cleanName(name), distanceM, route: polyline.encode(vertices) };
  if (!hasElevation(points)) return { ...course, ascentM: null, altitudesM: null, climbs: [] };

  const rawAltitudesM = sampleEvenly(points, 'altitudeM', Math.ceil(distanceM / PROFILE_STEP_M));
  const profile = { distanceM, altitudesM: smoothProfile(rawAltitudesM) };
  return {
    ...course,
    ascentM: Math.round(sumRises(profile.altitudesM)),
    altitudesM: reduceProfile(profile, stepCount),
    climbs: findClimbs(profile),
  };
}

/**
 * @param {import('@peakward/training/src/course/types.js').Profile} profile
 * @param {number} stepCount
 * @returns {number[]} `stepCount` + 1 altitudes at equal distances, to a tenth of a metre.
 */
export function reduceProfile(profile, stepCount) {
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const altitudeM = interpolateAltitudeM(profile, (profile.distanceM * index) / stepCount);
    return Math.round(altitudeM * 10) / 10;
  });
}

const hasAltitude = ({ altitudeM }) => altitudeM !== null;

// A gap between segments is neither distance nor ascent, so each continues where the last ended.
function joinSegments(segments) {
  const joinedPoints = [];
  let lastAltitudeM = null;
  for (const points of segments) {
    const offsetM = joinedPoints.at(-1)?.distanceM ?? 0;
    const firstAltitudeM = points.find(hasAltitude)?.altitudeM;
    const shiftM = (lastAltitudeM ?? firstAltitudeM) - firstAltitudeM;
    for (const point of points) {
      const altitudeM = hasAltitude(point) ? point.altitudeM + shiftM : null;
      const { latitude, longitude } = point;
      joinedPoints.push({ latitude, longitude, altitudeM, distanceM: offsetM + point.distanceM });
      lastAltitudeM = altitudeM ?? lastAltitudeM;
    }
  }
  return joinedPoints;
}

// Planners without terrain data write 0 for every point.
function hasElevation(points) {
  const measuredPoints = points.filter(hasAltitude);
  return measuredPoints.length >= 2 && measuredPoints.some(({ altitudeM }) => altitudeM !== 0);
}

// Returns `stepCount` + 1 values from start to finish. The first and last known ones fill the ends.
function sampleEvenly(points, field, stepCount) {
  const { distanceM } = points.at(-1);
  const measuredPoints = points.filter((point) => point[field] !== null);
  const paddedPoints = [
    { ...measuredPoints[0], distanceM: 0 },
    ...measuredPoints,
    { ...measuredPoints.at(-1), distanceM },
  ];
  const values = resampleTrack(paddedPoints, field, distanceM / stepCount);
  return [...values.slice(0, stepCount), measuredPoints.at(-1)[field]];
}

import {
  isInRange,
  LIMITS,
  measureTimerS,
  resampleDistanceM,
  resampleRecords,
  summarizeSamples,
} from '@peakward/training';
import { SECOND_MS } from '../time.js';
import { FileError } from './fileError.js';
import {
  addDistances,
  encodeRoute,
  measureAscentM,
  measureDistanceM,
  POSITION_RANGES,
} from './track.js';

/** @import { RideSamples } from '@peakward/training/src/ride/types.js' */
/** @import { Recording } from './types.js' */

/**
 * @typedef {object} ActivityFile
 * @property {string} start An ISO 8601 instant.
 * @property {'cycle' | 'run'} sport
 * @property {string | null} name
 * @property {number} durationS Timer time.
 * @property {number | null} elapsedS
 * @property {number | null} distanceM
 * @property {number | null} ascentM
 * @property {number | null} avgPowerW
 * @property {number | null} normPowerW
 * @property {number | null} hrAvg
 * @property {RideSamples} samples
 * @property {string | null} route An encoded polyline.
 */

/** A value outside its range is a sensor fault or a format's marker for "no value". */
const PLAUSIBLE_RANGES = Object.entries({
  ...POSITION_RANGES,
  distanceM: LIMITS.activityDistanceM,
  powerW: { min: 0, max: 3_000 },
  heartRateBpm: { min: 20, max: 250 },
  cadenceRpm: { min: 0, max: 250 },
});

/**
 * The device's totals take precedence, since the rider has seen them. Power and heart rate always
 * come from the samples, so that they agree with the charts.
 *
 * @param {Recording} recording
 * @returns {ActivityFile}
 */
export function summarizeRecording(recording) {
  const { sport } = recording;
  const segments = cleanSegments(recording.segments);
  const points = segments.flat();
  const firstS = points[0]?.timeS;
  const lastS = points.at(-1)?.timeS;
  if (firstS === lastS && !recording.timerS) throw new FileError('notAnActivity');
  if (sport === 'other') throw new FileError('unsupportedSport');

  const startS = recording.startS || firstS;
  if (!startS) throw new FileError('notAnActivity');
  const pauses = [...(recording.pauses ?? []), ...listSegmentGaps(segments)];
  const recordedS = measureTimerS(points, pauses);
  const durationS = Math.round(recording.timerS || recordedS);
  const { min, max } = LIMITS.activityDurationS;
  if (Math.max(durationS, recordedS) > max) throw new FileError('activityTooLong');
  if (durationS < min) throw new FileError('activityTooShort');

  const samples = resampleRecords(points, pauses);
  const { avgPowerW, normPowerW, hrAvg } = summarizeSamples(samples);
  const measured = segments.map(addDistances);
  const distanceM = recording.distanceM || (measureDistanceM(measured) ?? recording.distanceM);
  // `measured` leaves out the points without a distance, whose seconds the channel needs too.
  const distancesM = sport === 'run' && resampleDistanceM([...points, ...measured.flat()], pauses);
  return {
    start: new Date(startS * SECOND_MS).toISOString(),
    sport,
    name: cleanName(recording.name),
    durationS,
    elapsedS: roundWithin(recording.elapsedS || lastS - startS, LIMITS.activityDurationS),
    distanceM: roundWithin(distanceM, LIMITS.activityDistanceM),
    ascentM: roundWithin(recording.ascentM ?? measureAscentM(measured), LIMITS.activityAscentM),
    avgPowerW: roundWithin(avgPowerW, LIMITS.activityPowerW),
    normPowerW: roundWithin(normPowerW, LIMITS.activityPowerW),
    hrAvg,
    // Running power is not comparable with cycling power, so no curve or zone may see it.
    samples:
      sport === 'cycle'
        ? samples
        : { ...samples, powerW: null, ...(distancesM && { distanceM: distancesM }) },
    route: encodeRoute(points),
  };
}

// Returns the timed points in time order, with null for each missing or implausible value.
function cleanSegments(segments) {
  const compareTimes = (left, right) => left.timeS - right.timeS;
  return segments
    .map((points) => points.filter(({ timeS }) => timeS !== null))
    .filter((points) => points.length > 0)
    .map((points) => points.map(cleanPoint).sort(compareTimes))
    .sort((left, right) => compareTimes(left[0], right[0]));
}

function cleanPoint(point) {
  const cleanedPoint = { timeS: point.timeS };
  for (const [key, range] of PLAUSIBLE_RANGES) {
    cleanedPoint[key] = isInRange(point[key], range) ? point[key] : null;
  }
  return cleanedPoint;
}

function listSegmentGaps(segments) {
  return segments.slice(1).map((points, index) => ({
    startS: Math.round(segments[index].at(-1).timeS),
    endS: Math.round(points[0].timeS),
  }));
}

/**
 * @param {string | null} [name]
 * @returns {string | null} One printable line within LIMITS.nameLength.
 */
export function cleanName(name) {
  const words = String(name ?? '').replace(/[\s\p{Cc}]+/gu, ' ');
  return words.slice(0, LIMITS.nameLength.max).toWellFormed().trim() || null;
}

function roundWithin(value, range) {
  return isInRange(value, range) ? Math.round(value) : null;
}

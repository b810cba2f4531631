import { createFixFilter, MAX_FIX_GAP_MS } from './fixFilter.js';
import { createPathLength } from './pathLength.js';
import { measureDistanceM } from './plane.js';
import { createStopDetector } from './stopDetector.js';

/** @import { Coordinate, Fix } from './types.js' */

/** An offset from a straight line counts as a corner from this share of the accuracy. */
const CORNER_ACCURACY_SHARE = 0.8;
const MIN_CORNER_OFFSET_M = 3;
const ALTITUDE_SMOOTHING_MS = 20_000;

const MOTION_BY_SPORT = {
  run: {
    accelerationVariance: 0.6,
    typicalSpeedMps: 4,
    maxSpeedMps: 8,
    meanWindowMs: 5500,
    stopSpeedMps: 0.7,
    stopRadiusM: 12,
    speedSmoothingMs: 6000,
  },
  cycle: {
    accelerationVariance: 5,
    typicalSpeedMps: 10,
    maxSpeedMps: 30,
    meanWindowMs: 2500,
    stopSpeedMps: 1,
    stopRadiusM: 18,
    speedSmoothingMs: 2000,
  },
};

/**
 * @typedef {object} OdometerReading
 * @property {Coordinate} position Filtered. It stays where it is during a stop.
 * @property {number} timeMs
 * @property {number | null} altitudeM
 * @property {number} accuracyM Smoothed as the altitude is, whose error it indicates.
 * @property {number} distanceM Never decreases.
 * @property {number} speedMps 0 during a stop.
 * @property {boolean} isStopped
 */

function smoothValue(smoothed, value, elapsedMs, timeConstantMs) {
  if (smoothed === null || value === null) return value ?? smoothed;
  return value + (smoothed - value) * Math.exp(-elapsedMs / timeConstantMs);
}

/**
 * Turns raw fixes into a position, a distance and a speed.
 *
 * @param {'run' | 'cycle'} sport
 * @returns {{ addFix: (fix: Fix) => OdometerReading | null }} Null for a fix that is rejected.
 */
export function createOdometer(sport) {
  const motion = MOTION_BY_SPORT[sport];
  const filterFix = createFixFilter(motion);
  let reading = null;
  let pathLength = null;
  let detectStop = null;
  let hasDopplerSpeed = false;

  // Across a gap the straight line counts, unless it is too long for the sport.
  function measureGapM(position, elapsedMs) {
    const gapM = measureDistanceM(reading.position, position);
    return gapM <= (motion.maxSpeedMps * elapsedMs) / 1000 ? gapM : 0;
  }

  function startPath(position, timeMs) {
    const distanceM = reading
      ? reading.distanceM + measureGapM(position, timeMs - reading.timeMs)
      : 0;
    pathLength = createPathLength(position, { ...motion, startM: distanceM });
    detectStop = createStopDetector(motion);
    reading = {
      position,
      timeMs,
      altitudeM: null,
      accuracyM: null,
      distanceM,
      speedMps: null,
      isStopped: false,
    };
  }

  function buildReading(fix, position, speedMps) {
    const { timeMs, accuracyM } = fix;
    const elapsedMs = timeMs - reading.timeMs;
    const smoothSlowly = (key) =>
      smoothValue(reading[key], fix[key], elapsedMs, ALTITUDE_SMOOTHING_MS);
    const smoothed = { altitudeM: smoothSlowly('altitudeM'), accuracyM: smoothSlowly('accuracyM') };
    if (detectStop(position, speedMps, timeMs)) {
      return { ...reading, ...smoothed, timeMs, speedMps: 0, isStopped: true };
    }
    const toleranceM = Math.max(accuracyM * CORNER_ACCURACY_SHARE, MIN_CORNER_OFFSET_M);
    const previousSpeedMps = reading.isStopped ? null : reading.speedMps;
    return {
      ...smoothed,
      position,
      timeMs,
      distanceM: Math.max(pathLength.addPosition(position, timeMs, toleranceM), reading.distanceM),
      speedMps: smoothValue(previousSpeedMps, speedMps, elapsedMs, motion.speedSmoothingMs),
      isStopped: false,
    };
  }

  return {
    addFix(fix) {
      const filteredFix = filterFix(fix);
      if (!filteredFix) return null;
      const elapsedMs = reading ? fix.timeMs - reading.timeMs : Infinity;
      if (elapsedMs < 0 || elapsedMs > MAX_FIX_GAP_MS) startPath(filteredFix.position, fix.timeMs);

      hasDopplerSpeed ||= fix.speedMps > 0;
      const speedMps = (hasDopplerSpeed ? fix.speedMps : null) ?? filteredFix.speedMps;
      reading = buildReading(fix, filteredFix.position, speedMps);
      return reading;
    },
  };
}

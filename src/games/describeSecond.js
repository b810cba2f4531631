import { BIKE_MASS_KG, getPowerZone } from '@peakward/training';
import { READING_LIFETIME_MS } from '../bluetooth/readings.js';
import { getReferenceFtpW, getRiderMassKg, TARGET_TOLERANCE_SHARE } from '../recording/targets.js';

const MAX_EASY_ZONE = 2;
/** A clue that appears just before an effort cannot be read. */
const MIN_READING_S = 15;
const ESTIMATED_FREE_RIDE_PCT_FTP = 65;

function findStepAt(intervals, timeS) {
  let endS = 0;
  for (const { durationS, targetPctFtp } of intervals) {
    endS += durationS;
    if (timeS < endS) return { targetPctFtp, remainingS: endS - timeS };
  }
  return null;
}

// A manual ride has no reference FTP of its own, so this takes the one assumed for ERG.
const toWatts = ({ ftpW, weightKg }, pctFtp) =>
  (getReferenceFtpW({ ftpW, weightKg, isManual: false }) * pctFtp) / 100;

function estimatePowerW(setup, { intensityPct }, step) {
  const pctFtp = step ? (step.targetPctFtp * intensityPct) / 100 : ESTIMATED_FREE_RIDE_PCT_FTP;
  return toWatts(setup, pctFtp);
}

/**
 * @param {{ ftpW: number | null, weightKg: number | null }} rider
 * @param {import('../recording/types.js').RideSetup['intervals']} intervals Empty for a free ride.
 * @returns {number} The mean power of a ride that goes to plan.
 */
export function estimateMeanPowerW(rider, intervals) {
  if (intervals.length === 0) return toWatts(rider, ESTIMATED_FREE_RIDE_PCT_FTP);
  const sumSteps = (getValue) => intervals.reduce((total, step) => total + getValue(step), 0);
  const totalS = sumSteps((step) => step.durationS);
  return toWatts(rider, sumSteps((step) => step.durationS * step.targetPctFtp) / totalS);
}

function findAccuracy(powerW, { targetPowerW, isTestStep }) {
  if (powerW === null || targetPowerW === null || isTestStep) return 'unmeasured';
  return Math.abs(powerW / targetPowerW - 1) <= TARGET_TOLERANCE_SHARE ? 'onTarget' : 'offTarget';
}

/**
 * A ride publishes one snapshot for all the seconds that it catches up on, so `timeS` may be long
 * before the snapshot.
 *
 * @param {import('../recording/types.js').RideSetup} setup
 * @param {import('../recording/types.js').RideSnapshot} snapshot
 * @param {number} timeS The timer time at which the second starts.
 * @returns {import('./types.js').RideSecond}
 */
export function describeSecond(setup, snapshot, timeS) {
  const step = findStepAt(snapshot.intervals, timeS);
  const isRecent = (snapshot.durationS - timeS) * 1000 <= READING_LIFETIME_MS;
  const measuredW = isRecent ? snapshot.powerW : null;
  // A ride has a distance from its first power reading on.
  const isEstimated = snapshot.distanceM === null;
  return {
    powerW: isEstimated ? estimatePowerW(setup, snapshot, step) : measuredW,
    isEstimated,
    accuracy: findAccuracy(measuredW, snapshot),
    isEasy:
      !step ||
      (getPowerZone(step.targetPctFtp) <= MAX_EASY_ZONE && step.remainingS >= MIN_READING_S),
    massKg: getRiderMassKg(setup) + BIKE_MASS_KG,
  };
}

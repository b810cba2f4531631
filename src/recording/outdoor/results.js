import { calculateMean, isInRange, LIMITS } from '@peakward/training';
import { getPauseFields } from '../rideViews.js';
import { compareWithTarget, getTargetRange } from './targetRange.js';

/** @import { RideState } from '../rideState.js' */
/** @import { FinishedRide } from '../types.js' */

/** A measurement that covers less of the ride would understate its load, so it is left out. */
const MIN_MEASURED_SHARE = 0.5;
/** Slower than any walk, as on a treadmill beside a window. */
const MIN_MEAN_SPEED_MPS = 0.5;

const NO_SAMPLES = { powerW: null, heartRateBpm: null, cadenceRpm: null, altitudeM: null };

/**
 * @typedef {object} OutdoorResults
 * @property {import('../types.js').RideSetup} setup
 * @property {number} untrackedS Timer time without GPS. 0 on a timed run or ride.
 * @property {boolean} isPowerDiscarded The power meter gave readings for too little of the ride.
 * @property {{
 *   average: number | null, range: import('./targetRange.js').TargetRange | null,
 *   targetStatus: ReturnType<typeof compareWithTarget>
 * }[]} stepResults One for each of the finished ride's `steps`, in the unit of the range. Without a
 *   target metric, `average` is the speed.
 * @property {{ distanceM: number, durationS: number } | null} testEffort What GPS measured in the
 *   step of a test.
 */

function hasUsableDistance({ track, durationS }) {
  return (
    track !== null &&
    track.trackedS >= durationS * MIN_MEASURED_SHARE &&
    track.distanceM >= durationS * MIN_MEAN_SPEED_MPS &&
    isInRange(track.distanceM, LIMITS.activityDistanceM)
  );
}

function buildSamples(sensorSamples, state, { hasDistance, isPowerDiscarded }) {
  const samples = { ...NO_SAMPLES, ...sensorSamples };
  if (isPowerDiscarded) samples.powerW = null;
  if (hasDistance) Object.assign(samples, state.track.channels);
  if (!samples.altitudeM?.some((altitudeM) => altitudeM !== null)) samples.altitudeM = null;
  const { resumeIndexes, pauseDurationsS, ...channels } = samples;
  if (Object.values(channels).every((channel) => channel === null)) return null;
  return { ...channels, ...getPauseFields(state) };
}

function measureStepM({ durationS }, startS, { distanceM }) {
  return distanceM[startS + durationS - 1] - (distanceM[startS - 1] ?? 0);
}

function calculateStepAverage(step, startS, { samples, targetMetric }) {
  const endS = startS + step.durationS;
  if (targetMetric === 'power') return samples?.powerW ? step.avgPowerW : null;
  if (targetMetric === 'heartRate') {
    return calculateMean(samples?.heartRateBpm?.slice(startS, endS));
  }
  if (!samples?.distanceM) return null;
  return measureStepM(step, startS, samples) / step.durationS;
}

function findTestEffort(steps, samples) {
  const index = steps.findIndex((step) => step.isTestStep);
  if (index < 0 || !samples?.distanceM) return null;
  const startS = steps.slice(0, index).reduce((totalS, { durationS }) => totalS + durationS, 0);
  const step = steps[index];
  return { distanceM: Math.round(measureStepM(step, startS, samples)), durationS: step.durationS };
}

function listStepResults(steps, setup, samples) {
  const { targetMetric } = setup.outdoor;
  let startS = 0;
  return steps.map((step) => {
    const average = calculateStepAverage(step, startS, { samples, targetMetric });
    startS += step.durationS;
    return {
      average,
      range: getTargetRange(setup, step.index),
      targetStatus: compareWithTarget(setup, step.index, average),
    };
  });
}

/**
 * @param {FinishedRide} ride From `buildFinishedRide`.
 * @param {RideState} state Of an outdoor ride.
 * @returns {FinishedRide} With the sport and what GPS measured.
 */
export function addOutdoorResults(ride, state) {
  const { setup, track, durationS } = state;
  const hasDistance = hasUsableDistance(state);
  const isPowerDiscarded = ride.unmeasuredS > durationS * (1 - MIN_MEASURED_SHARE);
  const samples = buildSamples(ride.samples, state, { hasDistance, isPowerDiscarded });
  const ascentM = hasDistance ? track.ascent.getAscentM() : null;
  return {
    ...ride,
    input: {
      ...ride.input,
      sport: setup.outdoor.sport,
      distanceM: hasDistance ? Math.round(track.distanceM) : null,
      ascentM: isInRange(ascentM, LIMITS.activityAscentM) ? ascentM : null,
    },
    samples,
    unmeasuredS: isPowerDiscarded ? 0 : ride.unmeasuredS,
    outdoor: {
      setup,
      untrackedS: track ? durationS - track.trackedS : 0,
      isPowerDiscarded,
      stepResults: listStepResults(ride.steps, setup, samples),
      testEffort: findTestEffort(ride.steps, samples),
    },
  };
}

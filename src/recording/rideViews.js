import { LIMITS } from '@peakward/training';
import { bridgeDropouts } from './bridgeDropouts.js';
import { getStepRemainingS } from './rideState.js';
import { getCurrentTarget, getReferenceFtpW, getStepPowerW, isTestStep } from './targets.js';

/** @import { RideState } from './rideState.js' */

const POWER_SMOOTHING_S = 3;

const hasValues = (channel) => channel.some((value) => value !== null);

/**
 * @param {RideState} state
 * @returns {number | null} The mean power of the last 3 s since the last pause.
 */
export function getSmoothedPowerW({ channels, durationS, resumeIndexes }) {
  const startIndex = Math.max(durationS - POWER_SMOOTHING_S, resumeIndexes.at(-1) ?? 0);
  const valuesW = channels.powerW.slice(startIndex).filter((powerW) => powerW !== null);
  if (valuesW.length === 0) return null;
  return Math.round(valuesW.reduce((totalW, powerW) => totalW + powerW) / valuesW.length);
}

/**
 * @param {RideState} state
 * @returns {Partial<import('./types.js').RideSnapshot>} The fields that `state` determines.
 */
export function describeProgress(state) {
  const { setup, intervals, stepIndex, durationS, distanceM } = state;
  const hasStep = stepIndex < intervals.length;
  const referenceFtpW = getReferenceFtpW(setup);
  return {
    ...getCurrentTarget(state),
    ...state.powerLine.getLine(),
    durationS,
    distanceM: distanceM === null ? null : Math.round(distanceM),
    targetCadenceRpm: intervals[stepIndex]?.cadence ?? null,
    intensityPct: state.settings.intensityPct,
    intervals,
    plannedS: state.plannedS,
    stepIndex: hasStep ? stepIndex : null,
    stepRemainingS: getStepRemainingS(state),
    nextStepIndex: stepIndex + 1 < intervals.length ? stepIndex + 1 : null,
    nextTargetPowerW: getStepPowerW(state, stepIndex + 1),
    referenceFtpW,
    isFtpAssumed: referenceFtpW !== setup.ftpW,
    isTestStep: isTestStep(state, stepIndex),
    isWorkoutComplete: intervals.length > 0 && !hasStep,
    canSave: durationS >= LIMITS.activityDurationS.min,
  };
}

function describeStep(state, index) {
  const { role, targetPctFtp, durationS: plannedS } = state.setup.intervals[index];
  const { durationS, targetJ, workJ, measuredS } = state.stepTotals[index];
  return {
    index,
    role,
    targetPctFtp,
    plannedS,
    durationS,
    targetPowerW: targetJ > 0 ? Math.round(targetJ / durationS) : null,
    avgPowerW: measuredS > 0 ? Math.round(workJ / measuredS) : null,
    isTestStep: isTestStep(state, index),
  };
}

/**
 * @param {RideState} state
 * @returns {{ resumeIndexes: number[], pauseDurationsS: number[] }} Without a pause after the last
 *   sample, which separates nothing.
 */
export function getPauseFields(state) {
  const resumeIndexes = state.resumeIndexes.filter((index) => index < state.durationS);
  return { resumeIndexes, pauseDurationsS: state.pauseDurationsS.slice(0, resumeIndexes.length) };
}

function buildSamples(state) {
  const { channels, resumeIndexes } = state;
  if (!Object.values(channels).some(hasValues)) return null;
  const { powerW, cadenceRpm, heartRateBpm } = channels;
  return {
    powerW: hasValues(powerW) ? bridgeDropouts(powerW, resumeIndexes) : null,
    heartRateBpm: hasValues(heartRateBpm) ? heartRateBpm : null,
    cadenceRpm: hasValues(cadenceRpm) ? cadenceRpm : null,
    altitudeM: null,
    ...getPauseFields(state),
  };
}

/**
 * @param {RideState} state With at least one sample.
 * @returns {import('./types.js').FinishedRide}
 */
export function buildFinishedRide(state) {
  const { setup, durationS, distanceM, startMs, endMs } = state;
  // The phone's clock may have been set back, and a ride may be resumed days later.
  const elapsedS = Math.max(Math.round((endMs - startMs) / 1000), durationS);
  const samples = buildSamples(state);
  const isUnmeasured = (powerW, index) => powerW === 0 && state.channels.powerW[index] === null;
  return {
    input: {
      id: setup.id,
      source: 'app',
      sport: 'cycle',
      start: new Date(startMs).toISOString(),
      durationS,
      elapsedS: Math.min(elapsedS, LIMITS.activityDurationS.max),
      distanceM: distanceM === null ? null : Math.round(distanceM),
      sessionId: setup.sessionId,
      name: setup.groupRide?.name,
    },
    samples,
    game: state.settings.game,
    unmeasuredS: samples?.powerW?.filter(isUnmeasured).length ?? 0,
    steps: setup.intervals
      .map((_, index) => describeStep(state, index))
      .filter((step) => step.durationS > 0),
  };
}

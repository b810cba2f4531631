import { BIKE_MASS_KG, calculateSpeedKmh, clampNumber, LIMITS } from '@peakward/training';
import { addTrackPoint, addTrackSecond, createTrack, resumeTrack } from './outdoor/track.js';
import { createPowerLine } from './powerLine.js';
import { getCurrentTarget, getReferenceFtpW, getRiderMassKg } from './targets.js';

/** @import { RideEvent, RideSettings, RideSetup } from './types.js' */

/** The time that one sample covers. */
export const SAMPLE_INTERVAL_MS = 1000;

const KMH_PER_MPS = 3.6;
const FREE_POWER_FTP_SHARE = 0.5;
const FREE_POWER_STEP_W = 5;

/**
 * Everything that a ride's events determine. It is changed in place, because copying hours of
 * samples would make each second slower than the last.
 *
 * @typedef {object} RideState
 * @property {RideSetup} setup
 * @property {RideSettings} settings
 * @property {RideSetup['intervals']} intervals
 * @property {number} plannedS
 * @property {number} stepIndex `intervals.length` after the last step.
 * @property {{ durationS: number, targetJ: number, workJ: number, measuredS: number }[]} stepTotals
 * @property {Record<'powerW' | 'cadenceRpm' | 'heartRateBpm', (number | null)[]>} channels
 * @property {number[]} resumeIndexes
 * @property {number[]} pauseDurationsS One for each of `resumeIndexes`.
 * @property {number} durationS
 * @property {number | null} startMs
 * @property {number | null} endMs The end of the last sample.
 * @property {number | null} recordedUntilMs The start of the next sample.
 * @property {number | null} speedKmh
 * @property {number | null} distanceM
 * @property {ReturnType<typeof createPowerLine>} powerLine
 * @property {import('./outdoor/track.js').Track | null} track Null unless it uses GPS.
 */

/**
 * @param {RideSetup} setup
 * @returns {RideState}
 */
export function createRideState(setup) {
  const { intervals } = setup;
  const plannedS = intervals.reduce((totalS, { durationS }) => totalS + durationS, 0);
  const easyPowerW = (getReferenceFtpW(setup) ?? 0) * FREE_POWER_FTP_SHARE;
  const freePowerW = Math.round(easyPowerW / FREE_POWER_STEP_W) * FREE_POWER_STEP_W;
  const state = {
    setup,
    settings: { mode: 'erg', intensityPct: 100, freePowerW, gradeOffsetPct: 0 },
    intervals,
    plannedS,
    stepIndex: 0,
    stepTotals: intervals.map(() => ({ durationS: 0, targetJ: 0, workJ: 0, measuredS: 0 })),
    channels: { powerW: [], cadenceRpm: [], heartRateBpm: [] },
    resumeIndexes: [],
    pauseDurationsS: [],
    durationS: 0,
    startMs: null,
    endMs: null,
    recordedUntilMs: null,
    speedKmh: null,
    distanceM: null,
    powerLine: createPowerLine(plannedS),
    track: null,
  };
  if (setup.outdoor?.hasGps) state.track = createTrack(setup.outdoor, state.channels.heartRateBpm);
  leaveCompletedSteps(state);
  return state;
}

/**
 * @param {RideState} state
 * @returns {number | null} Null without a current step.
 */
export function getStepRemainingS({ intervals, stepTotals, stepIndex }) {
  if (stepIndex === intervals.length) return null;
  return intervals[stepIndex].durationS - stepTotals[stepIndex].durationS;
}

function leaveCompletedSteps(state) {
  while (getStepRemainingS(state) !== null && getStepRemainingS(state) <= 0) state.stepIndex += 1;
}

function resizeStep(state, deltaS) {
  if (getStepRemainingS(state) === null) return;
  state.intervals = state.intervals.map((interval, index) =>
    index === state.stepIndex ? { ...interval, durationS: interval.durationS + deltaS } : interval,
  );
  state.plannedS += deltaS;
  leaveCompletedSteps(state);
}

function addDistance(state, powerW, gradePct) {
  const massKg = getRiderMassKg(state.setup) + BIKE_MASS_KG;
  state.speedKmh = calculateSpeedKmh({ powerW, massKg, grade: gradePct / 100, surface: 'road' });
  state.distanceM = (state.distanceM ?? 0) + state.speedKmh / KMH_PER_MPS;
}

function addSample(state, powerW, cadenceRpm, heartRateBpm) {
  const { targetPowerW, gradePct } = getCurrentTarget(state);
  state.channels.powerW.push(powerW);
  state.channels.cadenceRpm.push(cadenceRpm);
  state.channels.heartRateBpm.push(heartRateBpm);
  state.powerLine.addSecond(powerW);
  state.durationS += 1;
  state.recordedUntilMs += SAMPLE_INTERVAL_MS;
  state.endMs = state.recordedUntilMs;
  if (state.track) addTrackSecond(state.track);
  if (powerW === null || state.setup.outdoor) state.speedKmh = null;
  else addDistance(state, powerW, state.settings.roadGradePct ?? gradePct);

  const totals = state.stepTotals[state.stepIndex];
  if (!totals) return;
  totals.durationS += 1;
  totals.targetJ += targetPowerW ?? 0;
  totals.workJ += powerW ?? 0;
  if (powerW !== null) totals.measuredS += 1;
  leaveCompletedSteps(state);
}

// Pauses with no sample between them are one.
function addPause(state, resumeMs) {
  if (state.resumeIndexes.at(-1) === state.durationS) state.pauseDurationsS.pop();
  else state.resumeIndexes.push(state.durationS);
  // The phone's clock may have been set back, and a ride may be resumed days later.
  const pauseS = Math.round((resumeMs - state.endMs) / 1000);
  state.pauseDurationsS.push(clampNumber(pauseS, 0, LIMITS.activityDurationS.max));
}

function resumeRecording(state, atMs) {
  state.recordedUntilMs = atMs;
  if (state.track) resumeTrack(state.track);
  if (state.durationS === 0) state.startMs = atMs;
  else addPause(state, atMs);
}

const EVENT_HANDLERS = {
  sample: addSample,
  point: (state, ...values) => addTrackPoint(state.track, ...values),
  resume: resumeRecording,
  skip: (state) => resizeStep(state, -getStepRemainingS(state)),
  extend: resizeStep,
  settings: (state, changes) => Object.assign(state.settings, changes),
};

/**
 * @param {RideState} state Changed in place.
 * @param {RideEvent} event
 */
export function applyEvent(state, [type, ...values]) {
  EVENT_HANDLERS[type](state, ...values);
}

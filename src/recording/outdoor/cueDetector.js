import { getTargetStatus } from './targetRange.js';

/** @import { RideSetup, RideSnapshot } from '../types.js' */

/** The time after a step's start in which its metric has yet to respond. */
const RESPONSE_S_BY_METRIC = { pace: 15, power: 5, heartRate: 90 };
const OFF_TARGET_AFTER_S = 15;
/** It doubles with each correction in a step, so that a long hill is not nagged about. */
const FIRST_REPEAT_S = 90;
/** A correction later than this before the end of a step would be of no use. */
const MIN_REMAINING_S = 15;
/** An underpass is not worth a mention. */
const SIGNAL_LOST_AFTER_S = 20;

/**
 * @typedef {'start' | 'step' | 'complete' | 'paused' | 'autoPaused' | 'resumed' | 'split' | 'below'
 *   | 'above' | 'signalLost' | 'signalBack'} OutdoorCue
 */

function findStatusCue(previous, { status, durationS }) {
  if (status === previous?.status) return null;
  if (status === 'riding') return !previous && durationS === 0 ? 'start' : 'resumed';
  return previous?.status === 'riding' && status !== 'ended' ? status : null;
}

function findStepCue(previous, { stepIndex }) {
  if (stepIndex === (previous?.stepIndex ?? null)) return null;
  return stepIndex === null ? 'complete' : 'step';
}

function createTargetWatcher(setup) {
  let trackedTarget = { stepIndex: null, targetStatus: null };
  let respondsAtS = 0;
  let dueS = 0;
  let mutedUntilS = 0;
  let repeatS = FIRST_REPEAT_S;

  return function findTargetCue(snapshot) {
    const { durationS, stepIndex, stepRemainingS } = snapshot;
    const targetStatus = getTargetStatus(setup, snapshot);
    if (stepIndex !== trackedTarget.stepIndex) {
      respondsAtS = durationS + RESPONSE_S_BY_METRIC[setup.outdoor.targetMetric];
      mutedUntilS = 0;
      repeatS = FIRST_REPEAT_S;
    }
    if (stepIndex !== trackedTarget.stepIndex || targetStatus !== trackedTarget.targetStatus) {
      dueS = Math.max(durationS, respondsAtS) + OFF_TARGET_AFTER_S;
    }
    trackedTarget = { stepIndex, targetStatus };

    const isOffTarget = targetStatus === 'below' || targetStatus === 'above';
    const isDue = durationS >= Math.max(dueS, mutedUntilS) && stepRemainingS >= MIN_REMAINING_S;
    if (!isOffTarget || !isDue) return null;
    mutedUntilS = durationS + repeatS;
    repeatS *= 2;
    return targetStatus;
  };
}

function createSignalWatcher() {
  let lastPositionS = null;
  let isReportedLost = false;

  return function findSignalCue({ speedMps, durationS }) {
    if (speedMps !== null) lastPositionS = durationS;
    const isLost = lastPositionS !== null && durationS - lastPositionS >= SIGNAL_LOST_AFTER_S;
    if (isLost === isReportedLost) return null;
    isReportedLost = isLost;
    return isLost ? 'signalLost' : 'signalBack';
  };
}

/**
 * Decides what a user whose phone is in a pocket should be told.
 *
 * @param {RideSetup} setup
 * @returns {(snapshot: RideSnapshot) => OutdoorCue[]} Call it with each new snapshot.
 */
export function createCueDetector(setup) {
  const findTargetCue = createTargetWatcher(setup);
  const findSignalCue = createSignalWatcher();
  let previous = null;

  return function detectCues(snapshot) {
    const hasNewSplit = previous !== null && snapshot.splits.length > previous.splits.length;
    const cues = [
      findStatusCue(previous, snapshot),
      findStepCue(previous, snapshot),
      findSignalCue(snapshot),
      hasNewSplit ? 'split' : null,
      findTargetCue(snapshot),
    ];
    previous = snapshot;
    return cues.filter(Boolean);
  };
}

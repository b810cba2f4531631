import { LIMITS } from '@peakward/training';
import { READING_LIFETIME_MS } from '../bluetooth/readings.js';
import { createSnapshotStore } from '../bluetooth/snapshotStore.js';
import { createOutdoorSensors } from './outdoor/sensors.js';
import { describeOutdoorProgress } from './outdoor/views.js';
import { createResistance } from './resistance.js';
import { applyEvent, getStepRemainingS, SAMPLE_INTERVAL_MS } from './rideState.js';
import { describeProgress, getSmoothedPowerW } from './rideViews.js';
import { getCurrentTarget } from './targets.js';

/** @import { RideCue, RideEvent, RideSnapshot, RideStatus } from './types.js' */

/** Shorter than a sample, so that the displayed timer does not stutter. */
const POLL_INTERVAL_MS = 250;
const FLUSH_INTERVAL_S = 5;
const AUTO_PAUSE_AFTER_S = 5;
const COUNTDOWN_S = 3;

// The longest time without a wake-up that counts as riding. With sensors, such silence means that
// the rider has left. A manual ride has nothing to wake the app while the phone is locked, and an
// outdoor one goes on without a signal.
const MAX_SENSOR_GAP_MS = 5 * 60_000;
const MAX_MANUAL_GAP_MS = 6 * 3_600_000;

const NO_READINGS = { powerW: null, cadenceRpm: null, heartRateBpm: null };

/**
 * @typedef {object} Recorder
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => RideSnapshot} getSnapshot
 * @property {(event: RideEvent) => void} recordEvent
 * @property {() => void} resume
 * @property {() => void} pause
 * @property {(buildEvent: () => RideEvent) => void} applyCommand
 * @property {() => void} end
 */

/**
 * Advances a ride by the clock. A timer, every Bluetooth packet and every GPS fix only prompt it to
 * record the seconds that have passed, so it does not matter how many of them arrive.
 *
 * @param {object} options
 * @param {import('./rideState.js').RideState} options.state
 * @param {import('./journal.js').Journal} options.journal
 * @param {import('../bluetooth/deviceManager.js').DeviceManager} options.devices
 * @param {{ now: () => number }} options.clock
 * @param {import('./gps/types.js').LocationService} [options.location] For an outdoor ride.
 * @param {(cue: RideCue) => void} [options.onCue]
 * @returns {Recorder}
 */
export function createRecorder({ state, journal, devices, clock, location, onCue }) {
  const { isManual, outdoor } = state.setup;
  const resistance = isManual || outdoor ? null : createResistance(state, devices);
  const outdoorSensors = outdoor ? createOutdoorSensors(state, { devices, clock, location }) : null;
  const maxGapMs = isManual || outdoor ? MAX_MANUAL_GAP_MS : MAX_SENSOR_GAP_MS;
  /** @type {RideStatus} */
  let status = state.durationS > 0 ? 'paused' : 'ready';
  let readings = NO_READINGS;
  let coastingS = 0;
  let pollTimer = null;
  let unsubscribeFromPackets = null;
  let unsubscribeFromGps = null;

  const { subscribe, getSnapshot, publish } = createSnapshotStore(() => ({
    ...describeProgress(state),
    status,
    powerW: status === 'riding' ? getSmoothedPowerW(state) : readings.powerW,
    cadenceRpm: readings.cadenceRpm,
    heartRateBpm: readings.heartRateBpm,
    speedKmh:
      status === 'riding' && state.speedKmh !== null ? Math.round(state.speedKmh * 10) / 10 : null,
    isErgReleased: resistance?.isErgReleased() ?? false,
    isJournalFailing: journal.isFailing(),
    ...(outdoor && describeOutdoorProgress(state, outdoorSensors.getGpsState())),
  }));

  const flushJournal = () => journal.flush().then(publish);

  function recordEvent(event) {
    applyEvent(state, event);
    journal.addEntry(event);
  }

  function startRiding(nowMs) {
    outdoorSensors?.discardPausedDistance({ wasAutoPaused: status === 'autoPaused' });
    status = 'riding';
    coastingS = 0;
    recordEvent(['resume', nowMs]);
    resistance?.restartRamp(nowMs);
    resistance?.updateTrainerTarget(nowMs);
  }

  function stopRiding(nextStatus) {
    status = nextStatus;
    resistance?.release();
    flushJournal();
  }

  function findCue(previousStepIndex) {
    const remainingS = getStepRemainingS(state);
    if (state.stepIndex !== previousStepIndex) {
      return remainingS === null ? 'workoutComplete' : 'stepStart';
    }
    return remainingS !== null && remainingS <= COUNTDOWN_S ? 'countdown' : null;
  }

  function recordSecond({ powerW, cadenceRpm, heartRateBpm }) {
    const previousStepIndex = state.stepIndex;
    recordEvent(['sample', powerW, cadenceRpm, heartRateBpm]);
    if (state.durationS % FLUSH_INTERVAL_S === 0) flushJournal();
    const cue = findCue(previousStepIndex);

    // Missing power is a dropout rather than a stop, and coasting downhill is riding.
    const isCoasting = powerW === 0 && !cadenceRpm && getCurrentTarget(state).gradePct >= 0;
    coastingS = isCoasting ? coastingS + 1 : 0;
    const hasStopped = outdoor ? outdoorSensors.hasStopped() : coastingS >= AUTO_PAUSE_AFTER_S;
    // Nothing shows whether a manual or timed ride goes on after its last step.
    const isOver = (isManual || outdoor?.hasGps === false) && cue === 'workoutComplete';
    if (isOver || state.durationS >= LIMITS.activityDurationS.max) stopRiding('paused');
    else if (hasStopped) stopRiding('autoPaused');
    return cue;
  }

  function recordElapsedSeconds(nowMs) {
    if (nowMs - state.recordedUntilMs > maxGapMs) {
      stopRiding(isManual || outdoor ? 'paused' : 'autoPaused');
      return;
    }
    let cue = null;
    while (status === 'riding' && nowMs - state.recordedUntilMs >= SAMPLE_INTERVAL_MS) {
      const isRecent = nowMs - state.recordedUntilMs <= READING_LIFETIME_MS;
      cue = recordSecond(isRecent ? readings : NO_READINGS);
    }
    const pointEvent = outdoorSensors?.consumePointEvent();
    if (pointEvent) recordEvent(pointEvent);
    if (status === 'riding') resistance?.updateTrainerTarget(nowMs);
    // Only the newest second sounds, so that catching up is silent.
    if (cue && nowMs - state.recordedUntilMs < SAMPLE_INTERVAL_MS) onCue?.(cue);
  }

  function advanceToNow() {
    const nowMs = clock.now();
    if (status === 'riding') {
      // The phone's clock was set back.
      if (nowMs < state.recordedUntilMs) recordEvent(['resume', nowMs]);
      if (nowMs - state.recordedUntilMs < SAMPLE_INTERVAL_MS) return;
    }
    readings = isManual ? NO_READINGS : (outdoorSensors ?? devices).getReadings();
    const isMoving = outdoor ? outdoorSensors.isMoving() : readings.powerW > 0;
    if (status === 'riding') recordElapsedSeconds(nowMs);
    else if (status === 'autoPaused' && isMoving) startRiding(nowMs);
    publish();
  }

  return {
    subscribe,
    getSnapshot,
    recordEvent,
    resume() {
      if (status === 'riding' || status === 'ended') return;
      if (state.durationS >= LIMITS.activityDurationS.max) return;
      pollTimer ??= setInterval(advanceToNow, POLL_INTERVAL_MS);
      if (!isManual) unsubscribeFromPackets ??= devices.subscribeToPackets(advanceToNow);
      unsubscribeFromGps ??= outdoorSensors?.subscribe(advanceToNow);
      startRiding(clock.now());
      publish();
    },
    pause() {
      if (status !== 'riding' && status !== 'autoPaused') return;
      advanceToNow();
      stopRiding('paused');
      publish();
    },
    applyCommand(buildEvent) {
      if (status === 'ended') return;
      advanceToNow();
      recordEvent(buildEvent());
      if (status === 'riding') resistance?.updateTrainerTarget(clock.now());
      flushJournal();
      publish();
    },
    end() {
      clearInterval(pollTimer);
      unsubscribeFromPackets?.();
      unsubscribeFromGps?.();
      status = 'ended';
      publish();
    },
  };
}

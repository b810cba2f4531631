import { clampNumber } from '@peakward/training';

/** @import { Readings } from './types.js' */

const RELEASE_BELOW_RPM = 50;
const ENGAGE_ABOVE_RPM = 65;
const CADENCE_HOLD_MS = 3000;
const RAMP_DURATION_MS = 10_000;
const RAMP_START_SHARE = 0.5;

/** The two devices lag differently, so they disagree while power moves to a new target. */
const MATCH_SETTLE_MS = 3000;
const MATCH_SAMPLE_COUNT = 5;
const MATCH_GAIN = 0.5;
/** A larger disagreement is a faulty device rather than drivetrain loss or calibration. */
const MATCH_RATIO_RANGE = { min: 0.8, max: 1.2 };

/** A trainer regulates on its own measurement. This ratio converts the meter's watts to its own. */
function createPowerMatch() {
  let ratio = 1;
  let lastTargetW = null;
  let settledAtMs = 0;
  let samples = [];

  return function matchPower(targetW, { meterPowerW, trainerPowerW }, nowMs) {
    if (targetW !== lastTargetW) {
      lastTargetW = targetW;
      settledAtMs = nowMs + MATCH_SETTLE_MS;
      samples = [];
    }
    // Without a meter the trainer's watts are recorded, so they must equal the target.
    if (meterPowerW === null) return targetW;

    if (nowMs >= settledAtMs && meterPowerW > 0 && trainerPowerW > 0) {
      samples.push({ meterPowerW, trainerPowerW });
    }
    if (samples.length === MATCH_SAMPLE_COUNT) {
      const sumPowerW = (name) => samples.reduce((totalW, sample) => totalW + sample[name], 0);
      const measuredRatio = sumPowerW('trainerPowerW') / sumPowerW('meterPowerW');
      const { min, max } = MATCH_RATIO_RANGE;
      ratio += MATCH_GAIN * (clampNumber(measuredRatio, min, max) - ratio);
      samples = [];
    }
    return targetW * ratio;
  };
}

/**
 * Turns a workout's target into the watts to send. At fixed power, a falling cadence raises the
 * torque, which lowers cadence further, so resistance is released until the rider has spun up.
 *
 * @returns {{
 *   regulatePower: (targetW: number, readings: Readings, nowMs: number) => number | null,
 *   restartRamp: (nowMs: number) => void
 * }} `regulatePower` expects a call each second, and returns null while resistance is released.
 */
export function createErgRegulator() {
  const matchPower = createPowerMatch();
  let isReleased = false;
  let crossedAtMs = null;
  let rampStartMs = -Infinity;

  function hasCrossedThreshold({ cadenceRpm, powerW }) {
    // A trainer that cannot measure cadence may report 0 rpm under load.
    const isCadenceUnknown = cadenceRpm === null || (cadenceRpm === 0 && powerW > 0);
    if (isCadenceUnknown) return isReleased;
    return isReleased ? cadenceRpm > ENGAGE_ABOVE_RPM : cadenceRpm < RELEASE_BELOW_RPM;
  }

  function restartRamp(nowMs) {
    rampStartMs = nowMs;
    crossedAtMs = null;
  }

  return {
    restartRamp,
    regulatePower(targetW, readings, nowMs) {
      crossedAtMs = hasCrossedThreshold(readings) ? (crossedAtMs ?? nowMs) : null;
      if (crossedAtMs !== null && nowMs - crossedAtMs >= CADENCE_HOLD_MS) {
        isReleased = !isReleased;
        restartRamp(nowMs);
      }
      if (isReleased) return null;

      const rampProgress = clampNumber((nowMs - rampStartMs) / RAMP_DURATION_MS, 0, 1);
      const rampedW = targetW * (RAMP_START_SHARE + (1 - RAMP_START_SHARE) * rampProgress);
      return Math.round(matchPower(rampedW, readings, nowMs));
    },
  };
}

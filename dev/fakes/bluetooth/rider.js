const FLAT_ROAD_POWER_W = 150;
const POWER_W_PER_GRADE_PCT = 20;
const MIN_POWER_W = 40;
const POWER_LAG_S = 1.5;
const POWER_NOISE_SHARE = 0.03;

const PREFERRED_CADENCE_RPM = 90;
const CADENCE_LAG_S = 1;
const CADENCE_NOISE_RPM = 2;

const RESTING_HEART_RATE_BPM = 70;
const MAX_HEART_RATE_BPM = 190;
const HEART_RATE_BPM_PER_W = 0.35;
const HEART_RATE_DRIFT_BPM_PER_KJ = 0.006;
const HEART_RATE_LAG_S = 30;

/** The generator of Park and Miller, so that every run of a test sees the same noise. */
function createNoise() {
  const modulus = 2 ** 31 - 1;
  let seed = 1;
  return function getNoise() {
    seed = (seed * 48_271) % modulus;
    return (2 * seed) / modulus - 1;
  };
}

const approachValue = (value, goal, elapsedS, lagS) =>
  goal + (value - goal) * Math.exp(-elapsedS / lagS);

/**
 * A rider whose power follows the trainer's load with lag and noise, and whose heart rate follows
 * the power and drifts up with the work done.
 *
 * @returns {{
 *   setCadence: (cadenceRpm?: number) => void,
 *   advance: (elapsedS: number, load: { powerW?: number, gradePct?: number }) =>
 *     { powerW: number, cadenceRpm: number, heartRateBpm: number }
 * }}
 */
export function createRider() {
  const getNoise = createNoise();
  let goalCadenceRpm = PREFERRED_CADENCE_RPM;
  let cadenceRpm = PREFERRED_CADENCE_RPM;
  let powerW = FLAT_ROAD_POWER_W;
  let heartRateBpm = RESTING_HEART_RATE_BPM;
  let workKj = 0;

  function getGoalPowerW(load) {
    if (load.powerW !== undefined) return load.powerW;
    const roadPowerW = Math.max(
      FLAT_ROAD_POWER_W + load.gradePct * POWER_W_PER_GRADE_PCT,
      MIN_POWER_W,
    );
    return (roadPowerW * cadenceRpm) / PREFERRED_CADENCE_RPM;
  }

  return {
    setCadence(nextCadenceRpm = PREFERRED_CADENCE_RPM) {
      goalCadenceRpm = nextCadenceRpm;
    },
    advance(elapsedS, load) {
      const isPedalling = goalCadenceRpm > 0;
      cadenceRpm = isPedalling
        ? approachValue(cadenceRpm, goalCadenceRpm, elapsedS, CADENCE_LAG_S)
        : 0;
      powerW = isPedalling ? approachValue(powerW, getGoalPowerW(load), elapsedS, POWER_LAG_S) : 0;
      workKj += (powerW * elapsedS) / 1000;
      const goalBpm =
        RESTING_HEART_RATE_BPM +
        powerW * HEART_RATE_BPM_PER_W +
        workKj * HEART_RATE_DRIFT_BPM_PER_KJ;
      heartRateBpm = approachValue(
        heartRateBpm,
        Math.min(goalBpm, MAX_HEART_RATE_BPM),
        elapsedS,
        HEART_RATE_LAG_S,
      );
      return {
        powerW: powerW * (1 + POWER_NOISE_SHARE * getNoise()),
        cadenceRpm: isPedalling ? cadenceRpm + CADENCE_NOISE_RPM * getNoise() : 0,
        heartRateBpm,
      };
    },
  };
}

import { createAltitudeProfile, drawLoop } from './landscape.js';
import { createRandom } from './random.js';

/** @import { RecordedActivity } from '../../src/types.js' */

/** @typedef {{ durationS: number, targetPctFtp: number }} Step */

export const SIMULATED_HEART_RATES = { restingHr: 52, thresholdHr: 168, maxHr: 188 };

export const IDLE_HR = 88;
const HEART_RATE_LAG_S = 35;
const HEART_RATE_DRIFT_BPM_PER_S = 2.5 / 3600;
const MASS_KG = 83;
const GRAVITY = 9.81;
const ROLLING_RESISTANCE = 0.005;
const DRAG_N_PER_SPEED_SQUARED = 0.21;
const SPEED_RANGE_M_PER_S = { min: 2, max: 16 };
const COASTING_GRADE = -0.04;
/** Below this target, a rider outdoors pushes on climbs and eases off on descents. */
const FREE_RIDING_PCT_FTP = 80;
const STOP_AFTER_S = 2 * 3600;
const STOP_DURATION_S = 14 * 60;

function choosePower({ targetPctFtp, ftpW, grade, variation }) {
  const targetW = (ftpW * targetPctFtp) / 100;
  if (targetPctFtp >= FREE_RIDING_PCT_FTP) return targetW * (1 + variation / 2);
  return grade < COASTING_GRADE ? 0 : targetW * (1 + 4 * grade + variation);
}

function advanceSpeed(speed, powerW, grade) {
  const resistanceN =
    MASS_KG * GRAVITY * (grade + ROLLING_RESISTANCE) + DRAG_N_PER_SPEED_SQUARED * speed ** 2;
  const nextSpeed = speed + (powerW / speed - resistanceN) / MASS_KG;
  return Math.min(SPEED_RANGE_M_PER_S.max, Math.max(SPEED_RANGE_M_PER_S.min, nextSpeed));
}

/**
 * @param {number} heartRate
 * @param {number} intensity 1 is threshold.
 * @param {number} elapsedS
 * @returns {number} The heart rate one second later.
 */
export function advanceHeartRate(heartRate, intensity, elapsedS) {
  const { thresholdHr, maxHr } = SIMULATED_HEART_RATES;
  const steadyBpm = IDLE_HR + (thresholdHr - IDLE_HR) * intensity ** 1.2;
  const targetBpm = Math.min(maxHr, steadyBpm + elapsedS * HEART_RATE_DRIFT_BPM_PER_S);
  return heartRate + (targetBpm - heartRate) / HEART_RATE_LAG_S;
}

function recordSteps(random, { steps, ftpW, isOutdoor }) {
  const getAltitudeM = isOutdoor ? createAltitudeProfile(random) : () => 0;
  const noise = isOutdoor ? 0.06 : 0.015;
  const channels = { powerW: [], heartRateBpm: [], cadenceRpm: [], altitudeM: [] };
  const state = { distanceM: 0, ascentM: 0, speed: 4, grade: 0, heartRate: IDLE_HR, variation: 0 };
  let altitudeM = getAltitudeM(0);

  for (const { durationS, targetPctFtp } of steps) {
    for (let second = 0; second < durationS; second += 1) {
      state.variation = 0.93 * state.variation + random(-noise, noise);
      const { grade, variation } = state;
      const powerW = choosePower({ targetPctFtp, ftpW, grade, variation });
      state.heartRate = advanceHeartRate(state.heartRate, powerW / ftpW, channels.powerW.length);
      state.speed = advanceSpeed(state.speed, powerW, grade);
      state.distanceM += state.speed;
      const riseM = getAltitudeM(state.distanceM) - altitudeM;
      altitudeM += riseM;
      state.ascentM += Math.max(0, riseM);
      state.grade = riseM / state.speed;

      const cadenceRpm = 78 + 13 * Math.min(powerW / ftpW, 2.5) - 150 * grade + random(-2, 2);
      channels.powerW.push(Math.round(powerW));
      channels.heartRateBpm.push(Math.round(state.heartRate));
      channels.cadenceRpm.push(powerW > 0 ? Math.round(cadenceRpm) : 0);
      channels.altitudeM.push(Math.round(altitudeM));
    }
  }
  return { channels, distanceM: Math.round(state.distanceM), ascentM: Math.round(state.ascentM) };
}

/**
 * Rides `steps` second by second. The same `start` and `steps` always give the same recording.
 *
 * @param {{ name: string, start: string, steps: Step[], ftpW: number, isOutdoor: boolean }} ride
 * @returns {RecordedActivity}
 */
export function simulateRide(ride) {
  const { name, start, isOutdoor } = ride;
  const random = createRandom(start.slice(0, 10));
  const { channels, distanceM, ascentM } = recordSteps(random, ride);
  const durationS = channels.powerW.length;
  const hasStop = isOutdoor && durationS > STOP_AFTER_S;
  return {
    name,
    start,
    sport: 'cycle',
    durationS,
    elapsedS: durationS + (hasStop ? STOP_DURATION_S : 0),
    distanceM,
    ascentM: isOutdoor ? ascentM : null,
    samples: {
      ...channels,
      altitudeM: isOutdoor ? channels.altitudeM : null,
      resumeIndexes: hasStop ? [Math.round(durationS * 0.6)] : [],
    },
    route: isOutdoor ? drawLoop(random, distanceM) : null,
  };
}

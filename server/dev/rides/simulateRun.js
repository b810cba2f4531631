import { createAltitudeProfile, drawLoop } from './landscape.js';
import { createRandom } from './random.js';
import { advanceHeartRate, IDLE_HR } from './simulateRide.js';

/** A town has gentler slopes than the landscape of the rides. */
const RELIEF_SHARE = 0.3;
const SPEED_NOISE_SHARE = 0.008;

/**
 * Runs `steps` second by second. The same `start` and `steps` always give the same recording.
 *
 * @param {{ name: string, start: string, steps: import('./simulateRide.js').Step[],
 *   thresholdPaceSPerKm: number }} run
 * @returns {import('../../src/types.js').RecordedActivity}
 */
export function simulateRun({ name, start, steps, thresholdPaceSPerKm }) {
  const random = createRandom(start.slice(0, 10));
  const getAltitudeM = createAltitudeProfile(random);
  const heartRateBpm = [];
  const altitudeM = [];
  const state = { distanceM: 0, ascentM: 0, heartRate: IDLE_HR, variation: 0 };

  for (const { durationS, targetPctFtp } of steps) {
    for (let second = 0; second < durationS; second += 1) {
      state.variation = 0.95 * state.variation + random(-SPEED_NOISE_SHARE, SPEED_NOISE_SHARE);
      const intensity = (targetPctFtp / 100) * (1 + state.variation);
      const previousAltitudeM = getAltitudeM(state.distanceM) * RELIEF_SHARE;
      state.distanceM += (intensity * 1000) / thresholdPaceSPerKm;
      const nextAltitudeM = getAltitudeM(state.distanceM) * RELIEF_SHARE;
      state.ascentM += Math.max(0, nextAltitudeM - previousAltitudeM);
      // Heart rate falls off faster with speed than with power.
      state.heartRate = advanceHeartRate(state.heartRate, intensity ** 2, heartRateBpm.length);
      heartRateBpm.push(Math.round(state.heartRate));
      altitudeM.push(Math.round(nextAltitudeM));
    }
  }
  const distanceM = Math.round(state.distanceM);
  return {
    name,
    start,
    sport: 'run',
    durationS: heartRateBpm.length,
    elapsedS: heartRateBpm.length,
    distanceM,
    ascentM: Math.round(state.ascentM),
    samples: { powerW: null, cadenceRpm: null, heartRateBpm, altitudeM, resumeIndexes: [] },
    route: drawLoop(random, distanceM),
  };
}

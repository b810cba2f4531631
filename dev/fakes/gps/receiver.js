import { toCoordinate } from '../../../src/recording/gps/plane.js';
import { createNoise } from './noise.js';
import { parkLoop } from './paths.js';

/** Richmond Park, London. */
const ORIGIN = { latitude: 51.443, longitude: -0.274 };
const HILL = { baseM: 40, amplitudeM: 15, lengthM: 2000 };

/** A phone under an open sky, between tall buildings, and in a tunnel. */
export const NOISE_BY_RECEPTION = {
  good: { accuracyM: 5, whiteM: 1, driftM: 2, driftS: 90, jumpShare: 0.002, hasSpeed: true },
  poor: { accuracyM: 18, whiteM: 4, driftM: 7, driftS: 60, jumpShare: 0.01, hasSpeed: true },
  none: { accuracyM: 5, lossShare: 1 },
};

const getHillAltitudeM = (distanceM) =>
  HILL.baseM - HILL.amplitudeM * Math.cos((2 * Math.PI * distanceM) / HILL.lengthM);

/**
 * @typedef {object} GpsConditions
 * @property {'granted' | 'denied' | 'off'} access
 * @property {number} speedMps
 * @property {import('./noise.js').NoiseModel} noise
 */

/**
 * A phone that moves along a path. It has no timer, so call `advanceSecond` once a second.
 *
 * @param {{ now: () => number }} clock
 * @param {{ getPoint?: typeof parkLoop, getAltitudeM?: typeof getHillAltitudeM, seed?: number }} [options]
 * @returns {{
 *   location: import('../../../src/recording/gps/types.js').LocationService,
 *   advanceSecond: () => void,
 *   setConditions: (changes: Partial<GpsConditions>) => void,
 *   getDistanceM: () => number,
 *   getListenerCount: () => number
 * }}
 */
export function createSimulatedGps(
  clock,
  { getPoint = parkLoop, getAltitudeM = getHillAltitudeM, seed = 1 } = {},
) {
  const getError = createNoise(seed);
  const conditions = { access: 'granted', speedMps: 3, noise: NOISE_BY_RECEPTION.good };
  const subscribers = new Set();
  let distanceM = 0;

  return {
    location: {
      subscribe(listeners) {
        subscribers.add(listeners);
        listeners.onAccess(conditions.access);
        return () => subscribers.delete(listeners);
      },
    },
    advanceSecond() {
      const { access, speedMps, noise } = conditions;
      distanceM += speedMps;
      const error = getError(noise);
      if (access !== 'granted' || error.isLost) return;
      const { eastM, northM } = getPoint(distanceM);
      const fix = {
        ...toCoordinate(ORIGIN, { eastM: eastM + error.eastM, northM: northM + error.northM }),
        timeMs: clock.now(),
        accuracyM: noise.accuracyM,
        altitudeM: getAltitudeM(distanceM) + error.upM,
        speedMps: noise.hasSpeed ? Math.abs(speedMps + error.speedMps) : null,
      };
      subscribers.forEach(({ onFix }) => onFix(fix));
    },
    setConditions(changes) {
      const previousAccess = conditions.access;
      Object.assign(conditions, changes);
      if (conditions.access === previousAccess) return;
      subscribers.forEach(({ onAccess }) => onAccess(conditions.access));
    },
    getDistanceM: () => distanceM,
    getListenerCount: () => subscribers.size,
  };
}

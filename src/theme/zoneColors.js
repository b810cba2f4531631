import { getIntensityZone } from '@peakward/training';
import { lightColors } from './tokens';

const ZONE_BY_SESSION_KIND = {
  rest: 1,
  recovery: 1,
  endurance: 2,
  long: 2,
  tempo: 3,
  threshold: 4,
  vo2: 5,
  warmup: 5,
  race: 6,
};

/**
 * @param {number} pctFtp
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {string} The colour of that power's zone, which both schemes share.
 */
export function getZoneColor(pctFtp, sport) {
  return lightColors.zones[getIntensityZone(pctFtp, sport) - 1];
}

/**
 * @param {string} kind A session kind.
 * @returns {string} The colour of the zone that the kind trains.
 */
export function getKindColor(kind) {
  return lightColors.zones[ZONE_BY_SESSION_KIND[kind] - 1];
}

import { calculateMean } from '../ride/channels.js';
import { clampNumber, HOUR_S, roundNumber } from '../units.js';
import { getPowerZone } from './intensity.js';

/** @import { Athlete } from '../types.js' */

/**
 * Coggan's training levels 1 to 5 in % of threshold heart rate. His table is open at both ends; a
 * device needs a closed range, so 55 and 110 are this app's own.
 */
const ZONES_PCT_THRESHOLD = [
  { min: 55, max: 68 },
  { min: 69, max: 83 },
  { min: 84, max: 94 },
  { min: 95, max: 105 },
  { min: 106, max: 110 },
];

export const HEART_RATE_ZONE_COUNT = ZONES_PCT_THRESHOLD.length;

const DEFAULT_RESTING_HR = 60;
const DEFAULT_THRESHOLD_SHARE_OF_MAX = 0.9;

/**
 * @param {number} pctThreshold
 * @returns {number} The heart-rate zone, 1 to 5.
 */
export function getHeartRateZone(pctThreshold) {
  return Math.max(1, ZONES_PCT_THRESHOLD.filter(({ min }) => pctThreshold >= min).length);
}

/**
 * @param {number} pctFtp
 * @param {{ thresholdHr?: number | null }} athlete
 * @returns {{ minBpm: number, maxBpm: number } | null} The heart rate of the same training level,
 *   or null without `thresholdHr`. Heart rate cannot tell the levels above 5 apart.
 */
export function getHeartRateTarget(pctFtp, { thresholdHr }) {
  if (!thresholdHr) return null;
  const zone = Math.min(getPowerZone(pctFtp), HEART_RATE_ZONE_COUNT);
  const { min, max } = ZONES_PCT_THRESHOLD[zone - 1];
  const convertToBpm = (pctThreshold) => Math.round((thresholdHr * pctThreshold) / 100);
  return { minBpm: convertToBpm(min), maxBpm: convertToBpm(max) };
}

/**
 * Banister's (1991) training impulse, scaled so that an hour at threshold is 100.
 *
 * @param {{ durationS: number, heartRatesBpm: (number | null)[] }} ride The measured values stand
 *   for all of `durationS`, so a single average will do.
 * @param {Athlete} athlete Needs `thresholdHr` or `maxHr`; the other values have defaults.
 * @returns {number | null} To one decimal, or null without a heart rate or usable `athlete` values.
 */
export function calculateHeartRateTss({ durationS, heartRatesBpm }, athlete) {
  const restingHr = athlete.restingHr ?? DEFAULT_RESTING_HR;
  const thresholdHr = athlete.thresholdHr ?? (athlete.maxHr ?? 0) * DEFAULT_THRESHOLD_SHARE_OF_MAX;
  const maxHr = athlete.maxHr ?? thresholdHr / DEFAULT_THRESHOLD_SHARE_OF_MAX;
  if (thresholdHr <= restingHr || maxHr < thresholdHr) return null;

  const calculateImpulse = (heartRateBpm) => {
    const reserveShare = clampNumber((heartRateBpm - restingHr) / (maxHr - restingHr), 0, 1);
    return reserveShare * 0.64 * Math.exp(1.92 * reserveShare);
  };
  const meanImpulse = calculateMean(heartRatesBpm.filter(Boolean).map(calculateImpulse));
  if (meanImpulse === null) return null;
  return roundNumber((durationS / HOUR_S) * (meanImpulse / calculateImpulse(thresholdHr)) * 100, 1);
}

import { getHeartRateZone, HEART_RATE_ZONE_COUNT } from '../load/heartRate.js';
import { getPowerZone, POWER_ZONE_COUNT } from '../load/intensity.js';

/** @import { RideSamples } from './types.js' */

/**
 * @param {RideSamples} samples
 * @param {{ ftpW?: number | null, thresholdHr?: number | null }} thresholds
 * @returns {{ powerS: number[] | null, heartRateS: number[] | null }} Seconds in each of the 7
 *   power and 5 heart-rate zones, or null without the channel or its threshold.
 */
export function calculateTimeInZones({ powerW, heartRateBpm }, { ftpW, thresholdHr }) {
  return {
    powerS: countByZone(powerW, ftpW, getPowerZone, POWER_ZONE_COUNT),
    heartRateS: countByZone(heartRateBpm, thresholdHr, getHeartRateZone, HEART_RATE_ZONE_COUNT),
  };
}

function countByZone(values, threshold, getZone, zoneCount) {
  if (!values || !threshold) return null;
  const counts = new Array(zoneCount).fill(0);
  for (const value of values) {
    if (value !== null) counts[getZone((value * 100) / threshold) - 1] += 1;
  }
  return counts;
}

import {
  calculatePowerCurve,
  calculateSplitsByUnits,
  calculateTimeInZones,
  downsampleRide,
  estimateFtp,
  mergePowerCurves,
  summarizeSamples,
} from '@peakward/training';
import { encodeRoute } from './outdoor/route.js';

const SERIES_POINT_COUNT = 300;
const FTP_EFFORT_S = 1200;
const BEST_DURATIONS_S = [5, 60, 300, FTP_EFFORT_S];

/**
 * @typedef {object} RideAnalysis
 * @property {object | null} detail The `summary`, `series`, `zones`, `route`, `splits` and `bests`
 *   of the API's `ActivityDetail`. No best is marked as a personal best, because that needs every other ride.
 * @property {ReturnType<typeof estimateFtp>} ftpEstimate Null without 20 unbroken minutes of power.
 */

/**
 * @param {import('@peakward/training').Activity} activity
 * @param {import('./types.js').FinishedRide['samples']} samples
 * @param {number | null} thresholdHr
 * @returns {RideAnalysis}
 */
export function analyzeRide({ id: activityId, date, ftpW, sport }, samples, thresholdHr) {
  if (!samples) return { detail: null, ftpEstimate: null };

  const efforts = mergePowerCurves([{ activityId, date, powersW: calculatePowerCurve(samples) }]);
  const ftpEfforts = efforts.filter(({ durationS }) => durationS === FTP_EFFORT_S);
  return {
    detail: {
      summary: summarizeSamples(samples),
      series: downsampleRide(samples, SERIES_POINT_COUNT),
      zones: calculateTimeInZones(samples, { ftpW, thresholdHr }),
      route: encodeRoute(samples),
      splits: calculateSplitsByUnits(samples, sport),
      bests: efforts.filter(({ durationS }) => BEST_DURATIONS_S.includes(durationS)),
    },
    // Without a current FTP to compare with, an estimate below it is returned too.
    ftpEstimate: estimateFtp(ftpEfforts, { today: date, ftpW: null }),
  };
}

import { getWorkS } from '../sessions.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { KILOMETER_M } from '../units.js';

/** @import { Session } from '../types.js' */

/** Long enough to average out GPS error, and a third of the shortest effort. */
const SMOOTHING_S = 20;
const MIN_WORK_SHARE = 0.5;

/**
 * With its recoveries, a fartlek averages no more than an easy run. Only the speed over time tells
 * them apart.
 *
 * @param {Session} session A hard one.
 * @param {number[]} distancesM From the start to the end of each second.
 * @param {number} thresholdPaceSPerKm
 * @returns {boolean} Whether the run was fast for at least half the time of the session's efforts.
 */
export function hasRunEfforts(session, distancesM, thresholdPaceSPerKm) {
  const { hardIntensityFactor } = RULES_BY_SPORT.run.activity;
  const minWindowM = (KILOMETER_M / thresholdPaceSPerKm) * hardIntensityFactor * SMOOTHING_S;
  const fastS = distancesM
    .slice(SMOOTHING_S)
    .filter((distanceM, startS) => distanceM - distancesM[startS] >= minWindowM).length;
  return fastS >= getWorkS(session) * MIN_WORK_SHARE;
}

import { LIMITS } from '../limits.js';
import { HOUR_S, KILOMETER_M, MINUTE_S, roundNumber } from '../units.js';
import { isInRange, sumField } from '../values.js';

/** @import { Activity, Interval } from '../types.js' */

export const RACE_DISTANCES_M = { fiveK: 5_000, tenK: 10_000, half: 21_098, marathon: 42_195 };

/** A step at this share of threshold speed is walked, and has no pace target. */
export const WALK_PCT = 55;

// Riegel's exponent fits up to the half marathon. Most runners slow more than it says beyond that.
const FATIGUE_EXPONENT = { upToHalf: 1.06, beyondHalf: 1.12 };

/** A shorter effort says more about speed than about threshold. */
const MIN_ESTIMATE_DURATION_S = 12 * MINUTE_S;

// A race's duration is proportional to this for any one runner.
function calculateRaceCost(distanceM) {
  const halfShare = distanceM / RACE_DISTANCES_M.half;
  return halfShare ** FATIGUE_EXPONENT[halfShare > 1 ? 'beyondHalf' : 'upToHalf'];
}

// The time that the same distance takes at threshold speed.
function sumThresholdS(intervals) {
  return intervals.reduce((sum, step) => sum + (step.durationS * step.targetPctFtp) / 100, 0);
}

function findDistanceOfCostM(cost) {
  return (
    RACE_DISTANCES_M.half * cost ** (1 / FATIGUE_EXPONENT[cost > 1 ? 'beyondHalf' : 'upToHalf'])
  );
}

/**
 * @param {{ distanceM: number, durationS: number }} result Of an all-out run.
 * @returns {number} Threshold pace, which is that of a one-hour race, in seconds a kilometre. Its
 *   three decimals let predictRaceS give the result back to the second.
 */
export function calculateThresholdPace({ distanceM, durationS }) {
  const hourDistanceM = findDistanceOfCostM((calculateRaceCost(distanceM) * HOUR_S) / durationS);
  return roundNumber(HOUR_S / (hourDistanceM / KILOMETER_M), 3);
}

/**
 * @param {number} distanceM
 * @param {number} thresholdPaceSPerKm
 * @returns {number} The finish time on a flat course, in whole seconds.
 */
export function predictRaceS(distanceM, thresholdPaceSPerKm) {
  const hourDistanceM = (HOUR_S / thresholdPaceSPerKm) * KILOMETER_M;
  return Math.round((HOUR_S * calculateRaceCost(distanceM)) / calculateRaceCost(hourDistanceM));
}

/**
 * @param {number} targetPct Of threshold speed.
 * @param {number | null | undefined} thresholdPaceSPerKm
 * @returns {number | null} Seconds a kilometre; null without a threshold pace, and for a walk.
 */
export function calculateTargetPace(targetPct, thresholdPaceSPerKm) {
  if (!thresholdPaceSPerKm || targetPct <= WALK_PCT) return null;
  return Math.round((thresholdPaceSPerKm * 100) / targetPct);
}

/**
 * @param {Interval[]} intervals Of a run.
 * @returns {number} Its mean speed, in percent of threshold speed.
 */
export function calculateMeanPct(intervals) {
  return (sumThresholdS(intervals) / sumField(intervals, 'durationS')) * 100;
}

/**
 * @param {Interval[]} intervals Of a run.
 * @param {number} thresholdPaceSPerKm
 * @returns {number} The distance that running them as written covers.
 */
export function calculateRunDistanceM(intervals, thresholdPaceSPerKm) {
  return Math.round((sumThresholdS(intervals) / thresholdPaceSPerKm) * KILOMETER_M);
}

/**
 * A run's average is only a lower bound of what the runner can do, so the result is worth offering
 * only when it is faster than the pace that is set.
 *
 * @param {Activity[]} activities
 * @returns {{ thresholdPaceSPerKm: number, activity: Activity } | null} From the best whole run.
 *   In whole seconds, since a recorded distance is no more exact than that.
 */
export function estimateThresholdPace(activities) {
  const [best = null] = activities
    .filter(({ sport, distanceM }) => sport === 'run' && distanceM > 0)
    .filter(({ durationS }) => durationS >= MIN_ESTIMATE_DURATION_S)
    .map((activity) => ({
      thresholdPaceSPerKm: Math.round(calculateThresholdPace(activity)),
      activity,
    }))
    .filter(({ thresholdPaceSPerKm }) => isInRange(thresholdPaceSPerKm, LIMITS.thresholdPaceSPerKm))
    .sort((left, right) => left.thresholdPaceSPerKm - right.thresholdPaceSPerKm);
  return best;
}

import { calculateMean } from '../ride/channels.js';
import { MINUTE_S } from '../units.js';
import { isInRange } from '../values.js';

/** @import { CriticalPower } from './types.js' */

const FIT_DURATION_RANGE_S = { min: 2 * MINUTE_S, max: 20 * MINUTE_S };
/** Efforts of similar duration cannot separate critical power from capacity. */
const MIN_DURATION_RATIO = 3;
/** A fit outside this range comes from efforts that were not all-out. */
const PLAUSIBLE_CAPACITY_J = { min: 6_000, max: 45_000 };
const DEFAULT_CAPACITY_J_PER_KG = 236;
const DEFAULT_WEIGHT_KG = 75;

// Least squares on work = CP x t + W' (Monod and Scherrer 1965).
function fitWorkOverTime(efforts) {
  const durationsS = efforts.map(({ durationS }) => durationS);
  if (efforts.length < 2) return null;
  if (Math.max(...durationsS) < Math.min(...durationsS) * MIN_DURATION_RATIO) return null;

  const worksJ = efforts.map(({ durationS, powerW }) => durationS * powerW);
  const meanS = calculateMean(durationsS);
  const meanJ = calculateMean(worksJ);
  const covariance = calculateMean(
    durationsS.map((durationS, index) => (durationS - meanS) * (worksJ[index] - meanJ)),
  );
  const variance = calculateMean(durationsS.map((durationS) => (durationS - meanS) ** 2));
  const criticalPowerW = covariance / variance;
  return { criticalPowerW, capacityJ: meanJ - criticalPowerW * meanS };
}

/**
 * @param {{ durationS: number, powerW: number }[]} bestEfforts
 * @param {{ ftpW: number | null, weightKg: number | null }} rider Used without a plausible fit.
 * @returns {CriticalPower | null} Null without both a fit and an FTP.
 */
export function estimateCriticalPower(bestEfforts, { ftpW, weightKg }) {
  const fit = fitWorkOverTime(
    bestEfforts.filter(({ durationS }) => isInRange(durationS, FIT_DURATION_RANGE_S)),
  );
  if (fit?.criticalPowerW > 0 && isInRange(fit.capacityJ, PLAUSIBLE_CAPACITY_J)) {
    return { ...fit, isEstimated: false };
  }
  if (!ftpW) return null;
  const capacityJ = DEFAULT_CAPACITY_J_PER_KG * (weightKg ?? DEFAULT_WEIGHT_KG);
  return { criticalPowerW: ftpW, capacityJ, isEstimated: true };
}

/**
 * Skiba's differential W' balance (2015), from a full tank.
 *
 * @param {number[]} powerW One value a second.
 * @param {Pick<CriticalPower, 'criticalPowerW' | 'capacityJ'>} model
 * @returns {number[]} Joules at the end of each second. Negative where the rider exceeds the model.
 */
export function calculateEnergyBalance(powerW, { criticalPowerW, capacityJ }) {
  let balanceJ = capacityJ;
  return powerW.map((secondW) => {
    const surplusW = criticalPowerW - secondW;
    balanceJ += surplusW < 0 ? surplusW : (surplusW * (capacityJ - balanceJ)) / capacityJ;
    return balanceJ;
  });
}

import { HOUR_S, MINUTE_S } from '../units.js';

/** @import { RideSamples } from '../ride/types.js' */
/** @import { LocalDate } from '../types.js' */

/**
 * @typedef {{ durationS: number, powerW: number, activityId: string, date: LocalDate }} BestEffort
 */

/** Stored curves are aligned with this list, so a change to it must recalculate them. */
export const POWER_CURVE_DURATIONS_S = [
  ...[1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50],
  ...[1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5, 4, 4.5, 5, 6, 7, 8, 9].map(convertMinutes),
  ...[10, 12, 14, 15, 18, 20, 25, 30, 35, 40, 45, 50, 55].map(convertMinutes),
  ...[60, 70, 80, 90, 100, 110].map(convertMinutes),
  ...[2, 2.25, 2.5, 2.75, 3, 3.5, 4, 4.5, 5].map((hours) => hours * HOUR_S),
];

function convertMinutes(minutes) {
  return minutes * MINUTE_S;
}

/**
 * @param {RideSamples} samples
 * @returns {(number | null)[]} The best mean power for each of POWER_CURVE_DURATIONS_S, in whole
 *   watts. Null without power, and where no stretch between pauses is that long.
 */
export function calculatePowerCurve({ powerW, resumeIndexes }) {
  if (!powerW) return POWER_CURVE_DURATIONS_S.map(() => null);
  const workJ = accumulateWork(powerW);
  const boundaries = [0, ...resumeIndexes, powerW.length];
  return POWER_CURVE_DURATIONS_S.map((durationS) => {
    const bestWorkJ = findBestWork(workJ, boundaries, durationS);
    return bestWorkJ > 0 ? Math.round(bestWorkJ / durationS) : null;
  });
}

// With the work done before each second, any effort is one subtraction.
function accumulateWork(powerW) {
  const workJ = new Float64Array(powerW.length + 1);
  for (let index = 0; index < powerW.length; index += 1) {
    workJ[index + 1] = workJ[index] + powerW[index];
  }
  return workJ;
}

function findBestWork(workJ, boundaries, durationS) {
  let bestWorkJ = 0;
  for (let index = 1; index < boundaries.length; index += 1) {
    const lastStart = boundaries[index] - durationS;
    for (let start = boundaries[index - 1]; start <= lastStart; start += 1) {
      const effortJ = workJ[start + durationS] - workJ[start];
      if (effortJ > bestWorkJ) bestWorkJ = effortJ;
    }
  }
  return bestWorkJ;
}

/**
 * @param {{ activityId: string, date: LocalDate, powersW: (number | null)[] }[]} curves
 * @returns {BestEffort[]} The best effort of each duration that any curve has, shortest first.
 *   Of equal efforts, the earlier one holds the record.
 */
export function mergePowerCurves(curves) {
  return POWER_CURVE_DURATIONS_S.flatMap((durationS, index) => {
    let best = null;
    for (const { activityId, date, powersW } of curves) {
      const powerW = powersW[index];
      if (!powerW) continue;
      if (!best || powerW > best.powerW || (powerW === best.powerW && date < best.date)) {
        best = { durationS, powerW, activityId, date };
      }
    }
    return best ? [best] : [];
  });
}

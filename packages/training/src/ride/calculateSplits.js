import { roundNumber } from '../units.js';
import { calculateMean } from './channels.js';

/** @import { RideSamples } from './types.js' */

const UNIT_LENGTH_M = { metric: 1000, imperial: 1609.344 };
const UNIT_COUNT_BY_SPORT = { run: 1, cycle: 5 };
/** The pace of a shorter remainder would be mostly GPS error. */
const MIN_REMAINDER_M = 100;

/**
 * @typedef {object} Split
 * @property {number} endM From the start of the activity.
 * @property {number} distanceM Less than a full split only for the last one.
 * @property {number} durationS
 * @property {number | null} hrAvg
 * @property {number | null} altitudeChangeM
 */

/**
 * @param {'run' | 'cycle'} sport
 * @param {'metric' | 'imperial'} units
 * @returns {number} One kilometre or mile on a run, and five on a ride.
 */
export function getSplitLengthM(sport, units) {
  return UNIT_LENGTH_M[units] * UNIT_COUNT_BY_SPORT[sport];
}

// Each boundary's time is interpolated within the second that crosses it.
function listBoundaries(distancesM, lengthM) {
  const boundaries = [{ atM: 0, atS: 0 }];
  distancesM.forEach((distanceM, index) => {
    const previousM = distancesM[index - 1] ?? 0;
    while (boundaries.length * lengthM <= distanceM) {
      const atM = boundaries.length * lengthM;
      boundaries.push({ atM, atS: index + (atM - previousM) / (distanceM - previousM) });
    }
  });
  const end = { atM: distancesM.at(-1), atS: distancesM.length };
  return end.atM - boundaries.at(-1).atM >= MIN_REMAINDER_M ? [...boundaries, end] : boundaries;
}

/**
 * @param {Partial<RideSamples> & { distanceM: number[] }} samples
 * @param {number} lengthM
 * @returns {Split[]}
 */
export function calculateSplits({ distanceM, heartRateBpm, altitudeM }, lengthM) {
  const boundaries = listBoundaries(distanceM, lengthM);
  return boundaries.slice(1).map((end, index) => {
    const start = boundaries[index];
    const sliceChannel = (channel) =>
      (channel ?? [])
        .slice(Math.floor(start.atS), Math.ceil(end.atS))
        .filter((value) => value !== null);
    const hrAvg = calculateMean(sliceChannel(heartRateBpm));
    const altitudesM = sliceChannel(altitudeM);
    return {
      endM: roundNumber(end.atM, 1),
      distanceM: roundNumber(end.atM - start.atM, 1),
      durationS: roundNumber(end.atS - start.atS, 1),
      hrAvg: hrAvg && roundNumber(hrAvg),
      altitudeChangeM:
        altitudesM.length > 0 ? roundNumber(altitudesM.at(-1) - altitudesM[0], 1) : null,
    };
  });
}

/**
 * @param {RideSamples} samples
 * @param {'run' | 'cycle'} sport
 * @returns {{ metric: Split[], imperial: Split[] } | null} Null without a distance for each second.
 */
export function calculateSplitsByUnits(samples, sport) {
  if (!samples.distanceM) return null;
  return {
    metric: calculateSplits(samples, getSplitLengthM(sport, 'metric')),
    imperial: calculateSplits(samples, getSplitLengthM(sport, 'imperial')),
  };
}

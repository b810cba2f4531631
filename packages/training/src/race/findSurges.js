import { calculateMean } from '../ride/channels.js';
import { roundNumber } from '../units.js';

/** @import { Surge } from './types.js' */

const SMOOTHING_S = 10;
const SURGE_MEDIAN_RATIO = 1.3;
const MIN_SURGE_S = 10;
const MIN_GAP_S = 20;

/** A rider answers a surge with this share of the pack's W/kg. */
export const MIN_ANSWER_SHARE = 0.9;

// The window is centred, so that a surge is not reported later than it was ridden.
function smoothValues(values) {
  const halfS = SMOOTHING_S / 2;
  return values.map((_, index) =>
    calculateMean(values.slice(Math.max(0, index - halfS), index + halfS)),
  );
}

function findMedian(values) {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

function listRangesAbove(values, threshold) {
  const ranges = [];
  values.forEach((value, second) => {
    if (value <= threshold) return;
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endS === second) lastRange.endS += 1;
    else ranges.push({ startS: second, endS: second + 1 });
  });
  return ranges;
}

function mergeCloseRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.startS - lastRange.endS < MIN_GAP_S) lastRange.endS = range.endS;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/**
 * @param {number[]} packWPerKg One value a second. It ends early if the pack finished first.
 * @param {number[]} riderWPerKg One value a second, from the same instant.
 * @returns {Surge[]} In order, as far as both series go.
 */
export function findSurges(packWPerKg, riderWPerKg) {
  const smoothedWPerKg = smoothValues(packWPerKg);
  const threshold = findMedian(smoothedWPerKg) * SURGE_MEDIAN_RATIO;
  const ranges = listRangesAbove(smoothedWPerKg.slice(0, riderWPerKg.length), threshold).filter(
    ({ startS, endS }) => endS - startS >= MIN_SURGE_S,
  );
  return mergeCloseRanges(ranges).map(({ startS, endS }) => {
    const packMean = calculateMean(packWPerKg.slice(startS, endS));
    const riderMean = calculateMean(riderWPerKg.slice(startS, endS));
    return {
      startS,
      durationS: endS - startS,
      packWPerKg: roundNumber(packMean, 2),
      riderWPerKg: roundNumber(riderMean, 2),
      isAnswered: riderMean >= packMean * MIN_ANSWER_SHARE,
    };
  });
}

import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { HOUR_S, roundNumber } from '../units.js';
import { sumField } from '../values.js';

/** @import { Interval, Sport } from '../types.js' */

const ROLLING_WINDOW_S = 30;

export const POWER_ZONE_COUNT = RULES_BY_SPORT.cycle.zoneLowerBoundsPct.length;

/** RAMP_SUMS[n] is the sum of (k / 30) ** n over the 29 windows that span a change of power. */
const RAMP_SUMS = [0, 1, 2, 3, 4].map((exponent) => {
  let sum = 0;
  for (let second = 1; second < ROLLING_WINDOW_S; second += 1) sum += second ** exponent;
  return sum / ROLLING_WINDOW_S ** exponent;
});

/**
 * @param {number} pctFtp
 * @returns {number} Coggan's power zone, 1 to 7.
 */
export function getPowerZone(pctFtp) {
  return getIntensityZone(pctFtp, 'cycle');
}

/**
 * @param {number} pct Of FTP, or of threshold speed.
 * @param {Sport} [sport]
 * @returns {number} The power zone, 1 to 7, or the pace zone, 1 to 6.
 */
export function getIntensityZone(pct, sport = 'cycle') {
  const { zoneLowerBoundsPct } = RULES_BY_SPORT[sport];
  return Math.max(1, zoneLowerBoundsPct.filter((bound) => pct >= bound).length);
}

/**
 * Normalized power (Coggan) as a share of FTP: the fourth root of the mean fourth power of all
 * complete 30 s rolling means.
 *
 * @param {Pick<Interval, 'durationS' | 'targetPctFtp'>[]} intervals
 * @returns {number} 0 for less than 30 s of riding.
 */
export function calculateIntensityFactor(intervals) {
  const windowCount = sumField(intervals, 'durationS') - ROLLING_WINDOW_S + 1;
  if (windowCount < 1) return 0;
  const hasShortInterval = intervals.some(({ durationS }) => durationS < ROLLING_WINDOW_S);
  const sum = hasShortInterval
    ? sumWindowsBySecond(expandToSeconds(intervals))
    : sumWindowsByInterval(intervals);
  return Math.sqrt(Math.sqrt(sum / windowCount)) / 100;
}

/**
 * @param {number[]} powerW One value a second.
 * @returns {number | null} Normalized power, unrounded, or null for less than 30 s of riding.
 */
export function calculateNormalizedPower(powerW) {
  const windowCount = powerW.length - ROLLING_WINDOW_S + 1;
  return windowCount < 1 ? null : Math.sqrt(Math.sqrt(sumWindowsBySecond(powerW) / windowCount));
}

// No window spans more than two intervals, so the rolling mean is a linear ramp at each boundary
// and the binomial expansion of its fourth power replaces a loop over seconds.
function sumWindowsByInterval(intervals) {
  let sum = 0;
  let from = null;
  for (const { durationS, targetPctFtp } of intervals) {
    const squared = targetPctFtp * targetPctFtp;
    sum += (durationS - ROLLING_WINDOW_S + 1) * squared * squared;
    if (from !== null) {
      const rise = targetPctFtp - from;
      sum +=
        from * from * from * (from * RAMP_SUMS[0] + 4 * rise * RAMP_SUMS[1]) +
        6 * from * from * rise * rise * RAMP_SUMS[2] +
        rise * rise * rise * (4 * from * RAMP_SUMS[3] + rise * RAMP_SUMS[4]);
    }
    from = targetPctFtp;
  }
  return sum;
}

function expandToSeconds(intervals) {
  return intervals.flatMap(({ durationS, targetPctFtp }) =>
    new Array(Math.round(durationS)).fill(targetPctFtp),
  );
}

function sumWindowsBySecond(samples) {
  let sum = 0;
  let windowSum = 0;
  samples.forEach((sample, index) => {
    windowSum += sample - (samples[index - ROLLING_WINDOW_S] ?? 0);
    if (index >= ROLLING_WINDOW_S - 1) sum += (windowSum / ROLLING_WINDOW_S) ** 4;
  });
  return sum;
}

/**
 * @param {{ durationS: number, normPowerW: number | null, ftpW: number | null }} ride
 * @returns {number | null} Training stress score to one decimal, or null without power or FTP.
 */
export function calculateTss({ durationS, normPowerW, ftpW }) {
  if (!normPowerW || !ftpW) return null;
  return roundNumber(convertToTss(durationS, normPowerW / ftpW), 1);
}

/**
 * @param {Interval[]} intervals
 * @returns {number} A whole number.
 */
export function calculatePlannedTss(intervals) {
  const durationS = sumField(intervals, 'durationS');
  return Math.round(convertToTss(durationS, calculateIntensityFactor(intervals)));
}

/**
 * @param {number} durationS
 * @param {number} tss
 * @returns {number} The intensity factor that gives `tss` in `durationS`.
 */
export function deriveIntensityFactor(durationS, tss) {
  return durationS > 0 ? Math.sqrt(tss / convertToTss(durationS, 1)) : 0;
}

/**
 * @param {number} durationS
 * @param {number} intensityFactor
 * @returns {number} Training stress score, unrounded.
 */
export function convertToTss(durationS, intensityFactor) {
  return (durationS / HOUR_S) * intensityFactor * intensityFactor * 100;
}

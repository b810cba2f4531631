import { toDay } from '../dates.js';
import { calculateMean } from '../ride/channels.js';
import { roundNumber } from '../units.js';
import { compareStrings } from '../values.js';
import { RECOVERY_LIMITS, RECOVERY_MEASURES } from './measures.js';

/** @import { Measure, RecoveryReading } from './measures.js' */

/**
 * @typedef {object} Series The values of one measure that are comparable with each other.
 * @property {string} source
 * @property {number} digitCount
 * @property {Map<number, number>} valueByDay
 *
 * @typedef {{ mean: number, min: number, max: number }} Norm
 *
 * @typedef {object} Comparison One day of a series against the days before it.
 * @property {Series} series
 * @property {number | null} value
 * @property {number} priorDayCount Days with a value, of those that make up the norm.
 * @property {Norm | null} norm Null while calibrating.
 */

// Devices differ in method, and SDNN and rMSSD are different quantities.
function getSeriesKey({ source, hrvMetric, hrvOrigin }, measure) {
  return measure === 'hrvMs' ? [source, hrvMetric, hrvOrigin].join('/') : source;
}

/**
 * @param {RecoveryReading[]} readings
 * @param {Measure} measure
 * @returns {Series[]} In an order that does not depend on that of `readings`.
 */
export function splitIntoSeries(readings, measure) {
  const { digitCount } = RECOVERY_MEASURES[measure];
  const seriesByKey = new Map();
  for (const reading of readings.filter((candidate) => candidate[measure] !== null)) {
    const key = getSeriesKey(reading, measure);
    if (!seriesByKey.has(key)) {
      seriesByKey.set(key, { source: reading.source, digitCount, valueByDay: new Map() });
    }
    const value = roundNumber(reading[measure], digitCount);
    seriesByKey.get(key).valueByDay.set(toDay(reading.date), value);
  }
  return [...seriesByKey.keys()].sort(compareStrings).map((key) => seriesByKey.get(key));
}

// Bounds are rounded inward: a value is then outside the shown range exactly if it is outside mean ± SD.
function calculateNorm(values, digitCount) {
  const mean = calculateMean(values);
  const squareSum = values.reduce((total, value) => total + (value - mean) ** 2, 0);
  const deviation = Math.sqrt(squareSum / (values.length - 1));
  const scale = 10 ** digitCount;
  const toSteps = (bound) => roundNumber(bound * scale, 6);
  return {
    mean: roundNumber(mean, 6),
    min: Math.ceil(toSteps(mean - deviation)) / scale,
    max: Math.floor(toSteps(mean + deviation)) / scale,
  };
}

/**
 * @param {Series} series
 * @param {number} day
 * @returns {Comparison}
 */
export function compareWithNorm(series, day) {
  const priorValues = [];
  for (let priorDay = day - RECOVERY_LIMITS.normDayCount; priorDay < day; priorDay += 1) {
    if (series.valueByDay.has(priorDay)) priorValues.push(series.valueByDay.get(priorDay));
  }
  const isCalibrated = priorValues.length >= RECOVERY_LIMITS.calibrationDayCount;
  return {
    series,
    value: series.valueByDay.get(day) ?? null,
    priorDayCount: priorValues.length,
    norm: isCalibrated ? calculateNorm(priorValues, series.digitCount) : null,
  };
}

/**
 * @param {Series[]} seriesList
 * @param {number} day
 * @returns {Comparison | null} Of the series with a value on `day`, that with the most prior days.
 */
export function compareBestSeries(seriesList, day) {
  const comparisons = seriesList
    .filter(({ valueByDay }) => valueByDay.has(day))
    .map((series) => compareWithNorm(series, day));
  const maxCount = Math.max(...comparisons.map(({ priorDayCount }) => priorDayCount));
  return comparisons.find(({ priorDayCount }) => priorDayCount === maxCount) ?? null;
}

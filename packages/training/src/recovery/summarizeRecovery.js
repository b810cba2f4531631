import { addDays, toDate, toDay } from '../dates.js';
import { RECOVERY_LIMITS, RECOVERY_MEASURE_NAMES } from './measures.js';
import { compareBestSeries, compareWithNorm, splitIntoSeries } from './series.js';
import { summarizeResponses } from './summarizeResponses.js';

/** @import { Activity, LocalDate } from '../types.js' */
/** @import { Measure, RecoveryReading, RecoveryValues } from './measures.js' */
/** @import { Comparison, Norm } from './series.js' */

/**
 * @typedef {RecoveryValues & {
 *   status: 'calibrating' | 'incomplete' | 'good' | 'normal' | 'low',
 *   calibrationDaysLeft: number,
 *   source: string,
 *   expiresAt: LocalDate
 * }} RecoveryDay The status is `incomplete` without both HRV and resting heart rate.
 *
 * @typedef {object} MeasureSummary
 * @property {Measure} measure
 * @property {number | null} value On the latest day.
 * @property {Norm | null} norm
 * @property {{ date: LocalDate, value: number }[]} trend
 */

const mapMeasures = (getValue) =>
  Object.fromEntries(RECOVERY_MEASURE_NAMES.map((measure) => [measure, getValue(measure)]));

function countCalibrationDaysLeft({ hrvMs, restingHr }) {
  const shortfalls = [hrvMs, restingHr]
    .filter(Boolean)
    .map(({ priorDayCount }) => RECOVERY_LIMITS.calibrationDayCount - priorDayCount);
  return Math.max(0, ...shortfalls);
}

/** @param {Record<Measure, Comparison | null>} comparisons */
function classifyStatus(comparisons) {
  const { hrvMs, restingHr } = comparisons;
  if (countCalibrationDaysLeft(comparisons) > 0) return 'calibrating';
  if (!hrvMs || !restingHr) return 'incomplete';
  if (hrvMs.value < hrvMs.norm.min && restingHr.value > restingHr.norm.max) return 'low';
  if (hrvMs.value >= hrvMs.norm.mean && restingHr.value <= restingHr.norm.mean) return 'good';
  return 'normal';
}

function buildDay(date, comparisons) {
  return {
    date,
    ...mapMeasures((measure) => comparisons[measure]?.value ?? null),
    status: classifyStatus(comparisons),
    calibrationDaysLeft: countCalibrationDaysLeft(comparisons),
    source: Object.values(comparisons).find(Boolean).series.source,
    expiresAt: addDays(date, RECOVERY_LIMITS.retentionDayCount),
  };
}

// A measure that the latest day lacks still shows the range and trend of its last series.
function summarizeMeasure(measure, comparisonsByDate, today) {
  const { series } = [...comparisonsByDate.values()].reverse().find((day) => day[measure])[measure];
  const { value, norm } = compareWithNorm(series, toDay([...comparisonsByDate.keys()].pop()));
  const trend = [...series.valueByDay]
    .filter(([day]) => day > toDay(today) - RECOVERY_LIMITS.trendDayCount)
    .sort(([leftDay], [rightDay]) => leftDay - rightDay)
    .map(([day, dayValue]) => ({ date: toDate(day), value: dayValue }));
  return { measure, value, norm, trend };
}

/**
 * Compares each day with the rider's own normal: mean ± 1 SD of the 30 days before it.
 *
 * @param {RecoveryReading[]} readings Each with at least one value, and none after `today`.
 * @param {{ today: LocalDate, activities: Activity[] }} context
 * @returns {{
 *   days: RecoveryDay[], measures: MeasureSummary[], responses: ReturnType<typeof summarizeResponses>
 * }} `days` is oldest first, and `measures` describes the last of them.
 */
export function summarizeRecovery(readings, { today, activities }) {
  const seriesByMeasure = mapMeasures((measure) => splitIntoSeries(readings, measure));
  const dates = [...new Set(readings.map(({ date }) => date))].sort();
  const comparisonsByDate = new Map(
    dates.map((date) => [
      date,
      mapMeasures((measure) => compareBestSeries(seriesByMeasure[measure], toDay(date))),
    ]),
  );
  return {
    days: dates.map((date) => buildDay(date, comparisonsByDate.get(date))),
    measures: RECOVERY_MEASURE_NAMES.filter((measure) => seriesByMeasure[measure].length > 0).map(
      (measure) => summarizeMeasure(measure, comparisonsByDate, today),
    ),
    responses: summarizeResponses(comparisonsByDate, activities),
  };
}

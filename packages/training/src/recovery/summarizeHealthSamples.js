import { calculateMean } from '../ride/channels.js';
import { compareStrings } from '../values.js';
import { keepPlausibleValues } from './measures.js';

/** @import { LocalDate } from '../types.js' */
/** @import { RecoveryValues } from './measures.js' */

/**
 * @typedef {{ timeMs: number, value: number, origin: string }} HealthSample `origin` is the writing app.
 *
 * @typedef {object} HealthSamples
 * @property {{ startMs: number, endMs: number, origin: string }[]} sleep Time asleep. May overlap.
 * @property {(HealthSample & { metric: 'rmssd' | 'sdnn' })[]} hrv
 * @property {HealthSample[]} restingHr
 * @property {HealthSample[]} breathRate
 */

const MINUTE_MS = 60_000;
/** A longer time awake separates a night from a nap. */
const MAX_WAKE_GAP_MS = 120 * MINUTE_MS;

function splitByOrigin(samples) {
  const origins = [...new Set(samples.map(({ origin }) => origin))].sort(compareStrings);
  return origins.map((origin) => samples.filter((sample) => sample.origin === origin));
}

function joinIntoPeriods(intervals) {
  const periods = [];
  const sortedIntervals = [...intervals].sort((left, right) => left.startMs - right.startMs);
  for (const { startMs, endMs } of sortedIntervals) {
    const period = periods[periods.length - 1];
    if (!period || startMs - period.endMs > MAX_WAKE_GAP_MS) {
      periods.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}

// Each app writes its own copy of a night, so their times are compared and never added.
function findNightByDate(sleep, toLocalDate) {
  const nightByDate = new Map();
  for (const period of splitByOrigin(sleep).flatMap(joinIntoPeriods)) {
    const date = toLocalDate(period.endMs);
    if (period.asleepMs > (nightByDate.get(date)?.asleepMs ?? 0)) nightByDate.set(date, period);
  }
  return nightByDate;
}

// Daytime samples depend on what the rider was doing, so only those of the night count.
function selectNightSamples(samples, { startMs, endMs }) {
  const nightSamples = samples.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
  return splitByOrigin(nightSamples).sort((left, right) => right.length - left.length)[0] ?? [];
}

function summarizeNight(night, { hrv, breathRate }) {
  const hrvSamples = ['rmssd', 'sdnn']
    .map((metric) => hrv.filter((sample) => sample.metric === metric))
    .map((samples) => selectNightSamples(samples, night))
    .find((samples) => samples.length > 0);
  const averageSamples = (samples) => calculateMean(samples.map(({ value }) => value));
  return {
    sleepMin: Math.round(night.asleepMs / MINUTE_MS),
    breathRate: averageSamples(selectNightSamples(breathRate, night)),
    ...(hrvSamples && {
      hrvMs: averageSamples(hrvSamples),
      hrvMetric: hrvSamples[0].metric,
      hrvOrigin: hrvSamples[0].origin,
    }),
  };
}

/**
 * Turns a health store's samples into one set of values for each date of waking.
 *
 * @param {HealthSamples} samples
 * @param {(instantMs: number) => LocalDate} toLocalDate
 * @returns {RecoveryValues[]} Oldest first.
 */
export function summarizeHealthSamples(samples, toLocalDate) {
  const nightByDate = findNightByDate(samples.sleep, toLocalDate);
  // A store refines resting heart rate during the day, so the last sample of a date stands.
  const restingHrByDate = new Map(
    [...samples.restingHr]
      .sort((left, right) => left.timeMs - right.timeMs)
      .map(({ timeMs, value }) => [toLocalDate(timeMs), value]),
  );
  const dates = [...new Set([...nightByDate.keys(), ...restingHrByDate.keys()])].sort();
  return keepPlausibleValues(
    dates.map((date) => ({
      date,
      restingHr: restingHrByDate.get(date),
      ...(nightByDate.has(date) && summarizeNight(nightByDate.get(date), samples)),
    })),
  );
}

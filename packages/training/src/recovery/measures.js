import { roundNumber } from '../units.js';
import { isInRange } from '../values.js';

/** @import { LocalDate } from '../types.js' */

/**
 * @typedef {'hrvMs' | 'restingHr' | 'sleepMin' | 'breathRate'} Measure
 *
 * @typedef {object} RecoveryValues What one source measured in the night that ended on `date`.
 * @property {LocalDate} date
 * @property {number | null} hrvMs
 * @property {number | null} restingHr
 * @property {number | null} sleepMin
 * @property {number | null} breathRate
 * @property {'rmssd' | 'sdnn' | null} [hrvMetric]
 * @property {string | null} [hrvOrigin] The app that wrote the HRV to a health store.
 *
 * @typedef {RecoveryValues & { source: string }} RecoveryReading
 */

/** The plausible range of each measure, and the decimals to which it is compared and shown. */
export const RECOVERY_MEASURES = {
  hrvMs: { min: 3, max: 350, digitCount: 0 },
  restingHr: { min: 25, max: 130, digitCount: 0 },
  sleepMin: { min: 30, max: 1080, digitCount: 0 },
  breathRate: { min: 5, max: 40, digitCount: 1 },
};

/** @type {Measure[]} */
export const RECOVERY_MEASURE_NAMES = Object.keys(RECOVERY_MEASURES);

export const RECOVERY_LIMITS = {
  retentionDayCount: 180,
  normDayCount: 30,
  calibrationDayCount: 14,
  trendDayCount: 56,
  minResponseRideCount: 3,
  maxFileBytes: 5_000_000,
  maxFileLineCount: 20_000,
};

/**
 * Replaces implausible values with null, and leaves out the days that then have no value.
 *
 * @template {Partial<RecoveryValues>} Day
 * @param {Day[]} days
 * @returns {(Day & RecoveryValues)[]}
 */
export function keepPlausibleValues(days) {
  return days
    .map((day) => {
      const values = RECOVERY_MEASURE_NAMES.map((measure) => [
        measure,
        isInRange(day[measure], RECOVERY_MEASURES[measure]) ? roundNumber(day[measure], 2) : null,
      ]);
      return { ...day, ...Object.fromEntries(values) };
    })
    .filter((day) => RECOVERY_MEASURE_NAMES.some((measure) => day[measure] !== null));
}

import { addDays, RECOVERY_LIMITS, RECOVERY_MEASURE_NAMES } from '@peakward/training';
import { isDataRegionInEu } from '../dataRegion.js';
import { ApiError } from '../errors.js';
import { clearIgnoredDatesBefore, findRecoveryConsent } from '../repositories/recoveryConsents.js';
import {
  deleteRecoveryDaysBefore,
  listRecoveryReadings,
  upsertRecoveryDays,
} from '../repositories/recoveryDays.js';
import { getLocalDate } from '../time.js';
import { runForRider } from './riderTransaction.js';

/** @import { Config, Dependencies } from '../types.js' */

/**
 * @param {string} today
 * @returns {{ firstDate: string, lastDate: string }} The dates whose values may be stored and shown.
 */
export function getRetainedDateRange(today) {
  return { firstDate: addDays(today, 1 - RECOVERY_LIMITS.retentionDayCount), lastDate: today };
}

/**
 * @param {Config} config
 * @returns {void}
 * @throws {ApiError} `recoveryUnavailable`.
 */
export function assertRecoveryAvailable(config) {
  if (!isDataRegionInEu(config)) throw new ApiError('recoveryUnavailable');
}

// The metric and the origin stay with the HRV value that they describe.
function completeDay(preferred, fallback) {
  const { hrvMetric, hrvOrigin } = preferred.hrvMs === null ? fallback : preferred;
  const values = RECOVERY_MEASURE_NAMES.map((name) => [name, preferred[name] ?? fallback[name]]);
  return { date: preferred.date, ...Object.fromEntries(values), hrvMetric, hrvOrigin };
}

// A device may correct its own value. Two files may be of different devices, so the first stands.
function mergeDays(storedDays, days, source) {
  const dayByDate = new Map(storedDays.map((day) => [day.date, day]));
  for (const day of days) {
    const storedDay = dayByDate.get(day.date) ?? day;
    const mergedDay = source === 'file' ? completeDay(storedDay, day) : completeDay(day, storedDay);
    dayByDate.set(day.date, mergedDay);
  }
  return [...new Set(days.map(({ date }) => date))].map((date) => dayByDate.get(date));
}

/**
 * The only writer of recovery values. It checks the consent under the rider's lock, which switching
 * off also takes, so a sync in flight either commits first and is deleted, or is refused.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, consentId: string, source: string, days: object[] }} upload `days` are
 *   the engine's `RecoveryValues`. Those that are empty, expired or in the future are left out.
 * @returns {Promise<void>} Rejects with `recoveryUnavailable` or `recoveryOff`.
 */
export async function saveRecoveryDays(dependencies, { userId, consentId, source, days }) {
  assertRecoveryAvailable(dependencies.config);
  await runForRider(dependencies, userId, async ({ client, today }) => {
    const consent = await findRecoveryConsent(client, userId);
    if (consent?.id !== consentId) throw new ApiError('recoveryOff');

    const range = getRetainedDateRange(today);
    const retainedDays = days
      .filter(({ date }) => date >= range.firstDate && date <= range.lastDate)
      .filter((day) => RECOVERY_MEASURE_NAMES.some((measure) => day[measure] !== null));
    const readings = await listRecoveryReadings(client, userId, range);
    const storedDays = readings.filter((reading) => reading.source === source);
    await upsertRecoveryDays(
      client,
      { userId, source },
      mergeDays(storedDays, retainedDays, source),
    );
  });
}

/**
 * Deletes the recovery data that is 180 days old.
 *
 * @param {Dependencies} dependencies
 * @returns {Promise<{ deletedCount: number }>}
 */
export async function purgeRecoveryDays({ pool, clock }) {
  const { firstDate } = getRetainedDateRange(getLocalDate(clock.now(), 'UTC'));
  await clearIgnoredDatesBefore(pool, firstDate);
  return { deletedCount: await deleteRecoveryDaysBefore(pool, firstDate) };
}

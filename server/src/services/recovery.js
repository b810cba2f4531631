import { addDays, RECOVERY_MEASURE_NAMES, summarizeRecovery } from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { RecoveryFileError } from '../files/recovery/recoveryFileError.js';
import { listActivitiesBetween } from '../repositories/activities.js';
import { listRiderConnections } from '../repositories/connections.js';
import { findRecoveryConsent, saveSuggestionIgnoredOn } from '../repositories/recoveryConsents.js';
import { listRecoveryReadings } from '../repositories/recoveryDays.js';
import { getUser } from '../repositories/users.js';
import { getLocalDate } from '../time.js';
import { assertRecoveryAvailable, getRetainedDateRange } from './recoveryStore.js';

/** @import { Dependencies } from '../types.js' */

async function getRiderToday(database, clock, userId) {
  const { timeZone } = await getUser(database, userId);
  return getLocalDate(clock.now(), timeZone);
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<object>} A `RecoverySummary`, without days while recovery is off.
 */
export function listRecoveryDays({ pool, clock }, userId) {
  return runInSnapshot(pool, async (client) => {
    const today = await getRiderToday(client, clock, userId);
    const readings = await listRecoveryReadings(client, userId, getRetainedDateRange(today));
    const firstDate = addDays(readings[0]?.date ?? today, -1);
    const activities = await listActivitiesBetween(client, userId, { firstDate });
    const consent = await findRecoveryConsent(client, userId);
    const connections = await listRiderConnections(client, userId);
    return {
      ...summarizeRecovery(readings, { today, activities }),
      suggestionIgnoredOn: consent?.suggestionIgnoredOn ?? null,
      isSyncing: connections.some(({ isSyncing }) => isSyncing),
    };
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function ignoreRecoverySuggestion({ pool, clock }, userId) {
  await saveSuggestionIgnoredOn(pool, userId, await getRiderToday(pool, clock, userId));
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<void>} Rejects with `recoveryUnavailable` or `recoveryOff`.
 */
export async function assertRecoveryEnabled({ pool, config }, userId) {
  assertRecoveryAvailable(config);
  if (!(await findRecoveryConsent(pool, userId))) throw new ApiError('recoveryOff');
}

function countEffects(days, readings) {
  const storedDates = new Set(readings.map(({ date }) => date));
  const isStored = (date, measure) =>
    readings.some((reading) => reading.date === date && reading[measure] !== null);
  const hasNewValue = (day) =>
    RECOVERY_MEASURE_NAMES.some((measure) => day[measure] !== null && !isStored(day.date, measure));
  const knownDays = days.filter(({ date }) => storedDates.has(date));
  return {
    newDayCount: days.length - knownDays.length,
    completedDayCount: knownDays.filter(hasNewValue).length,
  };
}

/**
 * Reads a file and stores nothing. The app saves the days once the rider has seen them.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, upload: Buffer }} request
 * @returns {Promise<object>} A `RecoveryPreview`. Rejects with `invalidRecoveryFile`.
 */
export async function previewRecoveryFile({ pool, clock, fileReader }, { userId, upload }) {
  const today = await getRiderToday(pool, clock, userId);
  let content;
  try {
    content = await fileReader.readRecovery(upload, { today });
  } catch (error) {
    if (!(error instanceof RecoveryFileError)) throw error;
    throw new ApiError('invalidRecoveryFile', { cause: error.code, ...error.facts });
  }
  const readings = await listRecoveryReadings(pool, userId, getRetainedDateRange(today));
  return { ...content, ...countEffects(content.days, readings) };
}

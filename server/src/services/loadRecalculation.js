import {
  addDays,
  buildActivity,
  findFtpOn,
  findSessionOfActivity,
  LOAD_METHODS,
} from '@peakward/training';
import {
  listActivitiesByFtp,
  listEstimatedActivities,
  updateActivities,
} from '../repositories/activities.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { getRecording } from '../repositories/recordings.js';

/** @import { RiderTransaction } from '../types.js' */

// Older activities use their averages, since unpacking years of samples would outlast the request.
// A load from power is the same either way.
const SAMPLED_DAY_COUNT = 120;

// A load from heart rate follows corrected heart-rate values. Any other yields only to a better method.
function isImprovement(stored, rebuilt) {
  const rankGain =
    LOAD_METHODS.indexOf(stored.loadMethod) - LOAD_METHODS.indexOf(rebuilt.loadMethod);
  return rankGain > 0 || (rankGain === 0 && stored.loadMethod === 'heartRate');
}

async function rebuildActivity({ client, user, today }, plan, { stored, ftpW }) {
  const { id, date, hasSamples } = stored;
  const recording =
    hasSamples && date >= addDays(today, -SAMPLED_DAY_COUNT)
      ? await getRecording(client, { userId: user.id, activityId: id })
      : null;
  const rebuiltActivity = buildActivity(stored, {
    date,
    ftpW,
    session: plan && findSessionOfActivity(plan, stored),
    samples: recording?.samples,
    athlete: user,
  });
  return { ...rebuiltActivity, hasSamples };
}

/**
 * Recalculates the estimated loads with the values of `transaction.user`. Measured loads stay.
 *
 * @param {RiderTransaction} transaction
 * @param {object | null} plan
 * @returns {Promise<number>} How many activities were recalculated.
 */
export async function recalculateEstimatedLoads(transaction, plan) {
  const { client, user } = transaction;
  const ftpEntries = await listFtpEntries(client, user.id);
  const improvedActivities = [];
  for (const stored of await listEstimatedActivities(client, user.id)) {
    const ftpW = findFtpOn(ftpEntries, stored.date);
    const rebuiltActivity = await rebuildActivity(transaction, plan, { stored, ftpW });
    if (isImprovement(stored, rebuiltActivity)) improvedActivities.push(rebuiltActivity);
  }
  await updateActivities(client, user.id, improvedActivities);
  return improvedActivities.length;
}

/**
 * Recalculates the loads, measured ones too, that used an FTP which has been overwritten.
 *
 * @param {RiderTransaction} transaction
 * @param {object | null} plan
 * @param {import('./ftp.js').FtpCorrection} correction
 * @returns {Promise<number>} How many activities were recalculated.
 */
export async function recalculateCorrectedLoads(transaction, plan, { previousFtpW, dateRange }) {
  const { client, user } = transaction;
  const correctedActivities = [];
  for (const stored of await listActivitiesByFtp(client, user.id, previousFtpW, dateRange)) {
    correctedActivities.push(await rebuildActivity(transaction, plan, { stored, ftpW: user.ftpW }));
  }
  await updateActivities(client, user.id, correctedActivities);
  return correctedActivities.length;
}

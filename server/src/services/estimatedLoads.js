import {
  addDays,
  buildActivity,
  findFtpOn,
  findSessionOfActivity,
  LOAD_METHODS,
} from '@peakward/training';
import { listEstimatedActivities, updateActivities } from '../repositories/activities.js';
import { listFtpEntries } from '../repositories/ftpEntries.js';
import { getRecording } from '../repositories/recordings.js';

// Older activities use their averages, since unpacking years of samples would outlast the request.
// A load from power is the same either way.
const SAMPLED_DAY_COUNT = 120;

// A load from heart rate follows corrected heart-rate values. Any other yields only to a better method.
function isImprovement(stored, rebuilt) {
  const rankGain =
    LOAD_METHODS.indexOf(stored.loadMethod) - LOAD_METHODS.indexOf(rebuilt.loadMethod);
  return rankGain > 0 || (rankGain === 0 && stored.loadMethod === 'heartRate');
}

/**
 * Recalculates the estimated loads with the values of `transaction.user`. Measured loads stay.
 *
 * @param {import('../types.js').RiderTransaction} transaction
 * @param {object | null} plan
 * @returns {Promise<number>} How many activities were recalculated.
 */
export async function recalculateEstimatedLoads({ client, user, today }, plan) {
  const ftpEntries = await listFtpEntries(client, user.id);
  const firstSampledDate = addDays(today, -SAMPLED_DAY_COUNT);
  const improved = [];
  for (const stored of await listEstimatedActivities(client, user.id)) {
    const { id, date, hasSamples } = stored;
    const recording =
      hasSamples && date >= firstSampledDate
        ? await getRecording(client, { userId: user.id, activityId: id })
        : null;
    const rebuilt = buildActivity(stored, {
      date,
      ftpW: findFtpOn(ftpEntries, date),
      session: plan && findSessionOfActivity(plan, stored),
      samples: recording?.samples,
      athlete: user,
    });
    if (isImprovement(stored, rebuilt)) improved.push({ ...rebuilt, hasSamples });
  }
  await updateActivities(client, user.id, improved);
  return improved.length;
}

import { ApiError } from '../errors.js';
import { writeFitActivity } from '../files/writeFitActivity.js';
import { findActivityByAlias } from '../repositories/activities.js';
import { getRecording } from '../repositories/recordings.js';

/**
 * A rider's own recording needs no subscription.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ userId: string, activityId: string }} request `activityId` may be that of a duplicate.
 * @returns {Promise<{ fileName: string, mimeType: string, base64: string }>}
 */
export async function exportActivity({ pool }, { userId, activityId }) {
  const activity = await findActivityByAlias(pool, userId, activityId);
  if (!activity?.hasSamples) throw new ApiError('notFound');

  const { samples } = await getRecording(pool, { userId, activityId: activity.id });
  return {
    fileName: `peakward-${activity.date}-${activity.sport}.fit`,
    mimeType: 'application/vnd.ant.fit',
    base64: writeFitActivity({ ...activity, samples }).toString('base64'),
  };
}

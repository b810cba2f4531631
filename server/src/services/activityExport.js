import { ApiError } from '../errors.js';
import { findActivityByAlias } from '../repositories/activities.js';
import { getRecording } from '../repositories/recordings.js';

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} userId
 * @param {object} activity One that has samples.
 * @returns {Promise<Buffer | null>} A FIT file. Null if `activity` was deleted since it was read.
 */
export async function buildActivityFile({ pool, fileReader }, userId, activity) {
  const { samples } = await getRecording(pool, { userId, activityId: activity.id });
  return samples && fileReader.writeActivity({ ...activity, samples });
}

/**
 * A rider's own recording needs no subscription.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ userId: string, activityId: string }} request `activityId` may be that of a duplicate.
 * @returns {Promise<{ fileName: string, mimeType: string, base64: string }>}
 */
export async function exportActivity(dependencies, { userId, activityId }) {
  const activity = await findActivityByAlias(dependencies.pool, userId, activityId);
  if (!activity?.hasSamples) throw new ApiError('notFound');

  const content = await buildActivityFile(dependencies, userId, activity);
  if (!content) throw new ApiError('notFound');
  return {
    fileName: `peakward-${activity.date}-${activity.sport}.fit`,
    mimeType: 'application/vnd.ant.fit',
    base64: content.toString('base64'),
  };
}

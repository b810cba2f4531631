import {
  calculateSplitsByUnits,
  calculateTimeInZones,
  downsampleRide,
  getWeekStartDate,
  mergePowerCurves,
  summarizeSamples,
} from '@peakward/training';
import { runInSnapshot } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import {
  findActivityByAlias,
  listActivitiesBetween,
  listLatestActivityDates,
} from '../repositories/activities.js';
import { listPlansByActivityId } from '../repositories/planVersions.js';
import { findPowerCurve, listRecordCurves } from '../repositories/powerCurves.js';
import { getRecording } from '../repositories/recordings.js';
import { getUser } from '../repositories/users.js';

/** @import { Dependencies } from '../types.js' */

const MIN_PAGE_SIZE = 40;
const SERIES_POINT_COUNT = 300;
const BEST_DURATIONS_S = [5, 60, 300, 1200];
const NO_ZONES = { powerS: null, heartRateS: null };

/**
 * A page extends back to a Monday, so that the app can total each week from one page.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, beforeDate?: string }} request
 * @returns {Promise<{ activities: object[], nextBeforeDate: string | null }>} Newest first.
 */
export function listActivities({ pool }, { userId, beforeDate }) {
  return runInSnapshot(pool, async (client) => {
    const dates = await listLatestActivityDates(client, userId, {
      beforeDate,
      limit: MIN_PAGE_SIZE,
    });
    if (dates.length === 0) return { activities: [], nextBeforeDate: null };

    const firstDate = getWeekStartDate(dates.at(-1));
    const [activities, olderDates] = await Promise.all([
      listActivitiesBetween(client, userId, { firstDate, lastDate: dates[0] }),
      listLatestActivityDates(client, userId, { beforeDate: firstDate, limit: 1 }),
    ]);
    return {
      activities: activities.toReversed(),
      nextBeforeDate: olderDates.length > 0 ? firstDate : null,
    };
  });
}

async function listBests(database, userId, activityId) {
  const curve = await findPowerCurve(database, { userId, activityId });
  if (!curve) return [];
  const records = mergePowerCurves(await listRecordCurves(database, userId));
  return mergePowerCurves([curve])
    .filter(({ durationS }) => BEST_DURATIONS_S.includes(durationS))
    .map(({ durationS, powerW }) => ({
      durationS,
      powerW,
      isPersonalBest: records.some(
        (record) => record.durationS === durationS && record.activityId === activityId,
      ),
    }));
}

async function findCompletedSession(database, userId, activityId) {
  const plans = await listPlansByActivityId(database, userId, activityId);
  const sessions = plans.flatMap((plan) =>
    plan.sessions.filter(({ id }) => plan.activityIdBySessionId[id] === activityId),
  );
  return sessions[0] ?? null;
}

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, activityId: string }} request `activityId` may be that of a duplicate.
 * @returns {Promise<import('zod').infer<typeof import('../schemas/activityHistory.js').activityDetailSchema>>}
 */
export function getActivity({ pool }, { userId, activityId }) {
  return runInSnapshot(pool, async (client) => {
    const activity = await findActivityByAlias(client, userId, activityId);
    if (!activity) throw new ApiError('notFound');

    const { thresholdHr } = await getUser(client, userId);
    const { samples, route } = await getRecording(client, { userId, activityId: activity.id });
    return {
      activity,
      summary: samples && summarizeSamples(samples),
      series: samples && downsampleRide(samples, SERIES_POINT_COUNT),
      zones: samples
        ? calculateTimeInZones(samples, { ftpW: activity.ftpW, thresholdHr })
        : NO_ZONES,
      route,
      splits: samples && calculateSplitsByUnits(samples, activity.sport),
      bests: await listBests(client, userId, activity.id),
      session: await findCompletedSession(client, userId, activity.id),
    };
  });
}

import { POWER_CURVE_DURATIONS_S, RECORD_DURATIONS_S } from '@peakward/training';

/** @import { Database } from '../types.js' */

const POWER_COLUMNS = RECORD_DURATIONS_S.map(
  (durationS) => `power_curve[${POWER_CURVE_DURATIONS_S.indexOf(durationS) + 1}]`,
);

/**
 * @param {Database} database
 * @param {{ userId: string, sport: string }} key
 * @param {string} date
 * @returns {Promise<import('@peakward/training/src/coach/activityMessages.js').Bests>} Of the
 *   activities before `date`.
 */
export async function getBestsBefore(database, { userId, sport }, date) {
  const { rows } = await database.query(
    `SELECT count(*)::integer AS "activityCount",
       coalesce(max(activity_duration_s), 0) AS "longestS",
       ARRAY[${POWER_COLUMNS.map((column) => `max(${column})`).join(', ')}] AS "powersW"
     FROM activities WHERE user_id = $1 AND activity_sport = $2 AND local_date < $3`,
    [userId, sport, date],
  );
  return rows[0];
}

/**
 * @param {Database} database
 * @param {{ userId: string, sport: string }} key
 * @param {string} firstDate
 * @returns {Promise<{ activity: object, powersW: (number | null)[] }[]>} Oldest first.
 */
export async function listActivitiesWithBests(database, { userId, sport }, firstDate) {
  const { rows } = await database.query(
    `SELECT activity, ARRAY[${POWER_COLUMNS.join(', ')}] AS "powersW" FROM activities
     WHERE user_id = $1 AND activity_sport = $2 AND local_date >= $3 ORDER BY start_at, id`,
    [userId, sport, firstDate],
  );
  return rows;
}

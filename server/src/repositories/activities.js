import { rebuildPowerRecords } from './powerCurves.js';

/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ firstDate: string, lastDate?: string }} range Inclusive.
 * @returns {Promise<object[]>} By start and then id.
 */
export async function listActivitiesBetween(
  database,
  userId,
  { firstDate, lastDate = 'infinity' },
) {
  // The "C" collation orders ids as JavaScript's `<` does, whatever the database's locale.
  const { rows } = await database.query(
    `SELECT activity FROM activities WHERE user_id = $1 AND local_date BETWEEN $2 AND $3
     ORDER BY start_at, id COLLATE "C"`,
    [userId, firstDate, lastDate],
  );
  return rows.map((row) => row.activity);
}

/**
 * Lists the activities that `activity` could replace or duplicate: the one with its id, and those
 * that start within an hour of it.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {{ id: string, start: string }} activity
 * @returns {Promise<object[]>}
 */
export async function listMergeCandidates(database, userId, { id, start }) {
  const { rows } = await database.query(
    `SELECT activity FROM activities
     WHERE user_id = $1 AND (id = $2 OR start_at
       BETWEEN $3::timestamptz - interval '1 hour' AND $3::timestamptz + interval '1 hour')
     ORDER BY start_at, id COLLATE "C"`,
    [userId, id, new Date(start)],
  );
  return rows.map((row) => row.activity);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {object} activity
 * @returns {Promise<void>}
 */
export async function upsertActivity(database, userId, activity) {
  await database.query(
    `INSERT INTO activities (user_id, id, start_at, local_date, activity)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, id) DO UPDATE SET start_at = $3, local_date = $4, activity = $5`,
    [userId, activity.id, new Date(activity.start), activity.date, activity],
  );
}

/**
 * Records that the ride sent as `aliasId` is stored as `activityId`.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {{ aliasId: string, activityId: string }} alias
 * @returns {Promise<void>}
 */
export async function saveActivityAlias(database, userId, { aliasId, activityId }) {
  await database.query(
    `INSERT INTO activity_aliases (user_id, id, activity_id) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, id) DO UPDATE SET activity_id = $3`,
    [userId, aliasId, activityId],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} aliasId Any id under which the activity was sent.
 * @returns {Promise<void>}
 */
export async function deleteActivityByAlias(database, userId, aliasId) {
  const { rows } = await database.query(
    `DELETE FROM activities WHERE user_id = $1
       AND id = (SELECT activity_id FROM activity_aliases WHERE user_id = $1 AND id = $2)
     RETURNING has_power_record AS "hasPowerRecord"`,
    [userId, aliasId],
  );
  if (rows[0]?.hasPowerRecord) await rebuildPowerRecords(database, userId);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} aliasId Any id under which the activity was sent.
 * @returns {Promise<object | null>}
 */
export async function findActivityByAlias(database, userId, aliasId) {
  const { rows } = await database.query(
    `SELECT activity FROM activities WHERE user_id = $1
       AND id = (SELECT activity_id FROM activity_aliases WHERE user_id = $1 AND id = $2)`,
    [userId, aliasId],
  );
  return rows[0]?.activity ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ beforeDate?: string, limit: number }} page
 * @returns {Promise<string[]>} One date for each activity, newest first.
 */
export async function listLatestActivityDates(
  database,
  userId,
  { beforeDate = 'infinity', limit },
) {
  const { rows } = await database.query(
    `SELECT local_date FROM activities WHERE user_id = $1 AND local_date < $2
     ORDER BY local_date DESC LIMIT $3`,
    [userId, beforeDate, limit],
  );
  return rows.map((row) => row.local_date);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {'cycle' | 'run'} sport
 * @returns {Promise<{ date: string, durationS: number, tss: number }[]>} Of all activities of `sport`.
 */
export async function listRideLoads(database, userId, sport) {
  const { rows } = await database.query(
    `SELECT local_date AS date, activity_duration_s AS "durationS", activity_tss AS tss
     FROM activities WHERE user_id = $1 AND activity_sport = $2 ORDER BY start_at`,
    [userId, sport],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} The activities whose load is an estimate.
 */
export async function listEstimatedActivities(database, userId) {
  const { rows } = await database.query(
    `SELECT activity FROM activities WHERE user_id = $1 AND (activity->>'isLoadEstimated')::boolean`,
    [userId],
  );
  return rows.map((row) => row.activity);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {number} ftpW
 * @param {{ firstDate?: string, lastDate?: string }} range Inclusive.
 * @returns {Promise<object[]>} The activities whose load was calculated with `ftpW`.
 */
export async function listActivitiesByFtp(
  database,
  userId,
  ftpW,
  { firstDate = '-infinity', lastDate = 'infinity' },
) {
  const { rows } = await database.query(
    `SELECT activity FROM activities
     WHERE user_id = $1 AND local_date BETWEEN $3 AND $4 AND (activity->>'ftpW')::float8 = $2`,
    [userId, ftpW, firstDate, lastDate],
  );
  return rows.map((row) => row.activity);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {object[]} activities Stored activities whose start has not changed.
 * @returns {Promise<void>}
 */
export async function updateActivities(database, userId, activities) {
  await database.query(
    `UPDATE activities SET activity = updated.activity
     FROM unnest($2::text[], $3::json[]) AS updated (id, activity)
     WHERE user_id = $1 AND activities.id = updated.id`,
    [userId, activities.map(({ id }) => id), activities],
  );
}

/** @import { ProviderRaceResult } from '../providers/types.js' */
/** @import { Database } from '../types.js' */

/** @typedef {{ userId: string, activityId: string }} ActivityKey Of a stored activity. */
/** @typedef {Omit<ProviderRaceResult, 'activityExternalId'>} StoredRaceResult */

/**
 * @param {Database} database
 * @param {ActivityKey} key
 * @param {boolean} isRace
 * @returns {Promise<void>}
 */
export async function saveRaceMark(database, { userId, activityId }, isRace) {
  await database.query(
    `INSERT INTO race_activities (user_id, activity_id, is_race) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, activity_id) DO UPDATE SET is_race = $3`,
    [userId, activityId, isRace],
  );
}

/**
 * Stores or corrects a result, and keeps the rider's own mark. Without such an activity, which the
 * rider may have deleted, it stores nothing.
 *
 * @param {Database} database
 * @param {{ userId: string, aliasId: string }} key `aliasId` is any id of the activity.
 * @param {StoredRaceResult} result
 * @returns {Promise<void>}
 */
export async function saveRaceResult(database, { userId, aliasId }, { packWPerKg, ...result }) {
  await database.query(
    `INSERT INTO race_activities (user_id, activity_id, is_race, result, pack_w_per_kg)
     SELECT user_id, activity_id, true, $3, $4 FROM activity_aliases WHERE user_id = $1 AND id = $2
     ON CONFLICT (user_id, activity_id) DO UPDATE SET result = $3, pack_w_per_kg = $4`,
    [userId, aliasId, result, packWPerKg],
  );
}

/**
 * @param {Database} database
 * @param {ActivityKey} key
 * @returns {Promise<StoredRaceResult | null>}
 */
export async function findRaceResult(database, { userId, activityId }) {
  const { rows } = await database.query(
    `SELECT result, pack_w_per_kg AS "packWPerKg" FROM race_activities
     WHERE user_id = $1 AND activity_id = $2 AND result IS NOT NULL`,
    [userId, activityId],
  );
  return rows[0] ? { ...rows[0].result, packWPerKg: rows[0].packWPerKg } : null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} Each plan's latest version and retired periods, if they have a
 *   completed session.
 */
export async function listRiddenPlans(database, userId) {
  const { rows } = await database.query(
    `SELECT plan FROM plan_versions
     WHERE user_id = $1 AND activity_ids <> '{}' AND (plan_id, version) IN (
       SELECT plan_id, max(version) FROM plan_versions WHERE user_id = $1 GROUP BY plan_id
     )
     UNION ALL
     SELECT period FROM retired_periods WHERE user_id = $1 AND activity_ids <> '{}'`,
    [userId],
  );
  return rows.map((row) => row.plan);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string[]} plannedActivityIds Count as races unless the rider has said otherwise.
 * @returns {Promise<{ activity: object, result: object | null }[]>} Newest first.
 */
export async function listRaceActivities(database, userId, plannedActivityIds) {
  const { rows } = await database.query(
    `SELECT activity, result FROM activities
     LEFT JOIN race_activities AS races ON races.user_id = activities.user_id AND activity_id = id
     WHERE activities.user_id = $1 AND coalesce(is_race, id = ANY ($2))
     ORDER BY start_at DESC`,
    [userId, plannedActivityIds],
  );
  return rows;
}

/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} startDate
 * @returns {Promise<object[]>} The activities of `startDate` and later, by start and then id.
 */
export async function listActivitiesSince(database, userId, startDate) {
  // The "C" collation orders ids as JavaScript's `<` does, whatever the database's locale.
  const { rows } = await database.query(
    `SELECT activity FROM activities WHERE user_id = $1 AND local_date >= $2
     ORDER BY start_at, id COLLATE "C"`,
    [userId, startDate],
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
  await database.query(
    `DELETE FROM activities WHERE user_id = $1
       AND id = (SELECT activity_id FROM activity_aliases WHERE user_id = $1 AND id = $2)`,
    [userId, aliasId],
  );
}

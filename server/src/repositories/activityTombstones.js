/** @import { Database } from '../types.js' */

/**
 * Records every id of an activity that is about to be deleted.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {string} aliasId Any id under which the activity was sent.
 * @returns {Promise<void>}
 */
export async function insertTombstones(database, userId, aliasId) {
  await database.query(
    `INSERT INTO activity_tombstones (user_id, id)
     SELECT user_id, id FROM activity_aliases WHERE user_id = $1
       AND activity_id = (SELECT activity_id FROM activity_aliases WHERE user_id = $1 AND id = $2)
     ON CONFLICT DO NOTHING`,
    [userId, aliasId],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} activityId
 * @returns {Promise<boolean>}
 */
export async function hasTombstone(database, userId, activityId) {
  const { rowCount } = await database.query(
    'SELECT FROM activity_tombstones WHERE user_id = $1 AND id = $2',
    [userId, activityId],
  );
  return rowCount === 1;
}

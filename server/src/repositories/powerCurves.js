/** @import { Database } from '../types.js' */

/** @typedef {{ activityId: string, date: string, powersW: (number | null)[] }} PowerCurve */

// pg parses JSON natively, and a PostgreSQL array character by character.
const CURVE_COLUMNS = 'id AS "activityId", local_date AS date, to_json(power_curve) AS "powersW"';

// A new curve only has to be compared with the record holders. A lost record may pass to any curve.
async function updateRecordFlags(database, userId, { isFullScan }) {
  await database.query(
    `WITH efforts AS (
       SELECT id, power_w IS NOT NULL AND row_number() OVER (
         PARTITION BY duration_index ORDER BY power_w DESC NULLS LAST, start_at
       ) = 1 AS is_record
       FROM activities, unnest(power_curve) WITH ORDINALITY AS curve (power_w, duration_index)
       WHERE user_id = $1 AND (has_power_record OR $2)
     ), flags AS (
       SELECT id, bool_or(is_record) AS has_record FROM efforts GROUP BY id
     )
     UPDATE activities SET has_power_record = has_record FROM flags
     WHERE user_id = $1 AND activities.id = flags.id AND has_power_record <> has_record`,
    [userId, isFullScan],
  );
}

/**
 * Finds the record holders among all curves, after the curve of one was deleted or replaced.
 *
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>}
 */
export function rebuildPowerRecords(database, userId) {
  return updateRecordFlags(database, userId, { isFullScan: true });
}

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key Of a stored activity.
 * @param {(number | null)[] | null} powersW
 * @returns {Promise<void>}
 */
export async function savePowerCurve(database, { userId, activityId }, powersW) {
  const { rowCount: replacedRecordCount } = await database.query(
    'SELECT FROM activities WHERE user_id = $1 AND id = $2 AND has_power_record',
    [userId, activityId],
  );
  await database.query(
    'UPDATE activities SET power_curve = $3, has_power_record = $4 WHERE user_id = $1 AND id = $2',
    [userId, activityId, powersW, powersW !== null],
  );
  await updateRecordFlags(database, userId, { isFullScan: replacedRecordCount > 0 });
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} firstDate
 * @returns {Promise<PowerCurve[]>} Oldest first.
 */
export async function listPowerCurves(database, userId, firstDate) {
  const { rows } = await database.query(
    `SELECT ${CURVE_COLUMNS} FROM activities
     WHERE user_id = $1 AND local_date >= $2 AND power_curve IS NOT NULL ORDER BY start_at`,
    [userId, firstDate],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @returns {Promise<PowerCurve | null>}
 */
export async function findPowerCurve(database, { userId, activityId }) {
  const { rows } = await database.query(
    `SELECT ${CURVE_COLUMNS} FROM activities
     WHERE user_id = $1 AND id = $2 AND power_curve IS NOT NULL`,
    [userId, activityId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<PowerCurve[]>} Only the curves that hold an all-time record, oldest first.
 */
export async function listRecordCurves(database, userId) {
  const { rows } = await database.query(
    `SELECT ${CURVE_COLUMNS} FROM activities WHERE user_id = $1 AND has_power_record
     ORDER BY start_at`,
    [userId],
  );
  return rows;
}

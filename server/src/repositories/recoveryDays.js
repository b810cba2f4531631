/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ firstDate: string, lastDate: string }} range Inclusive.
 * @returns {Promise<object[]>} The engine's `RecoveryReading`s, oldest first.
 */
export async function listRecoveryReadings(database, userId, { firstDate, lastDate }) {
  const { rows } = await database.query(
    `SELECT local_date AS date, source, hrv_ms AS "hrvMs", hrv_metric AS "hrvMetric",
       hrv_origin AS "hrvOrigin", resting_hr AS "restingHr", sleep_min AS "sleepMin",
       breath_rate AS "breathRate"
     FROM recovery_days WHERE user_id = $1 AND local_date BETWEEN $2 AND $3
     ORDER BY local_date, source`,
    [userId, firstDate, lastDate],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {{ userId: string, source: string }} key
 * @param {object[]} days The engine's `RecoveryValues`, one for each date.
 * @returns {Promise<void>}
 */
export async function upsertRecoveryDays(database, { userId, source }, days) {
  await database.query(
    `INSERT INTO recovery_days (user_id, source, local_date, hrv_ms, hrv_metric, hrv_origin,
       resting_hr, sleep_min, breath_rate)
     SELECT $1, $2, * FROM json_to_recordset($3) AS day (date date, "hrvMs" float8,
       "hrvMetric" text, "hrvOrigin" text, "restingHr" float8, "sleepMin" float8, "breathRate" float8)
     ON CONFLICT (user_id, local_date, source) DO UPDATE SET hrv_ms = excluded.hrv_ms,
       hrv_metric = excluded.hrv_metric, hrv_origin = excluded.hrv_origin,
       resting_hr = excluded.resting_hr, sleep_min = excluded.sleep_min,
       breath_rate = excluded.breath_rate`,
    [userId, source, JSON.stringify(days)],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<number>} The dates with a stored value, expired or not.
 */
export async function countRecoveryDays(database, userId) {
  const { rows } = await database.query(
    'SELECT count(DISTINCT local_date)::int AS count FROM recovery_days WHERE user_id = $1',
    [userId],
  );
  return rows[0].count;
}

/**
 * @param {Database} database
 * @param {{ userId: string, source: string }} key
 * @returns {Promise<string | null>}
 */
export async function findLatestRecoveryDate(database, { userId, source }) {
  const { rows } = await database.query(
    'SELECT max(local_date) AS date FROM recovery_days WHERE user_id = $1 AND source = $2',
    [userId, source],
  );
  return rows[0].date;
}

/**
 * @param {Database} database
 * @param {string} firstKeptDate
 * @returns {Promise<number>} The number of deleted rows, of all riders.
 */
export async function deleteRecoveryDaysBefore(database, firstKeptDate) {
  const { rowCount } = await database.query('DELETE FROM recovery_days WHERE local_date < $1', [
    firstKeptDate,
  ]);
  return rowCount;
}

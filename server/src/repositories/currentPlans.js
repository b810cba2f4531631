/** @import { CurrentPlan, Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<CurrentPlan | null>}
 */
export async function findCurrentPlan(database, userId) {
  const { rows } = await database.query(
    `SELECT plan_id AS "planId", plan, last_command_version AS "lastCommandVersion",
       reconciled_on AS "reconciledOn"
     FROM current_plans JOIN plan_versions USING (user_id, plan_id, version)
     WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/**
 * Makes a stored version the rider's current plan.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {{ planId: string, version: number, lastCommandVersion: number, reconciledOn: string }} current
 * @returns {Promise<void>}
 */
export async function saveCurrentPlan(database, userId, current) {
  await database.query(
    `INSERT INTO current_plans (user_id, plan_id, version, last_command_version, reconciled_on)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE
       SET plan_id = $2, version = $3, last_command_version = $4, reconciled_on = $5`,
    [userId, current.planId, current.version, current.lastCommandVersion, current.reconciledOn],
  );
}

/**
 * Lists the riders whose plan was last reconciled before today in their time zone.
 *
 * @param {Database} database
 * @param {Record<string, string>} todayByTimeZone
 * @param {Date} seenSince Riders who were last seen earlier are left out.
 * @returns {Promise<string[]>}
 */
export async function listUnreconciledUserIds(database, todayByTimeZone, seenSince) {
  const { rows } = await database.query(
    `SELECT user_id FROM unnest($1::text[], $2::date[]) AS zones (time_zone, today)
     JOIN users USING (time_zone)
     JOIN current_plans ON user_id = users.id AND reconciled_on < today
     WHERE last_seen_at >= $3`,
    [Object.keys(todayByTimeZone), Object.values(todayByTimeZone), seenSince],
  );
  return rows.map((row) => row.user_id);
}

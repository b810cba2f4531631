/** @import { Database } from '../types.js' */

/** @typedef {{ userId: string, planId: string }} PlanKey */

const SUMMARY_COLUMNS = `
  version, created_at AS "createdAt", applied_on AS "appliedOn", cause,
  change_count AS "changeCount"`;

function listActivityIds(plan) {
  return Object.values(plan.activityIdBySessionId);
}

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @param {{
 *   plan: object, createdAt: Date, appliedOn: string, cause: object, changes: object[],
 *   outlookBefore: object | null, outlookAfter: object
 * }} version
 * @returns {Promise<void>}
 */
export async function insertVersion(database, { userId, planId }, version) {
  await database.query(
    `INSERT INTO plan_versions (user_id, plan_id, version, created_at, applied_on, cause,
       change_count, changes, outlook_before, outlook_after, plan, activity_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      userId,
      planId,
      version.plan.version,
      version.createdAt,
      version.appliedOn,
      version.cause,
      version.changes.length,
      // pg would send an array as a PostgreSQL array.
      JSON.stringify(version.changes),
      version.outlookBefore,
      version.outlookAfter,
      version.plan,
      listActivityIds(version.plan),
    ],
  );
}

/**
 * Overwrites the stored plan that has the same version as `plan`.
 *
 * @param {Database} database
 * @param {PlanKey} key
 * @param {object} plan
 * @returns {Promise<void>}
 */
export async function updateVersionPlan(database, { userId, planId }, plan) {
  await database.query(
    `UPDATE plan_versions SET plan = $4, activity_ids = $5
     WHERE user_id = $1 AND plan_id = $2 AND version = $3`,
    [userId, planId, plan.version, plan, listActivityIds(plan)],
  );
}

/**
 * Gets the newest plan that was applied by `date`, or the plan of `minVersion` if that is newer.
 *
 * @param {Database} database
 * @param {PlanKey} key
 * @param {{ date: string, minVersion: number }} bounds
 * @returns {Promise<object>}
 */
export async function getPlanAsOf(database, { userId, planId }, { date, minVersion }) {
  const { rows } = await database.query(
    `SELECT plan FROM plan_versions
     WHERE user_id = $1 AND plan_id = $2 AND (applied_on <= $3 OR version = $4)
     ORDER BY version DESC LIMIT 1`,
    [userId, planId, date, minVersion],
  );
  return rows[0].plan;
}

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @param {{ beforeVersion?: number, limit: number }} page
 * @returns {Promise<object[]>} Newest first.
 */
export async function listVersionSummaries(database, { userId, planId }, { beforeVersion, limit }) {
  const { rows } = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM plan_versions
     WHERE user_id = $1 AND plan_id = $2 AND ($3::integer IS NULL OR version < $3)
     ORDER BY version DESC LIMIT $4`,
    [userId, planId, beforeVersion, limit],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @returns {Promise<boolean>}
 */
export async function hasPlan(database, { userId, planId }) {
  const { rowCount } = await database.query(
    'SELECT FROM plan_versions WHERE user_id = $1 AND plan_id = $2 LIMIT 1',
    [userId, planId],
  );
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @param {number} version
 * @returns {Promise<object | null>} The summary, the changes and both outlooks.
 */
export async function findVersionDetail(database, { userId, planId }, version) {
  const { rows } = await database.query(
    `SELECT ${SUMMARY_COLUMNS}, changes, outlook_before AS "outlookBefore",
       outlook_after AS "outlookAfter"
     FROM plan_versions WHERE user_id = $1 AND plan_id = $2 AND version = $3`,
    [userId, planId, version],
  );
  return rows[0] ?? null;
}

/**
 * Lists the latest plan versions and the retired periods in which `activityId` completes a session.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {string} activityId
 * @returns {Promise<object[]>} Newest first.
 */
export async function listPlansByActivityId(database, userId, activityId) {
  const { rows } = await database.query(
    `SELECT plan, created_at FROM plan_versions
     WHERE user_id = $1 AND $2 = ANY (activity_ids) AND (plan_id, version) IN (
       SELECT plan_id, max(version) FROM plan_versions WHERE user_id = $1 GROUP BY plan_id
     )
     UNION ALL
     SELECT period, created_at FROM retired_periods WHERE user_id = $1 AND $2 = ANY (activity_ids)
     ORDER BY created_at DESC`,
    [userId, activityId],
  );
  return rows.map((row) => row.plan);
}

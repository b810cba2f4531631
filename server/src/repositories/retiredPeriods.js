/** @import { Database } from '../types.js' */
/** @import { PlanKey } from './planVersions.js' */

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @param {{ period: object, createdAt: Date }} row `period` is the engine's `RetiredPeriod`.
 * @returns {Promise<void>}
 */
export async function insertRetiredPeriod(database, { userId, planId }, { period, createdAt }) {
  const activityIds = Object.values(period.activityIdBySessionId);
  await database.query(
    `INSERT INTO retired_periods (user_id, plan_id, start_date, created_at, period, activity_ids)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, planId, period.startDate, createdAt, period, activityIds],
  );
}

/**
 * @param {Database} database
 * @param {PlanKey} key
 * @param {string} firstDate Inclusive.
 * @returns {Promise<void>}
 */
export async function deleteRetiredPeriodsFrom(database, { userId, planId }, firstDate) {
  await database.query(
    'DELETE FROM retired_periods WHERE user_id = $1 AND plan_id = $2 AND start_date >= $3',
    [userId, planId, firstDate],
  );
}

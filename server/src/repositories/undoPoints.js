/** @import { Database } from '../types.js' */

/**
 * Replaces the rider's undo point. Only the latest change can be undone.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {{ commandId: string, previousPlan: object | null }} undoPoint
 * @returns {Promise<void>}
 */
export async function saveUndoPoint(database, userId, { commandId, previousPlan }) {
  await database.query(
    `INSERT INTO undo_points (user_id, command_id, previous_plan) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET command_id = $2, previous_plan = $3`,
    [userId, commandId, previousPlan],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} commandId
 * @returns {Promise<object | null>} Null unless `commandId` made the latest change to the plan.
 */
export async function findPlanBeforeCommand(database, userId, commandId) {
  const { rows } = await database.query(
    'SELECT previous_plan FROM undo_points WHERE user_id = $1 AND command_id = $2',
    [userId, commandId],
  );
  return rows[0]?.previous_plan ?? null;
}

/** @import { Database } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {object} run A `GameRunInput` with `createdAt`. It is ignored if its `id` is stored.
 * @returns {Promise<void>}
 */
export async function insertGameRun(database, userId, run) {
  const { id, createdAt, mode, routeId, score, clueCount, distanceM, correctCount, finishS } = run;
  await database.query(
    `INSERT INTO game_runs (user_id, id, created_at, mode, route_id, score, clue_count, distance_m,
       correct_count, finish_s)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (user_id, id) DO NOTHING`,
    [userId, id, createdAt, mode, routeId, score, clueCount, distanceM, correctCount, finishS],
  );
}

/**
 * Stores a Secret Stage's guess, unless the run already has one.
 *
 * @param {Database} database
 * @param {{ userId: string, runId: string }} key
 * @param {{ guessLat: number, guessLon: number, score: number }} guess
 * @returns {Promise<boolean>} Whether the rider has such a run.
 */
export async function saveFirstGuess(database, { userId, runId }, { guessLat, guessLon, score }) {
  const { rowCount } = await database.query(
    `UPDATE game_runs SET guess_lat = coalesce(guess_lat, $3), guess_lon = coalesce(guess_lon, $4),
       score = coalesce(score, $5)
     WHERE user_id = $1 AND id = $2 AND mode = 'secret'`,
    [userId, runId, guessLat, guessLon, score],
  );
  return rowCount > 0;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} Oldest first. `activityId` follows a ride that was merged into another.
 */
export async function listGameRuns(database, userId) {
  const { rows } = await database.query(
    `SELECT id, coalesce(activity_id, id) AS "activityId", mode, route_id AS "routeId", score,
       clue_count AS "clueCount", guess_lat AS "guessLat", guess_lon AS "guessLon",
       distance_m AS "distanceM", correct_count AS "correctCount", finish_s AS "finishS"
     FROM game_runs LEFT JOIN activity_aliases USING (user_id, id)
     WHERE user_id = $1 ORDER BY sequence_number`,
    [userId],
  );
  return rows;
}

/** @import { Database } from '../types.js' */

// `activityId` follows a ride that was merged into another.
const RUN_COLUMNS = `id, coalesce(activity_id, id) AS "activityId", mode, route_id AS "routeId",
  score, round_number AS "roundNumber", clue_count AS "clueCount", guess_lat AS "guessLat",
  guess_lon AS "guessLon", distance_m AS "distanceM", correct_count AS "correctCount",
  finish_s AS "finishS"`;

/**
 * @param {Database} database
 * @param {string} userId
 * @param {object} run A `GameRunInput` with `createdAt`. It is ignored if its `id` is stored.
 * @returns {Promise<void>}
 */
export async function insertGameRun(database, userId, run) {
  await database.query(
    `INSERT INTO game_runs (user_id, id, created_at, mode, route_id, score, round_number, clue_count,
       distance_m, correct_count, finish_s)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (user_id, id) DO NOTHING`,
    [
      userId,
      run.id,
      run.createdAt,
      run.mode,
      run.routeId,
      run.score,
      run.roundNumber,
      run.clueCount,
      run.distanceM,
      run.correctCount,
      run.finishS,
    ],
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
 * @param {{ userId: string, runId: string }} key `runId` may be the id of the run's activity.
 * @returns {Promise<object | null>}
 */
export async function findGameRun(database, { userId, runId }) {
  const { rows } = await database.query(
    `SELECT ${RUN_COLUMNS} FROM game_runs LEFT JOIN activity_aliases USING (user_id, id)
     WHERE user_id = $1 AND $2 IN (id, activity_id) ORDER BY sequence_number LIMIT 1`,
    [userId, runId],
  );
  return rows[0] ?? null;
}

/**
 * The runs that a phone needs offline: those of its cached activities, those without a guess, and
 * for each mode and route the latest run and the two best. The latest runs show which routes the
 * round has used, and the second best shows whether the best has beaten another.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {string[]} activityIds The activities that the phone holds.
 * @returns {Promise<object[]>} Oldest first.
 */
export async function listOfflineGameRuns(database, userId, activityIds) {
  const { rows } = await database.query(
    `WITH ranked_runs AS (
       SELECT *,
         row_number() OVER (by_route ORDER BY sequence_number DESC) AS recency_rank,
         row_number() OVER (by_route ORDER BY score DESC NULLS LAST, sequence_number) AS score_rank
       FROM game_runs WHERE user_id = $1
       WINDOW by_route AS (PARTITION BY mode, route_id)
     )
     SELECT ${RUN_COLUMNS} FROM ranked_runs LEFT JOIN activity_aliases USING (user_id, id)
     WHERE coalesce(activity_id, id) = ANY ($2) OR score IS NULL OR recency_rank = 1 OR score_rank <= 2
     ORDER BY sequence_number`,
    [userId, activityIds],
  );
  return rows;
}

/** @import { Database } from '../types.js' */

/** The columns that a rider's export holds, by table. Credentials and receipts are left out. */
export const EXPORTED_COLUMNS_BY_TABLE = {
  activities: 'activity',
  activity_recordings: 'activity_id, route',
  coach_messages: 'local_date, created_at, type, facts, checked_items',
  connections: 'provider_id, status, last_sync_at',
  courses: 'id, created_at, name, distance_m, ascent_m, climbs, route, altitudes_m',
  deliveries: 'provider_id, plan_id, session_id',
  display_names: 'display_name',
  ftp_entries: 'local_date, ftp_w',
  game_runs:
    'id, created_at, mode, route_id, score, clue_count, guess_lat, guess_lon, distance_m, correct_count, finish_s',
  group_ride_positions: 'position_m, ticked_at',
  group_ride_riders: 'group_ride_id',
  imports: 'created_at, file_name, status',
  passkeys: 'platform, created_at, last_used_at',
  plan_versions: 'plan_id, version, created_at, applied_on, cause, changes',
  purchases: 'plan_id, expires_at, will_renew',
  race_activities: 'activity_id, is_race, result',
  recovery_consents: 'given_at, suggestion_ignored_on',
  recovery_days:
    'local_date, source, hrv_ms, hrv_metric, hrv_origin, resting_hr, sleep_min, breath_rate',
  retired_periods: 'plan_id, period',
};

/**
 * @param {Database} database
 * @param {string} userId
 * @param {keyof typeof EXPORTED_COLUMNS_BY_TABLE} table
 * @returns {Promise<string>} The rider's rows, as the text of a JSON array.
 */
export async function readTableAsJson(database, userId, table) {
  const { rows } = await database.query(
    `SELECT coalesce(json_agg(exported), '[]')::text AS text
     FROM (SELECT ${EXPORTED_COLUMNS_BY_TABLE[table]} FROM ${table} WHERE user_id = $1) AS exported`,
    [userId],
  );
  return rows[0].text;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<object[]>} The activities that have samples, oldest first.
 */
export async function listRecordedActivities(database, userId) {
  const { rows } = await database.query(
    `SELECT activity FROM activities
     WHERE user_id = $1 AND (activity->>'hasSamples')::boolean ORDER BY start_at`,
    [userId],
  );
  return rows.map((row) => row.activity);
}

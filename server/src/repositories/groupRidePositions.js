/** @import { Database } from '../types.js' */

/**
 * A rider of a live ride, with the fields of the engine's `RoadRider`. Those are null before the
 * rider's first tick.
 *
 * @typedef {import('../../../packages/training/src/group/road.js').RoadRider & {
 *   riderId: string, rideId: string, userId: string, hasRubberBand: boolean
 * }} LiveRider
 */

/**
 * @param {Database} database
 * @param {string[]} rideIds
 * @returns {Promise<LiveRider[]>}
 */
export async function listLiveRiders(database, rideIds) {
  const { rows } = await database.query(
    `SELECT riders.id AS "riderId", group_ride_id AS "rideId", riders.user_id AS "userId",
       has_rubber_band AS "hasRubberBand", position_m AS "positionM", speed_kmh AS "speedKmh",
       own_speed_kmh AS "ownSpeedKmh", own_distance_m AS "ownDistanceM",
       (extract(epoch FROM ticked_at) * 1000)::float8 AS "tickedAtMs"
     FROM group_rides
     JOIN group_ride_riders riders ON group_ride_id = group_rides.id
     LEFT JOIN group_ride_positions ON rider_id = riders.id
     WHERE group_rides.id = ANY($1) AND state = 'live'`,
    [rideIds],
  );
  return rows;
}

/**
 * Skips a rider who has left, or whose stored tick is newer than `maxPreviousTickAt`.
 *
 * @param {Database} database
 * @param {LiveRider[]} riders Each at most once.
 * @param {{ tickedAt: Date, maxPreviousTickAt: Date }} instants
 * @returns {Promise<string[]>} The ids of the riders that were saved.
 */
export async function savePositions(database, riders, { tickedAt, maxPreviousTickAt }) {
  // With a fixed order, two batches that share riders cannot deadlock.
  const { rows } = await database.query(
    `INSERT INTO group_ride_positions AS stored
       (rider_id, user_id, position_m, speed_kmh, own_speed_kmh, own_distance_m, ticked_at)
     SELECT id, user_id, "positionM", "speedKmh", "ownSpeedKmh", "ownDistanceM", $2
     FROM json_to_recordset($1) AS moved ("riderId" uuid, "positionM" float8, "speedKmh" float8,
       "ownSpeedKmh" float8, "ownDistanceM" float8)
     JOIN group_ride_riders ON id = "riderId"
     ORDER BY id
     ON CONFLICT (rider_id) DO UPDATE SET
       position_m = excluded.position_m, speed_kmh = excluded.speed_kmh,
       own_speed_kmh = excluded.own_speed_kmh, own_distance_m = excluded.own_distance_m,
       ticked_at = excluded.ticked_at
     WHERE stored.ticked_at <= $3
     RETURNING rider_id`,
    [JSON.stringify(riders), tickedAt, maxPreviousTickAt],
  );
  return rows.map((row) => row.rider_id);
}

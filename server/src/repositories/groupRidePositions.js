/** @import { Database } from '../types.js' */

// Both statements run for every tick, so they are named: each connection plans them once.

/**
 * @param {Database} database
 * @param {string} rideId
 * @returns {Promise<object[]>} Each rider of a live ride: `riderId`, `userId`, `hasRubberBand` and
 *   the fields of the engine's `RoadRider`, which are null before the rider's first tick.
 */
export async function listLiveRiders(database, rideId) {
  const { rows } = await database.query({
    name: 'list-live-riders',
    text: `SELECT riders.id AS "riderId", riders.user_id AS "userId",
        has_rubber_band AS "hasRubberBand", position_m AS "positionM", speed_kmh AS "speedKmh",
        own_speed_kmh AS "ownSpeedKmh", own_distance_m AS "ownDistanceM",
        (extract(epoch FROM ticked_at) * 1000)::float8 AS "tickedAtMs"
      FROM group_rides
      JOIN group_ride_riders riders ON group_ride_id = group_rides.id
      LEFT JOIN group_ride_positions ON rider_id = riders.id
      WHERE group_rides.id = $1 AND state = 'live'`,
    values: [rideId],
  });
  return rows;
}

/**
 * @param {Database} database
 * @param {string} riderId
 * @param {object} rider The engine's `RoadRider`.
 * @param {number} minIntervalMs
 * @returns {Promise<boolean>} False if the previous tick is within `minIntervalMs`, or if the rider
 *   has just left.
 */
export async function savePosition(database, riderId, rider, minIntervalMs) {
  const { positionM, speedKmh, ownSpeedKmh, ownDistanceM, tickedAtMs } = rider;
  const { rowCount } = await database.query({
    name: 'save-position',
    text: `INSERT INTO group_ride_positions AS stored
        (rider_id, user_id, position_m, speed_kmh, own_speed_kmh, own_distance_m, ticked_at)
      SELECT id, user_id, $2, $3, $4, $5, $6 FROM group_ride_riders WHERE id = $1
      ON CONFLICT (rider_id) DO UPDATE SET
        position_m = $2, speed_kmh = $3, own_speed_kmh = $4, own_distance_m = $5, ticked_at = $6
      WHERE stored.ticked_at <= $7`,
    values: [
      riderId,
      positionM,
      speedKmh,
      ownSpeedKmh,
      ownDistanceM,
      new Date(tickedAtMs),
      new Date(tickedAtMs - minIntervalMs),
    ],
  });
  return rowCount === 1;
}

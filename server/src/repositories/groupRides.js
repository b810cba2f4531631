/** @import { Database } from '../types.js' */

/**
 * @typedef {object} GroupRideRecord
 * @property {string} id
 * @property {string} inviteCode
 * @property {'lobby' | 'live' | 'ended'} state
 * @property {object | null} session
 * @property {boolean} hasRubberBand
 * @property {number} revision
 * @property {Date} createdAt
 * @property {Date | null} startedAt
 * @property {{ id: string, userId: string, displayName: string | null }[]} riders In the order of
 *   joining, so the host is first.
 */

const SELECT_RIDES = `
  SELECT id, invite_code AS "inviteCode", state, session, has_rubber_band AS "hasRubberBand",
    revision, created_at AS "createdAt", started_at AS "startedAt",
    (SELECT coalesce(json_agg(
        json_build_object('id', id, 'userId', user_id, 'displayName', display_name)
        ORDER BY join_order), '[]')
      FROM group_ride_riders LEFT JOIN display_names USING (user_id)
      WHERE group_ride_id = group_rides.id) AS riders
  FROM group_rides`;

/**
 * @param {Database} database
 * @param {string[]} rideIds
 * @returns {Promise<GroupRideRecord[]>}
 */
export async function listRides(database, rideIds) {
  const { rows } = await database.query(`${SELECT_RIDES} WHERE id = ANY($1)`, [rideIds]);
  return rows;
}

/**
 * @param {Database} database
 * @param {string} rideId
 * @returns {Promise<GroupRideRecord | null>}
 */
export async function findRide(database, rideId) {
  return (await listRides(database, [rideId]))[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<GroupRideRecord | null>} It may have ended.
 */
export async function findRideOfUser(database, userId) {
  const { rows } = await database.query(
    `${SELECT_RIDES} WHERE id = (SELECT group_ride_id FROM group_ride_riders WHERE user_id = $1)`,
    [userId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {string} inviteCode
 * @returns {Promise<string | null>}
 */
export async function findRideIdByCode(database, inviteCode) {
  const { rows } = await database.query('SELECT id FROM group_rides WHERE invite_code = $1', [
    inviteCode,
  ]);
  return rows[0]?.id ?? null;
}

/**
 * Raises the ride's revision, which makes its other writers wait for the transaction.
 *
 * @param {import('pg').PoolClient} client
 * @param {string} rideId
 * @returns {Promise<GroupRideRecord | null>}
 */
export async function lockRide(client, rideId) {
  await client.query('UPDATE group_rides SET revision = revision + 1 WHERE id = $1', [rideId]);
  // Only a statement that starts after the wait sees the riders that the previous writer added.
  return findRide(client, rideId);
}

/**
 * @param {Database} database
 * @param {Pick<GroupRideRecord, 'inviteCode' | 'createdAt'>} ride
 * @returns {Promise<string>} Its id.
 */
export async function insertRide(database, { inviteCode, createdAt }) {
  const { rows } = await database.query(
    'INSERT INTO group_rides (invite_code, created_at) VALUES ($1, $2) RETURNING id',
    [inviteCode, createdAt],
  );
  return rows[0].id;
}

/**
 * @param {Database} database
 * @param {GroupRideRecord} ride
 * @returns {Promise<void>}
 */
export async function updateRide(database, { id, state, session, hasRubberBand, startedAt }) {
  await database.query(
    `UPDATE group_rides SET state = $2, session = $3, has_rubber_band = $4, started_at = $5
     WHERE id = $1`,
    [id, state, session, hasRubberBand, startedAt],
  );
}

/**
 * @param {Database} database
 * @param {Date} instant
 * @returns {Promise<void>}
 */
export async function deleteRidesBefore(database, instant) {
  await database.query('DELETE FROM group_rides WHERE created_at < $1', [instant]);
}

/**
 * @param {Database} database
 * @param {{ rideId: string, userId: string }} key
 * @returns {Promise<void>}
 */
export async function insertRider(database, { rideId, userId }) {
  await database.query('INSERT INTO group_ride_riders (group_ride_id, user_id) VALUES ($1, $2)', [
    rideId,
    userId,
  ]);
}

/**
 * Removes the user from the one ride that they are in.
 *
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteRider(database, userId) {
  await database.query('DELETE FROM group_ride_riders WHERE user_id = $1', [userId]);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} displayName
 * @returns {Promise<void>}
 */
export async function saveDisplayName(database, userId, displayName) {
  await database.query(
    `INSERT INTO display_names (user_id, display_name) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET display_name = $2`,
    [userId, displayName],
  );
}

import { ApiError } from '../errors.js';

/** @import { Database, UserRecord } from '../types.js' */

const USER_COLUMNS = `
  id, email, units, created_at AS "createdAt", weight_kg AS "weightKg", ftp_w AS "ftpW",
  resting_hr AS "restingHr", max_hr AS "maxHr", threshold_hr AS "thresholdHr",
  threshold_pace_s_per_km AS "thresholdPaceSPerKm", strength_table AS "strengthTable",
  has_power_meter AS "hasPowerMeter", time_zone AS "timeZone",
  subscription_kind AS "subscriptionKind", will_subscription_renew AS "willSubscriptionRenew",
  subscription_expires_at AS "subscriptionExpiresAt", last_command_date AS "lastCommandDate"`;

/**
 * @param {Database} database
 * @param {{ email: string, timeZone: string, units: string, createdAt: Date }} user
 * @returns {Promise<UserRecord>} An existing user is returned unchanged.
 */
export async function findOrCreateUser(database, { email, timeZone, units, createdAt }) {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query(
    `INSERT INTO users (email, time_zone, units, created_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $4)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email, timeZone, units, createdAt],
  );
  return rows[0];
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<UserRecord>}
 */
export async function getUser(database, userId) {
  const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
  return rows[0];
}

/**
 * Reads the user, and makes every other writer of this rider's data wait for the transaction.
 *
 * @param {import('pg').PoolClient} client
 * @param {string} userId
 * @returns {Promise<UserRecord>} Rejects with `unauthorized` if the account has just been deleted.
 */
export async function lockUser(client, userId) {
  const { rows } = await client.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (rows.length === 0) throw new ApiError('unauthorized');
  return rows[0];
}

/**
 * @param {Database} database
 * @param {UserRecord} user
 * @returns {Promise<void>}
 */
export async function saveProfile(database, user) {
  await database.query(
    `UPDATE users SET weight_kg = $2, ftp_w = $3, units = $4, time_zone = $5, resting_hr = $6,
       max_hr = $7, threshold_hr = $8, threshold_pace_s_per_km = $9, strength_table = $10,
       has_power_meter = $11
     WHERE id = $1`,
    [
      user.id,
      user.weightKg,
      user.ftpW,
      user.units,
      user.timeZone,
      user.restingHr,
      user.maxHr,
      user.thresholdHr,
      user.thresholdPaceSPerKm,
      user.strengthTable,
      user.hasPowerMeter,
    ],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {{ kind: 'trial' | 'active', expiresAt: Date, willRenew?: boolean }} subscription
 * @returns {Promise<void>}
 */
export async function saveSubscription(database, userId, { kind, expiresAt, willRenew = false }) {
  await database.query(
    `UPDATE users SET subscription_kind = $2, subscription_expires_at = $3,
       will_subscription_renew = $4
     WHERE id = $1`,
    [userId, kind, expiresAt, willRenew],
  );
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} date
 * @returns {Promise<void>}
 */
export async function saveLastCommandDate(database, userId, date) {
  await database.query('UPDATE users SET last_command_date = $2 WHERE id = $1', [userId, date]);
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {Date} instant
 * @returns {Promise<void>}
 */
export async function saveLastSeenAt(database, userId, instant) {
  await database.query('UPDATE users SET last_seen_at = $2 WHERE id = $1', [userId, instant]);
}

/**
 * @param {Database} database
 * @returns {Promise<string[]>} Each time zone that some user is in.
 */
export async function listTimeZones(database) {
  const { rows } = await database.query('SELECT DISTINCT time_zone AS "timeZone" FROM users');
  return rows.map((row) => row.timeZone);
}

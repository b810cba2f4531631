import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { POWER_CURVE_DURATIONS_S } from '@peakward/training';

/** @import { Database } from '../types.js' */

/** @typedef {{ activityId: string, date: string, powersW: (number | null)[] }} PowerCurve */

const CURVE_COLUMNS = 'id AS "activityId", local_date AS date, power_curve AS "powersW"';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @param {{ samples: object, powerCurve: (number | null)[] | null }} recording
 * @returns {Promise<void>}
 */
export async function saveSamples(database, { userId, activityId }, { samples, powerCurve }) {
  const content = await compress(JSON.stringify(samples), { level: constants.Z_BEST_SPEED });
  await database.query(
    `INSERT INTO activity_recordings (user_id, activity_id, samples) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, activity_id) DO UPDATE SET samples = $3`,
    [userId, activityId, content],
  );
  await database.query('UPDATE activities SET power_curve = $3 WHERE user_id = $1 AND id = $2', [
    userId,
    activityId,
    powerCurve,
  ]);
}

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @param {string} route An encoded polyline. A stored route stays.
 * @returns {Promise<void>}
 */
export async function addRoute(database, { userId, activityId }, route) {
  await database.query(
    `INSERT INTO activity_recordings AS stored (user_id, activity_id, route) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, activity_id) DO UPDATE SET route = coalesce(stored.route, $3)`,
    [userId, activityId, route],
  );
}

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @returns {Promise<{ samples: object | null, route: string | null }>}
 */
export async function getRecording(database, { userId, activityId }) {
  const { rows } = await database.query(
    'SELECT samples, route FROM activity_recordings WHERE user_id = $1 AND activity_id = $2',
    [userId, activityId],
  );
  const { samples = null, route = null } = rows[0] ?? {};
  return { samples: samples && JSON.parse(await decompress(samples)), route };
}

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} firstDate
 * @returns {Promise<PowerCurve[]>} Oldest first.
 */
export async function listPowerCurves(database, userId, firstDate) {
  const { rows } = await database.query(
    `SELECT ${CURVE_COLUMNS} FROM activities
     WHERE user_id = $1 AND local_date >= $2 AND power_curve IS NOT NULL ORDER BY start_at`,
    [userId, firstDate],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @returns {Promise<PowerCurve | null>}
 */
export async function findPowerCurve(database, { userId, activityId }) {
  const { rows } = await database.query(
    `SELECT ${CURVE_COLUMNS} FROM activities
     WHERE user_id = $1 AND id = $2 AND power_curve IS NOT NULL`,
    [userId, activityId],
  );
  return rows[0] ?? null;
}

/**
 * Lists only the curves that hold the rider's all-time maximum for one of `durationsS`.
 *
 * @param {Database} database
 * @param {string} userId
 * @param {number[]} durationsS Elements of `POWER_CURVE_DURATIONS_S`.
 * @returns {Promise<PowerCurve[]>} Oldest first.
 */
export async function listRecordCurves(database, userId, durationsS) {
  // One aggregate for each duration needs no row for each element, as unnest would.
  const indexes = durationsS.map((durationS) => POWER_CURVE_DURATIONS_S.indexOf(durationS) + 1);
  const maxima = indexes.map((index) => `max(power_curve[${index}]) AS max_${index}`);
  const conditions = indexes.map((index) => `power_curve[${index}] = max_${index}`);
  const { rows } = await database.query(
    `WITH maxima AS MATERIALIZED (SELECT ${maxima.join(', ')} FROM activities WHERE user_id = $1)
     SELECT ${CURVE_COLUMNS} FROM activities, maxima
     WHERE user_id = $1 AND (${conditions.join(' OR ')}) ORDER BY start_at`,
    [userId],
  );
  return rows;
}

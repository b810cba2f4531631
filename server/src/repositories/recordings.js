import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

/** @import { Database } from '../types.js' */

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
    powerCurve && JSON.stringify(powerCurve),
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
 * @param {string} [firstDate]
 * @returns {Promise<{ activityId: string, date: string, powersW: (number | null)[] }[]>} Oldest first.
 */
export async function listPowerCurves(database, userId, firstDate = '-infinity') {
  const { rows } = await database.query(
    `SELECT id AS "activityId", local_date AS date, power_curve AS "powersW" FROM activities
     WHERE user_id = $1 AND local_date >= $2 AND power_curve IS NOT NULL ORDER BY start_at`,
    [userId, firstDate],
  );
  return rows;
}

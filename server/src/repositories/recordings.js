import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

/** @import { Database } from '../types.js' */

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

/**
 * @param {Database} database
 * @param {{ userId: string, activityId: string }} key
 * @param {object} samples
 * @returns {Promise<void>}
 */
export async function saveSamples(database, { userId, activityId }, samples) {
  const content = await compressBytes(JSON.stringify(samples), { level: constants.Z_BEST_SPEED });
  await database.query(
    `INSERT INTO activity_recordings (user_id, activity_id, samples) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, activity_id) DO UPDATE SET samples = $3`,
    [userId, activityId, content],
  );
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
  return { samples: samples && JSON.parse(await decompressBytes(samples)), route };
}

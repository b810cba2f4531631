/** @import { Database } from '../types.js' */

/**
 * Counts a hit in the key's fixed window. After that window, it opens one that ends at `expiresAt`.
 *
 * @param {Database} database
 * @param {{ key: string, now: Date, expiresAt: Date }} hit
 * @returns {Promise<{ hitCount: number, expiresAt: Date }>}
 */
export async function addHit(database, { key, now, expiresAt }) {
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS stored (key, hit_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > $2 THEN stored.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
     RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
    [key, now, expiresAt],
  );
  return rows[0];
}

/**
 * @param {Database} database
 * @param {string} key
 * @returns {Promise<void>}
 */
export async function removeHit(database, key) {
  await database.query(
    'UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = $1 AND hit_count > 0',
    [key],
  );
}

/**
 * @param {Database} database
 * @param {string} key
 * @returns {Promise<void>}
 */
export async function deleteHits(database, key) {
  await database.query('DELETE FROM rate_limits WHERE key = $1', [key]);
}

/**
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function deleteExpiredHits(database, now) {
  await database.query('DELETE FROM rate_limits WHERE expires_at <= $1', [now]);
}

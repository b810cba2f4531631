/** @import { ConnectionKey, Database } from '../types.js' */

/** @typedef {ConnectionKey & { planId: string, sessionId: string, contentHash: string | null }} Delivery */

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<Delivery[]>}
 */
export async function listDeliveries(database, userId) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", provider_id AS "providerId", plan_id AS "planId",
       session_id AS "sessionId", content_hash AS "contentHash"
     FROM deliveries WHERE user_id = $1 ORDER BY plan_id, session_id`,
    [userId],
  );
  return rows;
}

/**
 * @param {Database} database
 * @param {Delivery} delivery Ignored if its provider has been unlinked meanwhile.
 * @returns {Promise<void>}
 */
export async function saveDelivery(database, delivery) {
  const { userId, providerId, planId, sessionId, contentHash } = delivery;
  await database.query(
    `INSERT INTO deliveries (user_id, provider_id, plan_id, session_id, content_hash)
     SELECT user_id, provider_id, $3, $4, $5 FROM connections
     WHERE user_id = $1 AND provider_id = $2
     ON CONFLICT (user_id, provider_id, plan_id, session_id) DO UPDATE SET content_hash = $5`,
    [userId, providerId, planId, sessionId, contentHash],
  );
}

/**
 * @param {Database} database
 * @param {Delivery} delivery
 * @returns {Promise<void>}
 */
export async function deleteDelivery(database, { userId, providerId, planId, sessionId }) {
  await database.query(
    `DELETE FROM deliveries
     WHERE user_id = $1 AND provider_id = $2 AND plan_id = $3 AND session_id = $4`,
    [userId, providerId, planId, sessionId],
  );
}

/** @import { Database, VerifiedPurchase } from '../types.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {VerifiedPurchase & { receipt: string, verifiedAt: Date }} purchase
 * @returns {Promise<boolean>} False if the purchase belongs to another rider.
 */
export async function savePurchase(database, userId, purchase) {
  const { purchaseId, receipt, planId, expiresAt, willRenew, verifiedAt } = purchase;
  const { rowCount } = await database.query(
    `INSERT INTO purchases AS stored
       (id, user_id, receipt, plan_id, expires_at, will_renew, verified_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
       SET receipt = $3, plan_id = $4, expires_at = $5, will_renew = $6, verified_at = $7
       WHERE stored.user_id = $2`,
    [purchaseId, userId, receipt, planId, expiresAt, willRenew, verifiedAt],
  );
  return rowCount > 0;
}

/**
 * @param {Database} database
 * @param {string} userId
 * @returns {Promise<{ expiresAt: Date, willRenew: boolean } | undefined>}
 */
export async function findLongestPurchase(database, userId) {
  const { rows } = await database.query(
    `SELECT expires_at AS "expiresAt", will_renew AS "willRenew" FROM purchases
     WHERE user_id = $1 ORDER BY expires_at DESC LIMIT 1`,
    [userId],
  );
  return rows[0];
}

/**
 * Lists the purchases that are about to renew, and once a day those that may have been refunded,
 * cancelled or paid late.
 *
 * @param {Database} database
 * @param {Date} now
 * @returns {Promise<{ userId: string, receipt: string }[]>}
 */
export async function listPurchasesToVerify(database, now) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", receipt FROM purchases, (SELECT $1::timestamptz) AS clock (now)
     WHERE (will_renew AND expires_at BETWEEN now - interval '1 day' AND now + interval '2 hours')
        OR (verified_at <= now - interval '1 day' AND expires_at > now - interval '60 days')`,
    [now],
  );
  return rows;
}

import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import {
  findLongestPurchase,
  listPurchasesToVerify,
  savePurchase,
} from '../repositories/purchases.js';
import { lockUser, saveSubscription } from '../repositories/users.js';
import { getRiderState } from './riderState.js';

/** @import { Dependencies, RiderState } from '../types.js' */

async function verifyReceipt({ billingVerifier, logger }, receipt) {
  if (!billingVerifier) throw new ApiError('storeNotConfigured');
  const purchase = await billingVerifier.verifyReceipt(receipt).catch((err) => {
    logger.warn({ err }, 'Store did not verify the receipt');
    throw new ApiError('storeUnavailable');
  });
  if (!purchase) throw new ApiError('invalidReceipt');
  return purchase;
}

async function applyReceipt(dependencies, { userId, receipt }) {
  const { pool, clock } = dependencies;
  const purchase = await verifyReceipt(dependencies, receipt);
  if (purchase.isPending) throw new ApiError('purchasePending');

  await runInTransaction(pool, async (client) => {
    const user = await lockUser(client, userId);
    const record = { ...purchase, receipt, verifiedAt: clock.now() };
    if (!(await savePurchase(client, userId, record))) throw new ApiError('purchaseInUse');

    const longestPurchase = await findLongestPurchase(client, userId);
    const isTrialLonger =
      user.subscriptionKind === 'trial' && user.subscriptionExpiresAt > longestPurchase.expiresAt;
    if (!isTrialLonger) {
      await saveSubscription(client, userId, { kind: 'active', ...longestPurchase });
    }
  });
}

/**
 * Sets the entitlement from what the store says about a receipt. Repeating it changes nothing.
 *
 * @param {Dependencies} dependencies
 * @param {{ userId: string, receipt: string }} request
 * @returns {Promise<RiderState>}
 */
export async function verifyPurchase(dependencies, request) {
  await applyReceipt(dependencies, request);
  return getRiderState(dependencies, request.userId);
}

/**
 * Asks the store about renewals, cancellations and refunds, so that none depends on the app.
 *
 * @param {Dependencies} dependencies
 * @returns {Promise<{ verifiedCount: number, failedCount: number }>}
 */
export async function refreshPurchases(dependencies) {
  const { pool, clock, billingVerifier, logger } = dependencies;
  const counts = { verifiedCount: 0, failedCount: 0 };
  if (!billingVerifier) return counts;
  for (const purchase of await listPurchasesToVerify(pool, clock.now())) {
    try {
      await applyReceipt(dependencies, purchase);
      counts.verifiedCount += 1;
    } catch (err) {
      logger.warn({ err, userId: purchase.userId }, 'Purchase not refreshed');
      counts.failedCount += 1;
    }
  }
  return counts;
}

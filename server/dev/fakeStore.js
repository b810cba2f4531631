import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../src/time.js';

const DAY_COUNT_BY_PLAN_ID = { monthly: 30, yearly: 365 };

/**
 * An app store's back end. The preview buys from it, and the server verifies receipts with it.
 *
 * @param {import('../src/types.js').Clock} clock
 * @returns {import('../src/types.js').BillingVerifier & {
 *   isFailing: boolean,
 *   sell: (planId: string, changes?: object) => string,
 *   change: (receipt: string, changes: object) => void
 * }} `sell` returns the receipt.
 */
export function createFakeStore(clock) {
  const purchaseByReceipt = new Map();
  const store = {
    isFailing: false,
    sell(planId, changes) {
      const receipt = randomUUID();
      const expiresAt = addMilliseconds(clock.now(), DAY_COUNT_BY_PLAN_ID[planId] * DAY_MS);
      const purchase = { purchaseId: randomUUID(), planId, expiresAt, willRenew: true };
      purchaseByReceipt.set(receipt, { ...purchase, isPending: false, ...changes });
      return receipt;
    },
    change(receipt, changes) {
      Object.assign(purchaseByReceipt.get(receipt), changes);
    },
    async verifyReceipt(receipt) {
      if (store.isFailing) throw new Error('The fake store is set to fail.');
      return purchaseByReceipt.get(receipt) ?? null;
    },
  };
  return store;
}

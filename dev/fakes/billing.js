import {
  getAccountConditions,
  setAccountConditions,
  subscribeToAccountEvent,
} from '../accountState';
import { callDevApi, isOffline } from '../previewState';

const TIMEOUT_MS = 2000;

const PLANS = [
  { id: 'yearly', period: 'year', price: 79.99, priceText: '£79.99' },
  { id: 'monthly', period: 'month', price: 9.99, priceText: '£9.99' },
];

async function simulateStoreRequest() {
  const { storeMode } = getAccountConditions();
  if (storeMode === 'timing out') {
    await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
    throw Object.assign(new Error('The fake store is set to time out.'), { code: 'timeout' });
  }
  if (storeMode === 'failing') throw new Error('The fake store is set to fail.');
  return storeMode;
}

/**
 * Takes the payment at the dev server's store.
 *
 * @param {string} planId
 * @returns {Promise<string>} The receipt, which the phone's store account then holds.
 */
export async function payForPlan(planId) {
  const { receipt } = await callDevApi('/store/sales', { planId });
  const receipts = [...getAccountConditions().receipts, receipt];
  setAccountConditions({ receipts, pendingPlanId: null });
  return receipt;
}

/** @type {import('../../src/platform/accountServices').Billing} */
export const billing = {
  getPlans: async () => ((await simulateStoreRequest()) === 'absent' ? [] : PLANS),
  async startTrial() {
    await simulateStoreRequest();
    return { status: 'purchased', receipt: null };
  },
  async purchase(planId) {
    const storeMode = await simulateStoreRequest();
    if (isOffline()) throw new Error('The preview is offline.');
    if (storeMode === 'cancelling') return { status: 'cancelled', receipt: null };
    if (storeMode === 'pending') {
      setAccountConditions({ pendingPlanId: planId });
      return { status: 'pending', receipt: null };
    }
    return { status: 'purchased', receipt: await payForPlan(planId) };
  },
  async restore() {
    await simulateStoreRequest();
    return getAccountConditions().receipts;
  },
  onEntitlementChange: (onChange) => subscribeToAccountEvent('entitlementChange', onChange),
};

// No store billing and no push service are configured. docs/account.md says how to add them.

const ignoreSubscriber = () => () => {};

/**
 * Sells nothing, and leaves the trial to the server.
 *
 * @type {import('../accountServices').Billing}
 */
export const billing = {
  getPlans: async () => [],
  startTrial: async () => ({ status: 'purchased', receipt: null }),
  purchase: (planId) => Promise.reject(new Error(`No store sells planId ${planId}.`)),
  restore: async () => [],
  onEntitlementChange: ignoreSubscriber,
};

/** @type {import('../accountServices').Push} */
export const push = { registerToken: async () => null, onMessage: ignoreSubscriber };

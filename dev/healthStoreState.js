// The simulated health store's mode and counters, which the dev panel and the app's frame share.

const STATE_KEY = 'preview:healthStore';
const DEFAULT_STATE = { mode: 'granted', requestCount: 0, readCount: 0 };

/** @returns {typeof DEFAULT_STATE} */
export const getHealthStoreState = () => ({
  ...DEFAULT_STATE,
  ...JSON.parse(localStorage.getItem(STATE_KEY)),
});

/** @param {Partial<typeof DEFAULT_STATE>} changes */
export const setHealthStoreState = (changes) =>
  localStorage.setItem(STATE_KEY, JSON.stringify({ ...getHealthStoreState(), ...changes }));

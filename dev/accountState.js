// What the panel and the app's stand-ins share about the store, passkeys, notifications and failures.

const CONDITIONS_KEY = 'preview:account';
const EVENT_KEY = 'preview:accountEvent';

const DEFAULT_CONDITIONS = {
  /** One of `STORE_MODES`. */
  storeMode: 'working',
  receipts: [],
  pendingPlanId: null,
  passkeyKeys: [],
  areNotificationsAllowed: true,
  reminders: [],
  /** Read by `addFailureSwitches`. */
  failingMethods: [],
};

export const STORE_MODES = ['working', 'pending', 'cancelling', 'failing', 'timing out', 'absent'];

/** @returns {typeof DEFAULT_CONDITIONS} */
export const getAccountConditions = () => ({
  ...DEFAULT_CONDITIONS,
  ...JSON.parse(localStorage.getItem(CONDITIONS_KEY)),
});

/** @param {Partial<typeof DEFAULT_CONDITIONS>} changes */
export const setAccountConditions = (changes) =>
  localStorage.setItem(CONDITIONS_KEY, JSON.stringify({ ...getAccountConditions(), ...changes }));

/**
 * @param {'entitlementChange' | 'reminderOpen' | 'pushOpen'} name
 * @param {unknown} value
 */
export function sendAccountEvent(name, value) {
  // The id makes a repeated event a change of the stored value.
  localStorage.setItem(EVENT_KEY, JSON.stringify({ id: crypto.randomUUID(), name, value }));
}

/**
 * @param {string} name
 * @param {(value: unknown) => void} onEvent
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToAccountEvent(name, onEvent) {
  function handleStorageEvent({ key }) {
    const event = key === EVENT_KEY && JSON.parse(localStorage.getItem(EVENT_KEY));
    if (event?.name === name) onEvent(event.value);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

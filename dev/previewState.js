// State that the dev panel and the app's frame share. Both run on one origin, so localStorage
// carries it, and the browser's `storage` event tells the other frame about a change.

const DEFAULT_API_URL = 'http://127.0.0.1:4000';
const OFFLINE_KEY = 'preview:offline';
const CLOCK_OFFSET_KEY = 'preview:clockOffsetMs';
const RIDE_CONDITIONS_KEY = 'preview:rideConditions';
const SKIP_KEY = 'preview:skipS';

const DEFAULT_RIDE_CONDITIONS = {
  isSupported: true,
  isPoweredOn: true,
  isPermissionGranted: true,
  isTrainerInRange: true,
  isPowerMeterInRange: true,
  isTrainerControllable: true,
  isTrainerTakenOver: false,
  isPedalling: true,
  timeFactor: 1,
};

export const SECURE_STORAGE_PREFIX = 'secure:';
export const KEY_VALUE_STORAGE_PREFIX = 'cache:';
export const FILE_STORAGE_PREFIX = 'file:';

/** The dev server's address, from `?api=` in the page's address. */
export const apiUrl = new URLSearchParams(location.search).get('api') ?? DEFAULT_API_URL;

/** @returns {boolean} */
export const isOffline = () => localStorage.getItem(OFFLINE_KEY) === 'true';

/** @param {boolean} value */
export const setOffline = (value) => localStorage.setItem(OFFLINE_KEY, String(value));

/** @returns {number} The dev server's time, which the app follows. */
export const getNowMs = () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY));

/** @param {number} offsetMs */
export const setClockOffset = (offsetMs) =>
  localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));

/** @returns {typeof DEFAULT_RIDE_CONDITIONS} */
export const getRideConditions = () => ({
  ...DEFAULT_RIDE_CONDITIONS,
  ...JSON.parse(localStorage.getItem(RIDE_CONDITIONS_KEY)),
});

/** @param {Partial<typeof DEFAULT_RIDE_CONDITIONS>} changes */
export const setRideConditions = (changes) =>
  localStorage.setItem(RIDE_CONDITIONS_KEY, JSON.stringify({ ...getRideConditions(), ...changes }));

/** @returns {number} The ride time that the app has yet to skip. */
export const getSkipS = () => Number(localStorage.getItem(SKIP_KEY));

/** @param {number} durationS */
export const setSkipS = (durationS) => localStorage.setItem(SKIP_KEY, String(durationS));

/**
 * @param {() => void} onChange Called when the other frame changes any shared value.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToPreviewState(onChange) {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

/**
 * @param {string} path Below `/dev`.
 * @param {object} [body] Makes the request a POST.
 * @returns {Promise<object>}
 */
export async function callDevApi(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${apiUrl}/dev${path}`, options);
  if (!response.ok) throw new Error(`/dev${path} answered with status ${response.status}.`);
  return response.json();
}

/** Aligns the app's clock with the dev server's. */
export async function loadClockOffset() {
  setClockOffset((await callDevApi('/clock')).offsetMs);
}

import { createOdometer } from './odometer.js';

/** @import { GpsSignal, LocationService } from './types.js' */

const MAX_GOOD_ACCURACY_M = 12;
/** Longer than the jumps that the filter rejects, so that they do not show as a lost signal. */
const READING_LIFETIME_MS = 8000;

/**
 * @typedef {object} GpsState
 * @property {GpsSignal} signal
 * @property {import('./odometer.js').OdometerReading | null} reading The last, however old.
 * @property {boolean} isCurrent Whether `reading` is recent enough to act on.
 */

/**
 * Follows the phone's position and the quality of its signal.
 *
 * @param {'run' | 'cycle'} sport
 * @param {{ location: LocationService, clock: { now: () => number } }} services
 * @returns {{ subscribe: (onUpdate: () => void) => () => void, getState: () => GpsState }} GPS is on
 *   from `subscribe` until its result is called.
 */
export function createGpsReceiver(sport, { location, clock }) {
  const odometer = createOdometer(sport);
  let access = 'unknown';
  let reading = null;
  let readingMs = -Infinity;
  let fixMs = -Infinity;
  let accuracyM = null;

  const isRecent = (timeMs) => Math.abs(clock.now() - timeMs) <= READING_LIFETIME_MS;

  function getSignal() {
    if (access !== 'granted') return access;
    const isAccurate = accuracyM <= MAX_GOOD_ACCURACY_M;
    if (isRecent(readingMs)) return isAccurate ? 'good' : 'weak';
    if (reading) return 'lost';
    return isRecent(fixMs) && !isAccurate ? 'weak' : 'searching';
  }

  function addFix(fix) {
    const nextReading = odometer.addFix(fix);
    fixMs = clock.now();
    accuracyM = fix.accuracyM;
    if (!nextReading) return;
    reading = nextReading;
    readingMs = fixMs;
  }

  return {
    subscribe: (onUpdate) =>
      location.subscribe({
        onAccess(nextAccess) {
          access = nextAccess;
          onUpdate();
        },
        onFix(fix) {
          addFix(fix);
          onUpdate();
        },
      }),
    getState: () => ({ signal: getSignal(), reading, isCurrent: isRecent(readingMs) }),
  };
}

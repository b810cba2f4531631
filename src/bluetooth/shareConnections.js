/** A trainer gets one command a second, so the release of its resistance may wait that long. */
const STOP_DELAY_MS = 1500;

/**
 * Keeps the devices connected while any screen needs them, and from one such screen to the next.
 *
 * @param {import('./deviceManager.js').DeviceManager} devices
 * @returns {() => () => void} Acquires the connections, and returns a function that releases them.
 */
export function shareConnections(devices) {
  let referenceCount = 0;
  let stopTimer = null;

  return function acquireConnections() {
    referenceCount += 1;
    clearTimeout(stopTimer);
    devices.start();
    return function releaseConnections() {
      referenceCount -= 1;
      if (referenceCount === 0) stopTimer = setTimeout(devices.stop, STOP_DELAY_MS);
    };
  };
}

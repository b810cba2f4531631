import { openDeviceSession } from './deviceSession.js';

/** @import { BluetoothTransport, ConnectionStatus } from './types.js' */

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;

/**
 * @typedef {object} DeviceLink
 * @property {() => ConnectionStatus} getStatus
 * @property {() => import('./deviceSession.js').DeviceSession | null} getSession
 * @property {() => void} close
 */

/**
 * Connects to a device, and reconnects with backoff until it is closed.
 *
 * @param {object} options
 * @param {string} options.deviceId
 * @param {BluetoothTransport} options.transport
 * @param {import('./scheduler.js').Scheduler} options.scheduler
 * @param {(values: Record<string, number | undefined>) => void} options.onValues
 * @param {() => void} options.onStatusChange
 * @returns {DeviceLink}
 */
export function openDeviceLink({ deviceId, transport, scheduler, onValues, onStatusChange }) {
  let status = 'connecting';
  let session = null;
  let currentAttempt = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelRetry = null;

  function endAttempt() {
    currentAttempt = null;
    session?.close();
    session = null;
  }

  // The delay counts from the start of the attempt. After a long connection or a timeout it has
  // already passed, so reconnecting in the background does not depend on a timer.
  function scheduleRetry(attempt) {
    if (attempt !== currentAttempt) return;
    endAttempt();
    if (status === 'connected') status = 'reconnecting';
    const dueMs = attempt.startMs + retryDelayMs;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    cancelRetry = scheduler.scheduleAt(dueMs, connectDevice);
    onStatusChange();
  }

  async function connectDevice() {
    const attempt = { startMs: scheduler.now() };
    currentAttempt = attempt;
    try {
      const connection = await transport.connect(deviceId, () => scheduleRetry(attempt));
      if (attempt !== currentAttempt) return;
      const openedSession = await openDeviceSession({
        connection,
        scheduler,
        onValues,
        onStatusChange,
      });
      if (attempt !== currentAttempt) return;
      session = openedSession;
    } catch {
      scheduleRetry(attempt);
      return;
    }
    status = 'connected';
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    onStatusChange();
  }

  connectDevice();

  return {
    getStatus: () => status,
    getSession: () => session,
    close() {
      endAttempt();
      cancelRetry?.();
      transport.disconnect(deviceId);
    },
  };
}

import { once } from 'node:events';
import pg from 'pg';

/**
 * The pool that the Socket.IO adapter gets. The adapter holds one client for LISTEN and never
 * releases it after a lost connection, so that client must not take a slot of the real pool.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {(task: Promise<unknown>) => void} trackTask
 * @returns {Pick<pg.Pool, 'query' | 'connect'> & { waitUntilListening: () => Promise<unknown> }}
 */
export function createAdapterPool({ pool, logger }, trackTask) {
  let listener;
  let connecting;
  return {
    query(text, values) {
      const querying = pool.query(text, values);
      trackTask(querying);
      return querying;
    },
    async connect() {
      listener = new pg.Client(pool.options);
      listener.on('error', (err) => logger.warn({ err }, 'Realtime connection lost'));
      connecting = listener.connect();
      await connecting;
      return Object.assign(listener, { release: () => trackTask(listener.end()) });
    },
    // The client drains when the adapter's LISTEN has completed.
    waitUntilListening: () => Promise.all([connecting, once(listener, 'drain')]),
  };
}

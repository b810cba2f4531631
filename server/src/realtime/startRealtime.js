import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { SECOND_MS } from '../time.js';
import { createAdapterPool } from './adapterPool.js';
import { createAudit } from './audit.js';
import { authenticateSocket, serveSocket } from './serveSocket.js';
import { createTickRelay } from './tickRelay.js';

const AUDIT_INTERVAL_MS = 2 * SECOND_MS;
const MAX_MESSAGE_BYTES = 2048;
// Both sides notice a dead connection within the sum of these.
const PING_INTERVAL_MS = 10 * SECOND_MS;
const PING_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Serves group rides over Socket.IO. Processes that share a database share their rooms.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('node:http').Server} httpServer
 * @returns {Promise<{ close: () => Promise<void> }>} `close` also closes `httpServer`. Phones then
 *   reconnect, and their rides go on.
 */
export async function startRealtime(dependencies, httpServer) {
  const logError = (err) => dependencies.logger.warn({ err }, 'Realtime query failed');
  const pendingTasks = new Set();
  function trackTask(task) {
    const settling = Promise.allSettled([task]).then(() => pendingTasks.delete(settling));
    pendingTasks.add(settling);
  }

  const adapterPool = createAdapterPool(dependencies, trackTask);
  const io = new Server(httpServer, {
    adapter: createAdapter(adapterPool, { errorHandler: logError }),
    // Long polling would need sticky sessions in the load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  io.use((socket, next) => trackTask(authenticateSocket(dependencies, socket, next)));
  const socketDependencies = { ...dependencies, relayTick: createTickRelay(dependencies, io) };
  io.on('connection', (socket) => serveSocket(socketDependencies, socket, trackTask));
  await adapterPool.waitUntilListening();

  const runAudit = createAudit(dependencies, io);
  const auditTimer = setInterval(() => trackTask(runAudit().catch(logError)), AUDIT_INTERVAL_MS);

  async function closeRealtime() {
    clearInterval(auditTimer);
    await io.close();
    // A task may start another: an event's broadcast is a query.
    while (pendingTasks.size > 0) await Promise.all(pendingTasks);
  }
  return { close: closeRealtime };
}

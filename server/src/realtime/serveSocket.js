import { ApiError } from '../errors.js';
import { authenticateToken } from '../services/authSessions.js';
import { SECOND_MS } from '../time.js';
import { SOCKET_EVENTS } from './events.js';

/** @import { Dependencies } from '../types.js' */

const RATE_WINDOW_S = 5;
const MAX_EVENTS_PER_WINDOW = 20;

function toErrorBody({ logger }, error) {
  const isExpected = error instanceof ApiError;
  if (!isExpected) logger.error({ err: error }, 'Socket event failed');
  const { code, message, facts } = isExpected ? error : new ApiError('internalError');
  return { code, message, facts };
}

// A socket lives in one process, so its counter does too.
function createRateLimit(clock) {
  let windowEndMs = 0;
  let eventCount = 0;
  return function countEvent() {
    const nowMs = clock.now().getTime();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + RATE_WINDOW_S * SECOND_MS;
      eventCount = 0;
    }
    eventCount += 1;
    if (eventCount > MAX_EVENTS_PER_WINDOW) {
      throw new ApiError('rateLimited', { retryAfterS: RATE_WINDOW_S });
    }
  };
}

/**
 * Socket.IO middleware. A refused client gets `connect_error`, with the API's error as `data`.
 *
 * @param {Dependencies} dependencies
 * @param {import('socket.io').Socket} socket
 * @param {(error?: Error) => void} next
 * @returns {Promise<void>}
 */
export async function authenticateSocket(dependencies, socket, next) {
  const { token } = socket.handshake.auth;
  try {
    if (typeof token !== 'string') throw new ApiError('unauthorized');
    socket.data = { token, userId: await authenticateToken(dependencies, token) };
    next();
  } catch (error) {
    const errorBody = toErrorBody(dependencies, error);
    next(Object.assign(new Error(errorBody.message), { data: errorBody }));
  }
}

/**
 * Answers a socket's events. Each is acknowledged with `{ data }` or the API's `{ error }`.
 *
 * @param {import('./events.js').SocketDependencies} dependencies
 * @param {import('socket.io').Socket} socket
 * @param {(task: Promise<unknown>) => void} trackTask
 * @returns {void}
 */
export function serveSocket(dependencies, socket, trackTask) {
  const countEvent = createRateLimit(dependencies.clock);

  async function answerEvent({ schema, skipsTokenCheck, handle }, payload = {}) {
    try {
      countEvent();
      const { data, success } = schema.safeParse(payload);
      if (!success) throw new ApiError('invalidRequest');
      if (!skipsTokenCheck) await authenticateToken(dependencies, socket.data.token);
      return { data: await handle(dependencies, socket, data) };
    } catch (error) {
      return { error: toErrorBody(dependencies, error) };
    }
  }

  for (const event of SOCKET_EVENTS) {
    socket.on(event.name, (...values) => {
      const acknowledge = typeof values.at(-1) === 'function' ? values.pop() : () => {};
      trackTask(answerEvent(event, values[0]).then(acknowledge));
    });
  }
}

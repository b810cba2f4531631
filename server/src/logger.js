import { pino } from 'pino';

// A query may hold the name of a rider's file, and an invite's path holds its code.
const redactUrl = (url) => url.replace(/\?.*/, '').replace(/^\/join\/.*/i, '/join/{code}');

/**
 * Allow-lists of logged fields. The defaults would log the Authorization header, client addresses,
 * and the row values that PostgreSQL attaches to its errors.
 */
export const LOG_SERIALIZERS = {
  req: ({ id, method, url }) => ({ id, method, url: redactUrl(url) }),
  res: ({ statusCode }) => ({ statusCode }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
};

/**
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Standard output by default.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination) {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}

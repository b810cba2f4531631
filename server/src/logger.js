import { pino } from 'pino';

/**
 * Allow-lists of logged fields. The defaults would log the Authorization header, client addresses,
 * and the row values that PostgreSQL attaches to its errors.
 */
export const LOG_SERIALIZERS = {
  req: ({ id, method, url }) => ({ id, method, url: url.replace(/^\/join\/.*/i, '/join/{code}') }),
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

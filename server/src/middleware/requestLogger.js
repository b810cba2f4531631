import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../logger.js';

/**
 * @param {import('pino').Logger} logger
 * @returns {import('express').RequestHandler} Logs one line for each finished request.
 */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}

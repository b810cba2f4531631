import { ApiError } from '../errors.js';

// Express and its body parser mark a malformed URL or an unreadable body with a 4xx status.
function isMalformedRequest({ status }) {
  return status >= 400 && status < 500;
}

/**
 * Renders every error as `{ error: { code, message, facts } }`.
 *
 * @param {Error} error
 * @param {import('express').Request} _request
 * @param {import('express').Response} response
 * @param {import('express').NextFunction} next
 * @returns {void}
 */
export function handleError(error, _request, response, next) {
  if (response.headersSent) return next(error);

  let apiError = error;
  if (!(error instanceof ApiError)) {
    apiError = new ApiError(isMalformedRequest(error) ? 'invalidRequest' : 'internalError');
  }
  const { status, code, message, facts } = apiError;
  // pino-http logs this error with the request.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (status === 429) response.set('Retry-After', String(facts.retryAfterS));
  response.status(status).json({ error: { code, message, facts } });
}

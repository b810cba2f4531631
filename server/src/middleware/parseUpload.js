import express from 'express';
import { ApiError } from '../errors.js';
import { parseInput } from './parseInput.js';

/** @import { Route, RouteInput } from '../routes/index.js' */
/** @import { Dependencies } from '../types.js' */

/**
 * @typedef {object} UploadOptions
 * @property {(dependencies: Dependencies, input: RouteInput & { byteCount: number }) => Promise<void>} [checkUpload]
 *   Can refuse a request before its body is read. `byteCount` is the declared length, or 0.
 */

/**
 * @param {Dependencies} dependencies
 * @param {Route & UploadOptions} route
 * @returns {import('express').RequestHandler} Sets `response.locals.upload` to the request's body.
 */
export function createUploadParser(dependencies, route) {
  const maxBytes = route.maxUploadBytes;
  const parseRaw = express.raw({ limit: maxBytes, type: () => true, inflate: false });
  return async (request, response, next) => {
    const sizeError = new ApiError('fileTooLarge', { maxBytes });
    const byteCount = Number(request.get('Content-Length') ?? 0);
    // The parser would wait for the whole body before it reports this.
    if (byteCount > maxBytes) throw sizeError;
    const input = { ...parseInput(route, request), ...response.locals.auth, byteCount };
    await route.checkUpload?.(dependencies, input);

    parseRaw(request, response, (error) => {
      response.locals.upload = request.body ?? Buffer.alloc(0);
      next(error?.type === 'entity.too.large' ? sizeError : error);
    });
  };
}

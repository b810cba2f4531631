import express from 'express';
import { ApiError } from '../errors.js';

/**
 * @param {number} maxBytes
 * @returns {import('express').RequestHandler} Sets `response.locals.upload` to the request's body.
 */
export function createUploadParser(maxBytes) {
  const parseRaw = express.raw({ limit: maxBytes, type: () => true, inflate: false });
  return (request, response, next) => {
    const sizeError = new ApiError('fileTooLarge', { maxBytes });
    // The parser would wait for the whole body before it reports this.
    if (Number(request.get('Content-Length')) > maxBytes) throw sizeError;
    parseRaw(request, response, (error) => {
      response.locals.upload = request.body ?? Buffer.alloc(0);
      next(error?.type === 'entity.too.large' ? sizeError : error);
    });
  };
}

import { pipeline } from 'node:stream/promises';

/**
 * @param {import('express').Response} response
 * @param {import('./routes/index.js').Download} download
 * @returns {Promise<void>} Also resolves if the client disconnects, which the request log reports.
 */
export async function sendDownload(response, { fileName, stream }) {
  try {
    await pipeline(stream, response.attachment(fileName));
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

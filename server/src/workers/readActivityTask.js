import { FileError } from '../files/fileError.js';
import { readActivityFile } from '../files/readActivityFile.js';

/**
 * Runs in a worker thread. An error would lose its class and `code` on the way back.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<{ activity?: import('../types.js').RecordedActivity, errorCode?: string }>}
 */
export default async function readActivityTask(bytes) {
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return { activity: await readActivityFile(buffer) };
  } catch (error) {
    if (error instanceof FileError) return { errorCode: error.code };
    throw error;
  }
}

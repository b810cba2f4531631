import { FileError } from '../files/fileError.js';
import { readActivityFile } from '../files/readActivityFile.js';
import { readCourseFile } from '../files/readCourseFile.js';

const READER_BY_KIND = { activity: readActivityFile, course: readCourseFile };

/**
 * Runs in a worker thread. An error would lose its class and `code` on the way back.
 *
 * @param {{ kind: keyof typeof READER_BY_KIND, bytes: Uint8Array }} task
 * @returns {Promise<{ content?: object, errorCode?: string }>}
 */
export default async function readFileTask({ kind, bytes }) {
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return { content: await READER_BY_KIND[kind](buffer) };
  } catch (error) {
    if (error instanceof FileError) return { errorCode: error.code };
    throw error;
  }
}

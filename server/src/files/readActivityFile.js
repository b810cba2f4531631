import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@peakward/training';
import { FileError } from './fileError.js';
import { isFitFile } from './fit.js';
import { readFitRecording } from './readFitRecording.js';
import { readGpxRecording } from './readGpxRecording.js';
import { readTcxRecording } from './readTcxRecording.js';
import { summarizeRecording } from './summarizeRecording.js';
import { findRootName, parseXml } from './xml.js';

/** @import { ActivityFile } from './summarizeRecording.js' */

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

const CODE_BY_ZLIB_CODE = { ERR_BUFFER_TOO_LARGE: 'fileTooLarge', Z_BUF_ERROR: 'truncatedFile' };

const READER_BY_ROOT_NAME = new Map([
  ['gpx', readGpxRecording],
  ['TrainingCenterDatabase', readTcxRecording],
]);

/**
 * Reads a FIT, TCX or GPX file, plain or gzipped. The content decides the format, since share
 * sheets and platforms rename files.
 *
 * @param {Buffer} buffer
 * @returns {ActivityFile}
 * @throws {FileError}
 */
export function readActivityFile(buffer) {
  if (buffer.length > LIMITS.activityFileBytes.max) throw new FileError('fileTooLarge');
  const content = GZIP_SIGNATURE.equals(buffer.subarray(0, 2)) ? decompressFile(buffer) : buffer;
  return summarizeRecording(isFitFile(content) ? readFitRecording(content) : readXml(content));
}

function decompressFile(buffer) {
  try {
    return gunzipSync(buffer, { maxOutputLength: LIMITS.activityFileBytes.max });
  } catch (cause) {
    throw new FileError(CODE_BY_ZLIB_CODE[cause.code] ?? 'damagedFile', { cause });
  }
}

function readXml(buffer) {
  const text = buffer.toString('utf8').trim();
  if (text === '') throw new FileError('emptyFile');
  const rootName = findRootName(text);
  if (rootName === 'workout_file') throw new FileError('notAnActivity');
  const readRecording = READER_BY_ROOT_NAME.get(rootName);
  if (!readRecording) throw new FileError('unsupportedFormat');
  return readRecording(parseXml(text, rootName));
}

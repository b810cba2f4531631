import { posix } from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { LIMITS } from '@peakward/training';
import yauzl from 'yauzl';
import { FileError } from './fileError.js';

/** @typedef {{ fileName: string, read: () => Promise<Buffer> }} ArchiveEntry */

const ZIP_SIGNATURE = Buffer.from('PK');
const ACTIVITY_NAME_PATTERN = /\.(fit|tcx|gpx)(\.gz)?$/i;
const GZIP_NAME_PATTERN = /\.gz$/i;
const ZIP_NAME_PATTERN = /\.zip$/i;

/** The macOS archiver adds a file of metadata with this prefix beside each real file. */
const METADATA_PREFIX = '._';

/** Inner archives stay in memory. They are compressed already, so together they fit in this. */
const MAX_INNER_ARCHIVE_BYTES = 2 * LIMITS.archiveBytes.max;

/** Each chunk is a round trip to the thread pool, and zlib's default is 16 KiB. */
const GUNZIP_CHUNK_BYTES = 512 * 1024;

/**
 * @param {Buffer} buffer
 * @returns {boolean}
 */
export function isArchive(buffer) {
  return ZIP_SIGNATURE.equals(buffer.subarray(0, ZIP_SIGNATURE.length));
}

/**
 * Lists the activity files of a platform's export, also those in a zip within the zip. The limits
 * are checked here, so an archive that exceeds one is refused before any ride is stored.
 *
 * @param {Buffer} buffer
 * @returns {Promise<ArchiveEntry[]>} `read` rejects with a FileError that concerns that file alone.
 * @throws {FileError}
 */
export async function listArchiveEntries(buffer) {
  if (buffer.length > LIMITS.archiveBytes.max) throw new FileError('archiveTooLarge');

  const entries = [];
  let unpackedBytes = 0;
  for await (const file of listNestedFiles(buffer)) {
    if (!ACTIVITY_NAME_PATTERN.test(file.fileName)) continue;
    entries.push({ fileName: file.fileName, read: () => readActivityEntry(file) });
    unpackedBytes += await measureUnpackedBytes(file);
    if (
      entries.length > LIMITS.archiveFileCount.max ||
      unpackedBytes > LIMITS.archiveUnpackedBytes.max
    ) {
      throw new FileError('archiveTooLarge');
    }
  }
  if (entries.length === 0) throw new FileError('noActivitiesInArchive');
  return entries;
}

async function* listNestedFiles(buffer) {
  let innerArchiveBytes = 0;
  for await (const file of listFiles(buffer)) {
    if (ZIP_NAME_PATTERN.test(file.fileName)) {
      innerArchiveBytes += file.byteCount;
      if (innerArchiveBytes > MAX_INNER_ARCHIVE_BYTES) throw new FileError('archiveTooLarge');
      yield* listFiles(await file.read());
    } else {
      yield file;
    }
  }
}

// yauzl fails a read as soon as it passes the declared size, so `byteCount` cannot understate.
async function* listFiles(buffer) {
  try {
    const archive = await yauzl.fromBufferPromise(buffer);
    for await (const entry of archive.eachEntry()) {
      const fileName = posix.basename(entry.fileName);
      if (fileName.startsWith(METADATA_PREFIX)) continue;
      yield {
        fileName,
        byteCount: entry.uncompressedSize,
        read: () => unpackEntry(archive, entry),
      };
    }
  } catch (cause) {
    throw new FileError('damagedArchive', { cause });
  }
}

async function unpackEntry(archive, entry) {
  try {
    return await readStream(await archive.openReadStreamPromise(entry));
  } catch (cause) {
    throw new FileError('damagedArchive', { cause });
  }
}

async function readActivityEntry(file) {
  if (file.byteCount > LIMITS.activityFileBytes.max) throw new FileError('fileTooLarge');
  return file.read();
}

// The size in a gzip trailer can be forged, so only unpacking measures it.
async function measureUnpackedBytes(file) {
  if (!GZIP_NAME_PATTERN.test(file.fileName)) return file.byteCount;
  const maxOutputLength = LIMITS.activityFileBytes.max;
  try {
    const options = { maxOutputLength, chunkSize: GUNZIP_CHUNK_BYTES };
    return (await promisify(gunzip)(await readActivityEntry(file), options)).length;
  } catch {
    // Its own import reports the cause, and unpacks at most this much.
    return maxOutputLength;
  }
}

import { LIMITS } from '@peakward/training';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { isArchive } from '../files/readArchive.js';
import { enqueueJob, QUEUES } from '../queues.js';
import {
  findImport,
  insertImport,
  insertUpload,
  sumUnfinishedImports,
} from '../repositories/imports.js';

/** @import { ImportKey } from '../repositories/imports.js' */
/** @import { Dependencies } from '../types.js' */

/** @typedef {import('zod').infer<typeof import('../schemas/import.js').importSchema>} Import */

/** An upload stays in the database until its import has finished. */
const MAX_UNFINISHED = { importCount: 500, byteCount: 1024 ** 3 };
const RETRY_AFTER_S = 60;

/**
 * @param {Dependencies} dependencies
 * @param {ImportKey & { byteCount: number }} request
 * @returns {Promise<void>} Rejects with `rateLimited` if the upload would exceed `MAX_UNFINISHED`.
 */
export async function assertImportCapacity({ pool }, { byteCount, ...key }) {
  const unfinishedTotals = await sumUnfinishedImports(pool, key);
  const hasCapacity =
    unfinishedTotals.importCount < MAX_UNFINISHED.importCount &&
    unfinishedTotals.byteCount + byteCount <= MAX_UNFINISHED.byteCount;
  if (!hasCapacity) throw new ApiError('rateLimited', { retryAfterS: RETRY_AFTER_S });
}

/**
 * @param {Dependencies} dependencies
 * @param {ImportKey} key
 * @returns {Promise<Import>}
 */
export async function getImport({ pool }, key) {
  const record = await findImport(pool, key);
  if (!record) throw new ApiError('notFound');
  const { status, totalCount, results } = record;
  return { id: key.importId, status, totalCount, results };
}

/**
 * Stores an upload and queues its import. A repeated `importId` gets the existing import.
 *
 * @param {Dependencies} dependencies
 * @param {ImportKey & { fileName: string, upload: Buffer }} request
 * @returns {Promise<Import>}
 */
export async function createImport(dependencies, { fileName, upload, ...key }) {
  const { pool, clock, jobQueue } = dependencies;
  const maxBytes = (isArchive(upload) ? LIMITS.archiveBytes : LIMITS.activityFileBytes).max;
  if (upload.length > maxBytes) throw new ApiError('fileTooLarge', { maxBytes });
  // A chunked request declares no length, so the check before the body could not count it.
  await assertImportCapacity(dependencies, { ...key, byteCount: upload.length });

  await runInTransaction(pool, async (client) => {
    const isNew = await insertImport(client, key, {
      fileName,
      byteCount: upload.length,
      createdAt: clock.now(),
    });
    if (!isNew) return;
    await insertUpload(client, key, upload);
    await enqueueJob(client, jobQueue, { queue: QUEUES.importUpload, data: key });
  });
  return getImport(dependencies, key);
}

import { randomUUID } from 'node:crypto';
import { FileError } from '../files/fileError.js';
import { isArchive, listArchiveEntries } from '../files/readArchive.js';
import {
  deleteUpload,
  findImport,
  hasImportResult,
  insertImportResult,
  readUpload,
  saveImportProgress,
} from '../repositories/imports.js';
import { reconcileImport } from './push.js';
import { createFailure, storeRecordedActivity } from './recordedActivities.js';
import { findWorkingPlan } from './replan.js';
import { runForRider } from './riderTransaction.js';

/** @import { ImportKey } from '../repositories/imports.js' */
/** @import { Dependencies } from '../types.js' */

// An archive that cannot be listed counts as one file that cannot be read.
async function listFiles(fileName, upload) {
  if (!isArchive(upload)) return [{ fileName, read: async () => upload }];
  try {
    return await listArchiveEntries(upload);
  } catch (error) {
    return [{ fileName, read: () => Promise.reject(error) }];
  }
}

// A file that crashes the reader would do so on every retry, and block the files after it.
async function readFile({ fileReader, logger }, file) {
  try {
    return { recorded: await fileReader.readActivity(await file.read()) };
  } catch (err) {
    if (err instanceof FileError) return { errorCode: err.code };
    logger.error({ err }, 'File reader failed');
    return { errorCode: 'damagedFile' };
  }
}

function summarizeActivity({ id, date, sport, name = null, durationS, tss }) {
  return { id, date, sport, name, durationS, tss };
}

async function storeFile(transaction, { recorded, errorCode }) {
  if (errorCode) return createFailure(errorCode);
  const plan = (await findWorkingPlan(transaction))?.basePlan ?? null;
  const incoming = { ...recorded, id: randomUUID(), source: 'file' };
  const { activity, ...result } = await storeRecordedActivity(transaction, plan, incoming);
  return { ...result, activity: activity && summarizeActivity(activity) };
}

// A file's activity commits together with its result, so no run of the job stores it twice.
async function importFile(dependencies, key, { file, fileIndex }) {
  const content = await readFile(dependencies, file);
  await runForRider(dependencies, key.userId, async (transaction) => {
    const { client } = transaction;
    if (await hasImportResult(client, key, fileIndex)) return;
    const result = { fileName: file.fileName, ...(await storeFile(transaction, content)) };
    await insertImportResult(client, key, { fileIndex, result });
  });
}

/**
 * Imports the files of an upload that have no result yet, then reconciles the plan once.
 *
 * @param {Dependencies} dependencies
 * @param {ImportKey} key
 * @returns {Promise<void>}
 */
export async function runImport(dependencies, key) {
  const { pool } = dependencies;
  const record = await findImport(pool, key);
  if (!record || record.status === 'finished') return;

  const files = await listFiles(record.fileName, await readUpload(pool, key));
  const totalCount = files.length;
  await saveImportProgress(pool, key, { status: 'running', totalCount });
  for (let fileIndex = record.results.length; fileIndex < totalCount; fileIndex += 1) {
    await importFile(dependencies, key, { file: files[fileIndex], fileIndex });
  }

  await runForRider(dependencies, key.userId, async (transaction) => {
    await reconcileImport(transaction, await findWorkingPlan(transaction));
    await saveImportProgress(transaction.client, key, { status: 'finished', totalCount });
    await deleteUpload(transaction.client, key);
  });
}

/**
 * Finishes an import whose job has used up its retries. One failed result stands for the files
 * that have none.
 *
 * @param {Dependencies} dependencies
 * @param {ImportKey} key
 * @returns {Promise<void>}
 */
export async function failImport(dependencies, key) {
  await runForRider(dependencies, key.userId, async ({ client }) => {
    const record = await findImport(client, key);
    if (!record || record.status === 'finished') return;

    const fileIndex = record.results.length;
    const result = { fileName: record.fileName, ...createFailure('internalError') };
    await insertImportResult(client, key, { fileIndex, result });
    await saveImportProgress(client, key, { status: 'finished', totalCount: fileIndex + 1 });
    await deleteUpload(client, key);
  });
  // In its own transaction, since reconciling may be the step that failed.
  await runForRider(dependencies, key.userId, async (transaction) => {
    await reconcileImport(transaction, await findWorkingPlan(transaction));
  });
}

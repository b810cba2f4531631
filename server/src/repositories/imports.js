/** @import { Database } from '../types.js' */

/** @typedef {{ userId: string, importId: string }} ImportKey */

const CHUNK_BYTES = 4 * 1024 * 1024;

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @param {{ fileName: string, byteCount: number, createdAt: Date }} fields
 * @returns {Promise<boolean>} False if the import exists already.
 */
export async function insertImport(
  database,
  { userId, importId },
  { fileName, byteCount, createdAt },
) {
  const { rowCount } = await database.query(
    `INSERT INTO imports (user_id, id, file_name, byte_count, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [userId, importId, fileName, byteCount, createdAt],
  );
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @returns {Promise<{ importCount: number, byteCount: number }>} Of the rider's other imports.
 */
export async function sumUnfinishedImports(database, { userId, importId }) {
  const { rows } = await database.query(
    `SELECT count(*)::integer AS "importCount", coalesce(sum(byte_count), 0)::float8 AS "byteCount"
     FROM imports WHERE user_id = $1 AND id <> $2 AND status <> 'finished'`,
    [userId, importId],
  );
  return rows[0];
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @returns {Promise<{
 *   fileName: string, status: string, totalCount: number | null, results: object[]
 * } | null>}
 */
export async function findImport(database, { userId, importId }) {
  const { rows } = await database.query(
    `SELECT file_name AS "fileName", status, total_count AS "totalCount",
       (SELECT coalesce(json_agg(result ORDER BY file_index), '[]') FROM import_results
        WHERE user_id = $1 AND import_id = $2) AS results
     FROM imports WHERE user_id = $1 AND id = $2`,
    [userId, importId],
  );
  return rows[0] ?? null;
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @param {{ status: 'running' | 'finished', totalCount: number }} progress
 * @returns {Promise<void>} A finished import stays as it is.
 */
export async function saveImportProgress(database, { userId, importId }, { status, totalCount }) {
  await database.query(
    `UPDATE imports SET status = $3, total_count = $4
     WHERE user_id = $1 AND id = $2 AND status <> 'finished'`,
    [userId, importId, status, totalCount],
  );
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @param {number} fileIndex
 * @returns {Promise<boolean>}
 */
export async function hasImportResult(database, { userId, importId }, fileIndex) {
  const { rowCount } = await database.query(
    'SELECT FROM import_results WHERE user_id = $1 AND import_id = $2 AND file_index = $3',
    [userId, importId, fileIndex],
  );
  return rowCount === 1;
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @param {{ fileIndex: number, result: object }} entry
 * @returns {Promise<void>}
 */
export async function insertImportResult(database, { userId, importId }, { fileIndex, result }) {
  await database.query(
    'INSERT INTO import_results (user_id, import_id, file_index, result) VALUES ($1, $2, $3, $4)',
    [userId, importId, fileIndex, result],
  );
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @param {Buffer} upload
 * @returns {Promise<void>}
 */
export async function insertUpload(database, { userId, importId }, upload) {
  for (let offset = 0; offset < upload.length; offset += CHUNK_BYTES) {
    await database.query(
      'INSERT INTO upload_chunks (user_id, import_id, chunk_index, content) VALUES ($1, $2, $3, $4)',
      [userId, importId, offset / CHUNK_BYTES, upload.subarray(offset, offset + CHUNK_BYTES)],
    );
  }
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @returns {Promise<Buffer>}
 */
export async function readUpload(database, { userId, importId }) {
  const chunks = [];
  while (true) {
    const { rows } = await database.query(
      'SELECT content FROM upload_chunks WHERE user_id = $1 AND import_id = $2 AND chunk_index = $3',
      [userId, importId, chunks.length],
    );
    if (rows.length === 0) return Buffer.concat(chunks);
    chunks.push(rows[0].content);
  }
}

/**
 * @param {Database} database
 * @param {ImportKey} key
 * @returns {Promise<void>}
 */
export async function deleteUpload(database, { userId, importId }) {
  await database.query('DELETE FROM upload_chunks WHERE user_id = $1 AND import_id = $2', [
    userId,
    importId,
  ]);
}

/**
 * @param {Database} database
 * @param {Date} instant
 * @returns {Promise<void>}
 */
export async function deleteImportsBefore(database, instant) {
  await database.query('DELETE FROM imports WHERE created_at < $1', [instant]);
}

import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './databases.js';

/**
 * Creates an empty database beside the dev database. Close its connections before `drop`.
 *
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createScratchDatabase() {
  const name = `peakward_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}

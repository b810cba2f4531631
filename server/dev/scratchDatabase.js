import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './databases.js';

/**
 * Creates a database beside the dev database. Close its connections before `drop`.
 *
 * @param {string} [templateUrl] A database without connections, to copy. By default it is empty.
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createScratchDatabase(templateUrl) {
  const name = `peakward_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(databaseUrl, templateUrl);
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}

import { createScratchDatabase } from '../../dev/scratchDatabase.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { startJobQueue } from '../../src/jobs/jobQueue.js';
import { createLogger } from '../../src/logger.js';

/**
 * Vitest's global setup: migrates one database, which each worker copies.
 *
 * @param {import('vitest/node').TestProject} project
 * @returns {Promise<() => Promise<void>>} Drops the database.
 */
export default async function createTemplateDatabase(project) {
  const { databaseUrl, drop } = await createScratchDatabase();
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);
  await pool.end();
  const jobQueue = await startJobQueue({ databaseUrl, logger, hasSchedules: false });
  await jobQueue.stop();
  project.provide('templateDatabaseUrl', databaseUrl);
  return drop;
}

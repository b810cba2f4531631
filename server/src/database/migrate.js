import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/**
 * Applies the pending migrations. Processes that start together wait for each other.
 *
 * @param {import('pg').Pool} pool
 * @param {import('pino').Logger} logger
 * @returns {Promise<void>}
 */
export async function migrateDatabase(pool, logger) {
  const client = await pool.connect();
  try {
    await client.query('SET statement_timeout = 0');
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    // Destroys the connection, so that no request runs without the statement timeout.
    client.release(true);
  }
}

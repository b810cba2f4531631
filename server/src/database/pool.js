import pg from 'pg';
import { SECOND_MS } from '../time.js';
import { PreparingClient } from './PreparingClient.js';

const TIMEOUT_MS = 10 * SECOND_MS;

/**
 * @param {string} databaseUrl
 * @param {import('pino').Logger} logger
 * @returns {pg.Pool}
 */
export function createPool(databaseUrl, logger) {
  // By default pg turns a date into midnight in the process's time zone.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    Client: PreparingClient,
    // Queries that are started together on one client share a round trip.
    pipeline: true,
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    types,
  });

  // An 'error' event without a listener ends the process. The pool only listens to idle clients.
  const logError = (err) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

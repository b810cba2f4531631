import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/peakward';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** @returns {string} The database that development uses, and beside which tests create theirs. */
export function getDevDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/**
 * @param {string} databaseUrl
 * @param {string} name
 * @returns {string} The URL of database `name` on the same server.
 */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/**
 * @param {string} databaseUrl
 * @param {string} [templateUrl] A database without connections, to copy. By default, none.
 * @returns {Promise<void>}
 */
export async function createDatabase(databaseUrl, templateUrl) {
  const templateClause = templateUrl ? ` TEMPLATE ${getQuotedName(templateUrl)}` : '';
  const statement = `CREATE DATABASE ${getQuotedName(databaseUrl)}${templateClause}`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function dropDatabase(databaseUrl) {
  // No FORCE: it fails for a role that may not end autovacuum, and PostgreSQL waits for closing
  // connections anyway.
  const statement = `DROP DATABASE ${getQuotedName(databaseUrl)}`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

async function runBetween(client, { begin, commit, rollback }, work) {
  await client.query(begin);
  try {
    const result = await work(client);
    await client.query(commit);
    return result;
  } catch (error) {
    await client.query(rollback);
    throw error;
  }
}

/**
 * Runs `work` on one connection, where queries that are started together share a round trip.
 *
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function runOnClient(pool, work) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

function runAtomically(pool, begin, work) {
  const statements = { begin, commit: 'COMMIT', rollback: 'ROLLBACK' };
  return runOnClient(pool, (client) => runBetween(client, statements, work));
}

/**
 * Commits when `work` resolves, and rolls back when it rejects.
 *
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} work
 * @returns {Promise<T>}
 */
export function runInTransaction(pool, work) {
  return runAtomically(pool, 'BEGIN', work);
}

/**
 * Runs queries that all see the database as it was at one moment.
 *
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} work
 * @returns {Promise<T>}
 */
export function runInSnapshot(pool, work) {
  return runAtomically(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work);
}

/**
 * Undoes the writes of `work` when it rejects, and leaves the enclosing transaction open.
 *
 * @template T
 * @param {import('pg').PoolClient} client
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export function runInSavepoint(client, work) {
  const statements = {
    begin: 'SAVEPOINT attempt',
    commit: 'RELEASE SAVEPOINT attempt',
    rollback: 'ROLLBACK TO SAVEPOINT attempt',
  };
  return runBetween(client, statements, work);
}

/**
 * Runs `work` in one process at a time, under the advisory lock `lockName`.
 *
 * @template T
 * @param {import('pg').Pool} pool
 * @param {string} lockName
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export function runExclusively(pool, lockName, work) {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
    return work();
  });
}

import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { listRideLoads, upsertActivity } from '../src/repositories/activities.js';
import { findOrCreateUser } from '../src/repositories/users.js';
import { createRide, PLAN_START_DATE } from './support/fixtures.js';

const logger = createLogger('silent');

describe('a database that was filled before the load columns were added', () => {
  const ride = createRide({
    date: PLAN_START_DATE,
    name: 'Côte "🚲" \\u0000',
    durationS: 3600.5,
    tss: 64.2,
  });
  let database;
  let pool;
  let user;

  beforeAll(async () => {
    database = await createScratchDatabase();
    await runner({
      databaseUrl: database.databaseUrl,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      count: 11,
      logger,
    });
    pool = createPool(database.databaseUrl, logger);
    const identity = { email: 'rider@example.com', timeZone: 'UTC', units: 'metric' };
    user = await findOrCreateUser(pool, { ...identity, createdAt: new Date() });
    await upsertActivity(pool, user.id, ride);
    await migrateDatabase(pool, logger);
  });

  afterAll(async () => {
    await pool.end();
    await database.drop();
  });

  test('has the load of each stored activity', async () => {
    expect(await listRideLoads(pool, user.id, 'cycle')).toEqual([
      { date: PLAN_START_DATE, durationS: 3600.5, tss: 64.2 },
    ]);
  });

  test('answers the load query of a process that has not been updated yet', async () => {
    const { rows } = await pool.query(
      `SELECT "durationS", tss
       FROM activities, json_to_record(activity) AS fields (sport text, "durationS" float8, tss float8)
       WHERE sport = 'cycle'`,
    );

    expect(rows).toEqual([{ durationS: 3600.5, tss: 64.2 }]);
  });
});

import { createScratchDatabase } from '../../server/dev/scratchDatabase.js';
import { startDevServer } from '../../server/dev/startDevServer.js';

/** Every test starts on this Tuesday, whatever the real date is. */
export const START_INSTANT = '2027-03-09T17:00:00Z';
export const TIME_ZONE = 'Europe/London';

/** Before `START_INSTANT`, so that no stored row is in a test's future. */
const SEED_INSTANT = '2027-03-09T16:55:00Z';

/**
 * Playwright's global setup: creates one database with the demo riders, which each test copies.
 * The workers find it in `TEMPLATE_DATABASE_URL`.
 *
 * @returns {Promise<() => Promise<void>>} Drops the database.
 */
export default async function createTemplateDatabase() {
  const { databaseUrl, drop } = await createScratchDatabase();
  const server = await startDevServer({
    databaseUrl,
    port: 0,
    startInstant: SEED_INSTANT,
    demoTimeZone: TIME_ZONE,
  });
  await server.close();
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return drop;
}

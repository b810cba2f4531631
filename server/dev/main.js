import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.js';
import { DEMO_RIDERS } from './demoRiders.js';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 4000;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const databaseUrl = getDevDatabaseUrl();
const port = Number(process.env.PORT || DEFAULT_PORT);

try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const location = URL.parse(databaseUrl)?.host ?? 'DATABASE_URL';
  const cause = error.message || error.code;
  exitWithMessage(
    `Cannot use PostgreSQL at ${location} (${cause}). Start it, or set DATABASE_URL.`,
  );
}

try {
  const demoTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { url } = await startDevServer({ databaseUrl, port, demoTimeZone });
  console.log(
    `API on port ${new URL(url).port}. Demo logins, whose codes arrive in the dev panel:`,
  );
  for (const { email, label } of DEMO_RIDERS) console.log(`  ${email.padEnd(24)}${label}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  exitWithMessage(`Port ${port} is in use. Stop the process that holds it, or set PORT.`);
}

import { readFile, writeFile } from 'node:fs/promises';
import { buildOpenapiDocument } from '../src/openapi.js';
import { ROUTES } from '../src/routes/index.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const text = `${JSON.stringify(buildOpenapiDocument(ROUTES), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_FILE, text);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== text) {
  console.error('openapi.json is stale. Run `npm run openapi --prefix server`.');
  process.exitCode = 1;
}

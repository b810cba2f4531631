/**
 * Imports every test file of the package into one process. The tests share no state, and a process
 * for each file would spend most of its time loading and compiling the engine again.
 */
import { readdirSync } from 'node:fs';

const PACKAGE_URL = new URL('..', import.meta.url);

const testPaths = readdirSync(PACKAGE_URL, { recursive: true }).filter((path) =>
  path.endsWith('.test.js'),
);
for (const path of testPaths.sort()) await import(new URL(path, PACKAGE_URL));

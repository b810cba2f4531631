// Generates the app's endpoints and types from server/openapi.json. With --check, writes nothing
// and fails when a committed file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import openapiTypescript, { astToString } from 'openapi-typescript';
import typescript from 'typescript';

const SCHEMA_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

async function generateEndpointsSource() {
  const source = await generateEndpoints({
    schemaFile: fileURLToPath(SCHEMA_URL),
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
  });
  // The generator emits only TypeScript.
  const compilerOptions = { target: 'esnext', module: 'esnext' };
  return typescript.transpileModule(source, { compilerOptions }).outputText;
}

const sourceByFileName = {
  'endpoints.js': await generateEndpointsSource(),
  'schema.d.ts': astToString(await openapiTypescript(SCHEMA_URL)),
};

for (const [fileName, source] of Object.entries(sourceByFileName)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY_URL);
  if (!process.argv.includes('--check')) {
    await writeFile(fileUrl, HEADER + source);
  } else if ((await readFile(fileUrl, 'utf8')) !== HEADER + source) {
    console.error(`src/api/generated/${fileName} is stale. Run npm run generate:api.`);
    process.exitCode = 1;
  }
}

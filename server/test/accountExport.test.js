import { expect, test } from 'vitest';
import { readActivityFile } from '../src/files/readActivityFile.js';
import { EXPORTED_COLUMNS_BY_TABLE } from '../src/repositories/accountExport.js';
import { createCompleteRider, PRIVATE_TEXT } from './support/completeRider.js';
import { signInPhone } from './support/phone.js';
import { listRiderTables } from './support/tables.js';
import { setUpTestServer } from './support/testServer.js';
import { readZipFile } from './support/uploads.js';

const server = setUpTestServer();

/** Credentials, bookkeeping, and copies of what another table holds. */
const UNEXPORTED_TABLES = [
  'activity_aliases',
  'activity_tombstones',
  'auth_sessions',
  'authorization_states',
  'commands',
  'current_plans',
  'import_results',
  'passkey_challenges',
  'push_tokens',
  'undo_points',
  'upload_chunks',
];

async function downloadExport(phone) {
  const request = phone.request('get', '/v1/account/export').responseType('blob');
  return readZipFile((await request.expect(200)).body);
}

const joinContents = (files) => Object.values(files).join();

test('each table of rider data is exported, or left out on purpose', async () => {
  const knownTables = [...Object.keys(EXPORTED_COLUMNS_BY_TABLE), ...UNEXPORTED_TABLES];

  expect(await listRiderTables(server.pool)).toEqual(knownTables.sort());
});

test('the export holds the profile and the plan', async () => {
  const { phone } = await createCompleteRider(server);
  const { user, plan } = await phone.getState();

  const files = await downloadExport(phone);

  expect(JSON.parse(files['profile.json'])).toEqual(user);
  expect(JSON.parse(files['plan.json'])).toEqual(plan);
});

test('the export holds each recording as a FIT file that imports again', async () => {
  const { phone } = await createCompleteRider(server);

  const files = await downloadExport(phone);

  expect(await readActivityFile(files['activities/2027-02-27-cycle-2.fit'])).toMatchObject({
    durationS: 3600,
    avgPowerW: 200,
  });
});

test('the export holds no receipt', async () => {
  const { phone, resources } = await createCompleteRider(server);

  expect(joinContents(await downloadExport(phone))).not.toContain(resources.receipt);
});

test("a free rider's export holds nothing of another rider", async () => {
  await createCompleteRider(server);

  const files = await downloadExport(await signInPhone(server));

  expect(joinContents(files)).not.toContain(PRIVATE_TEXT);
});

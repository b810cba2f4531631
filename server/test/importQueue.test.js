import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { describe, expect, test } from 'vitest';
import { QUEUES } from '../src/queues.js';
import { insertImport } from '../src/repositories/imports.js';
import { expectError } from './support/assertions.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { createFitFile } from './support/uploads.js';

const server = setUpTestServer();

async function failAllAttempts(queue) {
  const { jobQueue } = server.dependencies;
  while (true) {
    const jobs = await jobQueue.fetch(queue, { batchSize: 100, ignoreStartAfter: true });
    if (jobs.length === 0) return;
    for (const { id } of jobs) await jobQueue.fail(queue, id, new Error('Connection lost'));
  }
}

async function signInWithUnfinishedImports({ importCount, byteCount }) {
  const phone = await signInPhone(server);
  const fields = { fileName: 'ride.fit', byteCount, createdAt: server.clock.now() };
  for (let index = 0; index < importCount; index += 1) {
    await insertImport(server.pool, { userId: phone.userId, importId: `waiting-${index}` }, fields);
  }
  return phone;
}

test('each import whose job uses up its retries finishes with a failed result', async () => {
  const phone = await signInPhone(server);
  const importIds = ['first-import', 'second-import'];
  for (const importId of importIds) await phone.upload(createFitFile(), { importId }).expect(202);

  await failAllAttempts(QUEUES.importUpload);
  await server.runJobs();

  for (const importId of importIds) {
    expect(await phone.getBody(`/v1/imports/${importId}`)).toMatchObject({
      status: 'finished',
      results: [{ fileName: 'ride.fit', outcome: 'failed', errorCode: 'internalError' }],
    });
  }
});

describe('an upload', () => {
  test('of a deleted ride is imported again', async () => {
    const phone = await signInPhone(server);
    const first = await phone.importFile(createFitFile());
    await phone.deleteActivity(first.results[0].activity.id).expect(200);

    const { results } = await phone.importFile(createFitFile());

    expect(results).toMatchObject([{ outcome: 'imported' }]);
  });

  test('is accepted behind 300 unfinished files of 3 MB', async () => {
    const phone = await signInWithUnfinishedImports({ importCount: 300, byteCount: 3_000_000 });

    expect((await phone.upload(createFitFile())).status).toBe(202);
  });

  test('is refused behind 500 unfinished imports', async () => {
    const phone = await signInWithUnfinishedImports({ importCount: 500, byteCount: 1 });

    expectError(await phone.upload(Buffer.from('ride')), 429, 'rateLimited', { retryAfterS: 60 });
  });

  test('that would exceed 1 GB of unfinished imports is refused before its body is sent', async () => {
    const { token } = await signInWithUnfinishedImports({
      importCount: 10,
      byteCount: 100 * 2 ** 20,
    });
    const request = sendHttpRequest(`${server.url}/v1/imports?importId=import-id&fileName=a.zip`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Length': 50 * 2 ** 20 },
    });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(429);
  });
});

import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { LIMITS } from '@peakward/training';
import { describe, expect, test, vi } from 'vitest';
import { deleteExpiredRows } from '../src/services/cleanUp.js';
import { runImport } from '../src/services/importJob.js';
import { DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import {
  createRide,
  createRideForSession,
  createSamples,
  findSession,
} from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { createFitFile, createZipFile } from './support/uploads.js';

const server = setUpTestServer();

const importId = 'import-id';
const TUESDAY = '2027-03-02';

function createArchive() {
  return createZipFile({
    'first.fit': createFitFile({ start: '2027-02-26T08:00:00Z' }),
    'empty.fit': Buffer.alloc(0),
    'second.fit': createFitFile({ start: '2027-02-27T08:00:00Z' }),
  });
}

describe('a file', () => {
  test('is queued by the request', async () => {
    const phone = await signInPhone(server);

    await phone
      .upload(createFitFile(), { importId })
      .expect(202, { id: importId, status: 'queued', totalCount: null, results: [] });
  });

  test('is reported with its activity and load', async () => {
    const { phone } = await onboardRider(server);

    const report = await phone.importFile(createFitFile(), { fileName: 'morning.fit' });

    expect(report).toMatchObject({ status: 'finished', totalCount: 1 });
    expect(report.results).toMatchObject([
      {
        fileName: 'morning.fit',
        outcome: 'imported',
        activity: { date: '2027-03-01', durationS: 3600, tss: 64 },
      },
    ]);
  });

  test('is imported before the rider has a plan', async () => {
    const phone = await signInPhone(server);

    await phone.importFile(createFitFile());

    expect(await phone.listActivities()).toMatchObject([{ source: 'file', hasSamples: true }]);
  });

  test('completes the session of its day', async () => {
    const { phone } = await onboardRider(server);
    server.clock.setDate(TUESDAY);

    const samples = createSamples({ powerW: 220 });
    await phone.importFile(createFitFile({ start: `${TUESDAY}T07:00:00Z`, samples }));

    expect(findSession((await phone.getState()).plan, TUESDAY).status).toBe('done');
  });

  test.each([
    ['emptyFile', Buffer.alloc(0)],
    ['truncatedFile', createFitFile().subarray(0, 2000)],
    ['unsupportedFormat', Buffer.from('date,hrv\n')],
    ['damagedArchive', Buffer.from('PK and nothing else')],
    ['activityInFuture', createFitFile({ start: '2027-03-05T08:00:00Z' })],
  ])('that fails with %s stores nothing', async (errorCode, content) => {
    const phone = await signInPhone(server);

    const { results } = await phone.importFile(content);

    expect(results).toMatchObject([{ outcome: 'failed', errorCode, activity: null }]);
    expect(await phone.listActivities()).toEqual([]);
  });

  test('is imported once when its request is repeated', async () => {
    const phone = await signInPhone(server);
    const report = await phone.importFile(createFitFile(), { importId });

    expect(await phone.importFile(createFitFile(), { importId })).toEqual(report);
  });

  test('is deleted from the database after its import', async () => {
    const phone = await signInPhone(server);

    await phone.importFile(createFitFile());

    expect((await server.pool.query('SELECT FROM upload_chunks')).rowCount).toBe(0);
  });

  test('has its report deleted after a week', async () => {
    const phone = await signInPhone(server);
    await phone.importFile(createFitFile(), { importId });
    server.clock.advance(8 * DAY_MS);

    await deleteExpiredRows(server.dependencies);

    expectError(await phone.request('get', `/v1/imports/${importId}`), 404, 'notFound');
  });
});

describe('the size limit', () => {
  test('of a single file is lower than that of an archive', async () => {
    const phone = await signInPhone(server);
    const maxBytes = LIMITS.activityFileBytes.max;

    expectError(await phone.upload(Buffer.alloc(maxBytes + 1)), 413, 'fileTooLarge', { maxBytes });
  });

  test('of an archive is reported before the body is sent', async () => {
    const { token } = await signInPhone(server);
    const request = sendHttpRequest(
      `${server.url}/v1/imports?importId=${importId}&fileName=a.zip`,
      {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Length': LIMITS.archiveBytes.max + 1,
        },
      },
    );

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });
});

describe('an archive', () => {
  test('has a result for each file, also after a bad one', async () => {
    const phone = await signInPhone(server);

    const { results } = await phone.importFile(await createArchive());

    expect(results.map(({ fileName, outcome }) => [fileName, outcome])).toEqual([
      ['first.fit', 'imported'],
      ['empty.fit', 'failed'],
      ['second.fit', 'imported'],
    ]);
  });

  test('resumes after the last file that an interrupted job stored', async () => {
    const phone = await signInPhone(server);
    await phone.upload(await createArchive(), { importId }).expect(202);
    const now = vi
      .fn(() => {
        throw new Error('Interrupted');
      })
      .mockImplementationOnce(server.clock.now);
    const interrupted = { ...server.dependencies, clock: { now } };
    await expect(runImport(interrupted, { userId: phone.userId, importId })).rejects.toThrow();
    expect((await phone.getBody(`/v1/imports/${importId}`)).results).toHaveLength(1);

    await server.runJobs();

    const { results } = await phone.getBody(`/v1/imports/${importId}`);
    expect(results.map(({ outcome }) => outcome)).toEqual(['imported', 'failed', 'imported']);
  });

  test('is imported once by two runs of its job at the same moment', async () => {
    const phone = await signInPhone(server);
    await phone.upload(await createArchive(), { importId }).expect(202);
    const key = { userId: phone.userId, importId };

    await Promise.all([runImport(server.dependencies, key), runImport(server.dependencies, key)]);

    const { results } = await phone.getBody(`/v1/imports/${importId}`);
    expect(results.map(({ outcome }) => outcome)).toEqual(['imported', 'failed', 'imported']);
  });
});

describe('a duplicate', () => {
  test('gives its samples to a stored summary', async () => {
    const { phone } = await onboardRider(server);
    await phone.saveActivity(createRide({ id: 'summary' }));

    const { results } = await phone.importFile(createFitFile());

    expect(results).toMatchObject([{ outcome: 'merged', activity: { id: 'summary' } }]);
    expect((await phone.getActivity('summary')).summary.avgPowerW).toBe(200);
  });

  test('that arrives at the same moment is merged, and the samples with power stay', async () => {
    const { phone } = await onboardRider(server);
    const samples = createSamples({ powerW: null, heartRateBpm: 140 });
    await phone.upload(createFitFile(), { importId: 'with-power' });
    await phone.upload(createFitFile({ samples }), { importId: 'without-power' });

    await Promise.all(
      ['with-power', 'without-power'].map((id) =>
        runImport(server.dependencies, { userId: phone.userId, importId: id }),
      ),
    );

    const activities = await phone.listActivities();
    expect(activities).toHaveLength(1);
    expect((await phone.getActivity(activities[0].id)).summary.avgPowerW).toBe(200);
  });
});

describe('a session that was marked done by hand', () => {
  async function onboardOnTuesday() {
    const { phone, plan } = await onboardRider(server);
    server.clock.setDate(TUESDAY);
    const session = findSession(plan, TUESDAY);
    const importRide = (durationS) => {
      const samples = createSamples({ durationS, powerW: 220 });
      return phone.importFile(createFitFile({ start: `${TUESDAY}T05:00:00Z`, samples }));
    };
    return { phone, session, importRide };
  }

  test('is replaced by the recording of that day', async () => {
    const { phone, session, importRide } = await onboardOnTuesday();
    await phone.saveActivity(createRideForSession(session));

    await importRide(3600);

    const { activities, plan } = await phone.getState();
    expect(activities).toMatchObject([{ source: 'file', sessionId: session.id }]);
    expect(plan.activityIdBySessionId[session.id]).toBe(activities[0].id);
  });

  test('does not count again when it arrives after the recording', async () => {
    const { phone, session, importRide } = await onboardOnTuesday();
    await importRide(3600);

    const { body } = await phone.saveActivity(createRideForSession(session));

    expect(body.activities).toMatchObject([{ source: 'file' }]);
  });

  test('stays beside a short commute', async () => {
    const { phone, session, importRide } = await onboardOnTuesday();
    await phone.saveActivity(createRideForSession(session));

    await importRide(900);

    expect(await phone.listActivities()).toMatchObject([{ source: 'manual' }, { source: 'file' }]);
  });
});

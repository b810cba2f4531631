import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import PgBoss from 'pg-boss';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../dev/inbox.js';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { spawnScript, startServerProcess } from '../dev/serverProcess.js';
import { parseConfig } from '../src/config.js';

let database;
let inbox;

beforeAll(async () => {
  database = await createScratchDatabase();
  inbox = await startInbox({ now: () => new Date() });
});

afterAll(async () => {
  await inbox.close();
  await database.drop();
});

async function startProductionServer() {
  const server = await startServerProcess({
    databaseUrl: database.databaseUrl,
    smtpUrl: inbox.smtpUrl,
  });
  onTestFinished(() => server.stop());
  const waitForLog = (isMatch) =>
    vi.waitUntil(() => server.logEntries.find(isMatch), { timeout: 20_000 });
  return { ...server, waitForLog, http: supertest(server.url) };
}

async function connectScheduler() {
  const boss = new PgBoss({
    connectionString: database.databaseUrl,
    schedule: false,
    supervise: false,
  });
  onTestFinished(() => boss.stop());
  return boss.start();
}

// Resolves once the server has the request's headers. The returned function sends the body.
async function beginCodeRequest(url, { agent, email }) {
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = createRequest(`${url}/v1/auth/codes`, { method: 'POST', agent, headers });
  await once(request, 'continue');
  return async function finishRequest() {
    const [response] = await once(request.end(JSON.stringify({ email })), 'response');
    await text(response);
    return response;
  };
}

describe('the production server', () => {
  test('starts as two processes on a new database, which share their state', async () => {
    const [first, second] = await Promise.all([startProductionServer(), startProductionServer()]);
    const email = 'rider@example.com';

    await first.http.post('/v1/auth/codes').send({ email }).expect(202);

    const body = { email, code: inbox.messages[0].code, timeZone: 'UTC', units: 'metric' };
    await second.http.post('/v1/auth/sessions').send(body).expect(201);
  });

  test('has no dev routes', async () => {
    const { http } = await startProductionServer();

    await http.get('/dev/riders').expect(404);
  });

  test("logs a request's path without its query", async () => {
    const { http, waitForLog } = await startProductionServer();

    await http.post('/v1/imports?fileName=private.fit').expect(401);

    expect((await waitForLog(({ req }) => req)).req.url).toBe('/v1/imports');
  });

  test('schedules its jobs', async () => {
    await startProductionServer();

    const schedules = await (await connectScheduler()).getSchedules();

    expect(schedules.map(({ name }) => name).sort()).toEqual([
      'clean-up',
      'daily-check',
      'purge-recovery',
      'refresh-purchases',
      'sync-all-connections',
    ]);
  });

  test('runs a queued daily check', async () => {
    const { waitForLog } = await startProductionServer();

    await (await connectScheduler()).send('daily-check', {});

    const entry = await waitForLog(({ job }) => job === 'daily-check');
    expect(entry).toMatchObject({ msg: 'Job finished', failedCount: 0 });
  });

  test('exits with 0 on SIGTERM', async () => {
    const { child, exitCode } = await startProductionServer();

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });

  test('answers a request that is in flight at SIGTERM', async () => {
    const { child, url, waitForLog } = await startProductionServer();
    const finishRequest = await beginCodeRequest(url, { agent: false, email: 'a@example.com' });

    child.kill('SIGTERM');
    await waitForLog(({ msg }) => msg === 'Server stopping');

    expect((await finishRequest()).statusCode).toBe(202);
  });

  test('closes a kept-alive connection that goes on sending after SIGTERM', async () => {
    const { child, url, waitForLog } = await startProductionServer();
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const finishRequest = await beginCodeRequest(url, { agent, email: 'b@example.com' });
    child.kill('SIGTERM');
    await waitForLog(({ msg }) => msg === 'Server stopping');
    await finishRequest();

    const [response] = await once(createRequest(`${url}/health`, { agent }).end(), 'response');

    expect(response.headers.connection).toBe('close');
  });

  test('names every invalid setting in one line, without its value', async () => {
    const { child, exitCode } = spawnScript('src/main.js', { SIGN_IN_SECRET: 'short-secret' });

    const output = await text(child.stderr);

    expect(output).toMatch(/^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*SIGN_IN_SECRET.*\n$/);
    expect(output).not.toContain('short-secret');
    expect(await exitCode).toBe(1);
  });
});

test('an empty variable counts as unset', () => {
  const config = parseConfig({
    DATABASE_URL: database.databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    SIGN_IN_SECRET: 's'.repeat(32),
    PORT: '',
    PUBLIC_URL: '',
  });

  expect(config).toMatchObject({ port: 4000, publicUrl: null });
});

test('the dev server reports an unreachable database in one line', async () => {
  const closedInbox = await startInbox({ now: () => new Date() });
  await closedInbox.close();
  const { host } = new URL(closedInbox.smtpUrl);

  const { child, exitCode } = spawnScript('dev/main.js', {
    DATABASE_URL: `postgres://postgres@${host}/peakward`,
  });

  expect(await text(child.stderr)).toMatch(/^Cannot use PostgreSQL at .*\n$/);
  expect(await exitCode).toBe(1);
});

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

const startServer = () =>
  startServerProcess({ databaseUrl: database.databaseUrl, smtpUrl: inbox.smtpUrl });

function waitForLog(servers, isMatch) {
  const findEntry = () => servers.flatMap(({ logEntries }) => logEntries).find(isMatch);
  return vi.waitUntil(findEntry, { timeout: 20_000 });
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

describe('two production processes that start together on a new database', () => {
  let servers;
  let http;

  beforeAll(async () => {
    servers = await Promise.all([startServer(), startServer()]);
    http = supertest(servers[0].url);
  });

  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  test('share their state', async () => {
    const email = 'rider@example.com';

    await http.post('/v1/auth/codes').send({ email }).expect(202);

    const body = { email, code: inbox.messages[0].code, timeZone: 'UTC', units: 'metric' };
    await supertest(servers[1].url).post('/v1/auth/sessions').send(body).expect(201);
  });

  test('have no dev routes', async () => {
    await http.get('/dev/riders').expect(404);
  });

  test("log a request's path without its query", async () => {
    await http.post('/v1/imports?fileName=private.fit').expect(401);

    const entry = await waitForLog(servers, ({ req }) => req?.url.startsWith('/v1/imports'));
    expect(entry.req.url).toBe('/v1/imports');
  });

  test('schedule their jobs', async () => {
    const schedules = await (await connectScheduler()).getSchedules();

    expect(schedules.map(({ name }) => name).sort()).toEqual([
      'clean-up',
      'daily-check',
      'purge-recovery',
      'refresh-purchases',
      'sync-all-connections',
    ]);
  });

  test('run a queued daily check', async () => {
    await (await connectScheduler()).send('daily-check', {});

    const entry = await waitForLog(servers, ({ job }) => job === 'daily-check');
    expect(entry).toMatchObject({ msg: 'Job finished', failedCount: 0 });
  });
});

describe('a production server that gets SIGTERM during a request', () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  let server;
  let inFlightResponse;
  let nextResponse;

  beforeAll(async () => {
    server = await startServer();
    const finishRequest = await beginCodeRequest(server.url, { agent, email: 'a@example.com' });
    server.child.kill('SIGTERM');
    await waitForLog([server], ({ msg }) => msg === 'Server stopping');
    inFlightResponse = await finishRequest();
    [nextResponse] = await once(createRequest(`${server.url}/health`, { agent }).end(), 'response');
  });

  afterAll(() => server.stop());

  test('answers that request', () => {
    expect(inFlightResponse.statusCode).toBe(202);
  });

  test('closes its kept-alive connection at the next request', () => {
    expect(nextResponse.headers.connection).toBe('close');
  });
});

test('the production server names every invalid setting in one line, without its value', async () => {
  const { child, exitCode } = spawnScript('src/main.js', { SIGN_IN_SECRET: 'short-secret' });

  const output = await text(child.stderr);

  expect(output).toMatch(/^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*SIGN_IN_SECRET.*\n$/);
  expect(output).not.toContain('short-secret');
  expect(await exitCode).toBe(1);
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

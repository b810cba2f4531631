import { text } from 'node:stream/consumers';
import PgBoss from 'pg-boss';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../dev/inbox.js';
import { createScratchDatabase } from '../dev/scratchDatabase.js';
import { spawnScript, startServerProcess } from '../dev/serverProcess.js';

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
  onTestFinished(server.stop);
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

  test('names every invalid setting in one line, without its value', async () => {
    const { child, exitCode } = spawnScript('src/main.js', { SIGN_IN_SECRET: 'short-secret' });

    const output = await text(child.stderr);

    expect(output).toMatch(/^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*SIGN_IN_SECRET.*\n$/);
    expect(output).not.toContain('short-secret');
    expect(await exitCode).toBe(1);
  });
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

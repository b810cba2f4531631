import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PgBoss from 'pg-boss';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../dev/inbox.js';
import { createScratchDatabase } from '../dev/scratchDatabase.js';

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

function spawnScript(path, environment) {
  const file = fileURLToPath(new URL(path, import.meta.url));
  const child = spawn(process.execPath, [file], { env: environment });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  return { child, exitCode };
}

async function startProductionServer() {
  const { child, exitCode } = spawnScript('../src/main.js', {
    DATABASE_URL: database.databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    SIGN_IN_SECRET: 's'.repeat(32),
    PORT: '0',
  });
  const entries = [];
  createInterface({ input: child.stdout }).on('line', (line) => entries.push(JSON.parse(line)));
  const waitForLog = (isMatch) => vi.waitUntil(() => entries.find(isMatch), { timeout: 20_000 });

  const { port } = await waitForLog(({ msg }) => msg === 'Server listening');
  return { child, exitCode, waitForLog, http: supertest(`http://127.0.0.1:${port}`) };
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
    const { child, exitCode } = spawnScript('../src/main.js', { SIGN_IN_SECRET: 'short-secret' });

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

  const { child, exitCode } = spawnScript('../dev/main.js', {
    DATABASE_URL: `postgres://postgres@${host}/peakward`,
  });

  expect(await text(child.stderr)).toMatch(/^Cannot use PostgreSQL at .*\n$/);
  expect(await exitCode).toBe(1);
});

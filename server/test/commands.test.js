import { replanSessions } from '@peakward/training';
import { describe, expect, test, vi } from 'vitest';
import { lockUser } from '../src/repositories/users.js';
import { expectError } from './support/assertions.js';
import { createSkipTrigger, PLAN_START_DATE, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function onboardWithSkipCommand(options) {
  const { phone, planId, plan } = await onboardRider(server, options);
  const trigger = createSkipTrigger(plan, '2027-03-04');
  const sendSkip = (command) =>
    phone.sendTrigger(planId, trigger, { commandId: 'skip-thursday', ...command });
  const listVersions = async () => (await phone.listVersions(planId)).versions;
  return { phone, planId, plan, sendSkip, listVersions };
}

// Holds a lock while `interrupt` runs, so that a request stops at a known step.
async function runWhileLocked(acquireLock, interrupt) {
  const client = await server.pool.connect();
  try {
    await client.query('BEGIN');
    await acquireLock(client);
    await interrupt();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

function waitForBlockedBackendPid() {
  return vi.waitUntil(
    async () => {
      const { rows } = await server.pool.query(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows[0]?.pid;
    },
    { timeout: 5000 },
  );
}

describe('a command applies once', () => {
  test('when it is sent twice', async () => {
    const { sendSkip, listVersions } = await onboardWithSkipCommand();
    const first = await sendSkip().expect(200);

    await sendSkip().expect(200, first.body);

    expect(await listVersions()).toHaveLength(2);
  });

  test('when it is sent concurrently', async () => {
    const { sendSkip, listVersions } = await onboardWithSkipCommand();

    await Promise.all(Array.from({ length: 12 }, () => sendSkip().expect(200)));

    expect(await listVersions()).toHaveLength(2);
  });

  test('when the phone disconnects mid-request and retries', async () => {
    const { phone, sendSkip, listVersions } = await onboardWithSkipCommand();
    await runWhileLocked(
      (client) => lockUser(client, phone.userId),
      async () => {
        const request = sendSkip();
        const aborted = expect(request).rejects.toThrow('Aborted');
        await waitForBlockedBackendPid();
        request.abort();
        await aborted;
      },
    );

    await sendSkip().expect(200);

    expect(await listVersions()).toHaveLength(2);
  });

  test('when the database connection is lost after the plan was written', async () => {
    const { sendSkip, listVersions } = await onboardWithSkipCommand();
    await runWhileLocked(
      (client) => client.query('LOCK TABLE commands IN SHARE MODE'),
      async () => {
        const terminateBackend = (pid) =>
          server.pool.query('SELECT pg_terminate_backend($1)', [pid]);
        await Promise.all([
          sendSkip().expect(500),
          waitForBlockedBackendPid().then(terminateBackend),
        ]);
      },
    );

    await sendSkip().expect(200);

    expect(await listVersions()).toHaveLength(2);
  });
});

describe('a repeated command', () => {
  test('returns the current state, and does not undo a later command', async () => {
    const phone = await signInPhone(server);
    await phone.updateProfile({ ftpW: 200 }, { commandId: 'first-update' });
    await phone.updateProfile({ ftpW: 260 });

    const { body } = await phone.updateProfile({ ftpW: 200 }, { commandId: 'first-update' });

    expect(body.user.ftpW).toBe(260);
  });

  test('is refused as it was the first time, even when it has become possible', async () => {
    const { phone, sendSkip } = await onboardWithSkipCommand({ isFree: true });
    await sendSkip().expect(402);
    await phone.startTrial().expect(200);

    expectError(await sendSkip(), 402, 'subscriptionRequired');
  });
});

describe("a command's date", () => {
  test.each([
    ['is raisedOn for a late command', '2027-03-02', '2027-03-02'],
    ["is not the rider's tomorrow", '2027-03-04', '2027-03-03'],
    ['is not years ahead', '2030-01-01', '2027-03-03'],
    ["is not before the previous command's", '2027-02-01', PLAN_START_DATE],
  ])('%s', async (_name, raisedOn, expectedDate) => {
    const { sendSkip, listVersions } = await onboardWithSkipCommand();
    server.clock.setDate('2027-03-03');

    await sendSkip({ raisedOn }).expect(200);

    expect((await listVersions())[0].appliedOn).toBe(expectedDate);
  });

  test('may be tomorrow for a clock that is a few minutes fast', async () => {
    const { sendSkip, listVersions } = await onboardWithSkipCommand();
    server.clock.setInstant('2027-03-01T23:57:00Z');

    await sendSkip({ raisedOn: '2027-03-02' }).expect(200);

    expect((await listVersions())[0].appliedOn).toBe('2027-03-02');
  });

  test('follows a rider who flies back a day over the date line', async () => {
    const { phone, sendSkip, listVersions } = await onboardWithSkipCommand({
      timeZone: 'Pacific/Auckland',
    });
    await phone.updateProfile({ timeZone: 'Pacific/Honolulu' }, { raisedOn: '2027-03-01' });

    await sendSkip({ raisedOn: '2027-03-01' }).expect(200);

    expect(await listVersions()).toMatchObject([
      { appliedOn: '2027-03-01' },
      { appliedOn: '2027-03-02' },
    ]);
  });

  test('is at most a day before the rider signed up', async () => {
    const phone = await signInPhone(server);

    const { body } = await phone.createPlan(SETTINGS, { raisedOn: '1970-01-01' }).expect(200);

    expect(body.plan.startDate).toBe('2027-02-28');
  });
});

test('two phones that replanned offline converge on both changes, in order of arrival', async () => {
  const { phone, planId, plan } = await onboardRider(server);
  const otherPhone = await signInPhone(server);
  const skip = createSkipTrigger(plan, '2027-03-04');
  const timeOff = { type: 'addTimeOff', startDate: '2027-03-05', dayCount: 3 };

  await phone.sendTrigger(planId, skip).expect(200);
  await otherPhone.sendTrigger(planId, timeOff).expect(200);

  const context = { today: PLAN_START_DATE, activities: [] };
  const expected = replanSessions(replanSessions(plan, skip, context).plan, timeOff, context).plan;
  expect((await phone.getState()).plan).toEqual(expected);
  expect((await otherPhone.getState()).plan).toEqual(expected);
});

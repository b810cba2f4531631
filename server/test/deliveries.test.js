import { describe, expect, test, vi } from 'vitest';
import { expectError } from './support/assertions.js';
import {
  createRideForSession,
  createSkipTrigger,
  findSession,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const TUESDAY = '2027-03-02';

async function onboardLinked(providerIds = ['bikeComputerA']) {
  const rider = await onboardRider(server);
  for (const providerId of providerIds) {
    vi.spyOn(server.providers[providerId], 'listActivities').mockResolvedValue({
      activities: [],
      nextCursor: null,
    });
    await rider.phone.linkProvider(providerId);
  }
  await server.runJobs();
  return {
    ...rider,
    session: findSession(rider.plan, TUESDAY),
    device: server.providers.bikeComputerA,
  };
}

async function onboardAndSend() {
  const rider = await onboardLinked();
  await rider.phone.sendSession(rider.planId, rider.session.id).expect(200);
  await server.runJobs();
  return rider;
}

async function getStatus(phone, date) {
  return findSession((await phone.getState()).plan, date).status;
}

describe('sending a session', () => {
  test('marks it sent without a new version', async () => {
    const { phone, planId, plan, session } = await onboardLinked();

    const { body } = await phone.sendSession(planId, session.id).expect(200);

    expect(findSession(body.plan, TUESDAY)).toEqual({ ...session, status: 'sent' });
    expect(body.plan.version).toBe(plan.version);
  });

  test('gives its steps to every provider that accepts sessions', async () => {
    const providerIds = ['bikeComputerA', 'bikeComputerB', 'analysisSite'];
    const { phone, planId, session } = await onboardLinked(providerIds);

    await phone.sendSession(planId, session.id).expect(200);

    const stepCounts = providerIds.map((id) =>
      server.providers[id].listSessions().map(({ workout }) => workout.steps.length),
    );
    expect(stepCounts).toEqual([[session.intervals.length], [session.intervals.length], []]);
  });

  test('needs a provider that accepts sessions', async () => {
    const { phone, planId, session } = await onboardLinked(['analysisSite']);

    expectError(await phone.sendSession(planId, session.id), 409, 'noDeviceLinked');
  });

  test('is refused once it was skipped', async () => {
    const { phone, planId, plan, session } = await onboardLinked();
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY)).expect(200);

    expectError(await phone.sendSession(planId, session.id), 409, 'sessionNotRideable');
  });

  test.each(['failing', 'expired'])('leaves it planned when the provider is %s', async (mode) => {
    const { phone, planId, session, device } = await onboardLinked();
    device.mode = mode;

    expectError(await phone.sendSession(planId, session.id), 503, 'providerUnavailable');
    expect(await getStatus(phone, TUESDAY)).toBe('planned');
  });

  test('retries a provider that failed while another accepted it', async () => {
    const { phone, planId, session, device } = await onboardLinked([
      'bikeComputerA',
      'bikeComputerB',
    ]);
    device.mode = 'failing';
    await phone.sendSession(planId, session.id).expect(200);
    device.mode = 'working';

    await server.runJobs();

    expect(device.listSessions()).toHaveLength(1);
  });
});

describe('a sent session', () => {
  test('is sent again, and stays sent, when it is moved', async () => {
    const { phone, planId, session, device } = await onboardAndSend();

    const trigger = { type: 'moveSession', sessionId: session.id, date: '2027-03-01' };
    await phone.sendTrigger(planId, trigger).expect(200);
    await server.runJobs();

    expect(device.listSessions()).toMatchObject([{ date: '2027-03-01' }]);
    expect(await getStatus(phone, '2027-03-01')).toBe('sent');
  });

  test('is sent again with new targets when the FTP changes', async () => {
    const { phone, device } = await onboardAndSend();
    const [before] = device.listSessions();

    await phone.updateProfile({ ftpW: 300 });
    await server.runJobs();

    expect(device.listSessions()).toMatchObject([{ id: before.id }]);
    expect(device.listSessions()[0].workout.steps).not.toEqual(before.workout.steps);
  });

  test('is not sent again, and is no change, when another session is skipped', async () => {
    const { phone, planId, plan, device } = await onboardAndSend();
    const sendSession = vi.spyOn(device, 'sendSession');

    await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-07')).expect(200);
    await server.runJobs();

    expect(sendSession).not.toHaveBeenCalled();
    const { changes } = await phone.getVersion(planId, 2);
    expect(changes.map(({ date }) => date)).not.toContain(TUESDAY);
  });

  test('is removed when it is skipped', async () => {
    const { phone, planId, plan, device } = await onboardAndSend();

    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY));
    await server.runJobs();

    expect(device.listSessions()).toEqual([]);
  });

  test('is sent again when the skip is undone', async () => {
    const { phone, planId, plan, device } = await onboardAndSend();
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY), {
      commandId: 'skip-command',
    });
    await server.runJobs();

    await phone.sendTrigger(planId, { type: 'restoreVersion', undoneCommandId: 'skip-command' });
    await server.runJobs();

    expect(device.listSessions()).toMatchObject([{ date: TUESDAY }]);
    expect(await getStatus(phone, TUESDAY)).toBe('sent');
  });

  test('is removed by a new plan', async () => {
    const { phone, device } = await onboardAndSend();

    await phone.createPlan(SETTINGS).expect(200);
    await server.runJobs();

    expect(device.listSessions()).toEqual([]);
    expect(await getStatus(phone, TUESDAY)).toBe('planned');
  });

  test('stays at the provider once it is done', async () => {
    const { phone, session, device } = await onboardAndSend();
    server.clock.setDate(TUESDAY);

    await phone.saveActivity(createRideForSession(session));
    await server.runJobs();

    expect(device.listSessions()).toHaveLength(1);
    expect(await getStatus(phone, TUESDAY)).toBe('done');
  });

  test('is removed after a retry when the provider was down', async () => {
    const { phone, planId, plan, device } = await onboardAndSend();
    device.mode = 'failing';
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY));
    await server.runJobs();
    device.mode = 'working';

    await server.runRetries();

    expect(device.listSessions()).toEqual([]);
  });

  test('is planned again when its provider is unlinked', async () => {
    const { phone } = await onboardAndSend();

    await phone.request('delete', '/v1/connections/bikeComputerA').expect(200);

    expect(await getStatus(phone, TUESDAY)).toBe('planned');
  });
});

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { findSession, SETTINGS } from './support/fixtures.js';
import {
  acceptInvite,
  createGroupRide,
  openLiveRide,
  openLobby,
  openSocket,
  startSocketServer,
  TICK,
} from './support/groupRides.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

// The audit of the sockets runs on an interval.
beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());
const startAudit = () => vi.runOnlyPendingTimers();

const hasRiderCount = (riderCount) => (ride) => ride.riders.length === riderCount;
const deleteUser = (phone) => server.pool.query('DELETE FROM users WHERE id = $1', [phone.userId]);

describe('access', () => {
  test.each([undefined, 'unknown', 42])('a socket with the token %s is refused', async (token) => {
    const client = openSocket(await startSocketServer(server), token);

    expect((await client.waitForEvent('connect_error')).data.code).toBe('unauthorized');
  });

  test("the ride's id does not admit a rider without an invite", async () => {
    const { url, ride } = await openLobby(server);
    const nonMember = openSocket(url, (await signInPhone(server)).token);

    expect((await nonMember.send('join', { rideId: ride.id })).error.code).toBe('notFound');
  });

  test('a socket is disconnected when its rider signs out', async () => {
    const { guest } = await openLobby(server);

    await guest.phone.request('delete', '/v1/auth/sessions/current').expect(204);
    startAudit();

    expect(await guest.waitForEvent('disconnect')).toBe('io server disconnect');
  });

  test("a socket is disconnected when its rider's account is deleted", async () => {
    const { guest } = await openLobby(server);

    await deleteUser(guest.phone);
    startAudit();

    expect(await guest.waitForEvent('disconnect')).toBe('io server disconnect');
  });

  test('a rider who has moved to another ride gets no more ticks', async () => {
    const { host, guest } = await openLiveRide(server);
    const { body } = await createGroupRide(await signInPhone(server));
    await acceptInvite(guest.phone, body.ride.inviteCode, { leavesCurrentRide: true });
    startAudit();
    await guest.waitForEvent('lobby:update', hasRiderCount(1));

    await host.send('tick', TICK);
    // Its answer would arrive after the host's tick.
    await guest.send('tick', TICK);

    expect(guest.listEvents('tick')).toEqual([]);
  });

  test('the 21st event in 5 seconds is refused', async () => {
    const client = openSocket(await startSocketServer(server), (await signInPhone(server)).token);
    for (let attempt = 0; attempt < 20; attempt += 1) await client.send('leave');

    expect((await client.send('leave')).error.code).toBe('rateLimited');
  });
});

describe('the host', () => {
  test.each(['start', 'end', 'lobby:update'])('is the only one who may send %s', async (name) => {
    const { guest } = await openLobby(server);

    expect((await guest.send(name)).error.code).toBe('hostOnly');
  });

  test.each([
    ['start', 'live'],
    ['end', 'ended'],
  ])('sends %s to everyone', async (name, state) => {
    const { host, guest } = await openLobby(server);

    await host.send(name);

    expect(await guest.waitForEvent(name)).toMatchObject({ state });
  });

  test('chooses the session', async () => {
    const { host, guest } = await openLobby(server);
    const { planId, plan } = (await host.phone.createPlan(SETTINGS)).body;
    const { id: sessionId, intervals } = findSession(plan, '2027-03-02');

    await host.send('lobby:update', { session: { planId, sessionId } });

    const ride = await guest.waitForEvent('lobby:update', ({ session }) => session);
    expect(ride.session.intervals).toEqual(intervals);
  });

  test('cannot change the settings after the start', async () => {
    const { host } = await openLiveRide(server);

    const { error } = await host.send('lobby:update', { hasRubberBand: false });

    expect(error.code).toBe('groupRideStarted');
  });

  test('cannot start an ended ride', async () => {
    const { host } = await openLobby(server);
    await host.send('end');

    expect((await host.send('start')).error.code).toBe('groupRideEnded');
  });

  test.each([
    ['leaves', (host) => host.send('leave')],
    ['is deleted', (host) => deleteUser(host.phone).then(startAudit)],
  ])('who %s hands the live ride to the next rider', async (_name, removeHost) => {
    const { host, guest } = await openLiveRide(server);

    await removeHost(host);

    expect(await guest.waitForEvent('lobby:update', hasRiderCount(1))).toMatchObject({
      state: 'live',
      riders: [{ id: guest.riderId, isHost: true }],
    });
    expect(await guest.send('tick', TICK)).toEqual({});
  });
});

describe('a display name', () => {
  test('is shown to the others, trimmed', async () => {
    const { host, guest } = await openLobby(server);

    await guest.send('rename', { displayName: ' Zoë <b> ' });

    const ride = await host.waitForEvent('lobby:update', ({ riders }) => riders[1].displayName);
    expect(ride.riders[1].displayName).toBe('Zoë <b>');
  });

  test('is remembered for the next ride', async () => {
    const { guest } = await openLobby(server);
    await guest.send('rename', { displayName: 'Zoë' });
    await guest.send('leave');

    const { body } = await createGroupRide(guest.phone);

    expect(body.ride.riders).toMatchObject([{ displayName: 'Zoë' }]);
  });

  test.each(['  ', 'x'.repeat(81), 'a\u0000b'])('%j is refused', async (displayName) => {
    const { guest } = await openLobby(server);

    expect((await guest.send('rename', { displayName })).error.code).toBe('invalidRequest');
  });
});

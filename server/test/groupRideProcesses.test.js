import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startServerProcess } from '../dev/serverProcess.js';
import { SECOND_MS } from '../src/time.js';
import { acceptInvite, createGroupRide, openSocket, TICK } from './support/groupRides.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const getDatabaseUrl = () => server.pool.options.connectionString;

async function startProcess(port) {
  const child = await startServerProcess({ databaseUrl: getDatabaseUrl(), port });
  onTestFinished(() => child.stop());
  return child;
}

// Like the app, each rider joins again after every connection.
async function connectRider(url, phone, rideId) {
  const client = openSocket(url, phone.token);
  client.socket.on('connect', () => client.send('join', { rideId }));
  await once(client.socket, 'connect');
  const { data } = await client.send('join', { rideId });
  return { ...client, riderId: data.riderId };
}

async function startRide(hostUrl, guestUrl) {
  // The processes run on the system's clock.
  server.clock.setInstant(new Date().toISOString());
  const hostPhone = await signInPhone(server, { email: 'host@example.com' });
  const guestPhone = await signInPhone(server, { email: 'guest@example.com' });
  const { ride } = (await createGroupRide(hostPhone)).body;
  await acceptInvite(guestPhone, ride.inviteCode);
  const host = await connectRider(hostUrl, hostPhone, ride.id);
  const guest = await connectRider(guestUrl, guestPhone, ride.id);
  await host.send('start');
  return { host, guest };
}

// Ticks once a second at 10 m/s, until the receiver gets one of these ticks.
function deliverTick(sender, receiver) {
  const tickCount = receiver.listEvents('tick').length;
  const startMs = Date.now();
  return vi.waitUntil(
    () => {
      const distanceM = 100 + (Date.now() - startMs) / 100;
      if (sender.socket.connected) sender.socket.emit('tick', { ...TICK, distanceM });
      return receiver.listEvents('tick')[tickCount];
    },
    { interval: SECOND_MS, timeout: 20 * SECOND_MS },
  );
}

describe('on two processes', () => {
  let first;
  let second;

  beforeAll(async () => {
    const databaseUrl = getDatabaseUrl();
    [first, second] = await Promise.all([
      startServerProcess({ databaseUrl }),
      startServerProcess({ databaseUrl }),
    ]);
  });

  afterAll(() => Promise.all([first.stop(), second.stop()]));

  test('riders share one ride', async () => {
    const { host, guest } = await startRide(first.url, second.url);
    await guest.waitForEvent('start');

    await host.send('tick', TICK);
    await guest.send('tick', { ...TICK, speedKmh: 26 });

    const isFromRider = (rider) => (tick) => tick.riderId === rider.riderId;
    expect(await guest.waitForEvent('tick', isFromRider(host))).toMatchObject({ speedKmh: 36 });
    expect((await host.waitForEvent('tick', isFromRider(guest))).speedKmh).toBeGreaterThan(26);
  });

  test('ticks arrive again after the LISTEN connections were lost', async () => {
    const { host, guest } = await startRide(first.url, second.url);

    const { rowCount } = await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );

    expect(rowCount).toBe(2);
    expect((await deliverTick(host, guest)).riderId).toBe(host.riderId);
  });
});

test('a process with connected riders exits with 0 on SIGTERM', async () => {
  const child = await startProcess();
  const { host } = await startRide(child.url, child.url);
  host.socket.emit('tick', TICK);

  expect(await child.stop()).toBe(0);
});

test.each(['SIGTERM', 'SIGKILL'])('a ride goes on after %s and a restart', async (signal) => {
  const child = await startProcess();
  const { host, guest } = await startRide(child.url, child.url);
  await host.send('tick', TICK);
  await guest.waitForEvent('tick');

  await child.stop(signal);
  await startProcess(child.port);

  expect((await deliverTick(host, guest)).positionM).toBeGreaterThan(0);
});

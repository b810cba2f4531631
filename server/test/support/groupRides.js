import { once } from 'node:events';
import { createServer } from 'node:http';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { startRealtime } from '../../src/realtime/startRealtime.js';
import { signInPhone } from './phone.js';

/** @import { TestServer } from './testServer.js' */

const EVENT_TIMEOUT_MS = 15_000;
const RECONNECTION_DELAY_MS = 200;

/** A rider at 200 W and 36 km/h, which is 10 m/s. */
export const TICK = { powerW: 200, effortPctFtp: 80, speedKmh: 36, distanceM: 0 };

/**
 * @param {TestServer} server
 * @returns {Promise<string>} The address of a Socket.IO server that lasts for one test.
 */
export async function startSocketServer(server) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const realtime = await startRealtime(server.dependencies, httpServer);
  onTestFinished(realtime.close);
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/**
 * @param {string} url
 * @param {unknown} token
 * @returns {object} A client that records the events that it receives.
 */
export function openSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RECONNECTION_DELAY_MS,
    reconnectionDelayMax: RECONNECTION_DELAY_MS,
  });
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  for (const name of ['connect_error', 'disconnect']) {
    socket.on(name, (payload) => events.push({ name, payload }));
  }
  const listEvents = (name) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);

  return {
    socket,
    listEvents,
    send: (name, payload = {}) => socket.emitWithAck(name, payload),
    waitForEvent: (name, isMatch = () => true) =>
      vi.waitUntil(() => listEvents(name).find(isMatch), { timeout: EVENT_TIMEOUT_MS }),
  };
}

/**
 * @param {object} phone
 * @param {object | null} [session]
 * @returns {import('supertest').Test}
 */
export function createGroupRide(phone, session = null) {
  return phone.request('post', '/v1/group-rides').send({ session });
}

/**
 * @param {object} phone
 * @param {string} inviteCode
 * @param {{ leavesCurrentRide?: boolean }} [options]
 * @returns {import('supertest').Test}
 */
export function acceptInvite(phone, inviteCode, options) {
  return phone.request('post', '/v1/group-rides/riders').send({ inviteCode, ...options });
}

/**
 * @param {TestServer} server
 * @returns {Promise<{ ride: object, host: object, guest: object, url: string }>} A lobby whose two
 *   riders are connected. Each has `phone`, `riderId` and the fields of `openSocket`.
 */
export async function openLobby(server) {
  const url = await startSocketServer(server);
  const hostPhone = await signInPhone(server, { email: 'host@example.com' });
  const guestPhone = await signInPhone(server, { email: 'guest@example.com' });
  const { ride } = (await createGroupRide(hostPhone).expect(200)).body;
  await acceptInvite(guestPhone, ride.inviteCode).expect(200);

  async function connectRider(phone) {
    const client = openSocket(url, phone.token);
    const { data } = await client.send('join', { rideId: ride.id });
    return { ...client, phone, riderId: data.riderId };
  }
  return { url, ride, host: await connectRider(hostPhone), guest: await connectRider(guestPhone) };
}

/**
 * @param {TestServer} server
 * @returns {ReturnType<typeof openLobby>} After the host's start.
 */
export async function openLiveRide(server) {
  const lobby = await openLobby(server);
  await lobby.host.send('start');
  return lobby;
}

import { io } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from '../api/baseApi';
import { createSnapshotStore } from '../bluetooth/snapshotStore';

const FIRST_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 8000;

/**
 * @typedef {object} GroupSnapshot
 * @property {'connecting' | 'connected' | 'reconnecting' | 'removed'} status `removed` is final:
 *   the rider has left the ride, perhaps on another phone.
 * @property {import('../api').Schemas['GroupRide'] | null} ride
 * @property {string | null} riderId
 * @property {Record<string, import('./standings').RoadTick>} tickByRiderId As of the rider's own
 *   latest tick, so that the road is drawn once a second however many riders there are.
 */

/**
 * @typedef {object} GroupConnection
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => GroupSnapshot} getSnapshot
 * @property {(token: string) => void} connect
 * @property {() => Promise<void>} disconnect Waits for the answers to what was sent.
 * @property {(name: string, payload?: object) => Promise<object>} send Rejects with an `ApiError`.
 * @property {(tick: object) => void} sendTick Dropped without a connection, as the next replaces it.
 */

/**
 * @param {GroupSnapshot} snapshot
 * @returns {boolean} The ride has ended, or goes on without this rider.
 */
export function isGroupRideOver({ status, ride }) {
  return status === 'removed' || ride?.state === 'ended';
}

/**
 * One rider's socket to one group ride. It reconnects with backoff and rejoins by the ride's id.
 *
 * @param {{ baseUrl: string, rideId: string }} options
 * @returns {GroupConnection}
 */
export function createGroupConnection({ baseUrl, rideId }) {
  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const state = { status: 'connecting', ride: null, riderId: null, tickByRiderId: {} };
  const { subscribe, getSnapshot, publish } = createSnapshotStore(() => ({ ...state }));
  const latestTickByRiderId = {};
  let isEnabled = false;
  let retryTimer = null;
  let lastRequest = null;

  function updateState(changes) {
    if (state.status === 'removed') return;
    Object.assign(state, changes);
    publish();
  }

  async function sendRequest(name, payload) {
    if (!socket.connected) throw { code: 'offline', facts: {} };
    const { data, error } = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, payload)
      .catch(() => ({ error: { code: socket.connected ? 'timeout' : 'offline', facts: {} } }));
    if (error) throw error;
    return data;
  }

  function receiveRide(ride) {
    // Two server processes may deliver their updates out of order.
    if (ride.revision < state.ride?.revision) return;
    const isRemoved = state.riderId !== null && !ride.riders.some(({ id }) => id === state.riderId);
    updateState(isRemoved ? { status: 'removed' } : { ride });
  }

  function receiveTick(tick) {
    latestTickByRiderId[tick.riderId] = tick;
    if (tick.riderId === state.riderId) updateState({ tickByRiderId: { ...latestTickByRiderId } });
  }

  // Socket.IO retries a lost transport by itself, but not a refusal by the server.
  function retryLater() {
    updateState({ status: 'reconnecting' });
    clearTimeout(retryTimer);
    if (!isEnabled) return;
    retryTimer = setTimeout(() => {
      if (socket.connected) joinRide();
      else if (!socket.active) socket.connect();
    }, MAX_RECONNECTION_DELAY_MS);
  }

  async function joinRide() {
    clearTimeout(retryTimer);
    try {
      const { riderId, ride } = await sendRequest('join', { rideId });
      receiveRide(ride);
      updateState({ status: 'connected', riderId });
    } catch (error) {
      if (error.code === 'notFound') updateState({ status: 'removed' });
      else retryLater();
    }
  }

  socket.on('connect', joinRide);
  socket.on('connect_error', retryLater);
  socket.on('disconnect', retryLater);
  socket.on('tick', receiveTick);
  for (const name of ['lobby:update', 'start', 'end']) socket.on(name, receiveRide);

  return {
    subscribe,
    getSnapshot,
    connect(token) {
      isEnabled = true;
      socket.auth = { token };
      socket.connect();
    },
    async disconnect() {
      isEnabled = false;
      clearTimeout(retryTimer);
      await Promise.allSettled([lastRequest]);
      if (!isEnabled) socket.disconnect();
    },
    send(name, payload = {}) {
      lastRequest = sendRequest(name, payload);
      return lastRequest;
    },
    sendTick(tick) {
      if (state.status === 'connected' && state.ride.state === 'live') socket.emit('tick', tick);
    },
  };
}

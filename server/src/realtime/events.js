import { z } from 'zod';
import { ApiError } from '../errors.js';
import { joinSchema, renameSchema, settingsSchema, tickSchema } from '../schemas/groupRide.js';
import {
  changeSettings,
  endRide,
  getMembership,
  leaveRide,
  renameRider,
  startRide,
} from '../services/groupRides.js';

/**
 * @typedef {import('../types.js').Dependencies & {
 *   relayTick: ReturnType<typeof import('./tickRelay.js').createTickRelay>
 * }} SocketDependencies
 */

/**
 * `socket.data` holds `token` and `userId`, and after `join` also `rideId` and `riderId`. A ride's
 * room is named by its id.
 *
 * @typedef {object} SocketEvent
 * @property {string} name
 * @property {z.ZodType} schema
 * @property {boolean} [skipsTokenCheck] Leaves a revoked token to the audit.
 * @property {(
 *   dependencies: SocketDependencies, socket: import('socket.io').Socket, payload: object
 * ) => Promise<object | void>} handle Its result is acknowledged as `data`.
 */

const emptySchema = z.object({});

function getRiderKey({ data: { userId, rideId } }) {
  if (!rideId) throw new ApiError('notFound');
  return { userId, rideId };
}

/**
 * @param {import('socket.io').Socket} socket
 * @returns {void}
 */
export function leaveRoom(socket) {
  if (socket.data.rideId) socket.leave(socket.data.rideId);
  Object.assign(socket.data, { rideId: null, riderId: null });
}

async function handleJoin(dependencies, socket, { rideId }) {
  const key = { userId: socket.data.userId, rideId };
  const { riderId } = await getMembership(dependencies, key);
  leaveRoom(socket);
  socket.join(rideId);
  Object.assign(socket.data, { rideId, riderId });

  // Read again, because a change between the first read and entering the room was not received.
  const membership = await getMembership(dependencies, key);
  socket.to(rideId).emit('lobby:update', membership.ride);
  return membership;
}

async function handleLeave(dependencies, socket) {
  const ride = await leaveRide(dependencies, getRiderKey(socket));
  leaveRoom(socket);
  socket.nsp.to(ride.id).emit('lobby:update', ride);
}

async function handleTick({ relayTick }, socket, tick) {
  await relayTick({ ...getRiderKey(socket), tick });
}

function createChangeHandler(changeRide, broadcastName) {
  return async (dependencies, socket, payload) => {
    const ride = await changeRide(dependencies, getRiderKey(socket), payload);
    socket.nsp.to(ride.id).emit(broadcastName, ride);
  };
}

/** @type {SocketEvent[]} */
export const SOCKET_EVENTS = [
  { name: 'join', schema: joinSchema, handle: handleJoin },
  {
    name: 'lobby:update',
    schema: settingsSchema,
    handle: createChangeHandler(changeSettings, 'lobby:update'),
  },
  {
    name: 'rename',
    schema: renameSchema,
    handle: createChangeHandler(renameRider, 'lobby:update'),
  },
  { name: 'start', schema: emptySchema, handle: createChangeHandler(startRide, 'start') },
  { name: 'tick', schema: tickSchema, skipsTokenCheck: true, handle: handleTick },
  { name: 'leave', schema: emptySchema, handle: handleLeave },
  { name: 'end', schema: emptySchema, handle: createChangeHandler(endRide, 'end') },
];

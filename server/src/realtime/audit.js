import { filterValidTokens } from '../services/authSessions.js';
import { listPublicRides } from '../services/groupRides.js';
import { leaveRoom } from './events.js';

async function disconnectRevokedSockets(dependencies, sockets) {
  const tokens = sockets.map(({ data }) => data.token);
  const validTokens = new Set(await filterValidTokens(dependencies, tokens));
  for (const socket of sockets) {
    if (!validTokens.has(socket.data.token)) socket.disconnect(true);
  }
}

/**
 * Some changes reach no socket as an event: a sign-out, a deleted account, a rider who moved to
 * another ride, an expiry, or a notification lost while PostgreSQL restarted. The audit finds them
 * by comparing this process's sockets with the database.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('socket.io').Server} io
 * @returns {() => Promise<void>} Runs one audit.
 */
export function createAudit(dependencies, io) {
  let jsonByRideId = new Map();

  async function updateRooms(sockets) {
    // A copy, because a socket may join another ride during the query.
    const members = sockets
      .filter((socket) => socket.connected && socket.data.rideId)
      .map((socket) => ({ socket, rideId: socket.data.rideId, riderId: socket.data.riderId }));
    const rides = await listPublicRides(dependencies, [
      ...new Set(members.map(({ rideId }) => rideId)),
    ]);

    const previousJsonByRideId = jsonByRideId;
    jsonByRideId = new Map(rides.map((ride) => [ride.id, JSON.stringify(ride)]));
    for (const ride of rides) {
      const hasChanged = jsonByRideId.get(ride.id) !== previousJsonByRideId.get(ride.id);
      if (hasChanged) io.local.to(ride.id).emit('lobby:update', ride);
    }

    const riderIds = new Set(rides.flatMap(({ riders }) => riders.map(({ id }) => id)));
    for (const { socket, riderId } of members) {
      if (socket.data.riderId === riderId && !riderIds.has(riderId)) leaveRoom(socket);
    }
  }

  return async function runAudit() {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length === 0) return;
    await disconnectRevokedSockets(dependencies, sockets);
    await updateRooms(sockets);
  };
}

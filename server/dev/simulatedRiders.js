import { randomUUID } from 'node:crypto';
import { BIKE_MASS_KG, calculateSpeedKmh, KMH_PER_MPS, LIMITS } from '@peakward/training';
import { io } from 'socket.io-client';
import { z } from 'zod';
import { ApiError } from '../src/errors.js';
import { saveDisplayName } from '../src/repositories/groupRides.js';
import { openAuthSession } from '../src/services/authSessions.js';
import {
  acceptInvite,
  createGroupRide,
  getCurrentGroupRide,
} from '../src/services/groupRideInvites.js';
import { SECOND_MS } from '../src/time.js';

const PROFILES = [
  { displayName: 'Marta', ftpW: 205, weightKg: 58 },
  { displayName: 'Jonas', ftpW: 320, weightKg: 80 },
  { displayName: 'Priya', ftpW: 150, weightKg: 55 },
  { displayName: 'Tom', ftpW: 265, weightKg: 86 },
  { displayName: 'Aiko', ftpW: 230, weightKg: 54 },
  { displayName: 'Luca', ftpW: 290, weightKg: 68 },
  { displayName: 'Femi', ftpW: 180, weightKg: 77 },
  { displayName: 'Sofía', ftpW: 215, weightKg: 62 },
  { displayName: 'Noah', ftpW: 245, weightKg: 73 },
  { displayName: 'Greta', ftpW: 195, weightKg: 60 },
];
const FREE_RIDE_PCT_FTP = 70;
const EFFORT_VARIATION_PCT_FTP = 22;
const EFFORT_PERIOD_S = 90;

/** The socket of the simulated rider who hosts each ride, by invite code. */
const hostSockets = new Map();

function findTargetPctFtp(session, elapsedS) {
  let endS = 0;
  const interval = session?.intervals.find(({ durationS }) => (endS += durationS) > elapsedS);
  return interval?.targetPctFtp ?? FREE_RIDE_PCT_FTP;
}

// Each rider drifts around the target in a phase of their own, so that the order changes.
function createTickBuilder(profileIndex) {
  const { ftpW, weightKg } = PROFILES[profileIndex];
  let elapsedS = 0;
  let distanceM = 0;
  return function buildTick(session) {
    const phase = 2 * Math.PI * (elapsedS / EFFORT_PERIOD_S) + 2 * profileIndex;
    const effortPctFtp = Math.round(
      findTargetPctFtp(session, elapsedS) + EFFORT_VARIATION_PCT_FTP * Math.sin(phase),
    );
    const powerW = Math.round((ftpW * effortPctFtp) / 100);
    const massKg = weightKg + BIKE_MASS_KG;
    const speedKmh = calculateSpeedKmh({ powerW, massKg, grade: 0, surface: 'road' });
    elapsedS += 1;
    distanceM += speedKmh / KMH_PER_MPS;
    return { powerW, effortPctFtp, speedKmh, distanceM };
  };
}

// Rides over a real socket, until the ride ends or the server stops.
async function addSimulatedRider(dependencies, profileIndex, enterRide) {
  const { pool, clock, config } = dependencies;
  const identity = { email: `${randomUUID()}@example.com`, timeZone: 'UTC', units: 'metric' };
  const { token, user } = await openAuthSession(pool, identity, clock.now());
  await saveDisplayName(pool, user.id, PROFILES[profileIndex].displayName);
  let { ride } = await enterRide(user.id);

  const socket = io(config.publicUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const buildTick = createTickBuilder(profileIndex);
  const timer = setInterval(() => {
    if (ride.state === 'live') socket.emit('tick', buildTick(ride.session));
    if (ride.state === 'ended') socket.disconnect();
  }, SECOND_MS).unref();
  socket.on('disconnect', () => clearInterval(timer));
  for (const name of ['lobby:update', 'start', 'end']) socket.on(name, (next) => (ride = next));
  await socket.emitWithAck('join', { rideId: ride.id });
  return { socket, ride };
}

async function getRideOfUser(dependencies, userId) {
  const { membership } = await getCurrentGroupRide(dependencies, userId);
  if (!membership) throw new ApiError('notFound');
  return membership.ride;
}

async function addGuests(dependencies, { inviteCode, riders }, riderCount) {
  for (let index = 0; index < riderCount; index += 1) {
    await addSimulatedRider(dependencies, (riders.length + index) % PROFILES.length, (userId) =>
      acceptInvite(dependencies, userId, { inviteCode }),
    );
  }
}

async function hostSimulatedRide(dependencies, { riderCount }) {
  const { socket, ride } = await addSimulatedRider(dependencies, 0, (userId) =>
    createGroupRide(dependencies, userId, { session: null }),
  );
  hostSockets.set(ride.inviteCode, socket);
  socket.on('disconnect', () => hostSockets.delete(ride.inviteCode));
  await addGuests(dependencies, ride, riderCount - 1);
  return { inviteCode: ride.inviteCode, inviteUrl: ride.inviteUrl };
}

function sendHostEvent({ inviteCode, eventName }) {
  if (!hostSockets.has(inviteCode)) throw new ApiError('notFound');
  return hostSockets.get(inviteCode).emitWithAck(eventName);
}

const riderCountSchema = z.int().min(1).max(LIMITS.groupRiderCount.max);

/** The dev panel's routes for group rides. */
export const SIMULATED_RIDER_ROUTES = [
  {
    method: 'post',
    path: '/group-riders',
    body: z.object({ userId: z.uuid(), riderCount: riderCountSchema }),
    async handle(dependencies, { body }) {
      await addGuests(
        dependencies,
        await getRideOfUser(dependencies, body.userId),
        body.riderCount,
      );
      return {};
    },
  },
  {
    method: 'post',
    path: '/group-rides',
    body: z.object({ riderCount: riderCountSchema }),
    handle: (dependencies, { body }) => hostSimulatedRide(dependencies, body),
  },
  {
    method: 'post',
    path: '/group-rides/{inviteCode}/{eventName}',
    params: z.object({ inviteCode: z.string(), eventName: z.enum(['start', 'end']) }),
    handle: (_dependencies, { params }) => sendHostEvent(params),
  },
];

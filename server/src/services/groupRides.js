import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import {
  deleteRider,
  deleteRidesBefore,
  findRide,
  listRides,
  lockRide,
  saveDisplayName,
  updateRide,
} from '../repositories/groupRides.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { copyChosenSession } from './groupRideSessions.js';
import { isRideOpen, toMembership, toPublicRide } from './groupRideViews.js';

/** @import { GroupRide, Membership, SessionChoice } from '../schemas/groupRide.js' */
/** @import { Dependencies } from '../types.js' */
/** @typedef {{ userId: string, rideId: string }} RiderKey */

/** Until then an old link is answered with "expired" rather than "not found". */
const RIDE_RETENTION_MS = 30 * DAY_MS;

function assertMember(ride, userId) {
  if (!ride?.riders.some((rider) => rider.userId === userId)) throw new ApiError('notFound');
}

function changeRide(dependencies, { userId, rideId }, applyChange) {
  return runInTransaction(dependencies.pool, async (client) => {
    const ride = await lockRide(client, rideId);
    assertMember(ride, userId);
    await applyChange(client, ride);
    return toPublicRide(dependencies, await findRide(client, rideId));
  });
}

function changeRideAsHost(dependencies, key, buildChanges) {
  return changeRide(dependencies, key, async (client, ride) => {
    if (ride.riders[0].userId !== key.userId) throw new ApiError('hostOnly');
    if (!isRideOpen(ride, dependencies.clock.now())) throw new ApiError('groupRideEnded');
    await updateRide(client, { ...ride, ...(await buildChanges(client, ride)) });
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @returns {Promise<Membership>}
 */
export async function getMembership(dependencies, { userId, rideId }) {
  const ride = await findRide(dependencies.pool, rideId);
  assertMember(ride, userId);
  return toMembership(dependencies, ride, userId);
}

/**
 * @param {Dependencies} dependencies
 * @param {string[]} rideIds
 * @returns {Promise<GroupRide[]>}
 */
export async function listPublicRides(dependencies, rideIds) {
  const rides = await listRides(dependencies.pool, rideIds);
  return rides.map((ride) => toPublicRide(dependencies, ride));
}

/**
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @param {{ session?: SessionChoice, hasRubberBand?: boolean }} settings
 * @returns {Promise<GroupRide>}
 */
export function changeSettings(dependencies, key, { session, hasRubberBand }) {
  return changeRideAsHost(dependencies, key, async (client, ride) => {
    if (ride.state !== 'lobby') throw new ApiError('groupRideStarted');
    return {
      hasRubberBand: hasRubberBand ?? ride.hasRubberBand,
      session:
        session === undefined
          ? ride.session
          : await copyChosenSession(client, ride.riders[0], session),
    };
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @returns {Promise<GroupRide>}
 */
export function startRide(dependencies, key) {
  return changeRideAsHost(dependencies, key, (_client, { startedAt }) => ({
    state: 'live',
    startedAt: startedAt ?? dependencies.clock.now(),
  }));
}

/**
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @returns {Promise<GroupRide>}
 */
export function endRide(dependencies, key) {
  return changeRideAsHost(dependencies, key, () => ({ state: 'ended' }));
}

/**
 * If the host leaves, the rider who joined next becomes the host.
 *
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @returns {Promise<GroupRide>}
 */
export function leaveRide(dependencies, key) {
  return changeRide(dependencies, key, (client) => deleteRider(client, key.userId));
}

/**
 * The name is kept for the user's later rides.
 *
 * @param {Dependencies} dependencies
 * @param {RiderKey} key
 * @param {{ displayName: string }} request
 * @returns {Promise<GroupRide>}
 */
export function renameRider(dependencies, key, { displayName }) {
  return changeRide(dependencies, key, (client) =>
    saveDisplayName(client, key.userId, displayName),
  );
}

/**
 * @param {Dependencies} dependencies
 * @returns {Promise<void>}
 */
export function deleteOldGroupRides({ pool, clock }) {
  return deleteRidesBefore(pool, addMilliseconds(clock.now(), -RIDE_RETENTION_MS));
}

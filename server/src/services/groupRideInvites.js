import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  LIMITS,
  parseInviteCode,
} from '@peakward/training';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import {
  deleteRider,
  findRide,
  findRideIdByCode,
  findRideOfUser,
  insertRide,
  insertRider,
  lockRide,
  updateRide,
} from '../repositories/groupRides.js';
import { addHit, removeHit } from '../repositories/rateLimits.js';
import { lockUser } from '../repositories/users.js';
import { addMilliseconds, countSecondsBetween, DAY_MS, HOUR_MS } from '../time.js';
import { copyChosenSession } from './groupRideSessions.js';
import { isRideEnded, isRideOpen, toMembership } from './groupRideViews.js';

/** @import { Membership, SessionChoice } from '../schemas/groupRide.js' */
/** @import { Dependencies } from '../types.js' */

const INVITE_LIFETIME_MS = DAY_MS;
const MAX_WRONG_CODES_PER_HOUR = 10;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

async function findOpenRide(database, userId, now) {
  const ride = await findRideOfUser(database, userId);
  return ride && isRideOpen(ride, now) ? ride : null;
}

// A user is in one ride at a time.
async function moveToRide(client, { userId, rideId }) {
  await deleteRider(client, userId);
  await insertRider(client, { rideId, userId });
  return findRide(client, rideId);
}

// A guess is counted before it is checked, so that parallel guesses cannot pass the limit.
async function resolveInviteCode({ pool, clock }, userId, text) {
  const now = clock.now();
  const key = `invite-guess:${userId}`;
  const hit = await addHit(pool, { key, now, expiresAt: addMilliseconds(now, HOUR_MS) });
  if (hit.hitCount > MAX_WRONG_CODES_PER_HOUR) {
    throw new ApiError('rateLimited', { retryAfterS: countSecondsBetween(now, hit.expiresAt) });
  }
  const inviteCode = parseInviteCode(text);
  const rideId = inviteCode && (await findRideIdByCode(pool, inviteCode));
  if (!rideId) throw new ApiError('inviteNotFound');
  await removeHit(pool, key);
  return rideId;
}

function assertJoinable(ride, now) {
  if (!ride) throw new ApiError('inviteNotFound');
  if (isRideEnded(ride)) throw new ApiError('groupRideEnded');
  if (now - ride.createdAt > INVITE_LIFETIME_MS) throw new ApiError('inviteExpired');
  if (ride.riders.length >= LIMITS.groupRiderCount.max) throw new ApiError('groupRideFull');
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<{ membership: Membership | null }>}
 */
export async function getCurrentGroupRide(dependencies, userId) {
  const ride = await findOpenRide(dependencies.pool, userId, dependencies.clock.now());
  return { membership: ride && toMembership(dependencies, ride, userId) };
}

/**
 * Opens a lobby. A user who is in an open ride gets that one, so the request can be repeated.
 *
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @param {{ session: SessionChoice }} request
 * @returns {Promise<Membership>}
 */
export function createGroupRide(dependencies, userId, request) {
  const now = dependencies.clock.now();
  return runInTransaction(dependencies.pool, async (client) => {
    await lockUser(client, userId);
    const currentRide = await findOpenRide(client, userId, now);
    if (currentRide) return toMembership(dependencies, currentRide, userId);

    const rideId = await insertRide(client, { inviteCode: generateInviteCode(), createdAt: now });
    const ride = await moveToRide(client, { userId, rideId });
    ride.session = await copyChosenSession(client, ride.riders[0], request.session);
    await updateRide(client, ride);
    return toMembership(dependencies, ride, userId);
  });
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @param {{ inviteCode: string, leavesCurrentRide?: boolean }} request
 * @returns {Promise<Membership>}
 */
export async function acceptInvite(dependencies, userId, { inviteCode, leavesCurrentRide }) {
  const now = dependencies.clock.now();
  const rideId = await resolveInviteCode(dependencies, userId, inviteCode);
  return runInTransaction(dependencies.pool, async (client) => {
    await lockUser(client, userId);
    const currentRide = await findOpenRide(client, userId, now);
    if (currentRide?.id === rideId) return toMembership(dependencies, currentRide, userId);

    assertJoinable(await lockRide(client, rideId), now);
    if (currentRide && !leavesCurrentRide) throw new ApiError('alreadyInGroupRide');
    return toMembership(dependencies, await moveToRide(client, { userId, rideId }), userId);
  });
}

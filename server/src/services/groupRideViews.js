import { DAY_MS } from '../time.js';

/** @import { GroupRideRecord } from '../repositories/groupRides.js' */
/** @import { Dependencies } from '../types.js' */

/** A ride ends by itself after this long in its lobby, or this long after its start. */
const RIDE_LIFETIME_MS = DAY_MS;

/**
 * @param {GroupRideRecord} ride
 * @returns {boolean} The host has ended it, or every rider has left.
 */
export function isRideEnded({ state, riders }) {
  return state === 'ended' || riders.length === 0;
}

/**
 * @param {GroupRideRecord} ride
 * @param {Date} now
 * @returns {boolean}
 */
export function isRideOpen(ride, now) {
  return !isRideEnded(ride) && now - (ride.startedAt ?? ride.createdAt) <= RIDE_LIFETIME_MS;
}

/**
 * @param {Dependencies} dependencies
 * @param {GroupRideRecord} ride
 * @returns {import('../schemas/groupRide.js').GroupRide} What every rider of the ride may see.
 */
export function toPublicRide({ clock, config }, ride) {
  const { id, inviteCode, session, hasRubberBand, revision } = ride;
  return {
    id,
    inviteCode,
    inviteUrl: config.publicUrl ? `${config.publicUrl}/join/${inviteCode}` : null,
    state: isRideOpen(ride, clock.now()) ? ride.state : 'ended',
    session,
    hasRubberBand,
    revision,
    riders: ride.riders.map((rider, index) => ({
      id: rider.id,
      displayName: rider.displayName,
      isHost: index === 0,
    })),
  };
}

/**
 * @param {Dependencies} dependencies
 * @param {GroupRideRecord} ride
 * @param {string} userId Of one of its riders.
 * @returns {import('../schemas/groupRide.js').Membership}
 */
export function toMembership(dependencies, ride, userId) {
  const { id: riderId } = ride.riders.find((rider) => rider.userId === userId);
  return { riderId, ride: toPublicRide(dependencies, ride) };
}

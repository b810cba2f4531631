import { advanceRider } from '@peakward/training';
import { ApiError } from '../errors.js';
import { listLiveRiders, savePosition } from '../repositories/groupRidePositions.js';

/** Phones tick once a second. The limit is per rider, over all sockets and processes. */
const MIN_TICK_INTERVAL_MS = 400;

const roundToTenths = (value) => Math.round(value * 10) / 10;

/**
 * What the riders of a ride learn about one of them. `speedKmh` is the virtual speed.
 *
 * @typedef {object} RoadTick
 * @property {string} riderId
 * @property {number | null} powerW As the phone sent it. Null without a reading.
 * @property {number} effortPctFtp
 * @property {number} positionM
 * @property {number} speedKmh
 * @property {number} tickedAtMs
 */

/**
 * Moves a rider along the road. Positions are in PostgreSQL, so any process can take any tick.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('./groupRides.js').RiderKey} key
 * @param {import('../schemas/groupRide.js').Tick} tick
 * @returns {Promise<RoadTick>}
 */
export async function applyTick({ pool, clock }, { userId, rideId }, tick) {
  const tickedAtMs = clock.now().getTime();
  const riders = await listLiveRiders(pool, rideId);
  const sender = riders.find((rider) => rider.userId === userId);
  if (!sender) throw new ApiError('notFound');

  const { riderId, hasRubberBand } = sender;
  const others = riders.filter((rider) => rider !== sender && rider.tickedAtMs !== null);
  const moved = advanceRider(
    sender.tickedAtMs === null ? null : sender,
    { ownSpeedKmh: tick.speedKmh, ownDistanceM: tick.distanceM, tickedAtMs },
    { others, hasRubberBand },
  );
  if (!(await savePosition(pool, riderId, moved, MIN_TICK_INTERVAL_MS))) {
    throw new ApiError('rateLimited', { retryAfterS: 1 });
  }
  return {
    riderId,
    powerW: tick.powerW,
    effortPctFtp: tick.effortPctFtp,
    positionM: roundToTenths(moved.positionM),
    speedKmh: roundToTenths(moved.speedKmh),
    tickedAtMs,
  };
}

import { advanceRider } from '@peakward/training';
import { ApiError } from '../errors.js';
import { listLiveRiders, savePositions } from '../repositories/groupRidePositions.js';
import { addMilliseconds } from '../time.js';

/** Phones tick once a second. The limit is per rider, over all sockets and processes. */
const MIN_TICK_INTERVAL_MS = 400;

/**
 * @typedef {import('./groupRides.js').RiderKey & { tick: import('../schemas/groupRide.js').Tick }} TickRequest
 */

/**
 * What the riders of a ride learn about one of them.
 *
 * @typedef {object} RoadTick
 * @property {string} rideId
 * @property {string} riderId
 * @property {number | null} powerW As the phone sent it. Null without a reading.
 * @property {number} effortPctFtp
 * @property {number} positionM
 * @property {number} speedKmh The virtual speed.
 * @property {number} tickedAtMs
 */

const roundToTenths = (value) => Math.round(value * 10) / 10;
const createRateLimitError = () => new ApiError('rateLimited', { retryAfterS: 1 });

// Changes the sender in place, so that the later ticks of a batch see this one.
function moveSender(liveRiders, { userId, rideId, tick }, tickedAtMs) {
  const riders = liveRiders.filter((rider) => rider.rideId === rideId);
  const sender = riders.find((rider) => rider.userId === userId);
  if (!sender) return new ApiError('notFound');
  const previous = sender.tickedAtMs === null ? null : sender;
  if (previous?.tickedAtMs === tickedAtMs) return createRateLimitError();

  const others = riders.filter((rider) => rider !== sender && rider.tickedAtMs !== null);
  const movedRider = advanceRider(
    previous,
    { ownSpeedKmh: tick.speedKmh, ownDistanceM: tick.distanceM, tickedAtMs },
    { others, hasRubberBand: sender.hasRubberBand },
  );
  return Object.assign(sender, movedRider);
}

function toRoadTick({ rideId, riderId, positionM, speedKmh, tickedAtMs }, tick) {
  return {
    rideId,
    riderId,
    powerW: tick.powerW,
    effortPctFtp: tick.effortPctFtp,
    positionM: roundToTenths(positionM),
    speedKmh: roundToTenths(speedKmh),
    tickedAtMs,
  };
}

/**
 * Moves riders along their roads, with one read and one write for the whole batch. Positions are in
 * PostgreSQL, so any process can take any tick.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {TickRequest[]} requests
 * @returns {Promise<(RoadTick | ApiError)[]>} One result for each request.
 */
export async function applyTicks({ pool, clock }, requests) {
  const tickedAt = clock.now();
  const rideIds = requests.map(({ rideId }) => rideId);
  const liveRiders = await listLiveRiders(pool, rideIds);
  const results = requests.map((request) => moveSender(liveRiders, request, tickedAt.getTime()));

  const movedRiders = results.filter((result) => !(result instanceof ApiError));
  const maxPreviousTickAt = addMilliseconds(tickedAt, -MIN_TICK_INTERVAL_MS);
  const savedIds = new Set(await savePositions(pool, movedRiders, { tickedAt, maxPreviousTickAt }));

  return results.map((result, index) => {
    if (result instanceof ApiError) return result;
    if (!savedIds.has(result.riderId)) return createRateLimitError();
    return toRoadTick(result, requests[index].tick);
  });
}

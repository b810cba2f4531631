/**
 * A rider on a group ride's virtual road, which is flat and has no end.
 *
 * @typedef {object} RoadRider
 * @property {number} positionM At `tickedAtMs`.
 * @property {number} speedKmh The virtual speed, which the rubber band changes.
 * @property {number} ownSpeedKmh From the rider's power alone.
 * @property {number} ownDistanceM Covered at `ownSpeedKmh`, by the phone's count.
 * @property {number} tickedAtMs
 */

export const KMH_PER_MPS = 3.6;

/** A rider without a tick for longer than this counts as disconnected. */
const TICK_LIFETIME_MS = 5000;
/** Keeps the gap to a rider who has stopped finite. */
const MIN_GAP_SPEED_KMH = 15;

/**
 * @param {{ tickedAtMs: number }} rider
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isTickCurrent({ tickedAtMs }, nowMs) {
  return nowMs - tickedAtMs <= TICK_LIFETIME_MS;
}

/**
 * Riders tick at different moments, so their positions are compared at one instant.
 *
 * @param {Pick<RoadRider, 'positionM' | 'speedKmh' | 'tickedAtMs'>} rider
 * @param {number} nowMs
 * @returns {number} A disconnected rider stays at the last reported position.
 */
export function projectPositionM(rider, nowMs) {
  if (!isTickCurrent(rider, nowMs)) return rider.positionM;
  return rider.positionM + ((rider.speedKmh / KMH_PER_MPS) * (nowMs - rider.tickedAtMs)) / 1000;
}

/**
 * @param {Pick<RoadRider, 'positionM' | 'speedKmh'>} rider
 * @param {Pick<RoadRider, 'positionM' | 'speedKmh'>} other At the same instant.
 * @returns {number} The time that the trailing rider needs for the distance between the two.
 *   Positive if `other` is ahead.
 */
export function calculateGapS(rider, other) {
  const distanceM = other.positionM - rider.positionM;
  const { speedKmh } = distanceM > 0 ? rider : other;
  return distanceM / (Math.max(speedKmh, MIN_GAP_SPEED_KMH) / KMH_PER_MPS);
}

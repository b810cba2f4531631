import { calculateGapS, isTickCurrent, projectPositionM } from '@peakward/training';

/**
 * @typedef {object} RoadTick
 * @property {string} riderId
 * @property {number | null} powerW
 * @property {number} effortPctFtp
 * @property {number} positionM
 * @property {number} speedKmh
 * @property {number} tickedAtMs By the server's clock.
 */

/**
 * @typedef {object} Standing
 * @property {string} id
 * @property {string | null} displayName
 * @property {boolean} isHost
 * @property {boolean} isSelf
 * @property {'riding' | 'stopped' | 'disconnected' | 'waiting'} status `waiting` has sent no tick.
 * @property {number | null} gapS To this phone's rider, and positive for a rider ahead.
 * @property {RoadTick | null} tick
 */

function getStatus(tick, nowMs) {
  if (!isTickCurrent(tick, nowMs)) return 'disconnected';
  return tick.speedKmh > 0 ? 'riding' : 'stopped';
}

/**
 * @param {import('./groupConnection').GroupSnapshot} snapshot
 * @returns {Standing[]} From the front of the road to its back, then the riders who are not on it.
 */
export function listStandings({ ride, riderId, tickByRiderId }) {
  const ownTick = tickByRiderId[riderId];
  const standings = (ride?.riders ?? []).map((rider) => {
    const tick = tickByRiderId[rider.id];
    const identity = { ...rider, isSelf: rider.id === riderId };
    if (!tick || !ownTick) return { ...identity, status: 'waiting', gapS: null, tick: null };

    const positionM = projectPositionM(tick, ownTick.tickedAtMs);
    const gapS = calculateGapS(ownTick, { ...tick, positionM });
    return { ...identity, status: getStatus(tick, ownTick.tickedAtMs), gapS, tick };
  });
  return [
    ...standings.filter(({ tick }) => tick).sort((left, right) => right.gapS - left.gapS),
    ...standings.filter(({ tick }) => !tick),
  ];
}

import { calculateMean } from '../ride/channels.js';
import { clampNumber } from '../units.js';
import { calculateGapS, isTickCurrent, KMH_PER_MPS, projectPositionM } from './road.js';

/** @import { RoadRider } from './road.js' */

/** The rubber band holds a rider who is within this time of the next one. */
export const RUBBER_BAND_RANGE_S = 60;

/** What is left of a rider's own speed in a group, so that a harder effort moves them to the front. */
const OWN_SPEED_WEIGHT = 0.2;
const GAP_TIME_CONSTANT_S = 30;
/** Of the group's speed. */
const MAX_CLOSING_SHARE = 0.3;
/** Of the distance ridden while disconnected. Covers a rider with half of the others' power. */
const MAX_REJOIN_CORRECTION_SHARE = 0.4;
/** Above any speed from power, so that it only limits a wrong `ownDistanceM`. */
const MAX_SPEED_MPS = 20;

function findGroup(rider, others) {
  const riders = [rider, ...others].sort((left, right) => left.positionM - right.positionM);
  const groups = [];
  riders.forEach((next, index) => {
    const isLinked = index > 0 && calculateGapS(riders[index - 1], next) <= RUBBER_BAND_RANGE_S;
    if (isLinked) groups.at(-1).push(next);
    else groups.push([next]);
  });
  return groups.find((group) => group.includes(rider));
}

function calculateBandedSpeedKmh(rider, others) {
  if (rider.ownSpeedKmh === 0) return 0;
  const group = findGroup(rider, others);
  const groupSpeedKmh = calculateMean(group.map(({ ownSpeedKmh }) => ownSpeedKmh));
  const gapM = calculateMean(group.map(({ positionM }) => positionM)) - rider.positionM;
  const maxClosingKmh = groupSpeedKmh * MAX_CLOSING_SHARE;
  const closingKmh = (gapM / GAP_TIME_CONSTANT_S) * KMH_PER_MPS;
  return (
    groupSpeedKmh +
    (rider.ownSpeedKmh - groupSpeedKmh) * OWN_SPEED_WEIGHT +
    clampNumber(closingKmh, -maxClosingKmh, maxClosingKmh)
  );
}

// The rider gets the distance ridden while disconnected, and the help that the band would have given.
function findRejoinPositionM(previous, tick, bandedOthers) {
  const maxRiddenM = (MAX_SPEED_MPS * (tick.tickedAtMs - previous.tickedAtMs)) / 1000;
  const riddenM = clampNumber(tick.ownDistanceM - previous.ownDistanceM, 0, maxRiddenM);
  const positionM = previous.positionM + riddenM;
  const [nearestOffsetM = 0] = bandedOthers
    .map((other) => other.positionM - positionM)
    .sort((left, right) => Math.abs(left) - Math.abs(right));
  const maxCorrectionM = riddenM * MAX_REJOIN_CORRECTION_SHARE;
  return positionM + clampNumber(nearestOffsetM, -maxCorrectionM, maxCorrectionM);
}

/**
 * Moves a rider to the instant of a tick, and sets the virtual speed until the next one. A first
 * tick puts the rider beside the leader.
 *
 * @param {RoadRider | null} previous The rider after the previous tick.
 * @param {Pick<RoadRider, 'ownSpeedKmh' | 'ownDistanceM' | 'tickedAtMs'>} tick
 * @param {{ others: RoadRider[], hasRubberBand: boolean }} ride
 * @returns {RoadRider}
 */
export function advanceRider(previous, tick, { others, hasRubberBand }) {
  const { ownSpeedKmh, ownDistanceM, tickedAtMs } = tick;
  const projectedOthers = others.map((other) => ({
    ...other,
    positionM: projectPositionM(other, tickedAtMs),
  }));
  const bandedOthers = projectedOthers.filter(
    (other) => hasRubberBand && other.ownSpeedKmh > 0 && isTickCurrent(other, tickedAtMs),
  );

  function findPositionM() {
    if (!previous) return Math.max(0, ...projectedOthers.map(({ positionM }) => positionM));
    if (isTickCurrent(previous, tickedAtMs)) return projectPositionM(previous, tickedAtMs);
    return findRejoinPositionM(previous, tick, bandedOthers);
  }

  const rider = {
    positionM: findPositionM(),
    speedKmh: previous?.speedKmh ?? ownSpeedKmh,
    ownSpeedKmh,
    ownDistanceM,
    tickedAtMs,
  };
  return { ...rider, speedKmh: calculateBandedSpeedKmh(rider, bandedOthers) };
}

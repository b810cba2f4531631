/** @import { Coordinate, GpsSignal } from '../gps/types.js' */

const NO_ITEMS = [];
/** Over less, the mean speed is mostly the wait for the first position. */
const MIN_MEAN_DISTANCE_M = 50;

/**
 * The fields that an outdoor ride adds to its snapshot.
 *
 * @typedef {object} OutdoorProgress
 * @property {GpsSignal} gpsSignal
 * @property {Coordinate | null} position
 * @property {number | null} speedMps Null without a current position.
 * @property {number | null} meanSpeedMps Up to the last position, so it holds while GPS is lost.
 * @property {number | null} distanceM Null on a timed run or ride.
 * @property {number | null} ascentM
 * @property {Coordinate[]} route
 * @property {object[]} splits The complete ones, as from `calculateSplits`.
 */

/**
 * @param {import('../rideState.js').RideState} state
 * @param {import('../gps/receiver.js').GpsState} gpsState
 * @returns {OutdoorProgress}
 */
export function describeOutdoorProgress({ track }, { signal, reading, isCurrent }) {
  return {
    gpsSignal: signal,
    position: reading?.position ?? null,
    speedMps: isCurrent ? reading.speedMps : null,
    meanSpeedMps:
      track?.distanceM >= MIN_MEAN_DISTANCE_M ? track.distanceM / track.lastPointS : null,
    distanceM: track && Math.round(track.distanceM),
    ascentM: track?.ascent.getAscentM() ?? null,
    route: track?.route.getPositions() ?? NO_ITEMS,
    splits: track?.splits ?? NO_ITEMS,
  };
}

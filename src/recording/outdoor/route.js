import polyline from '@mapbox/polyline';
import { measureDistanceM } from '../gps/plane.js';

/** @import { Coordinate } from '../gps/types.js' */

const FIRST_SPACING_M = 10;
const MAX_POSITION_COUNT = 1000;

/**
 * The line on the map. It halves its resolution when full, so that drawing it costs the same
 * however long the route is.
 *
 * @returns {{ addPosition: (position: Coordinate) => void, getPositions: () => Coordinate[] }} The
 *   array keeps its identity until its content changes.
 */
export function createLiveRoute() {
  let positions = [];
  let spacingM = FIRST_SPACING_M;

  return {
    addPosition(position) {
      if (positions.length > 0 && measureDistanceM(positions.at(-1), position) < spacingM) return;
      if (positions.length === MAX_POSITION_COUNT) {
        positions = positions.filter((_, index) => index % 2 === 0);
        spacingM *= 2;
      }
      positions = [...positions, position];
    },
    getPositions: () => positions,
  };
}

/**
 * @param {import('../types.js').FinishedRide['samples']} samples
 * @returns {string | null} An encoded polyline for the summary, or null without two positions.
 */
export function encodeRoute({ latitude: latitudes, longitude: longitudes }) {
  const route = createLiveRoute();
  latitudes?.forEach((latitude, index) => {
    if (latitude !== null) route.addPosition({ latitude, longitude: longitudes[index] });
  });
  const pairs = route.getPositions().map(({ latitude, longitude }) => [latitude, longitude]);
  return pairs.length > 1 ? polyline.encode(pairs) : null;
}

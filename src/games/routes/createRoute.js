import polyline from '@mapbox/polyline';

/**
 * Completes a route's data with its encoded `line`.
 *
 * @param {Omit<import('./types').GameRoute, 'line'> & { bends: number[][] }} data Each bend is
 *   `[distanceM, latitude, longitude]`: an unnamed point that keeps the line near the road.
 * @returns {import('./types').GameRoute}
 */
export function createRoute({ bends, ...route }) {
  const coordinates = route.waypoints
    .map(({ distanceM, latitude, longitude }) => [distanceM, latitude, longitude])
    .concat(bends)
    .sort(([firstM], [secondM]) => firstM - secondM)
    .map(([, latitude, longitude]) => [latitude, longitude]);
  return { ...route, line: polyline.encode(coordinates) };
}

import { getDistance } from 'geolib';
import { buildGameRoute } from '../../test/app/gameRoute';
import { buildTrack, estimateRouteS, getGradePct, listSections } from './road';
import { GAME_ROUTES } from './routes';

const ROUTE = buildGameRoute();

test('the gradient at the finish is that of the last section', () => {
  expect(getGradePct(buildGameRoute({ distanceM: 4000 }), 4000)).toBe(5);
});

test('the last section covers only what is left of its kilometre', () => {
  expect(listSections(ROUTE).at(-1)).toMatchObject({ endM: 3500, endElevationM: 565 });
});

test('a flat 10 km at 200 W take 18 minutes', () => {
  const route = buildGameRoute({ distanceM: 10_000, gradePctByKm: Array(10).fill(0) });

  expect(estimateRouteS(route, { powerW: 200, massKg: 84 }) / 60).toBeCloseTo(18, 0);
});

test('halfway between two waypoints, the rider is halfway along their line', () => {
  const { latitude, longitude } = buildTrack(ROUTE).locateRider(1000);

  expect([latitude, longitude]).toEqual([expect.closeTo(45.005, 4), 6]);
});

test.each(GAME_ROUTES)('the rider passes each waypoint of $id at its distance', (route) => {
  const { locateRider } = buildTrack(route);

  const offsetsM = route.waypoints.map((point) => getDistance(locateRider(point.distanceM), point));

  expect(Math.max(...offsetsM)).toBeLessThan(10);
});

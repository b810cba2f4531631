import polyline from '@mapbox/polyline';

/** @import { Random } from './random.js' */

const HOME = { latitude: 54.33, longitude: -2.75, altitudeM: 190 };
const METERS_PER_DEGREE = 111_320;
const ROUTE_POINT_COUNT = 240;
const FULL_TURN = 2 * Math.PI;

const HILLS = [
  { lengthM: 17_000, heightM: 70 },
  { lengthM: 6100, heightM: 24 },
  { lengthM: 1900, heightM: 5 },
];

const BENDS = [
  { count: 2, radiusShare: 0.28 },
  { count: 3, radiusShare: 0.16 },
  { count: 7, radiusShare: 0.07 },
  { count: 17, radiusShare: 0.025 },
  { count: 41, radiusShare: 0.01 },
];

/**
 * @param {Random} random
 * @returns {(distanceM: number) => number} The altitude along a road through rolling hills.
 */
export function createAltitudeProfile(random) {
  const hills = HILLS.map(({ lengthM, heightM }) => ({
    frequency: FULL_TURN / (lengthM * random(0.8, 1.2)),
    heightM: heightM * random(0.5, 1.3),
    phase: random(0, FULL_TURN),
  }));
  return (distanceM) =>
    hills.reduce(
      (sum, { frequency, heightM, phase }) =>
        sum + heightM * Math.sin(distanceM * frequency + phase),
      HOME.altitudeM,
    );
}

/**
 * @param {Random} random
 * @param {number} distanceM
 * @returns {string} A winding loop of that length from the riders' home, as an encoded polyline.
 */
export function drawLoop(random, distanceM) {
  const bends = BENDS.map((bend) => ({ ...bend, phase: random(0, FULL_TURN) }));
  const heading = random(0, FULL_TURN);
  const points = Array.from({ length: ROUTE_POINT_COUNT + 1 }, (_, index) => {
    const angle = heading + (FULL_TURN * index) / ROUTE_POINT_COUNT;
    const radius = bends.reduce(
      (sum, { count, radiusShare, phase }) => sum + radiusShare * Math.sin(count * angle + phase),
      1,
    );
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });

  const length = points
    .slice(1)
    .reduce(
      (sum, { x, y }, index) => sum + Math.hypot(x - points[index].x, y - points[index].y),
      0,
    );
  const latitudeScale = distanceM / length / METERS_PER_DEGREE;
  const longitudeScale = latitudeScale / Math.cos((HOME.latitude * Math.PI) / 180);
  return polyline.encode(
    points.map(({ x, y }) => [
      HOME.latitude + (y - points[0].y) * latitudeScale,
      HOME.longitude + (x - points[0].x) * longitudeScale,
    ]),
  );
}

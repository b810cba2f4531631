import polyline from '@mapbox/polyline';
import { geoDistance } from 'd3-geo';
import { findGameRoute, GAME_ROUTES } from '.';

const EARTH_RADIUS_M = 6_371_000;
/** Words of a route's name that do not identify it. */
const GENERIC_WORDS = [
  'drive',
  'hill',
  'lake',
  'mont',
  'mount',
  'pass',
  'peak',
  'rim',
  'sa',
  'van',
];

function measureDistanceM(from, to) {
  return geoDistance([from.longitude, from.latitude], [to.longitude, to.latitude]) * EARTH_RADIUS_M;
}

function splitWords(text) {
  return text
    .toLowerCase()
    .replaceAll('’s', '')
    .match(/\p{L}+/gu);
}

function findNameWords(route, texts) {
  const nameWords = splitWords(route.name).filter((word) => !GENERIC_WORDS.includes(word));
  return texts.flatMap(splitWords).filter((word) => nameWords.includes(word));
}

function listDistancesM(items) {
  return items.map((item) => item.distanceM);
}

test('there are at least 8 routes in at least 6 countries', () => {
  expect(GAME_ROUTES.length).toBeGreaterThanOrEqual(8);
  expect(new Set(GAME_ROUTES.map((route) => route.country)).size).toBeGreaterThanOrEqual(6);
});

test('findGameRoute returns undefined for an unknown id', () => {
  expect(findGameRoute('unknown')).toBeUndefined();
});

describe.each(GAME_ROUTES)('$name', (route) => {
  test('is found by its id', () => {
    expect(findGameRoute(route.id)).toBe(route);
  });

  test('has 6 clues, 6 facts, 5 questions and at least 2 pictures', () => {
    expect(route.clues).toHaveLength(6);
    expect(route.facts).toHaveLength(6);
    expect(route.questions).toHaveLength(5);
    expect(route.pictures.length).toBeGreaterThanOrEqual(2);
  });

  test.each(['waypoints', 'facts', 'questions', 'pictures'])(
    'sorts its %s within the route',
    (key) => {
      const distancesM = [0, ...listDistancesM(route[key]), route.distanceM];
      expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
    },
  );

  test.each(['facts', 'questions'])('has %s in its first and last quarter', (key) => {
    expect(route[key][0].distanceM).toBeLessThan(route.distanceM * 0.25);
    expect(route[key].at(-1).distanceM).toBeGreaterThan(route.distanceM * 0.75);
  });

  test('has a waypoint at the start and at the finish', () => {
    expect(route.waypoints[0].distanceM).toBe(0);
    expect(route.waypoints.at(-1).distanceM).toBe(route.distanceM);
  });

  test('has a line through every waypoint', () => {
    const coordinates = route.waypoints.map(({ latitude, longitude }) => [latitude, longitude]);
    expect(polyline.decode(route.line)).toEqual(expect.arrayContaining(coordinates));
  });

  test('has a line that is between half and all of the road distance', () => {
    const points = polyline
      .decode(route.line)
      .map(([latitude, longitude]) => ({ latitude, longitude }));
    const lengthM = points
      .slice(1)
      .reduce((sumM, point, index) => sumM + measureDistanceM(points[index], point), 0);
    expect(lengthM).toBeGreaterThan(route.distanceM / 2);
    expect(lengthM).toBeLessThanOrEqual(route.distanceM);
  });

  test('has its location within 5 km of a waypoint', () => {
    const distancesM = route.waypoints.map((point) => measureDistanceM(point, route.location));
    expect(Math.min(...distancesM)).toBeLessThan(5000);
  });

  test('has one gradient for each started kilometre', () => {
    expect(route.gradePctByKm).toHaveLength(Math.ceil(route.distanceM / 1000));
  });

  test('has gradients that add up to climbM within 10 m', () => {
    const climbM = route.gradePctByKm.reduce((sumM, gradePct, km) => {
      const lengthM = Math.min(1000, route.distanceM - km * 1000);
      return sumM + (Math.max(0, gradePct) / 100) * lengthM;
    }, 0);
    expect(Math.abs(climbM - route.climbM)).toBeLessThanOrEqual(10);
  });

  test('is not named by a clue', () => {
    expect(findNameWords(route, route.clues)).toEqual([]);
  });

  test('is not named by a picture description', () => {
    const descriptions = route.pictures.map((picture) => picture.description);
    expect(findNameWords(route, descriptions)).toEqual([]);
  });

  test('has 3 distinct answers for each question', () => {
    const answerCounts = route.questions.map(({ answers }) => new Set(answers).size);
    expect(answerCounts).toEqual([3, 3, 3, 3, 3]);
  });

  test('uses each answer index for a correct answer', () => {
    const correctIndexes = route.questions.map((question) => question.correctIndex);
    expect(new Set(correctIndexes)).toEqual(new Set([0, 1, 2]));
  });

  test('cites its sources', () => {
    expect(route.sources.length).toBeGreaterThan(0);
    for (const { url } of route.sources) expect(url).toMatch(/^https?:\/\//);
  });
});

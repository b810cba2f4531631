import polyline from '@mapbox/polyline';

const START = { latitude: 45, longitude: 6 };
const BEND = { latitude: 45.01, longitude: 6 };
const FINISH = { latitude: 45.01, longitude: 6.02 };

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

/**
 * @param {object} [overrides]
 * @returns {import('../../src/games/routes/types').GameRoute} 3.5 km at 0, 8, -4 and 5%, with a
 *   fact each 500 m from 100 m on, and a question 250 m after each of the first five.
 */
export function buildGameRoute(overrides) {
  return {
    id: 'test-pass',
    name: 'Test Pass',
    country: 'Testland',
    region: 'Upper Valley',
    summary: 'A short road over a pass.',
    line: polyline.encode([START, BEND, FINISH].map((point) => [point.latitude, point.longitude])),
    distanceM: 3500,
    startElevationM: 500,
    climbM: 105,
    gradePctByKm: [0, 8, -4, 5],
    location: FINISH,
    waypoints: [
      { ...START, name: 'Village', distanceM: 0 },
      { ...BEND, name: 'Bridge', distanceM: 2000 },
      { ...FINISH, name: 'Top', distanceM: 3500 },
    ],
    clues: buildList(6, (index) => `Clue text ${index}`),
    facts: buildList(6, (index) => ({
      distanceM: 100 + 500 * index,
      title: `Fact title ${index}`,
      text: `Fact text ${index}`,
    })),
    questions: buildList(5, (index) => ({
      distanceM: 350 + 500 * index,
      text: `Question text ${index}`,
      answers: ['Wrong answer', 'Correct answer', 'Other answer'],
      correctIndex: 1,
      explanation: `Explanation ${index}`,
    })),
    pictures: [
      { distanceM: 0, caption: 'The valley', description: 'A road.', drawing: () => null },
    ],
    sources: [],
    ...overrides,
  };
}

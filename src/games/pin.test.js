import { locatePin, movePin, normalizePin, searchCities } from './pin';
import { GAME_ROUTES } from './routes';
import { scoreGuess } from './secretStage';

const [PARIS] = searchCities('Paris');

test.each(['N', 'E', 'S', 'W'])('a pin moved %s of a city is located there', (direction) => {
  expect(locatePin(movePin(PARIS, direction, 40_000))).toEqual({
    city: PARIS,
    distanceM: expect.closeTo(40_000, -3),
    direction,
  });
});

test('a pin on a repeated copy of the world is brought back', () => {
  expect(normalizePin({ latitude: 90, longitude: 370 })).toEqual({ latitude: 85, longitude: 10 });
});

test.each([
  [' zurich', ['Zürich']],
  ['CROATIA', ['Split', 'Zagreb']],
  ['(', []],
])('a search for "%s" finds %j', (query, expectedNames) => {
  expect(searchCities(query).map(({ name }) => name)).toEqual(expectedNames);
});

test.each(GAME_ROUTES)('the city nearest to $id scores 750 or more', (route) => {
  expect(scoreGuess(route, locatePin(route.location).city).score).toBeGreaterThanOrEqual(750);
});

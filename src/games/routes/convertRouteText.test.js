import { convertRouteText } from './convertRouteText';
import { GAME_ROUTES } from '.';

test.each([
  ['It is 1,910 m high.', 'It is 6,266 ft high.'],
  ['The last 6 km are open.', 'The last 4 mi are open.'],
  ['A gust of 320 km/h.', 'A gust of 199 mph.'],
  ['It took 58 minutes.', 'It took 58 minutes.'],
])('"%s" reads "%s" in imperial units', (summary, expected) => {
  expect(convertRouteText({ ...GAME_ROUTES[0], summary }, 'imperial').summary).toBe(expected);
});

test.each(GAME_ROUTES)('the answers of $id stay distinct in imperial units', (route) => {
  for (const { answers } of convertRouteText(route, 'imperial').questions) {
    expect(new Set(answers).size).toBe(answers.length);
  }
});

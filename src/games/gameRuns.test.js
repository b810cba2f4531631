import { findBestScore, isNewBest } from './gameRuns';

const RUNS = [
  { id: '1', mode: 'secret', routeId: 'a', score: 700 },
  { id: '2', mode: 'secret', routeId: 'b', score: null },
  { id: '3', mode: 'explore', routeId: 'a', score: 400 },
  { id: '4', mode: 'explore', routeId: 'a', score: 600 },
  { id: '5', mode: 'explore', routeId: 'b', score: 900 },
];

test.each([
  ['secret', 'b', 700],
  ['explore', 'a', 600],
  ['explore', 'c', null],
])('the best score of %s on route %s is %s', (mode, routeId, expectedScore) => {
  expect(findBestScore(RUNS, { mode, routeId })).toBe(expectedScore);
});

test('only a run that beats another is a new best', () => {
  expect(RUNS.filter((run) => isNewBest(RUNS, run)).map(({ id }) => id)).toEqual(['4']);
});

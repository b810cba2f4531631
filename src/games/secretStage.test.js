import { computeDestinationPoint } from 'geolib';
import { buildGameRoute } from '../../test/app/gameRoute';
import {
  advanceSecretStage,
  countUnlockedClues,
  findCurrentRound,
  pickSecretRoute,
  scoreGuess,
  startSecretStage,
} from './secretStage';

const ROUTE = buildGameRoute();
const PLANNED_S = 3600;

function rideSeconds(durationS, second, game = startSecretStage(ROUTE, PLANNED_S)) {
  return Array.from({ length: durationS }).reduce(
    (current) => advanceSecretStage(current, ROUTE, second),
    game,
  );
}

describe('clues', () => {
  test.each([
    ['onTarget', 0.81, 6],
    ['unmeasured', 0.81, 5],
    ['unmeasured', 1, 6],
    ['offTarget', 1, 4],
  ])('riding %s for %f of the session unlocks %i', (accuracy, share, expectedCount) => {
    const game = rideSeconds(PLANNED_S * share, { accuracy, isEasy: true });

    expect(countUnlockedClues(game)).toBe(expectedCount);
  });

  test('stop at the last one', () => {
    const game = rideSeconds(3 * PLANNED_S, { accuracy: 'onTarget', isEasy: true });

    expect(game.shownCount).toBe(6);
  });

  test('are spread over 45 minutes on a free ride', () => {
    const game = rideSeconds(2700, { accuracy: 'unmeasured' }, startSecretStage(ROUTE, 0));

    expect(countUnlockedClues(game)).toBe(6);
  });

  test('do not appear during an effort', () => {
    const game = rideSeconds(1500, { accuracy: 'onTarget', isEasy: false });

    expect([countUnlockedClues(game), game.shownCount]).toEqual([3, 0]);
  });

  test('that waited appear 20 s apart', () => {
    const game = rideSeconds(1500, { accuracy: 'onTarget', isEasy: false });
    const countShown = (durationS) =>
      rideSeconds(durationS, { accuracy: 'onTarget', isEasy: true }, game).shownCount;

    expect([1, 20, 21, 41].map(countShown)).toEqual([1, 1, 2, 3]);
  });
});

test.each([
  [0, 1000],
  [25, 1000],
  [425, 500],
  [825, 250],
  [15_000, 0],
])('a pin %i km away scores %i', (distanceKm, expectedScore) => {
  const pin = computeDestinationPoint(ROUTE.location, distanceKm * 1000, 90);

  expect(Math.abs(scoreGuess(ROUTE, pin).score - expectedScore)).toBeLessThanOrEqual(1);
});

describe('the secret route', () => {
  const routes = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  const toRuns = (routeIds, roundNumber = 1) =>
    routeIds.map((routeId) => ({ mode: 'secret', routeId, roundNumber }));

  // Keeps only the latest run of each route, which is all that the rider state guarantees.
  function playRoutes(count, randomShare) {
    const routeIds = [];
    let runs = [];
    while (routeIds.length < count) {
      const { id } = pickSecretRoute(routes, runs, randomShare);
      const { roundNumber } = findCurrentRound(routes, runs);
      runs = [...runs.filter(({ routeId }) => routeId !== id), ...toRuns([id], roundNumber)];
      routeIds.push(id);
    }
    return routeIds;
  }

  test.each([0, 0.5, 0.99])('does not repeat within a round (random share %f)', (randomShare) => {
    const routeIds = playRoutes(12, randomShare);

    const roundSizes = [0, 4, 8].map((start) => new Set(routeIds.slice(start, start + 4)).size);
    expect(roundSizes).toEqual([4, 4, 4]);
  });

  test('of a new round differs from the last one played', () => {
    expect(pickSecretRoute(routes, toRuns(['d', 'c', 'b', 'a']), 0).id).toBe('b');
  });

  test('may be one that was only explored', () => {
    expect(pickSecretRoute(routes, [{ mode: 'explore', routeId: 'a' }], 0).id).toBe('a');
  });

  test('is a newly added route once the others have been played', () => {
    expect(pickSecretRoute(routes, toRuns(['a', 'b', 'c'], 2), 0).id).toBe('d');
  });

  test('stays in the round after two phones have played the same route', () => {
    expect(pickSecretRoute(routes, toRuns(['a', 'b', 'c', 'c']), 0).id).toBe('d');
  });
});

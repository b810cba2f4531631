import { buildGameRoute } from '../../test/app/gameRoute';
import {
  advanceExplore,
  answerQuestion,
  listOpenQuestions,
  scoreExplore,
  startExplore,
} from './explore';

const ROUTE = buildGameRoute();
const SECOND = { powerW: 200, isEstimated: false, massKg: 84 };
const startAt = (distanceM) => ({ ...startExplore(ROUTE), distanceM });

function rideSeconds(game, durationS, second = SECOND) {
  return Array.from({ length: durationS }).reduce(
    (current) => advanceExplore(current, ROUTE, second),
    game,
  );
}

describe('the rider', () => {
  test('covers 557 m of flat road in a minute at 200 W', () => {
    expect(rideSeconds(startAt(0), 60).distanceM).toBeCloseTo(557, 0);
  });

  test('climbs 8% at 9.86 km/h', () => {
    expect(rideSeconds(startAt(1000), 1).speedKmh).toBeCloseTo(9.86, 2);
  });

  test('rolls downhill without power', () => {
    expect(rideSeconds(startAt(2000), 1, { ...SECOND, powerW: 0 }).speedKmh).toBeGreaterThan(30);
  });

  test('stands still during a dropout', () => {
    expect(rideSeconds(startAt(2000), 10, { ...SECOND, powerW: null }).distanceM).toBe(2000);
  });

  test('stops at the finish, whose time stays', () => {
    expect(rideSeconds(startAt(3499), 100)).toMatchObject({ distanceM: 3500, finishS: 1 });
  });
});

describe('a card', () => {
  test('is not shown before its landmark', () => {
    expect(rideSeconds(startAt(0), 10).card).toBeNull();
  });

  test('opens at its landmark', () => {
    expect(rideSeconds(startAt(0), 11).card).toMatchObject({ type: 'fact', index: 0 });
  });

  test('keeps the next landmark waiting for 45 s', () => {
    const game = rideSeconds(startAt(400), 1);

    const types = [44, 45].map((durationS) => rideSeconds(game, durationS).card.type);

    expect(types).toEqual(['fact', 'question']);
  });

  test('is left out for a question that was answered before its turn', () => {
    const game = answerQuestion(rideSeconds(startAt(400), 1), 0, 1);

    expect(rideSeconds(game, 15).card).toBeNull();
  });
});

describe('a question', () => {
  test('stays open after its card has closed', () => {
    expect(listOpenQuestions(rideSeconds(startAt(3499), 1000), ROUTE)).toEqual([0, 1, 2, 3, 4]);
  });

  test('is not open before its landmark', () => {
    expect(listOpenQuestions(startAt(400), ROUTE)).toEqual([0]);
  });

  test('keeps its first answer', () => {
    const game = answerQuestion(answerQuestion(startAt(400), 0, 2), 0, 1);

    expect(game.answerIndexes[0]).toBe(2);
  });
});

test.each([
  [1750, [1, 0, null, null, null], { correctCount: 1, score: 350 }],
  [3499, [1, 1, 1, 1, 1], { correctCount: 5, score: 999 }],
  [3500, [1, 1, 1, 1, 1], { correctCount: 5, score: 1000 }],
])('%i m with the answers %j scores %j', (distanceM, answerIndexes, expected) => {
  expect(scoreExplore({ distanceM, answerIndexes }, ROUTE)).toEqual(expected);
});

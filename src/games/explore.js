import { calculateSpeedKmh, KMH_PER_MPS } from '@peakward/training';
import { getGradePct } from './road.js';

/**
 * @import { GameRoute } from './routes/types.js'
 * @import { Explore, LandmarkCard, RideSecond } from './types.js'
 */

const CARD_DURATION_S = { fact: 45, question: 60, answer: 15 };

/** Riding the whole route earns this, and a part of it earns its share. */
const ROUTE_POINTS = 500;
/** For each correct answer. */
export const ANSWER_POINTS = 100;

/**
 * @param {GameRoute} route
 * @returns {{ type: LandmarkCard['type'], index: number, distanceM: number }[]} In riding order.
 */
function listLandmarks({ facts, questions }) {
  return [
    ...facts.map(({ distanceM }, index) => ({ type: 'fact', index, distanceM })),
    ...questions.map(({ distanceM }, index) => ({ type: 'question', index, distanceM })),
  ].sort((first, second) => first.distanceM - second.distanceM);
}

/**
 * @param {GameRoute} route
 * @returns {Explore}
 */
export function startExplore(route) {
  return {
    mode: 'explore',
    routeId: route.id,
    elapsedS: 0,
    distanceM: 0,
    speedKmh: 0,
    isEstimated: false,
    finishS: null,
    answerIndexes: route.questions.map(() => null),
    shownCount: 0,
    card: null,
  };
}

function moveRider(game, route, { powerW, isEstimated, massKg }) {
  const elapsedS = game.elapsedS + 1;
  if (game.finishS !== null || powerW === null) return { ...game, elapsedS, speedKmh: 0 };

  const grade = getGradePct(route, game.distanceM) / 100;
  const speedKmh = calculateSpeedKmh({ powerW, massKg, grade, surface: 'road' });
  const distanceM = Math.min(game.distanceM + speedKmh / KMH_PER_MPS, route.distanceM);
  const finishS = distanceM === route.distanceM ? elapsedS : null;
  return { ...game, elapsedS, distanceM, speedKmh, isEstimated, finishS };
}

/**
 * @param {Explore} game
 * @param {{ type: LandmarkCard['type'], index: number }} landmark
 * @returns {Explore}
 */
export function openCard(game, { type, index }) {
  return { ...game, card: { type, index, untilS: game.elapsedS + CARD_DURATION_S[type] } };
}

/**
 * @param {Explore} game
 * @returns {Explore}
 */
export const closeCard = (game) => ({ ...game, card: null });

const isAnswered = (game, { type, index }) =>
  type === 'question' && game.answerIndexes[index] !== null;

// A landmark waits for the card before it, so that close ones do not replace each other unread.
function updateCard(game, route) {
  if (game.card && game.elapsedS < game.card.untilS) return game;
  const landmark = listLandmarks(route)[game.shownCount];
  if (!landmark || landmark.distanceM > game.distanceM) return closeCard(game);
  const nextGame = { ...game, shownCount: game.shownCount + 1 };
  return isAnswered(game, landmark) ? closeCard(nextGame) : openCard(nextGame, landmark);
}

/**
 * @param {Explore} game
 * @param {GameRoute} route
 * @param {RideSecond} second
 * @returns {Explore} One second later.
 */
export function advanceExplore(game, route, second) {
  return updateCard(moveRider(game, route, second), route);
}

/**
 * @param {Explore} game
 * @param {number} questionIndex
 * @param {number} answerIndex
 * @returns {Explore} Unchanged if the question already has an answer.
 */
export function answerQuestion(game, questionIndex, answerIndex) {
  if (game.answerIndexes[questionIndex] !== null) return game;
  return {
    ...game,
    answerIndexes: game.answerIndexes.map((stored, index) =>
      index === questionIndex ? answerIndex : stored,
    ),
    card: {
      type: 'question',
      index: questionIndex,
      untilS: game.elapsedS + CARD_DURATION_S.answer,
    },
  };
}

/**
 * @param {Explore} game
 * @param {GameRoute} route
 * @returns {number[]} The indexes of the questions that the rider has reached and not answered.
 */
export function listOpenQuestions(game, { questions }) {
  return [...questions.keys()].filter(
    (index) => questions[index].distanceM <= game.distanceM && game.answerIndexes[index] === null,
  );
}

/**
 * @param {Explore} game
 * @param {GameRoute} route
 * @returns {{ correctCount: number, score: number }}
 */
export function scoreExplore({ distanceM, answerIndexes }, route) {
  const correctCount = route.questions.filter(
    ({ correctIndex }, index) => answerIndexes[index] === correctIndex,
  ).length;
  const routePoints = Math.floor((ROUTE_POINTS * distanceM) / route.distanceM);
  return { correctCount, score: routePoints + ANSWER_POINTS * correctCount };
}

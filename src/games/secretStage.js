import { LIMITS } from '@peakward/training';
import { getDistance } from 'geolib';

/**
 * @import { Coordinate, GameRoute } from './routes/types.js'
 * @import { GameRun, RideSecond, SecretStage } from './types.js'
 */

/** Most of the first clue is given, so that it comes in the warm-up. */
const START_CLUE_PROGRESS = 0.8;
/** What a whole session of such seconds adds to `clueProgress`. */
const CLUES_PER_SESSION = { onTarget: 6.5, unmeasured: 5.5, offTarget: 4 };
const FREE_RIDE_PLANNED_S = 45 * 60;
const MIN_CLUE_SPACING_S = 20;

const FULL_SCORE_RADIUS_M = 25_000;
const SCORE_HALVING_DISTANCE_M = 400_000;

/**
 * @param {GameRoute} route
 * @param {number} plannedS 0 for a free ride.
 * @returns {SecretStage}
 */
export function startSecretStage(route, plannedS) {
  return {
    mode: 'secret',
    routeId: route.id,
    elapsedS: 0,
    plannedS: plannedS || FREE_RIDE_PLANNED_S,
    clueProgress: START_CLUE_PROGRESS,
    shownCount: 0,
    nextShowS: 0,
    isOnTarget: false,
  };
}

/**
 * @param {SecretStage} game
 * @returns {number}
 */
export const countUnlockedClues = ({ clueProgress }) => Math.floor(clueProgress);

/**
 * @param {SecretStage} game
 * @param {GameRoute} route
 * @param {RideSecond} second
 * @returns {SecretStage} One second later.
 */
export function advanceSecretStage(game, route, { accuracy, isEasy }) {
  const gain = CLUES_PER_SESSION[accuracy] / game.plannedS;
  const nextGame = {
    ...game,
    elapsedS: game.elapsedS + 1,
    clueProgress: Math.min(game.clueProgress + gain, route.clues.length),
    isOnTarget: accuracy === 'onTarget',
  };
  const isClueWaiting = countUnlockedClues(nextGame) > nextGame.shownCount;
  if (!isClueWaiting || !isEasy || nextGame.elapsedS < nextGame.nextShowS) return nextGame;
  return {
    ...nextGame,
    shownCount: nextGame.shownCount + 1,
    nextShowS: nextGame.elapsedS + MIN_CLUE_SPACING_S,
  };
}

/**
 * @param {GameRoute} route
 * @param {Coordinate} pin
 * @returns {{ distanceM: number, score: number }}
 */
export function scoreGuess(route, pin) {
  const distanceM = getDistance(pin, route.location);
  const halvingCount = Math.max(distanceM - FULL_SCORE_RADIUS_M, 0) / SCORE_HALVING_DISTANCE_M;
  return { distanceM, score: Math.round(LIMITS.gameScore.max / 2 ** halvingCount) };
}

/**
 * A round ends when every route has been played in it.
 *
 * @param {GameRoute[]} routes
 * @param {GameRun[]} runs Must include the latest Secret Stage of each route.
 * @returns {{ roundNumber: number, unplayedRoutes: GameRoute[] }} The round of the next stage.
 */
export function findCurrentRound(routes, runs) {
  const stages = runs.filter(({ mode }) => mode === 'secret');
  const roundNumber = Math.max(1, ...stages.map((stage) => stage.roundNumber));
  const playedIds = stages
    .filter((stage) => stage.roundNumber === roundNumber)
    .map(({ routeId }) => routeId);
  const unplayedRoutes = routes.filter(({ id }) => !playedIds.includes(id));
  return unplayedRoutes.length > 0
    ? { roundNumber, unplayedRoutes }
    : { roundNumber: roundNumber + 1, unplayedRoutes: routes };
}

/**
 * Picks a route that the current round has not used. A round does not start with the route that
 * ended the previous one.
 *
 * @param {GameRoute[]} routes
 * @param {GameRun[]} runs Oldest first. Must include the latest Secret Stage of each route.
 * @param {number} randomShare From 0 up to, but not including, 1.
 * @returns {GameRoute}
 */
export function pickSecretRoute(routes, runs, randomShare) {
  const { unplayedRoutes } = findCurrentRound(routes, runs);
  const latestRouteId = runs.findLast(({ mode }) => mode === 'secret')?.routeId;
  const candidates = unplayedRoutes.filter(({ id }) => id !== latestRouteId);
  return candidates[Math.floor(randomShare * candidates.length)] ?? unplayedRoutes[0];
}

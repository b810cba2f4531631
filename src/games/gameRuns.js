import { scoreExplore } from './explore.js';
import { countUnlockedClues } from './secretStage.js';

/** @import { Game, GameRun } from './types.js' */

/**
 * @param {string} rideId
 * @param {Game} game
 * @param {{ route: import('./routes/types.js').GameRoute, roundNumber: number }} context Only Secret
 *   Stage uses `roundNumber`.
 * @returns {import('../api').Schemas['GameRunInput']}
 */
export function buildGameRunInput(rideId, game, { route, roundNumber }) {
  const identity = { id: rideId, mode: game.mode, routeId: route.id };
  if (game.mode === 'secret') {
    return { ...identity, roundNumber, clueCount: countUnlockedClues(game) };
  }
  const distanceM = Math.floor(game.distanceM);
  return { ...identity, ...scoreExplore(game, route), distanceM, finishS: game.finishS };
}

/**
 * @param {GameRun} run
 * @returns {boolean} It is a Secret Stage whose place must not be shown yet.
 */
export const isAwaitingGuess = ({ score }) => score === null;

/**
 * Secret Stage has one best score, and Explore has one for each route.
 *
 * @param {GameRun[]} runs
 * @param {{ mode: Game['mode'], routeId?: string }} game
 * @returns {number | null} Null without a scored run.
 */
export function findBestScore(runs, { mode, routeId }) {
  const scores = runs
    .filter((run) => run.mode === mode && (mode === 'secret' || run.routeId === routeId))
    .filter((run) => !isAwaitingGuess(run))
    .map(({ score }) => score);
  return scores.length > 0 ? Math.max(...scores) : null;
}

/**
 * @param {GameRun[]} runs
 * @param {GameRun} run One of `runs`, with a score.
 * @returns {boolean} It beats every other comparable run, and there is such a run.
 */
export function isNewBest(runs, run) {
  const otherRuns = runs.filter(({ id }) => id !== run.id);
  return run.score > (findBestScore(otherRuns, run) ?? Infinity);
}

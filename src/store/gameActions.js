import { buildGameRunInput, isAwaitingGuess } from '../games/gameRuns';
import { findGameRoute, GAME_ROUTES } from '../games/routes';
import { findCurrentRound, scoreGuess } from '../games/secretStage';
import { selectGameRunById, selectGameRuns } from './gameSelectors';
import { queueCommand } from './queueCommand';
import { selectUser } from './riderSlice';

const UNSET_RUN_FIELDS = {
  score: null,
  roundNumber: null,
  clueCount: null,
  guessLat: null,
  guessLon: null,
  distanceM: null,
  correctCount: null,
  finishS: null,
};

/**
 * Stores the game of a finished ride. A ride may be queued again, and then this does nothing.
 *
 * @param {string} rideId
 * @param {import('../games/types').Game} game
 */
export const queueGameRun = (rideId, game) => (dispatch, getState) => {
  const route = findGameRoute(game.routeId);
  if (!route || selectGameRunById(getState(), rideId)) return;

  const runs = selectGameRuns(getState());
  const { roundNumber } = findCurrentRound(GAME_ROUTES, runs);
  const gameRun = buildGameRunInput(rideId, game, { route, roundNumber });
  const run = { ...UNSET_RUN_FIELDS, ...gameRun, activityId: rideId };
  // The token may have expired during the ride, so the rider comes from the cache.
  const userId = selectUser(getState()).id;
  dispatch(
    queueCommand(
      { operationId: 'saveGameRun', payload: { gameRun }, userId },
      { gameRuns: [...runs, run] },
    ),
  );
};

/**
 * Scores the one guess of a Secret Stage.
 *
 * @param {string} runId
 * @param {import('../games/routes/types').Coordinate} pin
 */
export const submitGuess =
  (runId, pin) =>
  (dispatch, getState, { haptics }) => {
    const run = selectGameRunById(getState(), runId);
    if (!isAwaitingGuess(run)) return;

    const { score } = scoreGuess(findGameRoute(run.routeId), pin);
    const guess = { guessLat: pin.latitude, guessLon: pin.longitude, score };
    const gameRuns = selectGameRuns(getState()).map((stored) =>
      stored === run ? { ...run, ...guess } : stored,
    );
    const request = { operationId: 'saveGameGuess', pathParams: { runId }, payload: { guess } };
    dispatch(queueCommand(request, { gameRuns }));
    haptics.playSuccess();
  };

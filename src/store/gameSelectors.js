import { isAwaitingGuess } from '../games/gameRuns';
import { findGameRoute } from '../games/routes';
import { riderSlice } from './riderSlice';

/** @import { GameRun } from '../games/types' */

const NO_RUNS = [];

/**
 * @param {object} state
 * @returns {GameRun[]} The runs that the phone needs offline, oldest first. A cache may predate this
 *   field.
 */
export const selectGameRuns = (state) => riderSlice.selectSlice(state).gameRuns ?? NO_RUNS;

// A run from another phone may be on a route that this version of the app lacks.
const findShowableRun = (state, isMatch) =>
  selectGameRuns(state).find((run) => isMatch(run) && findGameRoute(run.routeId));

/**
 * @param {object} state
 * @param {string} rideId The id under which the ride was recorded, or that of its activity.
 * @returns {GameRun | undefined}
 */
export const selectGameRunById = (state, rideId) =>
  findShowableRun(state, ({ id, activityId }) => id === rideId || activityId === rideId);

/**
 * @param {object} state
 * @returns {GameRun | undefined} The oldest Secret Stage without a guess.
 */
export const selectUnguessedRun = (state) => findShowableRun(state, isAwaitingGuess);

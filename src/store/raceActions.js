import { selectOptimisticCommands } from './acceptedCommandsSlice';
import { queueCommand } from './queueCommand';

/**
 * Says whether a ride was a race.
 *
 * @param {string} activityId
 * @param {boolean} isRace
 */
export const markRace = (activityId, isRace) =>
  queueCommand({ operationId: 'markRace', pathParams: { activityId }, payload: { isRace } }, {});

/**
 * @param {object} state
 * @param {string} activityId
 * @returns {boolean | undefined} The rider's latest mark that the loaded list of races may lack.
 */
export function selectPendingRaceMark(state, activityId) {
  return selectOptimisticCommands(state)
    .filter(({ operationId }) => operationId === 'markRace')
    .filter(({ pathParams }) => pathParams.activityId === activityId)
    .pop()?.payload.isRace;
}

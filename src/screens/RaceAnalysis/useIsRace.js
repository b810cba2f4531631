import { useSelector } from 'react-redux';
import { api } from '../../api';
import { selectIsAdaptationLocked, selectPendingRaceMark } from '../../store';

/**
 * @param {string} activityId
 * @returns {boolean} Whether the ride counts as a race, with marks that the loaded list lacks.
 */
export function useIsRace(activityId) {
  const isLocked = useSelector(selectIsAdaptationLocked);
  const pendingMark = useSelector((state) => selectPendingRaceMark(state, activityId));
  const { currentData } = api.endpoints.listRaces.useQuery(undefined, { skip: isLocked });
  return pendingMark ?? Boolean(currentData?.races.some((race) => race.activityId === activityId));
}

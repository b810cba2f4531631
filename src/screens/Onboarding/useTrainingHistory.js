import { useSelector } from 'react-redux';
import { api } from '../../api';
import { selectPlan } from '../../store';

/**
 * @returns {{ isFirstPlan: boolean, history?: object | null, ftpEstimateW?: number | null }} What
 *   the rider's imported rides say. A later plan takes its fitness from the current one instead.
 */
export function useTrainingHistory() {
  const isFirstPlan = useSelector(selectPlan) === null;
  const { currentData } = api.endpoints.getTrainingHistory.useQuery(undefined, {
    skip: !isFirstPlan,
  });
  return { isFirstPlan, ...currentData };
}

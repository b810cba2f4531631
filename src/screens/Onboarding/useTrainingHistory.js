import { useSelector } from 'react-redux';
import { api } from '../../api';
import { selectPlan } from '../../store';

/**
 * @param {import('@peakward/training').Sport} sport Of the new plan.
 * @returns {{ isFirstPlan: boolean, isNewSport: boolean, history?: object | null,
 *   ftpEstimateW?: number | null }} What the stored activities of `sport` say. A next plan in the
 *   same sport takes its fitness from the current one instead.
 */
export function useTrainingHistory(sport) {
  const plan = useSelector(selectPlan);
  const isNewSport = plan?.settings.sport !== sport;
  const { currentData } = api.endpoints.getTrainingHistory.useQuery(undefined, {
    skip: !isNewSport,
  });
  const { history, runHistory, ftpEstimateW } = (isNewSport && currentData) || {};
  return {
    isFirstPlan: plan === null,
    isNewSport,
    ...(sport === 'run' ? { history: runHistory } : { history, ftpEstimateW }),
  };
}

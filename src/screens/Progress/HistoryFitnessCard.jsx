import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatNumber } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { selectIsAdaptationLocked, selectIsGoalAhead, selectPlan } from '../../store';

/** Imported history may be incomplete, so only a clearly higher fitness is worth a rebuild. */
const MIN_FITNESS_GAIN = 5;

/** Offers a rebuild when rides imported after onboarding show that the plan started too low. */
export function HistoryFitnessCard() {
  const { t } = useTranslation();
  const replan = useReplan();
  const { settings } = useSelector(selectPlan);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const history = api.endpoints.getProgress.useQuery(undefined, { skip: isLocked }).currentData
    ?.historyStart;
  if (!history || !isGoalAhead || history.startFitness < settings.startFitness + MIN_FITNESS_GAIN) {
    return null;
  }

  function rebuildPlan() {
    const longestSessionS = Math.max(settings.longestSessionS, history.longestSessionS);
    replan({
      type: 'changeSettings',
      settings: { ...settings, startFitness: history.startFitness, longestSessionS },
    });
  }

  const values = {
    planned: formatNumber(settings.startFitness),
    ridden: formatNumber(history.startFitness),
  };
  return (
    <Banner
      icon={History}
      title={t('progress.historyTitle')}
      body={t('progress.historyBody', values)}
    >
      <Button
        isCompact
        variant="raised"
        label={t('progress.historyAction')}
        onPress={rebuildPlan}
      />
    </Banner>
  );
}

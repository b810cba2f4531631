import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useReplan } from '../../hooks/useReplan';
import {
  selectActivities,
  selectIsAdaptationLocked,
  selectIsGoalAhead,
  selectPlan,
  selectRider,
} from '../../store';
import { PaceEstimateBanner } from './PaceEstimateBanner';
import { findFasterPace, isPlanPaceOutdated } from './paceSuggestions';

/** Offers the faster pace that a recent run shows, and after that a plan that is sized for it. */
export function PaceBanner() {
  const { t } = useTranslation();
  const replan = useReplan();
  const rider = useSelector(selectRider);
  const { settings } = useSelector(selectPlan);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const estimate = findFasterPace(useSelector(selectActivities), rider);
  const { thresholdPaceSPerKm } = rider;

  if (estimate) return <PaceEstimateBanner estimate={estimate} bodyKey="running.estimate.body" />;
  if (isLocked || !isGoalAhead || !isPlanPaceOutdated(settings, rider)) return null;
  return (
    <Banner
      icon={Timer}
      title={t('running.outdatedPlan.title')}
      body={t('running.outdatedPlan.body')}
    >
      <Button
        isCompact
        variant="raised"
        label={t('running.outdatedPlan.action')}
        onPress={() =>
          replan({ type: 'changeSettings', settings: { ...settings, thresholdPaceSPerKm } })
        }
      />
    </Banner>
  );
}

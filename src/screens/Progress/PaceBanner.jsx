import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatClock, formatDay, formatDistance, formatPace } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import {
  selectActivities,
  selectIsAdaptationLocked,
  selectIsGoalAhead,
  selectPlan,
  selectRider,
  toastShown,
  updateProfile,
} from '../../store';
import { findFasterPace, isPlanPaceOutdated } from './paceSuggestions';

/** Offers the faster pace that a recent run shows, and after that a plan that is sized for it. */
export function PaceBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const replan = useReplan();
  const rider = useSelector(selectRider);
  const { settings } = useSelector(selectPlan);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const estimate = findFasterPace(useSelector(selectActivities), rider);
  const { thresholdPaceSPerKm, units } = rider;

  function acceptEstimate() {
    dispatch(updateProfile({ thresholdPaceSPerKm: estimate.thresholdPaceSPerKm }));
    dispatch(toastShown('toast.saved'));
  }

  if (estimate) {
    const { distanceM, durationS, date } = estimate.activity;
    return (
      <Banner
        tone="good"
        icon={Timer}
        title={t('running.estimate.title', {
          pace: formatPace(estimate.thresholdPaceSPerKm, units),
        })}
        body={t('running.estimate.body', {
          distance: formatDistance(distanceM, units, 'run'),
          time: formatClock(durationS),
          day: formatDay(date),
        })}
      >
        <Button
          isCompact
          variant="raised"
          label={t('running.estimate.action')}
          onPress={acceptEstimate}
        />
      </Banner>
    );
  }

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

import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatClock, formatDay, formatDistance, formatPace } from '../../format';
import { selectRider, toastShown, updateProfile } from '../../store';

/**
 * A threshold pace estimated from a run. It applies only when the runner confirms it.
 *
 * @param {object} props
 * @param {NonNullable<ReturnType<typeof import('@peakward/training').estimateThresholdPace>>} props.estimate
 * @param {string} props.bodyKey Of a text with the run's `distance`, `time` and `day`.
 */
export function PaceEstimateBanner({ estimate: { thresholdPaceSPerKm, activity }, bodyKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { units } = useSelector(selectRider);

  function confirmEstimate() {
    dispatch(updateProfile({ thresholdPaceSPerKm }));
    dispatch(toastShown('toast.saved'));
  }

  return (
    <Banner
      tone="good"
      icon={Timer}
      title={t('running.estimate.title', { pace: formatPace(thresholdPaceSPerKm, units) })}
      body={t(bodyKey, {
        distance: formatDistance(activity.distanceM, units, 'run'),
        time: formatClock(activity.durationS),
        day: formatDay(activity.date),
      })}
    >
      <Button
        isCompact
        variant="raised"
        label={t('running.estimate.action')}
        onPress={confirmEstimate}
      />
    </Banner>
  );
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { formatDay, formatDuration, toLocalDate } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { useTask } from '../../hooks/useTask';
import { retryRefusedRide } from '../../store';
import { UnsavedRideBanner } from './UnsavedRideBanner';

/**
 * A recorded ride that the server refused, and that only this phone holds.
 *
 * @param {{ input: import('@peakward/training').ActivityInput, onDiscard: () => void }} props
 */
export function RefusedRideCard({ input, onDiscard }) {
  const { t } = useSportTranslation(input.sport);
  const dispatch = useDispatch();
  const { runTask, isBusy, error } = useTask();
  const body = t('indoor.refused.body', {
    duration: formatDuration(input.durationS),
    day: formatDay(toLocalDate(input.start)),
  });

  return (
    <UnsavedRideBanner
      sport={input.sport}
      hasFailed={Boolean(error)}
      onDiscard={onDiscard}
      tone="caution"
      icon={CloudAlert}
      title={t('indoor.refused.title')}
      body={body}
    >
      <Button
        fill
        isCompact
        variant="raised"
        label={t('common.retry')}
        isBusy={isBusy}
        onPress={() => runTask(() => dispatch(retryRefusedRide(input.id)))}
      />
    </UnsavedRideBanner>
  );
}

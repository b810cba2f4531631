import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Stack';
import { formatDay, formatDuration, toLocalDate } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { useTask } from '../../hooks/useTask';
import { retryRefusedRide } from '../../store';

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
    <Banner tone="caution" icon={CloudAlert} title={t('indoor.refused.title')} body={body}>
      <Row gap="sm" wrap>
        <Button
          fill
          isCompact
          variant="raised"
          label={t('common.retry')}
          isBusy={isBusy}
          onPress={() => runTask(() => dispatch(retryRefusedRide(input.id)))}
        />
        <Button
          fill
          isCompact
          variant="raised"
          label={t('indoor.end.discard')}
          onPress={onDiscard}
        />
      </Row>
      {error ? <ErrorText>{t('indoor.end.storageFailed')}</ErrorText> : null}
    </Banner>
  );
}

import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { formatClock } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { useTask } from '../../hooks/useTask';
import { finishRide } from '../../store';
import { UnsavedRideBanner } from './UnsavedRideBanner';

/**
 * Offers to resume or save a ride that the app was killed during.
 *
 * @param {{ ride: import('../../recording/ride').Ride, onDiscard: () => void }} props
 */
export function UnfinishedRideCard({ ride, onDiscard }) {
  const sport = ride.setup.outdoor?.sport;
  const { t } = useSportTranslation(sport);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { runTask, isBusy, error } = useTask();
  const { durationS, canSave } = ride.getSnapshot();

  async function saveRide() {
    await dispatch(finishRide(ride));
    navigation.navigate('RideSummary');
  }

  return (
    <UnsavedRideBanner
      sport={sport}
      hasFailed={Boolean(error)}
      onDiscard={onDiscard}
      icon={CirclePause}
      title={t('indoor.unfinished.title')}
      body={t('indoor.unfinished.body', { time: formatClock(durationS) })}
    >
      <Button
        fill
        isCompact
        label={t('indoor.unfinished.resume')}
        onPress={() =>
          navigation.navigate(ride.setup.outdoor ? 'Outdoor' : 'Ride', { isRestored: true })
        }
      />
      {canSave ? (
        <Button
          fill
          isCompact
          variant="raised"
          label={t('indoor.unfinished.save')}
          isBusy={isBusy}
          onPress={() => runTask(saveRide)}
        />
      ) : null}
    </UnsavedRideBanner>
  );
}

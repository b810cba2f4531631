import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { formatClock } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { useTask } from '../../hooks/useTask';
import { finishRide } from '../../store';
import { DiscardRideSheet } from './DiscardRideSheet';
import { useRide, useRideValue } from './RideContext';

/**
 * The only way out of a ride. Recording goes on behind it.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.note] What else saving does.
 * @param {() => void} [props.onSaved] Called once the summary has replaced the ride.
 * @param {() => void} props.onClose
 */
export function EndRideSheet({ note, onSaved, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ride = useRide();
  const sport = ride.setup.outdoor?.sport;
  const { t } = useSportTranslation(sport);
  const canSave = useRideValue((snapshot) => snapshot.canSave);
  const time = useRideValue((snapshot) => formatClock(snapshot.durationS));
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { runTask, isBusy, error } = useTask();

  async function saveRide() {
    await dispatch(finishRide(ride));
    navigation.replace('RideSummary');
    onSaved?.();
  }

  async function discardRide() {
    // If the journal cannot be deleted, Today offers the ride again.
    await Promise.allSettled([ride.discard()]);
    navigation.goBack();
  }

  function resumeRide() {
    ride.resume();
    onClose();
  }

  if (isDiscarding) {
    return (
      <DiscardRideSheet
        sport={sport}
        onConfirm={discardRide}
        onCancel={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <Sheet
      title={t(canSave ? 'indoor.end.title' : 'indoor.end.shortTitle')}
      body={canSave ? t('indoor.end.body', { time }) : t('indoor.end.shortBody')}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('indoor.end.keepRiding')}
            onPress={resumeRide}
          />
          {canSave ? (
            <Button
              fill
              label={t('indoor.end.save')}
              isBusy={isBusy}
              onPress={() => runTask(saveRide)}
            />
          ) : (
            <Button fill variant="danger" label={t('indoor.end.discard')} onPress={discardRide} />
          )}
        </>
      }
    >
      {canSave ? note : null}
      {error ? <ErrorText>{t('indoor.end.storageFailed')}</ErrorText> : null}
      {canSave ? (
        <Button
          isCompact
          variant="danger"
          label={t('indoor.end.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      ) : null}
    </Sheet>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useDeviceValue } from '../../hooks/useDevices';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import { PairTrainerButton, selectPairingStatus, StartButtons } from '../Devices/StartButtons';
import { buildRideOptions } from './groupSessions';

/**
 * Starts the ride. A guest with sensors follows the host at once; one without them chooses.
 *
 * @param {import('./Lobby').LobbyProps & { onPairTrainer: () => void }} props
 */
export function LobbyFooter({ connection, ride, self, onPairTrainer }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pairingStatus = useDeviceValue(selectPairingStatus);
  const { runTask, isBusy, error } = useTask();
  const isLive = ride.state === 'live';
  const wasLiveRef = useRef(isLive);

  function openRide(isManual) {
    // The host's own change of session may have arrived since the last render.
    const groupRide = buildRideOptions(connection.getSnapshot());
    navigation.replace('Ride', { groupRide, isManual });
  }

  async function startRide(isManual) {
    if (!isLive) await connection.send('start');
    openRide(isManual);
  }

  useEffect(() => {
    const hasJustStarted = isLive && !wasLiveRef.current;
    wasLiveRef.current = isLive;
    if (!hasJustStarted || self.isHost) return;
    haptics.playSuccess();
    if (pairingStatus === 'paired' && isFocused) openRide(false);
  });

  if (!isLive && !self.isHost) {
    return (
      <>
        {pairingStatus === 'unpaired' ? <PairTrainerButton onPress={onPairTrainer} /> : null}
        <Text variant="caption" color="secondary" align="center">
          {t(`groupRide.lobby.guestHints.${pairingStatus}`)}
        </Text>
      </>
    );
  }
  return (
    <>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      <StartButtons
        label={t(isLive ? 'groupRide.lobby.joinLive' : 'groupRide.lobby.startTogether')}
        manualLabel={t(isLive ? 'indoor.setup.startManual' : 'groupRide.lobby.startManual')}
        isBusy={isBusy}
        onStart={({ isManual }) => runTask(() => startRide(isManual))}
        onPairTrainer={onPairTrainer}
      />
    </>
  );
}

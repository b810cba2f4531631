import { useIsFocused, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useDeviceValue } from '../../hooks/useDevices';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import { selectIsRadioUnavailable } from '../Devices/RadioBanner';
import { buildRideOptions } from './groupSessions';

const selectHasSensors = (snapshot) =>
  !selectIsRadioUnavailable(snapshot) && Object.keys(snapshot.pairedDevices).length > 0;

/**
 * Starts the ride. A guest with sensors follows the host at once; one without them chooses.
 *
 * @param {import('./Lobby').LobbyProps} props
 */
export function LobbyFooter({ connection, ride, self }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSensors = useDeviceValue(selectHasSensors);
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
    if (hasSensors && isFocused) openRide(false);
  });

  if (!isLive && !self.isHost) {
    return (
      <Text variant="caption" color="secondary" align="center">
        {t(hasSensors ? 'groupRide.lobby.autoStart' : 'groupRide.lobby.pairFirst')}
      </Text>
    );
  }
  return (
    <>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      {hasSensors ? (
        <Button
          icon={Play}
          label={t(isLive ? 'groupRide.lobby.joinLive' : 'groupRide.lobby.startTogether')}
          isBusy={isBusy}
          onPress={() => runTask(() => startRide(false))}
        />
      ) : null}
      <Button
        isCompact
        variant={hasSensors ? 'plain' : 'tinted'}
        label={t(isLive ? 'indoor.setup.startManual' : 'groupRide.lobby.startManual')}
        isDisabled={isBusy}
        onPress={() => runTask(() => startRide(true))}
      />
      {hasSensors ? null : (
        <Text variant="caption" color="secondary" align="center">
          {t('groupRide.lobby.pairHint')}
        </Text>
      )}
    </>
  );
}

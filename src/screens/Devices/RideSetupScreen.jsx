import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { SessionCard } from '../../components/SessionCard';
import { Text } from '../../components/Text';
import { GAME_ROUTES } from '../../games/routes';
import { useDeviceValue } from '../../hooks/useDevices';
import { selectSessionById } from '../../store';
import { GamePicker } from '../Games/GamePicker';
import { PairingLayout } from './PairingLayout';
import { selectIsRadioUnavailable } from './RadioBanner';

const selectHasPairedDevice = ({ pairedDevices }) => Object.keys(pairedDevices).length > 0;

/**
 * Pairing and the choice of a game before a ride. Without `sessionId` the ride is a free one. The
 * route picker sets `routeId`.
 *
 * @param {{ navigation: object, route: { params?: { sessionId?: string, routeId?: string } } }} props
 */
export function RideSetupScreen({ navigation, route }) {
  const { sessionId, routeId = GAME_ROUTES[0].id } = route.params ?? {};
  const { t } = useTranslation();
  const session = useSelector((state) => selectSessionById(state, sessionId));
  const isRadioUnavailable = useDeviceValue(selectIsRadioUnavailable);
  const hasPairedDevice = useDeviceValue(selectHasPairedDevice);
  const [gameMode, setGameMode] = useState('none');
  const game = gameMode === 'none' ? undefined : { mode: gameMode, routeId };
  const startRide = (isManual) => navigation.replace('Ride', { sessionId, isManual, game });

  const footer = (
    <>
      {isRadioUnavailable ? null : (
        <Button
          icon={Play}
          label={t('indoor.setup.start')}
          isDisabled={!hasPairedDevice}
          onPress={() => startRide(false)}
        />
      )}
      <Button
        variant={isRadioUnavailable ? 'primary' : 'plain'}
        isCompact={!isRadioUnavailable}
        label={t('indoor.setup.startManual')}
        onPress={() => startRide(true)}
      />
      {isRadioUnavailable || !hasPairedDevice ? (
        <Text variant="caption" color="secondary" align="center">
          {t(isRadioUnavailable ? 'indoor.setup.manualHint' : 'indoor.setup.pairHint')}
        </Text>
      ) : null}
    </>
  );

  return (
    <PairingLayout title={t(session ? 'indoor.rideIndoors' : 'indoor.freeRide')} footer={footer}>
      <Headline
        titleKey="indoor.setup.headline"
        body={session ? undefined : t('indoor.setup.freeRideBody')}
      />
      {session ? <SessionCard session={session} /> : null}
      <GamePicker
        mode={gameMode}
        routeId={routeId}
        onChange={setGameMode}
        onPickRoute={() => navigation.navigate('RoutePicker', { sessionId, routeId })}
      />
    </PairingLayout>
  );
}

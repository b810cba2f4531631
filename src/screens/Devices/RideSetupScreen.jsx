import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Headline } from '../../components/Headline';
import { SessionCard } from '../../components/SessionCard';
import { GAME_ROUTES } from '../../games/routes';
import { selectSessionById } from '../../store';
import { GamePicker } from '../Games/GamePicker';
import { PairingLayout } from './PairingLayout';
import { StartButtons } from './StartButtons';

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
  const [gameMode, setGameMode] = useState('none');
  const game = gameMode === 'none' ? undefined : { mode: gameMode, routeId };

  const renderFooter = (pairTrainer) => (
    <StartButtons
      label={t('indoor.setup.start')}
      manualLabel={t('indoor.setup.startManual')}
      onStart={({ isManual }) => navigation.replace('Ride', { sessionId, isManual, game })}
      onPairTrainer={pairTrainer}
    />
  );

  return (
    <PairingLayout
      title={t(session ? 'indoor.rideIndoors' : 'indoor.freeRide')}
      renderFooter={renderFooter}
    >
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

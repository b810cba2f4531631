import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GameEndNote } from '../Games/GameEndNote';
import { GamePanel } from '../Games/GamePanel';
import { GameContext, useLiveGame } from '../Games/useLiveGame';
import { GroupRideDashboard } from '../GroupRide/GroupRideDashboard';
import { EndRideSheet } from './EndRideSheet';
import { RecordingFrame, useExitGuard } from './RecordingFrame';
import { useRide } from './RideContext';
import { RideDashboard } from './RideDashboard';
import { useRideServices } from './useRideServices';

/**
 * An indoor ride in progress.
 *
 * @param {{ route: { params: import('./useOpenRide').RideOptions & { game?: object } } }} props
 *   `game` is the choice that `useLiveGame` takes.
 */
export function RideScreen({ route }) {
  return (
    <RecordingFrame options={route.params}>
      <IndoorRide gameChoice={route.params.game} />
    </RecordingFrame>
  );
}

function IndoorRide({ gameChoice }) {
  const navigation = useNavigation();
  const ride = useRide();
  const [isEnding, setIsEnding] = useState(false);
  const game = useLiveGame(ride, gameChoice);
  const Dashboard = ride.setup.groupRide ? GroupRideDashboard : RideDashboard;
  useRideServices(!ride.setup.isManual);
  useExitGuard(() => setIsEnding(true));

  function openGuess() {
    if (game?.getSnapshot().mode !== 'secret') return;
    navigation.navigate('SecretStage', { runId: ride.setup.id });
  }

  return (
    <GameContext value={game}>
      <Dashboard panel={game ? <GamePanel /> : null} onFinish={() => setIsEnding(true)} />
      {isEnding ? (
        <EndRideSheet
          note={game ? <GameEndNote /> : null}
          onSaved={openGuess}
          onClose={() => setIsEnding(false)}
        />
      ) : null}
    </GameContext>
  );
}

import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { darkColors, ThemeProvider } from '../../theme';
import { GameEndNote } from '../Games/GameEndNote';
import { GamePanel } from '../Games/GamePanel';
import { GameContext, useLiveGame } from '../Games/useLiveGame';
import { GroupRideDashboard } from '../GroupRide/GroupRideDashboard';
import { EndRideSheet } from './EndRideSheet';
import { RideContext } from './RideContext';
import { RideDashboard } from './RideDashboard';
import { useOpenRide } from './useOpenRide';
import { useRideServices } from './useRideServices';

/**
 * A ride in progress, dark in both schemes.
 *
 * @param {{ route: { params: Parameters<typeof useOpenRide>[0] & { game?: object } } }} props
 *   `game` is the choice that `useLiveGame` takes.
 */
export function RideScreen({ route }) {
  const ride = useOpenRide(route.params);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.screen}>
        {isFocused ? <StatusBar barStyle="light-content" /> : null}
        {ride ? <OpenRide ride={ride} gameChoice={route.params.game} /> : null}
      </View>
    </ThemeProvider>
  );
}

function OpenRide({ ride, gameChoice }) {
  const navigation = useNavigation();
  const [isEnding, setIsEnding] = useState(false);
  const game = useLiveGame(ride, gameChoice);
  const Dashboard = ride.setup.groupRide ? GroupRideDashboard : RideDashboard;
  useRideServices(!ride.setup.isManual);

  usePreventRemove(true, ({ data: { action } }) => {
    if (ride.getSnapshot().status === 'ended') navigation.dispatch(action);
    else setIsEnding(true);
  });

  function openGuess() {
    if (game?.getSnapshot().mode !== 'secret') return;
    navigation.navigate('SecretStage', { runId: ride.setup.id });
  }

  return (
    <RideContext value={ride}>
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
    </RideContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: darkColors.page } });

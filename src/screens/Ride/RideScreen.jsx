import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { darkColors, ThemeProvider } from '../../theme';
import { GroupRideDashboard } from '../GroupRide/GroupRideDashboard';
import { EndRideSheet } from './EndRideSheet';
import { RideContext } from './RideContext';
import { RideDashboard } from './RideDashboard';
import { useOpenRide } from './useOpenRide';
import { useRideServices } from './useRideServices';

/**
 * A ride in progress, dark in both schemes.
 *
 * @param {{ route: { params: Parameters<typeof useOpenRide>[0] } }} props
 */
export function RideScreen({ route }) {
  const ride = useOpenRide(route.params);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.screen}>
        {isFocused ? <StatusBar barStyle="light-content" /> : null}
        {ride ? <OpenRide ride={ride} /> : null}
      </View>
    </ThemeProvider>
  );
}

function OpenRide({ ride }) {
  const navigation = useNavigation();
  const [isEnding, setIsEnding] = useState(false);
  const Dashboard = ride.setup.groupRide ? GroupRideDashboard : RideDashboard;
  useRideServices(!ride.setup.isManual);

  usePreventRemove(true, ({ data: { action } }) => {
    if (ride.getSnapshot().status === 'ended') navigation.dispatch(action);
    else setIsEnding(true);
  });

  return (
    <RideContext value={ride}>
      <Dashboard onFinish={() => setIsEnding(true)} />
      {isEnding ? <EndRideSheet onClose={() => setIsEnding(false)} /> : null}
    </RideContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: darkColors.page } });

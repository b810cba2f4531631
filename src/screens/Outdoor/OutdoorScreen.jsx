import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../components/Stack';
import { darkColors, spacing, ThemeProvider } from '../../theme';
import { EndRideSheet } from '../Ride/EndRideSheet';
import { RideContext, useRide } from '../Ride/RideContext';
import { useOpenRide } from '../Ride/useOpenRide';
import { CurrentStep } from './CurrentStep';
import { EffortGuide } from './EffortGuide';
import { LeadReadout } from './LeadReadout';
import { LiveSplitsSheet } from './LiveSplitsSheet';
import { LiveStats } from './LiveStats';
import { MapPanel } from './MapPanel';
import { OutdoorControls } from './OutdoorControls';
import { useOutdoorCues } from './useOutdoorCues';
import { useOutdoorServices } from './useOutdoorServices';

/**
 * A run or an outdoor ride in progress, dark in both schemes.
 *
 * @param {{ route: { params: Parameters<typeof useOpenRide>[0] } }} props
 */
export function OutdoorScreen({ route }) {
  const ride = useOpenRide(route.params);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.screen}>
        {isFocused ? <StatusBar barStyle="light-content" /> : null}
        <RideContext value={ride}>{ride ? <Recording /> : null}</RideContext>
      </View>
    </ThemeProvider>
  );
}

function Recording() {
  const ride = useRide();
  const { intervals, outdoor } = ride.setup;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  useOutdoorServices();
  useOutdoorCues(ride);

  usePreventRemove(true, ({ data: { action } }) => {
    if (ride.getSnapshot().status === 'ended') navigation.dispatch(action);
    else setSheet('end');
  });

  // With large text the numbers scroll, and the controls stay in reach.
  return (
    <>
      <Stack fill gap="sm" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <MapPanel />
          <CurrentStep />
          <LeadReadout />
          <LiveStats />
          {outdoor.hasGps || intervals.length > 0 ? null : <EffortGuide />}
        </ScrollView>
        <OutdoorControls onOpenSplits={() => setSheet('splits')} onFinish={() => setSheet('end')} />
      </Stack>
      {sheet === 'splits' ? <LiveSplitsSheet onClose={closeSheet} /> : null}
      {sheet === 'end' ? <EndRideSheet onClose={closeSheet} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.page },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../components/Stack';
import { spacing } from '../../theme';
import { EndRideSheet } from '../Ride/EndRideSheet';
import { RecordingFrame, useExitGuard } from '../Ride/RecordingFrame';
import { useRide } from '../Ride/RideContext';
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
 * A run or an outdoor ride in progress.
 *
 * @param {{ route: { params: import('../Ride/useOpenRide').RideOptions } }} props
 */
export function OutdoorScreen({ route }) {
  return (
    <RecordingFrame options={route.params}>
      <Recording />
    </RecordingFrame>
  );
}

function Recording() {
  const ride = useRide();
  const { intervals, outdoor } = ride.setup;
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  useOutdoorServices();
  useOutdoorCues(ride);
  useExitGuard(() => setSheet('end'));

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
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

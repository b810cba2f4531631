import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../../components/Stack';
import { spacing } from '../../theme';
import { CompactReadout } from './CompactReadout';
import { useIsPanelSpacious } from './DashboardPanel';
import { DeviceChips } from './DeviceChips';
import { MetricTiles } from './MetricTiles';
import { ModeSwitch } from './ModeSwitch';
import { PowerReadout } from './PowerReadout';
import { useRide } from './RideContext';
import { RideControls } from './RideControls';
import { RideGraph, RideTimes } from './RideGraph';
import { RideNotice } from './RideNotice';

const MIN_SPACIOUS_HEIGHT = 740;
/** On a shorter screen, a question's three answers need the graph's space. */
const MIN_HEIGHT_FOR_PANEL_AND_GRAPH = 700;
const MIN_CONTROLS_WIDTH = 320;
const COMPACT_PLOT_HEIGHT = 26;
const PANEL_PLOT_HEIGHT = 40;

/**
 * Lays out a ride for portrait or landscape. It reads no live value, so it does not re-render.
 *
 * @param {{ onFinish: () => void, panel?: import('react').ReactNode }} props `panel` gets the top
 *   of the screen, or its left in landscape, and may grow into it. The numbers shrink to make room.
 */
export function RideDashboard({ onFinish, panel }) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isPanelSpacious = useIsPanelSpacious();
  const isCompact = panel ? !isPanelSpacious : height < MIN_SPACIOUS_HEIGHT;
  const padding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + (isCompact ? spacing.xs : spacing.lg),
    paddingLeft: Math.max(insets.left, spacing.lg),
    paddingRight: Math.max(insets.right, spacing.lg),
  };
  const spaciousGap = panel ? 'md' : 'lg';
  const gap = isCompact ? 'sm' : spaciousGap;
  const layout = { gap, isCompact, isLandscape: width > height, onFinish };

  return (
    <Stack fill gap={gap} style={padding}>
      <Row gap="sm" justify="space-between">
        <DeviceChips />
        <ModeSwitch />
      </Row>
      {panel ? <PanelLayout {...layout} panel={panel} /> : <PlainLayout {...layout} />}
    </Stack>
  );
}

function PlainLayout({ gap, isCompact, isLandscape, onFinish }) {
  const readout = <PowerReadout isCompact={isCompact} />;
  const graph = <RideGraph minPlotHeight={isCompact ? COMPACT_PLOT_HEIGHT : undefined} />;
  const notice = <RideNotice onFinish={onFinish} />;
  if (isLandscape) {
    return (
      <TwoColumns
        gap={gap}
        left={
          <>
            {readout}
            {notice}
          </>
        }
      >
        <MetricTiles />
        {graph}
      </TwoColumns>
    );
  }
  return (
    <>
      <ScrollingColumn gap={gap}>
        {readout}
        <MetricTiles />
        {graph}
      </ScrollingColumn>
      {notice}
      <RideControls />
    </>
  );
}

// A panel that does not fit scrolls by itself, so that it never pushes the watts out of sight.
function PanelLayout({ gap, isCompact, isLandscape, onFinish, panel }) {
  const readout = <CompactReadout isLarge={!isCompact} />;
  const hasSteps = useRide().setup.intervals.length > 0;
  const hasRoomForGraph = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_PANEL_AND_GRAPH;
  const times = hasSteps ? <RideTimes /> : null;
  const smallGraph =
    isLandscape || hasRoomForGraph ? <RideGraph minPlotHeight={COMPACT_PLOT_HEIGHT} /> : times;
  const graphAndNotice = (
    <>
      {isCompact ? null : <RideGraph minPlotHeight={PANEL_PLOT_HEIGHT} />}
      <RideNotice onFinish={onFinish} fallback={isCompact ? smallGraph : null} />
    </>
  );
  if (isLandscape) {
    return (
      <TwoColumns gap={gap} left={panel}>
        {readout}
        {graphAndNotice}
      </TwoColumns>
    );
  }
  return (
    <>
      <ScrollingColumn gap={gap}>{panel}</ScrollingColumn>
      {readout}
      <Stack gap="sm">{graphAndNotice}</Stack>
      <RideControls />
    </>
  );
}

function TwoColumns({ gap, left, children }) {
  return (
    <Row fill gap="lg" align="stretch">
      <ScrollingColumn gap={gap}>{left}</ScrollingColumn>
      <Stack fill gap={gap} style={styles.controlColumn}>
        <ScrollingColumn gap={gap}>{children}</ScrollingColumn>
        <RideControls />
      </Stack>
    </Row>
  );
}

// With large text the numbers scroll, and the controls stay in reach.
function ScrollingColumn({ gap, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.column}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { flexGrow: 1 },
  controlColumn: { minWidth: MIN_CONTROLS_WIDTH },
});

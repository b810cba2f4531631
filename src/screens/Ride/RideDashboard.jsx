import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../../components/Stack';
import { spacing } from '../../theme';
import { DeviceChips } from './DeviceChips';
import { MetricTiles } from './MetricTiles';
import { ModeSwitch } from './ModeSwitch';
import { PowerReadout } from './PowerReadout';
import { RideControls } from './RideControls';
import { RideGraph } from './RideGraph';
import { RideNotice } from './RideNotice';

const MIN_SPACIOUS_HEIGHT = 740;
const MIN_CONTROLS_WIDTH = 320;

/**
 * Lays out a ride for portrait or landscape. It reads no live value, so it does not re-render.
 *
 * @param {{ onFinish: () => void }} props
 */
export function RideDashboard({ onFinish }) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isCompact = height < MIN_SPACIOUS_HEIGHT;
  const padding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + (isCompact ? spacing.xs : spacing.lg),
    paddingLeft: Math.max(insets.left, spacing.lg),
    paddingRight: Math.max(insets.right, spacing.lg),
  };
  const gap = isCompact ? 'sm' : 'lg';
  const readout = <PowerReadout isCompact={isCompact} />;
  const notice = <RideNotice onFinish={onFinish} />;

  return (
    <Stack fill gap={gap} style={padding}>
      <Row gap="sm" justify="space-between">
        <DeviceChips />
        <ModeSwitch />
      </Row>
      {width > height ? (
        <Row fill gap="lg" align="stretch">
          <ScrollingColumn gap={gap}>
            {readout}
            {notice}
          </ScrollingColumn>
          <Stack fill gap={gap} style={styles.controlColumn}>
            <ScrollingColumn gap={gap}>
              <MetricTiles />
              <RideGraph />
            </ScrollingColumn>
            <RideControls />
          </Stack>
        </Row>
      ) : (
        <>
          <ScrollingColumn gap={gap}>
            {readout}
            <MetricTiles />
            <RideGraph />
            {notice}
          </ScrollingColumn>
          <RideControls />
        </>
      )}
    </Stack>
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

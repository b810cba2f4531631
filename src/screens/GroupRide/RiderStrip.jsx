import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing, tabularFigures } from '../../theme';
import { describeRiderEffort, formatGap, getEffortColor, getRiderName } from './riderText';

/** A screen of this height has room for nine riders in three rows. */
const MIN_GRID_HEIGHT = 830;
/** Leaves part of a fourth rider in view, which shows that the row scrolls. */
const MIN_COLUMN_WIDTH = 94;
const MAX_NAME_WIDTH = 120;

/**
 * Each other rider's gap and effort: in a grid or, on a short screen, in a row that scrolls.
 *
 * @param {{ standings: import('../../groupRide/standings').Standing[] }} props
 */
export function RiderStrip({ standings }) {
  const isGrid = useSafeAreaFrame().height >= MIN_GRID_HEIGHT;
  if (standings.length === 0) return null;

  const tiles = standings.map((standing) => (
    <RiderTile
      key={standing.id}
      standing={standing}
      style={isGrid ? styles.gridTile : styles.rowTile}
    />
  ));
  if (isGrid) {
    return (
      <Row wrap align="flex-start" style={styles.content}>
        {tiles}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {tiles}
    </ScrollView>
  );
}

function RiderTile({ standing, style }) {
  const effortStyle = standing.status === 'riding' && { color: getEffortColor(standing) };
  return (
    <Stack accessible style={[styles.tile, style]}>
      <Text variant="label" color="secondary" numberOfLines={1} style={styles.name}>
        {getRiderName(standing)}
      </Text>
      {standing.tick ? (
        <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit style={tabularFigures}>
          {formatGap(standing.gapS)}
        </Text>
      ) : null}
      <Text variant="label" color="secondary" style={[tabularFigures, effortStyle]}>
        {describeRiderEffort(standing)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  tile: { paddingRight: spacing.md, paddingVertical: spacing.xs },
  gridTile: { width: '33%' },
  rowTile: { minWidth: MIN_COLUMN_WIDTH },
  name: { maxWidth: MAX_NAME_WIDTH },
});

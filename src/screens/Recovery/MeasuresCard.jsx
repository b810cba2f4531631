import { clampNumber } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, spacing, useTheme } from '../../theme';
import { describeNorm, formatValue, formatValueWithUnit, locateValue } from './measureText';

const TRACK_HEIGHT = 6;
const DOT_SIZE = 20;
/** The normal range takes this share of the track, in its middle. */
const BAND_SHARE = 0.44;
const EDGE_SHARE = 0.08;

/**
 * Each of the latest day's values against its normal range.
 *
 * @param {{ measures: import('../../api').Schemas['RecoveryMeasure'][] }} props
 */
export function MeasuresCard({ measures }) {
  return (
    <Card isFlush>
      {measures.map((summary) => (
        <MeasureRow key={summary.measure} summary={summary} />
      ))}
    </Card>
  );
}

function MeasureRow({ summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { measure, value } = summary;
  const location = locateValue(summary);
  const name = t(`recovery.measures.${measure}.name`);
  const label = [
    name,
    value === null ? t('recovery.noReading') : formatValueWithUnit(measure, value),
    location && t(`recovery.sides.${location.side}`),
    describeNorm(summary),
  ];

  return (
    <Row
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      gap="sm"
      style={styles.row}
    >
      <Stack style={styles.name}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="caption" color="secondary">
          {describeNorm(summary)}
        </Text>
      </Stack>
      <RangeTrack summary={summary} color={location?.color} />
      <Text variant="heading" align="right" style={styles.value}>
        {formatValue(measure, value)}
        {value === null ? null : (
          <Text variant="caption" color="secondary" style={styles.unit}>
            {` ${t(`recovery.measures.${measure}.unit`)}`}
          </Text>
        )}
      </Text>
    </Row>
  );
}

function getTrackShare({ value, norm: { min, max } }) {
  const offset = (value - (min + max) / 2) / (max - min || 1);
  return clampNumber(0.5 + offset * BAND_SHARE, EDGE_SHARE, 1 - EDGE_SHARE);
}

function RangeTrack({ summary, color }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {summary.norm ? <View style={styles.band} /> : null}
      {color ? (
        <View
          style={[
            styles.dot,
            { left: `${getTrackShare(summary) * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: spacing.md },
  name: { flex: 41 },
  value: { flex: 33 },
  unit: { letterSpacing: 0 },
  track: {
    flex: 26,
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TRACK_HEIGHT,
    backgroundColor: colors.hairline,
  },
  band: {
    width: `${BAND_SHARE * 100}%`,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT,
    backgroundColor: colors.zones[2],
    opacity: 0.6,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: DOT_SIZE,
    borderColor: colors.card,
  },
}));

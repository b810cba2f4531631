import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { createStylesHook, radii, spacing } from '../../theme';
import { EffortGuide } from '../Outdoor/EffortGuide';
import { LiveText } from './LiveText';
import { useRide, useRideValue } from './RideContext';

const SELECTOR_BY_METRIC = {
  stepLeft: ({ stepRemainingS }) => formatClock(stepRemainingS),
  rideLeft: ({ plannedS, durationS }) => formatClock(plannedS - durationS),
  time: ({ durationS }) => formatClock(durationS),
  cadence: ({ cadenceRpm }) => cadenceRpm,
  heartRate: ({ heartRateBpm }) => heartRateBpm,
};

/** The timer, cadence and heart rate. A manual ride has only timers or, if it is free, the talk test. */
export function MetricTiles() {
  const { isManual, intervals } = useRide().setup;
  const hasStep = useRideValue((snapshot) => snapshot.stepIndex !== null);
  if (isManual && intervals.length === 0) return <EffortGuide />;
  if (isManual && !hasStep) return null;

  const metrics = isManual
    ? ['stepLeft', 'rideLeft']
    : [hasStep ? 'stepLeft' : 'time', 'cadence', 'heartRate'];
  return (
    <Row gap="sm" align="stretch">
      {metrics.map((metric) => (
        <MetricTile key={metric} metric={metric} />
      ))}
    </Row>
  );
}

function MetricTile({ metric }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectText = (snapshot) => SELECTOR_BY_METRIC[metric](snapshot) ?? t('indoor.noValue');
  // A timer of an hour or more needs a wider tile.
  const isWide = useRideValue((snapshot) => String(selectText(snapshot)).length > '59:59'.length);
  return (
    <View accessible style={[styles.tile, isWide && styles.wide]}>
      <Text variant="caption" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {t(`indoor.tiles.${metric}`)}
      </Text>
      <LiveText variant="stat" numberOfLines={1} adjustsFontSizeToFit selectText={selectText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  wide: { flex: 1.45 },
}));

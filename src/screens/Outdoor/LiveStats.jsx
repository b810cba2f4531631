import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, formatNumber, getUnitLabel, toDisplayUnit } from '../../format';
import { createStylesHook, radii, spacing } from '../../theme';
import { MAX_LIVE_FONT_SCALE } from '../Ride/fontScale';
import { LiveText } from '../Ride/LiveText';
import { selectHasHours } from '../Ride/readoutValues';
import { useRide, useRideValue } from '../Ride/RideContext';
import { getLeadMetric } from './LeadReadout';
import { formatDistanceValue, formatMetricValue, getMetricUnit } from './metricText';
import { usePairedRoles } from './sensorRoles';
import { useIsSpacious } from './useIsSpacious';

const MAX_STAT_COUNT = 4;

const FORMATTERS = {
  distance: ({ distanceM }, units) => formatDistanceValue(distanceM, units),
  time: ({ durationS }) => formatClock(durationS),
  timeLeft: ({ durationS, plannedS }) => formatClock(Math.max(plannedS - durationS, 0)),
  speed: ({ speedMps }, units) => formatMetricValue(speedMps, 'speed', units),
  meanPace: ({ meanSpeedMps }, units) => formatMetricValue(meanSpeedMps, 'pace', units),
  heartRate: ({ heartRateBpm }, units) => formatMetricValue(heartRateBpm, 'heartRate', units),
  power: ({ powerW }, units) => formatMetricValue(powerW, 'power', units),
  ascent: ({ ascentM }, units) => formatNumber(toDisplayUnit(ascentM ?? 0, 'ascent', units)),
};

function listStatNames(setup, pairedRoles) {
  const { sport, hasGps } = setup.outdoor;
  const isShownByName = {
    distance: hasGps,
    time: hasGps,
    timeLeft: !hasGps && setup.intervals.length > 0,
    speed: hasGps && sport === 'cycle',
    meanPace: hasGps && sport === 'run',
    power: pairedRoles.includes('powerMeter'),
    heartRate: pairedRoles.includes('heartRate'),
    ascent: hasGps && sport === 'cycle',
  };
  return Object.keys(isShownByName)
    .filter((name) => isShownByName[name] && name !== getLeadMetric(setup))
    .slice(0, MAX_STAT_COUNT);
}

/** The totals, and the sensors' values that are not the large number. */
export function LiveStats() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setup } = useRide();
  const { sport, units } = setup.outdoor;
  const names = listStatNames(setup, usePairedRoles(sport));
  const isSpacious = useIsSpacious();
  const hasHours = useRideValue(selectHasHours);
  const isFree = setup.intervals.length === 0;
  if (names.length === 0) return null;

  const isGrid = names.length === MAX_STAT_COUNT && (isSpacious || isFree);
  const isCompact = names.length === MAX_STAT_COUNT && !isGrid;
  const gridVariant = isSpacious && isFree && !hasHours ? 'display' : 'stat';
  const rowVariant = isCompact ? 'heading' : 'headline';

  const labelValues = {
    context: isCompact ? 'compact' : undefined,
    distanceUnit: getUnitLabel('distance', units),
    ascentUnit: getUnitLabel('ascent', units),
    speedUnit: getMetricUnit('speed', units),
  };
  return (
    <Row justify="space-around" wrap style={styles.card}>
      {names.map((name) => (
        <View key={name} accessible style={[styles.stat, isGrid && styles.gridStat]}>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
            {t(`outdoor.stats.${name}`, labelValues)}
          </Text>
          <LiveText
            variant={isGrid ? gridVariant : rowVariant}
            maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
            selectText={(snapshot) => FORMATTERS[name](snapshot, units)}
          />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    rowGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  stat: { alignItems: 'center', paddingHorizontal: spacing.xs },
  gridStat: { width: '50%' },
}));

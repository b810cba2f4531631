import { clampNumber } from '@peakward/training';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Footprints from 'lucide-react-native/icons/footprints';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStepKind } from '../../recording/outdoor/stepKinds';
import {
  getTargetedValue,
  getTargetRange,
  getTargetStatus,
} from '../../recording/outdoor/targetRange';
import { createStylesHook, radii, typography } from '../../theme';
import { LiveText } from '../Ride/LiveText';
import { useRide, useRideValue } from '../Ride/RideContext';
import { useStepColor } from './CurrentStep';
import {
  formatMetricValue,
  formatTargetRange,
  getMetricUnit,
  getSpeedMetric,
  isDisplayable,
} from './metricText';
import { describeStepFeel } from './stepText';
import { useIsSpacious } from './useIsSpacious';

const BAND_WIDTH_PCT = 24;
const FIELD_BY_METRIC = {
  pace: 'speedMps',
  speed: 'speedMps',
  power: 'powerW',
  heartRate: 'heartRateBpm',
};
const ICON_BY_MISSING_REASON = {
  gps: SatelliteDish,
  sensor: BluetoothSearching,
  stopped: Footprints,
};

/**
 * @param {import('../../recording/types').RideSetup} setup
 * @returns {import('./metricText').Metric | null} The large number. Null if nothing measures one.
 */
export function getLeadMetric({ intervals, outdoor: { sport, hasGps, targetMetric } }) {
  const isGuidedByHeartRate = targetMetric === 'heartRate' && intervals.length > 0;
  if (targetMetric === 'power' || isGuidedByHeartRate) return targetMetric;
  return hasGps ? getSpeedMetric(sport) : null;
}

/** The pace, speed, power or heart rate, against the step's target. */
export function LeadReadout() {
  const { setup } = useRide();
  const metric = getLeadMetric(setup);
  const stepIndex = useRideValue((snapshot) => snapshot.stepIndex);
  if (!metric && stepIndex === null) return null;

  return (
    <Stack gap="xs">
      {metric ? <LeadValue metric={metric} /> : null}
      {stepIndex === null ? null : <StepTarget stepIndex={stepIndex} hasGauge={metric !== null} />}
    </Stack>
  );
}

function findMissingReason(value, metric) {
  if (isDisplayable(value, metric)) return null;
  if (value !== null) return 'stopped';
  return FIELD_BY_METRIC[metric] === 'speedMps' ? 'gps' : 'sensor';
}

// The reason for a missing value has the number's height, so that the layout does not shift.
function LeadValue({ metric }) {
  const { t } = useTranslation();
  const { units } = useRide().setup.outdoor;
  const field = FIELD_BY_METRIC[metric];
  const missingReason = useRideValue((snapshot) => findMissingReason(snapshot[field], metric));
  const variant = useIsSpacious() ? 'liveCompact' : 'liveClock';

  if (missingReason) {
    return (
      <Row accessible gap="md" justify="center" style={{ height: typography[variant].lineHeight }}>
        <Icon glyph={ICON_BY_MISSING_REASON[missingReason]} color="secondary" size={28} />
        <Text variant="headline" color="secondary" maxFontSizeMultiplier={1}>
          {t(`outdoor.missingReasons.${missingReason}`)}
        </Text>
      </Row>
    );
  }
  return (
    <Row accessible gap="sm" align="baseline" justify="center">
      <LiveText
        variant={variant}
        maxFontSizeMultiplier={1}
        selectText={(snapshot) => formatMetricValue(snapshot[field], metric, units)}
      />
      <Text variant="heading" color="secondary" maxFontSizeMultiplier={1}>
        {getMetricUnit(metric, units)}
      </Text>
    </Row>
  );
}

function StepTarget({ stepIndex, hasGauge }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setup } = useRide();
  const range = getTargetRange(setup, stepIndex);
  const targetStatus = useRideValue((snapshot) => getTargetStatus(setup, snapshot));
  if (!range) {
    return (
      <Text color="secondary" align="center">
        {describeStepFeel(setup, stepIndex)}
      </Text>
    );
  }
  return (
    <>
      {hasGauge ? <RangeGauge range={range} stepIndex={stepIndex} /> : null}
      <Row gap="sm" justify="center" wrap style={styles.targetLine}>
        <Text color="secondary">
          {t('indoor.target')} <Text variant="strong">{formatTargetRange(setup, stepIndex)}</Text>
        </Text>
        {targetStatus ? (
          <Badge
            tone={targetStatus === 'within' ? 'good' : 'caution'}
            label={t(`outdoor.statuses.${targetStatus}`, { context: setup.outdoor.targetMetric })}
          />
        ) : null}
      </Row>
    </>
  );
}

// It repeats the numbers beside it. Harder is to the right.
function RangeGauge({ range: { min, max }, stepIndex }) {
  const styles = useStyles();
  const { setup } = useRide();
  const getStepColor = useStepColor();
  const isEasy = getStepKind(setup.intervals[stepIndex], setup) === 'easy';
  const leftPct = useRideValue((snapshot) => {
    const value = getTargetedValue(setup, snapshot);
    if (value === null) return null;
    const bandShare = (value - (min + max) / 2) / (max - min);
    return Math.round(clampNumber(50 + bandShare * BAND_WIDTH_PCT, 1, 99));
  });
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.band,
          isEasy && styles.openBand,
          { backgroundColor: getStepColor(stepIndex) },
        ]}
      />
      {leftPct === null ? null : <View style={[styles.needle, { left: `${leftPct}%` }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  targetLine: { minHeight: 26 },
  track: {
    alignItems: 'center',
    height: 10,
    marginHorizontal: '6%',
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  band: { width: `${BAND_WIDTH_PCT}%`, height: '100%', borderRadius: radii.pill },
  openBand: { alignSelf: 'flex-start', width: `${50 + BAND_WIDTH_PCT / 2}%` },
  needle: {
    position: 'absolute',
    top: -6,
    width: 5,
    height: 22,
    marginLeft: -2.5,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));

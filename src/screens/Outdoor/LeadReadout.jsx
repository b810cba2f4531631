import { clampNumber } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStepKind } from '../../recording/outdoor/stepKinds';
import {
  getTargetedValue,
  getTargetRange,
  getTargetStatus,
} from '../../recording/outdoor/targetRange';
import { createStylesHook, radii } from '../../theme';
import { LiveText } from '../Ride/LiveText';
import { useRide, useRideValue } from '../Ride/RideContext';
import { useStepColor } from './CurrentStep';
import { formatMetricValue, formatTargetRange, getMetricUnit, getSpeedMetric } from './metricText';
import { describeStepFeel } from './stepText';
import { useIsSpacious } from './useIsSpacious';

const BAND_WIDTH_PCT = 24;
const FIELD_BY_METRIC = {
  pace: 'speedMps',
  speed: 'speedMps',
  power: 'powerW',
  heartRate: 'heartRateBpm',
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
  const styles = useStyles();
  const { setup } = useRide();
  const { units } = setup.outdoor;
  const metric = getLeadMetric(setup);
  const stepIndex = useRideValue((snapshot) => snapshot.stepIndex);
  const hasReading = useRideValue((snapshot) => snapshot[FIELD_BY_METRIC[metric]] > 0);
  const isSpacious = useIsSpacious();
  if (!metric && stepIndex === null) return null;

  return (
    <Stack gap="xs">
      {metric ? (
        <Row accessible gap="sm" align="baseline" style={styles.centered}>
          <LiveText
            variant={isSpacious ? 'liveCompact' : 'liveClock'}
            color={hasReading ? 'text' : 'muted'}
            maxFontSizeMultiplier={1}
            selectText={(snapshot) =>
              formatMetricValue(snapshot[FIELD_BY_METRIC[metric]], metric, units)
            }
          />
          <Text variant="heading" color="secondary" maxFontSizeMultiplier={1}>
            {getMetricUnit(metric, units)}
          </Text>
        </Row>
      ) : null}
      {stepIndex === null ? null : <StepTarget stepIndex={stepIndex} hasGauge={metric !== null} />}
    </Stack>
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
  centered: { alignSelf: 'center' },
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

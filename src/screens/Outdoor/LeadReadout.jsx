import { clampNumber } from '@peakward/training';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Footprints from 'lucide-react-native/icons/footprints';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getStepKind } from '../../recording/outdoor/stepKinds';
import {
  getTargetedValue,
  getTargetRange,
  getTargetStatus,
} from '../../recording/outdoor/targetRange';
import { typography } from '../../theme';
import { Gauge } from '../Ride/Gauge';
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
  const { setup } = useRide();
  const { units } = setup.outdoor;
  const field = FIELD_BY_METRIC[metric];
  const missingReason = useRideValue((snapshot) => findMissingReason(snapshot[field], metric));
  const isOffTarget = useRideValue((snapshot) =>
    ['below', 'above'].includes(getTargetStatus(setup, snapshot)),
  );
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
        color={isOffTarget ? 'caution' : 'text'}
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
      <Row
        gap="sm"
        align="baseline"
        justify={targetStatus ? 'space-between' : 'center'}
        wrap
        style={styles.targetLine}
      >
        <Text color="secondary" maxFontSizeMultiplier={1}>
          {t('indoor.target')}{' '}
          <Text variant="rowTitle" maxFontSizeMultiplier={1}>
            {formatTargetRange(setup, stepIndex)}
          </Text>
        </Text>
        {targetStatus ? (
          <Text
            variant="heading"
            color={targetStatus === 'within' ? 'good' : 'caution'}
            maxFontSizeMultiplier={1}
          >
            {t(`outdoor.statuses.${targetStatus}`, { context: setup.outdoor.targetMetric })}
          </Text>
        ) : null}
      </Row>
    </>
  );
}

function RangeGauge({ range: { min, max }, stepIndex }) {
  const { setup } = useRide();
  const getStepColor = useStepColor();
  const isEasy = getStepKind(setup.intervals[stepIndex], setup) === 'easy';

  function selectNeedlePct(snapshot) {
    const value = getTargetedValue(setup, snapshot);
    if (value === null) return null;
    const bandShare = (value - (min + max) / 2) / (max - min);
    return Math.round(clampNumber(50 + bandShare * BAND_WIDTH_PCT, 1, 99));
  }

  return (
    <Gauge
      tint={getStepColor(stepIndex)}
      bandWidthPct={BAND_WIDTH_PCT}
      hasNoMinimum={isEasy}
      selectNeedlePct={selectNeedlePct}
    />
  );
}

const styles = StyleSheet.create({ targetLine: { minHeight: typography.heading.lineHeight } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, getUnitLabel } from '../../format';
import { MAX_LIVE_FONT_SCALE } from './fontScale';
import { LiveText } from './LiveText';
import {
  selectManualTarget,
  useIsPowerMeasured,
  useStepTint,
  useTargetText,
} from './readoutValues';
import { useRideValue } from './RideContext';
import { describeCurrentStep } from './stepText';
import { TargetGauge } from './TargetGauge';

const selectHasStep = ({ stepIndex }) => stepIndex !== null;
const selectTimer = ({ stepRemainingS, durationS }) => formatClock(stepRemainingS ?? durationS);

/**
 * The step, power, timer, target and sensors, for a dashboard that has a panel.
 *
 * @param {{ isLarge: boolean }} props
 */
export function CompactReadout({ isLarge }) {
  const { t } = useTranslation();
  const tint = useStepTint();
  const isPowerMeasured = useIsPowerMeasured();
  const hasStep = useRideValue(selectHasStep);
  const leadVariant = isLarge ? 'liveClock' : 'display';
  const stepName = (
    <LiveText
      role="heading"
      variant="eyebrow"
      maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
      selectText={describeCurrentStep}
      style={[styles.shrinking, { color: tint }]}
    />
  );

  if (!isPowerMeasured && !hasStep) {
    return (
      <Stack style={styles.centered}>
        {stepName}
        <LiveText variant={leadVariant} maxFontSizeMultiplier={1} selectText={selectTimer} />
      </Stack>
    );
  }
  return (
    <Stack>
      <Row gap="sm" justify="space-between">
        {stepName}
        <Text variant="eyebrow" color="secondary" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
          {t(hasStep ? 'indoor.tiles.stepLeft' : 'indoor.tiles.time')}
        </Text>
      </Row>
      <Row gap="sm" align="baseline" justify="space-between">
        {isPowerMeasured ? (
          <MeasuredPower variant={leadVariant} />
        ) : (
          <ManualTarget variant={leadVariant} />
        )}
        <Timer isLarge={isLarge} />
      </Row>
      {isPowerMeasured ? (
        <>
          <TargetGauge tint={tint} />
          <MetricColumns variant={isLarge ? 'stat' : 'heading'} />
        </>
      ) : (
        <Text color="secondary" maxFontSizeMultiplier={1}>
          {t('indoor.rideByFeel')}
        </Text>
      )}
    </Stack>
  );
}

function PowerValue({ unit, ...textProps }) {
  return (
    <Row accessible gap="xs" align="baseline">
      <LiveText maxFontSizeMultiplier={1} {...textProps} />
      <Text variant="heading" color="secondary" maxFontSizeMultiplier={1}>
        {unit}
      </Text>
    </Row>
  );
}

function MeasuredPower({ variant }) {
  const { t } = useTranslation();
  const hasReading = useRideValue(({ powerW }) => powerW !== null);
  return (
    <PowerValue
      variant={variant}
      color={hasReading ? 'text' : 'muted'}
      unit={getUnitLabel('power', 'metric')}
      selectText={({ powerW }) => powerW ?? t('indoor.noValue')}
    />
  );
}

function ManualTarget({ variant }) {
  const { t } = useTranslation();
  const hasFtp = useRideValue(({ referenceFtpW }) => referenceFtpW !== null);
  const unit = hasFtp ? getUnitLabel('power', 'metric') : t('indoor.pctFtpUnit');
  return <PowerValue variant={variant} unit={unit} selectText={selectManualTarget} />;
}

function Timer({ isLarge }) {
  const hasHours = useRideValue((snapshot) => selectTimer(snapshot).length > '59:59'.length);
  return (
    <LiveText
      variant={hasHours && isLarge ? 'title' : 'display'}
      align="right"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      selectText={selectTimer}
      style={styles.timer}
    />
  );
}

function MetricColumns({ variant }) {
  const { t } = useTranslation();
  const target = useTargetText();
  const noValue = t('indoor.noValue');
  return (
    <Row gap="sm" justify="space-between" style={styles.columns}>
      <MetricColumn variant={variant} label={target.label} selectText={() => target.value} />
      <MetricColumn
        variant={variant}
        align="center"
        label={target.cadenceRange ?? t('indoor.tiles.cadence')}
        selectText={({ cadenceRpm }) => cadenceRpm ?? noValue}
      />
      <MetricColumn
        variant={variant}
        align="right"
        label={t('indoor.tiles.heartRate')}
        selectText={({ heartRateBpm }) => heartRateBpm ?? noValue}
      />
    </Row>
  );
}

function MetricColumn({ label, align, ...textProps }) {
  return (
    <Stack accessible fill>
      <Text variant="caption" color="secondary" align={align} maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <LiveText align={align} maxFontSizeMultiplier={1} {...textProps} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  shrinking: { flexShrink: 1 },
  timer: { flex: 1 },
  columns: { paddingTop: 2 },
});

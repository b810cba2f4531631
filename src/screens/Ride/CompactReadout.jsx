import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, getUnitLabel } from '../../format';
import { LiveText } from './LiveText';
import { TargetLine } from './PowerReadout';
import { selectManualTarget, useIsPowerMeasured, useStepTint } from './readoutValues';
import { useRideValue } from './RideContext';
import { describeCurrentStep } from './stepText';
import { TargetGauge } from './TargetGauge';

const selectHasStep = ({ stepIndex }) => stepIndex !== null;

/**
 * The step, power, timer and target in a few lines, for a dashboard that has a panel.
 *
 * @param {{ isLarge: boolean }} props
 */
export function CompactReadout({ isLarge }) {
  const { t } = useTranslation();
  const tint = useStepTint();
  const isPowerMeasured = useIsPowerMeasured();
  const hasStep = useRideValue(selectHasStep);
  const powerVariant = isLarge ? 'liveClock' : 'display';

  return (
    <Stack>
      <Row gap="sm" justify="space-between">
        <LiveText
          role="heading"
          variant="eyebrow"
          selectText={describeCurrentStep}
          style={[styles.shrinking, { color: tint }]}
        />
        <Text variant="eyebrow" color="secondary">
          {t(hasStep ? 'indoor.tiles.stepLeft' : 'indoor.tiles.time')}
        </Text>
      </Row>
      <Row gap="sm" align="baseline" justify="space-between">
        {isPowerMeasured ? <MeasuredPower variant={powerVariant} /> : null}
        {!isPowerMeasured && hasStep ? <ManualTarget variant={powerVariant} /> : null}
        <Timer isLarge={isLarge} />
      </Row>
      {isPowerMeasured ? (
        <>
          <TargetGauge tint={tint} />
          <Row wrap justify="space-between" style={styles.details}>
            <TargetLine />
            <SensorLine />
          </Row>
        </>
      ) : null}
      {!isPowerMeasured && hasStep ? <Text color="secondary">{t('indoor.rideByFeel')}</Text> : null}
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

const selectTimer = ({ stepRemainingS, durationS }) => formatClock(stepRemainingS ?? durationS);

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

function SensorLine() {
  const { t } = useTranslation();
  const selectText = ({ cadenceRpm, heartRateBpm }) =>
    [
      cadenceRpm === null ? null : t('common.rpm', { value: cadenceRpm }),
      heartRateBpm === null ? null : t('common.bpm', { value: heartRateBpm }),
    ]
      .filter(Boolean)
      .join(' · ');
  return <LiveText variant="label" selectText={selectText} />;
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  timer: { flex: 1 },
  details: { columnGap: 4, paddingTop: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, getUnitLabel } from '../../format';
import { LiveText } from './LiveText';
import { selectManualTarget, useIsPowerMeasured, useStepTint } from './readoutValues';
import { useRideValue } from './RideContext';
import { describeCurrentStep } from './stepText';
import { selectShownTargetW, TargetGauge } from './TargetGauge';

const CADENCE_TOLERANCE_RPM = 5;

/**
 * The lead of the ride screen: the step, the 3-second power, and the target.
 *
 * @param {{ isCompact: boolean }} props
 */
export function PowerReadout({ isCompact }) {
  const isPowerMeasured = useIsPowerMeasured();
  const tint = useStepTint();
  const variant = isCompact ? 'liveCompact' : 'live';

  return (
    <Stack style={styles.readout}>
      <LiveText
        role="heading"
        variant="eyebrow"
        selectText={describeCurrentStep}
        style={{ color: tint }}
      />
      {isPowerMeasured ? (
        <MeasuredPower variant={variant} tint={tint} isCompact={isCompact} />
      ) : (
        <ManualTarget variant={variant} />
      )}
    </Stack>
  );
}

function LargeValue({ variant, color, selectText, unit }) {
  return (
    <Row accessible gap="sm" align="baseline">
      <LiveText variant={variant} color={color} maxFontSizeMultiplier={1} selectText={selectText} />
      {unit ? (
        <Text variant="stat" color="secondary" maxFontSizeMultiplier={1}>
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}

function MeasuredPower({ variant, tint, isCompact }) {
  const { t } = useTranslation();
  const hasFourDigits = useRideValue(({ powerW }) => powerW >= 1000);
  const hasReading = useRideValue(({ powerW }) => powerW !== null);
  return (
    <>
      <LargeValue
        variant={hasFourDigits ? 'liveCompact' : variant}
        color={hasReading ? 'text' : 'muted'}
        unit={getUnitLabel('power', 'metric')}
        selectText={({ powerW }) => powerW ?? t('indoor.noValue')}
      />
      <Stack gap={isCompact ? 'xs' : 'md'} style={styles.target}>
        <TargetGauge tint={tint} />
        <TargetLine />
      </Stack>
    </>
  );
}

/** The target or the slope in words, with the step's cadence. */
export function TargetLine() {
  const { t } = useTranslation();
  const isErg = useRideValue((snapshot) => snapshot.mode === 'erg');
  const targetPowerW = useRideValue(selectShownTargetW);
  const cadenceRpm = useRideValue((snapshot) => snapshot.targetCadenceRpm);
  const gradePct = useRideValue((snapshot) => snapshot.gradePct);
  const [label, value] =
    targetPowerW === null
      ? [t('indoor.slope'), t('common.pct', { value: gradePct })]
      : [t(isErg ? 'indoor.target' : 'indoor.guide'), t('common.watts', { value: targetPowerW })];

  return (
    <Text color="secondary" align="center">
      {label} <Text variant="strong">{value}</Text>
      {cadenceRpm
        ? ` · ${t('indoor.cadenceRange', { min: cadenceRpm - CADENCE_TOLERANCE_RPM, max: cadenceRpm + CADENCE_TOLERANCE_RPM })}`
        : null}
    </Text>
  );
}

// Power is not measured, so the large number is the target or, without one, the time.
function ManualTarget({ variant }) {
  const { t } = useTranslation();
  const hasStep = useRideValue((snapshot) => snapshot.stepIndex !== null);
  const hasFtp = useRideValue((snapshot) => snapshot.referenceFtpW !== null);
  if (!hasStep) {
    return (
      <LargeValue variant="liveClock" selectText={({ durationS }) => formatClock(durationS)} />
    );
  }

  return (
    <>
      <LargeValue
        variant={variant}
        unit={hasFtp ? getUnitLabel('power', 'metric') : t('indoor.pctFtpUnit')}
        selectText={selectManualTarget}
      />
      <Text color="secondary" align="center">
        {t('indoor.rideByFeel')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  target: { width: '87%' },
});

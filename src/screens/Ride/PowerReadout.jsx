import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, getUnitLabel } from '../../format';
import { MAX_LIVE_FONT_SCALE } from './fontScale';
import { LiveText } from './LiveText';
import {
  selectHasHours,
  selectManualTarget,
  useIsPowerMeasured,
  useStepTint,
  useTargetText,
} from './readoutValues';
import { useRideValue } from './RideContext';
import { describeCurrentStep } from './stepText';
import { TargetGauge } from './TargetGauge';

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
      <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.target}>
        <TargetGauge tint={tint} />
        <TargetLine isCompact={isCompact} />
      </Stack>
    </>
  );
}

function TargetLine({ isCompact }) {
  const { label, value, cadenceRange } = useTargetText();
  return (
    <Row accessible gap="xs" align="baseline" justify="center" wrap>
      <Text color="secondary" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
        {label}
      </Text>
      <Text variant={isCompact ? 'heading' : 'headline'} maxFontSizeMultiplier={1}>
        {value}
      </Text>
      {cadenceRange ? (
        <Text color="secondary" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
          · {cadenceRange}
        </Text>
      ) : null}
    </Row>
  );
}

// Power is not measured, so the large number is the target or, without one, the time.
function ManualTarget({ variant }) {
  const { t } = useTranslation();
  const hasStep = useRideValue((snapshot) => snapshot.stepIndex !== null);
  const hasFtp = useRideValue((snapshot) => snapshot.referenceFtpW !== null);
  const hasHours = useRideValue(selectHasHours);
  if (!hasStep) {
    return (
      <LargeValue
        variant={hasHours ? 'liveClock' : 'liveCompact'}
        selectText={({ durationS }) => formatClock(durationS)}
      />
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
  target: { width: '90%' },
});

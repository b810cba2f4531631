import { MINUTE_S } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { spacing, useTheme } from '../../theme';
import { LiveText } from '../Ride/LiveText';
import { selectHasHours } from '../Ride/readoutValues';
import { useRide, useRideValue } from '../Ride/RideContext';
import { useIsSpacious } from './useIsSpacious';

const STROKE_WIDTH = 10;
const TICK_WIDTH = 1.5;

const selectShare = ({ durationS, plannedS }) =>
  plannedS > 0 ? Math.min(durationS / plannedS, 1) : (durationS % MINUTE_S) / MINUTE_S;

/** The timer of a recording without GPS, in a ring that fills over the session or each minute. */
export function TimerDial() {
  const { t } = useTranslation();
  const { intervals, outdoor } = useRide().setup;
  const isSpacious = useIsSpacious();
  const hasHours = useRideValue(selectHasHours);
  const hasRing = isSpacious || intervals.length === 0;
  const size = isSpacious ? 300 : 230;
  return (
    <Stack gap="lg" style={styles.panel}>
      <Stack accessible style={[styles.dial, hasRing && { width: size, height: size }]}>
        {hasRing ? <Ring size={size} hasTicks={isSpacious} /> : null}
        <Text variant="eyebrow" color="secondary">
          {t(`outdoor.timed.${outdoor.sport}`)}
        </Text>
        <LiveText
          variant={isSpacious && !hasHours ? 'liveClock' : 'display'}
          maxFontSizeMultiplier={1}
          selectText={({ durationS }) => formatClock(durationS)}
        />
      </Stack>
      {intervals.length > 0 ? (
        <Text variant="caption" color="secondary" align="center">
          {t('outdoor.timed.hint')}
        </Text>
      ) : null}
    </Stack>
  );
}

function Ring({ size, hasTicks }) {
  const { colors } = useTheme();
  const share = useRideValue(selectShare);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const tickRadius = radius - 2 * STROKE_WIDTH;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={colors.track} />
      {hasTicks ? (
        <Circle
          {...circle}
          r={tickRadius}
          stroke={colors.muted}
          strokeDasharray={[TICK_WIDTH, (2 * Math.PI * tickRadius) / MINUTE_S - TICK_WIDTH]}
        />
      ) : null}
      <Circle
        {...circle}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[share * circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.sm },
  dial: { alignItems: 'center', justifyContent: 'center' },
});

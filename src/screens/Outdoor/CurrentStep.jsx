import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { getStepZone } from '../../recording/outdoor/stepKinds';
import { createStylesHook, useTheme } from '../../theme';
import { MAX_LIVE_FONT_SCALE } from '../Ride/fontScale';
import { LiveText } from '../Ride/LiveText';
import { useRide, useRideValue } from '../Ride/RideContext';
import { describeStep, getOutdoorStepName } from './stepText';
import { useIsSpacious } from './useIsSpacious';

const UPCOMING_OPACITY = 0.3;

/** @returns {(stepIndex: number) => string} Gives the colour of a step's zone. */
export function useStepColor() {
  const { colors } = useTheme();
  const { intervals, outdoor } = useRide().setup;
  return (stepIndex) => colors.zones[getStepZone(intervals[stepIndex], outdoor.sport) - 1];
}

/** What to do now, for how much longer, and what follows. */
export function CurrentStep() {
  const { t } = useTranslation();
  const { setup } = useRide();
  const getStepColor = useStepColor();
  const stepIndex = useRideValue((snapshot) => snapshot.stepIndex);
  const nextStepIndex = useRideValue((snapshot) => snapshot.nextStepIndex);
  const isSpacious = useIsSpacious();
  if (setup.intervals.length === 0) return null;
  if (stepIndex === null) {
    return (
      <Text role="heading" variant="eyebrow" color="good" align="center">
        {t('indoor.steps.complete')}
      </Text>
    );
  }

  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack fill>
          <Text
            variant="eyebrow"
            maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
            style={{ color: getStepColor(stepIndex) }}
          >
            {getOutdoorStepName(setup, stepIndex)}
          </Text>
          <Text
            role="heading"
            variant={isSpacious ? 'headline' : 'heading'}
            maxFontSizeMultiplier={1}
          >
            {describeStep(setup, stepIndex)}
          </Text>
        </Stack>
        <LiveText
          variant="stat"
          maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
          accessibilityHint={t('indoor.tiles.stepLeft')}
          selectText={({ stepRemainingS }) => formatClock(stepRemainingS)}
        />
      </Row>
      <StepStrip stepIndex={stepIndex} />
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
        {nextStepIndex === null
          ? t('indoor.lastStep')
          : t('outdoor.next', { step: describeStep(setup, nextStepIndex) })}
      </Text>
    </Stack>
  );
}

function StepStrip({ stepIndex }) {
  const styles = useStyles();
  const getStepColor = useStepColor();
  const { intervals } = useRide().setup;
  return (
    <Row aria-hidden style={styles.strip}>
      {intervals.map(({ durationS }, index) => {
        const fill = [styles.fill, { backgroundColor: getStepColor(index) }];
        return (
          <View key={index} style={[styles.segment, { flex: durationS }]}>
            <View style={[fill, index >= stepIndex && styles.upcoming]} />
            {index === stepIndex ? <StepProgress style={fill} durationS={durationS} /> : null}
          </View>
        );
      })}
    </Row>
  );
}

function StepProgress({ style, durationS }) {
  const widthPct = useRideValue(({ stepRemainingS }) =>
    Math.round(100 * (1 - stepRemainingS / durationS)),
  );
  return <View style={[style, { width: `${widthPct}%` }]} />;
}

const useStyles = createStylesHook(() => ({
  strip: { gap: 2 },
  segment: { height: 8, minWidth: 2, overflow: 'hidden', borderRadius: 3 },
  fill: { position: 'absolute', width: '100%', height: '100%' },
  upcoming: { opacity: UPCOMING_OPACITY },
}));

import { MINUTE_S } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format';
import { useLayoutSize } from '../Ride/useLayoutSize';
import { WorkoutPlot } from '../Ride/WorkoutPlot';

// The plot dims whole steps, so the step in which the ride stopped becomes two.
function splitCurrentStep({ intervals, stepIndex, stepRemainingS }) {
  return intervals.flatMap((step, index) =>
    index === stepIndex
      ? [
          { ...step, durationS: step.durationS - stepRemainingS },
          { ...step, durationS: stepRemainingS },
        ]
      : step,
  );
}

/**
 * The session as it was ridden.
 *
 * @param {{ snapshot: import('../../recording/types').RideSnapshot }} props At the ride's end.
 */
export function RiddenGraph({ snapshot }) {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const { durationS, plannedS } = snapshot;
  const axisS = Math.max(durationS, plannedS);
  // `formatDuration` keeps the seconds of up to 5 minutes, as an interval needs.
  const roundedS = durationS < MINUTE_S ? durationS : Math.round(durationS / MINUTE_S) * MINUTE_S;
  const stopText =
    durationS < plannedS
      ? t('indoor.summary.partRidden', { duration: formatDuration(roundedS) })
      : null;
  const plottedSnapshot = { ...snapshot, intervals: splitCurrentStep(snapshot) };

  return (
    <Stack accessible role="img" aria-label={stopText ?? t('indoor.summary.graph')} gap="xs">
      <View onLayout={onLayout} style={styles.plot}>
        {size ? (
          <WorkoutPlot
            snapshot={plottedSnapshot}
            axisS={axisS}
            width={size.width}
            height={size.height}
          />
        ) : null}
      </View>
      <Row gap="sm" justify="space-between">
        <Text variant="axis" color="secondary">
          {stopText ?? t('charts.start')}
        </Text>
        <Text variant="axis" color="secondary">
          {formatDuration(axisS)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: 92 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format';
import { useLayoutSize } from '../Ride/useLayoutSize';
import { WorkoutPlot } from '../Ride/WorkoutPlot';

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
  const progress =
    durationS < plannedS
      ? t('indoor.summary.partRidden', { duration: formatDuration(durationS) })
      : t('indoor.summary.allRidden');

  return (
    <Stack accessible role="img" aria-label={t('indoor.summary.graph', { progress })} gap="xs">
      <View onLayout={onLayout} style={styles.plot}>
        {size ? (
          <WorkoutPlot snapshot={snapshot} axisS={axisS} width={size.width} height={size.height} />
        ) : null}
      </View>
      <Row gap="sm" justify="space-between">
        <Text variant="axis" color={durationS < plannedS ? 'secondary' : 'good'}>
          {progress}
        </Text>
        <Text variant="axis" color="secondary">
          {formatDuration(axisS)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: 92 } });

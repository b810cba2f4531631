import { getWeekday } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatWeekday, getWeekdayNames } from '../../format';
import { useTheme } from '../../theme';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

const SERIES = [
  { field: 'plannedDurationS', labelKey: 'planned', color: 'muted' },
  { field: 'doneDurationS', labelKey: 'done', color: 'accent' },
];

/**
 * A week's planned and done time, as a pair of bars a day.
 *
 * @param {{ days: { date: string, plannedDurationS: number, doneDurationS: number }[] }} props
 */
export function ReviewBars({ days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxDurationS = Math.max(...days.flatMap((day) => SERIES.map(({ field }) => day[field])));
  const summary = days
    .filter((day) => SERIES.some(({ field }) => day[field] > 0))
    .map(({ date, plannedDurationS, doneDurationS }) =>
      t('coachFeed.weekReview.daySummary', {
        day: formatWeekday(date),
        done: formatDuration(doneDurationS),
        planned: formatDuration(plannedDurationS),
      }),
    );
  const getBarStyle = (durationS, color) => ({
    height: Math.max(MIN_BAR_HEIGHT, (durationS / maxDurationS) * MAX_BAR_HEIGHT),
    backgroundColor: colors[durationS > 0 ? color : 'hairline'],
  });

  return (
    <Stack accessible role="img" aria-label={summary.join(', ')} gap="sm">
      <Row gap="md" align="flex-end">
        {days.map((day) => (
          <Stack key={day.date} gap="xs" fill>
            <Row align="flex-end" style={styles.pair}>
              {SERIES.map(({ field, color }) => (
                <View key={field} style={[styles.bar, getBarStyle(day[field], color)]} />
              ))}
            </Row>
            <Text variant="axis" color="secondary" align="center">
              {getWeekdayNames(getWeekday(day.date)).initial}
            </Text>
          </Stack>
        ))}
      </Row>
      <Row gap="md">
        {SERIES.map(({ labelKey, color }) => (
          <Row key={labelKey} gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="axis" color="secondary">
              {t(`coachFeed.weekReview.${labelKey}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 2 },
  bar: { flex: 1, borderRadius: 4 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});

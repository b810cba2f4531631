import { scaleSqrt } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  formatDuration,
  formatHours,
  formatShortDate,
  getWeekdayNames,
  WEEKDAYS_FROM_MONDAY,
} from '../../format';
import { createStylesHook, radii, tabularFigures } from '../../theme';
import { getActivityColor } from '../Activity/activityText';

const DOT_SIZE = { min: 6, max: 24 };
const CELL_SIZE = 28;
const LABEL_PROPS = { variant: 'axis', color: 'secondary', maxFontSizeMultiplier: 1.3 };

/**
 * A row for each week and a dot for each day. A dot's size is the time, and its colour the type.
 *
 * @param {{ weeks: ReturnType<typeof import('./summarizeRecentWeeks').summarizeRecentWeeks>['weeks'], today: string }} props
 */
export function TrainingCalendar({ weeks, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxDurationS = Math.max(...weeks.flatMap(({ days }) => days.map((day) => day.durationS)));
  const toDotSize = scaleSqrt([0, maxDurationS], [0, DOT_SIZE.max]);
  const summary = weeks.map(({ startDate, durationS }) =>
    t('rides.recent.weekSummary', {
      day: formatShortDate(startDate),
      duration: formatDuration(durationS),
    }),
  );

  function renderDot({ date, durationS, mainActivity }) {
    if (!mainActivity) return <View style={date <= today ? styles.restDot : styles.futureDot} />;
    const size = Math.max(DOT_SIZE.min, toDotSize(durationS));
    const backgroundColor = getActivityColor(mainActivity);
    return <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />;
  }

  return (
    <Stack accessible role="img" aria-label={summary.join(', ')} gap="xs">
      <Row>
        <View style={styles.date} />
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text key={weekday} {...LABEL_PROPS} align="center" style={styles.weekday}>
            {getWeekdayNames(weekday).initial}
          </Text>
        ))}
        <View style={styles.total} />
      </Row>
      {weeks.map(({ startDate, days, durationS }) => (
        <Row key={startDate}>
          <Text {...LABEL_PROPS} style={styles.date}>
            {formatShortDate(startDate)}
          </Text>
          {days.map((day) => (
            <View key={day.date} style={[styles.cell, day.date === today && styles.today]}>
              {renderDot(day)}
            </View>
          ))}
          <Text {...LABEL_PROPS} color="text" align="right" style={styles.total}>
            {formatHours(durationS)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  date: { width: 54 },
  total: { width: 44, ...tabularFigures },
  weekday: { flex: 1 },
  cell: { flex: 1, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: 8, backgroundColor: colors.track },
  dot: { borderRadius: radii.pill },
  restDot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.muted },
  futureDot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.hairline },
}));

import { addDays, getWeekday } from '@peakward/training';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatHours, formatWeekday, getWeekdayNames } from '../../format';
import { getKindColor, useTheme } from '../../theme';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const MAX_BAR_HEIGHT = 96;
const REST_BAR_HEIGHT = 4;

/**
 * One week as a bar per day, by riding time.
 *
 * @param {{ startDate: string, sessions: import('@peakward/training').Session[] }} props
 */
export function WeekBars({ startDate, sessions }) {
  const { colors } = useTheme();
  const maxDurationS = Math.max(...sessions.map((session) => session.durationS));
  const summary = sessions
    .map(({ date, durationS }) => `${formatWeekday(date)} ${formatDuration(durationS)}`)
    .join(', ');

  function renderDay(_unused, dayIndex) {
    const date = addDays(startDate, dayIndex);
    const session = sessions.find((candidate) => candidate.date === date);
    const barStyle = session
      ? {
          height: (session.durationS / maxDurationS) * MAX_BAR_HEIGHT,
          backgroundColor: getKindColor(session.kind),
        }
      : { height: REST_BAR_HEIGHT, backgroundColor: colors.hairline };
    return (
      <Stack key={date} gap="xs" fill>
        {session ? (
          <Text variant="axis" color="secondary" align="center">
            {formatHours(session.durationS)}
          </Text>
        ) : null}
        <View style={[styles.bar, barStyle]} />
        <Text variant="axis" color="secondary" align="center">
          {getWeekdayNames(getWeekday(date)).initial}
        </Text>
      </Stack>
    );
  }

  return (
    <Row accessible role="img" aria-label={summary} gap="sm" align="flex-end">
      {Array.from({ length: 7 }, renderDay)}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 6 } });

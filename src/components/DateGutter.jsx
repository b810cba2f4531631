import { getWeekday } from '@peakward/training';
import { StyleSheet, View } from 'react-native';
import { formatDayOfMonth, formatLongDay, formatMonth, getWeekdayNames } from '../format';
import { spacing } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A row of a day list: the date on the left and its children beside it.
 *
 * @param {{ date: string, isToday?: boolean, isDateHidden?: boolean, hasMonth?: boolean, children: import('react').ReactNode }} props
 *   `isDateHidden` is for the second and later rows of a day. `hasMonth` replaces the weekday.
 */
export function DateGutter({
  date,
  isToday = false,
  isDateHidden = false,
  hasMonth = false,
  children,
}) {
  const color = isToday ? 'accent' : 'secondary';
  return (
    <Row gap="sm">
      <View style={styles.gutter}>
        {isDateHidden ? null : (
          <View accessible aria-label={formatLongDay(date)}>
            <Text variant="heading" color={color} align="center">
              {formatDayOfMonth(date)}
            </Text>
            <Text variant="axis" color={color} align="center" style={styles.weekday}>
              {hasMonth ? formatMonth(date) : getWeekdayNames(getWeekday(date)).short}
            </Text>
          </View>
        )}
      </View>
      <Stack fill>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  gutter: { minWidth: 40, paddingVertical: spacing.xs },
  weekday: { textTransform: 'uppercase' },
});

import { addDays } from '@peakward/training';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayRange, formatDistance, formatLoad } from '../../format';
import { selectRider } from '../../store';
import { spacing } from '../../theme';

/**
 * A week's dates and totals. A runner also gets the distance.
 *
 * @param {{ week: import('./groupByWeek').WeekRow }} props
 */
export function WeekHeading({ week }) {
  const { today, sport, units } = useSelector(selectRider);
  const endDate = addDays(week.startDate, 6);
  const year = endDate.slice(0, 4);
  const range = formatDayRange(week.startDate, endDate);
  const hasDistance = sport === 'run' && week.runDistanceM > 0;
  const totals = [hasDistance && formatDistance(week.runDistanceM, units, sport), formatLoad(week)];
  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Text role="heading" variant="heading">
        {today.startsWith(year) ? range : `${range} ${year}`}
      </Text>
      <Text variant="caption" color="secondary">
        {totals.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});

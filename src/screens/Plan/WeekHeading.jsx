import { addDays } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayRange } from '../../format';
import { spacing } from '../../theme';
import { describeWeekTotals } from './describeWeekTotals';

/**
 * A week's dates and totals.
 *
 * @param {{ week: object, today: string }} props
 */
export function WeekHeading({ week, today }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Row gap="sm">
        <Text role="heading" variant="heading">
          {formatDayRange(week.startDate, addDays(week.startDate, 6))}
        </Text>
        {week.isRecoveryWeek ? <Badge tone="good" label={t('plan.recoveryWeek')} /> : null}
      </Row>
      <Text variant="caption" color="secondary">
        {describeWeekTotals(week, today)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

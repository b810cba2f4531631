import { addDays } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayRange, formatHours, formatNumber } from '../../format';
import { spacing } from '../../theme';

/**
 * A week's dates and totals. Once it has begun, what was ridden stands against the plan.
 *
 * @param {{ week: object, today: string }} props
 */
export function WeekHeading({ week, today }) {
  const { t } = useTranslation();
  const totals = {
    plannedHours: formatHours(week.plannedDurationS),
    plannedTss: formatNumber(week.plannedTss),
    riddenHours: formatHours(week.riddenDurationS),
    riddenTss: formatNumber(week.riddenTss),
  };
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Row gap="sm">
        <Text role="heading" variant="heading">
          {formatDayRange(week.startDate, addDays(week.startDate, 6))}
        </Text>
        {week.isRecoveryWeek ? <Badge tone="good" label={t('plan.recoveryWeek')} /> : null}
      </Row>
      <Text variant="caption" color="secondary">
        {t(week.startDate <= today ? 'plan.weekProgress' : 'plan.weekTotals', totals)}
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

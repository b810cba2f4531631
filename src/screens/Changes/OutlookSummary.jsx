import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatHours, formatNumber, formatSigned } from '../../format';
import { createStylesHook, radii, spacing } from '../../theme';

const WEEK_FIGURE = { key: 'weekDurationS', format: formatHours };
const GOAL_FIGURES = [
  { key: 'raceDayFitness', format: formatNumber },
  { key: 'raceDayForm', format: formatSigned },
];

/**
 * This week's hours and race-day fitness and form, before and after a change.
 *
 * @param {{ before: object | null, after: object, isGoalAhead: boolean }} props `before` is null for a new plan.
 */
export function OutlookSummary({ before, after, isGoalAhead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const figures = isGoalAhead ? [WEEK_FIGURE, ...GOAL_FIGURES] : [WEEK_FIGURE];
  return (
    <Row gap="sm" justify="space-between" wrap style={styles.summary}>
      {figures.map(({ key, format }) => (
        <Stack key={key} accessible>
          <Text variant="caption" color="secondary">
            {t(`changes.outlook.${key}`)}
          </Text>
          <Text variant="rowTitle">
            {before ? `${format(before[key])} → ${format(after[key])}` : format(after[key])}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.inset },
}));

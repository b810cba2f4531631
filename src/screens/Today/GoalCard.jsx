import { countDaysBetween, getWeekStartDate } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeWarning } from '../../coach';
import { Badge } from '../../components/Badge';
import { SeasonStrip } from '../../components/charts/SeasonStrip';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatSigned } from '../../format';
import { selectPlan, selectRider, selectSeasonWeeks, selectTaper } from '../../store';
import { GoalCourseCard } from '../Course/GoalCourseCard';
import { describeGoal, getFormColor } from '../Taper/taperText';

/** The goal, its countdown and the season so far. A tap opens the taper. */
export function GoalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const { settings, warnings } = useSelector(selectPlan);
  const weeks = useSelector(selectSeasonWeeks);
  const taper = useSelector(selectTaper);
  const dayCount = countDaysBetween(rider.today, settings.goalEvent.date);

  return (
    <GoalCourseCard
      accessibilityHint={t('today.goalHint')}
      onPress={() => navigation.navigate('Taper')}
    >
      <Row gap="md" align="flex-start">
        <Stack fill>
          <Text variant="rowTitle">{settings.goalEvent.name}</Text>
          <Text variant="caption" color="secondary">
            {t('today.goalSummary', { goal: describeGoal(settings.goalEvent, rider) })}
            <Text variant="label" color={getFormColor(taper)}>
              {formatSigned(taper.raceDayForm)}
            </Text>
          </Text>
        </Stack>
        <Stack>
          <Text variant="headline" align="right">
            {dayCount}
          </Text>
          <Text variant="caption" color="secondary" align="right">
            {t('today.days', { count: dayCount })}
          </Text>
        </Stack>
      </Row>
      <SeasonStrip weeks={weeks} currentStartDate={getWeekStartDate(rider.today)} barHeight={36} />
      {warnings.map((warning) => (
        <Row key={warning.code}>
          <Badge
            tone="caution"
            icon={TriangleAlert}
            label={describeWarning(warning, rider).title}
          />
        </Row>
      ))}
    </GoalCourseCard>
  );
}

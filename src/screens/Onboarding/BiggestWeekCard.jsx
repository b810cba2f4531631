import { getWeekStartDate, summarizeWeeks } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { WeekBars } from '../../components/charts/WeekBars';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format';
import { useDraftPlan } from './useDraftPlan';

/** Shows what the chosen days and hours mean in the season's biggest week. */
export function BiggestWeekCard() {
  const { t } = useTranslation();
  const { plan, context } = useDraftPlan();
  if (!plan) return null;

  // A plan that is all taper has no normal week to show.
  const trainingWeeks = summarizeWeeks(plan, context).filter(
    ({ phase, plannedDurationS }) =>
      plannedDurationS > 0 && phase !== 'taper' && phase !== 'maintenance',
  );
  if (trainingWeeks.length === 0) return null;

  const week = trainingWeeks.reduce((biggest, candidate) =>
    candidate.plannedDurationS > biggest.plannedDurationS ? candidate : biggest,
  );
  const sessions = plan.sessions.filter(
    ({ date, durationS, role }) =>
      getWeekStartDate(date) === week.startDate && durationS > 0 && role !== 'goalEvent',
  );
  const exceedsHours = week.plannedDurationS > plan.settings.hoursPerWeek * 3600;

  return (
    <Card>
      <Text variant="eyebrow" color="secondary">
        {t('onboarding.biggestWeek')}
      </Text>
      <WeekBars startDate={week.startDate} sessions={sessions} />
      <Text variant="caption" color="secondary">
        {t(exceedsHours ? 'onboarding.biggestWeekOver' : 'onboarding.biggestWeekTotal', {
          duration: formatDuration(week.plannedDurationS),
        })}
      </Text>
    </Card>
  );
}

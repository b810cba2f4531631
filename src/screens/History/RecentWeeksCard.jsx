import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatHours, formatNumber } from '../../format';
import { selectActivities, selectToday } from '../../store';
import { RECENT_WEEK_COUNT, summarizeRecentWeeks } from './summarizeRecentWeeks';
import { TrainingCalendar } from './TrainingCalendar';

/** The totals and the calendar of the last weeks. Renders nothing if they hold no ride. */
export function RecentWeeksCard() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const activities = useSelector(selectActivities);
  const { weeks, durationS, tss, activeDayCount } = summarizeRecentWeeks(activities, today);
  if (activeDayCount === 0) return null;

  return (
    <HeroCard>
      <Stack gap="sm">
        <Text role="heading" variant="eyebrow" color="accent">
          {t('rides.recent.title', { weekCount: RECENT_WEEK_COUNT })}
        </Text>
        <StatRow>
          <Stat label={t('session.time')} value={formatHours(durationS)} />
          <Stat label={t('session.load')} value={formatNumber(tss)} term="tss" />
          <Stat label={t('rides.recent.days')} value={formatNumber(activeDayCount)} />
        </StatRow>
      </Stack>
      <TrainingCalendar weeks={weeks} today={today} />
    </HeroCard>
  );
}

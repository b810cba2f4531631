import { summarizeTaper, summarizeWeeks } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { SeasonStrip } from '../../components/charts/SeasonStrip';
import { DateGutter } from '../../components/DateGutter';
import { SessionCard } from '../../components/SessionCard';
import { Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { WarningBanner } from '../../components/WarningBanner';
import { formatDay, formatNumber, formatSigned } from '../../format';
import { selectRider } from '../../store';
import { describeTaperSession, getFormColor } from '../Taper/taperText';
import { useDraftPlan } from './useDraftPlan';

/** The season that the form would create: its weeks, its final long ride, and any warning. */
export function SeasonPreview() {
  const { t } = useTranslation();
  const storedRider = useSelector(selectRider);
  const { plan, context } = useDraftPlan();
  if (!plan) return null;

  const { goalEvent, startFitness, sport, ftpW, thresholdPaceSPerKm } = plan.settings;
  const rider = { ...storedRider, sport, ftpW, thresholdPaceSPerKm };
  const weeks = summarizeWeeks(plan, context).filter((week) => week.startDate <= goalEvent.date);
  const taper = summarizeTaper(plan, context);
  const milestones = plan.sessions.filter(
    ({ role }) => role === 'finalLongRide' || role === 'goalEvent',
  );

  return (
    <>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="eyebrow" color="accent">
            {t('onboarding.seasonLength', { count: weeks.length, day: formatDay(goalEvent.date) })}
          </Text>
          <Text variant="headline">{goalEvent.name}</Text>
        </Stack>
        <SeasonStrip weeks={weeks} barHeight={76} isPreview />
        <StatRow>
          <Stat
            term="fitness"
            label={t('onboarding.fitnessGain')}
            value={`${formatNumber(startFitness)} → ${formatNumber(taper.raceDayFitness)}`}
          />
          <Stat
            term="form"
            label={t('taper.raceDayForm')}
            value={formatSigned(taper.raceDayForm)}
            color={getFormColor(taper)}
          />
        </StatRow>
      </HeroCard>
      {plan.warnings.map((warning) => (
        <WarningBanner key={warning.code} warning={warning} rider={rider} />
      ))}
      {milestones.map((session) => (
        <DateGutter key={session.id} date={session.date} hasMonth>
          <SessionCard
            session={session}
            subtitle={describeTaperSession(session, { taper, goalEvent, rider })}
          />
        </DateGutter>
      ))}
    </>
  );
}

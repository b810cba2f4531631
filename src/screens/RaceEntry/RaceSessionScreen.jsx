import { WARMUP_GAP_S } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextCard } from '../../components/TextCard';
import { formatDuration, formatLongDay, formatSigned } from '../../format';
import { formatStartTime } from '../../plan/raceTimes';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectRider, selectSessionActivity } from '../../store';
import { ActivityCard } from '../Activity/ActivityCard';
import { ExportButton, SendRow } from '../Session/DeliveryActions';
import { SessionHero } from '../Session/SessionHero';
import { SessionNotes } from '../Session/SessionNotes';
import { StepList } from '../Session/StepList';
import { RaceHero } from './RaceHero';
import { useRaceSessions } from './useRaceSessions';

/**
 * A race and its warm-up on one screen, whichever of the two was opened.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function RaceSessionScreen({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ftpW, thresholdHr } = useSelector(selectRider);
  const { race, warmup, pendingWarmup } = useRaceSessions(session.raceEntryId);
  const activity = useSelector((state) => selectSessionActivity(state, session.id));
  const displayedSession = race ?? warmup;
  const note = isOpenSession(displayedSession)
    ? undefined
    : t(`session.status.${displayedSession.status}`);

  return (
    <Screen header={<BackHeader title={formatLongDay(session.date)} onBack={navigation.goBack} />}>
      {race ? <RaceHero race={race} note={note} /> : <SessionHero session={warmup} note={note} />}
      {activity ? <ActivityCard isDone activity={activity} /> : null}
      {pendingWarmup ? (
        <>
          <WarmupNotes race={race} warmup={warmup} />
          <StepList intervals={warmup.intervals} ftpW={ftpW} thresholdHr={thresholdHr} />
        </>
      ) : null}
      <SessionNotes session={displayedSession} />
    </Screen>
  );
}

function WarmupNotes({ race, warmup }) {
  const { t } = useTranslation();
  const { raceEntry, warmupBasis } = warmup;
  const sentences = [
    warmupBasis && t(`races.entry.demands.${warmupBasis.demand}`),
    warmupBasis &&
      t(`races.entry.readiness.${warmupBasis.readiness}`, { form: formatSigned(warmupBasis.form) }),
    raceEntry &&
      t('races.entry.timing', {
        warmupTime: formatStartTime(warmup),
        startTime: formatStartTime(race),
        gap: formatDuration(WARMUP_GAP_S),
      }),
  ];
  const body = sentences.filter(Boolean).join(' ') || t('coach.workouts.raceWarmup.purpose');
  return (
    <TextCard title={t('races.entry.whyWarmup')} body={body}>
      {isOpenSession(warmup) ? (
        <SendRow session={warmup}>
          <ExportButton sessionId={warmup.id} />
        </SendRow>
      ) : null}
    </TextCard>
  );
}

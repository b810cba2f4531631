import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeReason, describeWorkout } from '../../coach';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { TextCard } from '../../components/TextCard';
import { formatLongDay } from '../../format';
import { isOpenSession, isRateableSession } from '../../plan/sessionStatus';
import {
  selectPlan,
  selectRider,
  selectSessionActivity,
  selectSessionById,
  selectUser,
} from '../../store';
import { ActivityCard } from '../Activity/ActivityCard';
import { findMissingTargetValue, MissingValuePrompt } from '../Athlete/MissingValuePrompt';
import { RaceSessionScreen } from '../RaceEntry/RaceSessionScreen';
import { RatingCard } from './RatingCard';
import { SessionActions } from './SessionActions';
import { SessionHero } from './SessionHero';
import { SessionNotes } from './SessionNotes';
import { StepList } from './StepList';

/**
 * One session: its graph, steps, purpose and history, and what the rider can do with it.
 *
 * @param {{ navigation: object, route: { params: { sessionId: string } } }} props
 */
export function SessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const missingValue = findMissingTargetValue(useSelector(selectUser), rider.sport);
  const session = useSelector((state) => selectSessionById(state, sessionId));
  const activity = useSelector((state) => selectSessionActivity(state, sessionId));
  const reason = useSelector((state) => selectPlan(state).reasonBySessionId[sessionId]);

  if (!session) {
    return (
      <Screen header={<BackHeader title={t('session.header')} onBack={navigation.goBack} />}>
        <MessageState
          icon={CalendarOff}
          title={t('session.removedTitle')}
          body={reason ? describeReason(reason, rider) : t('session.removedBody')}
        >
          <Button label={t('session.backToPlan')} onPress={navigation.goBack} />
        </MessageState>
      </Screen>
    );
  }

  if (session.raceEntryId) return <RaceSessionScreen session={session} />;

  const workout = describeWorkout(session, rider);
  return (
    <Screen header={<BackHeader title={formatLongDay(session.date)} onBack={navigation.goBack} />}>
      <SessionHero
        session={session}
        note={isOpenSession(session) ? undefined : t(`session.status.${session.status}`)}
      >
        <SessionActions session={session} />
      </SessionHero>
      {activity ? <ActivityCard isDone activity={activity} /> : null}
      {isRateableSession(session) ? <RatingCard session={session} /> : null}
      {missingValue && isOpenSession(session) && session.workout?.id !== 'runWalk' ? (
        <MissingValuePrompt value={missingValue} />
      ) : null}
      <SessionNotes session={session} />
      {session.intervals.length > 0 ? <StepList intervals={session.intervals} /> : null}
      {workout ? (
        <>
          <TextCard title={t('session.purpose')} body={workout.purpose} />
          <TextCard title={t('session.outdoors')} body={workout.outdoorAdvice} />
        </>
      ) : null}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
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
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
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
import { OtherWaysSection } from '../Today/OtherWaysSection';
import { getSessionPermissions } from './getSessionPermissions';
import { RatingCard } from './RatingCard';
import { SessionHero } from './SessionHero';
import { SessionNotes } from './SessionNotes';
import { SessionToolbar } from './SessionToolbar';
import { StepList } from './StepList';
import { useSessionActions } from './useSessionActions';

/**
 * One session: its graph, steps, purpose and history, and what the rider can do with it.
 *
 * @param {{ route: { params: { sessionId: string } } }} props
 */
export function SessionScreen({ route }) {
  const { sessionId } = route.params;
  const session = useSelector((state) => selectSessionById(state, sessionId));
  if (!session) return <RemovedSessionScreen sessionId={sessionId} />;
  if (session.raceEntryId) return <RaceSessionScreen session={session} />;
  return <WorkoutScreen session={session} />;
}

function RemovedSessionScreen({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const reason = useSelector((state) => selectPlan(state).reasonBySessionId[sessionId]);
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

function WorkoutScreen({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const missingValue = findMissingTargetValue(useSelector(selectUser), rider.sport);
  const activity = useSelector((state) => selectSessionActivity(state, session.id));
  const { canAdjust, canStart, canMarkDone } = getSessionPermissions(session, rider);
  const { start, markDone } = useSessionActions(session);
  const estimatedSession = useSessionWithEstimate(session);
  const workout = describeWorkout(estimatedSession, rider);
  const needsTargets = isOpenSession(session) && workout && session.workout.id !== 'runWalk';

  return (
    <Screen
      header={<BackHeader title={formatLongDay(session.date)} onBack={navigation.goBack} />}
      footer={canStart || canMarkDone ? <Button {...(canStart ? start : markDone)} /> : null}
    >
      <SessionHero
        session={estimatedSession}
        note={isOpenSession(session) ? undefined : t(`session.status.${session.status}`)}
      />
      {canAdjust ? <SessionToolbar session={session} /> : null}
      {activity ? <ActivityCard isDone activity={activity} /> : null}
      {isRateableSession(session) ? <RatingCard session={session} /> : null}
      {missingValue && needsTargets ? <MissingValuePrompt value={missingValue} /> : null}
      <SessionNotes session={session} />
      {session.intervals.length > 0 ? (
        <StepList
          intervals={estimatedSession.intervals}
          distanceM={session.role === 'goalEvent' ? session.targetDistanceM : null}
        />
      ) : null}
      {workout ? (
        <>
          <TextCard title={t('session.purpose')} body={workout.purpose} />
          <TextCard title={t('session.outdoors')} body={workout.outdoorAdvice} />
        </>
      ) : null}
      {canStart ? <OtherWaysSection isSessionOnly sessionId={session.id} /> : null}
    </Screen>
  );
}

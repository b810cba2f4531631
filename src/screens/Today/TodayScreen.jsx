import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { formatDay, formatLongDay } from '../../format';
import { isAdjustableSession } from '../../plan/sessionStatus';
import { refreshRiderState, selectIsGoalAhead, selectPlan, selectRider } from '../../store';
import { GoalCourseCard } from '../Course/GoalCourseCard';
import { UnguessedStageCard } from '../Games/GameRunCard';
import { RaceHero } from '../RaceEntry/RaceHero';
import { RecoveryChip } from '../Recovery/RecoveryChip';
import { SuggestionCard } from '../Recovery/SuggestionCard';
import { RatingCard } from '../Session/RatingCard';
import { SessionActions } from '../Session/SessionActions';
import { SessionHero } from '../Session/SessionHero';
import { SessionNotes } from '../Session/SessionNotes';
import { ExpiryBanner } from './ExpiryBanner';
import { GoalCard } from './GoalCard';
import { IllnessCard } from './IllnessCard';
import { NextGoalCard } from './NextGoalCard';
import { OtherWaysSection } from './OtherWaysSection';
import { RaceDayHero } from './RaceDayHero';
import { RestDayCard } from './RestDayCard';
import { RiddenCard } from './RiddenCard';
import { selectTodayView } from './selectTodayView';
import { SyncStatus } from './SyncStatus';
import { TestResultBanner } from './TestResultBanner';
import { TimeOffCard } from './TimeOffCard';
import { useUnsavedRides } from './useUnsavedRides';

/**
 * Today's session or, on a day without one, why not and the next session in full.
 *
 * @param {{ navigation: object }} props
 */
export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { today } = useSelector(selectRider);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const view = useSelector(selectTodayView);
  const { unsavedRideCards, discardSheet } = useUnsavedRides();
  const { goalEvent } = useSelector(selectPlan).settings;
  const isRaceDay = goalEvent.date === today;
  const hasOpenGoal = view.sessions.some(({ role }) => role === 'goalEvent');
  const isDayOff = view.sessions.length === 0;
  const shownSessions = isDayOff ? [view.nextSession].filter(Boolean) : view.sessions;
  const workoutSession = view.sessions.find((session) => isAdjustableSession(session, today));

  function renderSession(session) {
    if (session.role === 'goalEvent') return <RaceDayHero key={session.id} session={session} />;
    const heroProps = {
      note: isDayOff ? t('today.next', { day: formatDay(session.date) }) : undefined,
      onOpen: () => navigation.navigate('Session', { sessionId: session.id }),
    };
    if (session.raceEntryId) return <RaceHero key={session.id} race={session} {...heroProps} />;
    return (
      <SessionHero key={session.id} session={session} {...heroProps}>
        <SessionActions session={session} />
      </SessionHero>
    );
  }

  return (
    <>
      <Screen
        // A new day or a new ride starts again at the top, where its card is.
        key={`${today}:${view.rides.length}`}
        isAboveTabBar
        onRefresh={() => dispatch(refreshRiderState())}
        header={
          <>
            <TabHeader eyebrow={formatLongDay(today)} title={t('today.title')}>
              <RecoveryChip />
              <IconButton
                icon={Plus}
                label={t('ride.add')}
                onPress={() => navigation.navigate('AddRide')}
              />
              <IconButton
                icon={User}
                label={t('profile.title')}
                onPress={() => navigation.navigate('Profile')}
              />
            </TabHeader>
            <SyncStatus />
          </>
        }
      >
        {unsavedRideCards}
        <UnguessedStageCard />
        <ExpiryBanner />
        {isGoalAhead ? null : <NextGoalCard />}
        {view.illness ? <IllnessCard illness={view.illness} isIll={view.isIll} /> : null}
        {view.timeOff && !view.illness ? <TimeOffCard timeOff={view.timeOff} /> : null}
        {view.rides.map((activity) => (
          <RiddenCard key={activity.id} activity={activity} />
        ))}
        {isDayOff && !view.illness && !view.timeOff && view.rides.length === 0 ? (
          <RestDayCard />
        ) : null}
        {isDayOff && view.unratedSession ? <RatingCard session={view.unratedSession} /> : null}
        {view.hasRiddenFtpTest ? <TestResultBanner /> : null}
        <SuggestionCard />
        {shownSessions.map(renderSession)}
        {isGoalAhead && !isRaceDay ? <GoalCard /> : null}
        {hasOpenGoal && goalEvent.courseId ? <GoalCourseCard /> : null}
        {!isDayOff && view.unratedSession ? <RatingCard session={view.unratedSession} /> : null}
        {isRaceDay && view.isIll
          ? null
          : shownSessions.map((session) => (
              <SessionNotes isBrief key={session.id} session={session} />
            ))}
        <OtherWaysSection sessionId={workoutSession?.id} />
      </Screen>
      {discardSheet}
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { formatFullDate } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { isRateableSession } from '../../plan/sessionStatus';
import {
  deleteActivity,
  selectActivityById,
  selectActivitySession,
  selectSport,
} from '../../store';
import { MissingValuePrompt, findMissingValue } from '../Athlete/MissingValuePrompt';
import { GameRunCard } from '../Games/GameRunCard';
import { QueryFallback } from '../Loading/QueryFallback';
import { MarkRaceButton, RaceAnalysisLink } from '../RaceAnalysis/RaceLinks';
import { ShareActivityButton } from '../RideSummary/ShareActivityButton';
import { RatingCard } from '../Session/RatingCard';
import { ActivityAnalysis } from './ActivityAnalysis';
import { ActivityHero } from './ActivityHero';
import { ComparisonCard } from './ComparisonCard';

const CHART_HEIGHTS = [220, 220];

/**
 * One ride. A cached ride shows its numbers at once, and its charts follow from the server.
 *
 * @param {{ navigation: object, route: { params: { activityId: string } } }} props
 */
export function ActivityScreen({ navigation, route }) {
  const { activityId } = route.params;
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const planSport = useSelector(selectSport);
  const cachedActivity = useSelector((state) => selectActivityById(state, activityId));
  const currentSession = useSelector((state) => selectActivitySession(state, activityId));
  const needsDetail = !cachedActivity || cachedActivity.hasSamples;
  const query = api.endpoints.getActivity.useQuery({ activityId }, { skip: !needsDetail });
  const activity = cachedActivity ?? query.data?.activity;
  const { t } = useSportTranslation(activity?.sport ?? planSport);
  const session = currentSession ?? query.data?.session;
  const missingValue = activity && findMissingValue(activity);

  function confirmDeletion() {
    navigation.goBack();
    dispatch(deleteActivity(activityId));
  }

  const deleteButton = (
    <IconButton icon={Trash} label={t('ride.delete')} onPress={() => setIsConfirming(true)} />
  );
  return (
    <>
      <Screen
        header={
          <BackHeader
            title={activity ? formatFullDate(activity.date) : t('rides.ride')}
            onBack={navigation.goBack}
            action={activity ? deleteButton : null}
          />
        }
      >
        {activity ? <ActivityHero activity={activity} summary={query.data?.summary} /> : null}
        <RaceAnalysisLink activityId={activityId} />
        <GameRunCard rideId={activityId} />
        {missingValue ? <MissingValuePrompt value={missingValue} /> : null}
        {session ? <ComparisonCard session={session} activity={activity} /> : null}
        {currentSession && isRateableSession(currentSession) ? (
          <RatingCard session={currentSession} />
        ) : null}
        {query.data ? <ActivityAnalysis detail={query.data} /> : null}
        {query.data?.series ? <ShareActivityButton activityId={activityId} /> : null}
        {needsDetail && !query.data ? (
          <QueryFallback query={query} heights={CHART_HEIGHTS} />
        ) : null}
        {activity?.sport === 'cycle' ? <MarkRaceButton activityId={activityId} /> : null}
      </Screen>
      {isConfirming ? (
        <ConfirmSheet
          title={t('ride.deleteTitle')}
          body={t('ride.deleteBody')}
          confirmLabel={t('ride.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

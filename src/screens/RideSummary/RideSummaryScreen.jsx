import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { formatDuration } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { isRateableSession } from '../../plan/sessionStatus';
import {
  selectActivityById,
  selectActivitySession,
  selectPendingCommands,
  selectRefusedRides,
  selectRideSummary,
} from '../../store';
import { ActivityAnalysis } from '../Activity/ActivityAnalysis';
import { ActivityHero } from '../Activity/ActivityHero';
import { RouteCard } from '../Activity/RouteCard';
import { GameRunCard } from '../Games/GameRunCard';
import { RatingCard } from '../Session/RatingCard';
import { FtpTestResult } from './FtpTestResult';
import { IntervalsCard } from './IntervalsCard';
import { OutdoorNotices } from './OutdoorNotices';
import { OutdoorStepsCard } from './OutdoorStepsCard';
import { PaceTestResult } from './PaceTestResult';
import { PlanEffectCard } from './PlanEffectCard';
import { RiddenGraph } from './RiddenGraph';
import { ShareActivityButton } from './ShareActivityButton';

const MIN_REPORTED_DROPOUT_S = 30;

function selectUploadStatus(state, rideId) {
  if (selectPendingCommands(state).some((command) => command.rideId === rideId)) return 'pending';
  return selectRefusedRides(state).some(({ id }) => id === rideId) ? 'refused' : 'synced';
}

/**
 * The ride or run that has just been saved. Only the personal bests wait for the server.
 *
 * @param {{ navigation: object }} props
 */
export function RideSummaryScreen({ navigation }) {
  const summary = useSelector(selectRideSummary);
  const { rideId, activity, snapshot, steps, unmeasuredS, outdoor, detail, isFtpTest } = summary;
  const { t } = useSportTranslation(activity.sport);
  // The server may recalculate the load, as it does for a first FTP.
  const currentActivity = useSelector((state) => selectActivityById(state, activity.id));
  const session = useSelector((state) => selectActivitySession(state, activity.id));
  const uploadStatus = useSelector((state) => selectUploadStatus(state, rideId));
  const { data: serverDetail } = api.endpoints.getActivity.useQuery(
    { activityId: rideId },
    { skip: !detail || uploadStatus !== 'synced' },
  );

  return (
    <Screen
      header={<BackHeader title={t('indoor.summary.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('common.done')} onPress={navigation.popToTop} />}
    >
      <Headline titleKey="indoor.summary.headline" body={t(`indoor.summary.${uploadStatus}`)} />
      {isFtpTest && activity.sport === 'cycle' ? (
        <FtpTestResult estimate={summary.ftpEstimate} />
      ) : null}
      {isFtpTest && activity.sport === 'run' ? (
        <PaceTestResult activity={activity} effort={outdoor.testEffort} />
      ) : null}
      <GameRunCard rideId={rideId} />
      <ActivityHero activity={currentActivity ?? activity} summary={detail?.summary}>
        {activity.sport === 'cycle' && steps.length > 0 ? (
          <RiddenGraph snapshot={snapshot} />
        ) : null}
      </ActivityHero>
      {unmeasuredS >= MIN_REPORTED_DROPOUT_S ? (
        <Banner
          tone="caution"
          icon={BluetoothOff}
          title={t('indoor.summary.dropoutTitle', { duration: formatDuration(unmeasuredS) })}
          body={t('indoor.summary.dropoutBody')}
        />
      ) : null}
      {outdoor ? <OutdoorNotices results={outdoor} activity={activity} /> : null}
      {detail?.route ? <RouteCard route={detail.route} /> : null}
      {session && isRateableSession(session) ? <RatingCard session={session} /> : null}
      {outdoor ? (
        <OutdoorStepsCard steps={steps} results={outdoor} />
      ) : (
        <IntervalsCard steps={steps} intervals={snapshot.intervals} />
      )}
      <PlanEffectCard
        activity={activity}
        session={session}
        report={summary.report}
        isAwaitingFtp={isFtpTest && Boolean(summary.ftpEstimate) ? activity.ftpW === null : null}
      />
      {detail ? (
        <>
          <ActivityAnalysis
            detail={{
              ...detail,
              activity,
              route: null,
              bests: serverDetail?.bests ?? detail.bests,
            }}
          />
          <ShareActivityButton activityId={rideId} />
        </>
      ) : null}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import {
  refreshRiderState,
  selectHasHealthOptIn,
  selectHealthRead,
  selectIsRecoveryActive,
  selectSyncError,
} from '../../store';
import { HealthStoreCard } from '../Connections/HealthStoreCard';
import { QueryFallback } from '../Loading/QueryFallback';
import { MeasuresCard } from './MeasuresCard';
import { ResponsesCard } from './ResponsesCard';
import { StatusHeadline } from './StatusHeadline';
import { SuggestionCard } from './SuggestionCard';
import { TrendCard } from './TrendCard';
import { useRecoverySummary } from './useRecoverySummary';

const CARD_HEIGHTS = [80, 260, 200];

/**
 * Recovery while it is on.
 *
 * @param {{ isConnecting: boolean }} props `isConnecting` lasts from the consent to the first upload.
 */
export function RecoveryOverview({ isConnecting }) {
  const dispatch = useDispatch();
  const { query, summary } = useRecoverySummary();
  const isActive = useSelector(selectIsRecoveryActive);
  const syncError = useSelector(selectSyncError);
  const isReading = useSelector(
    (state) => selectHealthRead(state, 'recovery').status === 'reading',
  );
  if (!summary) {
    // Until the server has the consent, it is the sync that can fail.
    const sync = { error: syncError, refetch: () => dispatch(refreshRiderState()) };
    return <QueryFallback query={isActive ? query : sync} heights={CARD_HEIGHTS} />;
  }

  const { days, measures, responses, isSyncing } = summary;
  if (days.length === 0) {
    const isWaiting = isConnecting || isReading || isSyncing || query.isFetching;
    return isWaiting ? <Skeleton heights={CARD_HEIGHTS} /> : <NoData />;
  }

  const trendMeasures = measures.filter(({ trend }) => trend.length > 1);
  return (
    <>
      <StatusHeadline day={days[days.length - 1]} />
      <MeasuresCard measures={measures} />
      <SuggestionCard isHero />
      {trendMeasures.length > 0 ? <TrendCard measures={trendMeasures} /> : null}
      <ResponsesCard responses={responses} />
    </>
  );
}

function NoData() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOptIn = useSelector((state) => selectHasHealthOptIn(state, 'recovery'));
  const { status } = useSelector((state) => selectHealthRead(state, 'recovery'));
  return (
    <>
      <MessageState
        icon={HeartPulse}
        title={t('recovery.empty.title')}
        body={t('recovery.empty.body')}
      >
        <Stack gap="sm">
          <Button
            icon={Link}
            label={t('recovery.sources.platform')}
            onPress={() => navigation.navigate('Connections')}
          />
          <Button
            variant="raised"
            icon={FileUp}
            label={t('recovery.sources.file')}
            onPress={() => navigation.navigate('RecoveryImport')}
          />
        </Stack>
      </MessageState>
      {hasOptIn && status !== 'failed' ? null : <HealthStoreCard scope="recovery" />}
    </>
  );
}

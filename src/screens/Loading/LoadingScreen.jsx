import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { formatLongDay } from '../../format';
import {
  refreshRiderState,
  selectIsOnline,
  selectIsSyncing,
  selectSyncError,
  selectToday,
  signOut,
} from '../../store';

const TODAY_CARD_HEIGHTS = [380, 140, 90];

/** Shown after sign-in until the rider's data has been fetched for the first time. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isOnline = useSelector(selectIsOnline);
  const isSyncing = useSelector(selectIsSyncing);
  const error = useSelector(selectSyncError);

  return (
    <Screen header={<TabHeader eyebrow={formatLongDay(today)} title={t('today.title')} />}>
      {isOnline && (isSyncing || !error) ? (
        <Skeleton heights={TODAY_CARD_HEIGHTS} />
      ) : (
        <ErrorState
          isOffline={!isOnline}
          message={isOnline ? describeApiError(error) : t('sync.firstLoadOffline')}
          onRetry={() => dispatch(refreshRiderState())}
        >
          <Button
            isCompact
            variant="plain"
            label={t('signOut.action')}
            onPress={() => dispatch(signOut())}
          />
        </ErrorState>
      )}
    </Screen>
  );
}

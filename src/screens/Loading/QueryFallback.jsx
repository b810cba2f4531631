import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { selectIsOnline } from '../../store';

const ROW_HEIGHTS = [68, 68, 68, 68];

/**
 * Stands in for server data that has not loaded: a skeleton, or the cause and a retry.
 *
 * @param {{ query: { error?: object, isFetching: boolean, refetch: () => void }, heights?: number[] }} props
 */
export function QueryFallback({ query: { error, isFetching, refetch }, heights = ROW_HEIGHTS }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && (isFetching || !error)) return <Skeleton heights={heights} />;
  return (
    <ErrorState
      isOffline={!isOnline}
      message={isOnline ? describeApiError(error) : t('sync.needsConnection')}
      onRetry={refetch}
    />
  );
}

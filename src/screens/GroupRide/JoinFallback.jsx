import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { selectIsOnline } from '../../store';

const LOBBY_HEIGHTS = [270, 150, 130];

/**
 * Stands in for a lobby that has not loaded: a skeleton, or the cause and a retry.
 *
 * @param {{ error?: { code: string, facts: object }, onRetry: () => void }} props
 */
export function JoinFallback({ error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && !error) return <Skeleton heights={LOBBY_HEIGHTS} />;
  return (
    <ErrorState
      isOffline={!isOnline}
      message={isOnline ? describeApiError(error) : t('groupRide.lobby.offline')}
      onRetry={onRetry}
    />
  );
}

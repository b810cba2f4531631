import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../platform/services';
import { cacheDiscarded, cacheRetryRequested, selectCacheReadFailureCount } from '../../store';

/** Shown when the cache cannot be read at launch. Only a failed retry offers to discard it. */
export function CacheErrorScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { launchScreen } = useServices();
  const hasRetryFailed = useSelector(selectCacheReadFailureCount) > 1;
  useEffect(() => void launchScreen.hide(), [launchScreen]);

  return (
    <Screen>
      <ErrorState
        isOffline={false}
        message={t(hasRetryFailed ? 'sync.cacheStillUnreadable' : 'sync.cacheUnreadable')}
        onRetry={() => dispatch(cacheRetryRequested())}
      >
        {hasRetryFailed ? (
          <Button
            isCompact
            variant="plain"
            label={t('sync.discardCache')}
            onPress={() => dispatch(cacheDiscarded())}
          />
        ) : null}
      </ErrorState>
    </Screen>
  );
}

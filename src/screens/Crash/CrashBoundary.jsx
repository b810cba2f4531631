import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../platform/services';
import { feedbackCleared } from '../../store';

/**
 * Replaces screens that failed to render. Unmounting them writes an open recording to its journal,
 * and Today then offers to resume it.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function CrashBoundary({ children }) {
  const dispatch = useDispatch();
  return (
    // A queued report may be what failed, and would fail again.
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => dispatch(feedbackCleared())}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { launchScreen } = useServices();
  useEffect(() => void launchScreen.hide(), [launchScreen]);
  return (
    <Screen>
      <MessageState icon={TriangleAlert} title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
      </MessageState>
    </Screen>
  );
}

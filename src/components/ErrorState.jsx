import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { MessageState } from './MessageState';

/**
 * Content that could not be loaded: the cause, and a retry.
 *
 * @param {{ isOffline: boolean, message: string, onRetry: () => void, children?: import('react').ReactNode }} props
 */
export function ErrorState({ isOffline, message, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={isOffline ? WifiOff : CloudAlert}
      title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
      body={message}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </MessageState>
  );
}

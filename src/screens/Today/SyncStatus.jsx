import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { selectIsOnline, selectPendingCommands, selectSyncError } from '../../store';

/** Says when the screen shows the phone's own copy, and how many changes wait to sync. */
export function SyncStatus() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const error = useSelector(selectSyncError);
  const pendingCount = useSelector(selectPendingCommands).length;
  if (isOnline && !error) return null;

  const cause = t(isOnline ? 'sync.unreachable' : 'sync.offline');
  const effect = pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t('sync.cached');
  return (
    <Row role="status">
      <Badge tone="caution" icon={isOnline ? CloudAlert : WifiOff} label={`${cause} · ${effect}`} />
    </Row>
  );
}

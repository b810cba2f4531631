import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeApiError, mutateOnce } from '../../api';
import { formatDay, toLocalDate, toLocalTime } from '../../format';
import { useTask } from '../../hooks/useTask';
import { linkProvider } from '../../store';
import { SourceCard } from './SourceCard';

const ICON_BY_PROVIDER = {
  bikeComputerA: Gauge,
  bikeComputerB: Gauge,
  analysisSite: ChartLine,
  racingPlatform: Flag,
};

/**
 * One platform: its state, its last sync, and what the rider can do about it.
 *
 * @param {{ connection: import('../../api').Schemas['Connection'], onUnlink: () => void }} props
 */
export function ConnectionCard({ connection, onUnlink }) {
  const { provider, name, status, lastSyncAt, isSyncing, canSendSessions } = connection;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runTask, isBusy, error } = useTask();
  const startLink = () => runTask(() => dispatch(linkProvider(provider)));
  const startSync = () =>
    runTask(() => dispatch(mutateOnce('syncConnection', { provider })).unwrap());

  const lastSync =
    lastSyncAt &&
    t('connections.lastSync', {
      day: formatDay(toLocalDate(lastSyncAt)),
      time: toLocalTime(lastSyncAt),
    });
  const abilities = t(canSendSessions ? 'connections.importsAndSends' : 'connections.imports');
  const isLinked = status === 'linked';
  const badge = { tone: isLinked ? 'good' : 'caution', label: t(`connections.statuses.${status}`) };
  const relinkAction = { label: t('connections.relink'), isBusy, onPress: startLink };
  const syncAction = {
    icon: RefreshCw,
    label: t(isSyncing ? 'connections.syncing' : 'connections.syncNow'),
    isBusy: isBusy || isSyncing,
    onPress: startSync,
  };

  return (
    <SourceCard
      icon={ICON_BY_PROVIDER[provider]}
      name={name}
      subtitle={lastSync || abilities}
      status={status ? badge : null}
      problemText={status && !isLinked ? t(`connections.problems.${status}`, { name }) : null}
      errorText={error ? describeApiError(error) : null}
      connectAction={{
        label: t('connections.link'),
        accessibilityLabel: t('connections.linkName', { name }),
        isBusy,
        onPress: startLink,
      }}
      syncAction={status === 'expired' ? relinkAction : syncAction}
      disconnectAction={{ label: t('connections.unlink'), onPress: onUnlink }}
    />
  );
}

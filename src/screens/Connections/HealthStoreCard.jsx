import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import {
  connectHealthStore,
  disconnectHealthStore,
  selectHasHealthOptIn,
  selectHealthRead,
  selectIsOnline,
} from '../../store';
import { SourceCard } from './SourceCard';

function findProblem({ status, hasOptIn, isOnline }) {
  if (status === 'unavailable') return status;
  if (!hasOptIn) return null;
  if (!isOnline) return 'offline';
  return status === 'empty' || status === 'failed' ? status : null;
}

/**
 * This phone's opt-in to one use of its health store, and how the last read went.
 *
 * @param {{ scope: import('../../platform/healthStoreTypes').HealthScope }} props
 */
export function HealthStoreCard({ scope }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { healthStore } = useServices();
  const hasOptIn = useSelector((state) => selectHasHealthOptIn(state, scope));
  const { status } = useSelector((state) => selectHealthRead(state, scope));
  const isOnline = useSelector(selectIsOnline);
  const { runTask, isBusy } = useTask();
  const startConnect = () => runTask(() => dispatch(connectHealthStore(scope)));

  const name = t(`healthStore.names.${healthStore.id}`);
  const problem = findProblem({ status, hasOptIn, isOnline });

  return (
    <SourceCard
      icon={Heart}
      name={name}
      subtitle={t(`healthStore.hints.${scope}`)}
      status={hasOptIn ? { tone: 'good', label: t('healthStore.on') } : null}
      problemText={problem ? t(`healthStore.problems.${problem}`, { name, context: scope }) : null}
      connectAction={{
        label: t('healthStore.connect'),
        accessibilityLabel: t('healthStore.connectName', { name }),
        isBusy,
        onPress: startConnect,
      }}
      syncAction={{
        icon: RefreshCw,
        label: t('healthStore.readNow'),
        isBusy: isBusy || status === 'reading',
        isDisabled: !isOnline,
        onPress: startConnect,
      }}
      disconnectAction={{
        label: t('healthStore.disconnect'),
        onPress: () => dispatch(disconnectHealthStore(scope)),
      }}
    />
  );
}

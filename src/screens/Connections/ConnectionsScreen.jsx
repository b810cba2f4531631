import FileUp from 'lucide-react-native/icons/file-up';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { refreshRiderState } from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';
import { ConnectionCard } from './ConnectionCard';
import { HealthStoreCard } from './HealthStoreCard';
import { UnlinkSheet } from './UnlinkSheet';

const POLL_INTERVAL_MS = 1500;
const CARD_HEIGHTS = [130, 130, 130];

/**
 * The platforms that rides come from and sessions go to.
 *
 * @param {{ navigation: object, route: { params?: { needsDevice: boolean } } }} props
 */
export function ConnectionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [connectionToUnlink, setConnectionToUnlink] = useState(null);
  const { data } = api.endpoints.listConnections.useQueryState();
  const connections = data?.connections.filter((connection) => connection.isConfigured);
  const isSyncing = Boolean(connections?.some((connection) => connection.isSyncing));
  const query = api.endpoints.listConnections.useQuery(undefined, {
    pollingInterval: isSyncing ? POLL_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  });

  // The end of an import is the moment at which its rides may have changed the plan.
  const lastSyncTimes = connections?.map((connection) => connection.lastSyncAt).join();
  useEffect(() => {
    if (lastSyncTimes) dispatch(refreshRiderState());
  }, [dispatch, lastSyncTimes]);

  const hasNoPlatforms = connections?.length === 0;
  const bodyKey = route.params?.needsDevice ? 'connections.needsDevice' : 'connections.body';

  return (
    <>
      <Screen
        header={<BackHeader title={t('connections.title')} onBack={navigation.goBack} />}
        onRefresh={query.refetch}
      >
        <Headline titleKey="connections.headline" body={hasNoPlatforms ? undefined : t(bodyKey)} />
        {connections ? null : <QueryFallback query={query} heights={CARD_HEIGHTS} />}
        {hasNoPlatforms ? (
          <Banner
            icon={Unplug}
            title={t('connections.noneTitle')}
            body={t('connections.noneBody')}
          />
        ) : null}
        {connections?.map((connection) => (
          <ConnectionCard
            key={connection.provider}
            connection={connection}
            onUnlink={() => setConnectionToUnlink(connection)}
          />
        ))}
        <HealthStoreCard scope="workouts" />
        <Card isFlush>
          <ListRow
            icon={FileUp}
            title={t('import.open')}
            subtitle={t('import.openHint')}
            onPress={() => navigation.navigate('Import')}
          />
        </Card>
      </Screen>
      {connectionToUnlink ? (
        <UnlinkSheet connection={connectionToUnlink} onClose={() => setConnectionToUnlink(null)} />
      ) : null}
    </>
  );
}

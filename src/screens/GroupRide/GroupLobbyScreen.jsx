import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { isGroupRideOver } from '../../groupRide/groupConnection';
import { JoinFallback } from './JoinFallback';
import { Lobby } from './Lobby';
import { RefusalState } from './RefusalState';
import { showGroupScreen } from './showGroupScreen';
import { useGroupConnection, useGroupSnapshot } from './useGroupConnection';

const UNREACHABLE_ERROR = { code: 'offline', facts: {} };

/**
 * The lobby of a group ride that the rider is in. Going back keeps their place in it.
 *
 * @param {{ navigation: object, route: { params: { rideId: string } } }} props
 */
export function GroupLobbyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const connection = useGroupConnection(route.params.rideId);
  const snapshot = useGroupSnapshot(connection);
  const { status, ride, riderId } = snapshot;

  function renderFallback() {
    if (status === 'removed') return <RefusalState code="removed" />;
    if (ride?.state === 'ended') return <RefusalState code="groupRideEnded" />;
    return (
      <JoinFallback
        error={status === 'reconnecting' ? UNREACHABLE_ERROR : undefined}
        onRetry={() => showGroupScreen(navigation, 'GroupLobby', route.params)}
      />
    );
  }

  if (riderId && !isGroupRideOver(snapshot)) return <Lobby connection={connection} />;
  return (
    <Screen header={<BackHeader title={t('groupRide.title')} onBack={navigation.goBack} />}>
      {renderFallback()}
    </Screen>
  );
}

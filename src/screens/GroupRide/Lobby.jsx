import { useFocusEffect } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useServices } from '../../platform/services';
import { PairingLayout } from '../Devices/PairingLayout';
import { ignoreRefusal } from '../Ride/useRecordingServices';
import { EndGroupRideSheet, LeaveSheet } from './leaveSheets';
import { LobbyFooter } from './LobbyFooter';
import { LobbyHero } from './LobbyHero';
import { LobbyRiders } from './LobbyRiders';
import { LobbySettings } from './LobbySettings';
import { NameCard } from './NameCard';
import { SessionSheet } from './SessionSheet';
import { useGroupSnapshot } from './useGroupConnection';

// A locked phone loses its socket, and would miss the start.
function useKeepAwake() {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      ignoreRefusal(keepAwake.activate());
      return () => ignoreRefusal(keepAwake.deactivate());
    }, [keepAwake]),
  );
}

/**
 * Who has joined, what they will ride, and the rider's own devices.
 *
 * @param {{ connection: import('../../groupRide/groupConnection').GroupConnection }} props
 */
export function Lobby({ connection }) {
  const { t } = useTranslation();
  const { status, ride, riderId } = useGroupSnapshot(connection);
  const [sheet, setSheet] = useState(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const self = ride.riders.find(({ id }) => id === riderId);
  const props = { connection, ride, self };
  const closeSheet = () => setSheet(null);
  useKeepAwake();

  return (
    <>
      <PairingLayout
        title={t('groupRide.title')}
        renderFooter={(pairTrainer) => <LobbyFooter {...props} onPairTrainer={pairTrainer} />}
      >
        {status === 'reconnecting' ? (
          <Banner
            icon={WifiOff}
            tone="caution"
            title={t('groupRide.lobby.reconnectingTitle')}
            body={t('groupRide.lobby.reconnectingBody')}
          />
        ) : null}
        {self.displayName === null ? <NameCard {...props} /> : null}
        <LobbyHero {...props} />
        {isRenaming && self.displayName !== null ? (
          <NameCard {...props} onSaved={() => setIsRenaming(false)} />
        ) : null}
        <LobbyRiders
          {...props}
          onRename={() => setIsRenaming(!isRenaming)}
          onLeave={() => setSheet('leave')}
        />
        <LobbySettings {...props} onChooseSession={() => setSheet('session')} />
      </PairingLayout>
      {sheet === 'session' ? <SessionSheet {...props} onClose={closeSheet} /> : null}
      {sheet === 'leave' ? (
        <LeaveSheet {...props} onEnd={() => setSheet('end')} onClose={closeSheet} />
      ) : null}
      {sheet === 'end' ? <EndGroupRideSheet connection={connection} onClose={closeSheet} /> : null}
    </>
  );
}

/**
 * What each part of the lobby gets.
 *
 * @typedef {object} LobbyProps
 * @property {import('../../groupRide/groupConnection').GroupConnection} connection
 * @property {import('../../api').Schemas['GroupRide']} ride
 * @property {import('../../api').Schemas['GroupRide']['riders'][number]} self
 */

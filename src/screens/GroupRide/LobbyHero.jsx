import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { InviteRow } from './InviteRow';
import { getLobbyColor, getRiderName } from './riderText';
import { RoadHero } from './RoadHero';

function getHeadlineKey({ state, riders }, self) {
  if (state === 'live') return 'live';
  if (self.isHost) return riders.length === 1 ? 'invite' : 'hostReady';
  return riders[0].displayName === null ? 'waitingUnnamed' : 'waiting';
}

/**
 * The riders at the start, what happens next, and the invite.
 *
 * @param {import('./Lobby').LobbyProps} props
 */
export function LobbyHero({ ride, self }) {
  const { t } = useTranslation();
  const riders = ride.riders.map(({ id, displayName }, index) => ({
    id,
    gapS: 0,
    color: getLobbyColor(index),
    label: getRiderName({ displayName, isSelf: id === self.id }),
    isSelf: id === self.id,
  }));

  return (
    <RoadHero riders={riders} isMoving={ride.state === 'live'}>
      <Text role="heading" variant="headline" numberOfLines={2} aria-live="polite">
        {t(`groupRide.lobby.${getHeadlineKey(ride, self)}`, { name: ride.riders[0].displayName })}
      </Text>
      <InviteRow ride={ride} isPrimary={ride.riders.length === 1} />
    </RoadHero>
  );
}

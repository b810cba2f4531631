import { RUBBER_BAND_RANGE_S } from '@peakward/training';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Magnet from 'lucide-react-native/icons/magnet';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { getSessionHeadline, getSessionTitle } from '../../coach';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { List, ListRow } from '../../components/ListRow';
import { SessionThumbnail } from '../../components/SessionThumbnail';
import { Row } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { formatLoad } from '../../format';
import { useTask } from '../../hooks/useTask';
import { selectRider } from '../../store';
import { spacing } from '../../theme';

/**
 * The session, in this rider's watts, and the rubber band. The host can change both.
 *
 * @param {import('./Lobby').LobbyProps & { onChooseSession: () => void }} props
 */
export function LobbySettings({ connection, ride, self, onChooseSession }) {
  const { t } = useTranslation();
  const { runTask, error } = useTask();
  const canChange = self.isHost && ride.state === 'lobby';
  const { hasRubberBand } = ride;
  const bandRowProps = {
    icon: Magnet,
    title: t('groupRide.lobby.band'),
    subtitle: t(hasRubberBand ? 'groupRide.lobby.bandOn' : 'groupRide.lobby.bandOff', {
      rangeS: RUBBER_BAND_RANGE_S,
    }),
  };
  const bandBadge = (
    <Badge
      label={t(hasRubberBand ? 'groupRide.lobby.on' : 'groupRide.lobby.off')}
      tone={hasRubberBand ? 'good' : 'neutral'}
    />
  );
  const changeBand = (isOn) =>
    runTask(() => connection.send('lobby:update', { hasRubberBand: isOn }));

  return (
    <Card isFlush style={error ? { paddingBottom: spacing.lg } : null}>
      <List>
        <SessionRow session={ride.session} onPress={canChange ? onChooseSession : undefined} />
        {canChange ? (
          <SwitchRow {...bandRowProps} value={hasRubberBand} onChange={changeBand} />
        ) : (
          <ListRow {...bandRowProps} accessory={bandBadge} />
        )}
      </List>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
    </Card>
  );
}

function SessionRow({ session, onPress }) {
  const { t } = useTranslation();
  // An invited runner also rides this session, so its targets are never paces.
  const rider = { ...useSelector(selectRider), sport: 'cycle' };
  if (!session) {
    return (
      <ListRow
        icon={Bike}
        title={t('indoor.freeRide')}
        subtitle={t('groupRide.lobby.freeRideBody')}
        onPress={onPress}
      />
    );
  }
  const load = formatLoad({ durationS: session.durationS, tss: session.plannedTss });
  return (
    <ListRow
      icon={Bike}
      title={getSessionTitle(session)}
      subtitle={`${getSessionHeadline(session, rider)}\n${load}`}
      accessory={
        <Row gap="xs">
          <SessionThumbnail session={session} />
          {onPress ? <Icon glyph={ChevronRight} color="secondary" size={18} /> : null}
        </Row>
      }
      onPress={onPress}
    />
  );
}

import { LIMITS } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { List } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { isGroupRideOver } from '../../groupRide/groupConnection';
import { listStandings } from '../../groupRide/standings';
import { tabularFigures } from '../../theme';
import { InviteRow } from './InviteRow';
import { RiderRow } from './RiderRow';
import {
  describeRiderEffort,
  describeSituation,
  formatGap,
  getEffortColor,
  getRiderName,
} from './riderText';
import { useGroupSnapshot } from './useGroupConnection';

/**
 * Every rider from the front to the back, the invite and, for the host, the end of the ride.
 *
 * @param {object} props
 * @param {import('../../groupRide/groupConnection').GroupConnection} props.connection
 * @param {() => void} props.onEnd
 * @param {() => void} props.onClose
 */
export function StandingsSheet({ connection, onEnd, onClose }) {
  const { t } = useTranslation();
  const snapshot = useGroupSnapshot(connection);
  if (isGroupRideOver(snapshot)) return null;

  const standings = listStandings(snapshot);
  const self = standings.find(({ isSelf }) => isSelf);

  return (
    <Sheet
      eyebrow={t('groupRide.riderCount', {
        count: standings.length,
        max: LIMITS.groupRiderCount.max,
      })}
      title={describeSituation(standings)}
      onClose={onClose}
      footer={<Button fill variant="secondary" label={t('common.close')} onPress={onClose} />}
    >
      <List>
        {standings.map((standing) => (
          <StandingRow key={standing.id} standing={standing} />
        ))}
      </List>
      <InviteRow ride={snapshot.ride} />
      {self.isHost ? (
        <Button isCompact variant="danger" label={t('groupRide.end.action')} onPress={onEnd} />
      ) : null}
    </Sheet>
  );
}

function StandingRow({ standing }) {
  const { t } = useTranslation();
  const { status, tick, isSelf, isHost } = standing;
  const details = [describeRiderEffort(standing)];
  if (status === 'riding') {
    const { powerW } = tick;
    details.push(
      powerW === null ? t('groupRide.road.byFeel') : t('common.watts', { value: powerW }),
    );
  }
  if (isHost) details.push(t('groupRide.host'));

  return (
    <RiderRow
      name={getRiderName(standing)}
      color={getEffortColor(standing)}
      subtitle={details.join(' · ')}
    >
      {tick && !isSelf ? (
        <Text variant="strong" style={tabularFigures}>
          {formatGap(standing.gapS)}
        </Text>
      ) : null}
    </RiderRow>
  );
}

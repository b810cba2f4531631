import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatList } from '../../format';
import { isGroupRideOver } from '../../groupRide/groupConnection';
import { listStandings } from '../../groupRide/standings';
import { selectIsOnline } from '../../store';
import { darkColors, spacing } from '../../theme';
import { DashboardPanel } from '../Ride/DashboardPanel';
import { useRideValue } from '../Ride/RideContext';
import { RiderStrip } from './RiderStrip';
import { describeSituation, getEffortColor, getRiderName } from './riderText';
import { RoadScene } from './RoadScene';
import { useGroupSnapshot } from './useGroupConnection';

const MIN_SCENE_HEIGHT = 112;
const SOLO_RIDER = { id: 'self', gapS: 0, color: darkColors.accent };

/**
 * The live road: where the others are, and how hard they ride. Jerseys show the power zone.
 *
 * @param {{ connection: import('../../groupRide/groupConnection').GroupConnection, onOpen: () => void }} props
 */
export function RoadPanel({ connection, onOpen }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isRiding = useRideValue(({ status }) => status === 'riding');
  const snapshot = useGroupSnapshot(connection);
  if (isGroupRideOver(snapshot)) {
    return (
      <DashboardPanel>
        <RoadScene riders={[SOLO_RIDER]} isMoving={isRiding} minHeight={MIN_SCENE_HEIGHT} />
        <Notice icon={Flag} text={t('groupRide.road.ended')} />
      </DashboardPanel>
    );
  }

  const isDisconnected = !isOnline || snapshot.status === 'reconnecting';
  const isMoving = isRiding && !isDisconnected;
  const standings = listStandings(snapshot);
  const self = standings.find(({ isSelf }) => isSelf);
  const sceneRiders = standings
    .filter(({ tick }) => tick)
    .map((standing) => ({
      ...standing,
      color: isDisconnected ? darkColors.muted : getEffortColor(standing),
      label: getRiderName(standing),
    }));
  // Columns that followed the order on the road would swap every few seconds.
  const othersInJoinOrder = (snapshot.ride?.riders ?? [])
    .map((rider) => standings.find(({ id }) => id === rider.id))
    .filter(({ isSelf }) => !isSelf);
  const situation = self?.tick ? describeSituation(standings) : t('groupRide.road.connecting');

  return (
    <DashboardPanel>
      <Touchable
        aria-label={[isDisconnected ? null : situation, t('groupRide.road.open')]
          .filter(Boolean)
          .join('. ')}
        accessibilityHint={formatList(standings.map(getRiderName))}
        disabled={!self || isDisconnected}
        onPress={onOpen}
        style={styles.road}
      >
        <RoadScene riders={sceneRiders} isMoving={isMoving} minHeight={MIN_SCENE_HEIGHT} />
        {isDisconnected ? null : (
          <Row justify="space-between" style={styles.caption}>
            <Text variant="eyebrow" maxFontSizeMultiplier={1.2}>
              {situation}
            </Text>
            <Icon glyph={ChevronRight} size={18} />
          </Row>
        )}
      </Touchable>
      {isDisconnected ? (
        <Notice icon={WifiOff} text={t('groupRide.road.reconnecting')} />
      ) : (
        <RiderStrip standings={othersInJoinOrder} />
      )}
    </DashboardPanel>
  );
}

function Notice({ icon, text }) {
  return (
    <Row role="alert" gap="sm" style={styles.notice}>
      <Icon glyph={icon} color="caution" size={18} />
      <Text variant="label" style={styles.noticeText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  road: { flexGrow: 1 },
  caption: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.md },
  noticeText: { flexShrink: 1 },
  notice: { minHeight: 48, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});

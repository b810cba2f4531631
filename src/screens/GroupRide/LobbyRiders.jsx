import { LIMITS } from '@peakward/training';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { RiderRow } from './RiderRow';
import { getLobbyColor, getRiderName } from './riderText';

/**
 * @param {import('./Lobby').LobbyProps & { onRename: () => void, onLeave: () => void }} props
 */
export function LobbyRiders({ ride: { riders }, self, onRename, onLeave }) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="eyebrow" color="secondary" aria-live="polite">
          {t('groupRide.riderCount', { count: riders.length, max: LIMITS.groupRiderCount.max })}
        </Text>
        <Button isCompact variant="plain" label={t('groupRide.lobby.leave')} onPress={onLeave} />
      </Row>
      <List>
        {riders.map((rider, index) => (
          <RiderRow
            key={rider.id}
            name={getRiderName(rider)}
            color={getLobbyColor(index)}
            subtitle={rider === self ? t('groupRide.you') : undefined}
          >
            {rider.isHost ? <Badge label={t('groupRide.host')} /> : null}
            {rider === self && rider.displayName !== null ? (
              <IconButton
                icon={Pencil}
                variant="quiet"
                label={t('groupRide.lobby.editName')}
                onPress={onRename}
              />
            ) : null}
          </RiderRow>
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -spacing.lg } });

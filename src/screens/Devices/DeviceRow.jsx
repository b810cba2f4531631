import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDeviceValue } from '../../hooks/useDevices';
import { tabularFigures } from '../../theme';
import { ROLES } from './roles';

/** @import { Role } from '../../bluetooth/types' */

const TONE_BY_STATUS = {
  connected: 'good',
  connecting: 'accent',
  reconnecting: 'caution',
  disconnected: 'neutral',
};

/**
 * One role: its paired device with a live reading, or a button that pairs one.
 *
 * @param {{ role: Role, onPair: () => void, onOpen: () => void }} props
 */
export function DeviceRow({ role, onPair, onOpen }) {
  const { t } = useTranslation();
  const device = useDeviceValue((snapshot) => snapshot.pairedDevices[role]);
  const isRadioOn = useDeviceValue((snapshot) => snapshot.radioState === 'on');
  const { icon } = ROLES[role];
  const title = t(`devices.roles.${role}.name`);

  if (device) {
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={device.name ?? t('devices.unnamed')}
        accessory={<DeviceStatus role={role} />}
        onPress={onOpen}
      />
    );
  }
  const pairButton = (
    <Button
      isCompact
      variant="tinted"
      label={t('devices.pair')}
      accessibilityLabel={t('devices.pairRole', { role: title })}
      isDisabled={!isRadioOn}
      onPress={onPair}
    />
  );
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`devices.roles.${role}.hint`)}
      accessory={pairButton}
    />
  );
}

/**
 * A paired device's reading or, without one, its status.
 *
 * @param {{ role: Role }} props
 */
export function DeviceStatus({ role }) {
  const { t } = useTranslation();
  const { statusField, readingField, unitKey } = ROLES[role];
  const status = useDeviceValue((snapshot) => snapshot[statusField]);
  const value = useDeviceValue((snapshot) => snapshot[readingField]);
  if (status === 'connected' && value !== null) {
    return (
      <Text variant="heading" color="good" style={tabularFigures}>
        {t(unitKey, { value })}
      </Text>
    );
  }
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`devices.statuses.${status}`)} />;
}

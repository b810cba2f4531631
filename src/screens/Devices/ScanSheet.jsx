import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { List, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevices, useDeviceValue } from '../../hooks/useDevices';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme';
import { RadioBanner } from './RadioBanner';
import { ROLES } from './roles';

/**
 * Scans while it is open, and pairs the device that the rider picks.
 *
 * @param {{ role: import('../../bluetooth/types').Role, onClose: () => void }} props
 */
export function ScanSheet({ role, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { startScan, stopScan, pairDevice } = useDevices();
  const scanStatus = useDeviceValue((snapshot) => snapshot.scanStatus);
  const foundDevices = useDeviceValue((snapshot) => snapshot.foundDevices);
  const candidates = foundDevices.filter(({ roles }) => roles.includes(role));

  useEffect(() => {
    startScan();
    return stopScan;
  }, [startScan, stopScan]);

  function pickDevice(device) {
    haptics.playSuccess();
    pairDevice(role, device);
    onClose();
  }

  return (
    <Sheet
      title={t(`devices.roles.${role}.scanTitle`)}
      body={t(`devices.roles.${role}.wake`)}
      onClose={onClose}
      footer={<Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <RadioBanner />
      {candidates.length > 0 ? (
        <List>
          {candidates.map((device) => (
            <ListRow
              key={device.id}
              icon={ROLES[role].icon}
              title={device.name ?? t('devices.unnamed')}
              onPress={() => pickDevice(device)}
            />
          ))}
        </List>
      ) : null}
      {scanStatus === 'scanning' ? (
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="secondary">{t('devices.searching')}</Text>
        </Row>
      ) : null}
      {scanStatus === 'failed' ? (
        <>
          <ErrorText>{t('devices.scanFailed')}</ErrorText>
          <Button isCompact variant="tinted" label={t('common.retry')} onPress={startScan} />
        </>
      ) : null}
    </Sheet>
  );
}

import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevices, useDeviceValue } from '../../hooks/useDevices';
import { useTask } from '../../hooks/useTask';
import { DeviceStatus } from './DeviceRow';

/**
 * A paired device, and what the rider can do with it.
 *
 * @param {{ role: import('../../bluetooth/types').Role, onReplace: () => void, onClose: () => void }} props
 */
export function DeviceSheet({ role, onReplace, onClose }) {
  const { t } = useTranslation();
  const devices = useDevices();
  const name = useDeviceValue((snapshot) => snapshot.pairedDevices[role]?.name);
  const canZeroOffset = useDeviceValue((snapshot) => snapshot.canZeroOffset);

  function forgetDevice() {
    onClose();
    devices.forgetDevice(role);
  }

  return (
    <Sheet
      eyebrow={t(`devices.roles.${role}.name`)}
      title={name ?? t('devices.unnamed')}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="secondary" label={t('devices.replace')} onPress={onReplace} />
          <Button fill variant="danger" label={t('devices.forget')} onPress={forgetDevice} />
        </>
      }
    >
      <Row>
        <DeviceStatus role={role} />
      </Row>
      {role === 'powerMeter' && canZeroOffset ? <ZeroOffset /> : null}
    </Sheet>
  );
}

function ZeroOffset() {
  const { t } = useTranslation();
  const { zeroOffset } = useDevices();
  const { runTask, isBusy, error } = useTask();
  const [resultText, setResultText] = useState(null);

  async function zeroMeter() {
    setResultText(null);
    const offset = await zeroOffset();
    setResultText(
      t(`devices.zeroOffset.${offset === null ? 'done' : 'doneWithOffset'}`, { offset }),
    );
  }

  return (
    <Banner
      icon={Crosshair}
      title={t('devices.zeroOffset.title')}
      body={t('devices.zeroOffset.body')}
    >
      <Button
        isCompact
        variant="raised"
        label={t('devices.zeroOffset.start')}
        isBusy={isBusy}
        onPress={() => runTask(zeroMeter)}
      />
      {resultText ? (
        <Text role="status" variant="label" align="center">
          {resultText}
        </Text>
      ) : null}
      {error ? <ErrorText>{t('devices.zeroOffset.failed')}</ErrorText> : null}
    </Banner>
  );
}

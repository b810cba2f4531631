import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDeviceValue } from '../../hooks/useDevices';
import { OpenSettingsButton } from './OpenSettingsButton';

/**
 * @param {import('../../bluetooth/deviceManager').DeviceSnapshot} snapshot
 * @returns {boolean} False while the state is still unknown, so that no banner flashes.
 */
export const selectIsRadioUnavailable = ({ radioState }) =>
  radioState !== 'on' && radioState !== 'unknown';

/** Says why no device can connect, and what to do about it. */
export function RadioBanner() {
  const { t } = useTranslation();
  const radioState = useDeviceValue((snapshot) => snapshot.radioState);
  if (!useDeviceValue(selectIsRadioUnavailable)) return null;

  return (
    <Banner
      tone="caution"
      icon={BluetoothOff}
      title={t(`devices.radio.${radioState}.title`)}
      body={t(`devices.radio.${radioState}.body`)}
    >
      {radioState === 'denied' ? <OpenSettingsButton /> : null}
    </Banner>
  );
}

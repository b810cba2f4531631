import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDeviceValue } from '../../hooks/useDevices';
import { selectIsRadioUnavailable } from './RadioBanner';

/**
 * @param {import('../../bluetooth/deviceManager').DeviceSnapshot} snapshot
 * @returns {'unavailable' | 'unpaired' | 'paired'}
 */
export function selectPairingStatus(snapshot) {
  if (selectIsRadioUnavailable(snapshot)) return 'unavailable';
  return Object.keys(snapshot.pairedDevices).length > 0 ? 'paired' : 'unpaired';
}

/** @param {{ onPress: () => void }} props */
export function PairTrainerButton({ onPress }) {
  const { t } = useTranslation();
  const isRadioOn = useDeviceValue(({ radioState }) => radioState === 'on');
  return (
    <Button
      icon={Bluetooth}
      label={t('devices.pairTrainer')}
      isDisabled={!isRadioOn}
      onPress={onPress}
    />
  );
}

/**
 * The ways to begin an indoor ride. The main button pairs a trainer until a device is paired.
 *
 * @param {object} props
 * @param {string} props.label Of the start with sensors.
 * @param {string} props.manualLabel
 * @param {boolean} [props.isBusy]
 * @param {(options: { isManual: boolean }) => void} props.onStart
 * @param {() => void} props.onPairTrainer
 */
export function StartButtons({ label, manualLabel, isBusy, onStart, onPairTrainer }) {
  const { t } = useTranslation();
  const pairingStatus = useDeviceValue(selectPairingStatus);
  const startManualRide = () => onStart({ isManual: true });

  if (pairingStatus === 'unavailable') {
    return (
      <>
        <Button label={manualLabel} isBusy={isBusy} onPress={startManualRide} />
        <Text variant="caption" color="secondary" align="center">
          {t('indoor.setup.manualHint')}
        </Text>
      </>
    );
  }
  return (
    <>
      {pairingStatus === 'paired' ? (
        <Button
          icon={Play}
          label={label}
          isBusy={isBusy}
          onPress={() => onStart({ isManual: false })}
        />
      ) : (
        <PairTrainerButton onPress={onPairTrainer} />
      )}
      <Button
        isCompact
        variant="plain"
        label={manualLabel}
        isDisabled={isBusy}
        onPress={startManualRide}
      />
    </>
  );
}

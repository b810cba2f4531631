import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceConnections, useDeviceValue } from '../../hooks/useDevices';
import { useServices } from '../../platform/services';
import { ignoreRefusal, useRecordingServices } from './useRecordingServices';

/**
 * Holds what a ride needs from the phone: devices, a lit screen, sound, rotation and, on Android,
 * the right to run in the background.
 *
 * @param {boolean} hasSensors
 */
export function useRideServices(hasSensors) {
  const { t } = useTranslation();
  const { foregroundService, orientation } = useServices();
  const isRadioOn = useDeviceValue((snapshot) => snapshot.radioState === 'on');
  useDeviceConnections(hasSensors);
  useRecordingServices();

  // The service outlasts a radio that goes off, because it cannot restart from the background.
  useEffect(() => {
    if (!hasSensors || !isRadioOn) return;
    ignoreRefusal(foregroundService.start(t('indoor.notification', { returnObjects: true })));
  }, [foregroundService, hasSensors, isRadioOn, t]);

  useFocusEffect(
    useCallback(() => {
      ignoreRefusal(orientation.allowRotation());
      return () => ignoreRefusal(orientation.lockPortrait());
    }, [orientation]),
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceConnections, useDeviceValue } from '../../hooks/useDevices';
import { useServices } from '../../platform/services';

// The system may refuse any of these requests, and the ride goes on without them.
const ignoreRefusal = (request) => void Promise.allSettled([request]);

/**
 * Holds what a ride needs from the phone: devices, a lit screen, sound, rotation and, on Android,
 * the right to run in the background.
 *
 * @param {boolean} hasSensors
 */
export function useRideServices(hasSensors) {
  const { t } = useTranslation();
  const { audio, foregroundService, keepAwake, orientation } = useServices();
  const isRadioOn = useDeviceValue((snapshot) => snapshot.radioState === 'on');
  useDeviceConnections(hasSensors);

  useEffect(() => {
    ignoreRefusal(keepAwake.activate());
    ignoreRefusal(audio.prepare());
    return () => {
      ignoreRefusal(keepAwake.deactivate());
      ignoreRefusal(foregroundService.stop());
      audio.release();
    };
  }, [audio, foregroundService, keepAwake]);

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

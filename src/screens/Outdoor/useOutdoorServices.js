import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceConnections, useDeviceValue } from '../../hooks/useDevices';
import { useServices } from '../../platform/services';
import { useRide, useRideValue } from '../Ride/RideContext';
import { ignoreRefusal, useRecordingServices } from '../Ride/useRecordingServices';
import { usePairedRoles } from './sensorRoles';

const SIGNALS_WITHOUT_ACCESS = ['unknown', 'denied', 'off'];

/** Holds the sensors, a lit screen, sound and, on Android, the right to run in the background. */
export function useOutdoorServices() {
  const { t } = useTranslation();
  const { foregroundService } = useServices();
  const { sport } = useRide().setup.outdoor;
  const hasSensors = usePairedRoles(sport).length > 0;
  const usesRadio = useDeviceValue(({ radioState }) => hasSensors && radioState === 'on');
  const usesLocation = useRideValue(({ gpsSignal }) => !SIGNALS_WITHOUT_ACCESS.includes(gpsSignal));
  useDeviceConnections(hasSensors);
  useRecordingServices();

  // Android throws for a type whose permission is missing, so each waits for its own.
  useEffect(() => {
    const types = [usesLocation && 'location', usesRadio && 'connectedDevice'].filter(Boolean);
    if (types.length === 0) return;
    const texts = t(`outdoor.notification.${sport}`, { returnObjects: true });
    ignoreRefusal(foregroundService.start(texts, types));
  }, [foregroundService, sport, t, usesLocation, usesRadio]);
}

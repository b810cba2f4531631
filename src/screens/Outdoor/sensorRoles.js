import { useDeviceValue } from '../../hooks/useDevices';

/** A trainer has no part in either sport outdoors. */
export const SENSOR_ROLES_BY_SPORT = {
  run: ['heartRate'],
  cycle: ['powerMeter', 'heartRate', 'cadence'],
};

/**
 * @param {'run' | 'cycle'} sport
 * @returns {import('../../bluetooth/types').Role[]} The sport's roles that have a paired sensor.
 */
export function usePairedRoles(sport) {
  const pairedDevices = useDeviceValue((snapshot) => snapshot.pairedDevices);
  return SENSOR_ROLES_BY_SPORT[sport].filter((role) => pairedDevices[role]);
}

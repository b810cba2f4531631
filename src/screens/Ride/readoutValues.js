import { useDeviceValue } from '../../hooks/useDevices';
import { getZoneColor, useTheme } from '../../theme';
import { useRide, useRideValue } from './RideContext';

const selectHasPowerSource = ({ pairedDevices }) =>
  Boolean(pairedDevices.trainer ?? pairedDevices.powerMeter);
const selectStepPctFtp = ({ intervals, stepIndex }) => intervals[stepIndex]?.targetPctFtp ?? null;

/**
 * @param {import('../../recording/types').RideSnapshot} snapshot
 * @returns {number} The step's target in watts or, without an FTP, in percent of it.
 */
export const selectManualTarget = (snapshot) =>
  snapshot.targetPowerW ?? Math.round((selectStepPctFtp(snapshot) * snapshot.intensityPct) / 100);

/** @returns {boolean} */
export function useIsPowerMeasured() {
  const { isManual } = useRide().setup;
  return useDeviceValue(selectHasPowerSource) && !isManual;
}

/** @returns {string} The colour of the current step's zone. */
export function useStepTint() {
  const { colors } = useTheme();
  const stepPctFtp = useRideValue(selectStepPctFtp);
  return stepPctFtp === null ? colors.accent : getZoneColor(stepPctFtp);
}

import { useTranslation } from 'react-i18next';
import { useDeviceValue } from '../../hooks/useDevices';
import { getZoneColor, useTheme } from '../../theme';
import { useRide, useRideValue } from './RideContext';

const HOUR_S = 3600;
const CADENCE_TOLERANCE_RPM = 5;

const selectHasPowerSource = ({ pairedDevices }) =>
  Boolean(pairedDevices.trainer ?? pairedDevices.powerMeter);
const selectStepPctFtp = ({ intervals, stepIndex }) => intervals[stepIndex]?.targetPctFtp ?? null;

/**
 * @param {import('../../recording/types').RideSnapshot} snapshot
 * @returns {number} The step's target in watts or, without an FTP, in percent of it.
 */
export const selectManualTarget = (snapshot) =>
  snapshot.targetPowerW ?? Math.round((selectStepPctFtp(snapshot) * snapshot.intensityPct) / 100);

/**
 * @param {import('../../recording/types').RideSnapshot} snapshot
 * @returns {number | null} Null in a first FTP test, where a guessed target would cap the result.
 */
export const selectShownTargetW = ({ targetPowerW, isTestStep, isFtpAssumed }) =>
  isTestStep && isFtpAssumed ? null : targetPowerW;

/**
 * @returns {{ label: string, value: string, cadenceRange: string | null }} The target power or,
 *   without one, the slope.
 */
export function useTargetText() {
  const { t } = useTranslation();
  const isErg = useRideValue((snapshot) => snapshot.mode === 'erg');
  const targetPowerW = useRideValue(selectShownTargetW);
  const gradePct = useRideValue((snapshot) => snapshot.gradePct);
  const cadenceRpm = useRideValue((snapshot) => snapshot.targetCadenceRpm);
  const [min, max] = [cadenceRpm - CADENCE_TOLERANCE_RPM, cadenceRpm + CADENCE_TOLERANCE_RPM];
  const cadenceRange = cadenceRpm ? t('indoor.cadenceRange', { min, max }) : null;
  if (targetPowerW === null) {
    return { label: t('indoor.slope'), value: t('common.pct', { value: gradePct }), cadenceRange };
  }
  const label = t(isErg ? 'indoor.target' : 'indoor.guide');
  return { label, value: t('common.watts', { value: targetPowerW }), cadenceRange };
}

/**
 * @param {import('../../recording/types').RideSnapshot} snapshot
 * @returns {boolean} The elapsed time shows hours, and so needs smaller digits.
 */
export const selectHasHours = ({ durationS }) => durationS >= HOUR_S;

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

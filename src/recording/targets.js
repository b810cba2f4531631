import { clampNumber } from '@peakward/training';

/** @import { RideState } from './rideState.js' */

const DEFAULT_WEIGHT_KG = 75;
/** Low on purpose: targets that are too easy are raised more safely than hard ones are survived. */
const ASSUMED_FTP_W_PER_KG = 2;
const MAX_ASSUMED_FTP_W = 180;

/** Power within this share of the target is on target. */
export const TARGET_TOLERANCE_SHARE = 0.05;

/** What the rider's controls can reach. */
export const SETTING_RANGES = {
  intensityPct: { min: 50, max: 150 },
  freePowerW: { min: 30, max: 1500 },
  gradePct: { min: -10, max: 20 },
};

/**
 * @param {import('./types.js').RideSetup} setup
 * @returns {number}
 */
export const getRiderMassKg = ({ weightKg }) => weightKg ?? DEFAULT_WEIGHT_KG;

/**
 * @param {import('./types.js').RideSetup} setup
 * @returns {number | null} ERG needs watts, so a ride on a trainer assumes an FTP.
 */
export function getReferenceFtpW(setup) {
  if (setup.ftpW !== null || setup.isManual || setup.outdoor) return setup.ftpW;
  return Math.min(Math.round(getRiderMassKg(setup) * ASSUMED_FTP_W_PER_KG), MAX_ASSUMED_FTP_W);
}

/**
 * @param {RideState} state
 * @param {number} stepIndex
 * @returns {boolean} Whether the step measures the rider, so that ERG must not hold it.
 */
export const isTestStep = ({ setup, intervals }, stepIndex) =>
  setup.isFtpTest && intervals[stepIndex]?.role === 'work';

/**
 * @param {RideState} state
 * @param {number} stepIndex
 * @returns {number | null}
 */
export function getStepPowerW({ setup, intervals, settings }, stepIndex) {
  const ftpW = getReferenceFtpW(setup);
  const interval = intervals[stepIndex];
  if (!interval || ftpW === null) return null;
  return Math.round((ftpW * interval.targetPctFtp * settings.intensityPct) / (100 * 100));
}

/**
 * @param {RideState} state
 * @returns {{ mode: 'erg' | 'gradient', targetPowerW: number | null, gradePct: number }} For the
 *   current second. In gradient mode `targetPowerW` is only a guide.
 */
export function getCurrentTarget(state) {
  const { setup, intervals, stepIndex, settings } = state;
  const interval = intervals[stepIndex];
  const mode = isTestStep(state, stepIndex) ? 'gradient' : settings.mode;
  const freePowerW =
    mode === 'erg' && !setup.isManual && !setup.outdoor ? settings.freePowerW : null;
  const { min, max } = SETTING_RANGES.gradePct;
  const baseGradePct = settings.roadGradePct ?? interval?.gradePct ?? 0;
  const totalGradePct = Math.round((baseGradePct + settings.gradeOffsetPct) * 10) / 10;
  const gradePct = clampNumber(totalGradePct, min, max);
  return {
    mode,
    targetPowerW: interval ? getStepPowerW(state, stepIndex) : freePowerW,
    gradePct: mode === 'gradient' ? gradePct : 0,
  };
}

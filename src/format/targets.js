import {
  calculateTargetPace,
  getHeartRateTarget,
  getIntensityZone,
  WALK_PCT,
} from '@peakward/training';
import { t } from '../i18n';
import { formatPower } from './numbers';
import { formatPace } from './units';

/**
 * @param {number} pct Of threshold speed.
 * @returns {string} The key of its effort in running.json: "walk", or "zone1" to "zone6".
 */
export function getRunEffortKey(pct) {
  return pct <= WALK_PCT ? 'walk' : `zone${getIntensityZone(pct, 'run')}`;
}

function formatRunTarget(pct, { thresholdPaceSPerKm, units }) {
  const paceSPerKm = calculateTargetPace(pct, thresholdPaceSPerKm);
  return paceSPerKm
    ? formatPace(paceSPerKm, units)
    : t(`running.effortTargets.${getRunEffortKey(pct)}`);
}

/**
 * @param {number} pctFtp Of FTP or, for a runner, of threshold speed.
 * @param {Partial<import('../coach/facts').Rider>} rider
 * @returns {string} For a runner a pace, or an effort without a threshold pace. For a rider a
 *   heart-rate range with `thresholdHr`, else as `formatPower`.
 */
export function formatTarget(pctFtp, rider) {
  const { sport, ftpW, thresholdHr } = rider;
  if (sport === 'run') return formatRunTarget(pctFtp, rider);
  return thresholdHr
    ? t('common.bpmRange', getHeartRateTarget(pctFtp, { thresholdHr }))
    : formatPower(pctFtp, ftpW);
}

import { formatClock, getUnitLabel, toDisplayUnit } from '../../format';
import { t } from '../../i18n';
import { getStepKind } from '../../recording/outdoor/stepKinds';
import { getTargetRange } from '../../recording/outdoor/targetRange';

/**
 * @typedef {'pace' | 'speed' | 'power' | 'heartRate'} Metric Pace and speed both take m/s.
 * @typedef {import('../../format/units').Units} Units
 */

const HOUR_S = 3600;
/** About 33 min a kilometre. A slower pace would be an unreadably large number. */
const MIN_PACE_SPEED_MPS = 0.5;

const VALUE_FORMATTERS = {
  pace: (speedMps, units) => formatClock(1 / toDisplayUnit(speedMps, 'distance', units)),
  speed: (speedMps, units) => toDisplayUnit(speedMps * HOUR_S, 'distance', units).toFixed(1),
  power: (powerW) => String(Math.round(powerW)),
  heartRate: (heartRateBpm) => String(Math.round(heartRateBpm)),
};

/**
 * @param {'run' | 'cycle'} sport
 * @returns {'pace' | 'speed'}
 */
export const getSpeedMetric = (sport) => (sport === 'run' ? 'pace' : 'speed');

/**
 * @param {number | null} value
 * @param {Metric} metric
 * @returns {boolean} False without a value, and for the pace of someone who stands still.
 */
export const isDisplayable = (value, metric) =>
  value !== null && (metric !== 'pace' || value >= MIN_PACE_SPEED_MPS);

/**
 * @param {number | null} value
 * @param {Metric} metric
 * @param {Units} units
 * @returns {string} Without the unit: "5:27", "28.4" or, without a value, a dash.
 */
export function formatMetricValue(value, metric, units) {
  return isDisplayable(value, metric)
    ? VALUE_FORMATTERS[metric](value, units)
    : t('indoor.noValue');
}

/**
 * @param {Metric} metric
 * @param {Units} units
 * @returns {string} "/km", "mph", "W" and so on.
 */
export function getMetricUnit(metric, units) {
  if (metric === 'pace') return `/${getUnitLabel('distance', units)}`;
  return metric === 'speed' ? t(`outdoor.speedUnit.${units}`) : getUnitLabel(metric, units);
}

/**
 * @param {number | null} value
 * @param {Metric} metric
 * @param {Units} units
 * @returns {string} "5:27 /km"
 */
export const formatMetric = (value, metric, units) =>
  `${formatMetricValue(value, metric, units)} ${getMetricUnit(metric, units)}`;

/**
 * @param {number} distanceM
 * @param {Units} units
 * @returns {string} "4.98", rounded down so that "5.00" appears with the fifth split.
 */
export const formatDistanceValue = (distanceM, units) =>
  (Math.floor(toDisplayUnit(distanceM * 100, 'distance', units)) / 100).toFixed(2);

/**
 * @param {number} distanceM
 * @param {Units} units
 * @returns {string} "8.2", without its unit.
 */
export const formatTenths = (distanceM, units) =>
  toDisplayUnit(distanceM, 'distance', units).toFixed(1);

/**
 * @param {number} distanceM
 * @param {Units} units
 * @returns {string} "8.2 km"
 */
export const formatRoadDistance = (distanceM, units) =>
  `${formatTenths(distanceM, units)} ${getUnitLabel('distance', units)}`;

/**
 * @param {import('../../recording/types').RideSetup} setup
 * @param {number} stepIndex Of a step with a target.
 * @returns {string} "4:17–4:44 /km" or, for an easy step, "up to 150 W".
 */
export function formatTargetRange(setup, stepIndex) {
  const { targetMetric: metric, units } = setup.outdoor;
  const { min, max } = getTargetRange(setup, stepIndex);
  if (getStepKind(setup.intervals[stepIndex], setup) === 'easy') {
    return t('outdoor.upperBound', { context: metric, value: formatMetric(max, metric, units) });
  }
  const [first, last] = metric === 'pace' ? [max, min] : [min, max];
  return `${formatMetricValue(first, metric, units)}–${formatMetric(last, metric, units)}`;
}

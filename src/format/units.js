import { t } from '../i18n';
import { formatClock, formatNumber } from './numbers';

/**
 * @typedef {'distance' | 'ascent' | 'weight' | 'power' | 'hours' | 'heartRate'} Measure Stored in SI units.
 * @typedef {'metric' | 'imperial'} Units
 */

const STORED_PER_DISPLAY_UNIT = {
  distance: { metric: 1000, imperial: 1609.344 },
  ascent: { metric: 1, imperial: 0.3048 },
  weight: { metric: 1, imperial: 0.45359237 },
  power: { metric: 1, imperial: 1 },
  heartRate: { metric: 1, imperial: 1 },
  hours: { metric: 3600, imperial: 3600 },
};

/**
 * @param {number} storedValue
 * @param {Measure} measure
 * @param {Units} units
 * @returns {number}
 */
export function toDisplayUnit(storedValue, measure, units) {
  return storedValue / STORED_PER_DISPLAY_UNIT[measure][units];
}

/**
 * @param {number} displayValue
 * @param {Measure} measure
 * @param {Units} units
 * @returns {number}
 */
export function fromDisplayUnit(displayValue, measure, units) {
  return displayValue * STORED_PER_DISPLAY_UNIT[measure][units];
}

/**
 * @param {Measure} measure
 * @param {Units} units
 * @returns {string} "km", "ft", "lb" and so on.
 */
export function getUnitLabel(measure, units) {
  return t(`common.units.${measure}.${units}`);
}

/**
 * @param {number} storedValue
 * @param {Measure} measure
 * @param {Units} units
 * @returns {string} "2,140 m"
 */
export function formatMeasure(storedValue, measure, units) {
  const displayValue = toDisplayUnit(storedValue, measure, units);
  return `${formatNumber(displayValue)} ${getUnitLabel(measure, units)}`;
}

/**
 * @param {number} distanceM
 * @param {Units} units
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {string} Without the unit: "120", or for a run with its tenths, "21.1".
 */
export function formatDistanceValue(distanceM, units, sport = 'cycle') {
  const displayValue = toDisplayUnit(distanceM, 'distance', units);
  return sport === 'run' ? String(Number(displayValue.toFixed(1))) : formatNumber(displayValue);
}

/**
 * @param {number} distanceM
 * @param {Units} units
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {string} "120 km" or "75 mi", or for a run "21.1 km".
 */
export function formatDistance(distanceM, units, sport) {
  return `${formatDistanceValue(distanceM, units, sport)} ${getUnitLabel('distance', units)}`;
}

/**
 * @param {number} paceSPerKm
 * @param {Units} units
 * @returns {string} Without the unit: "4:30" for a kilometre, or "7:15" for a mile.
 */
export function formatPaceValue(paceSPerKm, units) {
  return formatClock((paceSPerKm * fromDisplayUnit(1, 'distance', units)) / 1000);
}

/**
 * @param {number} paceSPerKm
 * @param {Units} units
 * @returns {string} "4:30 /km" or "7:15 /mi".
 */
export function formatPace(paceSPerKm, units) {
  return `${formatPaceValue(paceSPerKm, units)} /${getUnitLabel('distance', units)}`;
}

import { RECOVERY_MEASURES } from '@peakward/training';
import { formatHours } from '../../format';
import { t } from '../../i18n';

/** The side of the normal range on which a value is a warning sign. */
const WARNING_SIDE_BY_MEASURE = {
  hrvMs: 'below',
  restingHr: 'above',
  sleepMin: 'below',
  breathRate: 'above',
};

/**
 * @param {string} measure
 * @param {number | null} value
 * @returns {string} Without a unit: "47", "7:05" or "14.2", and a dash for null.
 */
export function formatValue(measure, value) {
  if (value === null) return t('recovery.noValue');
  if (measure === 'sleepMin') return formatHours(value * 60);
  return value.toFixed(RECOVERY_MEASURES[measure].digitCount);
}

/**
 * @param {string} measure
 * @param {number} value
 * @returns {string} "47 ms"
 */
export function formatValueWithUnit(measure, value) {
  return `${formatValue(measure, value)} ${t(`recovery.measures.${measure}.unit`)}`;
}

/**
 * @param {import('../../api').Schemas['RecoveryMeasure']} summary
 * @returns {string} "Normal 57–67"
 */
export function describeNorm({ measure, norm }) {
  if (!norm) return t('recovery.noNorm');
  const [min, max] = [norm.min, norm.max].map((bound) => formatValue(measure, bound));
  return t('recovery.norm', { min, max });
}

/**
 * @param {import('../../api').Schemas['RecoveryMeasure']} summary
 * @returns {{ side: 'below' | 'within' | 'above', color: 'good' | 'caution' } | null} Null without a
 *   value or a norm.
 */
export function locateValue({ measure, value, norm }) {
  if (value === null || !norm) return null;
  const outerSide = value < norm.min ? 'below' : 'above';
  const side = value >= norm.min && value <= norm.max ? 'within' : outerSide;
  return { side, color: side === WARNING_SIDE_BY_MEASURE[measure] ? 'caution' : 'good' };
}

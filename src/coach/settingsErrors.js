import { formatDuration, formatNumber, getUnitLabel, toDisplayUnit } from '../format';
import { t } from '../i18n';
import { translateCode } from './facts';

/** @import { Rider } from './facts' */

const MEASURE_BY_FIELD = { weightKg: 'weight', distanceM: 'distance', ascentM: 'ascent' };
const DURATION_FIELDS = ['estFinishS', 'longestSessionS', 'maxDurationSByWeekday'];

// `roundInwards` keeps a converted bound inside the range, so that a rider can type it as shown.
function formatBound(value, field, units, roundInwards) {
  if (DURATION_FIELDS.includes(field)) return formatDuration(value);
  if (field === 'ftpW') return t('common.watts', { value });
  const measure = MEASURE_BY_FIELD[field];
  if (!measure) return formatNumber(value);
  const displayValue = roundInwards(toDisplayUnit(value, measure, units));
  return `${formatNumber(displayValue)} ${getUnitLabel(measure, units)}`;
}

/**
 * @param {{ field: string, code: string, facts: object }} error From `findSettingsErrors`.
 * @param {Rider} rider
 * @returns {string} The text to show beside the field.
 */
export function describeSettingsError(error, rider) {
  const field = error.field.replace('goalEvent.', '');
  return translateCode('settingsErrors', error, rider, {
    required: () => ({ context: field }),
    invalid: () => ({ context: field }),
    outOfRange: ({ min, max }) => ({
      context: field,
      min: formatBound(min, field, rider.units, Math.ceil),
      max: formatBound(max, field, rider.units, Math.floor),
    }),
  });
}

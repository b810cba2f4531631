import { formatDuration, formatMeasure, formatNumber } from '../format';
import { t } from '../i18n';
import { translateCode } from './facts';

/** @import { Rider } from './facts' */

const BOUND_FORMATTER_BY_FIELD = {
  ftpW: (value) => t('coach.power.watts', { value }),
  weightKg: (value, units) => formatMeasure(value, 'weight', units),
  distanceM: (value, units) => formatMeasure(value, 'distance', units),
  ascentM: (value, units) => formatMeasure(value, 'ascent', units),
  estFinishS: formatDuration,
  longestSessionS: formatDuration,
  maxDurationSByWeekday: formatDuration,
};

/**
 * @param {{ field: string, code: string, facts: object }} error From `findSettingsErrors`.
 * @param {Rider} rider
 * @returns {string} The text to show beside the field.
 */
export function describeSettingsError(error, rider) {
  const context = error.field.replace('goalEvent.', '');
  const formatBound = BOUND_FORMATTER_BY_FIELD[context] ?? formatNumber;
  return translateCode('settingsErrors', error, rider, {
    required: () => ({ context }),
    invalid: () => ({ context }),
    outOfRange: ({ min, max }) => ({
      context,
      min: formatBound(min, rider.units),
      max: formatBound(max, rider.units),
    }),
  });
}

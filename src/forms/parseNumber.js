const GROUPED_INTEGER = /^\d{1,3}([, ]\d{3})+$/;
const DECIMAL = /^\d+([.,]\d*)?$/;

/**
 * Reads a typed number. Keypads offer a point or a comma by region, so both mark decimals.
 *
 * @param {string} text
 * @param {number} [maxValue] Decides a comma before three digits: "2,140" is thousands unless that
 *   would exceed `maxValue`, as "42,195" would for a run's kilometres.
 * @returns {number | null} Null for blank text, and NaN for text that is not a number.
 */
export function parseNumber(text, maxValue = Infinity) {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  const groupedValue = GROUPED_INTEGER.test(trimmed) ? Number(trimmed.replace(/\D/g, '')) : NaN;
  if (groupedValue <= maxValue) return groupedValue;
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

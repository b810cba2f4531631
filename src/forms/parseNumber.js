const GROUPED_INTEGER = /^\d{1,3}([, ]\d{3})+$/;
const DECIMAL = /^\d+([.,]\d*)?$/;

/**
 * Reads a typed number. Keypads offer a point or a comma by region, so both mark decimals.
 *
 * @param {string} text
 * @returns {number | null} Null for blank text, and NaN for text that is not a number.
 */
export function parseNumber(text) {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  if (GROUPED_INTEGER.test(trimmed)) return Number(trimmed.replace(/\D/g, ''));
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

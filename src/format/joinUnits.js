// The space between a digit and a unit symbol, as in "240 W", "3.4 W/kg" or "4:30 /km".
const SPACE_BEFORE_UNIT =
  /(\d) (?=\/?(?:W|bpm|rpm|TSS|kJ|km|mi|mph|m|ft|kg|lb|g|h|min|s|ms|MB)\b)/g;

/**
 * @param {string} text
 * @returns {string} With a no-break space between each number and its unit.
 */
export function joinUnits(text) {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}

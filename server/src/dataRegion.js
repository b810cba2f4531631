/** ISO 3166-1 codes of the member states, and `EU` for a host that guarantees only the Union. */
const EU_REGIONS =
  'EU AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

/**
 * @param {{ dataRegion: string | null }} config
 * @returns {boolean} Whether the database is in the EU, the only place where recovery data may be stored.
 */
export function isDataRegionInEu({ dataRegion }) {
  return EU_REGIONS.includes(dataRegion);
}

import { getWeekStartDate, isLocalDate } from '@peakward/training';
import {
  formatDay,
  formatDistance,
  formatDuration,
  formatList,
  formatNumber,
  formatSigned,
  formatTarget,
  formatWeekday,
} from '../format';
import { t } from '../i18n';

/**
 * @typedef {object} Rider
 * @property {'metric' | 'imperial'} units
 * @property {number | null} ftpW
 * @property {number | null} [thresholdHr] Set only for a rider whose targets are heart rates.
 * @property {string} today
 * @property {import('@peakward/training').Sport} [sport] Of the plan; cycling when absent.
 * @property {number | null} [thresholdPaceSPerKm]
 */

/**
 * Picks the wording of one code. It returns the i18next `context` or `count` that selects a
 * variant of the code's text, and any values that are derived from several facts.
 *
 * @typedef {(facts: Record<string, any>, rider: Rider) => Record<string, unknown>} VariantSelector
 */

// Weekdays only while every date is in the current week: "from Mon 29 Mar to Sunday" is ambiguous.
function chooseDayFormatter(facts, today) {
  const dates = Object.values(facts).flat().filter(isLocalDate);
  const isCurrentWeek = dates.every((date) => getWeekStartDate(date) === getWeekStartDate(today));
  return isCurrentWeek ? formatWeekday : formatDay;
}

/**
 * @param {string} kind
 * @returns {string} A noun for use inside a sentence: "threshold session".
 */
export function getKindNoun(kind) {
  return t([`coach.kindNouns.${kind}`, 'coach.kindNouns.unknown']);
}

// The engine names each fact after its unit, so the name decides the format. First match wins.
const FACT_FORMATTERS = [
  [/^weekStartDate$|[gG]oalDate$/, formatDay],
  // These are read on a session of a later week, which often falls on the same weekday.
  [/^droppedDate$|^ratedDate$/, formatDay],
  [/^date$|Date$/, (date, { formatDate }) => formatDate(date)],
  [/Dates$/, (dates, { formatDate }) => formatList(dates.map(formatDate))],
  [/^dayCount$|DayCount$|^days[A-Z]/, (count) => t('coach.days', { count })],
  [/^kind$|Kind$/, getKindNoun],
  [/^step$|Step$/, (index) => index + 1],
  [/^form|Form$/, formatSigned],
  [/^fitness$|Tss$|Pct$/, formatNumber],
  [/PctFtp$/, formatTarget],
  [/[a-z]S$/, formatDuration],
  [/[a-z]M$/, (distanceM, { units, sport }) => formatDistance(distanceM, units, sport)],
];

/**
 * @param {Record<string, unknown>} facts
 * @param {Rider} rider
 * @returns {Record<string, unknown>} The facts that are not null, as a rider reads them.
 */
export function formatFacts(facts, rider) {
  const options = { ...rider, formatDate: chooseDayFormatter(facts, rider.today) };
  const entries = Object.entries(facts).filter(([, value]) => value != null);
  return Object.fromEntries(
    entries.map(([name, value]) => {
      const formatter = FACT_FORMATTERS.find(([pattern]) => pattern.test(name))?.[1];
      return [name, formatter ? formatter(value, options) : value];
    }),
  );
}

/**
 * Translates a code from a section of coach.json. A code that this version of the app does not know
 * gets the section's `unknown` text.
 *
 * @param {string} section
 * @param {{ code: string, facts?: Record<string, unknown> }} reason
 * @param {Rider} rider
 * @param {Record<string, VariantSelector>} selectorByCode
 * @returns {string}
 */
export function translateCode(section, { code, facts = {} }, rider, selectorByCode) {
  return t([`coach.${section}.${code}`, `coach.${section}.unknown`], {
    ...formatFacts(facts, rider),
    ...selectorByCode[code]?.(facts, rider),
  });
}

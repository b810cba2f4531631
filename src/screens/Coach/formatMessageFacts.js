import { formatFacts } from '../../coach/facts';
import { formatMeasure, formatNumber, formatPace } from '../../format';
import { t } from '../../i18n';
import { formatGrade, formatLength } from '../Course/courseText';

/** @import { Rider } from '../../coach/facts' */

// For the units that the plan's reasons do not have. First match wins.
const FORMATTERS = [
  [/[a-z]W$/, (watts) => t('common.watts', { value: formatNumber(watts) })],
  [/[cC]arbsG/, (grams) => t('coachFeed.grams', { value: formatNumber(grams) })],
  [/Fitness$/, formatNumber],
  [/GradePct$/, formatGrade],
  [/Hr$/, (value) => t('common.bpm', { value })],
  [/SPerKm$/, (paceSPerKm, { units }) => formatPace(paceSPerKm, units)],
  [/^(ascent|gain)M$/, (heightM, { units }) => formatMeasure(heightM, 'ascent', units)],
  [/^(start|length)M$|[tT]oFinishM$/, (distanceM, { units }) => formatLength(distanceM, units)],
];

/**
 * @param {{ date: string, facts: object }} message
 * @param {Pick<Rider, 'units' | 'sport'>} reader
 * @returns {Rider} As of the message, so that only the units of its text can change later.
 */
export function getMessageRider({ date, facts }, { units, sport }) {
  return { units, sport, today: date, ftpW: null, ...facts.thresholds };
}

/**
 * @param {Record<string, unknown>} facts
 * @param {Rider} rider
 * @returns {Record<string, unknown>} The facts that are not null, as a rider reads them.
 */
export function formatMessageFacts(facts, rider) {
  const values = formatFacts(facts, rider);
  for (const name of Object.keys(values)) {
    const format = FORMATTERS.find(([pattern]) => pattern.test(name))?.[1];
    if (format) values[name] = format(facts[name], rider);
  }
  return values;
}

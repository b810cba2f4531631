import { formatMeasure, formatNumber, toDisplayUnit } from '../../format';

const METRIC_QUANTITY = /(\d[\d,]*(?:\.\d+)?) (km\/h|km|m)\b/g;
const METRES_PER_KM = 1000;

// In route text, metres are heights and kilometres are distances.
const IMPERIAL_FORMATTERS = {
  m: (value) => formatMeasure(value, 'ascent', 'imperial'),
  km: (value) => formatMeasure(value * METRES_PER_KM, 'distance', 'imperial'),
  'km/h': (value) =>
    `${formatNumber(toDisplayUnit(value * METRES_PER_KM, 'distance', 'imperial'))} mph`,
};

function convertText(text) {
  return text.replace(METRIC_QUANTITY, (_match, digits, unit) =>
    IMPERIAL_FORMATTERS[unit](Number(digits.replaceAll(',', ''))),
  );
}

/**
 * @param {import('./types').GameRoute} route
 * @param {'metric' | 'imperial'} units
 * @returns {import('./types').GameRoute} With the quantities of its texts in `units`.
 */
export function convertRouteText(route, units) {
  if (units === 'metric') return route;
  return {
    ...route,
    summary: convertText(route.summary),
    clues: route.clues.map(convertText),
    facts: route.facts.map((fact) => ({ ...fact, text: convertText(fact.text) })),
    questions: route.questions.map((question) => ({
      ...question,
      text: convertText(question.text),
      answers: question.answers.map(convertText),
      explanation: convertText(question.explanation),
    })),
  };
}

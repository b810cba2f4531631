import { HOUR_S, MINUTE_S } from '../units.js';

const FEED_INTERVAL_S = 20 * MINUTE_S;
const TOTAL_STEP_G = 5;

/**
 * Carbohydrate by event time, longest first. A shorter event needs none. 60 and 90 g/h are from
 * Jeukendrup 2014; 30 g/h is the lowest rate that Wallis and Podlogar 2022 give beyond 1 h.
 */
const RATES = [
  { minDurationS: 3 * HOUR_S + 1, carbsGPerHour: 60, practisedCarbsGPerHour: 90 },
  { minDurationS: 2 * HOUR_S, carbsGPerHour: 60, practisedCarbsGPerHour: null },
  { minDurationS: HOUR_S, carbsGPerHour: 30, practisedCarbsGPerHour: null },
];

/**
 * @param {number} durationS Of the event.
 * @returns {{ carbsGPerHour: number, practisedCarbsGPerHour: number | null, feedIntervalS: number,
 *   feedCarbsG: number, totalCarbsG: number } | null} Null if the event needs no food.
 */
export function planFuelling(durationS) {
  const rate = RATES.find(({ minDurationS }) => durationS >= minDurationS);
  if (!rate) return null;
  const { carbsGPerHour, practisedCarbsGPerHour } = rate;
  const getCarbsG = (periodS) => (carbsGPerHour * periodS) / HOUR_S;
  return {
    carbsGPerHour,
    practisedCarbsGPerHour,
    feedIntervalS: FEED_INTERVAL_S,
    feedCarbsG: getCarbsG(FEED_INTERVAL_S),
    totalCarbsG: Math.round(getCarbsG(durationS) / TOTAL_STEP_G) * TOTAL_STEP_G,
  };
}

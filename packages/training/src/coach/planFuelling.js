import { HOUR_S, MINUTE_S } from '../units.js';

const FEED_INTERVAL_S = 20 * MINUTE_S;

/** Carbohydrate by event time, longest first (Jeukendrup 2014). A shorter event needs none. */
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
  const feedCarbsG = (carbsGPerHour * FEED_INTERVAL_S) / HOUR_S;
  return {
    carbsGPerHour,
    practisedCarbsGPerHour,
    feedIntervalS: FEED_INTERVAL_S,
    feedCarbsG,
    totalCarbsG: Math.ceil(durationS / FEED_INTERVAL_S) * feedCarbsG,
  };
}

import { addDays, getWeekday } from '@peakward/training';
import { getLocalDate } from '../../src/time.js';

/** @import { ProviderEvent } from '../../src/providers/types.js' */

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** The fake platform's week. Times are UTC, and weekday 0 is Sunday. */
// prettier-ignore
const SERIES = [
  { name: 'Sunrise Social', weekdays: EVERY_DAY, time: '06:30', type: 'group', profile: 'flat', minutes: 60, km: 32, ascentM: 110, category: null },
  { name: 'Weekend Fondo Ride', weekdays: [0, 6], time: '09:00', type: 'group', profile: 'punchy', minutes: 120, km: 64, ascentM: 640, category: null },
  { name: 'Lunch Sprint League', weekdays: [1, 3, 5], time: '12:10', type: 'race', profile: 'flat', minutes: 25, km: 17, ascentM: 40, category: 'B' },
  { name: 'Desert Classic', weekdays: [0, 6], time: '15:00', type: 'race', profile: 'flat', minutes: 90, km: 61, ascentM: 180, category: 'B' },
  { name: 'Harbour Crit', weekdays: EVERY_DAY, time: '18:10', type: 'race', profile: 'punchy', minutes: 40, km: 24, ascentM: 160, category: 'C' },
  { name: 'Coast Road Time Trial', weekdays: [1, 3, 5], time: '19:00', type: 'race', profile: 'timeTrial', minutes: 30, km: 19, ascentM: 60, category: 'C' },
  { name: 'Ridge Hill Climb', weekdays: [0, 2, 4, 6], time: '19:30', type: 'race', profile: 'climb', minutes: 55, km: 17, ascentM: 720, category: 'C' },
  { name: 'Night Owls Ride', weekdays: [2, 4], time: '20:45', type: 'group', profile: 'flat', minutes: 50, km: 27, ascentM: 90, category: null },
];

function listEventsOn(date) {
  return SERIES.filter(({ weekdays }) => weekdays.includes(getWeekday(date))).map(
    ({ name, time, type, profile, minutes, km, ascentM, category }) => ({
      externalId: `${date}/${time}`,
      name,
      start: `${date}T${time}:00Z`,
      type,
      profile,
      category,
      durationS: minutes * 60,
      distanceM: km * 1000,
      ascentM,
    }),
  );
}

/**
 * @param {{ from: Date, until: Date }} period
 * @returns {ProviderEvent[]} The same events in every week.
 */
export function listFakeEvents({ from, until }) {
  const events = [];
  const lastDate = getLocalDate(until, 'UTC');
  for (let date = getLocalDate(from, 'UTC'); date <= lastDate; date = addDays(date, 1)) {
    events.push(...listEventsOn(date));
  }
  return events.filter(({ start }) => new Date(start) >= from && new Date(start) < until);
}

import { addDays, countDaysBetween, getWeekday } from '@peakward/training';
import { createRandom } from '../rides/random.js';

const PROVIDER_IDS_WITH_RECOVERY = ['bikeComputerA', 'analysisSite'];
const HISTORY_DAY_COUNT = 70;
/** Wednesday, Friday and Sunday follow the demo riders' key sessions. */
const TIRED_WEEKDAYS = [3, 5, 0];

function simulateNight(date) {
  const random = createRandom(`recovery/${date}`);
  const strain = TIRED_WEEKDAYS.includes(getWeekday(date)) ? 1 : 0;
  return {
    date,
    hrvMs: Math.round(random(59, 71) - 7 * strain),
    hrvMetric: 'rmssd',
    restingHr: Math.round(random(46, 51) + 2 * strain),
    sleepMin: Math.round(random(395, 490)),
    breathRate: Math.round(random(134, 150)) / 10,
  };
}

/**
 * @param {string} providerId
 * @param {{ firstDate: string, lastDate: string }} range Inclusive.
 * @returns {import('../../src/providers/types.js').ProviderRecoveryDay[]} The same for the same dates.
 */
export function listFakeRecoveryDays(providerId, { firstDate, lastDate }) {
  if (!PROVIDER_IDS_WITH_RECOVERY.includes(providerId)) return [];
  const length = Math.min(countDaysBetween(firstDate, lastDate) + 1, HISTORY_DAY_COUNT);
  return Array.from({ length }, (_, index) => simulateNight(addDays(lastDate, index + 1 - length)));
}

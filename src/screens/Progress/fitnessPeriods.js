import { addDays, countDaysBetween } from '@peakward/training';

export const PERIODS = ['sixWeeks', 'season', 'year'];

const MAX_DAILY_POINT_COUNT = 200;
const TREND_DAY_COUNT = 14;
/** A smaller change of fitness over the trend's days counts as steady. */
const MIN_TREND_CHANGE = 1;
const FATIGUE_FORM_THRESHOLD = -30;

/**
 * @param {'sixWeeks' | 'season' | 'year'} period
 * @param {{ pastDays: object[], planDays: object[], today: string }} fitness `pastDays` end where `planDays` begin.
 * @returns {object[]} The days to draw. Six weeks are four back and two ahead; the others run to the goal.
 */
export function selectPeriodDays(period, { pastDays, planDays, today }) {
  if (period === 'season') return planDays;
  const days = [...pastDays.filter(({ date }) => date < planDays[0].date), ...planDays];
  if (period === 'year') return days.filter(({ date }) => date > addDays(today, -365));
  return days.filter(({ date }) => date > addDays(today, -28) && date <= addDays(today, 14));
}

/**
 * @param {{ date: string, fitness: number, form: number }[]} planDays
 * @param {string} today
 * @returns {'starting' | 'tired' | 'building' | 'easing' | 'steady'}
 */
export function findTrend(planDays, today) {
  const todayIndex = planDays.findIndex(({ date }) => date === today);
  if (todayIndex < 7) return 'starting';
  const { fitness, form } = planDays[todayIndex];
  if (form < FATIGUE_FORM_THRESHOLD) return 'tired';
  const change = fitness - planDays[Math.max(0, todayIndex - TREND_DAY_COUNT)].fitness;
  if (Math.abs(change) < MIN_TREND_CHANGE) return 'steady';
  return change > 0 ? 'building' : 'easing';
}

/**
 * Over many months the weekly rhythm of fatigue is only a zigzag, so one day a week is drawn.
 *
 * @param {{ date: string }[]} days
 * @param {string} today Stays in the result, as does the last day.
 * @returns {object[]}
 */
export function downsampleDays(days, today) {
  if (days.length <= MAX_DAILY_POINT_COUNT) return days;
  return days.filter(
    ({ date }, index) => countDaysBetween(today, date) % 7 === 0 || index === days.length - 1,
  );
}

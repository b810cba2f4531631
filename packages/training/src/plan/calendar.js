import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { chooseLongWeekday } from './weekTemplate.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Plan } from '../types.js' */

/** Race week is the 6 days before the goal, and the taper the 13 days before it. */
export const RACE_WEEK_DAY_COUNT = 6;
export const TAPER_DAY_COUNT = 13;

/** After the goal come 2 days of rest, then 7 without key sessions. */
export const REST_DAYS_AFTER_GOAL = 2;
export const EASY_DAYS_AFTER_GOAL = REST_DAYS_AFTER_GOAL + WEEK_DAY_COUNT;

// Weeks are counted back from the final long ride's week, which is week 0.
const BLOCK_WEEK_COUNT = 4;
const PEAK_WEEK_COUNT = 3;
const LONG_SEASON_WEEK_COUNT = 18;
const DAYS_BEFORE_FIRST_RECOVERY_WEEK = 14;

/**
 * @param {Draft} draft
 * @returns {number} The rider's last long day that is far enough from the goal.
 */
export function getFinalLongRideDay(draft) {
  const lastDay = draft.goalDay - draft.rules.taper.finalLongRideLeadDays;
  const longDay = getDayOfWeek(toWeekStartDay(lastDay), chooseLongWeekday(draft.plan.settings));
  return longDay <= lastDay ? longDay : longDay - WEEK_DAY_COUNT;
}

/**
 * @param {number} weekStartDay
 * @param {number} weekday
 * @returns {number} The day of that week that falls on `weekday`.
 */
export function getDayOfWeek(weekStartDay, weekday) {
  return weekStartDay + ((weekday + WEEK_DAY_COUNT - 1) % WEEK_DAY_COUNT);
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {boolean}
 */
export function isInRaceWeek({ goalDay }, day) {
  return day >= goalDay - RACE_WEEK_DAY_COUNT && day < goalDay;
}

/**
 * @param {Draft} draft
 * @returns {boolean} Whether the plan started too close to the goal for any training week.
 */
export function isTaperOnly({ goalDay, startDay }) {
  return goalDay - startDay <= TAPER_DAY_COUNT;
}

/**
 * @param {Draft} draft
 * @param {number} day
 * @returns {Plan['weeks'][number]} The week of `day`; after the goal's week, a maintenance week.
 */
export function getWeek(draft, day) {
  const weekStartDay = toWeekStartDay(day);
  const index = (weekStartDay - toWeekStartDay(draft.startDay)) / WEEK_DAY_COUNT;
  return (
    draft.plan.weeks[index] ?? {
      startDate: toDate(weekStartDay),
      phase: 'maintenance',
      isRecoveryWeek: false,
    }
  );
}

/**
 * @param {Draft} draft
 * @returns {Plan['weeks']} The weeks as the goal date alone determines them.
 */
export function listScheduledWeeks(draft) {
  const firstWeekDay = toWeekStartDay(draft.startDay);
  const finalWeekDay = toWeekStartDay(getFinalLongRideDay(draft));
  const isLongSeason = finalWeekDay - firstWeekDay >= LONG_SEASON_WEEK_COUNT * WEEK_DAY_COUNT;
  const buildWeekCount = (isLongSeason ? 2 : 1) * BLOCK_WEEK_COUNT;

  const taperWeekCount = draft.rules.taper.countWeeks(draft.plan.settings.goalEvent);

  const weeks = [];
  for (let day = firstWeekDay; day <= draft.goalDay; day += WEEK_DAY_COUNT) {
    const weeksToFinal = (finalWeekDay - day) / WEEK_DAY_COUNT;
    weeks.push({
      startDate: toDate(day),
      phase: isTaperOnly(draft)
        ? 'taper'
        : choosePhase(weeksToFinal - taperWeekCount, buildWeekCount),
      isRecoveryWeek:
        weeksToFinal % BLOCK_WEEK_COUNT === BLOCK_WEEK_COUNT - 1 &&
        day >= draft.startDay + DAYS_BEFORE_FIRST_RECOVERY_WEEK,
    });
  }
  return weeks;
}

function choosePhase(weeksToPeakEnd, buildWeekCount) {
  if (weeksToPeakEnd < 0) return 'taper';
  if (weeksToPeakEnd < PEAK_WEEK_COUNT) return 'peak';
  return weeksToPeakEnd < PEAK_WEEK_COUNT + buildWeekCount ? 'build' : 'base';
}

/**
 * Lays the weeks out for the present goal. Past weeks keep their labels, and a week that has begun
 * as a load week stays one.
 *
 * @param {Draft} draft
 */
export function rescheduleWeeks(draft) {
  draft.plan.weeks = listScheduledWeeks(draft).map((week, index) => {
    const previous = draft.plan.weeks[index];
    const startDay = toDay(week.startDate);
    if (!previous || startDay >= draft.today) return week;
    if (startDay + WEEK_DAY_COUNT <= draft.today) return previous;
    return { ...week, isRecoveryWeek: week.isRecoveryWeek && previous.isRecoveryWeek };
  });
}

import { EASY_DAYS_AFTER_GOAL, REST_DAYS_AFTER_GOAL } from './calendar.js';

/** @typedef {{ day: number, workout: import('../types.js').Workout, durationS: number }} Prescription */

const SPIN_DAYS_AFTER_GOAL = 4;

/**
 * A goal event is followed by rest days, then by a week of easy riding.
 *
 * @param {Prescription} prescription
 * @param {number} goalDay
 * @param {import('../sports/sportRules.js').SportRules} rules
 * @returns {Prescription | null} Null on a rest day.
 */
export function easeAfterGoal(prescription, goalDay, { workouts, maxEasyDayS }) {
  const { day, durationS } = prescription;
  const dayCount = day - goalDay;
  if (dayCount > EASY_DAYS_AFTER_GOAL) return prescription;
  if (dayCount <= REST_DAYS_AFTER_GOAL) return null;
  return dayCount <= SPIN_DAYS_AFTER_GOAL
    ? { day, workout: workouts.recovery, durationS: Math.min(durationS, maxEasyDayS.spinS) }
    : { day, workout: workouts.easy, durationS: Math.min(durationS, maxEasyDayS.easyS) };
}

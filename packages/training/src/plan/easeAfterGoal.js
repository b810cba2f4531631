import { HOUR_S } from '../units.js';
import { ENDURANCE_RIDE, RECOVERY_SPIN } from '../workouts/library.js';
import { EASY_DAYS_AFTER_GOAL, REST_DAYS_AFTER_GOAL } from './calendar.js';

/** @typedef {{ day: number, workout: import('../types.js').Workout, durationS: number }} Prescription */

const SPIN_DAYS_AFTER_GOAL = 4;
const MAX_SPIN_S = 0.75 * HOUR_S;
const MAX_EASY_RIDE_S = 1.5 * HOUR_S;

/**
 * A goal event is followed by rest days, then by a week of easy riding.
 *
 * @param {Prescription} prescription
 * @param {number} goalDay
 * @returns {Prescription | null} Null on a rest day.
 */
export function easeAfterGoal(prescription, goalDay) {
  const { day, durationS } = prescription;
  const dayCount = day - goalDay;
  if (dayCount > EASY_DAYS_AFTER_GOAL) return prescription;
  if (dayCount <= REST_DAYS_AFTER_GOAL) return null;
  return dayCount <= SPIN_DAYS_AFTER_GOAL
    ? { day, workout: RECOVERY_SPIN, durationS: Math.min(durationS, MAX_SPIN_S) }
    : { day, workout: ENDURANCE_RIDE, durationS: Math.min(durationS, MAX_EASY_RIDE_S) };
}

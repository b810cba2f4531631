import { toDay, toWeekday, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { listIllnesses, listTimeOff } from '../draft/breaks.js';
import { listRides } from '../draft/draft.js';
import { estimateWeekS } from '../load/fitness.js';
import { getFinalLongRideDay, RACE_WEEK_DAY_COUNT } from '../plan/calendar.js';
import { findShareOfLongestS } from '../plan/longRideLimit.js';
import { getWeekdayCapacityS } from '../plan/weekTemplate.js';
import { ceilDuration, floorDuration } from '../units.js';
import { sumField } from '../values.js';

/** @import { Draft } from '../draft/draft.js' */
/** @import { Session } from '../types.js' */

/** Of the mean load week (Bosquet et al. 2007: the best tapers cut volume by 41-60%). */
export const MAX_RACE_WEEK_SHARE = 0.55;
export const MIN_RACE_WEEK_SHARE = 0.46;

/** The last days before the goal hold only a spin or the openers. */
export const SPIN_LEAD_DAY_COUNT = 2;

const REFERENCE_WEEK_COUNT = 3;

/**
 * @param {Draft} draft
 * @returns {number} The mean of the last three full load weeks before the final long ride's week.
 */
export function findMeanLoadWeekS(draft) {
  const finalWeekDay = toWeekStartDay(getFinalLongRideDay(draft));
  const breaks = [...listIllnesses(draft), ...listTimeOff(draft)];
  const weekStartDays = draft.plan.weeks
    .filter(({ isRecoveryWeek }) => !isRecoveryWeek)
    .map(({ startDate }) => toDay(startDate))
    .filter((day) => day >= draft.startDay && day < finalWeekDay)
    .filter((day) =>
      breaks.every((range) => range.lastDay < day || range.firstDay >= day + WEEK_DAY_COUNT),
    )
    .slice(-REFERENCE_WEEK_COUNT);
  if (weekStartDays.length === 0) {
    return estimateWeekS(draft.plan.settings.startFitness, draft.rules);
  }
  const rides = weekStartDays.flatMap((day) => listRides(draft, day, day + WEEK_DAY_COUNT - 1));
  return sumField(rides, 'durationS') / weekStartDays.length;
}

/**
 * @param {Draft} draft
 * @param {number} meanWeekS
 * @returns {number} The longest ride in race week.
 */
export function getRaceWeekRideCapS({ rules }, meanWeekS) {
  const { rideCap } = rules.taper;
  return floorDuration(Math.max(rideCap.durationS, meanWeekS * rideCap.weekShare));
}

/**
 * @param {Draft} draft
 * @param {{ day: number, role: Session['role'] }} ride In race week.
 * @param {number} meanWeekS
 * @returns {number} The longest duration to plan for `ride`.
 */
export function findRaceWeekRideLimitS(draft, { day, role }, meanWeekS) {
  const { rideCap, maxOpenersS, maxLastDaysS } = draft.rules.taper;
  return Math.min(
    role === 'openers' ? maxOpenersS : getRaceWeekRideCapS(draft, meanWeekS),
    draft.goalDay - day <= SPIN_LEAD_DAY_COUNT ? maxLastDaysS : Infinity,
    findShareOfLongestS(draft, draft.goalDay - RACE_WEEK_DAY_COUNT, rideCap.longestShare),
    getWeekdayCapacityS(draft.plan.settings, toWeekday(day)),
  );
}

/**
 * @param {number} meanWeekS
 * @param {number} share Of `meanWeekS`.
 * @returns {number} Race week's time, rounded up unless that would exceed MAX_RACE_WEEK_SHARE.
 */
export function getRaceWeekBudgetS(meanWeekS, share) {
  return Math.min(ceilDuration(meanWeekS * share), floorDuration(meanWeekS * MAX_RACE_WEEK_SHARE));
}

/**
 * @param {Draft} draft
 * @returns {Session[]} The rides that count towards race week's hours.
 */
export function listRaceWeekRides(draft) {
  return listRides(draft, draft.goalDay - RACE_WEEK_DAY_COUNT, draft.goalDay - 1).filter(
    ({ role }) => role !== 'finalLongRide',
  );
}

/**
 * @param {Draft} draft
 * @returns {number} How much less race week holds than the mean load week, in percent.
 */
export function getHoursCutPct(draft) {
  const meanWeekS = findMeanLoadWeekS(draft);
  const raceWeekS = sumField(listRaceWeekRides(draft), 'durationS');
  return meanWeekS > raceWeekS ? Math.round((1 - raceWeekS / meanWeekS) * 100) : 0;
}

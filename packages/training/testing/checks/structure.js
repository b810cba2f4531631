/** The rules for building a plan and for illness that hold for every rider. */
import { addDays, countDays, filterByDate, getWeekStart } from '../calendar.js';
import {
  findSessionByRole,
  formatSession,
  getPeakPctFtp,
  isKey,
  isPending,
  listPrescribedRides,
  listWeekRides,
  sumField,
} from '../sessions.js';
import { getSportLimits, isNewRunner } from '../sportLimits.js';

/** @typedef {import('../season.js').Step} Step */

/**
 * In a new plan, the 3rd, 7th, 11th... week before the final long ride's week is a recovery week,
 * except in the first 14 days.
 *
 * @param {Step} step
 */
export function* checkRecoveryWeekDates({ plan, previous }) {
  const finalRide = findSessionByRole(plan, 'finalLongRide');
  if (previous || !finalRide) return;
  for (const { startDate, isRecoveryWeek } of plan.weeks) {
    const weekCount = countDays(startDate, getWeekStart(finalRide.date)) / 7;
    const isExpected = weekCount % 4 === 3 && countDays(plan.startDate, startDate) >= 14;
    if (isRecoveryWeek !== isExpected) {
      yield `week ${startDate} has isRecoveryWeek ${isRecoveryWeek}`;
    }
  }
}

/**
 * In a new plan, a recovery week has 55-70% of the hours and load of the week before it.
 *
 * @param {Step} step
 */
export function* checkRecoveryWeekVolume({ plan, previous }) {
  if (previous || isNewRunner(plan)) return;
  for (const { startDate } of plan.weeks.filter(({ isRecoveryWeek }) => isRecoveryWeek)) {
    for (const field of ['durationS', 'plannedTss']) {
      const previousTotal = sumField(listWeekRides(plan, addDays(startDate, -7)), field);
      const share = sumField(listWeekRides(plan, startDate), field) / previousTotal;
      const minShare = 0.55 - getSportLimits(plan).recoveryWeekTolerance[field] / previousTotal;
      if (share < minShare || share > 0.7) {
        yield `week ${startDate} has ${(share * 100).toFixed(1)}% of the ${field} before it`;
      }
    }
  }
}

/**
 * From 6 hours a week, at least 70% of a new plan's time is easy: at or below 75% FTP, or 80%
 * of threshold speed.
 *
 * @param {Step} step
 */
export function* checkEasyShare({ plan, previous }) {
  if (previous || plan.settings.hoursPerWeek < 6) return;
  const intervals = listPrescribedRides(plan)
    .filter(({ date }) => date < plan.settings.goalEvent.date)
    .flatMap((ride) => ride.intervals);
  const easyIntervals = intervals.filter(
    ({ targetPctFtp }) => targetPctFtp <= getSportLimits(plan).maxEasyPct,
  );
  const share = sumField(easyIntervals, 'durationS') / sumField(intervals, 'durationS');
  if (share < 0.7) yield `${(share * 100).toFixed(1)}% of the time is easy`;
}

/**
 * The 2 days after an illness hold at most 45 minutes at 55% FTP or 30 of jogging, and no key
 * session comes until as many days have passed as the rider was ill, 7 at most.
 *
 * @param {Step} step
 */
export function* checkReturnFromIllness({ plan }) {
  const rides = listPrescribedRides(plan).filter(isPending);
  const { maxS, maxPct } = getSportLimits(plan).afterIllness;
  for (const { startDate, dayCount } of plan.illnesses) {
    const listRidesWithin = (wellDayCount) =>
      filterByDate(
        rides,
        addDays(startDate, dayCount),
        addDays(startDate, dayCount + wellDayCount - 1),
      );
    for (const ride of listRidesWithin(2)) {
      if (ride.durationS > maxS || getPeakPctFtp(ride) > maxPct) {
        yield `${formatSession(ride)} is too much for an easy day`;
      }
    }
    for (const ride of listRidesWithin(Math.min(7, dayCount)).filter(isKey)) {
      yield `${formatSession(ride)} is too soon after ${dayCount} ill days`;
    }
  }
}
